import { calculateChangeDue, listSuggestedAmounts, parseCashChange } from './cashChange';

test.each([
  [97, [100, 200]],
  [100, [200, 300]],
  [2472.5, [2500, 2600]],
])('suggests the next two multiples of 100 above %d', (totalMad, expectedAmounts) => {
  expect(listSuggestedAmounts(totalMad)).toEqual(expectedAmounts);
});

test.each([
  ['', null],
  ['87', 87],
  [' 120,50 ', 120.5],
  ['١٥٠', 150],
])('reads "%s" for a total of 87', (text, amountMad) => {
  expect(parseCashChange(text, 87)).toEqual({ isValid: true, amountMad });
});

test.each([
  ['86,99', 'belowTotal'],
  ['120,505', 'tooManyDecimals'],
  ['cent', 'invalid'],
])('refuses "%s" for a total of 87', (text, reason) => {
  expect(parseCashChange(text, 87)).toEqual({ isValid: false, reason });
});

test('calculates the change without a rounding error', () => {
  expect(calculateChangeDue(100, 77.2)).toBe(22.8);
});
