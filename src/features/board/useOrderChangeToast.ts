import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/callApi';
import { getOrder, type OrderRead } from '../../api/generated';
import { showToast } from '../../components';
import { isolateText } from '../../i18n';

/** Returns a function that tells staff what someone else did to an order. */
export function useOrderChangeToast(): (orderId: string) => void {
  const { t } = useTranslation(['board', 'orders', 'errors']);
  return useCallback(
    orderId => {
      function describeChange({ status, cancelledBy, courier }: OrderRead): string {
        if (cancelledBy !== null) {
          return t(`orders:cancelledBy.${cancelledBy}`);
        }
        // A Placed order refuses an answer only after its deadline.
        if (status === 'placed' || status === 'rejected') {
          return t(`change.${status}`);
        }
        const change = t('change.other', { status: t(`orders:status.${status}`) });
        return courier
          ? `${change} ${t('change.driver', { name: isolateText(courier.name) })}`
          : change;
      }

      callApi(getOrder({ path: { orderId }, query: { capacity: 'restaurant' } })).then(
        order =>
          showToast(
            t('change.message', { number: order.number, change: describeChange(order) }),
            'info',
          ),
        () => showToast(t('errors:order_state_conflict'), 'info'),
      );
    },
    [t],
  );
}
