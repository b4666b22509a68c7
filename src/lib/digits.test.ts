import { normalizeDigits, parseInteger } from './digits';

test('converts Arabic-Indic and Persian digits and keeps other characters', () => {
  expect(normalizeDigits('٠١٢٣٤٥٦٧٨٩ ۰۴۹ a')).toBe('0123456789 049 a');
});

test.each([
  [' 20 ', 20],
  ['\u200F٢٠', 20],
  ['', null],
  ['2,5', null],
  ['-3', null],
  ['1e3', null],
])('parses the integer %j as %s', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
