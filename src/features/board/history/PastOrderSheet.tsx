import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../../api/generated';
import { BottomSheet, Button, Card, ListRow, type SheetProps } from '../../../components';
import { OrderBill } from '../../orders/OrderBill';
import { OrderReasonBanner } from '../../orders/OrderReasonBanner';
import { OrderStatusHistory } from '../../orders/OrderStatusHistory';
import { useOrderSummary } from '../useOrderSummary';

export function PastOrderSheet({ order, ...sheetProps }: SheetProps & { order: OrderRead }) {
  const { t } = useTranslation(['board', 'orders', 'common']);
  const { summary } = useOrderSummary(order);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('orders:title', { number: order.number })}
      subtitle={summary}
      footer={
        <Button variant="neutral" label={t('common:actions.back')} onPress={sheetProps.onClose} />
      }
    >
      <OrderReasonBanner order={order} />
      <OrderBill order={order} />
      {order.courier && (
        <ListRow
          isDense
          icon="moped-outline"
          title={order.courier.name}
          subtitle={t(order.dispatch === 'self' ? 'dispatch.self' : 'dispatch.platform')}
        />
      )}
      <Card variant="inset">
        <OrderStatusHistory statusHistory={order.statusHistory} />
      </Card>
    </BottomSheet>
  );
}
