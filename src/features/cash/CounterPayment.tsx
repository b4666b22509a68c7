import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Button, IconText } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { showErrorToast } from '../session/showErrorToast';
import { useRecordCounterPayment } from './cashMutations';
import { useIsPaidAtCounter } from './cashQueries';

/** Records with one tap that the platform courier of `order` paid its subtotal. */
export function CounterPayment({ order, courierId }: { order: OrderRead; courierId: string }) {
  const { t } = useTranslation('cash');
  const amount = useFormat().money(order.subtotalMad);
  const isPaid = useIsPaidAtCounter(order.restaurantId, order.id);
  const payment = useRecordCounterPayment(order.restaurantId, order.id);

  return isPaid ? (
    <IconText icon="check-circle" variant="label" color="success">
      {t('counter.paid', { amount })}
    </IconText>
  ) : (
    <Button
      size="compact"
      variant="tonal"
      label={t('counter.record')}
      amount={amount}
      isLoading={payment.isPending}
      onPress={() => payment.mutate(courierId, { onError: showErrorToast })}
    />
  );
}
