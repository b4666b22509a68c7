import { formatDistance, formatMinuteRange, formatMinutes } from './quantities';

test.each([
  [0.44, 'fr', '0,4\u00A0km'],
  [0.44, 'en', '0.4\u00A0km'],
  [2.56, 'ar', '2,6\u00A0كلم'],
  [5.98, 'fr', '6\u00A0km'],
] as const)('formats %s km in %s as %s', (distanceKm, language, expected) => {
  expect(formatDistance(distanceKm, language)).toBe(expected);
});

test('joins a minute range with an en dash', () => {
  expect(formatMinuteRange(25, 35, 'fr')).toBe('25–35\u00A0min');
});

test('formats a range with equal bounds as one value', () => {
  expect(formatMinuteRange(8, 8, 'fr')).toBe('8\u00A0min');
});

test('uses the Arabic plural of minutes', () => {
  expect(formatMinutes(5, 'ar')).toBe('5 دقائق');
});
