import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderLineRead, OrderRead } from '../../../api/generated';
import { AmountRow, Banner, Card, Column, IconButton, Row, Text } from '../../../components';
import { isolateText } from '../../../i18n';
import { OrderLines } from '../../orders/OrderLines';
import { OrderStatusBadge } from '../../orders/OrderStatusBadge';
import { useOrderSummary } from '../useOrderSummary';
import { AcceptCountdown } from './AcceptCountdown';
import { DriverPanel } from './DriverPanel';
import { OrderActions, type OrderActionsProps } from './OrderActions';
import { ReadyTime } from './ReadyTime';

type OrderCardProps = OrderActionsProps & { isNewest: boolean };

/** The note follows its line, because two lines of one item can differ only by their notes. */
function KitchenLine({ line }: { line: OrderLineRead }) {
  const { t } = useTranslation();
  return (
    <>
      <OrderLines lines={[{ ...line, note: '' }]} />
      {line.note !== '' && (
        <Banner
          tone="warning"
          icon="message-text-outline"
          message={t('quoted', { text: isolateText(line.note) })}
        />
      )}
    </>
  );
}

function OrderContents({ order }: { order: OrderRead }) {
  const { t } = useTranslation('board');
  const hasTotal = order.status === 'placed' || order.mode === 'pickup';
  return (
    <>
      <Column gap="sm">
        {order.lines.map((line, index) => (
          <KitchenLine key={index} line={line} />
        ))}
      </Column>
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

function OrderCardBody({ order, isNewest, onOpenSheet, onCommand }: OrderCardProps) {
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
        <OrderActions order={order} onOpenSheet={onOpenSheet} onCommand={onCommand} />
      </Card>
    </View>
  );
}

/** Memoised, because every poll and event renders the list again. */
export const OrderCard = memo(OrderCardBody);
