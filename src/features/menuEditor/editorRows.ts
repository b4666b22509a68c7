import type { MenuCategoryRead, MenuItemRead } from '../../api/generated';
import { foldName } from '../../services/geocode/foldName';

export type EditorRow =
  | { type: 'category' | 'emptyCategory'; key: string; category: MenuCategoryRead }
  | { type: 'item'; key: string; item: MenuItemRead; isFirst: boolean; isLast: boolean };

/** Flattens the menu for a recycling list. A `searchText` hides the categories without a match. */
export function buildEditorRows(categories: MenuCategoryRead[], searchText: string): EditorRow[] {
  const query = foldName(searchText).join(' ');
  return categories.flatMap((category): EditorRow[] => {
    const header: EditorRow = { type: 'category', key: category.id, category };
    const items = query
      ? category.items.filter(item => foldName(item.name).join(' ').includes(query))
      : category.items;
    if (items.length === 0) {
      return query
        ? []
        : [header, { type: 'emptyCategory', key: `${category.id}-empty`, category }];
    }
    const itemRows = items.map((item, index): EditorRow => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return [header, ...itemRows];
  });
}
