import { useTranslation } from 'react-i18next';

import type { AdminCourierRead, AdminUserRead } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import { Banner, Card, IconText, ListCard, ListRow, Row, SectionHeader } from '../../../components';
import { isolateText } from '../../../i18n';
import { useAppNavigation } from '../../../lib/navigation';
import { CallButton } from '../../orders/CallButton';
import { ActionRow } from '../actions/ActionRow';
import type { OpenAction } from '../actions/adminActions';
import { useAdminOrder } from '../orders/useAdminOrder';
import { useTimeAgo } from '../useTimeAgo';
import { RestaurantRow, UserSummary } from './accountRows';
import { ReviewBadge, ReviewReasonBanner } from './reviewStatus';

function ActiveOrderRow({ orderId }: { orderId: string }) {
  const { t } = useTranslation(['admin', 'orders']);
  const navigation = useAppNavigation();
  const order = useAdminOrder(orderId).data?.order;
  return (
    <ListRow
      icon="receipt-text-outline"
      title={order ? t('orders:title', { number: order.number }) : t('orders.order')}
      subtitle={
        order && `${t(`orders:status.${order.status}`)} · ${isolateText(order.restaurant.name)}`
      }
      onPress={() => navigation.push('AdminOrder', { orderId })}
    />
  );
}

function CourierSection({
  courier,
  openAction,
}: {
  courier: AdminCourierRead;
  openAction: OpenAction;
}) {
  const { t } = useTranslation(['admin', 'courier']);
  const navigation = useAppNavigation();
  const formatTimeAgo = useTimeAgo();
  const { user, isSuspended } = courier;
  const isVerified = courier.verification === 'verified';
  const actionName = isSuspended ? 'restoreCourier' : 'suspendCourier';
  const vehicleText = t(`courier:vehicles.${courier.vehicleType}`);

  return (
    <>
      <SectionHeader title={t('roles.courier')} end={<ReviewBadge review={courier} />} />
      <ReviewReasonBanner review={courier} />
      <ListCard>
        <ListRow
          icon="moped-outline"
          tone="neutral"
          title={`${vehicleText} · ${isolateText(courier.city)}`}
          subtitle={
            isVerified
              ? t(courier.online ? 'status.online' : 'status.offline')
              : t('verifications.received', { timeAgo: formatTimeAgo(courier.appliedAt) })
          }
        />
        {isVerified && (
          <ListRow
            icon="cash"
            title={t('cash.title')}
            subtitle={t('cash.perRestaurant')}
            onPress={() =>
              navigation.push('AdminStatements', { side: 'courier', id: user.id, name: user.name })
            }
          />
        )}
        {isVerified && (
          <ActionRow
            actionName={actionName}
            icon={isSuspended ? 'restore' : 'pause-circle-outline'}
            onPress={() => openAction(actionName, user)}
          />
        )}
      </ListCard>
    </>
  );
}

export function UserDetails({ user, openAction }: { user: AdminUserRead; openAction: OpenAction }) {
  const { t } = useTranslation('admin');
  const { date } = useServerFormat();
  const { bannedAt, courier, restaurant, activeOrderIds } = user;
  const actionName = bannedAt ? 'unbanUser' : 'banUser';

  return (
    <>
      <Card>
        <Row>
          <UserSummary user={user} />
          <CallButton name={user.name} phone={user.phone} />
        </Row>
        <IconText icon="calendar-outline" variant="bodySmall" color="textSecondary">
          {t('user.createdAt', { date: date(user.createdAt) })}
        </IconText>
        {bannedAt && (
          <Banner tone="warning" message={t('user.bannedAt', { date: date(bannedAt) })} />
        )}
      </Card>
      {activeOrderIds.length > 0 && (
        <>
          <SectionHeader title={t('user.activeOrders')} />
          <ListCard>
            {activeOrderIds.map(orderId => (
              <ActiveOrderRow key={orderId} orderId={orderId} />
            ))}
          </ListCard>
        </>
      )}
      {courier && <CourierSection courier={courier} openAction={openAction} />}
      {restaurant && (
        <>
          <SectionHeader title={t('roles.restaurant')} />
          <ListCard>
            <RestaurantRow restaurant={restaurant} />
          </ListCard>
        </>
      )}
      <ListCard>
        <ActionRow
          actionName={actionName}
          icon={bannedAt ? 'account-check-outline' : 'account-cancel-outline'}
          onPress={() => openAction(actionName, user)}
        />
      </ListCard>
    </>
  );
}
