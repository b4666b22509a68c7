import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewInstance,
  StatusBar,
  StyleSheet,
} from 'react-native';

import { colors, spacing } from '../../theme';
import { revealFocusedInput } from './revealFocusedInput';
import { useBottomInset } from './useBottomInset';

type ScreenProps = { children: ReactNode; background?: 'background' | 'surface' };

/** Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */
export function Screen({ children, background = 'background' }: ScreenProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The screen margin and the bottom safe area, for the `contentContainerStyle` of a list. */
export function useScreenPadding(): { padding: number; paddingBottom: number } {
  return { padding: spacing.lg, paddingBottom: spacing.lg + useBottomInset() };
}

export function ScreenContent({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const padding = useScreenPadding();
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={() => revealFocusedInput(scrollViewRef.current)}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...props}
    />
  );
}

/** White status bar icons while the screen is focused, over the gradient or a cover. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
