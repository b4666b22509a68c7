import { StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import type { Coordinate } from '../../../src/lib/coordinate';
import type { MapMarkerDefinition, MapRoute } from '../../../src/services/DeliveryMap';
import { colors } from '../../../src/theme';
import { convertMetersToMapUnits, type Point } from './projection';
import { MOVEMENT_DURATION_MS, useTween } from './useTween';
import { projectToScreen, type Viewport } from './viewport';

/** Larger than any marker, so that the content is centred without wrapping. */
const MARKER_BOX_SIZE_DP = 240;

function useAnimatedScreenPoint({ lat, lng }: Coordinate, viewport: Viewport): Point {
  return projectToScreen(useTween({ lat, lng }, MOVEMENT_DURATION_MS), viewport);
}

export function RouteOverlay({ route, viewport }: { route: MapRoute; viewport: Viewport }) {
  const from = useAnimatedScreenPoint(route.from, viewport);
  const to = useAnimatedScreenPoint(route.to, viewport);
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={route.isCurrentLeg ? colors.brand : colors.outline}
      strokeWidth={4}
      strokeLinecap="round"
      strokeDasharray={route.isCurrentLeg ? undefined : '1 9'}
    />
  );
}

type CircleOverlayProps = { center: Coordinate; radiusKm: number; viewport: Viewport };

export function CircleOverlay({ center, radiusKm, viewport }: CircleOverlayProps) {
  const { x, y } = projectToScreen(center, viewport);
  const radiusDp = convertMetersToMapUnits(radiusKm * 1000, center.lat) / viewport.unitsPerDp;
  return (
    <Circle
      cx={x}
      cy={y}
      r={radiusDp}
      fill={colors.brand}
      fillOpacity={0.16}
      stroke={colors.brand}
      strokeWidth={2}
    />
  );
}

type MarkerOverlayProps = { marker: MapMarkerDefinition; viewport: Viewport };

export function MarkerOverlay({ marker, viewport }: MarkerOverlayProps) {
  const { x, y } = useAnimatedScreenPoint(marker.coordinate, viewport);
  return (
    <View
      testID={`map-marker-${marker.id}`}
      style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {marker.content}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MARKER_BOX_SIZE_DP / 2,
    left: -MARKER_BOX_SIZE_DP / 2,
    width: MARKER_BOX_SIZE_DP,
    height: MARKER_BOX_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
