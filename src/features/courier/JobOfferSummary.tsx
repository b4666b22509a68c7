import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JobOfferRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import {
  CashPanel,
  Column,
  CountdownRing,
  Divider,
  ListRow,
  Row,
  Text,
  useAnnouncement,
} from '../../components';
import { getRemainingSeconds } from '../../lib/time';
import { useFormat } from '../../lib/useFormat';
import { colors, spacing } from '../../theme';
import { useLocalityText } from '../location/useLocalityText';

const STOP_ICON_SIZE = 40;

function OfferStops({ offer }: { offer: JobOfferRead }) {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const { clockTime } = useServerFormat();
  const { restaurant, dropArea, isReady, readyDueAt } = offer;
  const dropLocality = useLocalityText(dropArea ?? restaurant);
  return (
    <Column gap="xxs">
      <ListRow
        isDense
        icon="storefront"
        tone="inverse"
        title={restaurant.name}
        subtitle={
          isReady || readyDueAt === null
            ? t('offer.pickupReady')
            : t('offer.pickupAt', { time: clockTime(readyDueAt) })
        }
        end={<Text variant="label">{format.distance(offer.pickupDistanceKm)}</Text>}
      />
      <View style={styles.connector} />
      <ListRow
        isDense
        icon="home"
        tone="success"
        title={dropLocality ?? t('offer.unknownArea')}
        subtitle={t('offer.drop')}
        end={<Text variant="label">{format.distance(offer.dropDistanceKm)}</Text>}
      />
    </Column>
  );
}

type JobOfferSummaryProps = { offer: JobOfferRead; remainingSeconds: number };

export function JobOfferSummary({ offer, remainingSeconds }: JobOfferSummaryProps) {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const { cashChangeForMad } = offer;
  const heading = t('offer.heading', {
    distance: format.distance(offer.pickupDistanceKm + offer.dropDistanceKm),
  });
  useAnnouncement(heading);

  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <Text role="heading" variant="label" color="textSecondary">
            {heading}
          </Text>
          <Text variant="display">{format.money(offer.feeMad)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('offer.fee')}
          </Text>
        </Column>
        <CountdownRing
          remainingSeconds={remainingSeconds}
          totalSeconds={getRemainingSeconds(offer.expiresAt, Date.parse(offer.createdAt))}
        />
      </Row>
      <Divider />
      <OfferStops offer={offer} />
      <CashPanel
        title={t('offer.collect')}
        subtitle={
          cashChangeForMad === null
            ? undefined
            : t('offer.changeFor', { amount: format.shortMoney(cashChangeForMad) })
        }
        amountMad={offer.totalMad}
      />
    </>
  );
}

const styles = StyleSheet.create({
  connector: {
    width: 2,
    height: spacing.md,
    marginStart: STOP_ICON_SIZE / 2 - 1,
    backgroundColor: colors.outline,
  },
});
