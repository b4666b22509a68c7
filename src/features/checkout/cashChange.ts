import { type AmountError, parseAmount, toCentimes, toMad } from '../../lib/money';

const BANKNOTE_MAD = 100;

type CashChange =
  | { isValid: true; amountMad: number | null }
  | { isValid: false; reason: AmountError | 'belowTotal' };

/** The next two multiples of 100 above `totalMad`. */
export function listSuggestedAmounts(totalMad: number): number[] {
  const firstAmountMad = (Math.floor(totalMad / BANKNOTE_MAD) + 1) * BANKNOTE_MAD;
  return [firstAmountMad, firstAmountMad + BANKNOTE_MAD];
}

/** An empty `text` asks for no change. */
export function parseCashChange(text: string, totalMad: number): CashChange {
  const amount = parseAmount(text);
  if (!amount.isValid) {
    return amount.reason === 'empty' ? { isValid: true, amountMad: null } : amount;
  }
  return amount.amountMad < totalMad ? { isValid: false, reason: 'belowTotal' } : amount;
}

export function calculateChangeDue(amountMad: number, totalMad: number): number {
  return toMad(toCentimes(amountMad) - toCentimes(totalMad));
}
