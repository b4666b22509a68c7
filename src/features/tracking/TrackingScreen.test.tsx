import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { OrderRead } from '../../api/generated';
import type { ScreenProps } from '../../lib/navigation';
import {
  createId,
  createOrderRead,
  createUser,
  pressButton,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { useOrderEvents } from '../orders/useOrderEvents';
import { TrackingScreen } from './TrackingScreen';

const GET_ORDER = 'GET /orders/:id';
const UPDATE_STATUS = 'PATCH /orders/:id/status';

function LiveTrackingScreen(props: ScreenProps<'Tracking'>) {
  useOrderEvents();
  return <TrackingScreen {...props} />;
}

async function renderTracking(overrides: Partial<OrderRead>) {
  const order = createOrderRead(overrides);
  const view = await renderScreen(LiveTrackingScreen, {
    user: createUser(),
    params: { orderId: order.id },
    api: { [GET_ORDER]: order },
  });
  await screen.findByText('Order #1042');
  return { ...view, order };
}

function createPosition(ageSeconds: number, lat: number) {
  const at = new Date(Date.now() - ageSeconds * 1000).toISOString();
  return { lat, lng: -7.625, heading: null, at, receivedAt: at };
}

describe('status', () => {
  test('stays Ready when Accepted arrives later', async () => {
    const { api, emitEvent, order, queryClient } = await renderTracking({
      status: 'ready',
      version: 4,
      isLookingForCourier: true,
    });
    api.stub({
      [GET_ORDER]: { ...order, status: 'accepted', version: 2, isLookingForCourier: false },
    });
    const requestCount = api.getRequests(GET_ORDER).length;

    await emitEvent({ type: 'order.status', orderId: order.id, status: 'accepted', version: 2 });
    await waitFor(() => expect(api.getRequests(GET_ORDER).length).toBeGreaterThan(requestCount));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.getByText('Looking for a courier')).toBeOnTheScreen();
  });

  test('shows and announces a new status with its ETA range', async () => {
    const { api, emitEvent, order } = await renderTracking({});
    const eta = { earliestAt: '2027-01-10T13:05:00Z', latestAt: '2027-01-10T13:15:00Z' };
    api.stub({ [GET_ORDER]: { ...order, status: 'accepted', version: 2, eta } });

    await emitEvent({ type: 'order.status', orderId: order.id, status: 'accepted', version: 2 });

    expect(await screen.findByText('13:05–13:15')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Order accepted');
  });

  test('says who cancelled and why', async () => {
    await renderTracking({
      status: 'cancelled',
      isActive: false,
      cancelledBy: 'system',
      reasonCode: 'accept_timeout',
    });

    expect(
      screen.getByText('Cancelled automatically. The restaurant did not answer in time.'),
    ).toBeOnTheScreen();
  });

  test('a pickup order has directions and no map', async () => {
    const { services } = await renderTracking({
      mode: 'pickup',
      status: 'ready',
      addressSnapshot: null,
    });

    await pressButton('Directions');

    expect(services.phone.getState().openedUrls).toEqual([expect.stringContaining('33.59')]);
    expect(screen.queryByTestId('map')).toBeNull();
  });
});

describe('courier', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  const finishPinAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));
  const pickedUp = {
    status: 'picked_up',
    courierId: createId(),
    courier: { name: 'Youssef', phone: '+212600000003' },
  } as const;

  test('a position 190 s old reads "Last seen 3 min ago", and an older fix does not move it', async () => {
    const { emitEvent, order, services } = await renderTracking({
      ...pickedUp,
      courierPosition: createPosition(190, 33.585),
      isLiveTrackingAvailable: true,
    });
    const position = { ...createPosition(250, 33.589), receivedAt: new Date().toISOString() };

    await emitEvent({ type: 'courier.ping', orderId: order.id, position });
    await finishPinAnimation();

    expect(screen.getByLabelText(/Last seen 3\smin ago/)).toBeOnTheScreen();
    expect(services.phone.getState().mapMarkers.courier?.lat).toBe(33.585);
  });

  test('a newer fix moves the pin and clears "Last seen"', async () => {
    const { emitEvent, order, services } = await renderTracking({
      ...pickedUp,
      courierPosition: createPosition(190, 33.585),
      isLiveTrackingAvailable: true,
    });

    await emitEvent({
      type: 'courier.ping',
      orderId: order.id,
      position: createPosition(0, 33.582),
    });
    await finishPinAnimation();

    expect(services.phone.getState().mapMarkers.courier?.lat).toBe(33.582);
    expect(screen.queryByLabelText(/Last seen/)).toBeNull();
  });

  test('without a position, says that live tracking is unavailable and offers a call', async () => {
    const { services } = await renderTracking({ ...pickedUp, dispatch: 'self' });

    await pressButton('Call Youssef');

    expect(screen.getByText(/Live tracking is unavailable/)).toBeOnTheScreen();
    expect(services.phone.getState().openedUrls).toEqual(['tel:+212600000003']);
  });
});

describe('cancellation', () => {
  test('is sent after a confirmation', async () => {
    const { api, order } = await renderTracking({ allowedActions: ['cancel'] });
    api.stub({
      [UPDATE_STATUS]: {
        ...order,
        version: 2,
        status: 'cancelled',
        isActive: false,
        cancelledBy: 'customer',
      },
    });

    await pressButton('Cancel order');
    expect(api.getRequests(UPDATE_STATUS)).toEqual([]);
    await pressButton('Yes, cancel');

    expect(await screen.findByText('You cancelled this order.')).toBeOnTheScreen();
  });

  test('explains a conflict with the acceptance', async () => {
    const { api, order } = await renderTracking({ allowedActions: ['cancel'] });
    await pressButton('Cancel order');
    api.stub({
      [UPDATE_STATUS]: replyWithError('order_state_conflict', 409),
      [GET_ORDER]: { ...order, version: 2, status: 'accepted', allowedActions: [] },
    });

    await pressButton('Yes, cancel');

    expect(await screen.findByText(/accepted it just before you cancelled/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('keeps the order on screen when the connection is lost', async () => {
    const { services } = await renderTracking({});

    await act(async () => services.phone.setState({ isOnline: false }));

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByText('Cash to pay')).toBeOnTheScreen();
  });

  test.each([
    ['an unknown order', replyWithError('not_found', 404), 'See my orders'],
    ['a timeout', replyWithFailure('timeout'), 'Retry'],
  ])('offers a next step after %s', async (_, reply, name) => {
    await renderScreen(TrackingScreen, {
      user: createUser(),
      params: { orderId: createId() },
      api: { [GET_ORDER]: reply },
    });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
