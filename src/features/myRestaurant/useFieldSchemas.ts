import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseInteger } from '../../lib/digits';
import { parseAmount } from '../../lib/money';
import { normalizePhone } from '../../lib/phone';
import { useFormat } from '../../lib/useFormat';

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 200;
const MAX_PRICE_MAD = 10_000;
const MAX_MIN_ORDER_MAD = 1000;
export const PREP_MINUTES_RANGE = { min: 5, max: 120 };

type TextSchema<Output> = z.ZodType<Output, string>;

type FieldSchemas = Record<'name' | 'mobilePhone' | 'contactPhone', TextSchema<string>> &
  Record<'price' | 'optionPrice' | 'minOrder' | 'prepMinutes', TextSchema<number>>;

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function defaultToZero(schema: TextSchema<number>): TextSchema<number> {
  return z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(schema);
}

/** Schemas that turn typed text into request values, with messages in the current language. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation(['myRestaurant', 'common', 'errors']);
  const format = useFormat();

  function createAmountSchema(maxMad: number): TextSchema<number> {
    return z.string().transform((text, context) => {
      const amount = parseAmount(text);
      if (!amount.isValid) {
        return rejectInput(context, t(`common:amountError.${amount.reason}`));
      }
      return amount.amountMad > maxMad
        ? rejectInput(context, t('validation.maxAmount', { amount: format.shortMoney(maxMad) }))
        : amount.amountMad;
    });
  }

  function createPhoneSchema(allowsLandline: boolean): TextSchema<string> {
    return z
      .string()
      .transform(
        (text, context) =>
          normalizePhone(text, { allowsLandline }) ??
          rejectInput(context, t('errors:invalid_phone')),
      );
  }

  return {
    name: z.string().trim().min(1, t('validation.name')),
    mobilePhone: createPhoneSchema(false),
    contactPhone: createPhoneSchema(true),
    price: createAmountSchema(MAX_PRICE_MAD),
    optionPrice: defaultToZero(createAmountSchema(MAX_PRICE_MAD)),
    minOrder: defaultToZero(createAmountSchema(MAX_MIN_ORDER_MAD)),
    prepMinutes: z.string().transform((text, context) => {
      const minutes = parseInteger(text) ?? 0;
      return minutes >= PREP_MINUTES_RANGE.min && minutes <= PREP_MINUTES_RANGE.max
        ? minutes
        : rejectInput(context, t('validation.prepMinutes', PREP_MINUTES_RANGE));
    }),
  };
}
