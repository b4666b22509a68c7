import type { OpeningInterval } from '../../api/generated';

/** "HH:mm" times. The range ends on the next day if `close` is at or before `open`. */
export type TimeRange = Omit<OpeningInterval, 'day'>;

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
export const MAX_RANGES_PER_DAY = 6;
export const DEFAULT_RANGE: TimeRange = { open: '11:00', close: '23:00' };
export const ALL_DAY_RANGE: TimeRange = { open: '00:00', close: '00:00' };

const SUGGESTED_GAP_HOURS = 1;
const SUGGESTED_DURATION_HOURS = 3;

export function padTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

function addHours(time: string, hourCount: number): string {
  return padTimePart((Number(time.slice(0, 2)) + hourCount) % 24) + time.slice(2);
}

export function getDayRanges(hours: OpeningInterval[], day: number): TimeRange[] {
  return hours
    .filter(interval => interval.day === day)
    .map(({ open, close }) => ({ open, close }))
    .sort((first, second) => first.open.localeCompare(second.open));
}

/** Gives each of `days` the same `ranges`, and keeps the other days. */
export function replaceDayRanges(
  hours: OpeningInterval[],
  days: number[],
  ranges: TimeRange[],
): OpeningInterval[] {
  return WEEKDAY_INDEXES.flatMap(day =>
    (days.includes(day) ? ranges : getDayRanges(hours, day)).map(range => ({ day, ...range })),
  );
}

export function isAllDay(ranges: TimeRange[]): boolean {
  return ranges.some(
    ({ open, close }) => open === ALL_DAY_RANGE.open && close === ALL_DAY_RANGE.close,
  );
}

export function endsAfterMidnight({ open, close }: TimeRange): boolean {
  return close <= open && close !== ALL_DAY_RANGE.close;
}

export function suggestNextRange(ranges: TimeRange[]): TimeRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) {
    return DEFAULT_RANGE;
  }
  const open = addHours(lastRange.close, SUGGESTED_GAP_HOURS);
  return { open, close: addHours(open, SUGGESTED_DURATION_HOURS) };
}

export function formatRange({ open, close }: TimeRange): string {
  return `${open}–${close}`;
}
