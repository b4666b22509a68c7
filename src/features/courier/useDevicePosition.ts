import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { useLocationPermissions } from './locationPermissions';

const DEVICE_POSITION_KEY = ['devicePosition'];

/** For the driver's own map: one fix, then the tracker's. Null without permission or a fix. */
export function useDevicePosition(): Coordinate | null {
  const { locationService, locationTracker } = useServices();
  const queryClient = useQueryClient();
  const isPermitted = useLocationPermissions().data?.whenInUse === 'granted';
  const { data: position } = useQuery({
    queryKey: DEVICE_POSITION_KEY,
    queryFn: () => locationService.getCurrentPosition(),
    enabled: isPermitted,
  });
  useEffect(
    () =>
      locationTracker.addFixListener(({ lat, lng }) =>
        queryClient.setQueryData(DEVICE_POSITION_KEY, { lat, lng }),
      ),
    [locationTracker, queryClient],
  );
  return isPermitted ? (position ?? null) : null;
}
