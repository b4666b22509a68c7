import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderRead } from '../../api/generated';
import {
  BackButton,
  Chip,
  ChipGroup,
  MapMarker,
  MapPanel,
  MapPill,
  Row,
  Screen,
  Timeline,
  useIsNarrowScreen,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { ConnectionBanner } from '../courier/ConnectionBanner';
import { useDevicePosition } from '../courier/useDevicePosition';
import { RouteMap } from '../orders/RouteMap';
import { AbandonButton } from './AbandonButton';
import { DropSection, PickupSection } from './deliverySections';
import { SharingBanner, useSharingProblem } from './LocationSharing';
import { NextStepButton } from './NextStepButton';
import { useActiveDeliveries } from './useActiveDeliveries';

function SharingPill() {
  const { t } = useTranslation('delivery');
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.sharingPill}>
      <MapPill
        icon="access-point"
        color="success"
        label={t(isNarrow ? 'sharing.activeShort' : 'sharing.active')}
      />
    </View>
  );
}

/** A restaurant's driver can carry several orders. */
function DeliverySwitcher({ orderId }: { orderId: string }) {
  const { t } = useTranslation('delivery');
  const navigation = useAppNavigation();
  const deliveries = useActiveDeliveries();
  if (deliveries.length < 2) {
    return null;
  }
  return (
    <ChipGroup accessibilityLabel={t('switcher')}>
      {deliveries.map(({ id, number }) => (
        <Chip
          key={id}
          label={t('number', { number })}
          isSelected={id === orderId}
          onPress={() => navigation.navigate('Delivery', { orderId: id })}
        />
      ))}
    </ChipGroup>
  );
}

export function ActiveDelivery({ order }: { order: OrderRead }) {
  const { t } = useTranslation('delivery');
  const navigation = useAppNavigation();
  const { screenWakeLock } = useServices();
  const position = useDevicePosition();
  const sharingProblem = useSharingProblem(order);
  const isSharing = sharingProblem === null;
  const isPickedUp = order.status === 'picked_up';
  useEffect(() => screenWakeLock.acquireLock('delivery'), [screenWakeLock]);

  const pickupSection = <PickupSection order={order} position={position} />;
  const dropSection = <DropSection order={order} />;
  const details = (
    <>
      <AbandonButton order={order} />
      {isPickedUp ? pickupSection : dropSection}
    </>
  );

  return (
    <Screen>
      <RouteMap
        restaurant={order.restaurant}
        destination={order.addressSnapshot ?? order.restaurant}
        courier={position}
        courierMarker={
          <MapMarker kind="courier" halo={isSharing ? 'small' : undefined} isStale={!isSharing} />
        }
        isPickedUp={isPickedUp}
        accessibilityLabel={t('map')}
        topStart={
          <Row>
            <BackButton tone="surface" onPress={navigation.goBack} />
            {isSharing && <SharingPill />}
          </Row>
        }
        topEnd={<MapPill label={t('number', { number: order.number })} />}
      />
      <MapPanel
        footer={<NextStepButton order={order} />}
        details={{ label: t('details'), content: details }}
      >
        <ConnectionBanner />
        {sharingProblem && <SharingBanner problem={sharingProblem} />}
        <DeliverySwitcher orderId={order.id} />
        <Timeline
          currentIndex={isPickedUp ? 1 : 0}
          steps={[
            { icon: 'storefront-outline', label: t('steps.accepted') },
            { icon: 'moped', label: t('steps.pickedUp') },
            { icon: 'home-outline', label: t('steps.delivered') },
          ]}
        />
        {isPickedUp ? dropSection : pickupSection}
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sharingPill: { flexShrink: 1 },
});
