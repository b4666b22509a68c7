import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { OrderRead } from '../../api/generated';
import { BottomSheet, Button, ConfirmSheet, type SheetProps } from '../../components';
import { isolateText } from '../../i18n';
import { useUpdateOrderStatus } from '../orders/orderMutations';
import { RestaurantRow } from './contactRows';

/** Turns into an explanation when the restaurant accepts the order before the cancellation. */
export function CancelOrderSheet({ order, isOpen, onClose }: SheetProps & { order: OrderRead }) {
  const { t } = useTranslation(['tracking', 'common']);
  const cancellation = useUpdateOrderStatus(order.id, 'customer');
  const canCancel = order.allowedActions.includes('cancel');
  const restaurant = isolateText(order.restaurant.name);

  function closeSheet() {
    cancellation.reset();
    onClose();
  }

  function getError(): string | undefined {
    if (cancellation.error === null) {
      return undefined;
    }
    return hasErrorCode(cancellation.error, 'order_state_conflict')
      ? t('cancel.conflict')
      : getErrorMessage(cancellation.error);
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && canCancel}
        onClose={closeSheet}
        title={t('cancel.title')}
        message={t('cancel.message', { restaurant })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={getError()}
        onConfirm={() => cancellation.mutate({ status: 'cancelled' }, { onSuccess: onClose })}
      />
      <BottomSheet
        isOpen={isOpen && !canCancel && order.isActive}
        onClose={closeSheet}
        title={t('cancel.tooLateTitle')}
        message={t('cancel.tooLateMessage', { restaurant })}
        footer={<Button label={t('cancel.understood')} onPress={closeSheet} />}
      >
        <RestaurantRow restaurant={order.restaurant} />
      </BottomSheet>
    </>
  );
}
