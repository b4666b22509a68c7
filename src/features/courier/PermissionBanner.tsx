import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useOpenAppSettings } from './locationPermissions';

export function PermissionBanner() {
  const { t } = useTranslation('courier');
  const openAppSettings = useOpenAppSettings();
  return (
    <Banner
      tone="error"
      icon="map-marker-off-outline"
      message={t('permission.banner')}
      action={{ label: t('permission.settings'), onPress: openAppSettings }}
    />
  );
}
