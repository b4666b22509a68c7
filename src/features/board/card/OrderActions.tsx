import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderAction, OrderRead } from '../../../api/generated';
import { Banner, Button, Row } from '../../../components';
import { showErrorToast } from '../../session/showErrorToast';
import type { OpenOrderSheet } from '../sheets/OrderSheets';
import { type OrderCommand, useOrderCommand } from '../useOrderCommand';

const KITCHEN_STEPS = [
  { action: 'start_preparing', status: 'preparing' },
  { action: 'mark_ready', status: 'ready' },
] as const;

export type OrderActionsProps = {
  order: OrderRead;
  onOpenSheet: OpenOrderSheet;
  /** Called when a button sends a command without a confirmation sheet. */
  onCommand: () => void;
};

export function OrderActions({ order, onOpenSheet, onCommand }: OrderActionsProps) {
  const { t } = useTranslation('board');
  const { sendCommand, pendingType } = useOrderCommand(order.id);
  const isAllowed = (action: OrderAction) => order.allowedActions.includes(action);
  const kitchenStep = KITCHEN_STEPS.find(step => isAllowed(step.action));

  const getCommandProps = (command: OrderCommand) => ({
    isLoading: pendingType === command.type,
    onPress: () => {
      onCommand();
      sendCommand(command, { onError: showErrorToast });
    },
  });

  return (
    <>
      {isAllowed('accept') && (
        <Row>
          <Button
            size="compact"
            variant="neutral"
            style={styles.narrow}
            label={t('actions.reject')}
            onPress={() => onOpenSheet('reject', order)}
          />
          <Button
            size="compact"
            label={t('actions.accept')}
            style={styles.wide}
            onPress={() => onOpenSheet('accept', order)}
          />
        </Row>
      )}
      {isAllowed('wait_for_courier') && (
        <>
          <Banner tone="error" message={t('noCourier.alert')} />
          <Row>
            <Button
              size="compact"
              variant="neutral"
              style={styles.narrow}
              label={t('actions.wait_for_courier')}
              {...getCommandProps({ type: 'waitForCourier' })}
            />
            <Button
              size="compact"
              variant="tonal"
              label={t('actions.use_own_driver')}
              style={styles.wide}
              onPress={() => onOpenSheet('driver', order)}
            />
          </Row>
        </>
      )}
      {isAllowed('replace_courier') && (
        <>
          <Banner tone="warning" message={t('driver.silent')} />
          <Button
            size="compact"
            variant="tonal"
            label={t('actions.replace_courier')}
            {...getCommandProps({ type: 'replaceCourier' })}
          />
        </>
      )}
      {kitchenStep && (
        <Button
          size="compact"
          label={t(`actions.${kitchenStep.action}`)}
          {...getCommandProps({ type: 'status', body: { status: kitchenStep.status } })}
        />
      )}
      {isAllowed('mark_collected') && (
        <Button
          size="compact"
          label={t('actions.mark_collected')}
          onPress={() => onOpenSheet('collect', order)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  narrow: { minWidth: 88 },
  wide: { flex: 1 },
});
