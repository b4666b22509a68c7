import { useTranslation } from 'react-i18next';

import { useConnectionState } from '../../api/realtimeHooks';
import { useIsOnline } from '../../api/useIsOnline';
import { OfflineBanner } from '../../components';

/** Renders nothing while the socket is open, or opening for the first time. */
export function ConnectionBanner() {
  const { t } = useTranslation('courier');
  const isOnline = useIsOnline();
  const connectionState = useConnectionState();
  if (!isOnline) {
    return <OfflineBanner />;
  }
  return connectionState === 'disconnected' ? <OfflineBanner message={t('reconnecting')} /> : null;
}
