import { act, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { Text } from '../../components';
import { i18n } from '../../i18n';
import { createPersistedStore } from '../../services/persistedStore';
import { createUser, renderWithProviders, replyWithError } from '../../../dev/testing';
import { chooseLanguage, useLanguageStore } from './languageStore';
import { refreshUser } from './refreshUser';
import { useActiveRole, useUser } from './sessionStore';

const useDraftStore = createPersistedStore('draft', () => ({ text: '' }));
const customer = createUser();
const courier = { ...customer, roles: ['customer', 'courier'] };

function SessionSummary() {
  return <Text>{`${useUser()?.name ?? 'Guest'} as ${useActiveRole()}`}</Text>;
}

function renderSession(options) {
  return renderWithProviders(<SessionSummary />, options);
}

beforeEach(() => jest.mocked(showMessage).mockClear());

test('restores the last known user and role without a request', async () => {
  const { api } = await renderSession({ user: courier });

  expect(screen.getByText('Salma Bennani as courier')).toBeOnTheScreen();
  expect(api.getRequests()).toEqual([]);
});

test('discards a stored user whose token is missing', async () => {
  await renderSession({ user: courier, phone: { token: null } });

  expect(screen.getByText('Guest as customer')).toBeOnTheScreen();
});

test('takes the user from the first frame of the socket', async () => {
  const { emitEvent } = await renderSession({ user: customer });

  await emitEvent({ type: 'connected', user: { ...customer, name: 'Salma Alaoui' } });

  expect(screen.getByText('Salma Alaoui as customer')).toBeOnTheScreen();
});

test('leaves a role that account.updated withdraws', async () => {
  const { emitEvent } = await renderSession({ user: courier, api: { 'GET /users/me': customer } });

  await emitEvent({ type: 'account.updated' });

  expect(await screen.findByText('Salma Bennani as customer')).toBeOnTheScreen();
});

test('a 401 ends the session, says so once, and keeps the device state', async () => {
  const api = { 'GET /users/me': replyWithError('unauthenticated', 401) };
  useDraftStore.setState({ text: '2 harira' });
  await renderSession({ user: customer, api });

  await act(() => Promise.allSettled([refreshUser(), refreshUser()]));

  expect(screen.getByText('Guest as customer')).toBeOnTheScreen();
  expect(jest.mocked(showMessage).mock.calls).toMatchObject([
    [{ message: 'Your session has expired. Sign in again: your basket is kept.' }],
  ]);
  expect(useDraftStore.getState().text).toBe('2 harira');
});

test('close code 4401 deletes the token and stops the tracker, sounds and service', async () => {
  const { services } = await renderSession({
    user: courier,
    phone: { loopingSounds: ['job_offer'], isForegroundServiceRunning: true, tracking: {} },
  });

  await act(() => services.socketServer.closeSockets(4401));

  expect(services.phone.getState()).toMatchObject({
    token: null,
    tracking: null,
    loopingSounds: [],
    isForegroundServiceRunning: false,
  });
});

test('the end of a session removes private queries and keeps public ones', async () => {
  const { services, queryClient } = await renderSession({ user: customer });
  await queryClient.prefetchQuery({ queryKey: ['orders'], queryFn: () => 1 });
  await queryClient.prefetchQuery({
    queryKey: ['menu'],
    queryFn: () => 2,
    meta: { isPublic: true },
  });

  await act(() => services.socketServer.closeSockets(4401));

  expect(queryClient.getQueriesData({})).toEqual([[['menu'], 2]]);
});

test.each([
  ['ar', null, 'ar'],
  ['es', null, 'fr'],
  ['ar', 'fr', 'fr'],
])(
  'a phone in %s with the choice %s starts in %s',
  async (languageCode, chosenLanguage, expected) => {
    useLanguageStore.setState({ chosenLanguage });

    await renderSession({ phone: { languageCode } });

    expect(i18n.language).toBe(expected);
  },
);

test('sends a language chosen offline once the socket is back', async () => {
  const { api, services } = await renderSession({
    user: customer,
    api: { 'PATCH /users/me': { ...customer, language: 'ar' } },
  });
  await act(() => services.phone.setState({ isOnline: false }));
  await act(() => services.socketServer.closeSockets(1006));
  await act(() => chooseLanguage('ar'));

  await act(() => services.phone.setState({ isOnline: true }));

  await waitFor(() => expect(useLanguageStore.getState().isSynced).toBe(true));
  expect(api.getRequests('PATCH /users/me')).toMatchObject([{ body: { language: 'ar' } }]);
});
