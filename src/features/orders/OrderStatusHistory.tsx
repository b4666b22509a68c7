import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { Column, Icon, Row, Text } from '../../components';

export function OrderStatusHistory({ statusHistory }: Pick<OrderRead, 'statusHistory'>) {
  const { t } = useTranslation('orders');
  const { clockTime } = useServerFormat();
  return (
    <Column gap="sm">
      {statusHistory.map(({ status, at }, index) => {
        const isLast = index === statusHistory.length - 1;
        const isFailure = status === 'rejected' || status === 'cancelled';
        return (
          <Row key={status} accessible>
            {isFailure ? (
              <Icon name="close-circle" color="error" />
            ) : (
              <Icon name="check-circle" color={isLast ? 'success' : 'outline'} />
            )}
            <Column isFlexible>
              <Text variant={isLast ? 'label' : 'body'}>{t(`status.${status}`)}</Text>
            </Column>
            <Text color="textSecondary">{clockTime(at)}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
