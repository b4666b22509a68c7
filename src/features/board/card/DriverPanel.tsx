import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import { Card, IconText, ListRow } from '../../../components';
import { useAppNavigation } from '../../../lib/navigation';
import { CounterPayment } from '../../cash/CounterPayment';
import { CallButton } from '../../orders/CallButton';
import { useUser } from '../../session/sessionStore';

function useDriverState(order: OrderRead): string {
  const { t } = useTranslation('board');
  const { clockTime } = useServerFormat();
  if (order.status === 'picked_up') {
    return order.eta
      ? t('driver.arrivesAt', { time: clockTime(order.eta.latestAt) })
      : t('onTheWay');
  }
  return t(order.dispatch === 'self' ? 'dispatch.self' : 'driver.assigned');
}

/** Who delivers an accepted order, or how far the search for a courier has come. */
export function DriverPanel({ order }: { order: OrderRead }) {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const state = useDriverState(order);
  const isOwnDelivery = useUser()?.id === order.courierId && order.dispatch === 'self';
  const { courier } = order;

  if (order.mode === 'pickup' || order.status === 'placed' || order.hasNoCourierAlert) {
    return null;
  }
  if (courier === null) {
    return (
      <IconText icon="moped-outline" variant="bodySmall" color="textSecondary">
        {t(order.isLookingForCourier ? 'driver.searching' : 'driver.scheduled')}
      </IconText>
    );
  }
  return (
    <Card variant="inset">
      {isOwnDelivery ? (
        <ListRow
          isDense
          icon="moped"
          title={t('driver.openDelivery')}
          subtitle={t('driver.self')}
          onPress={() => navigation.navigate('Delivery', { orderId: order.id })}
        />
      ) : (
        <ListRow
          isDense
          icon="moped"
          tone="info"
          title={courier.name}
          subtitle={state}
          end={<CallButton {...courier} size={40} />}
        />
      )}
      {order.dispatch === 'platform' && order.courierId && (
        <CounterPayment order={order} courierId={order.courierId} />
      )}
    </Card>
  );
}
