import { act } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { pressNotification } from '../../../dev/fakes/fakeAlerts';
import { createUser, renderScreen, setAppState } from '../../../dev/testing';
import { useAccountStore, useSessionStore } from '../session/sessionStore';
import { usePushNotifications } from './usePushNotifications';

const user = createUser({ roles: ['customer', 'restaurant', 'courier'] });
const NEW_ORDER = { type: 'order_new', role: 'restaurant', orderId: 'a' };

function PushListener() {
  usePushNotifications();
  return null;
}

async function receivePush(data, { appState = 'background', role = 'restaurant' } = {}) {
  const { services, emitEvent } = await renderScreen(PushListener, { user, role });
  await setAppState(appState);
  await emitEvent({ type: 'push', title: 'Title', body: 'Body', data });
  return services.phone;
}

test('shows a push in the background, with its sound', async () => {
  const phone = await receivePush(NEW_ORDER);

  expect(phone.getState().notifications).toEqual([
    { title: 'Title', body: 'Body', data: NEW_ORDER, sound: 'new_order' },
  ]);
});

test('leaves a push to the screens of the visible role', async () => {
  const phone = await receivePush(NEW_ORDER, { appState: 'active' });

  expect(phone.getState().notifications).toEqual([]);
});

test.each(['no_courier', 'restaurant_closed'])(
  'shows %s as a toast on any staff screen',
  async type => {
    await receivePush({ type, role: 'restaurant' }, { appState: 'active' });

    expect(showMessage).toHaveBeenLastCalledWith({ message: 'Title\nBody', type: 'info' });
  },
);

test('shows a push for another role in the foreground', async () => {
  const phone = await receivePush(NEW_ORDER, { appState: 'active', role: 'customer' });

  expect(phone.getState().notifications).toHaveLength(1);
});

test.each([
  ['order_status', 'customer', { name: 'Tracking', params: { orderId: 'a' } }],
  [
    'order_new',
    'restaurant',
    { name: 'Tabs', params: { screen: 'Board', params: { segment: 'new' } } },
  ],
  ['no_courier', 'restaurant', { name: 'Tabs', params: { screen: 'Board' } }],
  ['job_offer', 'courier', { name: 'Tabs', params: { screen: 'Jobs' } }],
  ['delivery_assigned', 'restaurant', { name: 'Delivery', params: { orderId: 'a' } }],
  ['test', 'courier', { name: 'Alerts' }],
])('a press on %s opens the %s role at its screen', async (type, role, expected) => {
  const phone = await receivePush({ type, role, orderId: 'a' });

  await act(() => pressNotification(phone, 0));

  expect(useAccountStore.getState().activeRole).toBe(role);
  expect(useSessionStore.getState().pendingDestination).toEqual(expected);
});

test('ignores a press for a role that the user lacks', async () => {
  const phone = await receivePush({ type: 'account', role: 'admin' });

  await act(() => pressNotification(phone, 0));

  expect(useAccountStore.getState().activeRole).toBe('restaurant');
});
