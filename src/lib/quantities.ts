import { i18n, type Language } from '../i18n';

/** Does not use Intl, whose separators and digits depend on the phone's system. */
export function formatDecimal(value: number, decimalCount: number, language: Language): string {
  return value.toFixed(decimalCount).replace('.', language === 'en' ? '.' : ',');
}

export function appendUnit(
  value: string,
  unit: 'currency' | 'kilometer' | 'minute',
  language: Language,
): string {
  return `${value}\u00A0${i18n.t(`units.${unit}`, { lng: language })}`;
}

/** "0,4 km", or "6 km" when the rounded distance is whole. */
export function formatDistance(distanceKm: number, language: Language): string {
  const roundedKm = Math.round(distanceKm * 10) / 10;
  const decimalCount = Number.isInteger(roundedKm) ? 0 : 1;
  return appendUnit(formatDecimal(roundedKm, decimalCount, language), 'kilometer', language);
}

export function formatMinutes(minuteCount: number, language: Language): string {
  return i18n.t('time.minutes', { count: minuteCount, lng: language });
}

export function formatMinuteRange(from: number, to: number, language: Language): string {
  return from === to
    ? formatMinutes(from, language)
    : appendUnit(`${from}–${to}`, 'minute', language);
}
