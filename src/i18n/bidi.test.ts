import { detectDirection, detectScript, isolateText } from './bidi';

test.each([
  ['Dar Zhor', 'latin'],
  ['دار زهور', 'arabic'],
  ['Snack دار', 'arabic'],
  ['13:10', undefined],
])('detects the script of %s as %s', (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});

test('takes the direction from the first letter, not from leading digits', () => {
  expect(detectDirection('24، زنقة البرتقال')).toBe('rtl');
});

test('ignores an isolated name when detecting the direction of a sentence', () => {
  expect(detectDirection(`${isolateText('Dar Zhor')} مغلق`)).toBe('rtl');
});

test('isolates each line of a text separately', () => {
  expect(isolateText('Sans sel.\nMerci !')).toBe('\u2068Sans sel.\u2069\n\u2068Merci !\u2069');
});
