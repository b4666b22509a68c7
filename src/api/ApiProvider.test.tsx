import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver, useQuery } from '@tanstack/react-query';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';

import { Text } from '../components';
import { createUser, renderWithProviders, setAppState } from '../../dev/testing';
import { callApi } from './callApi';
import { PUBLIC_QUERY_OPTIONS } from './deviceCache';
import { signOutUser } from './generated';
import { usePollingIntervalMs } from './realtimeHooks';

function QueryText({ name, ...options }) {
  return <Text>{useQuery({ queryKey: [name], ...options }).data}</Text>;
}

function PollingInterval() {
  return <Text>{usePollingIntervalMs()}</Text>;
}

async function renderLiveQuery() {
  const queryFn = jest.fn(async () => 'second').mockResolvedValueOnce('first');
  const app = await renderWithProviders(<QueryText name="order" queryFn={queryFn} />, {
    user: createUser(),
  });
  await screen.findByText('first');
  return app;
}

test('refetches on a resync event', async () => {
  const { emitEvent } = await renderLiveQuery();

  await emitEvent({ type: 'resync' });

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('refetches after the socket reconnects', async () => {
  const { services } = await renderLiveQuery();

  await act(() => services.socketServer.closeSockets(1006));

  expect(await screen.findByText('second', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('refetches on returning to the foreground', async () => {
  await renderLiveQuery();

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('polls every 20 s while connected and every 4 s while disconnected', async () => {
  const { services } = await renderWithProviders(<PollingInterval />, { user: createUser() });
  expect(screen.getByText('20000')).toBeOnTheScreen();

  await act(() => services.socketServer.closeSockets(1006));

  expect(screen.getByText('4000')).toBeOnTheScreen();
});

test('fails an offline mutation at once and does not send it later', async () => {
  const { api, services, queryClient } = await renderWithProviders(<></>, {
    phone: { isOnline: false },
  });
  const mutation = new MutationObserver(queryClient, { mutationFn: () => callApi(signOutUser()) });

  await expect(mutation.mutate()).rejects.toMatchObject({ code: 'network' });
  await act(() => services.phone.setState({ isOnline: true }));

  expect(api.getRequests()).toEqual([]);
});

test('restores public queries after a restart, and never stores private ones', async () => {
  const createQueries = getData => (
    <>
      <QueryText name="address" queryFn={() => getData('12 rue Atlas')} />
      <QueryText name="menu" queryFn={() => getData('Harira')} {...PUBLIC_QUERY_OPTIONS} />
    </>
  );
  await renderWithProviders(createQueries(async text => text));
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Harira'), {
    timeout: 10_000,
  });
  await cleanup();

  await renderWithProviders(createQueries(() => Promise.reject(new Error('offline'))));

  expect(screen.getByText('Harira')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('queryCache')).not.toContain('Atlas');
});
