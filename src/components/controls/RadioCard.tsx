import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { ChoiceIndicator } from './ChoiceRow';

type RadioCardProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
};

export function RadioCard({ icon, title, subtitle, isChecked, onPress }: RadioCardProps) {
  return (
    <Touchable
      role="radio"
      aria-label={joinLabels(title, subtitle)}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.card, isChecked && styles.checked]}
    >
      <Icon name={icon} size={26} color={isChecked ? 'primaryText' : 'textSecondary'} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <ChoiceIndicator role="radio" isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  checked: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
});
