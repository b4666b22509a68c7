import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useIsOnline } from '../../api/useIsOnline';
import { Button, OfflineBanner, useAnnouncement } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { useOrder } from '../orders/useOrder';
import { CancelOrderSheet } from './CancelOrderSheet';
import { CompletedOrder } from './CompletedOrder';
import { DeliveryTracking } from './DeliveryTracking';
import { OrderPlaceholder } from './OrderPlaceholder';
import { PickupTracking } from './PickupTracking';
import { useCourierPings } from './useCourierPings';
import { useOrderTexts } from './useOrderTexts';

/** Asks just after placement, when the customer sees what the notifications are for. */
function useNotificationPrompt(isJustPlaced: boolean): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (isJustPlaced) {
      void notifier.requestPermission();
    }
  }, [isJustPlaced, notifier]);
}

function OrderTracking({ order, isOutdated }: { order: OrderRead; isOutdated: boolean }) {
  const { t } = useTranslation('tracking');
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  useCourierPings(order);
  useAnnouncement(useOrderTexts(order).headline);
  useNotificationPrompt(order.status === 'placed');

  if (!order.isActive) {
    return <CompletedOrder order={order} />;
  }

  const layoutProps = {
    order,
    banner: isOutdated ? <OfflineBanner message={t('connectionLost')} /> : null,
    cancelButton: order.allowedActions.includes('cancel') ? (
      <Button
        label={t('cancel.action')}
        variant="danger"
        onPress={() => setIsCancelSheetOpen(true)}
      />
    ) : null,
  };
  return (
    <>
      {order.addressSnapshot ? (
        <DeliveryTracking {...layoutProps} address={order.addressSnapshot} />
      ) : (
        <PickupTracking {...layoutProps} />
      )}
      <CancelOrderSheet
        order={order}
        isOpen={isCancelSheetOpen}
        onClose={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}

export function TrackingScreen({ route }: ScreenProps<'Tracking'>) {
  const { t } = useTranslation('tracking');
  const isOnline = useIsOnline();
  const query = useOrder(route.params.orderId, 'customer');
  if (query.data === undefined) {
    return <OrderPlaceholder title={t('title')} query={query} />;
  }
  // A closed socket alone is not reported, because polling then keeps the order up to date.
  return (
    <OrderTracking key={query.data.id} order={query.data} isOutdated={!isOnline || query.isError} />
  );
}
