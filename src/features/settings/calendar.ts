import dayjs from 'dayjs';

import { getServerNowMs, useUtcOffsetMinutes } from '../../api/serverClock';
import { formatIsoDate } from '../../lib/time';

/** Every date in this module is "YYYY-MM-DD", which sorts as text. */
export function useTodayDate(): string {
  return formatIsoDate(getServerNowMs(), useUtcOffsetMinutes());
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(dayjs.utc(date).add(dayCount, 'day').valueOf(), 0);
}

/** The first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return formatIsoDate(dayjs.utc(date).startOf('month').add(monthOffset, 'month').valueOf(), 0);
}

export function listMonthDates(monthStart: string): string[] {
  const length = dayjs.utc(monthStart).daysInMonth();
  return Array.from({ length }, (_, index) => addDays(monthStart, index));
}
