import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ManagedRestaurant, OrderAction, OrderRead } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import { showToast } from '../../../components';
import { useOrderChangeToast } from '../useOrderChangeToast';
import { type OrderCommand, useOrderCommand } from '../useOrderCommand';
import { AcceptSheet } from './AcceptSheet';
import { CollectSheet } from './CollectSheet';
import { DeclineSheet } from './DeclineSheet';
import { DriverSheet } from './DriverSheet';
import { OptionsSheet } from './OptionsSheet';

const REQUIRED_ACTIONS = {
  accept: 'accept',
  reject: 'reject',
  cancel: 'cancel',
  collect: 'mark_collected',
  driver: 'use_own_driver',
  options: null,
} as const satisfies Record<string, OrderAction | null>;

export type OrderSheetName = keyof typeof REQUIRED_ACTIONS;
export type OpenOrderSheet = (name: OrderSheetName, order: OrderRead) => void;

function isSheetAvailable(name: OrderSheetName, order: OrderRead | undefined): boolean {
  const action = REQUIRED_ACTIONS[name];
  return order !== undefined && (action === null || order.allowedActions.includes(action));
}

type OrderSheetsProps = {
  restaurant: ManagedRestaurant;
  initialName: OrderSheetName;
  initialOrder: OrderRead;
  /** Undefined once the order has left the board. */
  currentOrder: OrderRead | undefined;
};

/** The sheets of one order. They live outside the list, where a card can unmount at any time. */
export function OrderSheets({
  restaurant,
  initialName,
  initialOrder,
  currentOrder,
}: OrderSheetsProps) {
  const { t } = useTranslation('board');
  const { clockTime } = useServerFormat();
  const showOrderChange = useOrderChangeToast();
  const order = currentOrder ?? initialOrder;
  const { sendCommand, pendingType, error, clearError } = useOrderCommand(order.id);
  const [openName, setOpenName] = useState<OrderSheetName | null>(initialName);
  const [hasSentCommand, setHasSentCommand] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  // The event of this phone's own command can arrive before its response.
  if (openName !== null && !hasSentCommand && !isSheetAvailable(openName, currentOrder)) {
    setOpenName(null);
    setIsInterrupted(true);
  }

  useEffect(() => {
    if (isInterrupted) {
      showOrderChange(order.id);
    }
  }, [isInterrupted, order.id, showOrderChange]);

  const closeSheet = () => setOpenName(null);

  function handleSend(command: OrderCommand) {
    setHasSentCommand(true);
    sendCommand(command, {
      onSuccess: ({ number, readyDueAt }) => {
        closeSheet();
        if (command.type === 'extendPrepTime' && readyDueAt) {
          showToast(t('options.extended', { number, time: clockTime(readyDueAt) }), 'success');
        }
      },
      onConflict: closeSheet,
      onError: () => setHasSentCommand(false),
    });
  }

  function switchSheet(name: OrderSheetName) {
    clearError();
    setOpenName(name);
  }

  const getSheetProps = (name: OrderSheetName) => ({
    order,
    isOpen: openName === name,
    isLoading: pendingType !== undefined,
    error: error && !hasSentCommand ? getErrorMessage(error) : undefined,
    onSend: handleSend,
    onClose: closeSheet,
  });

  return (
    <>
      <AcceptSheet {...getSheetProps('accept')} restaurant={restaurant} />
      <DeclineSheet {...getSheetProps('reject')} status="rejected" />
      <DeclineSheet {...getSheetProps('cancel')} status="cancelled" />
      <CollectSheet {...getSheetProps('collect')} />
      <DriverSheet {...getSheetProps('driver')} />
      <OptionsSheet {...getSheetProps('options')} onOpenSheet={switchSheet} />
    </>
  );
}
