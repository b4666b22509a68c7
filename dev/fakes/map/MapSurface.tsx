import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import type { DeliveryMapProps } from '../../../src/services/DeliveryMap';
import { CircleOverlay, MarkerOverlay, RouteOverlay } from './overlays';
import { unprojectPoint } from './projection';
import { Streets } from './Streets';
import { MOVEMENT_DURATION_MS, useTween } from './useTween';
import { calculateCameraPosition, type Size, type Viewport } from './viewport';

export function MapSurface({
  camera,
  markers = [],
  routes = [],
  circle,
  insets = { top: 0, bottom: 0 },
  isInteractive = true,
  onCenterChange,
  size,
}: DeliveryMapProps & { size: Size }) {
  const visibleSize = { width: size.width, height: size.height - insets.top - insets.bottom };
  const position = useTween(
    calculateCameraPosition(camera, visibleSize),
    camera.type === 'fit' ? MOVEMENT_DURATION_MS : 0,
  );

  const serializedCamera = JSON.stringify(camera);
  const [pan, setPan] = useState({ serializedCamera, x: 0, y: 0 });
  if (pan.serializedCamera !== serializedCamera) {
    setPan({ serializedCamera, x: 0, y: 0 });
  }
  const viewport: Viewport = {
    x: position.x - pan.x * position.unitsPerDp,
    y: position.y - pan.y * position.unitsPerDp,
    unitsPerDp: position.unitsPerDp,
    focus: { x: size.width / 2, y: insets.top + visibleSize.height / 2 },
    size,
  };

  const dragOrigin = useRef({ x: 0, y: 0 });
  function startDrag({ nativeEvent }: GestureResponderEvent) {
    dragOrigin.current = { x: nativeEvent.pageX - pan.x, y: nativeEvent.pageY - pan.y };
  }
  function moveDrag({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = dragOrigin.current;
    setPan({ serializedCamera, x: nativeEvent.pageX - x, y: nativeEvent.pageY - y });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => isInteractive}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={() => onCenterChange?.(unprojectPoint(viewport))}
    >
      <Svg width={size.width} height={size.height}>
        {size.width > 0 && <Streets viewport={viewport} />}
        {circle && <CircleOverlay {...circle} viewport={viewport} />}
        {routes.map(route => (
          <RouteOverlay key={route.id} route={route} viewport={viewport} />
        ))}
      </Svg>
      {markers.map(marker => (
        <MarkerOverlay key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}
