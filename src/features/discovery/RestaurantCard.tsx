import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MatchedDish, OrderMode, RestaurantSummary } from '../../api/generated';
import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Badge, Card, Column, IconText, RemoteImage, Row, Text, Thumbnail } from '../../components';
import { isolateText } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';
import { RestaurantName } from '../restaurant/RestaurantName';

export const CARD_COVER_HEIGHT = 128;
export const ROW_THUMBNAIL_SIZE = 76;
/** On a narrower screen, two badges leave no room for the duration on their line. */
const MIN_SINGLE_LINE_WIDTH = 384;

type RestaurantProps = { restaurant: RestaurantSummary; mode: OrderMode };

function useOpenRestaurant({ id, matchedDish }: RestaurantSummary): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('Restaurant', { restaurantId: id, matchedItemId: matchedDish?.id });
}

function useDurationText({ restaurant, mode }: RestaurantProps): string {
  const { t } = useTranslation('discovery');
  const format = useFormat();
  const { deliveryEta, avgPrepMin } = restaurant;
  return mode === 'delivery' && deliveryEta
    ? format.minuteRange(deliveryEta.minMinutes, deliveryEta.maxMinutes)
    : t('readyIn', { duration: format.minutes(avgPrepMin) });
}

function ServiceBadges({ restaurant, mode }: RestaurantProps) {
  const { t } = useTranslation(['discovery', 'common', 'restaurant']);
  const format = useFormat();
  if (mode === 'delivery' && !restaurant.deliveryAvailable) {
    return (
      <IconText icon="walk" variant="caption" color="warning">
        {t('restaurant:pickupOnly')}
      </IconText>
    );
  }
  const fee = format.shortMoney(restaurant.deliveryFeeMad);
  return (
    <>
      {mode === 'delivery' && (
        <Badge tone="primary" icon="moped-outline" label={t('deliveryFee', { fee })} />
      )}
      {restaurant.pickupEnabled && <Badge icon="walk" label={t('common:mode.pickup')} />}
    </>
  );
}

function MatchedDishLine({ dish }: { dish: MatchedDish }) {
  const format = useFormat();
  return (
    <IconText icon="silverware-fork-knife" color="primaryText" weight="medium">
      {`${isolateText(dish.name)} · ${format.money(dish.priceMad)}`}
    </IconText>
  );
}

export const RestaurantCard = memo((props: RestaurantProps) => {
  const openRestaurant = useOpenRestaurant(props.restaurant);
  const format = useFormat();
  const { id, name, coverUrl, categoryNames, distanceKm } = props.restaurant;
  const coverUri = usePhotoUrl(coverUrl);
  const durationText = useDurationText(props);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const duration = (
    <Text variant="bodySmall" weight="medium">
      {durationText}
    </Text>
  );

  return (
    <Card padding="none" onPress={openRestaurant}>
      <RemoteImage uri={coverUri} id={id} name={name} height={CARD_COVER_HEIGHT} />
      <Column gap="sm" style={styles.cardBody}>
        <Column>
          <RestaurantName name={name} />
          <Row>
            <Text
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={1}
              style={styles.categories}
            >
              {categoryNames.join(' · ')}
            </Text>
            {isNarrow && duration}
          </Row>
        </Column>
        <Row>
          <Row isFlexible isWrapping>
            <ServiceBadges {...props} />
          </Row>
          {!isNarrow && duration}
        </Row>
      </Column>
      <Badge
        tone="surface"
        icon="map-marker-outline"
        label={format.distance(distanceKm)}
        style={styles.distance}
      />
    </Card>
  );
});

export const RestaurantRow = memo((props: RestaurantProps) => {
  const openRestaurant = useOpenRestaurant(props.restaurant);
  const format = useFormat();
  const { id, name, thumbnailUrl, distanceKm, matchedDish } = props.restaurant;
  const thumbnailUri = usePhotoUrl(thumbnailUrl);
  const durationText = useDurationText(props);

  return (
    <Card padding="md" onPress={openRestaurant}>
      <Row gap="md" align="flex-start">
        <Thumbnail uri={thumbnailUri} id={id} name={name} size={ROW_THUMBNAIL_SIZE} />
        <Column gap="sm" isFlexible>
          <Column>
            <RestaurantName name={name} />
            <Text variant="bodySmall" color="textSecondary">
              {`${format.distance(distanceKm)} · ${durationText}`}
            </Text>
          </Column>
          <Row gap="xs" isWrapping>
            <ServiceBadges {...props} />
          </Row>
        </Column>
      </Row>
      {matchedDish && <MatchedDishLine dish={matchedDish} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  cardBody: { padding: spacing.md },
  categories: { flex: 1 },
  distance: { position: 'absolute', top: spacing.md, start: spacing.md },
});
