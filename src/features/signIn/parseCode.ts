import { normalizeDigits } from '../../lib/digits';

export const CODE_LENGTH = 6;

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * Returns the digits to show for the input's `text`, which may be a whole pasted SMS. Text that
 * follows a complete `previousCode` starts a new code, so that a wrong one need not be erased.
 */
export function parseCode(text: string, previousCode: string): string {
  const isAppended =
    previousCode.length === CODE_LENGTH && text !== previousCode && text.startsWith(previousCode);
  const newText = normalizeDigits(isAppended ? text.slice(CODE_LENGTH) : text);
  return WHOLE_CODE.exec(newText)?.[0] ?? newText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
