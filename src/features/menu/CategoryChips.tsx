import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuCategoryRead } from '../../api/generated';
import { Chip, ChipRow } from '../../components';
import { colors, spacing } from '../../theme';

type CategoryChipsProps = {
  categories: MenuCategoryRead[];
  selectedId: string | undefined;
  onSelect: (categoryId: string) => void;
};

export function CategoryChips({ categories, selectedId, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation('restaurant');
  return (
    <View role="radiogroup" aria-label={t('categories')} style={styles.bar}>
      <ChipRow centeredIndex={categories.findIndex(({ id }) => id === selectedId)}>
        {categories.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs + spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
