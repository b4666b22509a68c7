import { useTranslation } from 'react-i18next';

import type { PaymentRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { ListRow, Text } from '../../components';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';

export function PaymentRow({ payment }: { payment: PaymentRead }) {
  const { t } = useTranslation(['cash', 'common']);
  const format = useFormat();
  const { dayAndTime } = useServerFormat();
  const { kind, orderNumber, reason, createdAt, amountMad } = payment;
  const details = [
    dayAndTime(createdAt),
    reason && t('common:quoted', { text: isolateText(reason) }),
  ];
  return (
    <ListRow
      title={orderNumber ? t('payments.counter', { number: orderNumber }) : t(`payments.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      end={<Text variant="label">{format.money(amountMad)}</Text>}
    />
  );
}
