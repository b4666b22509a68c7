import { useTranslation } from 'react-i18next';

import type { AdminRestaurantRead } from '../../../api/generated';
import {
  Card,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  StatsRow,
  TextButton,
} from '../../../components';
import { isolateText } from '../../../i18n';
import { useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { useLocalityText } from '../../location/useLocalityText';
import { ActionRow } from '../actions/ActionRow';
import type { OpenAction } from '../actions/adminActions';
import { ContactRow } from '../ContactRow';
import { MapCard } from '../MapCard';
import { useTimeAgo } from '../useTimeAgo';
import { RestaurantSummary } from './accountRows';
import { ReviewReasonBanner } from './reviewStatus';

type RestaurantProps = { restaurant: AdminRestaurantRead };
type ManagementProps = RestaurantProps & { openAction: OpenAction; onChangeZone: () => void };

function RestaurantContacts({ restaurant }: RestaurantProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ContactRow
        name={restaurant.name}
        phone={restaurant.phone}
        icon="storefront-outline"
        roleLabel={t('roles.restaurant')}
      />
      {restaurant.members.map(({ id, name, phone, role }) => (
        <ContactRow
          key={id}
          name={name}
          phone={phone}
          icon="account-outline"
          roleLabel={t(`roles.${role}`)}
          onPress={() => navigation.push('AdminUser', { userId: id })}
        />
      ))}
    </ListCard>
  );
}

function RestaurantManagement({ restaurant, openAction, onChangeZone }: ManagementProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, name, zone, isSuspended } = restaurant;
  const actionName = isSuspended ? 'restoreRestaurant' : 'suspendRestaurant';
  return (
    <ListCard>
      {zone && (
        <ListRow
          icon="map-marker-radius-outline"
          title={t('zones.named', { name: isolateText(zone.name) })}
          subtitle={t('zones.terms', {
            fee: format.shortMoney(zone.deliveryFeeMad),
            radius: format.distance(zone.radiusKm),
          })}
          onPress={onChangeZone}
        />
      )}
      <ListRow
        icon="cash"
        title={t('cash.title')}
        subtitle={t('cash.perCourier')}
        onPress={() => navigation.push('AdminStatements', { side: 'restaurant', id, name })}
      />
      <ActionRow
        actionName={actionName}
        icon={isSuspended ? 'restore' : 'pause-circle-outline'}
        onPress={() => openAction(actionName, restaurant)}
      />
    </ListCard>
  );
}

export function RestaurantDetails(props: ManagementProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const format = useFormat();
  const formatTimeAgo = useTimeAgo();
  const { restaurant } = props;
  const { id, lat, lng, addressText } = restaurant;
  const localityText = useLocalityText(restaurant);

  return (
    <>
      <Card>
        <Row>
          <RestaurantSummary
            restaurant={restaurant}
            detail={t('verifications.received', { timeAgo: formatTimeAgo(restaurant.appliedAt) })}
          />
        </Row>
        <ReviewReasonBanner review={restaurant} />
        <StatsRow
          stats={[
            { label: t('restaurant.minOrder'), value: format.shortMoney(restaurant.minOrderMad) },
            { label: t('restaurant.prepTime'), value: format.minutes(restaurant.avgPrepMin) },
          ]}
        />
      </Card>
      <MapCard points={[{ lat, lng, kind: 'restaurant' }]}>
        <ListRow
          title={addressText}
          subtitle={localityText}
          end={
            <TextButton
              label={t('pin.move')}
              accessibilityLabel={t('pin.title')}
              onPress={() =>
                navigation.navigate('RestaurantPin', {
                  restaurantId: id,
                  pin: { lat, lng },
                  addressText,
                })
              }
            />
          }
        />
      </MapCard>
      <SectionHeader title={t('contacts')} />
      <RestaurantContacts restaurant={restaurant} />
      {restaurant.verification === 'verified' && (
        <>
          <SectionHeader title={t('management')} />
          <RestaurantManagement {...props} />
        </>
      )}
    </>
  );
}
