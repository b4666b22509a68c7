import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { setAppState } from '../../../dev/testing';
import { acceptOrder, createPlacedOrder, renderBoard } from '../../../dev/testing/renderBoard';
import { useOrderSummary } from './useOrderSummary';

// Each render of a card calls this hook once.
jest.mock('./useOrderSummary', () => ({
  useOrderSummary: jest.fn(jest.requireActual('./useOrderSummary').useOrderSummary),
}));

const DISPLAYED_ROUTE = 'POST /restaurants/:id/orders/displayed';
const ABNORMAL_CLOSE_CODE = 1006;

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('rings until the last Placed order is accepted or cancelled', async () => {
  const first = createPlacedOrder({ number: 1 });
  const second = createPlacedOrder({ number: 2 });
  const { services, publishChange } = await renderBoard([first, second]);
  const getSounds = () => services.phone.getState().loopingSounds;
  expect(getSounds()).toEqual(['new_order']);

  await publishChange(acceptOrder(first), [acceptOrder(first), second]);
  await screen.findByRole('tab', { name: 'New · 1' });
  expect(getSounds()).toEqual(['new_order']);

  await publishChange({ ...second, status: 'cancelled' }, [acceptOrder(first)]);
  await screen.findByText('No new orders');
  expect(getSounds()).toEqual([]);
});

test('stops ringing at the deadline when the phone is offline', async () => {
  const acceptDeadlineAt = new Date(Date.now() + 5000).toISOString();
  const { services } = await renderBoard([createPlacedOrder({ acceptDeadlineAt })]);
  await act(async () => services.phone.setState({ isOnline: false }));
  expect(services.phone.getState().loopingSounds).toEqual(['new_order']);

  await advanceTime(6000);

  expect(services.phone.getState().loopingSounds).toEqual([]);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('shows only order B after a 90 s outage in which A was cancelled and B placed', async () => {
  const { services, setServerOrders } = await renderBoard([createPlacedOrder({ number: 1 })]);
  await act(async () => {
    services.phone.setState({ isOnline: false });
    services.socketServer.closeSockets(ABNORMAL_CLOSE_CODE);
  });
  setServerOrders([createPlacedOrder({ number: 2 })]);
  await advanceTime(90_000);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('No. 1')).toBeOnTheScreen();

  await act(async () => services.phone.setState({ isOnline: true }));

  expect(await screen.findByText('No. 2')).toBeOnTheScreen();
  expect(screen.queryByText('No. 1')).toBeNull();
  expect(screen.queryByText(/^No connection/)).toBeNull();
});

test('tells the kitchen who cancelled an order', async () => {
  const order = acceptOrder(createPlacedOrder());
  const { publishChange } = await renderBoard([order]);

  await publishChange({ ...order, status: 'cancelled', cancelledBy: 'admin' }, []);

  await waitFor(() =>
    expect(showMessage).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/1042\. Cancelled by .*Houma/) }),
    ),
  );
});

test('announces a new order to the screen reader', async () => {
  await renderBoard([createPlacedOrder({ number: 7 })]);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New order no.\u00A07');
});

test('keeps the screen on', async () => {
  const { services } = await renderBoard([]);

  expect(services.phone.getState().wakeLockTags).toEqual(['board']);
});

test('reports an order as displayed once, and only in the foreground', async () => {
  const order = createPlacedOrder();
  const { api, publishChange } = await renderBoard([]);
  await setAppState('background');
  await publishChange(order, [order]);
  await screen.findByText('No. 1042');
  expect(api.getRequests(DISPLAYED_ROUTE)).toEqual([]);

  await setAppState('active');
  await advanceTime(25_000);

  expect(api.getRequests(DISPLAYED_ROUTE)).toMatchObject([{ body: { orderIds: [order.id] } }]);
});

test('points to a no-courier alert in another segment', async () => {
  const allowedActions = ['wait_for_courier' as const, 'use_own_driver' as const];
  await renderBoard([
    acceptOrder(createPlacedOrder(), { hasNoCourierAlert: true, allowedActions }),
  ]);

  await fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(await screen.findByRole('button', { name: 'Deliver it ourselves' })).toBeOnTheScreen();
});

test('renders no card for countdown ticks or an unchanged poll of 60 orders', async () => {
  const orders = Array.from({ length: 60 }, (_, number) => createPlacedOrder({ number }));
  await renderBoard(orders);
  await advanceTime(1000);
  jest.mocked(useOrderSummary).mockClear();

  await advanceTime(21_000);

  expect(screen.getAllByText(/^9:3\d left$/).length).toBeGreaterThan(0);
  expect(useOrderSummary).not.toHaveBeenCalled();
});
