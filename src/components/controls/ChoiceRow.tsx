import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const INDICATORS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

type ChoiceIndicatorProps = { role: keyof typeof INDICATORS; isChecked: boolean };

export function ChoiceIndicator({ role, isChecked }: ChoiceIndicatorProps) {
  return (
    <Icon
      name={INDICATORS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}

type ChoiceRowProps = {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** Secondary text at the end, such as a price. */
  detail?: string;
  isDisabled?: boolean;
};

function ChoiceRow({
  role,
  label,
  isChecked,
  onPress,
  detail,
  isDisabled = false,
}: ChoiceRowProps & ChoiceIndicatorProps) {
  return (
    <Touchable
      role={role}
      aria-label={joinLabels(label, detail)}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ChoiceIndicator role={role} isChecked={isChecked} />
      <Text
        variant={isChecked ? 'label' : 'body'}
        color={isDisabled ? 'textSecondary' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </Text>
      {detail ? <Text color="textSecondary">{detail}</Text> : null}
    </Touchable>
  );
}

export function CheckboxRow(props: ChoiceRowProps) {
  return <ChoiceRow role="checkbox" {...props} />;
}

export function RadioRow(props: ChoiceRowProps) {
  return <ChoiceRow role="radio" {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
