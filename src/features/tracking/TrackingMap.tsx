import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { BackButton, joinLabels, MapMarker, MapPill } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { useAppNavigation } from '../../lib/navigation';
import { RouteMap } from '../orders/RouteMap';
import { useLastSeenText } from './useLastSeenText';

const MIN_MAP_HEIGHT = 260;

export function TrackingMap({ order, address }: { order: OrderRead; address: Coordinate }) {
  const { t } = useTranslation(['tracking', 'orders']);
  const navigation = useAppNavigation();
  const lastSeenText = useLastSeenText(order.courierPosition);
  const isStale = lastSeenText !== undefined || !order.isLiveTrackingAvailable;

  return (
    <RouteMap
      restaurant={order.restaurant}
      destination={address}
      courier={order.courierPosition}
      isPickedUp={order.status === 'picked_up'}
      courierMarker={
        <MapMarker
          kind="courier"
          halo={isStale ? undefined : 'small'}
          isStale={isStale}
          label={lastSeenText}
        />
      }
      accessibilityLabel={joinLabels(t('mapLabel'), lastSeenText)}
      minHeight={MIN_MAP_HEIGHT}
      topStart={<BackButton tone="surface" onPress={navigation.goBack} />}
      topEnd={<MapPill label={t('orders:title', { number: order.number })} />}
    />
  );
}
