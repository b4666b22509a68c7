import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReasonCode } from '../../api/generated';
import { zReasonCode } from '../../api/generated/zod.gen';
import {
  Column,
  ConfirmSheet,
  DiscardSheet,
  FieldError,
  FormTextField,
  RadioRow,
  type SheetProps,
} from '../../components';

const MAX_REASON_LENGTH = 200;

export type OrderReason = { reasonCode: ReasonCode; reason: string | null };

type ReasonSheetProps = SheetProps & {
  title: string;
  message?: string;
  /** With a single code, the sheet shows only the text field. `other` requires a text. */
  reasonCodes: readonly ReasonCode[];
  /** Says who reads the text. Defaults to the customer. */
  hint?: string;
  confirmLabel: string;
  /** Does not close the sheet, so that a failed request can show `error`. */
  onConfirm: (reason: OrderReason) => void;
  isLoading?: boolean;
  error?: string;
  /** Extra controls for the selected code, shown under the choices. */
  renderDetails?: (reasonCode: ReasonCode) => ReactNode;
};

function useReasonForm(reasonCodes: readonly ReasonCode[]) {
  const { t } = useTranslation('orders');
  const schema = z
    .object({
      reasonCode: z.enum(zReasonCode.options, t('reasonSheet.codeRequired')),
      reason: z.string().trim(),
    })
    .refine(({ reasonCode, reason }) => reasonCode !== 'other' || reason !== '', {
      path: ['reason'],
      error: t('reasonSheet.textRequired'),
    });
  return useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      reasonCode: reasonCodes.length === 1 ? reasonCodes[0] : undefined,
      reason: '',
    },
  });
}

function ReasonForm({
  reasonCodes,
  hint,
  renderDetails,
  onClose,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation(['orders', 'common']);
  const { control, getValues, handleSubmit } = useReasonForm(reasonCodes);
  const { field, fieldState } = useController({ control, name: 'reasonCode' });
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        cancelLabel={t('common:actions.back')}
        onClose={() => (getValues('reason') === '' ? onClose() : setIsDiscarding(true))}
        onConfirm={handleSubmit(({ reasonCode, reason }) =>
          onConfirm({ reasonCode, reason: reason || null }),
        )}
      >
        {reasonCodes.length > 1 && (
          <Column role="radiogroup" aria-label={t('reasonSheet.reason')}>
            {reasonCodes.map(reasonCode => (
              <RadioRow
                key={reasonCode}
                label={t(`reasons.${reasonCode}`)}
                isChecked={field.value === reasonCode}
                onPress={() => field.onChange(reasonCode)}
              />
            ))}
            {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
          </Column>
        )}
        {field.value && renderDetails?.(field.value)}
        <FormTextField
          control={control}
          name="reason"
          label={t(field.value === 'other' ? 'reasonSheet.reason' : 'reasonSheet.details')}
          hint={hint ?? t('reasonSheet.hint')}
          maxLength={MAX_REASON_LENGTH}
        />
      </ConfirmSheet>
      <DiscardSheet
        isOpen={isDiscarding && sheetProps.isOpen}
        onClose={() => setIsDiscarding(false)}
        onConfirm={onClose}
      />
    </>
  );
}

/** Asks why an order is rejected or cancelled. Each opening starts with an empty form. */
export function ReasonSheet(props: ReasonSheetProps) {
  const [phase, setPhase] = useState({ isOpen: props.isOpen, openCount: 0 });
  if (phase.isOpen !== props.isOpen) {
    setPhase({ isOpen: props.isOpen, openCount: phase.openCount + Number(props.isOpen) });
  }
  return <ReasonForm key={phase.openCount} {...props} />;
}
