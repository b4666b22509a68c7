import { useTranslation } from 'react-i18next';

import type { CourierRead } from '../../api/generated';
import { Banner } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { useAlertSettings } from '../alerts/useAlertSettings';
import { useIsAlwaysRefused } from './locationPermissions';
import { PermissionBanner } from './PermissionBanner';

/** The one message that matters most for the courier's availability. */
export function StatusBanner({ courier }: { courier: CourierRead }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const { notifier } = useServices();
  const isRefused = useIsAlwaysRefused();
  const { data: alertSettings } = useAlertSettings();
  const { online: isOnline, offlineReason } = courier;

  if (isRefused) {
    return <PermissionBanner />;
  }
  if (courier.isSuspended) {
    return <Banner tone="warning" message={t('availability.suspendedDuringDelivery')} />;
  }
  if (offlineReason === 'offers_expired' || offlineReason === 'position_stale') {
    return <Banner tone="warning" message={t(`availability.offlineReasons.${offlineReason}`)} />;
  }
  if (isOnline && !notifier.supportsForegroundService) {
    return <Banner icon="cellphone" message={t('availability.keepAppOpen')} />;
  }
  if (
    isOnline &&
    alertSettings &&
    (alertSettings.permission !== 'granted' || alertSettings.isBatteryRestricted)
  ) {
    const action = {
      label: t('availability.checkAlerts'),
      onPress: () => navigation.navigate('Alerts'),
    };
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message={t('availability.alertsLimited')}
        action={action}
      />
    );
  }
  return <Banner icon="shield-lock-outline" message={t('availability.privacy')} />;
}
