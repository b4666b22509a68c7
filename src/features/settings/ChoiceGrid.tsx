import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components';
import { colors, radius, sizes, spacing } from '../../theme';

type GridChoice = {
  value: string;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

type ChoiceGridProps = {
  accessibilityLabel: string;
  choices: GridChoice[];
  value: string;
  onChange: (value: string) => void;
  columnCount: number;
  /** Empty cells before the first choice. */
  leadingCellCount?: number;
};

export function ChoiceGrid({
  accessibilityLabel,
  choices,
  value,
  onChange,
  columnCount,
  leadingCellCount = 0,
}: ChoiceGridProps) {
  // Rounded down, because a sum just above 100% would wrap the last column.
  const cellPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      <View style={{ width: `${cellPercent * leadingCellCount}%` }} />
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const unselectedColor = choice.isDisabled ? 'textSecondary' : 'textPrimary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.accessibilityLabel ?? choice.label}
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={[styles.cell, { width: `${cellPercent}%` }]}
          >
            <View
              style={[
                styles.pill,
                !choice.isDisabled && styles.enabled,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="label"
                weight={choice.isDisabled ? 'regular' : 'medium'}
                color={isSelected ? 'textInverse' : unselectedColor}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  cell: { minHeight: sizes.touchTarget, padding: spacing.xxs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  enabled: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primary },
});
