import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeliveryMap, DeliveryMapProps } from '../../../src/services/DeliveryMap';
import type { FakePhone } from '../fakePhone';
import { MapSurface } from './MapSurface';
import { STREET_COLOR } from './Streets';
import type { Size } from './viewport';

/** A drawn map. It reports its markers and the end of its current leg to `phone`. */
export function createFakeMap(phone: FakePhone): DeliveryMap {
  return function FakeMap(props: DeliveryMapProps) {
    const { markers = [], routes, accessibilityLabel, style } = props;
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });

    useEffect(() => {
      phone.setState(state => ({
        mapMarkers: Object.fromEntries(markers.map(marker => [marker.id, marker.coordinate])),
        destination: routes?.find(route => route.isCurrentLeg)?.to ?? state.destination,
      }));
    }, [markers, routes]);

    return (
      <View
        testID="map"
        role="group"
        aria-label={accessibilityLabel}
        style={[styles.map, style]}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {/* The key remounts the surface after the first layout, so the camera starts in position. */}
        <MapSurface key={size.width} {...props} size={size} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: STREET_COLOR, userSelect: 'none' },
});
