import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { listCourierApplications, listRestaurantApplications } from '../../../api/generated';
import { EmptyState, Screen, SegmentedControl } from '../../../components';
import { QueryList } from '../../queryViews/QueryList';
import { useActionSheet } from '../actions/useActionSheet';
import { useAdminList, useAdminOverview } from '../adminQueries';
import { AdminTabHeader } from '../AdminTabHeader';
import { CardSkeleton } from '../CardSkeleton';
import { useZoneAssignmentSheet } from '../zones/useZoneAssignmentSheet';
import { CourierApplicationCard, RestaurantApplicationCard } from './ApplicationCard';

type QueueName = 'restaurants' | 'couriers';

function EmptyQueue({ queueName }: { queueName: QueueName }) {
  const { t } = useTranslation('admin');
  return (
    <EmptyState
      icon="shield-check-outline"
      palette="green"
      title={t('verifications.empty.title')}
      message={t(`verifications.empty.${queueName}`)}
    />
  );
}

function RestaurantQueue({ header }: { header: ReactNode }) {
  const { openAction, actionSheet } = useActionSheet();
  const { openZoneAssignment, zoneAssignmentSheet } = useZoneAssignmentSheet();
  const query = useAdminList(['restaurantApplications'], request =>
    callApi(listRestaurantApplications(request)),
  );
  return (
    <>
      <QueryList
        query={query}
        header={header}
        skeleton={<CardSkeleton />}
        emptyState={<EmptyQueue queueName="restaurants" />}
        getKey={restaurant => restaurant.id}
        renderItem={restaurant => (
          <RestaurantApplicationCard
            restaurant={restaurant}
            onReject={() => openAction('rejectRestaurant', restaurant)}
            onApprove={() => openZoneAssignment('approveRestaurant', restaurant)}
          />
        )}
      />
      {actionSheet}
      {zoneAssignmentSheet}
    </>
  );
}

function CourierQueue({ header }: { header: ReactNode }) {
  const { openAction, actionSheet } = useActionSheet();
  const query = useAdminList(['courierApplications'], request =>
    callApi(listCourierApplications(request)),
  );
  return (
    <>
      <QueryList
        query={query}
        header={header}
        skeleton={<CardSkeleton />}
        emptyState={<EmptyQueue queueName="couriers" />}
        getKey={courier => courier.user.id}
        renderItem={courier => (
          <CourierApplicationCard
            courier={courier}
            onReject={() => openAction('rejectCourier', courier.user)}
            onApprove={() => openAction('approveCourier', courier.user)}
          />
        )}
      />
      {actionSheet}
    </>
  );
}

export function VerificationsScreen() {
  const { t } = useTranslation(['admin', 'shell']);
  const overview = useAdminOverview().data;
  const [queueName, setQueueName] = useState<QueueName>('restaurants');

  function buildOption(value: QueueName, count: number | undefined) {
    return { value, label: count ? `${t(value)} · ${count}` : t(value) };
  }

  const header = (
    <SegmentedControl
      options={[
        buildOption('restaurants', overview?.pendingRestaurantCount),
        buildOption('couriers', overview?.pendingCourierCount),
      ]}
      value={queueName}
      onChange={setQueueName}
    />
  );
  return (
    <Screen>
      <AdminTabHeader title={t('shell:tabs.Verifications')} />
      {queueName === 'restaurants' ? (
        <RestaurantQueue header={header} />
      ) : (
        <CourierQueue header={header} />
      )}
    </Screen>
  );
}
