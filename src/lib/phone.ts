import { isolateLeftToRight } from '../i18n';
import { normalizeNumericInput } from './digits';

export const COUNTRY_CALLING_CODE = '+212';

const SEPARATOR = /[.\-()/\u2010-\u2015]/g;
const MOROCCAN_NUMBER = /^(?:(?:\+|00)?212)?0?([5-7]\d{8})$/;
const LANDLINE_PREFIX = '5';

/** Returns the E.164 form of a Moroccan mobile number, or null for any other text. */
export function normalizePhone(text: string, { allowsLandline = false } = {}): string | null {
  const digits = normalizeNumericInput(text).replace(SEPARATOR, '');
  const nationalNumber = MOROCCAN_NUMBER.exec(digits)?.[1];
  if (!nationalNumber || (nationalNumber.startsWith(LANDLINE_PREFIX) && !allowsLandline)) {
    return null;
  }
  return COUNTRY_CALLING_CODE + nationalNumber;
}

/** "6 12 34 56 78" from an E.164 number, for a field that shows the calling code as its prefix. */
export function formatNationalPhone(phone: string): string {
  return phone.replace(COUNTRY_CALLING_CODE, '').replace(/\B(?=(\d{2})+$)/g, ' ');
}

/** "+212 6 12 34 56 78" from an E.164 number, left to right in every language. */
export function formatPhone(phone: string): string {
  const text = `${COUNTRY_CALLING_CODE} ${formatNationalPhone(phone)}`;
  return isolateLeftToRight(text.replace(/ /g, '\u00A0'));
}
