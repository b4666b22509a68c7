import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuCategoryRead } from '../../api/generated';
import { EmptyState, IconButton, ListRow, SectionHeader } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { sizes, spacing } from '../../theme';
import { showErrorToast } from '../session/showErrorToast';
import { CardSegment } from './CardSegment';
import { EditorItemRow } from './EditorItemRow';
import { buildEditorRows, type EditorRow } from './editorRows';
import type { LoadedMenu } from './MenuLoader';
import { usePendingAvailability, useSetAvailability } from './menuQueries';

type EditorListProps = LoadedMenu & {
  searchText: string;
  onCategoryPress: (category: MenuCategoryRead) => void;
};

export function EditorList({
  restaurantId,
  categories,
  searchText,
  onCategoryPress,
}: EditorListProps) {
  const { t } = useTranslation('menuEditor');
  const navigation = useAppNavigation();
  const rows = useMemo(() => buildEditorRows(categories, searchText), [categories, searchText]);
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const pendingAvailability = usePendingAvailability();
  const { mutateAsync } = useSetAvailability(restaurantId);
  // The callbacks of `mutate` would report only the last of several quick presses.
  const setAvailability = useCallback(
    (itemId: string, available: boolean) =>
      void mutateAsync({ itemId, available }).catch(showErrorToast),
    [mutateAsync],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function renderRow({ item: row }: { item: EditorRow }) {
    if (row.type === 'item') {
      return (
        <EditorItemRow
          item={row.item}
          isAvailable={pendingAvailability.get(row.item.id) ?? row.item.available}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onAvailabilityChange={setAvailability}
        />
      );
    }
    const { category } = row;
    return row.type === 'category' ? (
      <View style={styles.categoryHeader}>
        <SectionHeader
          title={category.name}
          end={
            <IconButton
              icon="dots-horizontal"
              tone="plain"
              accessibilityLabel={t('category.actions', { name: category.name })}
              onPress={() => onCategoryPress(category)}
            />
          }
        />
      </View>
    ) : (
      <CardSegment isFirst isLast>
        <ListRow
          icon="plus"
          title={t('category.addFirstItem')}
          subtitle={t('category.hidden')}
          onPress={() => navigation.navigate('MenuItem', { categoryId: category.id })}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('noResults.title')} message={t('noResults.message')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last row clear of the floating button.
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.control + spacing.xxl },
  categoryHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
