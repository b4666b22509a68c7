import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarkerDefinition } from '../../services/DeliveryMap';
import { convertToLatLng } from './mapGeometry';

/** The library truncates this to whole seconds on iOS. */
const MOVE_DURATION_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = { marker: MapMarkerDefinition; zIndex: number };

export function MovingMarker({ marker: { coordinate, content }, zIndex }: Props) {
  const { lat, lng } = coordinate;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const isMotionReduced = useReducedMotion();
  // A changed `coordinate` prop moves the marker at once, so it follows after the animation.
  const [settled, setSettled] = useState(coordinate);

  useEffect(() => {
    if (isMotionReduced || (lat === settled.lat && lng === settled.lng)) {
      return;
    }
    markerRef.current?.animateMarkerToCoordinate(convertToLatLng({ lat, lng }), MOVE_DURATION_MS);
    const timer = setTimeout(() => setSettled({ lat, lng }), MOVE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lat, lng, settled, isMotionReduced]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(isMotionReduced ? coordinate : settled)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      {/* Android draws the first native child to a bitmap, so it must exist and have a size. */}
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {content}
      </View>
    </Marker>
  );
}
