import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/callApi';
import { getOrder } from '../../api/generated';
import { showToast } from '../../components';

/** Returns a function that tells staff what someone else did to an order. */
export function useOrderChangeToast(): (orderId: string) => void {
  const { t } = useTranslation(['board', 'orders', 'errors']);
  return useCallback(
    orderId => {
      callApi(getOrder({ path: { orderId }, query: { capacity: 'restaurant' } })).then(
        ({ number, status, cancelledBy }) => {
          const change = cancelledBy
            ? t(`orders:cancelledBy.${cancelledBy}`)
            : t(status === 'rejected' ? 'change.rejected' : 'change.other', {
                status: t(`orders:status.${status}`),
              });
          showToast(t('change.message', { number, change }), 'info');
        },
        () => showToast(t('errors:order_state_conflict'), 'info'),
      );
    },
    [t],
  );
}
