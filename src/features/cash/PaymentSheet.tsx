import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import {
  ConfirmSheet,
  DiscardSheet,
  FormTextField,
  type SheetProps,
  showToast,
} from '../../components';
import { useFormat } from '../../lib/useFormat';
import { useRecordPayment } from './cashMutations';
import type { StatementRef } from './cashQueries';
import { useAmountSchema } from './useAmountSchema';

type PaymentSheetProps = SheetProps & {
  statementRef: StatementRef;
  dueMad: number;
  /** One per opened form, so that a retry after a timeout records nothing twice. */
  idempotencyKey: string;
};

function useAmountForm(defaultMad: number) {
  const amount = useAmountSchema();
  return useForm({
    resolver: zodResolver(z.object({ amount })),
    defaultValues: { amount: useFormat().amountInput(defaultMad) },
  });
}

/** Records cash that this side received. */
export function PaymentSheet({
  statementRef,
  dueMad,
  idempotencyKey,
  isOpen,
  onClose,
}: PaymentSheetProps) {
  const { t } = useTranslation(['cash', 'common']);
  const format = useFormat();
  const { control, handleSubmit, formState } = useAmountForm(dueMad);
  const payment = useRecordPayment(statementRef, idempotencyKey);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { isDirty } = formState;

  const submitForm = handleSubmit(({ amount }) =>
    payment.mutate(amount, {
      onSuccess: () => {
        onClose();
        showToast(t('form.recorded', { amount: format.money(amount) }), 'success');
      },
    }),
  );

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
        title={t(`${statementRef.side}.record`)}
        message={t('form.message')}
        confirmLabel={t('common:actions.save')}
        isLoading={payment.isPending}
        error={payment.error ? getErrorMessage(payment.error) : undefined}
        onConfirm={submitForm}
        onClose={() => (isDirty ? setIsDiscarding(true) : onClose())}
      >
        <FormTextField
          control={control}
          name="amount"
          label={t('form.amount')}
          hint={t('form.hint', { amount: format.money(dueMad) })}
          suffix={t('common:units.currency')}
          inputMode="decimal"
          maxLength={12}
          selectTextOnFocus
        />
      </ConfirmSheet>
      <DiscardSheet
        isOpen={isDiscarding && isOpen}
        onClose={() => setIsDiscarding(false)}
        onConfirm={onClose}
      />
    </>
  );
}
