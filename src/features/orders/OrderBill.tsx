import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Column, Divider, PriceBreakdown } from '../../components';
import { OrderLines } from './OrderLines';
import { isPaid } from './orderStatus';

/** The lines and prices that were frozen at placement. */
export function OrderBill({ order }: { order: OrderRead }) {
  const { t } = useTranslation('orders');
  return (
    <Column gap="sm">
      <OrderLines lines={order.lines} />
      <Divider />
      <PriceBreakdown
        subtotalMad={order.subtotalMad}
        deliveryFeeMad={order.deliveryFeeMad}
        totalMad={order.totalMad}
        isPickup={order.mode === 'pickup'}
        totalLabel={isPaid(order) ? t('paidInCash') : undefined}
      />
    </Column>
  );
}
