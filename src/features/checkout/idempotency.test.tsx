import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hydratePersistedStores, resetPersistedStores } from '../../services/persistedStore';
import {
  createBasketLine,
  createOrderRead,
  createUser,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import {
  getPlaceOrderButton,
  openCheckout,
  pressButton,
  renderCheckout,
} from '../../../dev/testing/renderCheckout';
import { getBasket, replaceBasket } from '../basket/basketStore';
import { getUser } from '../session/sessionStore';

const order = createOrderRead();

function listKeys({ api }) {
  return api.getRequests('POST /orders').map(request => request.headers['Idempotency-Key']);
}

function waitForTracking(app) {
  return waitFor(() => expect(app.getLastNavigation()?.name).toBe('Tracking'));
}

async function placeWithTimeout() {
  const app = await renderCheckout({ api: { 'POST /orders': replyWithFailure('timeout') } });
  await fireEvent.press(screen.getByRole('radio', { name: /^200/ }));
  await pressButton(/^Place order/);
  await screen.findByText(/is not confirmed/);
  app.api.stub({ 'POST /orders': order });
  return app;
}

/** Discards the stores' memory, and keeps what they had written to the device. */
async function restartApp() {
  await cleanup();
  const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  resetPersistedStores();
  await AsyncStorage.setMany(entries);
  await hydratePersistedStores();
}

async function addLineToBasket() {
  const basket = getBasket();
  await act(async () => replaceBasket({ ...basket, lines: [...basket.lines, createBasketLine()] }));
}

test('stores the key on the device before the request leaves', async () => {
  let storedAttempt;
  const app = await renderCheckout({
    api: {
      'POST /orders': async () => {
        storedAttempt = await AsyncStorage.getItem('checkoutAttempt');
        return order;
      },
    },
  });

  await pressButton(/^Place order/);
  await waitForTracking(app);

  expect(storedAttempt).toContain(listKeys(app)[0]);
});

test('a double tap sends one request', async () => {
  const app = await renderCheckout();
  const button = getPlaceOrderButton();

  await act(async () => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });
  await waitForTracking(app);

  expect(listKeys(app)).toHaveLength(1);
});

test('a request that fails at the tap is not sent again when the network returns', async () => {
  const app = await renderCheckout({ api: { 'POST /orders': replyWithFailure('network') } });
  await pressButton(/^Place order/);
  await screen.findByText(/is not confirmed/);

  await act(async () => app.services.phone.setState({ isOnline: false }));
  await act(async () => app.services.phone.setState({ isOnline: true }));
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));

  expect(listKeys(app)).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Retry/ })).toBeEnabled();
  expect(getBasket()).not.toBeNull();
});

test('after a restart, Retry sends the same key and body, also to a closed restaurant', async () => {
  const firstLaunch = await placeWithTimeout();
  await restartApp();
  const openState = { status: 'closed', closesAt: null, opensAt: null };
  const secondLaunch = await openCheckout({ ...firstLaunch.restaurant, openState });
  expect(listKeys(secondLaunch)).toEqual([]);

  await pressButton(/^Retry/);
  await waitForTracking(secondLaunch);

  expect(listKeys(secondLaunch)).toEqual(listKeys(firstLaunch));
  expect(secondLaunch.api.getRequests('POST /orders')[0].body).toEqual(
    firstLaunch.api.getRequests('POST /orders')[0].body,
  );
});

test('an expired token keeps the basket and the key for the next sign-in', async () => {
  const firstSession = await placeWithTimeout();
  firstSession.api.stub({ 'POST /orders': replyWithError('unauthenticated', 401) });
  await pressButton(/^Retry/);
  await waitFor(() => expect(getUser()).toBeNull());
  await restartApp();
  const secondSession = await openCheckout(firstSession.restaurant);

  await pressButton(/^Retry/);
  await waitForTracking(secondSession);

  expect(listKeys(secondSession)[0]).toBe(listKeys(firstSession)[0]);
});

test('another account does not inherit the unanswered request', async () => {
  const firstSession = await placeWithTimeout();
  await restartApp();
  const secondSession = await openCheckout(firstSession.restaurant, { user: createUser() });

  await pressButton(/^Place order/);
  await waitForTracking(secondSession);

  expect(listKeys(secondSession)[0]).not.toBe(listKeys(firstSession)[0]);
});

test('the next order has a new key', async () => {
  const firstOrder = await renderCheckout();
  await pressButton(/^Place order/);
  await waitForTracking(firstOrder);
  await cleanup();

  const secondOrder = await renderCheckout();
  await pressButton(/^Place order/);
  await waitForTracking(secondOrder);

  expect(listKeys(secondOrder)[0]).not.toBe(listKeys(firstOrder)[0]);
});

test('a Retry that replays an ended order says so and keeps the basket', async () => {
  const { api } = await placeWithTimeout();
  api.stub({ 'POST /orders': { ...order, status: 'cancelled', isActive: false } });

  await pressButton(/^Retry/);
  await pressButton('Keep my basket');

  await waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
  expect(getBasket()).not.toBeNull();
});

describe('a basket that changed after a timeout', () => {
  async function placeChangedBasket(stubs) {
    const app = await placeWithTimeout();
    app.api.stub(stubs);
    await addLineToBasket();
    await pressButton(/^Place order/);
    return app;
  }

  test('is not sent when the key had created an order', async () => {
    const app = await placeChangedBasket({ 'GET /orders/lookup': { order } });

    await pressButton('View this order');

    expect(listKeys(app)).toEqual([
      app.api.getRequests('GET /orders/lookup')[0].query.idempotencyKey,
    ]);
    expect(app.getLastNavigation().params).toEqual({ orderId: order.id });
    expect(getBasket().lines).toHaveLength(2);
  });

  test('is sent under the same key when the key had created none', async () => {
    const app = await placeChangedBasket({ 'GET /orders/lookup': { order: null } });

    await waitForTracking(app);

    const [firstKey, secondKey] = listKeys(app);
    expect(secondKey).toBe(firstKey);
  });

  test('is not sent when the lookup fails', async () => {
    const app = await placeChangedBasket({ 'GET /orders/lookup': replyWithFailure('timeout') });

    await waitFor(() => expect(app.api.getRequests('GET /orders/lookup')).toHaveLength(1));
    await screen.findByText(/previous attempt is not confirmed/);

    expect(listKeys(app)).toHaveLength(1);
  });

  test('shows the first order when that request arrives after the lookup', async () => {
    const lookupReplies = [{ order: null }, { order }];

    await placeChangedBasket({
      'GET /orders/lookup': () => lookupReplies.shift(),
      'POST /orders': replyWithError('idempotency_key_reused', 409),
    });

    expect(await screen.findByText('Your earlier order went through')).toBeOnTheScreen();
  });
});
