import { StyleSheet } from 'react-native';

import type { OrderRead } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Column, Row, Text, Thumbnail } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

export function RestaurantThumbnail({ order, size }: { order: OrderRead; size?: number }) {
  const { name, thumbnailUrl } = order.restaurant;
  return (
    <Thumbnail uri={usePhotoUrl(thumbnailUrl)} id={order.restaurantId} name={name} size={size} />
  );
}

export function OrderSummaryRow({ order, detail }: { order: OrderRead; detail: string }) {
  const format = useFormat();
  return (
    <Row gap="md">
      <RestaurantThumbnail order={order} />
      <Column isFlexible gap="xs">
        <Row align="flex-start" isWrapping>
          <Column style={styles.text}>
            <Text variant="label" numberOfLines={2}>
              {order.restaurant.name}
            </Text>
          </Column>
          <Text variant="label">{format.money(order.totalMad)}</Text>
        </Row>
        <Row isWrapping>
          <Column style={styles.text}>
            <Text variant="bodySmall" color="textSecondary">
              {detail}
            </Text>
          </Column>
          <OrderStatusBadge status={order.status} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the price or the badge moves to the next line.
  text: { flexGrow: 1, flexBasis: '50%' },
});
