import NativeSheet, { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, opacities, radius, spacing } from '../../theme';
import { getBottomPadding } from '../screen/useBottomInset';
import { TouchBlocker } from '../base/TouchBlocker';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useIsTopSheet } from './SheetProvider';

const ANIMATION = { duration: durationsMs.enter, easing: Easing.out(Easing.cubic) };

// The library takes a footer component type; a new type on each render would remount the footer.
const FooterContext = createContext<ReactNode>(null);

function PinnedFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

type SheetSurfaceProps = { isOpen: boolean; onClose: () => void; content: SheetContentProps };

export function SheetSurface({ isOpen, onClose, content }: SheetSurfaceProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<NativeSheet>(null);
  const isTopSheet = useIsTopSheet(isOpen);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, opacities.scrim], 'clamp'),
  }));

  useEffect(() => {
    if (!isOpen) {
      sheet.current?.forceClose();
    } else if (swipeCloseCount > 0) {
      // The caller kept `isOpen` after a swipe, for example to ask about unsaved text.
      sheet.current?.expand();
    }
  }, [isOpen, swipeCloseCount]);

  // Android calls the newest listener first, so a render must not register this one again.
  const requestClose = useEffectEvent(() => onClose());
  useEffect(() => {
    if (!isTopSheet) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopSheet]);

  function handleSwipeClose() {
    if (isOpen) {
      onClose();
      setSwipeCloseCount(count => count + 1);
    }
  }

  const paddingBottom = getBottomPadding(insets.bottom);
  const footer = content.footer ? (
    <View
      style={[styles.footer, { paddingBottom }]}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {content.footer}
    </View>
  ) : null;

  return (
    <View
      role="dialog"
      aria-label={content.title}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <FooterContext value={footer}>
        <NativeSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.xl}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          handleComponent={null}
          backgroundComponent={null}
          footerComponent={PinnedFooter}
          onChange={() => setHasOpened(true)}
          onClose={handleSwipeClose}
          style={styles.sheet}
        >
          <SheetContent
            {...content}
            hasOpened={hasOpened}
            paddingBottom={footer ? footerHeight + spacing.xs : paddingBottom}
          />
        </NativeSheet>
      </FooterContext>
      {/* The second tap of a double tap must reach neither the closing sheet nor the screen. */}
      {!isOpen && <TouchBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.surfaceInverse },
  sheet: {
    overflow: 'hidden',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
});
