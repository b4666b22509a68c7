import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { OrderRead } from '../../api/generated';
import { Card, Column, IconCircle, Row, Text } from '../../components';
import { colors } from '../../theme';
import { isPaid } from '../orders/orderStatus';
import { useReorder } from '../reorder/useReorder';
import { RestaurantThumbnail } from './OrderSummaryRow';
import { OrderItemNames } from './PastOrderCard';
import { useCustomerOrders } from './useCustomerOrders';

function ReorderCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation('reorder');
  const { startReorder, isPending, sheet } = useReorder(order);
  return (
    <>
      <Card padding="md" onPress={startReorder}>
        <Row gap="md">
          <RestaurantThumbnail order={order} />
          <Column isFlexible>
            <Text variant="caption" weight="semiBold" color="primaryText">
              {t('action')}
            </Text>
            <Text variant="label" numberOfLines={1}>
              {order.restaurant.name}
            </Text>
            <OrderItemNames order={order} />
          </Column>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <IconCircle icon="refresh" />
          )}
        </Row>
      </Card>
      {sheet}
    </>
  );
}

/** Offers the last received order again, unless another order is in progress. */
export function LastOrderCard() {
  const { activeOrders, pastOrders } = useCustomerOrders();
  const order = pastOrders.find(isPaid);
  return order && activeOrders.length === 0 ? <ReorderCard order={order} /> : null;
}
