import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radius, spacing } from '../../theme';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stack';

const MIN_OPACITY = 0.6;

type SkeletonProps = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
}: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

/** Pulses its Skeleton blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.pulse }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of cards that have a thumbnail and two lines. */
export function SkeletonList({
  rowCount = 4,
  thumbnailSize = 56,
}: {
  rowCount?: number;
  thumbnailSize?: number;
}) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <Skeleton width={thumbnailSize} height={thumbnailSize} borderRadius={radius.input} />
            <Column gap="sm" isFlexible>
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
  group: { gap: spacing.md },
});
