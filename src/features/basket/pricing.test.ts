import pricingCases from '../../../contracts/basket-pricing.json';
import { calculateBasketPrices, calculateLinePrice } from './pricing';

test.each(pricingCases)('agrees with the server on: $name', pricingCase => {
  const { mode, zoneFeeMad, subtotalMad, deliveryFeeMad, totalMad } = pricingCase;
  const lines = pricingCase.lines.map(line => ({
    ...line,
    options: line.optionPricesMad.map(priceMad => ({ priceMad })),
  }));
  const restaurant = { deliveryFeeMad: zoneFeeMad, minOrderMad: 0 };

  expect(lines.map(calculateLinePrice)).toEqual(lines.map(line => line.linePriceMad));
  expect(calculateBasketPrices({ restaurant, mode, lines })).toMatchObject({
    subtotalMad,
    deliveryFeeMad,
    totalMad,
  });
});

test.each([
  ['delivery', 40, 0],
  ['delivery', 39.99, 0.01],
  ['pickup', 39.99, 0],
])('with a minimum of 40, %s of %d lacks %d', (mode, unitPriceMad, missingAmountMad) => {
  const restaurant = { deliveryFeeMad: 10, minOrderMad: 40 };
  const lines = [{ unitPriceMad, options: [], qty: 1 }];

  expect(calculateBasketPrices({ restaurant, mode, lines })).toMatchObject({ missingAmountMad });
});
