import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createCourier,
  createCourierUser,
  createDelivery,
  createUser,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { DeliveryScreen } from './DeliveryScreen';

const STATUS_ROUTE = 'PATCH /orders/:id/status';
const pickedUp = createDelivery({
  status: 'picked_up',
  allowedActions: ['mark_delivered', 'cancel'],
  subtotalMad: 77,
  totalMad: 87,
  cashChangeForMad: 200,
  changeDueMad: 113,
});

function renderDelivery(order, { api = {}, ...options } = {}) {
  return renderScreen(DeliveryScreen, {
    params: { orderId: order.id },
    user: createCourierUser(),
    phone: { position: null },
    api: {
      'GET /orders/:id': order,
      'GET /deliveries': { items: [order] },
      'GET /couriers/me': { courier: createCourier() },
      ...api,
    },
    ...options,
  });
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('keeps the screen on and disables pickup until the order is ready', async () => {
  const { services } = await renderDelivery(
    createDelivery({ status: 'preparing', allowedActions: ['release'] }),
  );

  expect(await screen.findByRole('button', { name: 'Waiting for the kitchen' })).toBeDisabled();
  expect(services.phone.getState().wakeLockTags).toEqual(['delivery']);
});

test('calls and navigates to the customer after pickup', async () => {
  const { services } = await renderDelivery(pickedUp);

  await pressButton('Directions to Salma Bennani');
  await pressButton('Call Salma Bennani');

  expect(services.phone.getState().openedUrls).toEqual(['geo:33.58,-7.62', 'tel:+212612345678']);
});

test('confirms the cash with the change to give, then shows the fee', async () => {
  const delivered = { ...pickedUp, status: 'delivered', isActive: false, version: 2 };
  const { api, services } = await renderDelivery(pickedUp, { api: { [STATUS_ROUTE]: delivered } });

  await pressButton('Mark as delivered');
  expect(await screen.findByText('113.00 MAD')).toBeOnTheScreen();
  await pressButton('Yes, delivered');

  expect(await screen.findByText('10.00 MAD')).toBeOnTheScreen();
  expect(api.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { status: 'delivered', isCashCollected: true } },
  ]);
  expect(services.phone.getState().wakeLockTags).toEqual([]);
});

test.each([
  ['network', /^Not sent/],
  ['timeout', /^The server did not confirm/],
])('explains a %s failure of Delivered and offers Retry', async (failure, message) => {
  await renderDelivery(pickedUp, { api: { [STATUS_ROUTE]: replyWithFailure(failure) } });

  await pressButton('Mark as delivered');
  await pressButton('Yes, delivered');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('releases the job after a confirmation', async () => {
  const { api, getLastNavigation } = await renderDelivery(createDelivery(), {
    api: { 'POST /orders/:id/release': null },
  });

  await pressButton('Details and problems');
  await pressButton('Release the job');
  await pressButton('Yes, release');

  await waitFor(() => expect(getLastNavigation()?.name).toBe('Tabs'));
  expect(api.getRequests('POST /orders/:id/release')).toHaveLength(1);
});

test('reports a failed delivery with its reason', async () => {
  const cancelled = {
    ...pickedUp,
    status: 'cancelled',
    cancelledBy: 'driver',
    isActive: false,
    version: 2,
  };
  const { api } = await renderDelivery(pickedUp, { api: { [STATUS_ROUTE]: cancelled } });

  await pressButton('Details and problems');
  await pressButton('Cannot deliver');
  await fireEvent.press(await screen.findByRole('radio', { name: /absent/ }));
  await pressButton('Cancel the order');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  expect(screen.getByText(/the restaurant refunds you/)).toBeOnTheScreen();
  expect(api.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { status: 'cancelled', reasonCode: 'customer_absent' } },
  ]);
});

test('says that the order was reassigned when a step returns not_found', async () => {
  const notFound = replyWithError('not_found', 404);
  const { api } = await renderDelivery(createDelivery(), { api: { [STATUS_ROUTE]: notFound } });
  await screen.findByRole('button', { name: 'Picked up' });
  api.stub({ 'GET /orders/:id': notFound });

  await pressButton('Picked up');

  expect(await screen.findByText('This delivery is no longer yours')).toBeOnTheScreen();
});

test('names the revoked permission that cost the courier the job', async () => {
  const { api, queryClient } = await renderDelivery(createDelivery(), {
    phone: { whenInUsePermission: 'blocked' },
  });
  await screen.findByRole('button', { name: 'Picked up' });
  api.stub({ 'GET /orders/:id': replyWithError('not_found', 404) });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/^You cannot be online unless/)).toBeOnTheScreen();
});

test('lets a staff driver deliver with location denied', async () => {
  await renderDelivery(
    { ...pickedUp, dispatch: 'self' },
    {
      user: createUser({ roles: ['customer', 'restaurant'] }),
      phone: { whenInUsePermission: 'blocked' },
    },
  );

  expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Sharing location|Live)$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Mark as delivered' })).toBeEnabled();
});
