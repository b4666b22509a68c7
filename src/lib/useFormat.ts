import { useMemo } from 'react';

import { type Language, useLanguage } from '../i18n';
import { formatMoney, formatShortMoney, formatSignedMoney } from './money';
import { formatDecimal, formatDistance, formatMinuteRange, formatMinutes } from './quantities';
import {
  type Clock,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatMonth,
  formatTimeAgo,
  formatWeekday,
  type Instant,
} from './time';

function createFormatters(language: Language) {
  return {
    money: (amountMad: number) => formatMoney(amountMad, language),
    shortMoney: (amountMad: number) => formatShortMoney(amountMad, language),
    signedMoney: (amountMad: number) => formatSignedMoney(amountMad, language),
    amountInput: (amountMad: number) => formatDecimal(amountMad, 2, language),
    distance: (distanceKm: number) => formatDistance(distanceKm, language),
    minutes: (minuteCount: number) => formatMinutes(minuteCount, language),
    minuteRange: (from: number, to: number) => formatMinuteRange(from, to, language),
    date: (instant: Instant, utcOffsetMinutes: number) =>
      formatDate(instant, utcOffsetMinutes, language),
    month: (date: string) => formatMonth(date, language),
    day: (instant: Instant, clock: Clock) => formatDay(instant, clock, language),
    dayAndTime: (instant: Instant, clock: Clock) => formatDayAndTime(instant, clock, language),
    timeAgo: (instant: Instant, nowMs: number) => formatTimeAgo(instant, nowMs, language),
    weekday: (weekdayIndex: number) => formatWeekday(weekdayIndex, language),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** The formatters that depend on a language, bound to the current one. */
export function useFormat(): Formatters {
  const language = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
