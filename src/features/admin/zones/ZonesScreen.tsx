import { useTranslation } from 'react-i18next';

import type { AdminZoneRead } from '../../../api/generated';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  SkeletonList,
  Text,
  useHasLargeText,
} from '../../../components';
import { useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { QueryList } from '../../queryViews/QueryList';
import { useZones } from './zoneQueries';
import { ZoneThumbnail } from './ZoneThumbnail';

function ZoneCard({ zone }: { zone: AdminZoneRead }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  return (
    <Card padding="md" onPress={() => navigation.navigate('ZoneEditor', { zone })}>
      <Row gap="md">
        {!hasLargeText && <ZoneThumbnail zone={zone} />}
        <Column isFlexible>
          <Text variant="subtitle">{zone.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('zones.radiusOf', { radius: format.distance(zone.radiusKm) })}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('zones.restaurantCount', { count: zone.restaurantCount })}
          </Text>
        </Column>
        <Row gap="xs">
          <Text variant="subtitle" color="primaryText">
            {format.shortMoney(zone.deliveryFeeMad)}
          </Text>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Row>
      </Row>
    </Card>
  );
}

export function ZonesScreen() {
  const { t } = useTranslation(['admin', 'shell']);
  const navigation = useAppNavigation();
  const openNewZone = () => navigation.navigate('ZoneEditor', {});
  return (
    <Screen>
      <ScreenHeader
        title={t('shell:tabs.Zones')}
        end={
          <Button
            label={t('zones.add')}
            accessibilityLabel={t('zones.addLabel')}
            icon="plus"
            variant="tonal"
            size="compact"
            onPress={openNewZone}
          />
        }
      />
      <QueryList
        query={useZones()}
        getKey={zone => zone.id}
        renderItem={zone => <ZoneCard zone={zone} />}
        skeleton={<SkeletonList rowCount={5} thumbnailSize={72} />}
        emptyState={
          <EmptyState
            icon="map-marker-radius-outline"
            title={t('zones.empty.title')}
            message={t('zones.empty.message')}
            action={{ label: t('zones.empty.action'), onPress: openNewZone }}
          />
        }
      />
    </Screen>
  );
}
