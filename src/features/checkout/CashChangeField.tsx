import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Column, Text, TextField } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { calculateChangeDue, listSuggestedAmounts, parseCashChange } from './cashChange';

const MAX_AMOUNT_LENGTH = 10;

export type CashChangeInput = {
  text: string;
  isCustom: boolean;
  /** False while the customer is typing, when an incomplete amount is not yet an error. */
  isComplete: boolean;
};

type CashChangeFieldProps = {
  totalMad: number;
  value: CashChangeInput;
  onChange: (value: CashChangeInput) => void;
};

export function CashChangeField({ totalMad, value, onChange }: CashChangeFieldProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const format = useFormat();
  const change = parseCashChange(value.text, totalMad);
  const choices = [null, ...listSuggestedAmounts(totalMad)];
  // A chosen amount moves to the field when a new total changes the suggestions.
  const isCustom = value.isCustom || !change.isValid || !choices.includes(change.amountMad);

  function getError(): string | undefined {
    if (change.isValid || !value.isComplete) {
      return undefined;
    }
    return change.reason === 'belowTotal'
      ? t('change.belowTotal', { total: format.money(totalMad) })
      : t(`common:amountError.${change.reason}`);
  }

  function chooseAmount(amountMad: number | null): void {
    onChange({ text: String(amountMad ?? ''), isCustom: false, isComplete: true });
  }

  return (
    <Column gap="sm">
      <Text variant="bodySmall" weight="medium">
        {t('change.title')}{' '}
        <Text variant="bodySmall" color="textSecondary">
          {t('change.optional')}
        </Text>
      </Text>
      <ChipGroup accessibilityLabel={t('change.title')}>
        {choices.map(amountMad => (
          <Chip
            key={String(amountMad)}
            label={amountMad === null ? t('change.none') : format.shortMoney(amountMad)}
            isSelected={!isCustom && change.amountMad === amountMad}
            onPress={() => chooseAmount(amountMad)}
          />
        ))}
        <Chip
          label={t('change.other')}
          isSelected={isCustom}
          onPress={() => isCustom || onChange({ text: '', isCustom: true, isComplete: false })}
        />
      </ChipGroup>
      {isCustom && (
        <TextField
          label={t('change.amount')}
          suffix={t('common:units.currency')}
          keyboardType="decimal-pad"
          maxLength={MAX_AMOUNT_LENGTH}
          autoFocus={!value.isComplete}
          value={value.text}
          error={getError()}
          onChangeText={text => onChange({ text, isCustom: true, isComplete: false })}
          onBlur={() => onChange({ ...value, isComplete: true })}
        />
      )}
      {change.isValid && change.amountMad !== null && (
        <Text variant="bodySmall" color="textSecondary" aria-live="polite">
          {t('change.due', {
            amount: format.money(calculateChangeDue(change.amountMad, totalMad)),
          })}
        </Text>
      )}
    </Column>
  );
}
