import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { CashPanel } from '../../components';
import { useFormat } from '../../lib/useFormat';

export function CashDuePanel({ order }: { order: OrderRead }) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const subtitle =
    order.cashChangeForMad === null
      ? t(`cash.${order.mode}`)
      : t('cash.changeFor', { amount: format.shortMoney(order.cashChangeForMad) });
  return <CashPanel title={t('cash.title')} subtitle={subtitle} amountMad={order.totalMad} />;
}
