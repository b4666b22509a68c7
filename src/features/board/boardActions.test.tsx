import { act, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { createId, createOrderLine, replyWithError, replyWithFailure } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/pressButton';
import { acceptOrder, createPlacedOrder, renderBoard } from '../../../dev/testing/renderBoard';

const STATUS_ROUTE = 'PATCH /orders/:id/status';
const COURIER = { name: 'Youssef Amrani', phone: '+212600000003' };

async function openOptions() {
  await pressButton(/^In the kitchen/, 'tab');
  await pressButton(/^Options for order/);
}

// Real countdown timers would update state outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('shows a note directly after its line', async () => {
  const lines = [
    createOrderLine({ name: 'Harira', qty: 1, note: 'Sans piment' }),
    createOrderLine({ name: 'Harira', qty: 3 }),
  ];
  await renderBoard([createPlacedOrder({ lines })]);

  expect(screen.getByTestId('order-card-1042')).toHaveTextContent(
    /1×Harira.*Sans piment.*3×Harira/,
  );
});

test('ignores the second tap of a double tap on a kitchen step', async () => {
  const order = acceptOrder(createPlacedOrder());
  const preparing = acceptOrder(order, { status: 'preparing', allowedActions: ['mark_ready'] });
  const { api } = await renderBoard([order], { api: { [STATUS_ROUTE]: preparing } });
  await pressButton(/^In the kitchen/, 'tab');

  await pressButton('Start preparing');
  await pressButton('Mark as ready');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(api.getRequests(STATUS_ROUTE)).toHaveLength(1);

  await pressButton('Mark as ready');
  await waitFor(() => expect(api.getRequests(STATUS_ROUTE)).toHaveLength(2));
});

test('accepts with the chosen minutes, and asks who delivers only with self-delivery', async () => {
  const order = createPlacedOrder();
  const { api } = await renderBoard([order], { api: { [STATUS_ROUTE]: acceptOrder(order) } });

  await pressButton('Accept');
  await pressButton(/^Increase/);
  expect(screen.queryByText('Who delivers?')).toBeNull();
  await pressButton('Accept order');

  await screen.findByText('No new orders');
  expect(api.getRequests(STATUS_ROUTE)[0]?.body).toEqual({ status: 'accepted', prepMin: 25 });
});

test('accepts with a colleague as the driver', async () => {
  const order = createPlacedOrder();
  const colleague = { userId: createId(), name: 'Hamza', phone: '+212600000005', role: 'staff' };
  const { api } = await renderBoard([order], {
    restaurant: { selfDeliveryEnabled: true },
    api: {
      [STATUS_ROUTE]: acceptOrder(order),
      'GET /restaurants/:id/team': { members: [colleague], invitations: [] },
    },
  });

  await pressButton('Accept');
  await pressButton(/^Our driver/, 'radio');
  await pressButton(/^Driver/);
  await pressButton('Hamza', 'radio');
  await pressButton('Accept order');

  await screen.findByText('No new orders');
  expect(api.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { dispatch: 'self', driverId: colleague.userId } },
  ]);
});

test('keeps the sheet open with the error when the request fails', async () => {
  await renderBoard([createPlacedOrder()], {
    api: { [STATUS_ROUTE]: replyWithFailure('network') },
  });

  await pressButton('Accept');
  await pressButton('Accept order');

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept order' })).toBeEnabled();
});

test('explains a race that another phone won', async () => {
  const order = createPlacedOrder();
  await renderBoard([order], {
    api: {
      [STATUS_ROUTE]: replyWithError('order_state_conflict', 409),
      'GET /orders/:id': { ...order, status: 'rejected' },
    },
  });

  await pressButton('Accept');
  await pressButton('Accept order');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Accept order' })).toBeNull());
  expect(showMessage).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: expect.stringContaining('rejected on another phone') }),
  );
});

test('cancels with a reason and marks the chosen item as sold out', async () => {
  const harira = createOrderLine({ name: 'Harira' });
  const order = acceptOrder(createPlacedOrder({ lines: [createOrderLine(), harira] }));
  const { api } = await renderBoard([order], {
    api: { [STATUS_ROUTE]: { ...order, status: 'cancelled', version: 3 } },
  });

  await openOptions();
  await pressButton('Cancel order');
  await pressButton(/sold out/, 'radio');
  await pressButton('Harira', 'checkbox');
  await pressButton('Cancel order');

  await screen.findByText('Nothing in the kitchen');
  expect(api.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { status: 'cancelled', reasonCode: 'item_sold_out', soldOutItemIds: [harira.itemId] } },
  ]);
});

test.each([
  ['extend_prep_time', /^Add 10/, 'POST /orders/:id/extend'],
  ['use_platform_courier', 'Switch to a platform courier', 'PUT /orders/:id/dispatch'],
] as const)('sends %s from the options', async (action, label, route) => {
  const order = acceptOrder(createPlacedOrder(), { allowedActions: ['cancel', action] });
  const { api } = await renderBoard([order], { api: { [route]: order } });

  await openOptions();
  await pressButton(label);

  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});

test.each([
  ['wait_for_courier', 'Wait', 'POST /orders/:id/wait-for-courier'],
  ['replace_courier', 'Replace the courier', 'POST /orders/:id/replace-courier'],
] as const)('sends %s from the card', async (action, label, route) => {
  const order = acceptOrder(createPlacedOrder(), { allowedActions: [action] });
  await renderBoard([order], { api: { [route]: { ...order, version: 3, allowedActions: [] } } });

  await pressButton(/^In the kitchen/, 'tab');
  await pressButton(label);

  await waitFor(() => expect(screen.queryByRole('button', { name: label })).toBeNull());
});

test('lists an order on the way after the ready ones, with a call to its courier', async () => {
  const overrides = { status: 'picked_up' as const, allowedActions: [], courier: COURIER };
  const { services } = await renderBoard([
    acceptOrder(createPlacedOrder({ number: 1 }), overrides),
    acceptOrder(createPlacedOrder({ number: 2 }), { status: 'ready', allowedActions: [] }),
  ]);

  await pressButton('Ready · 1', 'tab');
  await pressButton('Call Youssef Amrani');

  expect(screen.getAllByText(/^No\.\s\d$/)[0]).toHaveTextContent('No. 2');
  expect(services.phone.getState().openedUrls).toEqual([`tel:${COURIER.phone}`]);
});
