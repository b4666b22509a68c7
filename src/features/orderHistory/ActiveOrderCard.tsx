import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderRead } from '../../api/generated';
import { Button, Card, Row } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { colors, radius } from '../../theme';
import { getOrderProgress } from '../tracking/orderProgress';
import { useOrderTexts } from '../tracking/useOrderTexts';
import { OrderSummaryRow } from './OrderSummaryRow';

export function ActiveOrderCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation('orderHistory');
  const navigation = useAppNavigation();
  const { timing } = useOrderTexts(order);
  const { steps, currentIndex } = getOrderProgress(order);
  return (
    <Card padding="md">
      <OrderSummaryRow order={order} detail={timing} />
      <Row aria-hidden gap="xs">
        {steps.map((step, index) => (
          <View key={step} style={[styles.segment, index <= currentIndex && styles.reached]} />
        ))}
      </Row>
      <Button
        label={t('track')}
        size="compact"
        onPress={() => navigation.navigate('Tracking', { orderId: order.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.brand },
});
