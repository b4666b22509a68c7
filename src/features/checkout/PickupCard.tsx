import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../components';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';
import { setBasketMode } from '../basket/basketStore';
import { FulfillmentFooter } from './FulfillmentFooter';
import type { Checkout } from './useCheckout';

export function PickupCard({ checkout: { basket, restaurant } }: { checkout: Checkout }) {
  const { t } = useTranslation(['checkout', 'common']);
  const format = useFormat();
  const distanceKm = restaurant?.distanceKm ?? null;
  const details = [
    isolateText(basket.restaurant.name),
    ...(distanceKm === null ? [] : [format.distance(distanceKm)]),
  ];

  const subtitleLines = [
    details.join(' · '),
    ...(restaurant ? [isolateText(restaurant.addressText)] : []),
  ];

  return (
    <Card>
      <ListRow
        isDense
        icon="walk"
        title={t('common:mode.pickup')}
        subtitle={subtitleLines.join('\n')}
      />
      <FulfillmentFooter
        estimate={
          restaurant && t('pickup.eta', { duration: format.minutes(restaurant.avgPrepMin) })
        }
        action={{ label: t('pickup.switchToDelivery'), onPress: () => setBasketMode('delivery') }}
      />
    </Card>
  );
}
