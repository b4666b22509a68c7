import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Column,
  ErrorState,
  MapArea,
  MapPanel,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import { ApplicationStatus } from './ApplicationStatus';
import { AvailabilityMap } from './AvailabilityMap';
import { AvailabilityPanel } from './AvailabilityPanel';
import { useCourierState } from './courierState';
import { OpenDeliveryButton } from './OpenDeliveryButton';
import { useSavedDeliveries } from './savedDeliveries';

function AvailabilitySkeleton() {
  return (
    <Screen>
      <MapArea>{null}</MapArea>
      <MapPanel>
        <SkeletonGroup>
          <Column gap="lg">
            <Skeleton width="60%" height={32} />
            <Skeleton height={56} />
            <Skeleton height={40} />
          </Column>
        </SkeletonGroup>
      </MapPanel>
    </Screen>
  );
}

export function AvailabilityScreen() {
  const { t } = useTranslation('courier');
  const query = useCourierState();
  const courier = query.data?.courier;
  const [savedDelivery] = useSavedDeliveries();

  if (!courier && !query.isError) {
    return <AvailabilitySkeleton />;
  }
  // A suspended courier finishes the delivery in progress.
  const canWork =
    courier?.verification === 'verified' &&
    (!courier.isSuspended || courier.activeOrderId !== null);
  if (courier && canWork) {
    return (
      <Screen>
        <AvailabilityMap courier={courier} />
        <AvailabilityPanel courier={courier} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('availability.title')} />
      <ScreenContent>
        {courier ? (
          <ApplicationStatus courier={courier} />
        ) : (
          <ErrorState
            message={getErrorMessage(query.error)}
            isRetrying={query.isFetching}
            onRetry={() => query.refetch()}
          />
        )}
        {!courier && savedDelivery && <OpenDeliveryButton orderId={savedDelivery.id} />}
      </ScreenContent>
    </Screen>
  );
}
