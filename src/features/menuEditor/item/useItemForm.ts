import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MenuItemRead, MenuItemUpdate, MenuOption } from '../../../api/generated';
import { useFormat } from '../../../lib/useFormat';
import { useFieldSchemas } from '../../myRestaurant/useFieldSchemas';

export function useItemForm(item: MenuItemRead | undefined, initialCategoryId: string) {
  const { t } = useTranslation('menuEditor');
  const format = useFormat();
  const schemas = useFieldSchemas();
  const schema = z.object({
    name: schemas.name,
    description: z.string().trim(),
    priceMad: schemas.price,
    categoryId: z.string().min(1, t('category.required')),
    options: z.custom<MenuOption[]>(),
    available: z.boolean(),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: item?.name ?? '',
      description: item?.description ?? '',
      priceMad: item ? format.amountInput(item.priceMad) : '',
      categoryId: item?.categoryId ?? initialCategoryId,
      options: item?.options ?? [],
      available: item?.available ?? true,
    },
  });
}

export type ItemFormControl = ReturnType<typeof useItemForm>['control'];

/** The fields that differ from `item`. Sending the others would undo a colleague's edit. */
export function getItemChanges(values: MenuItemUpdate, item?: MenuItemRead): MenuItemUpdate {
  const savedValues: Record<string, unknown> = { ...item };
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[field]),
    ),
  );
}
