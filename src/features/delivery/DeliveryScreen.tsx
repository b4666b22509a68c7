import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { useIsAlwaysRefused } from '../courier/locationPermissions';
import { PermissionBanner } from '../courier/PermissionBanner';
import { useOrder } from '../orders/useOrder';
import { ActiveDelivery } from './ActiveDelivery';
import { CompletedDelivery } from './CompletedDelivery';
import { useActiveDeliveries } from './useActiveDeliveries';
import { useExitAction } from './useExitAction';

export function DeliveryScreen({ route, navigation }: ScreenProps<'Delivery'>) {
  const { t } = useTranslation('delivery');
  const { orderId } = route.params;
  const query = useOrder(orderId, 'driver');
  const exitAction = useExitAction(orderId);
  const deliveries = useActiveDeliveries();
  const order = query.data ?? deliveries.find(({ id }) => id === orderId);
  // The server hides an order from a driver who was replaced.
  const isReassigned = hasErrorCode(query.error, 'not_found');
  // A revoked permission puts a courier offline, which releases the job.
  const isPermissionLost = useIsAlwaysRefused() && order?.dispatch === 'platform';

  if (order && !isReassigned) {
    return order.isActive ? (
      <ActiveDelivery key={order.id} order={order} />
    ) : (
      <CompletedDelivery order={order} />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScreenContent>
        {isReassigned && (
          <EmptyState
            icon="account-switch-outline"
            palette="blue"
            title={t('reassigned.title')}
            message={t('reassigned.message')}
          />
        )}
        {query.isError && !isReassigned && (
          <ErrorState
            message={getErrorMessage(query.error)}
            isRetrying={query.isFetching}
            onRetry={() => query.refetch()}
          />
        )}
        {query.isPending && <SkeletonList />}
      </ScreenContent>
      {isReassigned && (
        <ScreenFooter>
          {isPermissionLost && <PermissionBanner />}
          <Button size="large" {...exitAction} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
