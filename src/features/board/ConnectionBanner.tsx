import { useTranslation } from 'react-i18next';

import { useConnectionState } from '../../api/realtimeHooks';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner, OfflineBanner } from '../../components';

export function ConnectionBanner({ hasRefetchFailed }: { hasRefetchFailed: boolean }) {
  const { t } = useTranslation('board');
  const isOnline = useIsOnline();
  const connectionState = useConnectionState();
  if (!isOnline || hasRefetchFailed) {
    const message = t(isOnline ? 'connection.unreachable' : 'connection.offline');
    return <OfflineBanner message={message} />;
  }
  return connectionState === 'disconnected' ? (
    <Banner tone="warning" icon="sync" message={t('connection.reconnecting')} />
  ) : null;
}
