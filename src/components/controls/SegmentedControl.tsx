import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, maxFontScales, radius, shadows, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useHasLargeText } from '../screen/useHasLargeText';
import { SELECTION_TRANSITION } from './selectionTransition';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  // Enlarged labels take the icons' space, then a second row, instead of breaking inside a word.
  const hasLargeText = useHasLargeText();
  return (
    <View role="tablist" style={[styles.track, hasLargeText && styles.wrapping]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Animated.View
              style={[styles.segment, isSelected && styles.thumb, SELECTION_TRANSITION]}
            >
              {option.icon && !hasLargeText && <Icon name={option.icon} color={foreground} />}
              <Text
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={foreground}
                align="center"
                maxFontSizeMultiplier={maxFontScales.button}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Animated.View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.divider,
  },
  wrapping: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  thumb: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
