import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, CenterPin, MapArea, MapPill } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { CurrentPositionButton } from './CurrentPositionButton';
import { LocalitySearchSheet } from './LocalitySearchSheet';

const MIN_MAP_HEIGHT = '40%';
const STREET_SPAN_KM = 0.5;
/** Leaves a margin around the circle. */
const SPAN_TO_RADIUS_RATIO = 3;
/** The zoom holds within a step, so that the circle visibly grows with its radius. */
const ZOOM_STEP_KM = 3;

type PinPickerProps = {
  /** Only this component moves the pin: remount it to start from another `value`. */
  value: Coordinate;
  onChange: (value: Coordinate) => void;
  onBack: () => void;
  hint?: string;
  /** Draws a circle around the pin and zooms to fit it. */
  radiusKm?: number;
};

/** A map that moves under a fixed pin, with locality search and "my position". Above a MapPanel. */
export function PinPicker({ value, onChange, onBack, hint, radiusKm }: PinPickerProps) {
  const { t } = useTranslation('location');
  const { DeliveryMap } = useServices();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const spanKm =
    radiusKm === undefined
      ? STREET_SPAN_KM
      : Math.ceil(radiusKm / ZOOM_STEP_KM) * ZOOM_STEP_KM * SPAN_TO_RADIUS_RATIO;
  // The camera does not follow `value`, because that would reset the user's zoom after each pan.
  const [camera, setCamera] = useState({ coordinate: value, spanKm, revision: 0 });

  if (camera.spanKm !== spanKm) {
    setCamera({ ...camera, coordinate: value, spanKm });
  }

  function movePin({ lat, lng }: Coordinate): void {
    setCamera({ coordinate: { lat, lng }, spanKm, revision: camera.revision + 1 });
    onChange({ lat, lng });
  }

  return (
    <MapArea
      minHeight={MIN_MAP_HEIGHT}
      topStart={<BackButton tone="surface" onPress={onBack} />}
      topEnd={
        <MapPill icon="magnify" label={t('search.open')} onPress={() => setIsSearchOpen(true)} />
      }
      bottomEnd={<CurrentPositionButton onFound={movePin} />}
    >
      <DeliveryMap
        camera={{ type: 'center', ...camera }}
        circle={radiusKm === undefined ? undefined : { center: value, radiusKm }}
        onCenterChange={onChange}
        accessibilityLabel={t('map')}
        style={StyleSheet.absoluteFill}
      />
      <CenterPin hint={hint} />
      <LocalitySearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={movePin}
      />
    </MapArea>
  );
}
