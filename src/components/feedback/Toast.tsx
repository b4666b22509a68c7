import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  FlashMessageTransition,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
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
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      duration={TOAST_DURATION_MS}
      animationDuration={durationsMs.enter}
      // The library's 'center' transition is a fade without movement.
      transitionConfig={progress =>
        FlashMessageTransition(progress, isMotionReduced ? 'center' : 'top')
      }
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  toast: { minHeight: 48, boxShadow: shadows.floating },
});
