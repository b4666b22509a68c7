import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { isolateText } from '../../i18n';

type OrderTexts = {
  /** The status as a sentence. */
  headline: string;
  /** What happens next, or what the customer has to do. */
  explanation: string;
  /** A clock time, or a range before pickup. */
  etaTime: string | null;
  /** A short line for a card: the ETA if there is one. */
  timing: string;
};

export function useOrderTexts(order: OrderRead): OrderTexts {
  const { t } = useTranslation('tracking');
  const { clockTime } = useServerFormat();
  const { acceptDeadlineAt, eta, mode, number, status } = order;
  const stage = order.isLookingForCourier ? 'lookingForCourier' : status;
  const isReadyAtCounter = mode === 'pickup' && status === 'ready';
  // Before acceptance, the restaurant has not committed to a time.
  const etaTime =
    eta === null || status === 'placed'
      ? null
      : [...new Set([clockTime(eta.earliestAt), clockTime(eta.latestAt)])].join('–');

  function getTiming(): string {
    if (etaTime !== null) {
      return t(`timing.${mode}`, { time: etaTime });
    }
    if (status === 'placed') {
      return t('timing.awaitingAnswer');
    }
    return isReadyAtCounter ? t('timing.atCounter') : t('headline.lookingForCourier');
  }

  return {
    headline: t(`headline.${isReadyAtCounter ? 'readyAtCounter' : stage}`),
    explanation: t(`explanation.${isReadyAtCounter ? 'readyAtCounter' : stage}`, {
      restaurant: isolateText(order.restaurant.name),
      deadline: acceptDeadlineAt === null ? '' : clockTime(acceptDeadlineAt),
      number,
    }),
    etaTime,
    timing: getTiming(),
  };
}
