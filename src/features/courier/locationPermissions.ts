import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '../../components';
import { i18n } from '../../i18n';
import type { PermissionStatus } from '../../services/LocationService';
import { createPersistedStore } from '../../services/persistedStore';
import { useServices } from '../../services/ServicesContext';

type LocationPermissions = { whenInUse: PermissionStatus; always: PermissionStatus };

const PERMISSIONS_KEY = ['locationPermissions'];

/** Android reports the same status before the first prompt as after a refusal or a revocation. */
const useRefusalStore = createPersistedStore('locationRefusal', () => ({ wasRefused: false }));

export function recordRefusal(): void {
  useRefusalStore.setState({ wasRefused: true });
}

export function isAlwaysGranted({ whenInUse, always }: LocationPermissions): boolean {
  return whenInUse === 'granted' && always === 'granted';
}

/** A query, so that it is read again each time the app returns to the foreground. */
export function useLocationPermissions(isEnabled = true): UseQueryResult<LocationPermissions> {
  const { locationService } = useServices();
  return useQuery({
    queryKey: PERMISSIONS_KEY,
    queryFn: async () => ({
      whenInUse: await locationService.checkPermission('whenInUse'),
      always: await locationService.checkPermission('always'),
    }),
    enabled: isEnabled,
  });
}

/** True when "always" is missing by the user's choice, not merely because it was never requested. */
export function useIsAlwaysRefused(): boolean {
  const { data: permissions } = useLocationPermissions();
  const wasRefused = useRefusalStore(state => state.wasRefused);
  if (permissions === undefined || isAlwaysGranted(permissions)) {
    return false;
  }
  return wasRefused || permissions.whenInUse === 'blocked';
}

/** Both platforms grant "always" only after when-in-use. */
export function useRequestPermissions() {
  const { locationService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (): Promise<LocationPermissions> => {
      const whenInUse = await locationService.requestPermission('whenInUse');
      const always =
        whenInUse === 'granted' ? await locationService.requestPermission('always') : whenInUse;
      return { whenInUse, always };
    },
    onSuccess: permissions => {
      queryClient.setQueryData(PERMISSIONS_KEY, permissions);
      useRefusalStore.setState({ wasRefused: !isAlwaysGranted(permissions) });
    },
  });
}

export function useOpenAppSettings(): () => void {
  const { externalApps } = useServices();
  return () => {
    externalApps
      .openAppSettings()
      .catch(() => showToast(i18n.t('courier:permission.settingsFailed'), 'error'));
  };
}
