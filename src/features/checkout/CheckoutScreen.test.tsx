import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAddressRead,
  createBasketLine,
  createOrderRead,
  replyWithError,
} from '../../../dev/testing';
import {
  getPlaceOrderButton,
  homeAddress,
  pressButton,
  renderCheckout,
} from '../../../dev/testing/renderCheckout';
import { getBasket } from '../basket/basketStore';

const workAddress = createAddressRead({ label: 'Work', details: '112 Palmiers', lat: 33.6 });

function createLines(unitPriceMad) {
  return [createBasketLine({ unitPriceMad })];
}

async function placeOrder(app) {
  await pressButton(/^Place order/);
  await waitFor(() => expect(app.getLastNavigation()?.name).toBe('Tracking'));
  return app.api.getRequests('POST /orders')[0].body;
}

test('sends the displayed prices, opens Tracking and clears the basket', async () => {
  const order = createOrderRead();
  const options = [{ name: 'Frites', priceMad: 2.5 }];
  const line = createBasketLine({ unitPriceMad: 19.9, qty: 3, options, note: 'Sans sel' });
  const app = await renderCheckout({ basket: { lines: [line] }, api: { 'POST /orders': order } });
  expect(getPlaceOrderButton()).toHaveTextContent(/77\.20/);

  const body = await placeOrder(app);

  expect(body).toMatchObject({
    addressId: homeAddress.id,
    expectedDeliveryFeeMad: 10,
    lines: [{ qty: 3, options: ['Frites'], note: 'Sans sel', expectedLinePriceMad: 67.2 }],
  });
  expect(app.getLastNavigation().params).toEqual({ orderId: order.id });
  expect(getBasket()).toBeNull();
});

describe('address', () => {
  test('delivers to the address chosen in the picker, and measures the ETA from it', async () => {
    const app = await renderCheckout({ api: { 'GET /addresses': [homeAddress, workAddress] } });

    await pressButton(/^Change/);
    await fireEvent.press(await screen.findByRole('radio', { name: /^Work/ }));

    expect((await placeOrder(app)).addressId).toBe(workAddress.id);
    expect(app.api.getRequests('GET /restaurants/:id').at(-1).query.lat).toBe('33.6');
  });

  test('selects a newly added address instead of the default', async () => {
    await renderCheckout({
      params: { addressId: workAddress.id },
      api: { 'GET /addresses': [homeAddress, workAddress] },
    });

    expect(screen.getByText('112 Palmiers')).toBeOnTheScreen();
  });

  test('asks for an address before a delivery can be ordered', async () => {
    const app = await renderCheckout({ api: { 'GET /addresses': [] } });

    expect(getPlaceOrderButton()).toBeDisabled();
    await pressButton('Add address');
    expect(app.getLastNavigation()).toEqual({
      name: 'AddressForm',
      params: { isForCheckout: true },
    });
  });

  test('offers Retry when the addresses fail to load', async () => {
    const app = await renderCheckout({
      api: { 'GET /addresses': replyWithError('internal_error', 500) },
    });
    expect(getPlaceOrderButton()).toBeDisabled();

    app.api.stub({ 'GET /addresses': [homeAddress] });
    await pressButton('Retry');

    expect(await screen.findByText(/^Delivery in/)).toBeOnTheScreen();
  });

  test('offers pickup when the address is outside the delivery area', async () => {
    const app = await renderCheckout({ restaurant: { deliveryAvailable: false } });
    expect(await screen.findByText(/does not deliver to this address/)).toBeOnTheScreen();
    expect(getPlaceOrderButton()).toBeDisabled();

    await pressButton('Switch to pickup');

    expect(await placeOrder(app)).toMatchObject({
      mode: 'pickup',
      addressId: null,
      expectedDeliveryFeeMad: 0,
    });
  });
});

describe('refusals', () => {
  test('keeps the basket when the restaurant closes during checkout', async () => {
    const { api, restaurant } = await renderCheckout();
    const openState = { status: 'outside_hours', closesAt: null, opensAt: null };
    api.stub({
      'POST /orders': replyWithError('restaurant_closed', 409),
      'GET /restaurants/:id': { ...restaurant, openState },
    });

    await pressButton(/^Place order/);

    expect(await screen.findByText(/Dar Lalla Zhor.? is closed/)).toBeOnTheScreen();
    expect(getPlaceOrderButton()).toBeDisabled();
    expect(getBasket().lines).toHaveLength(1);
  });

  test('drops the refusal when the restaurant opens again', async () => {
    const { api, restaurant, queryClient } = await renderCheckout();
    const openState = { status: 'paused', closesAt: null, opensAt: null };
    api.stub({
      'POST /orders': replyWithError('restaurant_closed', 409),
      'GET /restaurants/:id': { ...restaurant, openState },
    });
    await pressButton(/^Place order/);
    await screen.findByText(/Dar Lalla Zhor.+paus/);

    api.stub({ 'GET /restaurants/:id': restaurant });
    await act(() => queryClient.invalidateQueries());

    await waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
    expect(screen.queryByText(/closed/)).toBeNull();
  });

  test('blocks a restaurant that is no longer listed', async () => {
    await renderCheckout({ api: { 'GET /restaurants/:id': replyWithError('not_found', 404) } });

    expect(await screen.findByText(/no longer takes orders/)).toBeOnTheScreen();
    expect(getPlaceOrderButton()).toBeDisabled();
  });

  test('leads to the orders when too many are active', async () => {
    const app = await renderCheckout({
      api: { 'POST /orders': replyWithError('too_many_active_orders', 409) },
    });

    await pressButton(/^Place order/);
    await pressButton('View');

    expect(app.getLastNavigation()).toEqual({ name: 'Tabs', params: { screen: 'Orders' } });
    expect(getBasket()).not.toBeNull();
  });

  test('disables Place order while the device is offline', async () => {
    const { services } = await renderCheckout();

    await act(async () => services.phone.setState({ isOnline: false }));

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(getPlaceOrderButton()).toBeDisabled();
  });
});

describe('minimum order of 40', () => {
  test.each([
    ['delivery', 40, /50\.00/],
    ['pickup', 39.99, /39\.99/],
  ])('allows a %s of %d', async (mode, subtotalMad, expectedTotal) => {
    await renderCheckout({
      restaurant: { minOrderMad: 40 },
      basket: { mode, lines: createLines(subtotalMad) },
    });

    expect(getPlaceOrderButton()).toBeEnabled();
    expect(getPlaceOrderButton()).toHaveTextContent(expectedTotal);
  });

  test('refuses a delivery of 39.99', async () => {
    await renderCheckout({
      restaurant: { minOrderMad: 40 },
      basket: { lines: createLines(39.99) },
    });

    expect(screen.getByText(/0\.01/)).toBeOnTheScreen();
    expect(getPlaceOrderButton()).toBeDisabled();
  });
});

describe('change for a total of 87', () => {
  async function typeAmount(text) {
    await fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
    await fireEvent.changeText(screen.getByLabelText('Amount you will hand over'), text);
  }

  test('gives back 113 on 200', async () => {
    const app = await renderCheckout({ basket: { lines: createLines(77) } });

    await fireEvent.press(screen.getByRole('radio', { name: /^200/ }));

    expect(screen.getByText(/give you back 113\.00/)).toBeOnTheScreen();
    expect((await placeOrder(app)).cashChangeForMad).toBe(200);
  });

  test('accepts an amount in Arabic-Indic digits', async () => {
    const app = await renderCheckout({ basket: { lines: createLines(77) } });

    await typeAmount('١٢٠٫٥٠');

    expect((await placeOrder(app)).cashChangeForMad).toBe(120.5);
  });

  test('refuses 80 without a request', async () => {
    const { api } = await renderCheckout({ basket: { lines: createLines(77) } });

    await typeAmount('80');
    await pressButton(/^Place order/);

    expect(screen.getByText(/at least the total: 87\.00/)).toBeOnTheScreen();
    expect(screen.getByText('Check the amount you will hand over.')).toBeOnTheScreen();
    expect(api.getRequests('POST /orders')).toEqual([]);
  });
});
