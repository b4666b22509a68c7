import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { Card, Column, Divider, Row, Text, Touchable } from '../../components';
import { isolateText } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { ReorderButton } from '../reorder/ReorderButton';
import { OrderSummaryRow } from './OrderSummaryRow';

export function OrderItemNames({ order }: { order: OrderRead }) {
  const { t } = useTranslation('orderHistory');
  return (
    <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
      {order.lines.map(({ qty, name }) => t('line', { qty, name: isolateText(name) })).join(' · ')}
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
