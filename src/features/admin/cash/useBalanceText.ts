import { useTranslation } from 'react-i18next';

import type { StatementRead } from '../../../api/generated';
import { useFormat } from '../../../lib/useFormat';
import { getBalanceState } from '../../cash/statement';

/** Returns a formatter that names the debtor. A positive `dueMad` is owed by the courier. */
export function useBalanceText(): (statement: StatementRead) => string {
  const { t } = useTranslation('admin');
  const format = useFormat();
  return statement => {
    const { dueMad } = statement;
    const label = t(`cash.balance.${getBalanceState(statement, 'restaurant')}`);
    return dueMad === 0 ? label : `${label} ${format.money(Math.abs(dueMad))}`;
  };
}
