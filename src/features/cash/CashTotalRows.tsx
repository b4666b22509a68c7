import { useTranslation } from 'react-i18next';

import type { EarningsRead, StatementRead } from '../../api/generated';
import { AmountRow, Column, Divider } from '../../components';
import { toCentimes, toMad } from '../../lib/money';
import type { CashSide } from './cashQueries';

type CashTotalRowsProps = {
  totals: EarningsRead | StatementRead;
  side: CashSide;
  dueLabel: string;
};

/** The period's cash, then what carries over, so that the rows add up to the amount due. */
export function CashTotalRows({ totals, side, dueLabel }: CashTotalRowsProps) {
  const { t } = useTranslation('cash');
  const { collectedMad, keptMad, owedMad, paidMad, balanceMad, advanceMad, dueMad } = totals;
  const carriedMad = toMad(toCentimes(balanceMad) - toCentimes(owedMad) + toCentimes(paidMad));
  const optionalRows = [
    { label: t(paidMad > 0 ? `${side}.paid` : 'totals.refunded'), amountMad: -paidMad },
    { label: t('totals.advance'), amountMad: advanceMad },
    { label: t('totals.carried'), amountMad: carriedMad },
  ];

  return (
    <Column gap="sm">
      <AmountRow label={t('totals.collected')} amountMad={collectedMad} />
      <AmountRow label={t(`${side}.kept`)} amountMad={-keptMad} />
      {optionalRows.map(row => row.amountMad !== 0 && <AmountRow key={row.label} {...row} />)}
      <Divider />
      <AmountRow emphasis="total" label={dueLabel} amountMad={Math.abs(dueMad)} />
    </Column>
  );
}
