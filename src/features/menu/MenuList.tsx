import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Menu, MenuItemRead, RestaurantDetails } from '../../api/generated';
import { EmptyState, Text, useScreenPadding } from '../../components';
import { radius, spacing } from '../../theme';
import { CategoryChips } from './CategoryChips';
import { MenuItemRow } from './MenuItemRow';
import { buildMenuRows, type MenuRow } from './menuRows';
import { RestaurantBar } from './RestaurantBar';
import { COVER_HEIGHT, RestaurantOverview } from './RestaurantOverview';
import { useMenuScroll } from './useMenuScroll';

type MenuListProps = {
  restaurant: RestaurantDetails;
  menu: Menu;
  isOffline: boolean;
  /** The list opens at this item. */
  matchedItemId: string | undefined;
  onPressItem: (item: MenuItemRead) => void;
};

export function MenuList({
  restaurant,
  menu,
  isOffline,
  matchedItemId,
  onPressItem,
}: MenuListProps) {
  const { t } = useTranslation('restaurant');
  const { paddingBottom } = useScreenPadding();
  const rows = useMemo(() => buildMenuRows(menu), [menu]);
  const [barHeight, setBarHeight] = useState(0);
  const [chipsHeight, setChipsHeight] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const collapseOffset = COVER_HEIGHT - radius.sheet - barHeight;
  const scroll = useMenuScroll({ rows, collapseOffset, barHeight, chipsHeight });

  const isMeasured = isListLoaded && barHeight > 0 && chipsHeight > 0;
  const scrollToItem = useEffectEvent(scroll.scrollToItem);
  useEffect(() => {
    if (isMeasured && matchedItemId) {
      scrollToItem(matchedItemId);
    }
  }, [isMeasured, matchedItemId]);

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row }) =>
      row.type === 'category' ? (
        <Text role="heading" variant="title" style={styles.category}>
          {row.name}
        </Text>
      ) : (
        <MenuItemRow
          item={row.item}
          hasDivider={!row.isFirstInCategory}
          isHighlighted={row.id === matchedItemId}
          onPress={onPressItem}
        />
      ),
    [matchedItemId, onPressItem],
  );

  const chips = rows.length > 0 && (
    <CategoryChips
      categories={menu.categories}
      selectedId={scroll.activeCategoryId}
      onSelect={scroll.scrollToCategory}
    />
  );

  return (
    <View style={styles.container}>
      <View pointerEvents="box-none" style={styles.overlay}>
        <RestaurantBar
          restaurant={restaurant}
          isCollapsed={scroll.isCollapsed}
          hasTitle={scroll.isNameHidden}
          onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
        />
        {scroll.areChipsPinned && chips}
      </View>
      <FlashList
        ref={scroll.listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        onScroll={scroll.handleScroll}
        onLoad={() => setIsListLoaded(true)}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <RestaurantOverview restaurant={restaurant} isOffline={isOffline} />
            {/* Keeps its height while the chips are pinned, so that the rows do not move. */}
            <View
              style={{ minHeight: chipsHeight }}
              onLayout={event => setChipsHeight(event.nativeEvent.layout.height)}
            >
              {!scroll.areChipsPinned && chips}
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="book-open-outline"
            palette="saffron"
            title={t('emptyMenu.title')}
            message={t('emptyMenu.message')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  category: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
