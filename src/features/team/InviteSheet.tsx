import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MemberRole } from '../../api/generated';
import { zMemberRole } from '../../api/generated/zod.gen';
import { Column, FormTextField, type IconName, RadioCard, type SheetProps } from '../../components';
import { COUNTRY_CALLING_CODE } from '../../lib/phone';
import { FormSheet } from '../myRestaurant/FormSheet';
import { useFieldSchemas } from '../myRestaurant/useFieldSchemas';
import { useInviteMember } from './teamMutations';

const ROLE_OPTIONS: { role: MemberRole; icon: IconName }[] = [
  { role: 'staff', icon: 'account-outline' },
  { role: 'owner', icon: 'account-key-outline' },
];

export function InviteSheet({
  restaurantId,
  ...sheetProps
}: SheetProps & { restaurantId: string }) {
  const { t } = useTranslation('team');
  const invite = useInviteMember(restaurantId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phone: useFieldSchemas().mobilePhone, role: zMemberRole })),
    defaultValues: { phone: '', role: 'staff' as const },
  });
  const roleField = useController({ control, name: 'role' }).field;

  return (
    <FormSheet
      {...sheetProps}
      title={t('invite.title')}
      saveLabel={t('invite.submit')}
      isDirty={formState.isDirty}
      mutation={invite}
      onSave={handleSubmit(body => invite.mutate(body, { onSuccess: sheetProps.onClose }))}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('invite.phone')}
        hint={t('invite.hint')}
        prefix={COUNTRY_CALLING_CODE}
        keyboardType="phone-pad"
      />
      <Column role="radiogroup" aria-label={t('invite.role')} gap="sm">
        {ROLE_OPTIONS.map(({ role, icon }) => (
          <RadioCard
            key={role}
            icon={icon}
            title={t(`roles.${role}`)}
            subtitle={t(`roleHints.${role}`)}
            isChecked={role === roleField.value}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
