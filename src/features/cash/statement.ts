import type { StatementRead } from '../../api/generated';
import type { CashSide } from './cashQueries';

export function getCounterpartyName(statement: StatementRead, side: CashSide): string {
  return side === 'courier' ? statement.restaurantName : statement.courierName;
}

/** `dueMad` is positive when the courier owes the restaurant. */
export function getBalanceState(
  { dueMad }: StatementRead,
  side: CashSide,
): 'settled' | 'receivable' | 'payable' {
  if (dueMad === 0) {
    return 'settled';
  }
  const creditor: CashSide = dueMad > 0 ? 'restaurant' : 'courier';
  return side === creditor ? 'receivable' : 'payable';
}
