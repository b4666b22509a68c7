import { useTranslation } from 'react-i18next';

import type { AdminOrderRead, OrderRead } from '../../../api/generated';
import { Banner, Card, ListCard, ListRow, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../lib/navigation';
import { OrderBill } from '../../orders/OrderBill';
import { OrderReasonBanner } from '../../orders/OrderReasonBanner';
import { OrderStatusHistory } from '../../orders/OrderStatusHistory';
import { ContactRow } from '../ContactRow';
import { MapCard } from '../MapCard';
import { useTimeAgo } from '../useTimeAgo';
import { ATTENTION_ICONS } from './AttentionBadges';

function OrderContacts({ order, customerId }: Pick<AdminOrderRead, 'order' | 'customerId'>) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { restaurantId, restaurant, customer, courier, courierId } = order;
  return (
    <ListCard>
      {courier && courierId && (
        <ContactRow
          {...courier}
          icon="moped-outline"
          roleLabel={t('roles.courier')}
          onPress={() => navigation.push('AdminUser', { userId: courierId })}
        />
      )}
      <ContactRow
        name={restaurant.name}
        phone={restaurant.phone}
        icon="storefront-outline"
        roleLabel={t('roles.restaurant')}
        onPress={() => navigation.push('AdminRestaurant', { restaurantId })}
      />
      {customer && customerId && (
        <ContactRow
          {...customer}
          icon="account-outline"
          roleLabel={t('roles.customer')}
          onPress={() => navigation.push('AdminUser', { userId: customerId })}
        />
      )}
    </ListCard>
  );
}

/** An administrator receives neither the exact address nor the courier's position. */
function OrderMap({ order }: { order: OrderRead }) {
  const { t } = useTranslation('admin');
  const formatTimeAgo = useTimeAgo();
  const { restaurant, dropArea, courierLastSeenAt } = order;
  if (dropArea === null) {
    return null;
  }
  return (
    <MapCard
      points={[
        { ...restaurant, kind: 'restaurant' },
        { ...dropArea, kind: 'destination' },
      ]}
    >
      <ListRow
        title={dropArea.text}
        subtitle={
          courierLastSeenAt
            ? t('orders.lastSeen', { timeAgo: formatTimeAgo(courierLastSeenAt) })
            : undefined
        }
      />
    </MapCard>
  );
}

export function OrderDetails({ order, customerId, attentionReasons }: AdminOrderRead) {
  const { t } = useTranslation('admin');
  return (
    <>
      {attentionReasons.map(reason => (
        <Banner
          key={reason}
          tone="warning"
          icon={ATTENTION_ICONS[reason]}
          message={t(`orders.reasons.${reason}.remedy`)}
        />
      ))}
      {order.isLookingForCourier && attentionReasons.length === 0 && (
        <Banner message={t('orders.lookingForCourier')} />
      )}
      <OrderReasonBanner order={order} />
      <OrderContacts order={order} customerId={customerId} />
      <OrderMap order={order} />
      <Card>
        <OrderBill order={order} />
      </Card>
      <Card>
        <SectionHeader title={t('orders.history')} />
        <OrderStatusHistory statusHistory={order.statusHistory} />
      </Card>
    </>
  );
}
