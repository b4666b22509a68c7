import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import {
  createCourier,
  createCourierUser,
  createDelivery,
  createUser,
  renderWithProviders,
  replyWithFailure,
  setAppState,
  TEST_TOKEN,
} from '../../../dev/testing';
import { useCourierEvents } from '../courier/courierState';
import { storeOrder } from '../orders/orderCache';
import { useOrderEvents } from '../orders/useOrderEvents';
import { endSession } from '../session/sessionLifecycle';
import { useAccountStore, useSessionStore } from '../session/sessionStore';
import { useDeliveryEffects } from './useDeliveryEffects';

const RUNNING_TRACKER = {
  uploadUrl: '',
  token: TEST_TOKEN,
  clockOffsetMs: 0,
  notification: { title: '', body: '' },
};
const staff = createUser({ roles: ['customer', 'restaurant'] });
const delivery = createDelivery();

function Host() {
  useOrderEvents();
  useCourierEvents();
  useDeliveryEffects();
  return null;
}

async function renderEffects({ deliveries = [delivery], api = {}, ...options } = {}) {
  const app = await renderWithProviders(<Host />, {
    user: createCourierUser(),
    api: {
      'GET /deliveries': { items: deliveries },
      'GET /couriers/me': { courier: createCourier() },
      ...api,
    },
    ...options,
  });
  async function waitForQueries() {
    await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
    // React Query notifies its observers in a timer.
    await act(() => new Promise(resolve => setTimeout(resolve)));
  }
  async function updateServer(stubs, event = { type: 'courier.updated' }) {
    app.api.stub(stubs);
    await app.emitEvent(event);
    await waitForQueries();
  }
  await waitForQueries();
  return {
    ...app,
    waitForQueries,
    updateServer,
    getTracking: () => app.services.phone.getState().tracking,
  };
}

describe('the tracker', () => {
  test('starts at assignment, whatever the active role', async () => {
    const { getTracking, updateServer, services } = await renderEffects({
      deliveries: [],
      role: 'customer',
    });
    expect(getTracking()).toBeNull();

    await updateServer({ 'GET /deliveries': { items: [delivery] } });

    expect(getTracking()).toMatchObject({
      uploadUrl: `${services.apiUrl}/couriers/me/pings`,
      token: TEST_TOKEN,
    });
  });

  test('starts for a staff driver with the when-in-use permission only', async () => {
    const { getTracking, api } = await renderEffects({
      user: staff,
      deliveries: [createDelivery({ dispatch: 'self' })],
      phone: { alwaysPermission: 'blocked' },
    });

    expect(getTracking()).not.toBeNull();
    expect(api.getRequests('GET /couriers/me')).toEqual([]);
  });

  test('starts only once a staff driver has granted location', async () => {
    const { getTracking, services, waitForQueries } = await renderEffects({
      user: staff,
      deliveries: [createDelivery({ dispatch: 'self' })],
      phone: { whenInUsePermission: 'blocked' },
    });
    expect(getTracking()).toBeNull();

    await setAppState('background');
    services.phone.setState({ whenInUsePermission: 'granted' });
    await setAppState('active');
    await waitForQueries();

    expect(getTracking()).not.toBeNull();
  });

  test('starts again at the return to the app after it stopped natively', async () => {
    const { getTracking, services, waitForQueries } = await renderEffects();

    await setAppState('background');
    services.phone.setState({ tracking: null });
    await setAppState('active');
    await waitForQueries();

    expect(getTracking()).not.toBeNull();
  });

  test('stops at the response to Delivered, even if the list cannot be refetched', async () => {
    const { getTracking, api, queryClient, waitForQueries } = await renderEffects();
    expect(getTracking()).not.toBeNull();
    api.stub({ 'GET /deliveries': replyWithFailure('network') });

    await act(async () =>
      storeOrder(queryClient, { ...delivery, status: 'delivered', isActive: false, version: 2 }),
    );
    await waitForQueries();

    expect(getTracking()).toBeNull();
  });

  test.each([
    [
      'a cancellation',
      { type: 'order.status', orderId: delivery.id, status: 'cancelled', version: 2 },
    ],
    ['a release or a replacement', { type: 'courier.updated' }],
  ])('stops after %s', async (_, event) => {
    const { getTracking, updateServer } = await renderEffects();
    expect(getTracking()).not.toBeNull();

    await updateServer({ 'GET /deliveries': { items: [] } }, event);

    expect(getTracking()).toBeNull();
  });

  test('stops while the courier is offline with a delivery, and resumes online', async () => {
    const { getTracking, updateServer } = await renderEffects();

    await updateServer({ 'GET /couriers/me': { courier: createCourier({ online: false }) } });
    expect(getTracking()).toBeNull();

    await updateServer({ 'GET /couriers/me': { courier: createCourier() } });
    expect(getTracking()).not.toBeNull();
  });

  test('stops at sign-out', async () => {
    const { getTracking, services, queryClient, waitForQueries } = await renderEffects();

    await act(() => endSession(services, queryClient));
    await waitForQueries();

    expect(getTracking()).toBeNull();
  });

  test('stops at launch when the delivery ended meanwhile', async () => {
    const { getTracking } = await renderEffects({
      deliveries: [],
      phone: { tracking: RUNNING_TRACKER },
    });

    expect(getTracking()).toBeNull();
  });

  test('keeps running while a staff driver has another order', async () => {
    const deliveries = [createDelivery({ dispatch: 'self' }), createDelivery({ dispatch: 'self' })];
    const { services, updateServer } = await renderEffects({ user: staff, deliveries });
    const stopTracking = jest.spyOn(services.locationTracker, 'stopTracking');

    await updateServer({ 'GET /deliveries': { items: deliveries.slice(1) } });

    expect(stopTracking).not.toHaveBeenCalled();
  });

  test.each(['GET /deliveries', 'GET /couriers/me'])(
    'keeps running after a launch at which %s fails',
    async route => {
      const { getTracking } = await renderEffects({
        api: { [route]: replyWithFailure('network') },
        phone: { tracking: RUNNING_TRACKER },
      });

      expect(getTracking()).toBe(RUNNING_TRACKER);
    },
  );

  test('keeps running when a refetch fails', async () => {
    const { getTracking, updateServer } = await renderEffects();
    const failure = replyWithFailure('timeout');

    await updateServer({ 'GET /deliveries': failure, 'GET /couriers/me': failure });

    expect(getTracking()).not.toBeNull();
  });
});

test('makes no request for an account that is neither courier nor staff', async () => {
  const { api, updateServer } = await renderEffects({
    user: createUser({ roles: ['customer', 'admin'] }),
  });

  await updateServer({});

  expect(api.getRequests()).toEqual([]);
});

test('reopens an active delivery at launch, in the courier role', async () => {
  await renderEffects({ role: 'customer' });

  expect(useAccountStore.getState().activeRole).toBe('courier');
  expect(useSessionStore.getState().pendingDestination).toEqual({
    name: 'Delivery',
    params: { orderId: delivery.id },
  });
});

test('leaves the first delivery on screen when a second is assigned', async () => {
  const first = createDelivery({ dispatch: 'self' });
  const { updateServer } = await renderEffects({ user: staff, deliveries: [first] });

  await updateServer({
    'GET /deliveries': { items: [first, createDelivery({ dispatch: 'self' })] },
  });

  expect(useSessionStore.getState().pendingDestination?.params).toEqual({ orderId: first.id });
});

describe('the saved copy of a delivery', () => {
  const readSavedCopy = () => AsyncStorage.getItem('deliveries');

  test('is erased when the delivery ends', async () => {
    const { updateServer } = await renderEffects();
    expect(await readSavedCopy()).toContain(delivery.id);

    await updateServer({ 'GET /deliveries': { items: [] } });

    expect(await readSavedCopy()).not.toContain(delivery.id);
  });

  test('is erased at sign-out', async () => {
    const { services, queryClient } = await renderEffects();

    await act(() => endSession(services, queryClient));

    expect(await readSavedCopy()).not.toContain(delivery.id);
  });
});
