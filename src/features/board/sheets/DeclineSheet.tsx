import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead, ReasonCode } from '../../../api/generated';
import { Card, CheckboxRow, Column, Text } from '../../../components';
import { type OrderReason, ReasonSheet } from '../../orders/ReasonSheet';
import type { CommandSheetProps } from './CommandSheetProps';

function listReasonCodes({ status, mode, courier }: OrderRead): ReasonCode[] {
  if (status === 'placed') {
    return ['item_sold_out', 'too_busy', 'closing', 'other'];
  }
  if (mode === 'pickup') {
    return ['item_sold_out', 'not_collected', 'other'];
  }
  return courier === null ? ['item_sold_out', 'no_courier', 'other'] : ['item_sold_out', 'other'];
}

type DeclineSheetProps = CommandSheetProps & { status: 'rejected' | 'cancelled' };

/** Rejects a Placed order or cancels a later one. Both can mark items as sold out. */
export function DeclineSheet({ order, status, onSend, ...sheetProps }: DeclineSheetProps) {
  const { t } = useTranslation('board');
  const [soldOutItemIds, setSoldOutItemIds] = useState<string[]>([]);
  const itemNames = new Map(order.lines.map(line => [line.itemId, line.name]));

  const toggleItem = (itemId: string) =>
    setSoldOutItemIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );

  const declineOrder = (reason: OrderReason) =>
    onSend({
      type: 'status',
      body: { status, ...reason, ...(reason.reasonCode === 'item_sold_out' && { soldOutItemIds }) },
    });

  const soldOutChoices = (
    <Card variant="inset">
      <Column>
        <Text variant="label">{t('decline.soldOut')}</Text>
        {[...itemNames].map(([itemId, name]) => (
          <CheckboxRow
            key={itemId}
            label={name}
            isChecked={soldOutItemIds.includes(itemId)}
            onPress={() => toggleItem(itemId)}
          />
        ))}
      </Column>
    </Card>
  );

  return (
    <ReasonSheet
      {...sheetProps}
      title={t(`decline.${status}.title`, { number: order.number })}
      confirmLabel={t(`decline.${status}.confirm`)}
      reasonCodes={listReasonCodes(order)}
      renderDetails={reasonCode => reasonCode === 'item_sold_out' && soldOutChoices}
      onConfirm={declineOrder}
    />
  );
}
