import type { Language } from '../i18n';
import { normalizeNumericInput } from './digits';
import { appendUnit, formatDecimal } from './quantities';

const CENTIMES_PER_MAD = 100;
const MAX_AMOUNT_MAD = 999_999;
const TYPED_AMOUNT = /^(\d*)(?:[.,\u066B\u060C](\d*))?$/;

/** Each value is also a key of `amountError` in the common catalog. */
export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'tooLarge';

export type ParsedAmount =
  { isValid: true; amountMad: number } | { isValid: false; reason: AmountError };

/** Arithmetic uses integer centimes, because sums of binary fractions are inexact. */
export function toCentimes(amountMad: number): number {
  return Math.round(amountMad * CENTIMES_PER_MAD);
}

export function toMad(centimes: number): number {
  return centimes / CENTIMES_PER_MAD;
}

function formatWithCurrency(amountMad: number, decimalCount: number, language: Language): string {
  const centimes = toCentimes(amountMad);
  const digits = formatDecimal(toMad(Math.abs(centimes)), decimalCount, language);
  const groupedDigits = digits.replace(/\B(?=(\d{3})+(?!\d))/g, language === 'en' ? ',' : '\u00A0');
  return appendUnit(centimes < 0 ? `−\u00A0${groupedDigits}` : groupedDigits, 'currency', language);
}

/** "45,00 DH". */
export function formatMoney(amountMad: number, language: Language): string {
  return formatWithCurrency(amountMad, 2, language);
}

/** "10 DH" for a whole amount; any other amount keeps its decimals. */
export function formatShortMoney(amountMad: number, language: Language): string {
  const isWhole = toCentimes(amountMad) % CENTIMES_PER_MAD === 0;
  return formatWithCurrency(amountMad, isWhole ? 0 : 2, language);
}

/** "+ 8,00 DH" or "− 8,00 DH". */
export function formatSignedMoney(amountMad: number, language: Language): string {
  const text = formatMoney(amountMad, language);
  return toCentimes(amountMad) > 0 ? `+\u00A0${text}` : text;
}

/** Accepts a decimal comma or point, spaces and Arabic-Indic digits. Never rounds. */
export function parseAmount(text: string): ParsedAmount {
  const normalizedText = normalizeNumericInput(text);
  if (normalizedText === '') {
    return { isValid: false, reason: 'empty' };
  }
  const [, integerDigits = '', decimalDigits = ''] = TYPED_AMOUNT.exec(normalizedText) ?? [];
  if (integerDigits === '' && decimalDigits === '') {
    return { isValid: false, reason: 'invalid' };
  }
  if (decimalDigits.length > 2) {
    return { isValid: false, reason: 'tooManyDecimals' };
  }
  const amountMad = Number(`${integerDigits}.${decimalDigits}`);
  return amountMad > MAX_AMOUNT_MAD
    ? { isValid: false, reason: 'tooLarge' }
    : { isValid: true, amountMad };
}
