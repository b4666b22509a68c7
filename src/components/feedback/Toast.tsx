import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, shadows, spacing } from '../../theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 4000;

export function showToast(message: string, kind: 'success' | 'error' | 'info' = 'success'): void {
  showMessage({ message, type: kind === 'error' ? 'danger' : kind });
}

function Toast({ message: { message, type } }: MessageComponentProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: top + spacing.sm }]}>
      <Banner
        tone={type === 'danger' ? 'error' : 'inverse'}
        icon={type === 'success' ? 'check-circle-outline' : undefined}
        message={message}
        style={styles.toast}
      />
    </View>
  );
}

export function ToastHost() {
  return (
    <FlashMessage
      position="top"
      duration={TOAST_DURATION_MS}
      animationDuration={durationsMs.enter}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  toast: { minHeight: 48, boxShadow: shadows.floating },
});
