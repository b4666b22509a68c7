import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import type { MenuItemRead, OrderRead, RestaurantDetails } from '../../api/generated';
import {
  type ApiStubs,
  createOrderLine,
  createOrderRead,
  createUser,
  pressButton,
  renderWithProviders,
  replyWithError,
} from '../../../dev/testing';
import {
  createBasket,
  createMenu,
  createMenuItem,
  createRestaurantDetails,
} from '../../../dev/testing/catalogFactories';
import { getBasket, replaceBasket } from '../basket/basketStore';
import { ReorderButton } from './ReorderButton';

const tajine = createMenuItem({
  name: 'Tajine',
  priceMad: 45,
  options: [{ name: 'Frites', priceMad: 8 }],
});
const harira = createMenuItem({ name: 'Harira', priceMad: 12 });
const lines = [
  createOrderLine({
    itemId: tajine.id,
    name: 'Tajine',
    qty: 2,
    options: ['Frites'],
    linePriceMad: 106,
    note: 'Sans sel',
  }),
  createOrderLine({ itemId: harira.id, name: 'Harira', qty: 1, linePriceMad: 12 }),
];

type Scenario = {
  items?: MenuItemRead[];
  restaurant?: Partial<RestaurantDetails>;
  order?: Partial<OrderRead>;
  api?: ApiStubs;
};

async function pressOrderAgain({ items = [tajine, harira], ...scenario }: Scenario = {}) {
  const restaurant = createRestaurantDetails({ deliveryFeeMad: 10, ...scenario.restaurant });
  const order = createOrderRead({ restaurantId: restaurant.id, lines, ...scenario.order });
  const view = await renderWithProviders(<ReorderButton order={order} />, {
    user: createUser(),
    api: {
      'GET /restaurants/:id': restaurant,
      'GET /restaurants/:id/menu': createMenu(items),
      ...scenario.api,
    },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Order again' }));
  return view;
}

test('an unchanged order fills the basket with its options and notes, and opens it', async () => {
  const { getLastNavigation } = await pressOrderAgain();

  await waitFor(() => expect(getLastNavigation()?.name).toBe('BasketDetails'));
  expect(getBasket()?.lines).toMatchObject([
    { name: 'Tajine', qty: 2, options: [{ name: 'Frites' }], note: 'Sans sel' },
    { name: 'Harira', qty: 1 },
  ]);
});

test('lists every change, and fills the basket at current prices after a confirmation', async () => {
  await pressOrderAgain({
    items: [
      { ...tajine, priceMad: 60, options: [] },
      { ...harira, available: false },
    ],
    restaurant: { deliveryFeeMad: 12 },
  });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText(/Frites.* is no longer offered/)).toBeOnTheScreen();
  expect(screen.getByText(/120\.00\sMAD instead of 106\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/12\.00\sMAD instead of 10\.00/)).toBeOnTheScreen();
  expect(getBasket()).toBeNull();
  await pressButton('Fill the basket');
  expect(getBasket()?.lines).toMatchObject([{ unitPriceMad: 60, options: [] }]);
});

test('keeps an existing basket when the replacement is declined', async () => {
  replaceBasket(createBasket());
  const basket = getBasket();
  await pressOrderAgain();
  await screen.findByRole('button', { name: 'Replace the basket' });

  await pressButton('Cancel');

  expect(getBasket()).toEqual(basket);
});

test('says that the restaurant is closed before filling the basket', async () => {
  await pressOrderAgain({
    restaurant: { openState: { status: 'closed', opensAt: null, closesAt: null } },
  });

  expect(await screen.findByText(/closed/)).toBeOnTheScreen();
  expect(getBasket()).toBeNull();
});

test('switches to delivery when the restaurant has stopped pickup', async () => {
  await pressOrderAgain({
    order: { mode: 'pickup', deliveryFeeMad: 0 },
    restaurant: { pickupEnabled: false },
  });

  expect(await screen.findByText(/the order will be delivered/)).toBeOnTheScreen();
  await pressButton('Fill the basket');
  expect(getBasket()?.mode).toBe('delivery');
});

test('opens the menu and keeps the basket when every item was deleted', async () => {
  replaceBasket(createBasket());
  const basket = getBasket();
  const { getLastNavigation } = await pressOrderAgain({ items: [] });

  await pressButton('See the menu');

  expect(getLastNavigation()?.name).toBe('Restaurant');
  expect(getBasket()).toEqual(basket);
});

test('says that an unlisted restaurant is no longer available', async () => {
  await pressOrderAgain({ api: { 'GET /restaurants/:id': replyWithError('not_found', 404) } });

  await waitFor(() =>
    expect(showMessage).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'This restaurant is no longer available on Houma.' }),
    ),
  );
});
