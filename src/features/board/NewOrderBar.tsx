import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { colors, sizes, spacing } from '../../theme';

type NewOrderBarProps = { orderCount: number; bottomInset: number; onPress: () => void };

/** Replaces the tab badge on a screen that covers the tabs. */
export function NewOrderBar({ orderCount, bottomInset, onPress }: NewOrderBarProps) {
  const { t } = useTranslation('board');
  const label = t('newOrderCount', { count: orderCount });
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.bar, { paddingBottom: spacing.md + bottomInset }]}
    >
      <Icon name="bell-ring-outline" size={24} color="textInverse" />
      <Text variant="subtitle" color="textInverse" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={24} color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surfaceInverse,
  },
  label: { flex: 1 },
});
