const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const WHITESPACE_OR_BIDI_MARK = /[\s\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Replaces Arabic-Indic and Persian digits with Latin digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGIT, digit => String(digit.charCodeAt(0) % 16));
}

/** Also removes whitespace and the invisible direction marks that pasted text carries. */
export function normalizeNumericInput(text: string): string {
  return normalizeDigits(text).replace(WHITESPACE_OR_BIDI_MARK, '');
}

/** Returns null unless `text` is a non-negative integer of at most 9 digits. */
export function parseInteger(text: string): number | null {
  const digits = normalizeNumericInput(text);
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
