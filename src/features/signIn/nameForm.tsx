import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components';

const MAX_NAME_LENGTH = 80;

type NameValues = { name: string };

export function useNameForm(name: string): UseFormReturn<NameValues> {
  const { t } = useTranslation('errors');
  return useForm({
    values: { name },
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('name_required')) })),
  });
}

type NameFieldProps = { control: Control<NameValues>; autoFocus?: boolean; onSubmit: () => void };

export function NameField({ control, autoFocus, onSubmit }: NameFieldProps) {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('name.label')}
      autoCapitalize="words"
      autoComplete="name"
      autoFocus={autoFocus}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
