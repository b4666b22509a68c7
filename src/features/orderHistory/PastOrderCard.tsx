import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { Card, Column, Divider, Row, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { ReorderButton } from '../reorder/ReorderButton';
import { OrderSummaryRow } from './OrderSummaryRow';

export function OrderItemNames({ order }: { order: OrderRead }) {
  return (
    <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
      {[...new Set(order.lines.map(line => line.name))].join(' · ')}
    </Text>
  );
}

export function PastOrderCard({ order }: { order: OrderRead }) {
  const navigation = useAppNavigation();
  const { dayAndTime } = useServerFormat();
  return (
    <Card padding="md">
      <Touchable onPress={() => navigation.navigate('Receipt', { orderId: order.id })}>
        <OrderSummaryRow order={order} detail={dayAndTime(order.createdAt)} />
      </Touchable>
      <Divider />
      <Row gap="md">
        <Column isFlexible>
          <OrderItemNames order={order} />
        </Column>
        <ReorderButton order={order} variant="tonal" size="compact" />
      </Row>
    </Card>
  );
}
