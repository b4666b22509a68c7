import { useTranslation } from 'react-i18next';

import type { OrderAction } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import { Banner, BottomSheet, Button, Card, DividedList, ListRow } from '../../../components';
import { formatPhone } from '../../../lib/phone';
import { CallButton } from '../../orders/CallButton';
import type { OrderCommand } from '../useOrderCommand';
import { useOrderSummary } from '../useOrderSummary';
import type { CommandSheetProps } from './CommandSheetProps';

type OptionsSheetProps = CommandSheetProps & { onOpenSheet: (name: 'driver' | 'cancel') => void };

/** The customer's contact, and the actions that are too rare for the card. */
export function OptionsSheet({
  order,
  isLoading,
  error,
  onSend,
  onOpenSheet,
  ...sheetProps
}: OptionsSheetProps) {
  const { t } = useTranslation(['board', 'orders', 'common']);
  const { clockTime } = useServerFormat();
  const { customerName, modeText } = useOrderSummary(order);
  const { customer, addressSnapshot, readyDueAt } = order;
  const addressText = addressSnapshot?.text ?? order.dropArea?.text;
  const isAllowed = (action: OrderAction) => order.allowedActions.includes(action);

  function sendOnce(command: OrderCommand) {
    if (!isLoading) {
      onSend(command);
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('orders:title', { number: order.number })}
      subtitle={`${t('options.placedAt', { time: clockTime(order.createdAt) })} · ${modeText}`}
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          <Button
            variant="neutral"
            label={t('common:actions.back')}
            isLoading={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Card variant="inset">
        <ListRow
          isDense
          icon="account-outline"
          title={customerName}
          subtitle={customer?.phone && formatPhone(customer.phone)}
          end={customer && <CallButton {...customer} size={40} />}
        />
        {addressText && (
          <ListRow
            isDense
            icon="map-marker-outline"
            title={addressText}
            subtitle={addressSnapshot?.details}
          />
        )}
      </Card>
      {isAllowed('cancel') && (
        <DividedList>
          {isAllowed('extend_prep_time') && readyDueAt && (
            <ListRow
              icon="clock-plus-outline"
              title={t('actions.extend_prep_time')}
              subtitle={t('card.readyAt', { time: clockTime(readyDueAt) })}
              hasChevron={false}
              onPress={() => sendOnce({ type: 'extendPrepTime' })}
            />
          )}
          {isAllowed('use_own_driver') && (
            <ListRow
              icon="storefront-outline"
              title={t(
                order.dispatch === 'self' ? 'actions.changeDriver' : 'actions.use_own_driver',
              )}
              onPress={() => onOpenSheet('driver')}
            />
          )}
          {isAllowed('use_platform_courier') && (
            <ListRow
              icon="moped-outline"
              title={t('actions.use_platform_courier')}
              hasChevron={false}
              onPress={() => sendOnce({ type: 'dispatch', body: { dispatch: 'platform' } })}
            />
          )}
          <ListRow
            icon="close-circle-outline"
            tone="error"
            titleColor="error"
            title={t('decline.cancelled.confirm')}
            onPress={() => onOpenSheet('cancel')}
          />
        </DividedList>
      )}
    </BottomSheet>
  );
}
