import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AddressRead } from '../../api/generated';
import { getLabelKind, LABEL_KINDS, type LabelKind } from './addressLabel';

function createAddressSchema(t: TFunction<'addresses'>) {
  return z
    .object({
      labelKind: z.enum(LABEL_KINDS),
      customLabel: z.string().trim(),
      details: z.string().trim().min(1, t('form.detailsRequired')),
      instructions: z.string().trim(),
      isDefault: z.boolean(),
    })
    .refine(({ labelKind, customLabel }) => labelKind !== 'other' || customLabel !== '', {
      path: ['customLabel'],
      message: t('form.customLabelRequired'),
    });
}

export type AddressFormValues = z.infer<ReturnType<typeof createAddressSchema>>;

function findUnusedLabelKind(addresses: AddressRead[]): LabelKind {
  const usedKinds = addresses.map(address => getLabelKind(address.label));
  return LABEL_KINDS.find(kind => !usedKinds.includes(kind)) ?? 'other';
}

/** `address` is undefined for a new one. */
export function useAddressForm(
  address: AddressRead | undefined,
  addresses: AddressRead[],
): UseFormReturn<AddressFormValues> {
  const { t } = useTranslation('addresses');
  const labelKind = address ? getLabelKind(address.label) : findUnusedLabelKind(addresses);
  return useForm({
    defaultValues: {
      labelKind,
      customLabel: address && labelKind === 'other' ? address.label : '',
      details: address?.details ?? '',
      instructions: address?.instructions ?? '',
      isDefault: false,
    },
    resolver: zodResolver(createAddressSchema(t)),
  });
}
