import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Badge, ListCard, ListRow, Thumbnail } from '../../components';
import { formatPhone } from '../../lib/phone';
import { useLocalityText } from '../location/useLocalityText';
import { getRestaurantStatus, STATUS_STYLES } from './restaurantStatus';
import { useZoneText } from './useZoneText';

export function RestaurantSummaryCard({ restaurant }: { restaurant: ManagedRestaurant }) {
  const { t } = useTranslation('applications');
  const { id, name, addressText, phone } = restaurant;
  const uri = usePhotoUrl(restaurant.thumbnailUrl);
  const localityText = useLocalityText(restaurant);
  const zoneText = useZoneText(restaurant.zone);
  const status = getRestaurantStatus(restaurant);
  return (
    <ListCard>
      <ListRow
        start={<Thumbnail uri={uri} id={id} name={name} size={48} />}
        title={name}
        subtitle={localityText}
        end={<Badge tone={STATUS_STYLES[status].tone} label={t(`${status}.badge`)} />}
      />
      <ListRow icon="map-marker-outline" tone="neutral" title={addressText} subtitle={zoneText} />
      {phone !== '' && (
        <ListRow
          icon="phone-outline"
          tone="neutral"
          title={formatPhone(phone)}
          subtitle={t('status.phone')}
        />
      )}
    </ListCard>
  );
}
