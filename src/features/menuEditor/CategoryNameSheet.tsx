import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MenuCategoryRead } from '../../api/generated';
import { FormTextField, type SheetProps } from '../../components';
import { FormSheet } from '../myRestaurant/FormSheet';
import { MAX_NAME_LENGTH, useFieldSchemas } from '../myRestaurant/useFieldSchemas';
import { useSaveCategory } from './menuQueries';

type CategoryNameSheetProps = SheetProps & {
  restaurantId: string;
  /** Null creates a category. */
  category: MenuCategoryRead | null;
};

export function CategoryNameSheet({
  restaurantId,
  category,
  ...sheetProps
}: CategoryNameSheetProps) {
  const { t } = useTranslation('menuEditor');
  const save = useSaveCategory(restaurantId, category?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: useFieldSchemas().name })),
    defaultValues: { name: category?.name ?? '' },
  });
  const saveCategory = handleSubmit(body => save.mutate(body, { onSuccess: sheetProps.onClose }));

  return (
    <FormSheet
      {...sheetProps}
      title={t(category ? 'category.rename' : 'category.newTitle')}
      isDirty={formState.isDirty}
      mutation={save}
      onSave={saveCategory}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('category.name')}
        placeholder={t('category.placeholder')}
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={save.isPending ? undefined : () => saveCategory()}
      />
    </FormSheet>
  );
}
