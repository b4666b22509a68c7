import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MenuRow } from './menuRows';

/** Longer than an animated scroll, which passes over other categories on its way. */
const JUMP_DURATION_MS = 800;
const OFFSET_TOLERANCE = 2;
/** From the top of the overview panel to the end of the name's first line. */
const NAME_HEIGHT = 48;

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
  isNameHidden: boolean;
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
  const isMotionReduced = useReducedMotion();
  const jumpTimeMs = useRef(-Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [areChipsPinned, setAreChipsPinned] = useState(false);
  const [activeCategoryId, setActiveCategoryId] = useState<string>();
  const pinnedHeight = barHeight + chipsHeight;

  function selectLastCategory(isReached: (rowIndex: number) => boolean) {
    const categories = rows.filter((row, index) => row.type === 'category' && isReached(index));
    setActiveCategoryId(categories.at(-1)?.id);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y + OFFSET_TOLERANCE;
    const menuOffset = offset + pinnedHeight - (listRef.current?.getFirstItemOffset() ?? 0);
    setIsCollapsed(offset > collapseOffset);
    setIsNameHidden(offset > collapseOffset + NAME_HEIGHT);
    setAreChipsPinned(menuOffset >= 0);
    if (Date.now() - jumpTimeMs.current > JUMP_DURATION_MS) {
      // The last category may be too short to ever reach the chips.
      const isAtEnd = menuOffset >= 0 && offset + layoutMeasurement.height >= contentSize.height;
      selectLastCategory(
        index => isAtEnd || (listRef.current?.getLayout(index)?.y ?? 0) <= menuOffset,
      );
    }
  }

  function scrollToRow(rowId: string, animated: boolean) {
    const index = rows.findIndex(row => row.id === rowId);
    if (index >= 0) {
      jumpTimeMs.current = Date.now();
      selectLastCategory(rowIndex => rowIndex <= index);
      void listRef.current?.scrollToIndex({ index, animated, viewOffset: -pinnedHeight });
    }
  }

  return {
    listRef,
    isCollapsed,
    isNameHidden,
    areChipsPinned,
    activeCategoryId: activeCategoryId ?? rows[0]?.id,
    handleScroll,
    scrollToCategory: categoryId => scrollToRow(categoryId, !isMotionReduced),
    scrollToItem: itemId => scrollToRow(itemId, false),
  };
}
