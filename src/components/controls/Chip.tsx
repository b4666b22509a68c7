import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { SELECTION_TRANSITION } from './selectionTransition';

const IsInGroupContext = createContext(false);

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** 'checkbox' for a chip that toggles independently of its neighbours. */
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps) {
  const isInGroup = useContext(IsInGroupContext);
  const foreground = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.chip,
          isInGroup && styles.grouped,
          isSelected && styles.selected,
          SELECTION_TRANSITION,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text variant="label" weight={isSelected ? 'semiBold' : 'medium'} color={foreground}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

type ChipGroupProps = { accessibilityLabel: string; children: ReactNode };

/** A few chips that share the width and wrap. */
export function ChipGroup({ accessibilityLabel, children }: ChipGroupProps) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      <IsInGroupContext value>{children}</IsInGroupContext>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  // The chips of a group grow to share its width, so a low minimum keeps them on one line.
  grouped: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
