import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ManagedRestaurant } from '../../api/generated';
import { formatNationalPhone } from '../../lib/phone';
import { useFormat } from '../../lib/useFormat';
import { useFieldSchemas } from '../myRestaurant/useFieldSchemas';
import { useUser } from '../session/sessionStore';

const DEFAULT_PREP_MINUTES = 20;

export function useApplicationForm(restaurant: ManagedRestaurant | null) {
  const { t } = useTranslation('applications');
  const format = useFormat();
  const user = useUser();
  const schemas = useFieldSchemas();
  const schema = z.object({
    name: schemas.name,
    addressText: z.string().trim().min(1, t('addressRequired')),
    phone: schemas.contactPhone,
    minOrderMad: schemas.minOrder,
    avgPrepMin: schemas.prepMinutes,
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: restaurant?.name ?? '',
      addressText: restaurant?.addressText ?? '',
      phone: formatNationalPhone(restaurant?.phone ?? user?.phone ?? ''),
      minOrderMad: restaurant?.minOrderMad ? format.amountInput(restaurant.minOrderMad) : '',
      avgPrepMin: String(restaurant?.avgPrepMin ?? DEFAULT_PREP_MINUTES),
    },
  });
}
