import { type ApiError, hasErrorCode } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import {
  extendPrepTime,
  type OrderDispatchUpdate,
  type OrderRead,
  type OrderStatusUpdate,
  replaceCourier,
  updateOrderDispatch,
  updateOrderStatus,
  waitForCourier,
} from '../../api/generated';
import { useOrderMutation } from '../orders/orderMutations';
import { useOrderChangeToast } from './useOrderChangeToast';

export type OrderCommand =
  | { type: 'status'; body: OrderStatusUpdate }
  | { type: 'dispatch'; body: OrderDispatchUpdate }
  | { type: 'extendPrepTime' | 'waitForCourier' | 'replaceCourier' };

function requestCommand(orderId: string, command: OrderCommand): Promise<OrderRead> {
  const path = { orderId };
  switch (command.type) {
    case 'status':
      return callApi(
        updateOrderStatus({ path, query: { capacity: 'restaurant' }, body: command.body }),
      );
    case 'dispatch':
      return callApi(updateOrderDispatch({ path, body: command.body }));
    case 'extendPrepTime':
      return callApi(extendPrepTime({ path }));
    case 'waitForCourier':
      return callApi(waitForCourier({ path }));
    case 'replaceCourier':
      return callApi(replaceCourier({ path }));
  }
}

type CommandCallbacks = {
  onSuccess?: (order: OrderRead) => void;
  /** Another party changed the order first. A toast already explains it. */
  onConflict?: () => void;
  onError?: (error: ApiError) => void;
};

export function useOrderCommand(orderId: string) {
  const showOrderChange = useOrderChangeToast();
  const mutation = useOrderMutation(orderId, (command: OrderCommand) =>
    requestCommand(orderId, command),
  );

  function sendCommand(command: OrderCommand, callbacks: CommandCallbacks) {
    // Unlike the callbacks of `mutate`, these also run after a refetch has removed the card.
    mutation.mutateAsync(command).then(callbacks.onSuccess, (error: ApiError) => {
      if (hasErrorCode(error, 'order_state_conflict')) {
        showOrderChange(orderId);
        callbacks.onConflict?.();
      } else {
        callbacks.onError?.(error);
      }
    });
  }

  return {
    sendCommand,
    pendingType: mutation.isPending ? mutation.variables.type : undefined,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
