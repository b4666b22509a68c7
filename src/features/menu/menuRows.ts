import type { Menu, MenuItemRead } from '../../api/generated';

export type MenuRow =
  | { type: 'category'; id: string; name: string }
  | { type: 'item'; id: string; item: MenuItemRead; isFirstInCategory: boolean };

export function buildMenuRows(menu: Menu): MenuRow[] {
  return menu.categories.flatMap(({ id, name, items }): MenuRow[] => [
    { type: 'category', id, name },
    ...items.map((item, index): MenuRow => ({
      type: 'item',
      id: item.id,
      item,
      isFirstInCategory: index === 0,
    })),
  ]);
}
