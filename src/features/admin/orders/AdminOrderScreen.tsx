import { useTranslation } from 'react-i18next';

import { useServerFormat } from '../../../api/useServerFormat';
import { Button, Screen, ScreenFooter, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { OrderStatusBadge } from '../../orders/OrderStatusBadge';
import { QueryContent } from '../../queryViews/QueryContent';
import { useActionSheet } from '../actions/useActionSheet';
import { OrderDetails } from './OrderDetails';
import { useAdminOrder } from './useAdminOrder';

const ORDER_BUTTONS = [
  { orderAction: 'mark_delivered', actionName: 'confirmDelivery', variant: 'primary' },
  { orderAction: 'reassign', actionName: 'reassignOrder', variant: 'primary' },
  { orderAction: 'cancel', actionName: 'cancelOrder', variant: 'neutral' },
] as const;

export function AdminOrderScreen({ route, navigation }: ScreenProps<'AdminOrder'>) {
  const { t } = useTranslation(['admin', 'orders']);
  const { dayAndTime } = useServerFormat();
  const { openAction, actionSheet } = useActionSheet();
  const query = useAdminOrder(route.params.orderId);
  const order = query.data?.order;
  const buttons = ORDER_BUTTONS.filter(({ orderAction }) =>
    order?.allowedActions.includes(orderAction),
  );

  return (
    <Screen>
      <ScreenHeader
        title={order ? t('orders:title', { number: order.number }) : t('orders.order')}
        subtitle={order && dayAndTime(order.createdAt)}
        end={order && <OrderStatusBadge status={order.status} />}
        onBack={navigation.goBack}
      />
      <QueryContent query={query}>{details => <OrderDetails {...details} />}</QueryContent>
      {order && buttons.length > 0 && (
        <ScreenFooter>
          {buttons.map(({ actionName, variant }) => (
            <Button
              key={actionName}
              label={t(`actions.${actionName}.label`)}
              variant={variant}
              onPress={() => openAction(actionName, { id: order.id, name: String(order.number) })}
            />
          ))}
        </ScreenFooter>
      )}
      {actionSheet}
    </Screen>
  );
}
