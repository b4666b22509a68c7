import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../lib/navigation';
import { useActiveDeliveries } from './useActiveDeliveries';

/** The button after `orderId` has ended: it opens the driver's next delivery, or else the tabs. */
export function useExitAction(orderId: string): { label: string; onPress: () => void } {
  const { t } = useTranslation('delivery');
  const navigation = useAppNavigation();
  const nextOrder = useActiveDeliveries().find(order => order.id !== orderId);
  return nextOrder
    ? {
        label: t('actions.next'),
        onPress: () => navigation.navigate('Delivery', { orderId: nextOrder.id }),
      }
    : { label: t('actions.done'), onPress: () => navigation.popTo('Tabs') };
}
