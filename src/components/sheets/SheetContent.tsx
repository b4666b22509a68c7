import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type ScrollViewInstance, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column, Row } from '../layout/Stack';
import { revealFocusedInput } from '../screen/revealFocusedInput';
import { SheetHandle } from './SheetHandle';

export type SheetContentProps = {
  /** Also the accessible name of the dialog. */
  title: string;
  /** Set when `children` draw the title themselves. */
  isTitleHidden?: boolean;
  subtitle?: string;
  /** A sentence below the title. */
  message?: string;
  titleStart?: ReactNode;
  titleEnd?: ReactNode;
  /** An edge-to-edge image in place of the handle. */
  cover?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Scrolled to once the sheet has opened. */
  initialScrollOffset?: number;
  children?: ReactNode;
};

type LayoutProps = {
  /** Includes the footer, which is drawn over the content. */
  paddingBottom: number;
  /** The library resets the scroll offset until the opening animation ends. */
  hasOpened: boolean;
};

export function SheetContent({
  title,
  isTitleHidden,
  subtitle,
  message,
  titleStart,
  titleEnd,
  cover,
  initialScrollOffset = 0,
  children,
  paddingBottom,
  hasOpened,
}: SheetContentProps & LayoutProps) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods & ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  useAnnouncement(title);

  const revealInput = () => revealFocusedInput(scrollViewRef.current, paddingBottom);
  const scrollToInitialOffset = useEffectEvent(() => {
    if (initialScrollOffset > 0) {
      scrollViewRef.current?.scrollTo({ y: initialScrollOffset, animated: !isMotionReduced });
    }
  });
  useEffect(() => {
    if (hasOpened) {
      scrollToInitialOffset();
    }
  }, [hasOpened]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealInput}
    >
      {cover ?? <SheetHandle />}
      <Column gap="lg" onFocus={revealInput} style={[styles.body, { paddingBottom }]}>
        {!isTitleHidden && (
          <Row gap="md">
            {titleStart}
            <Column isFlexible>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="bodySmall" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
              {message ? (
                <Text color="textSecondary" style={styles.message}>
                  {message}
                </Text>
              ) : null}
            </Column>
            {titleEnd}
          </Row>
        )}
        {children}
      </Column>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  message: { marginTop: spacing.xs },
});
