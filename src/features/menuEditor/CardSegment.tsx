import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components';
import { colors, radius, spacing } from '../../theme';

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card whose rows are separate cells of a recycling list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
