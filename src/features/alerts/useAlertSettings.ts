import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PermissionStatus } from '../../services/LocationService';
import { useServices } from '../../services/ServicesContext';

type AlertSettings = { permission: PermissionStatus; isBatteryRestricted: boolean };

/** A query, so that it is read again when the user returns from the system settings. */
export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const { notifier } = useServices();
  return useQuery({
    queryKey: ['alertSettings'],
    queryFn: async () => ({
      permission: await notifier.checkPermission(),
      isBatteryRestricted: await notifier.isBatteryOptimizationEnabled(),
    }),
  });
}
