import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderRead } from '../../../api/generated';
import { AmountRow, Banner, Card, Column, IconButton, Row, Text } from '../../../components';
import { isolateText } from '../../../i18n';
import { OrderLines } from '../../orders/OrderLines';
import { OrderStatusBadge } from '../../orders/OrderStatusBadge';
import type { OpenOrderSheet } from '../sheets/OrderSheets';
import { useOrderSummary } from '../useOrderSummary';
import { AcceptCountdown } from './AcceptCountdown';
import { DriverPanel } from './DriverPanel';
import { OrderActions } from './OrderActions';
import { ReadyTime } from './ReadyTime';

type OrderCardProps = { order: OrderRead; isNewest: boolean; onOpenSheet: OpenOrderSheet };

function OrderContents({ order }: { order: OrderRead }) {
  const { t } = useTranslation(['board', 'common']);
  const hasTotal = order.status === 'placed' || order.mode === 'pickup';
  return (
    <>
      <OrderLines lines={order.lines.map(line => ({ ...line, note: '' }))} />
      {order.lines.map(
        ({ name, note }, index) =>
          note !== '' && (
            <Banner
              key={index}
              tone="warning"
              icon="message-text-outline"
              message={t('card.note', {
                name: isolateText(name),
                note: t('common:quoted', { text: isolateText(note) }),
              })}
            />
          ),
      )}
      {hasTotal && (
        <AmountRow
          emphasis="strong"
          label={t(`card.total.${order.mode}`)}
          amountMad={order.totalMad}
        />
      )}
    </>
  );
}

function OrderCardBody({ order, isNewest, onOpenSheet }: OrderCardProps) {
  const { t } = useTranslation('board');
  const { summary } = useOrderSummary(order);
  const { number, status, acceptDeadlineAt, readyDueAt } = order;
  const isInKitchen = status === 'accepted' || status === 'preparing';

  return (
    <View testID={`order-card-${number}`}>
      <Card isHighlighted={isNewest}>
        <Column gap="xxs">
          <Row>
            <Row isFlexible isWrapping justify="space-between" gap="xs">
              <Text role="heading" variant="title">
                {t('card.number', { number })}
              </Text>
              {acceptDeadlineAt ? (
                <AcceptCountdown deadline={acceptDeadlineAt} />
              ) : (
                <OrderStatusBadge status={status} />
              )}
            </Row>
            <IconButton
              icon="dots-vertical"
              tone="plain"
              size={20}
              accessibilityLabel={t('card.more', { number })}
              onPress={() => onOpenSheet('options', order)}
            />
          </Row>
          <Text variant="bodySmall" color="textSecondary">
            {summary}
          </Text>
          {isInKitchen && readyDueAt && <ReadyTime dueAt={readyDueAt} />}
        </Column>
        {status !== 'picked_up' && <OrderContents order={order} />}
        <DriverPanel order={order} />
        <OrderActions order={order} onOpenSheet={onOpenSheet} />
      </Card>
    </View>
  );
}

/** Memoised, because every poll and event renders the list again. */
export const OrderCard = memo(OrderCardBody);
