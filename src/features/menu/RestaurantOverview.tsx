import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestaurantDetails } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import {
  Banner,
  Column,
  OfflineBanner,
  RemoteImage,
  Row,
  StatsRow,
  Text,
  TextButton,
} from '../../components';
import { useFormat } from '../../lib/useFormat';
import { colors, opacities, radius, spacing } from '../../theme';
import { useBrowsingMode } from '../restaurant/browsingModeStore';
import { ClosedBanner } from '../restaurant/ClosedBanner';
import { RestaurantName } from '../restaurant/RestaurantName';
import { HoursSheet } from './HoursSheet';
import { useOpenStateText } from './useOpenStateText';

export const COVER_HEIGHT = 216;

function RestaurantStats({ restaurant }: { restaurant: RestaurantDetails }) {
  const { t } = useTranslation('restaurant');
  const format = useFormat();
  const { deliveryEta, minOrderMad } = restaurant;
  const isPickup = useBrowsingMode() === 'pickup' && restaurant.pickupEnabled;
  const duration =
    deliveryEta && !isPickup
      ? {
          value: format.minuteRange(deliveryEta.minMinutes, deliveryEta.maxMinutes),
          label: t('stats.eta'),
        }
      : { value: format.minutes(restaurant.avgPrepMin), label: t('stats.preparation') };
  const fee = { value: format.shortMoney(restaurant.deliveryFeeMad), label: t('stats.fee') };
  const minimum = {
    value: minOrderMad > 0 ? format.shortMoney(minOrderMad) : t('stats.noMinimum'),
    label: t('stats.minimum'),
  };
  return <StatsRow stats={[fee, duration, minimum]} />;
}

type RestaurantOverviewProps = { restaurant: RestaurantDetails; isOffline: boolean };

/** The cover and the panel that overlaps it. */
export function RestaurantOverview({ restaurant, isOffline }: RestaurantOverviewProps) {
  const { t } = useTranslation('restaurant');
  const format = useFormat();
  const coverUri = usePhotoUrl(restaurant.photoUrl);
  const { label, suffix } = useOpenStateText(restaurant.openState);
  const [isHoursOpen, setIsHoursOpen] = useState(false);
  const { id, name, distanceKm, openState } = restaurant;

  return (
    <>
      <RemoteImage uri={coverUri} id={id} name={name} height={COVER_HEIGHT} />
      <View style={styles.scrim} />
      <Column gap="sm" style={styles.panel}>
        <Column>
          <RestaurantName name={name} isHeading />
          <Row style={styles.statusRow}>
            <Text variant="bodySmall" color="textSecondary" style={styles.status}>
              <Text
                variant="bodySmall"
                weight="semiBold"
                color={openState.status === 'open' ? 'success' : 'error'}
              >
                {label}
              </Text>
              {suffix}
              {distanceKm === null ? '' : ` · ${format.distance(distanceKm)}`}
            </Text>
            <TextButton
              label={t('hours.title')}
              endIcon="chevron-down"
              onPress={() => setIsHoursOpen(true)}
            />
          </Row>
        </Column>
        <RestaurantStats restaurant={restaurant} />
        {isOffline && <OfflineBanner message={t('offline')} />}
        <ClosedBanner restaurant={restaurant} />
        {restaurant.deliveryAvailable === false && (
          <Banner
            tone="warning"
            icon={restaurant.pickupEnabled ? 'walk' : undefined}
            message={t(restaurant.pickupEnabled ? 'pickupOnly' : 'outsideArea')}
          />
        )}
      </Column>
      <HoursSheet
        restaurant={restaurant}
        isOpen={isHoursOpen}
        onClose={() => setIsHoursOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the white status bar legible on any photo.
  scrim: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: COVER_HEIGHT / 2,
    opacity: opacities.scrim,
    backgroundImage: `linear-gradient(180deg, ${colors.surfaceInverse}, transparent)`,
  },
  panel: {
    marginTop: -radius.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  statusRow: { marginVertical: -spacing.xs },
  status: { flex: 1 },
});
