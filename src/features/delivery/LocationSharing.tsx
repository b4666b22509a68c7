import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Banner } from '../../components';
import { useCourier } from '../courier/courierState';
import {
  useIsAlwaysRefused,
  useLocationPermissions,
  useOpenAppSettings,
  useRequestPermissions,
} from '../courier/locationPermissions';
import { PermissionSheet } from '../courier/PermissionSheet';
import { useGoOnline } from '../courier/useGoOnline';
import { useHasTrackerFailed } from './useDeliveryTracker';

type SharingProblem = 'offline' | 'permission' | 'failure';

/** Why the driver's position is not shared for `order`, or null while it is. */
export function useSharingProblem(order: OrderRead): SharingProblem | null {
  const courier = useCourier();
  const { data: permissions } = useLocationPermissions();
  const hasTrackerFailed = useHasTrackerFailed();
  if (order.dispatch === 'platform' && courier?.online === false) {
    return 'offline';
  }
  if (permissions && permissions.whenInUse !== 'granted') {
    return 'permission';
  }
  return hasTrackerFailed ? 'failure' : null;
}

export function SharingBanner({ problem }: { problem: SharingProblem }) {
  const { t } = useTranslation(['delivery', 'courier']);
  const { goOnline, permissionSheetProps } = useGoOnline();
  const isRefused = useIsAlwaysRefused();
  const request = useRequestPermissions();
  const settingsAction = { label: t('courier:permission.settings'), onPress: useOpenAppSettings() };
  const actions = {
    offline: { label: t('sharing.goOnline'), onPress: goOnline },
    permission: isRefused
      ? settingsAction
      : { label: t('sharing.allow'), onPress: () => request.mutate() },
    failure: settingsAction,
  };
  return (
    <>
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        message={t(`sharing.${problem}`)}
        action={actions[problem]}
      />
      <PermissionSheet {...permissionSheetProps} />
    </>
  );
}
