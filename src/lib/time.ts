import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ar-ma';
import 'dayjs/locale/fr';
import utc from 'dayjs/plugin/utc';

import { i18n, type Language } from '../i18n';

dayjs.extend(utc);

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

/** The server's time and zone. Those of the phone may be wrong, so nothing here reads them. */
export type Clock = { nowMs: number; utcOffsetMinutes: number };

// 'ar-ma' has Moroccan month names and Latin digits.
const DAYJS_LOCALES: Record<Language, string> = { fr: 'fr', ar: 'ar-ma', en: 'en' };
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Shifts a UTC value, because dayjs's own `utcOffset` reads the phone's zone. */
function toLocalTime(instant: Instant, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(new Date(instant)).add(utcOffsetMinutes, 'minute');
}

/** "13:10". */
export function formatClockTime(instant: Instant, utcOffsetMinutes: number): string {
  return toLocalTime(instant, utcOffsetMinutes).format('HH:mm');
}

/** "10 janvier 2027". A date without a time, such as "2027-01-10", takes an offset of 0. */
export function formatDate(instant: Instant, utcOffsetMinutes: number, language: Language): string {
  return toLocalTime(instant, utcOffsetMinutes)
    .locale(DAYJS_LOCALES[language])
    .format('D MMMM YYYY');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "2027-01-10". */
export function formatIsoDate(instant: Instant, utcOffsetMinutes: number): string {
  return toLocalTime(instant, utcOffsetMinutes).format('YYYY-MM-DD');
}

/** "Janvier 2027" for a date without a time. */
export function formatMonth(date: string, language: Language): string {
  return capitalizeText(toLocalTime(date, 0).locale(DAYJS_LOCALES[language]).format('MMMM YYYY'));
}

/** Calendar days from today: -1 is yesterday and 1 is tomorrow. */
export function getDayOffset(instant: Instant, { nowMs, utcOffsetMinutes }: Clock): number {
  const today = toLocalTime(nowMs, utcOffsetMinutes).startOf('day');
  return toLocalTime(instant, utcOffsetMinutes).startOf('day').diff(today, 'day');
}

/** "Hier", "8 janv.", or "8 janv. 2026" in another year. */
export function formatDay(instant: Instant, clock: Clock, language: Language): string {
  const relativeDayKey = RELATIVE_DAY_KEYS.get(getDayOffset(instant, clock));
  if (relativeDayKey) {
    return i18n.t(`time.${relativeDayKey}`, { lng: language });
  }
  const localTime = toLocalTime(instant, clock.utcOffsetMinutes);
  const isCurrentYear =
    localTime.year() === toLocalTime(clock.nowMs, clock.utcOffsetMinutes).year();
  return localTime.locale(DAYJS_LOCALES[language]).format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** "Hier, 20:52". */
export function formatDayAndTime(instant: Instant, clock: Clock, language: Language): string {
  return i18n.t('time.dayAndTime', {
    day: formatDay(instant, clock, language),
    time: formatClockTime(instant, clock.utcOffsetMinutes),
    lng: language,
  });
}

/** "il y a 3 min", in the largest whole unit. */
export function formatTimeAgo(instant: Instant, nowMs: number, language: Language): string {
  for (const unit of ['day', 'hour', 'minute'] as const) {
    const count = dayjs.utc(nowMs).diff(toLocalTime(instant, 0), unit);
    if (count > 0) {
      return i18n.t(`time.${unit}sAgo`, { count, lng: language });
    }
  }
  return i18n.t('time.justNow', { lng: language });
}

/** 0 is Monday, as in the API. */
export function getWeekdayIndex(instant: Instant, utcOffsetMinutes: number): number {
  return (toLocalTime(instant, utcOffsetMinutes).day() + 6) % 7;
}

/** "Lundi" for `weekdayIndex` 0. */
export function formatWeekday(weekdayIndex: number, language: Language): string {
  const name = dayjs
    .utc(0)
    .day(weekdayIndex + 1)
    .locale(DAYJS_LOCALES[language])
    .format('dddd');
  return capitalizeText(name);
}

/** "lu" for `weekdayIndex` 0. */
export function formatShortWeekday(weekdayIndex: number, language: Language): string {
  return dayjs
    .utc(0)
    .day(weekdayIndex + 1)
    .locale(DAYJS_LOCALES[language])
    .format('dd');
}

/** Rounds up, so that 0 appears only once `deadline` has passed. */
export function getRemainingSeconds(deadline: Instant, nowMs: number): number {
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - nowMs) / 1000));
}

/** "2:48". */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
