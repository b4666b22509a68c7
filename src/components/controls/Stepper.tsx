import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../../theme';
import { Text } from '../base/Text';
import { IconButton } from './IconButton';

type StepperProps = {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Replaces the bare number, as in "10 DH". */
  valueText?: string;
  size?: 'regular' | 'large';
  /** Turns the minus button into a delete button at `min`. */
  onRemove?: () => void;
};

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText,
  size = 'regular',
  onRemove,
}: StepperProps) {
  const { t } = useTranslation();
  const isLarge = size === 'large';
  const buttonProps = { tone: 'plain', color: 'primaryText', size: isLarge ? 44 : 36 } as const;

  return (
    <View style={[styles.stepper, isLarge && styles.large]}>
      {onRemove && value <= min ? (
        <IconButton
          {...buttonProps}
          icon="trash-can-outline"
          accessibilityLabel={t('stepper.remove', { label })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          {...buttonProps}
          icon="minus"
          accessibilityLabel={t('stepper.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
      )}
      <Text
        aria-live="polite"
        variant={isLarge ? 'subtitle' : 'label'}
        align="center"
        style={[styles.value, valueText !== undefined && styles.valueWithUnit]}
      >
        {valueText ?? value}
      </Text>
      <IconButton
        {...buttonProps}
        icon="plus"
        accessibilityLabel={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
  large: { minHeight: sizes.control },
  value: { minWidth: 28 },
  valueWithUnit: { minWidth: 60 },
});
