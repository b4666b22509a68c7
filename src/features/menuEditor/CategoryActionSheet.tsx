import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuCategoryRead } from '../../api/generated';
import { ActionSheet, type SheetProps } from '../../components';
import { isolateText } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { RemovalSheet } from '../myRestaurant/RemovalSheet';
import type { LoadedMenu } from './MenuLoader';
import { useDeleteCategory } from './menuQueries';

type CategoryActionSheetProps = SheetProps &
  LoadedMenu & { category: MenuCategoryRead; onRename: (category: MenuCategoryRead) => void };

export function CategoryActionSheet({
  restaurantId,
  categories,
  category,
  onRename,
  ...sheetProps
}: CategoryActionSheetProps) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const navigation = useAppNavigation();
  const removal = useDeleteCategory(restaurantId);
  const [isRemoving, setIsRemoving] = useState(false);
  const { id: categoryId, name, items } = category;

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        subtitle={t('common:itemCount', { count: items.length })}
        actions={[
          {
            label: t('item.add'),
            icon: 'plus',
            onPress: () => navigation.navigate('MenuItem', { categoryId }),
          },
          {
            label: t('category.rename'),
            icon: 'pencil-outline',
            onPress: () => onRename(category),
          },
          {
            label: t('sort.items'),
            icon: 'swap-vertical',
            isHidden: items.length < 2,
            onPress: () => navigation.navigate('MenuSort', { categoryId }),
          },
          {
            label: t('sort.categories'),
            icon: 'format-list-numbered',
            isHidden: categories.length < 2,
            onPress: () => navigation.navigate('MenuSort'),
          },
          {
            label: t('category.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsRemoving(true),
          },
        ]}
      />
      <RemovalSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('deleteTitle', { name: isolateText(name) })}
        message={items.length > 0 ? t('category.deleteMessage') : undefined}
        mutation={removal}
        variables={categoryId}
      />
    </>
  );
}
