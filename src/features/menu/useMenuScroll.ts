import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { MenuRow } from './menuRows';

/** Longer than an animated scroll, which passes over other categories on its way. */
const CHIP_SCROLL_DURATION_MS = 800;
const OFFSET_TOLERANCE = 2;

type MenuLayout = {
  rows: MenuRow[];
  /** The scroll offset at which the bar replaces the cover. */
  collapseOffset: number;
  barHeight: number;
  chipsHeight: number;
};

type MenuScroll = {
  listRef: RefObject<FlashListRef<MenuRow> | null>;
  isCollapsed: boolean;
  areChipsPinned: boolean;
  activeCategoryId: string | undefined;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToCategory: (categoryId: string) => void;
  scrollToItem: (itemId: string) => void;
};

/** Links the menu's scroll position to the collapsing bar and the category chips. */
export function useMenuScroll({
  rows,
  collapseOffset,
  barHeight,
  chipsHeight,
}: MenuLayout): MenuScroll {
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const chipPressTimeMs = useRef(-Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [areChipsPinned, setAreChipsPinned] = useState(false);
  const [activeCategoryId, setActiveCategoryId] = useState<string>();
  const pinnedHeight = barHeight + chipsHeight;

  function findCategoryId(menuOffset: number): string | undefined {
    return rows
      .filter(
        (row, index) =>
          row.type === 'category' && (listRef.current?.getLayout(index)?.y ?? 0) <= menuOffset,
      )
      .at(-1)?.id;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y + OFFSET_TOLERANCE;
    const menuOffset = offset + pinnedHeight - (listRef.current?.getFirstItemOffset() ?? 0);
    setIsCollapsed(offset > collapseOffset);
    setAreChipsPinned(menuOffset >= 0);
    if (Date.now() - chipPressTimeMs.current > CHIP_SCROLL_DURATION_MS) {
      // The last category may be too short to ever reach the chips.
      const isAtEnd =
        contentOffset.y > 0 && offset + layoutMeasurement.height >= contentSize.height;
      setActiveCategoryId(findCategoryId(isAtEnd ? Infinity : menuOffset));
    }
  }

  function scrollToRow(rowId: string, animated: boolean) {
    const index = rows.findIndex(row => row.id === rowId);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, animated, viewOffset: -pinnedHeight });
    }
  }

  function scrollToCategory(categoryId: string) {
    chipPressTimeMs.current = Date.now();
    setActiveCategoryId(categoryId);
    scrollToRow(categoryId, true);
  }

  return {
    listRef,
    isCollapsed,
    areChipsPinned,
    activeCategoryId: activeCategoryId ?? rows[0]?.id,
    handleScroll,
    scrollToCategory,
    scrollToItem: itemId => scrollToRow(itemId, false),
  };
}
