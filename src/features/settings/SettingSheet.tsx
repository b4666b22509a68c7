import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, type SheetProps, type TextField } from '../../components';
import { FormSheet } from '../myRestaurant/FormSheet';
import { useUpdateRestaurantSettings } from '../myRestaurant/myRestaurantQueries';

export type TypedSetting = {
  name: 'minOrderMad' | 'avgPrepMin' | 'phone';
  displayText: string;
  inputText: string;
  schema: z.ZodType<number | string, string>;
  fieldProps: Pick<ComponentProps<typeof TextField>, 'keyboardType' | 'prefix' | 'suffix'>;
};

type SettingSheetProps = SheetProps & { restaurantId: string; setting: TypedSetting };

export function SettingSheet({ restaurantId, setting, ...sheetProps }: SettingSheetProps) {
  const { t } = useTranslation('settings');
  const update = useUpdateRestaurantSettings(restaurantId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: setting.schema })),
    defaultValues: { value: setting.inputText },
  });
  const saveSetting = handleSubmit(({ value }) =>
    update.mutate({ [setting.name]: value }, { onSuccess: sheetProps.onClose }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t(`${setting.name}.title`)}
      isDirty={formState.isDirty}
      mutation={update}
      onSave={saveSetting}
    >
      <FormTextField
        {...setting.fieldProps}
        control={control}
        name="value"
        label={t(`${setting.name}.label`)}
        hint={t(`${setting.name}.hint`)}
        selectTextOnFocus
        onSubmitEditing={() => saveSetting()}
      />
    </FormSheet>
  );
}
