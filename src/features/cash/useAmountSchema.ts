import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseAmount } from '../../lib/money';

/** Turns typed text into a positive amount in dirhams. */
export function useAmountSchema(): z.ZodType<number, string> {
  const { t } = useTranslation(['cash', 'common']);
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text);
      if (!result.isValid) {
        context.addIssue(t(`common:amountError.${result.reason}`));
        return z.NEVER;
      }
      return result.amountMad;
    })
    .pipe(z.number().positive(t('form.notPositive')));
}
