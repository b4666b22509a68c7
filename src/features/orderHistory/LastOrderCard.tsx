import { Card, Column, Row, Text } from '../../components';
import { isPaid } from '../orders/orderStatus';
import { ReorderButton } from '../reorder/ReorderButton';
import { RestaurantThumbnail } from './OrderSummaryRow';
import { OrderItemNames } from './PastOrderCard';
import { useCustomerOrders } from './useCustomerOrders';

/** Offers the last received order again, unless another order is in progress. */
export function LastOrderCard() {
  const { activeOrders, pastOrders } = useCustomerOrders();
  const order = pastOrders.find(isPaid);
  if (order === undefined || activeOrders.length > 0) {
    return null;
  }
  return (
    <Card padding="md">
      <Row gap="md">
        <RestaurantThumbnail order={order} size={44} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {order.restaurant.name}
          </Text>
          <OrderItemNames order={order} />
        </Column>
        <ReorderButton order={order} variant="tonal" size="compact" />
      </Row>
    </Card>
  );
}
