import {
  formatMoney,
  formatShortMoney,
  formatSignedMoney,
  parseAmount,
  toCentimes,
  toMad,
} from './money';

test('centime arithmetic gives an exact total', () => {
  expect(toMad((toCentimes(19.9) + toCentimes(2.5)) * 3 + toCentimes(10))).toBe(77.2);
});

test.each([
  [45, 'fr', '45,00\u00A0DH'],
  [45, 'ar', '45,00\u00A0د.م.'],
  [45, 'en', '45.00\u00A0MAD'],
  [1234.5, 'fr', '1\u00A0234,50\u00A0DH'],
  [1234.5, 'en', '1,234.50\u00A0MAD'],
  [-70, 'fr', '−\u00A070,00\u00A0DH'],
  [-0.001, 'fr', '0,00\u00A0DH'],
] as const)('formats %s in %s as %s', (amountMad, language, expected) => {
  expect(formatMoney(amountMad, language)).toBe(expected);
});

test.each([
  [10, '10\u00A0DH'],
  [39.5, '39,50\u00A0DH'],
])('the short form of %s is %s', (amountMad, expected) => {
  expect(formatShortMoney(amountMad, 'fr')).toBe(expected);
});

test('the signed form marks a positive amount', () => {
  expect(formatSignedMoney(8, 'fr')).toBe('+\u00A08,00\u00A0DH');
});

test.each([
  ['12,50', 12.5],
  ['12.5', 12.5],
  ['١٢٫٥٠', 12.5],
  [' 1 200 ', 1200],
  ['12,', 12],
  [',5', 0.5],
  ['0', 0],
])('parses %j as %s', (text, amountMad) => {
  expect(parseAmount(text)).toEqual({ isValid: true, amountMad });
});

test.each([
  [' ', 'empty'],
  [',', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['1,2,3', 'invalid'],
  ['12,505', 'tooManyDecimals'],
  ['1000000', 'tooLarge'],
])('refuses %j as %s', (text, reason) => {
  expect(parseAmount(text)).toEqual({ isValid: false, reason });
});
