import { type ComponentRef, type ReactNode, useMemo, useRef, useState } from 'react';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { revealFocusedInput } from '../screen/revealFocusedInput';
import { ScreenFooter } from '../screen/ScreenFooter';
import { getBottomPadding, useBottomInset } from '../screen/useBottomInset';
import { SheetHandle } from '../sheets/SheetHandle';

const SWIPE_DISTANCE = 16;

type MapPanelProps = {
  children: ReactNode;
  /** Stays visible when the content scrolls. */
  footer?: ReactNode;
  /** Revealed by a press on its label or by a swipe up. */
  details?: { label: string; content: ReactNode };
};

/** The persistent panel under a MapArea. It is as tall as its content, then scrolls. */
export function MapPanel({ children, footer, details }: MapPanelProps) {
  const bottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(false);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => (isExpanded ? dy : -dy) > SWIPE_DISTANCE,
        onPanResponderGrant: () => setIsExpanded(!isExpanded),
        onShouldBlockNativeResponder: () => false,
      }),
    [isExpanded],
  );
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const toggleOffsetRef = useRef(0);
  const isScrollPendingRef = useRef(true);

  /** On a small screen, the expanded details start below the visible area. */
  function scrollToDetailsOnce() {
    if (isExpanded && isScrollPendingRef.current) {
      scrollViewRef.current?.scrollTo({ y: toggleOffsetRef.current });
    }
    isScrollPendingRef.current = !isExpanded;
  }

  const paddingBottom = footer ? spacing.xs : getBottomPadding(bottomInset);

  return (
    <View style={styles.panel} {...(details && swipe.panHandlers)}>
      <SheetHandle />
      <ScrollView
        ref={scrollViewRef}
        onLayout={() => revealFocusedInput(scrollViewRef.current)}
        onContentSizeChange={scrollToDetailsOnce}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
        {details && (
          <Touchable
            aria-label={details.label}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            onLayout={({ nativeEvent }) => {
              toggleOffsetRef.current = nativeEvent.layout.y;
            }}
            style={styles.toggle}
          >
            <Text variant="label">{details.label}</Text>
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-up'}
              size={22}
              color="textSecondary"
            />
          </Touchable>
        )}
        {isExpanded && details?.content}
      </ScrollView>
      {footer ? <ScreenFooter isFlat>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
