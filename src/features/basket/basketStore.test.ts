import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydratePersistedStores } from '../../services/persistedStore';
import { createBasket, createBasketLine, createRestaurantDetails } from '../../../dev/testing';
import {
  addLine,
  applyBasketChanges,
  clearBasket,
  getBasket,
  removeLine,
  replaceBasket,
  replaceLine,
} from './basketStore';

const restaurant = createRestaurantDetails();
const tajine = createBasketLine();
const harira = createBasketLine({ name: 'Harira', unitPriceMad: 20 });
const egg = { name: 'Œuf', priceMad: 3 };
const fries = { name: 'Frites', priceMad: 8 };

function fillBasket(lines, mode = 'delivery') {
  replaceBasket(createBasket({ restaurant, lines, mode }));
}

test('merges identical lines whatever the order of their options', () => {
  fillBasket([{ ...tajine, options: [egg, fries] }]);

  addLine(restaurant, { ...tajine, qty: 2, options: [fries, egg] }, 'delivery');

  expect(getBasket().lines).toMatchObject([{ qty: 3 }]);
});

test.each([{ note: 'Sans sel' }, { options: [egg] }, { unitPriceMad: 46 }])(
  'keeps a line separate when it differs by %j',
  difference => {
    fillBasket([tajine]);

    addLine(restaurant, { ...tajine, ...difference }, 'delivery');

    expect(getBasket().lines).toHaveLength(2);
  },
);

test('merges an edited line that becomes identical to another', () => {
  fillBasket([tajine, { ...tajine, note: 'Sans sel' }]);

  replaceLine(1, tajine);

  expect(getBasket().lines).toEqual([{ ...tajine, qty: 2 }]);
});

test('refuses a merge above 20 and keeps the quantity', () => {
  fillBasket([{ ...tajine, qty: 19 }]);

  expect(addLine(restaurant, { ...tajine, qty: 2 }, 'delivery')).toBe('lineQty');
  expect(getBasket().lines).toMatchObject([{ qty: 19 }]);
});

test('refuses a 51st line but merges into a full basket', () => {
  const lines = Array.from({ length: 50 }, () => createBasketLine());
  fillBasket(lines);

  expect(addLine(restaurant, harira, 'delivery')).toBe('lineCount');
  expect(addLine(restaurant, lines[0], 'delivery')).toBeNull();
  expect(getBasket().lines).toHaveLength(50);
});

test('keeps the mode of an existing basket', () => {
  fillBasket([tajine], 'pickup');

  addLine(restaurant, harira, 'delivery');

  expect(getBasket().mode).toBe('pickup');
});

test('empties the basket with its last line', () => {
  fillBasket([tajine]);

  removeLine(0);

  expect(getBasket()).toBeNull();
});

test('applies a diff that removes one line, reprices another and changes the fee', () => {
  fillBasket([tajine, harira]);
  const current = { name: 'Harira', unitPriceMad: 22, options: [] };

  applyBasketChanges({
    lines: [
      { lineIndex: 0, current: null },
      { lineIndex: 1, current },
    ],
    deliveryFeeMad: 12,
  });

  expect(getBasket()).toMatchObject({
    restaurant: { deliveryFeeMad: 12 },
    lines: [{ itemId: harira.itemId, unitPriceMad: 22 }],
  });
});

test('keeps the zone fee when it applies the diff of a pickup order', () => {
  fillBasket([tajine], 'pickup');

  applyBasketChanges({ lines: [], deliveryFeeMad: 0 });

  expect(getBasket().restaurant.deliveryFeeMad).toBe(10);
});

test('restores the basket from device storage', async () => {
  fillBasket([tajine], 'pickup');
  const storedValue = await AsyncStorage.getItem('basket');
  clearBasket();
  await AsyncStorage.setItem('basket', storedValue);

  await hydratePersistedStores();

  expect(getBasket()).toMatchObject({ mode: 'pickup', lines: [tajine] });
});
