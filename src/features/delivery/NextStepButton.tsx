import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { AmountRow, Banner, Button, Card, ConfirmSheet, Text } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { useUpdateOrderStatus } from '../orders/orderMutations';
import { getFailureMessage } from './failureMessage';

function PickUpButton({ order }: { order: OrderRead }) {
  const { t } = useTranslation('delivery');
  const update = useUpdateOrderStatus(order.id, 'driver');
  const isReady = order.allowedActions.includes('mark_picked_up');
  return (
    <>
      {update.error && <Banner tone="error" message={getFailureMessage(update.error)} />}
      <Button
        size="large"
        icon={isReady ? 'shopping-outline' : undefined}
        label={t(isReady ? 'actions.pickUp' : 'actions.waiting')}
        isDisabled={!isReady}
        isLoading={update.isPending}
        onPress={() => update.mutate({ status: 'picked_up' })}
      />
    </>
  );
}

function DeliverButton({ order }: { order: OrderRead }) {
  const { t } = useTranslation(['delivery', 'common']);
  const format = useFormat();
  const update = useUpdateOrderStatus(order.id, 'driver');
  const [isConfirming, setIsConfirming] = useState(false);
  const { cashChangeForMad, changeDueMad } = order;
  const failureMessage = update.error ? getFailureMessage(update.error) : undefined;
  return (
    <>
      {failureMessage && !isConfirming && <Banner tone="error" message={failureMessage} />}
      <Button
        size="large"
        icon="check"
        label={t('actions.deliver')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        illustration={{ icon: 'cash-check', palette: 'green' }}
        title={t('cash.title')}
        confirmLabel={t(update.isError ? 'common:actions.retry' : 'cash.confirm')}
        cancelLabel={t('cash.cancel')}
        isLoading={update.isPending}
        error={failureMessage}
        onConfirm={() => update.mutate({ status: 'delivered', isCashCollected: true })}
      >
        <Text variant="display" align="center">
          {format.money(order.totalMad)}
        </Text>
        {cashChangeForMad !== null && changeDueMad !== null && (
          <Card variant="inset">
            <AmountRow label={t('cash.given')} amountMad={cashChangeForMad} />
            <AmountRow label={t('cash.change')} amountMad={changeDueMad} emphasis="strong" />
          </Card>
        )}
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('cash.sharingEnds')}
        </Text>
      </ConfirmSheet>
    </>
  );
}

export function NextStepButton({ order }: { order: OrderRead }) {
  return order.allowedActions.includes('mark_delivered') ? (
    <DeliverButton order={order} />
  ) : (
    <PickUpButton order={order} />
  );
}
