import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { getBrowsingLocation, setBrowsingLocation } from '../location/browsingLocationStore';
import { type PositionFailure, useCurrentPosition } from '../location/useCurrentPosition';

/** About 100 m. A smaller move is the noise of a fix, and is not worth reloading the list. */
const MIN_MOVE_DEGREES = 0.001;

function hasMoved(from: Coordinate, to: Coordinate): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) >= MIN_MOVE_DEGREES;
}

/**
 * Keeps the browsing location on the phone's position, at launch and on each return to the app,
 * unless the customer has chosen a locality. Returns why the last attempt failed.
 */
export function useDeviceLocation(): PositionFailure | null {
  const { locationService } = useServices();
  const { requestPosition, isLocating } = useCurrentPosition();
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  const refreshLocation = useEffectEvent(async (shouldPrompt: boolean) => {
    // The permission prompt itself leaves the app and returns to it.
    if (isLocating || getBrowsingLocation()?.source === 'manual') {
      return;
    }
    if (!shouldPrompt && (await locationService.checkPermission('whenInUse')) !== 'granted') {
      return;
    }
    const result = await requestPosition();
    if (result.status !== 'found') {
      setFailure(result.status);
      return;
    }
    const { coordinate, locality } = result;
    const previous = getBrowsingLocation();
    if (!previous || (previous.source === 'device' && hasMoved(previous.coordinate, coordinate))) {
      setBrowsingLocation({ coordinate, locality, source: 'device' });
    }
  });

  useEffect(() => {
    void refreshLocation(getBrowsingLocation() === null);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refreshLocation(false);
      }
    });
    return () => subscription.remove();
  }, []);

  return failure;
}
