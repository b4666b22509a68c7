import { act, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import type { OrderRead } from '../api/generated';
import { switchRole } from '../features/session/sessionStore';
import { createDelivery, createManagedRestaurant } from '../../dev/testing';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { createPlacedOrder, STAFF_USER } from '../../dev/testing/renderBoard';

const delivery = createDelivery({ dispatch: 'self' });

async function renderStaffApp(orders: OrderRead[]) {
  const app = await renderApp({
    user: STAFF_USER,
    role: 'restaurant',
    api: {
      'GET /users/me': STAFF_USER,
      'GET /users/me/restaurant': { restaurant: createManagedRestaurant(), invitations: [] },
      'GET /restaurants/:id/orders/active': { items: orders },
      'POST /restaurants/:id/orders/displayed': () => undefined,
      'GET /deliveries': { items: [] },
      'GET /orders/:id': delivery,
    },
  });
  await screen.findByText(/^No\.\s\d+$|^No new orders$/);
  return app;
}

// Real countdown timers would update state outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('shows no new-order bar while the tab badge is visible', async () => {
  await renderStaffApp([createPlacedOrder()]);

  expect(screen.queryByText('1 new order')).toBeNull();
});

test('stays on the board at an assignment while another order waits', async () => {
  const { api, emitEvent } = await renderStaffApp([createPlacedOrder()]);

  api.stub({ 'GET /deliveries': { items: [delivery] } });
  await emitEvent({ type: 'courier.updated' });

  await waitFor(() => expect(showMessage).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('leads from the active delivery to a new order, whichever segment was open', async () => {
  const { api, emitEvent } = await renderStaffApp([]);
  await pressButton(/^In the kitchen/, 'tab');
  await act(() => switchRole('restaurant', { name: 'Delivery', params: { orderId: delivery.id } }));
  const order = createPlacedOrder();

  api.stub({ 'GET /restaurants/:id/orders/active': { items: [order] } });
  await emitEvent({ type: 'order.new', orderId: order.id, restaurantId: order.restaurantId });
  await pressButton('1 new order');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('1 new order')).toBeNull());
});
