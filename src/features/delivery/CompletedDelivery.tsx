import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import {
  AmountRow,
  Banner,
  Button,
  Card,
  Divider,
  EmptyState,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { OrderReasonBanner } from '../orders/OrderReasonBanner';
import { useExitAction } from './useExitAction';

function DeliveredSummary({ order }: { order: OrderRead }) {
  const { t } = useTranslation('delivery');
  const isPlatform = order.dispatch === 'platform';
  return (
    <>
      <EmptyState
        variant="hero"
        icon="check-circle-outline"
        palette="green"
        title={t('delivered.title')}
        message={t('delivered.message')}
      />
      <Card>
        <AmountRow
          label={t('delivered.collected')}
          amountMad={order.totalMad}
          emphasis={isPlatform ? 'regular' : 'total'}
        />
        {isPlatform && (
          <>
            <AmountRow label={t('delivered.restaurantShare')} amountMad={order.subtotalMad} />
            <Divider />
            <AmountRow
              label={t('delivered.fee')}
              amountMad={order.deliveryFeeMad}
              emphasis="total"
            />
          </>
        )}
      </Card>
    </>
  );
}

function CancelledSummary({ order }: { order: OrderRead }) {
  const { t } = useTranslation('delivery');
  const wasPickedUp = order.statusHistory.some(({ status }) => status === 'picked_up');
  return (
    <>
      <EmptyState
        variant="hero"
        icon="close-circle-outline"
        palette="pink"
        title={t('cancelled.title')}
        message={t(wasPickedUp ? 'cancelled.afterPickup' : 'cancelled.beforePickup')}
      />
      <OrderReasonBanner order={order} />
      {order.dispatch === 'platform' && (
        <Banner icon="cash-refund" message={t('cancelled.nothingOwed')} />
      )}
    </>
  );
}

export function CompletedDelivery({ order }: { order: OrderRead }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const exitAction = useExitAction(order.id);
  return (
    <Screen>
      <ScreenHeader
        title={t('title', { number: order.number })}
        subtitle={order.restaurant.name}
        onBack={navigation.goBack}
      />
      <ScreenContent>
        {order.status === 'delivered' ? (
          <DeliveredSummary order={order} />
        ) : (
          <CancelledSummary order={order} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button size="large" {...exitAction} />
      </ScreenFooter>
    </Screen>
  );
}
