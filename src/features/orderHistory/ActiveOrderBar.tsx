import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderRead } from '../../api/generated';
import { Column, Icon, IconCircle, Row, SlideIn, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { colors, maxFontScales, radius, shadows, spacing } from '../../theme';
import { STATUS_ICONS } from '../tracking/orderProgress';
import { useOrderTexts } from '../tracking/useOrderTexts';
import { useCustomerOrders } from './useCustomerOrders';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.bar };
const DETAIL_PROPS = {
  ...LINE_PROPS,
  variant: 'bodySmall',
  color: 'textInverseSecondary',
} as const;

function OrderBar({ order, activeCount }: { order: OrderRead; activeCount: number }) {
  const { t } = useTranslation('orderHistory');
  const navigation = useAppNavigation();
  const { headline, timing } = useOrderTexts(order);
  const isSingle = activeCount === 1;

  function openOrders() {
    if (isSingle) {
      navigation.navigate('Tracking', { orderId: order.id });
    } else {
      navigation.popTo('Tabs', { screen: 'Orders' });
    }
  }

  return (
    <Touchable onPress={openOrders} style={styles.bar}>
      <IconCircle icon={STATUS_ICONS[order.status]} tone="filled" />
      <Column isFlexible>
        <Text variant="label" color="textInverse" {...LINE_PROPS}>
          {isSingle ? headline : t('activeCount', { count: activeCount })}
        </Text>
        <Row gap="xs">
          {!(order.isLookingForCourier && isSingle) && (
            <Text {...DETAIL_PROPS}>{`${timing} ·`}</Text>
          )}
          <Text {...DETAIL_PROPS} style={styles.restaurant}>
            {order.restaurant.name}
          </Text>
        </Row>
      </Column>
      <Icon name="chevron-right" size={24} color="textInverse" />
    </Touchable>
  );
}

/** Shows the oldest active order, which normally arrives first. */
export function ActiveOrderBar() {
  const { activeOrders } = useCustomerOrders();
  const order = activeOrders.at(-1);
  return order ? (
    <SlideIn>
      <OrderBar order={order} activeCount={activeOrders.length} />
    </SlideIn>
  ) : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  restaurant: { flex: 1 },
});
