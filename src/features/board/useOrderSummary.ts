import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';

export function useOrderSummary({ customer, distanceKm }: OrderRead) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const customerName = customer?.name ?? t('deletedCustomer');
  const modeText =
    distanceKm === null
      ? t('common:mode.pickup')
      : t('card.deliveryDistance', { distance: format.distance(distanceKm) });
  return { customerName, modeText, summary: `${isolateText(customerName)} · ${modeText}` };
}
