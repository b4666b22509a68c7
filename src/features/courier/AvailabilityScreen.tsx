import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import {
  ErrorState,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  MapArea,
  MapPanel,
  Column,
} from '../../components';
import { ApplicationStatus } from './ApplicationStatus';
import { AvailabilityMap } from './AvailabilityMap';
import { AvailabilityPanel } from './AvailabilityPanel';
import { useCourierState } from './courierState';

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
      </ScreenContent>
    </Screen>
  );
}
