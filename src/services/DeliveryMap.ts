import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '../lib/coordinate';

export type MapMarkerDefinition = {
  id: string;
  coordinate: Coordinate;
  /** Drawn centred on `coordinate`. A change of `coordinate` is animated. */
  content: ReactElement;
};

export type MapRoute = { id: string; from: Coordinate; to: Coordinate; isCurrentLeg: boolean };

export type MapCamera =
  | { type: 'fit'; coordinates: Coordinate[] }
  /** A new `revision` returns to the same `coordinate` after the user has panned. */
  | { type: 'center'; coordinate: Coordinate; spanKm: number; revision?: number };

export type DeliveryMapProps = {
  /** Applied on mount and whenever its values change; the user can pan in between. */
  camera: MapCamera;
  markers?: MapMarkerDefinition[];
  routes?: MapRoute[];
  circle?: { center: Coordinate; radiusKm: number };
  /** Areas that other views cover, in dp. The camera centres on what remains. */
  insets?: { top: number; bottom: number };
  isInteractive?: boolean;
  /** Called when the user finishes panning or zooming. */
  onCenterChange?: (center: Coordinate) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

export type DeliveryMap = ComponentType<DeliveryMapProps>;
