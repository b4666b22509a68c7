import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/callApi';
import { type OrderRead, type ReasonCode, releaseJob } from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { Button, ConfirmSheet, type SheetProps, showToast } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { updateCachedCourier } from '../courier/courierState';
import { refreshOrder } from '../orders/orderCache';
import { useUpdateOrderStatus } from '../orders/orderMutations';
import { ReasonSheet } from '../orders/ReasonSheet';
import { getFailureMessage } from './failureMessage';

const FAILURE_REASON_CODES: ReasonCode[] = ['customer_absent', 'customer_refused', 'other'];

type OrderSheetProps = SheetProps & { orderId: string };

function ReleaseSheet({ orderId, ...sheetProps }: OrderSheetProps) {
  const { t } = useTranslation('delivery');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const release = useDeduplicatedMutation({
    mutationFn: () => callApi(releaseJob({ path: { orderId } })),
    onSuccess: () => {
      updateCachedCourier(queryClient, { activeOrderId: null });
      sheetProps.onClose();
      navigation.popTo('Tabs');
      showToast(t('release.done'), 'success');
    },
    onSettled: () => void refreshOrder(queryClient, orderId),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('release.title')}
      message={t('release.message')}
      confirmLabel={t('release.confirm')}
      cancelLabel={t('release.cancel')}
      isDestructive
      isLoading={release.isPending}
      error={release.error ? getFailureMessage(release.error) : undefined}
      onConfirm={() => release.mutate()}
    />
  );
}

function FailedDeliverySheet({ orderId, ...sheetProps }: OrderSheetProps) {
  const { t } = useTranslation('delivery');
  const update = useUpdateOrderStatus(orderId, 'driver');
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('failure.title')}
      message={t('failure.message')}
      reasonCodes={FAILURE_REASON_CODES}
      confirmLabel={t('failure.confirm')}
      isLoading={update.isPending}
      error={update.error ? getFailureMessage(update.error) : undefined}
      onConfirm={reason => update.mutate({ status: 'cancelled', ...reason })}
    />
  );
}

/** Releases the job before pickup, or reports a failed delivery after it. */
export function AbandonButton({ order }: { order: OrderRead }) {
  const { t } = useTranslation('delivery');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canRelease = order.allowedActions.includes('release');
  if (!canRelease && !order.allowedActions.includes('cancel')) {
    return null;
  }
  const Sheet = canRelease ? ReleaseSheet : FailedDeliverySheet;
  return (
    <>
      <Button
        variant="neutral"
        label={t(canRelease ? 'release.open' : 'failure.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet orderId={order.id} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
