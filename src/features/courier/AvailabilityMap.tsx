import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CourierRead } from '../../api/generated';
import { MapArea, MapMarker, MapPill } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { useEarnings } from '../cash/cashQueries';
import { useServices } from '../../services/ServicesContext';
import { radius, sizes } from '../../theme';
import { useInitialPin } from '../location/useInitialPin';
import { useUser } from '../session/sessionStore';
import { useDevicePosition } from './useDevicePosition';

const MAP_SPAN_KM = 1.2;

export function AvailabilityMap({ courier }: { courier: CourierRead }) {
  const { t } = useTranslation('courier');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { DeliveryMap } = useServices();
  const { top } = useSafeAreaInsets();
  const firstName = useUser()?.name.split(' ')[0] ?? '';
  const { data: earnings } = useEarnings({ period: 'day' });
  const fallbackCenter = useInitialPin();
  // The server erases the position of an offline courier; the device's own is never sent.
  const devicePosition = useDevicePosition();
  const position = courier.position ?? devicePosition;
  const marker = (
    <MapMarker
      kind="courier"
      halo={courier.online ? 'large' : undefined}
      isStale={!courier.online}
    />
  );

  return (
    <MapArea
      topStart={<MapPill icon="check-decagram" iconColor="success" label={firstName} />}
      topEnd={
        earnings && (
          <MapPill
            icon="wallet-outline"
            label={format.money(earnings.keptMad)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Earnings' })}
          />
        )
      }
    >
      <DeliveryMap
        camera={{ type: 'center', coordinate: position ?? fallbackCenter, spanKm: MAP_SPAN_KM }}
        markers={position ? [{ id: 'courier', coordinate: position, content: marker }] : []}
        insets={{ top: top + sizes.control, bottom: radius.sheet }}
        accessibilityLabel={t('availability.map')}
        style={StyleSheet.absoluteFill}
      />
    </MapArea>
  );
}
