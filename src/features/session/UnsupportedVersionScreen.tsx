import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { BlockingScreen } from './BlockingScreen';
import { showErrorToast } from './showErrorToast';

export function UnsupportedVersionScreen() {
  const { t } = useTranslation('shell');
  const { externalApps } = useServices();
  return (
    <BlockingScreen
      icon="cellphone-arrow-down"
      palette="saffron"
      title={t('unsupportedVersion.title')}
      message={t('unsupportedVersion.message')}
      action={{
        label: t('unsupportedVersion.action'),
        onPress: () => externalApps.openAppStore().catch(showErrorToast),
      }}
    />
  );
}
