import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { callApi } from '../../../api/callApi';
import {
  adjustCashBalance,
  type AdjustmentCreate,
  type StatementRead,
} from '../../../api/generated';
import {
  Banner,
  Column,
  FormTextField,
  RadioRow,
  type SheetProps,
  showToast,
} from '../../../components';
import { parseAmount, toCentimes, toMad } from '../../../lib/money';
import { useAmountSchema } from '../../cash/useAmountSchema';
import { FormSheet } from '../../myRestaurant/FormSheet';
import { MAX_TEXT_LENGTH } from '../../myRestaurant/useFieldSchemas';
import { useAdminMutation } from '../adminQueries';
import { useBalanceText } from './useBalanceText';

/** The effect on the courier's debt. */
const DIRECTIONS = ['decrease', 'increase'] as const;

export type AdjustmentTarget = {
  statement: StatementRead;
  /** One per opened form, so that a retry after a timeout records nothing twice. */
  idempotencyKey: string;
};

/** The server subtracts the amount of an adjustment from the courier's debt. */
function applySign(amountMad: number, direction: (typeof DIRECTIONS)[number]): number {
  return direction === 'decrease' ? amountMad : -amountMad;
}

function useAdjustmentForm() {
  const { t } = useTranslation('admin');
  const schema = z.object({
    direction: z.enum(DIRECTIONS),
    amount: useAmountSchema(),
    reason: z.string().trim().min(1, t('cash.reasonRequired')),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { direction: 'decrease' as const, amount: '', reason: '' },
  });
}

export function AdjustmentSheet({
  statement,
  idempotencyKey,
  isOpen,
  onClose,
}: AdjustmentTarget & SheetProps) {
  const { t } = useTranslation(['admin', 'common']);
  const formatBalance = useBalanceText();
  const { courierId, restaurantId, dueMad } = statement;
  const { control, formState, handleSubmit } = useAdjustmentForm();
  const directionField = useController({ control, name: 'direction' }).field;
  const typedAmount = parseAmount(useWatch({ control, name: 'amount' }));
  const adjustmentMad = typedAmount.isValid
    ? applySign(typedAmount.amountMad, directionField.value)
    : 0;
  const balanceText = formatBalance({
    ...statement,
    dueMad: toMad(toCentimes(dueMad) - toCentimes(adjustmentMad)),
  });
  const mutation = useAdminMutation((body: AdjustmentCreate) =>
    callApi(adjustCashBalance({ body, headers: { 'Idempotency-Key': idempotencyKey } })),
  );

  function finishAdjustment() {
    onClose();
    showToast(t('cash.done'), 'success');
  }

  const saveAdjustment = handleSubmit(({ direction, amount, reason }) =>
    mutation.mutate(
      { courierId, restaurantId, amountMad: applySign(amount, direction), reason },
      { onSuccess: finishAdjustment },
    ),
  );

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cash.adjust')}
      message={t('cash.message')}
      isDirty={formState.isDirty}
      saveLabel={t('cash.save')}
      mutation={mutation}
      onSave={saveAdjustment}
    >
      <Column role="radiogroup" aria-label={t('cash.direction')}>
        {DIRECTIONS.map(direction => (
          <RadioRow
            key={direction}
            label={t(`cash.directions.${direction}`)}
            isChecked={directionField.value === direction}
            onPress={() => directionField.onChange(direction)}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="amount"
        label={t('cash.amount')}
        suffix={t('common:units.currency')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('cash.reason')}
        maxLength={MAX_TEXT_LENGTH}
      />
      <Banner
        icon="cash"
        message={adjustmentMad === 0 ? balanceText : t('cash.result', { balance: balanceText })}
      />
    </FormSheet>
  );
}
