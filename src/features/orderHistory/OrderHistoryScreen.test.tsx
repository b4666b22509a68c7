import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  type ApiStubs,
  createOrderRead,
  createUser,
  renderScreen,
  replyWithFailure,
  type StubbedRequest,
} from '../../../dev/testing';
import { useOrderEvents } from '../orders/useOrderEvents';
import { OrderHistoryScreen } from './OrderHistoryScreen';

const LIST_ORDERS = 'GET /orders';

function LiveOrderHistoryScreen() {
  useOrderEvents();
  return <OrderHistoryScreen />;
}

function renderHistory(reply: ApiStubs[string]) {
  return renderScreen(LiveOrderHistoryScreen, {
    user: createUser(),
    api: { [LIST_ORDERS]: reply },
  });
}

function createPastOrder(totalMad = 100) {
  return createOrderRead({ status: 'delivered', isActive: false, totalMad });
}

test('asks a guest to sign in, without a request', async () => {
  const { api } = await renderScreen(OrderHistoryScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.getRequests(LIST_ORDERS)).toEqual([]);
});

test('Retry after a failure loads the list', async () => {
  const { api } = await renderHistory(replyWithFailure('timeout'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub({ [LIST_ORDERS]: { items: [], nextCursor: null } });

  await fireEvent.press(retryButton);

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('an order that arrives by socket and by refetch has one row', async () => {
  const order = createOrderRead({ status: 'picked_up', version: 5 });
  const { api, emitEvent } = await renderHistory({ items: [order], nextCursor: null });
  await screen.findByRole('button', { name: 'Track order' });
  const delivered = { ...order, status: 'delivered', isActive: false, version: 6 };
  api.stub({ [LIST_ORDERS]: { items: [delivered], nextCursor: null } });

  await emitEvent({ type: 'order.status', orderId: order.id, status: 'delivered', version: 6 });
  await emitEvent({ type: 'resync' });

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(screen.getAllByText('Dar Lalla Zhor')).toHaveLength(1);
});

test('loads the next page at the end of the list', async () => {
  const firstPage = { items: [createPastOrder(61)], nextCursor: 'next' };
  const lastPage = { items: [createPastOrder(62)], nextCursor: null };
  await renderHistory(({ query }: StubbedRequest) => (query.cursor ? lastPage : firstPage));

  await fireEvent(await screen.findByText(/61\.00/), 'endReached');

  expect(await screen.findByText(/62\.00/)).toBeOnTheScreen();
});

test('keeps loaded orders when the phone goes offline', async () => {
  const { services } = await renderHistory({ items: [createPastOrder()], nextCursor: null });
  await screen.findByText('Delivered');

  await act(async () => services.phone.setState({ isOnline: false }));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
});
