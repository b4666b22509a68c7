import {
  formatClockTime,
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatTimeAgo,
  formatWeekday,
  getRemainingSeconds,
  getWeekdayIndex,
} from './time';

const nowMs = Date.parse('2027-01-11T12:03:10Z');

test.each([
  ['2027-01-11T12:00:00Z', 0, '12:00'],
  ['2026-09-19T12:00:00Z', 60, '13:00'],
  ['2027-01-11T14:00:00+02:00', 0, '12:00'],
])('formats %s with an offset of %s minutes as %s', (instant, utcOffsetMinutes, expected) => {
  expect(formatClockTime(instant, utcOffsetMinutes)).toBe(expected);
});

test.each([
  ['fr', '10 août 2027'],
  ['ar', '10 غشت 2027'],
  ['en', '10 August 2027'],
] as const)('formats a date in %s with Latin digits', (language, expected) => {
  expect(formatDate('2027-08-10', 0, language)).toBe(expected);
});

test.each([
  ['2027-01-10T20:52:00Z', 0, 'Hier, 20:52'],
  ['2027-01-10T23:30:00Z', 60, 'Aujourd’hui, 00:30'],
  ['2027-01-12T11:30:00Z', 0, 'Demain, 11:30'],
  ['2027-01-08T13:20:00Z', 0, '8 janv., 13:20'],
  ['2026-12-08T13:20:00Z', 0, '8 déc. 2026, 13:20'],
])('names the day of %s with an offset of %s minutes', (instant, utcOffsetMinutes, expected) => {
  expect(formatDayAndTime(instant, { nowMs, utcOffsetMinutes }, 'fr')).toBe(expected);
});

test.each([
  ['2027-01-11T12:05:00Z', 'just now'],
  ['2027-01-11T12:00:00Z', '3\u00A0min ago'],
  ['2027-01-11T09:30:00Z', '2\u00A0h ago'],
  ['2027-01-09T09:30:00Z', '2 days ago'],
])('formats the time since %s as %s', (instant, expected) => {
  expect(formatTimeAgo(instant, nowMs, 'en')).toBe(expected);
});

test('the weekday index follows the offset past midnight', () => {
  expect(getWeekdayIndex('2027-01-10T23:30:00Z', 60)).toBe(0);
});

test.each([
  [0, 'Lundi'],
  [6, 'Dimanche'],
])('weekday %s is %s', (weekdayIndex, expected) => {
  expect(formatWeekday(weekdayIndex, 'fr')).toBe(expected);
});

test.each([
  [167_200, '2:48'],
  [5_000, '0:05'],
  [-1_000, '0:00'],
])('a deadline in %s ms counts down as %s', (remainingMs, expected) => {
  expect(formatCountdown(getRemainingSeconds(nowMs + remainingMs, nowMs))).toBe(expected);
});
