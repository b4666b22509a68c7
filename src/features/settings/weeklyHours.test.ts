import { endsAfterMidnight, replaceDayRanges, suggestNextRange } from './weeklyHours';

const LUNCH = { open: '12:00', close: '15:00' };
const DINNER = { open: '19:00', close: '23:00' };

test('replaces one day and keeps the others', () => {
  const hours = [
    { day: 0, ...LUNCH },
    { day: 4, ...LUNCH },
  ];

  expect(replaceDayRanges(hours, [4], [DINNER])).toEqual([
    { day: 0, ...LUNCH },
    { day: 4, ...DINNER },
  ]);
});

test.each([
  ['18:00', '02:00', true],
  ['10:00', '10:00', true],
  ['18:00', '00:00', false],
  ['12:00', '15:00', false],
])('a range from %s to %s ends after midnight: %s', (open, close, expected) => {
  expect(endsAfterMidnight({ open, close })).toBe(expected);
});

test('suggests a next range that wraps around midnight', () => {
  expect(suggestNextRange([LUNCH, DINNER])).toEqual({ open: '00:00', close: '03:00' });
});
