import { normalizeDigits } from '../../lib/digits';

export const CODE_LENGTH = 6;

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * Returns the digits to show for the input's `text`, which may hold a whole pasted SMS. Text that
 * overflows the boxes replaces `previousCode`, so that a wrong code need not be erased first.
 */
export function parseCode(text: string, previousCode: string): string {
  const isOverflowing = text.length > CODE_LENGTH && text.startsWith(previousCode);
  const newText = normalizeDigits(isOverflowing ? text.slice(previousCode.length) : text);
  return WHOLE_CODE.exec(newText)?.[0] ?? newText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
