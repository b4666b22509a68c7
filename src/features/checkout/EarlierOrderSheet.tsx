import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { AmountRow, Card, ConfirmSheet, Divider, ListRow } from '../../components';
import { OrderLines } from '../orders/OrderLines';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

type EarlierOrderSheetProps = {
  /** Undefined closes the sheet. */
  order: OrderRead | undefined;
  onClose: () => void;
  onOpenOrder: () => void;
};

/** Shows the order that a request without an answer had created after all. */
export function EarlierOrderSheet({ order, onClose, onOpenOrder }: EarlierOrderSheetProps) {
  const { t } = useTranslation(['checkout', 'orders', 'common']);
  return (
    <ConfirmSheet
      isOpen={order !== undefined}
      onClose={onClose}
      title={t('earlier.title')}
      message={t('earlier.message')}
      confirmLabel={t('earlier.open')}
      cancelLabel={t('earlier.keepBasket')}
      onConfirm={onOpenOrder}
    >
      {order && (
        <Card variant="inset">
          <ListRow
            isDense
            title={t('orders:title', { number: order.number })}
            subtitle={order.restaurant.name}
            end={<OrderStatusBadge status={order.status} />}
          />
          <OrderLines lines={order.lines} />
          <Divider />
          <AmountRow label={t('common:price.total')} amountMad={order.totalMad} emphasis="strong" />
        </Card>
      )}
    </ConfirmSheet>
  );
}
