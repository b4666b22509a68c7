import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  LeaveGuard,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  showToast,
} from '../../../components';
import { isolateText } from '../../../i18n';
import { type ScreenProps, useAppNavigation } from '../../../lib/navigation';
import { RemovalSheet } from '../../myRestaurant/RemovalSheet';
import { SaveFooter } from '../../myRestaurant/SaveFooter';
import { useGoBackWhen } from '../../myRestaurant/useGoBackWhen';
import { type LoadedMenu, MenuLoader } from '../MenuLoader';
import { useDeleteItem, useSaveItem } from '../menuQueries';
import { ItemFields } from './ItemFields';
import { PhotoField } from './PhotoField';
import { getItemChanges, useItemForm } from './useItemForm';
import { useItemPhoto } from './useItemPhoto';

type ItemEditorProps = LoadedMenu & { title: string; itemId?: string; categoryId?: string };

function ItemEditor({ title, restaurantId, categories, itemId, categoryId }: ItemEditorProps) {
  const { t } = useTranslation('menuEditor');
  const navigation = useAppNavigation();
  // The form starts from a snapshot, so that a refetch never overwrites typed text.
  const [item] = useState(() =>
    categories.flatMap(category => category.items).find(({ id }) => id === itemId),
  );
  const onlyCategoryId = categories.length === 1 ? categories[0]?.id : undefined;
  const { control, formState, handleSubmit } = useItemForm(
    item,
    categoryId ?? onlyCategoryId ?? '',
  );
  const photo = useItemPhoto(restaurantId, item?.photoUrl ?? null);
  const save = useSaveItem(restaurantId, itemId);
  const removal = useDeleteItem(restaurantId);
  const [isRemoving, setIsRemoving] = useState(false);
  const isUploading = photo.uploadProgress !== null;
  const isDirty = formState.isDirty || isUploading || photo.photoId !== undefined;
  const isDone = save.isSuccess || removal.isSuccess;
  useGoBackWhen(isDone);

  const saveItem = handleSubmit(formValues => {
    const values = { ...formValues, photoId: photo.photoId };
    save.mutate(
      { values, changes: getItemChanges(values, item) },
      { onSuccess: () => showToast(t('item.saved'), 'success') },
    );
  });

  return (
    <Screen background="surface">
      <ScreenHeader
        title={title}
        onBack={navigation.goBack}
        end={
          item && (
            <IconButton
              icon="trash-can-outline"
              tone="error"
              accessibilityLabel={t('item.delete')}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      <ScreenContent>
        <PhotoField photo={photo} itemName={item?.name ?? ''} />
        <ItemFields control={control} categories={categories} />
      </ScreenContent>
      <ScreenFooter>
        <SaveFooter
          mutation={save}
          saveLabel={isUploading ? t('photo.uploading') : undefined}
          isSaveDisabled={isUploading}
          onSave={saveItem}
        />
      </ScreenFooter>
      {item && (
        <RemovalSheet
          isOpen={isRemoving}
          onClose={() => setIsRemoving(false)}
          title={t('deleteTitle', { name: isolateText(item.name) })}
          message={t('item.deleteMessage')}
          mutation={removal}
          variables={item.id}
        />
      )}
      <LeaveGuard hasUnsavedChanges={isDirty && !isDone} />
    </Screen>
  );
}

export function MenuItemScreen({ navigation, route }: ScreenProps<'MenuItem'>) {
  const { t } = useTranslation('menuEditor');
  const title = t(route.params?.itemId ? 'item.editTitle' : 'item.newTitle');
  return (
    <MenuLoader title={title} onBack={navigation.goBack}>
      {menu => <ItemEditor {...menu} {...route.params} title={title} />}
    </MenuLoader>
  );
}
