import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConnectionState } from '../../api/realtimeHooks';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner, OfflineBanner } from '../../components';
import { spacing } from '../../theme';

export function ConnectionBanner({ hasRefetchFailed }: { hasRefetchFailed: boolean }) {
  const { t } = useTranslation('board');
  const isOnline = useIsOnline();
  const connectionState = useConnectionState();
  if (!isOnline || hasRefetchFailed) {
    const message = t(isOnline ? 'connection.unreachable' : 'connection.offline');
    return <OfflineBanner message={message} style={styles.banner} />;
  }
  return connectionState === 'disconnected' ? (
    <Banner
      tone="warning"
      icon="sync"
      message={t('connection.reconnecting')}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
