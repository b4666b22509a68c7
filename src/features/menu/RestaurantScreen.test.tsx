import { act, fireEvent, screen } from '@testing-library/react-native';

import * as photoUrls from '../../api/usePhotoUrl';
import {
  createBasket,
  createMenu,
  createMenuItem,
  createRestaurantDetails,
  pressButton,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { createLine } from '../basket/basket';
import * as basketStore from '../basket/basketStore';
import { RestaurantScreen } from './RestaurantScreen';

const { getBasket, replaceBasket, replaceLine } = basketStore;
const DAY_MS = 24 * 60 * 60 * 1000;
const restaurant = createRestaurantDetails({ photoUrl: '/photos/cover' });
const tajine = createMenuItem({
  thumbnailUrl: '/photos/tajine',
  options: [{ name: 'Frites', priceMad: 8 }],
});
const harira = createMenuItem({ name: 'Harira', priceMad: 12, thumbnailUrl: '/photos/harira' });
const couscous = createMenuItem({ name: 'Couscous', available: false });
const tajineLine = createLine(tajine, { qty: 1, options: [], note: '' });

function renderRestaurant(overrides = {}, api = {}) {
  return renderScreen(RestaurantScreen, {
    params: { restaurantId: restaurant.id },
    api: {
      'GET /restaurants/:id': { ...restaurant, ...overrides },
      'GET /restaurants/:id/menu': createMenu([tajine, harira, couscous]),
      ...api,
    },
  });
}

test('adds an item with its quantity, options and note', async () => {
  await renderRestaurant();

  await pressButton(/Tajine de kefta/);
  await pressButton(/Frites/, 'checkbox');
  await pressButton('Increase: Quantity');
  await fireEvent.changeText(screen.getByLabelText('Note for the restaurant'), 'Sans sel');
  await pressButton(/^Add, 106.00/);

  expect(await screen.findByRole('button', { name: /^2 View basket 106.00/ })).toBeVisible();
  expect(getBasket().lines).toMatchObject([{ note: 'Sans sel', options: [{ name: 'Frites' }] }]);
});

test('re-renders no other row when one quantity changes', async () => {
  replaceBasket(createBasket({ restaurant, lines: [tajineLine] }));
  await renderRestaurant();
  await screen.findByLabelText('In the basket 1');
  // Every row calls the first hook when it renders, and its quantity mark calls the second.
  const usePhotoUrl = jest.spyOn(photoUrls, 'usePhotoUrl');
  const useItemQty = jest.spyOn(basketStore, 'useItemQty');

  await act(() => replaceLine(0, { ...tajineLine, qty: 2 }));

  expect(screen.getByLabelText('In the basket 2')).toBeVisible();
  expect(useItemQty.mock.calls).toEqual([[tajine.id]]);
  expect(usePhotoUrl).not.toHaveBeenCalledWith(harira.thumbnailUrl);
});

test('disables a sold-out item', async () => {
  await renderRestaurant();

  expect(await screen.findByRole('button', { name: /Couscous.*Sold out/ })).toBeDisabled();
});

test('explains the quantity limit and keeps the sheet open', async () => {
  replaceBasket(createBasket({ restaurant, lines: [{ ...tajineLine, qty: 20 }] }));
  await renderRestaurant();

  await pressButton(/Tajine de kefta/);
  await pressButton(/^Add, 45.00/);

  expect(screen.getByText(/at most 20 of this dish/)).toBeVisible();
});

test('asks before discarding a typed note', async () => {
  await renderRestaurant();
  await pressButton(/Harira/);
  await fireEvent.changeText(screen.getByLabelText('Note for the restaurant'), 'Bien chaude');

  await fireEvent(screen.getByLabelText('Harira'), 'accessibilityEscape');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('keeps the basket of another restaurant when the prompt is declined', async () => {
  replaceBasket(createBasket());
  const basket = getBasket();
  await renderRestaurant();

  await pressButton(/Harira/);
  await pressButton('Keep my basket');

  expect(getBasket()).toEqual(basket);
});

test('replaces the basket of another restaurant after confirmation', async () => {
  replaceBasket(createBasket());
  await renderRestaurant();

  await pressButton(/Harira/);
  await pressButton('Replace basket');
  await pressButton(/^Add, 12.00/);

  expect(getBasket()).toMatchObject({
    restaurant: { id: restaurant.id },
    lines: [{ name: 'Harira' }],
  });
});

test('starts a pickup basket outside the delivery area', async () => {
  await renderRestaurant({ deliveryAvailable: false, deliveryEta: null });
  expect(await screen.findByText('Outside delivery area, pickup only')).toBeVisible();

  await pressButton(/Harira/);
  await pressButton(/^Add, 12.00/);

  expect(getBasket().mode).toBe('pickup');
});

test('says when a closed restaurant opens', async () => {
  const tomorrow = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  const opensAt = `${tomorrow}T11:30:00Z`;
  await renderRestaurant({ openState: { status: 'outside_hours', closesAt: null, opensAt } });

  expect(await screen.findByText(/is closed. Opens tomorrow at 11:30./)).toBeVisible();
});

test('lists the weekly hours and the dated schedules', async () => {
  await renderRestaurant({
    hours: [{ day: 4, open: '18:00', close: '02:00' }],
    datedSchedules: [{ name: 'Aïd', startDate: '2027-03-09', endDate: '2027-03-11', hours: [] }],
  });

  await pressButton('Hours');

  expect(await screen.findByText('18:00–02:00')).toBeVisible();
  expect(screen.getByText('From 9 March 2027 to 11 March 2027')).toBeVisible();
});

test('loads the menu on Retry after an error', async () => {
  const { api } = await renderRestaurant(
    {},
    { 'GET /restaurants/:id/menu': replyWithFailure('timeout') },
  );
  await screen.findByText('Could not load');
  api.stub({ 'GET /restaurants/:id/menu': createMenu([harira]) });

  await pressButton('Retry');

  expect(await screen.findByText('Harira')).toBeVisible();
});

test('says that an unlisted restaurant is unavailable', async () => {
  await renderRestaurant({}, { 'GET /restaurants/:id': replyWithError('not_found', 404) });

  expect(await screen.findByText('Restaurant unavailable')).toBeVisible();
});

test('has an empty state for a menu without items', async () => {
  await renderRestaurant({}, { 'GET /restaurants/:id/menu': { categories: [] } });

  expect(await screen.findByText('Menu in preparation')).toBeVisible();
});
