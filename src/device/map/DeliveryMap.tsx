import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, type Details, Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { DeliveryMapProps } from '../../services/DeliveryMap';
import { colors } from '../../theme/colors';
import { convertToLatLng, getCameraRegion, getMapPadding } from './mapGeometry';
import { MovingMarker } from './MovingMarker';

const CAMERA_DURATION_MS = 300;
const ROUTE_WIDTH_DP = 4;
const CIRCLE_FILL_COLOR = `${colors.brand}1F`;
/** With round caps this draws dots. Android measures the gap in pixels, between dot edges. */
const DOT_PATTERN = Platform.OS === 'ios' ? [1, 8] : [1, PixelRatio.getPixelSizeForLayoutSize(5)];

export function DeliveryMap({
  camera,
  markers = [],
  routes = [],
  circle,
  insets = { top: 0, bottom: 0 },
  isInteractive = true,
  onCenterChange,
  accessibilityLabel,
  style,
}: DeliveryMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  // Apple Maps does not report whether a gesture moved the camera.
  const wasTouched = useRef(false);
  const region = getCameraRegion(camera);
  const padding = getMapPadding(insets, height);
  const cameraKey = JSON.stringify([camera, padding]);
  const canMoveCamera = isReady && height > 0;

  const moveCamera = useEffectEvent(() => {
    if (region) {
      wasTouched.current = false;
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : CAMERA_DURATION_MS);
    }
  });

  useEffect(() => {
    if (canMoveCamera) {
      moveCamera();
    }
  }, [canMoveCamera, cameraKey]);

  function reportCenter({ latitude, longitude }: Region, { isGesture }: Details): void {
    if (isGesture || wasTouched.current) {
      onCenterChange?.({ lat: latitude, lng: longitude });
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onTouchStart={() => {
        wasTouched.current = true;
      }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={style}
    >
      <MapView
        ref={mapRef}
        style={styles.map}
        initialRegion={region}
        // Also keeps the provider's logo and legal link visible, as its terms require.
        mapPadding={padding}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportCenter}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {circle && (
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusKm * 1000}
            strokeColor={colors.brand}
            strokeWidth={2}
            fillColor={CIRCLE_FILL_COLOR}
          />
        )}
        {routes.map(({ id, from, to, isCurrentLeg }) => (
          <Polyline
            // Android cannot remove a pattern from an existing line.
            key={`${id}-${isCurrentLeg}`}
            coordinates={[from, to].map(convertToLatLng)}
            strokeColor={isCurrentLeg ? colors.brand : colors.outline}
            strokeWidth={ROUTE_WIDTH_DP}
            lineCap="round"
            lineDashPattern={isCurrentLeg ? undefined : DOT_PATTERN}
          />
        ))}
        {markers.map((marker, index) => (
          <MovingMarker key={marker.id} marker={marker} zIndex={index + 1} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A map is never mirrored.
  map: { flex: 1, direction: 'ltr' },
});
