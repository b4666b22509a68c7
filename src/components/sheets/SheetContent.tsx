import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column, Row } from '../layout/Stack';
import { SheetHandle } from './SheetHandle';

export type SheetContentProps = {
  /** Also the accessible name of the dialog. */
  title: string;
  /** Set when `children` draw the title themselves. */
  isTitleHidden?: boolean;
  subtitle?: string;
  titleStart?: ReactNode;
  titleEnd?: ReactNode;
  /** An edge-to-edge image in place of the handle. */
  cover?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetContent({
  title,
  isTitleHidden,
  subtitle,
  titleStart,
  titleEnd,
  cover,
  children,
  paddingBottom,
}: SheetContentProps & { paddingBottom: number }) {
  useAnnouncement(title);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      {cover ?? <SheetHandle />}
      <Column gap="lg" style={[styles.body, { paddingBottom }]}>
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
});
