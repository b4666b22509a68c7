import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBasketLine, createOrderRead, replyWithError } from '../../../dev/testing';
import {
  getPlaceOrderButton,
  pressButton,
  renderCheckout,
} from '../../../dev/testing/renderCheckout';
import { getBasket } from '../basket/basketStore';

const lineA = createBasketLine({ name: 'Tajine', unitPriceMad: 45, qty: 2 });
const lineB = createBasketLine({ name: 'Harira', unitPriceMad: 20 });

const unavailableA = {
  lineIndex: 0,
  itemId: lineA.itemId,
  kind: 'unavailable',
  expectedLinePriceMad: 90,
  removedOptions: [],
  current: null,
};

function createRepricedB(priceMad, lineIndex = 1) {
  return {
    lineIndex,
    itemId: lineB.itemId,
    kind: 'price_changed',
    expectedLinePriceMad: 20,
    removedOptions: [],
    current: { name: 'Harira', unitPriceMad: priceMad, options: [], linePriceMad: priceMad },
  };
}

function replyWithDiff(lines, subtotalMad, deliveryFeeMad = 10) {
  const totalMad = subtotalMad + deliveryFeeMad;
  const details = { lines, expectedDeliveryFeeMad: 10, deliveryFeeMad, subtotalMad, totalMad };
  return replyWithError('basket_changed', 409, details);
}

async function openDiff(reply, { lines = [lineA, lineB], minOrderMad = 0 } = {}) {
  const app = await renderCheckout({
    restaurant: { minOrderMad },
    basket: { lines },
    api: { 'POST /orders': reply },
  });
  await pressButton(/^Place order/);
  await screen.findByText(/has not been placed yet/);
  app.api.stub({ 'POST /orders': createOrderRead() });
  return app;
}

async function confirmOrder(app) {
  await pressButton(/^Confirm/);
  await waitFor(() => expect(app.getLastNavigation()?.name).toBe('Tracking'));
  return app.api.getRequests('POST /orders')[1].body;
}

describe('A is sold out and B goes from 20 to 22', () => {
  const reply = replyWithDiff([unavailableA, createRepricedB(22)], 22);

  test('one sheet lists both changes', async () => {
    await openDiff(reply);

    expect(screen.getByText('Sold out, removed')).toBeOnTheScreen();
    expect(screen.getByText('New price')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Confirm/ })).toHaveTextContent(/32\.00/);
  });

  test('going back changes nothing and orders nothing', async () => {
    const { api } = await openDiff(reply);

    await pressButton('Back to the basket');

    expect(getBasket().lines).toEqual([lineA, lineB]);
    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });

  test('confirming orders B at 22', async () => {
    const body = await confirmOrder(await openDiff(reply));

    expect(body.lines).toMatchObject([{ itemId: lineB.itemId, expectedLinePriceMad: 22 }]);
    expect(getBasket()).toBeNull();
  });

  test('below the minimum, confirming updates the basket and orders nothing', async () => {
    const { api } = await openDiff(reply, { minOrderMad: 40 });
    expect(screen.getByText(/18\.00/)).toBeOnTheScreen();

    await pressButton('Update the basket');

    await waitFor(() => expect(getPlaceOrderButton()).toBeDisabled());
    expect(getBasket().lines).toEqual([{ ...lineB, unitPriceMad: 22 }]);
    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });
});

test('a basket whose only item was deleted leads back to the menu', async () => {
  const app = await openDiff(replyWithDiff([unavailableA], 0), { lines: [lineA] });
  expect(screen.getByText(/2× .?Tajine/)).toBeOnTheScreen();
  expect(getBasket()).not.toBeNull();

  await pressButton('Choose other dishes');

  expect(getBasket()).toBeNull();
  expect(app.getLastNavigation()).toEqual({
    name: 'Restaurant',
    params: { restaurantId: app.restaurant.id },
  });
});

test('a lower delivery fee also needs a confirmation', async () => {
  const app = await openDiff(replyWithDiff([], 110, 8));
  expect(screen.getByText('Delivery fee')).toBeOnTheScreen();

  expect((await confirmOrder(app)).expectedDeliveryFeeMad).toBe(8);
});

test('a new total above the chosen change asks for another amount', async () => {
  const { api } = await renderCheckout({
    basket: { lines: [lineB] },
    api: { 'POST /orders': replyWithDiff([createRepricedB(95, 0)], 95) },
  });
  await fireEvent.press(screen.getByRole('radio', { name: /^100/ }));
  await pressButton(/^Place order/);

  await pressButton('Update the basket');

  expect(await screen.findByText(/at least the total: 105\.00/)).toBeOnTheScreen();
  expect(api.getRequests('POST /orders')).toHaveLength(1);
});
