import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refreshUser } from './features/session/refreshUser';
import { switchRole } from './features/session/sessionStore';
import { createManagedRestaurant, createUser, replyWithError } from '../dev/testing';
import { renderApp } from '../dev/testing/renderApp';

const courier = createUser({ roles: ['customer', 'courier'] });
const OFFLINE = { isOnline: false };

test('starts offline for the last known user', async () => {
  await renderApp({ user: createUser(), phone: OFFLINE });

  await fireEvent.press(screen.getByRole('tab', { name: 'Account' }));

  expect(await screen.findByText('Salma Bennani')).toBeOnTheScreen();
});

test('opens a destination in the navigator of another role', async () => {
  await renderApp({ user: courier, role: 'customer', phone: OFFLINE });

  await act(() => switchRole('courier', { name: 'Alerts' }));

  expect(await screen.findByRole('button', { name: 'Test my alert' })).toBeOnTheScreen();
});

test('closes the open screens when the session ends', async () => {
  const { services } = await renderApp({ user: createUser(), phone: OFFLINE });
  await act(() => switchRole('customer', { name: 'Privacy' }));
  await screen.findByText('Your rights');

  await act(() => services.socketServer.closeSockets(4401));

  expect(screen.queryByText('Your rights')).not.toBeOnTheScreen();
});

test('sends an unsupported version to the store', async () => {
  const api = { 'GET /.*': replyWithError('app_version_unsupported', 426) };
  const { services } = await renderApp({ api });
  await act(() => refreshUser().catch(() => {}));

  await fireEvent.press(screen.getByRole('button', { name: 'Update' }));

  expect(services.phone.getState().openedUrls).toEqual(['app-store:']);
});

test('keeps the foreground service of an open restaurant in the customer role', async () => {
  const restaurant = createManagedRestaurant({ isOpen: true });
  const { services } = await renderApp({
    user: createUser({ roles: ['customer', 'restaurant'] }),
    role: 'customer',
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [] },
      'GET /(restaurants|orders|deliveries|addresses)': { items: [], nextCursor: null },
    },
  });

  await waitFor(() => expect(services.phone.getState().isForegroundServiceRunning).toBe(true));
});

test('hides a sheet while another screen covers its own', async () => {
  await renderApp({ user: createUser(), phone: OFFLINE });
  await fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await fireEvent.press(await screen.findByRole('button', { name: /^Language,/ }));
  expect(screen.getByRole('radio', { name: /English/ })).toBeOnTheScreen();

  await act(() => switchRole('customer', { name: 'Privacy' }));

  expect(await screen.findByText('Your rights')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
