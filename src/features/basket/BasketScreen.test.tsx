import { fireEvent, screen } from '@testing-library/react-native';

import {
  createBasket,
  createMenu,
  createMenuItem,
  createRestaurantDetails,
  createUser,
  pressButton,
  renderScreen,
  replyWithError,
} from '../../../dev/testing';
import { createLine } from './basket';
import { BasketScreen } from './BasketScreen';
import { getBasket, replaceBasket } from './basketStore';

const tajine = createMenuItem({ options: [{ name: 'Frites', priceMad: 8 }] });

function renderBasket({ restaurant: overrides, serverChanges, item = tajine, ...options } = {}) {
  const restaurant = createRestaurantDetails(overrides);
  const lines = [createLine(tajine, { qty: 1, options: [], note: '' })];
  replaceBasket(createBasket({ restaurant, lines }));
  return renderScreen(BasketScreen, {
    ...options,
    api: {
      'GET /restaurants/:id': { ...restaurant, ...serverChanges },
      'GET /restaurants/:id/menu': createMenu([item]),
      ...options.api,
    },
  });
}

function getCheckoutButton() {
  return screen.getByRole('button', { name: /^Checkout/ });
}

test('sends a guest to sign-in with Checkout as the destination', async () => {
  const { getLastNavigation } = await renderBasket();

  await pressButton(/^Checkout/);

  expect(getLastNavigation()).toEqual({
    name: 'SignIn',
    params: { destination: { name: 'Checkout' } },
  });
});

test('sends a signed-in customer to Checkout', async () => {
  const { getLastNavigation } = await renderBasket({ user: createUser() });

  await pressButton(/^Checkout/);

  expect(getLastNavigation().name).toBe('Checkout');
});

test('blocks a delivery below the minimum, but not a pickup', async () => {
  await renderBasket({ restaurant: { minOrderMad: 61 } });
  expect(screen.getByText(/Add 16.00\sMAD to get delivery, or switch to pickup/)).toBeVisible();
  expect(getCheckoutButton()).toBeDisabled();

  await pressButton('Pickup', 'tab');

  expect(getCheckoutButton()).toBeEnabled();
});

test('blocks pickup at a restaurant without it', async () => {
  await renderBasket({ restaurant: { pickupEnabled: false } });

  await pressButton('Pickup', 'tab');

  expect(screen.getByText(/does not offer pickup/)).toBeVisible();
  expect(getCheckoutButton()).toBeDisabled();
});

test('blocks a closed restaurant and keeps the basket', async () => {
  const openState = { status: 'closed', closesAt: null, opensAt: null };
  await renderBasket({ serverChanges: { openState } });

  expect(await screen.findByText(/is closed/)).toBeVisible();
  expect(getCheckoutButton()).toBeDisabled();
  expect(getBasket().lines).toHaveLength(1);
});

test('blocks a restaurant that is no longer listed', async () => {
  await renderBasket({ api: { 'GET /restaurants/:id': replyWithError('not_found', 404) } });

  expect(await screen.findByText(/no longer listed/)).toBeVisible();
  expect(getCheckoutButton()).toBeDisabled();
});

test('shows the current delivery fee', async () => {
  await renderBasket({ serverChanges: { deliveryFeeMad: 12 } });

  expect(await screen.findByRole('button', { name: /^Checkout, 57.00/ })).toBeVisible();
});

test('marks a sold-out line without changing it', async () => {
  await renderBasket({ item: { ...tajine, available: false, priceMad: 50 } });

  expect(await screen.findByText('Sold out')).toBeVisible();
  expect(getBasket().lines).toMatchObject([{ unitPriceMad: 45 }]);
});

test('edits the options of a line', async () => {
  await renderBasket({ serverChanges: { deliveryFeeMad: 12 } });
  await screen.findByRole('button', { name: /^Checkout, 57.00/ });

  await pressButton(/^Tajine de kefta/);
  await pressButton(/Frites/, 'checkbox');
  await pressButton(/^Update, 53.00/);

  expect(getBasket().lines).toMatchObject([{ qty: 1, options: [{ name: 'Frites' }] }]);
});

test('edits the note of a line offline', async () => {
  await renderBasket({ phone: { isOnline: false } });

  await pressButton(/^Tajine de kefta/);
  await fireEvent.changeText(screen.getByLabelText('Note for the restaurant'), ' Sans sel ');
  await pressButton(/^Update/);

  expect(getBasket().lines).toMatchObject([{ note: 'Sans sel', unitPriceMad: 45 }]);
});

test('clears the basket only after confirmation', async () => {
  await renderBasket();
  await pressButton('Clear');
  expect(getBasket()).not.toBeNull();

  await pressButton('Clear basket');

  expect(await screen.findByText('Your basket is empty')).toBeVisible();
});
