import { parseCode } from './parseCode';

test.each([
  ['typed digits', '482', '48', '482'],
  ['Arabic-Indic digits', '٤٨٢٩١٧', '', '482917'],
  ['a code with spaces', '482 917', '', '482917'],
  ['a whole SMS', 'Valable 5 min, code Houma : 482917', '', '482917'],
  ['a deleted digit', '48291', '482917', '48291'],
  ['a digit typed after a complete code', '4829175', '482917', '5'],
  ['a code pasted after a complete code', '482917135790', '482917', '135790'],
  ['a code pasted after a partial code', '48135790', '48', '135790'],
])('reads %s', (_description, text, previousCode, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});
