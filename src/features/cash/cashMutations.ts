import { useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  type PaymentRead,
  recordCounterPayment,
  recordPayment,
  recordRefund,
} from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { CASH_KEY, type StatementRef } from './cashQueries';

/** Also refetches after a failure: a request that timed out may have been recorded. */
function useCashMutation<Variables>(sendRequest: (variables: Variables) => Promise<PaymentRead>) {
  const queryClient = useQueryClient();
  const refreshCash = () => queryClient.invalidateQueries({ queryKey: [CASH_KEY] });
  return useDeduplicatedMutation({
    mutationFn: sendRequest,
    onSuccess: refreshCash,
    onError: () => void refreshCash(),
  });
}

/** Only the receiver records: staff a courier's payment, and a courier a restaurant's refund. */
export function useRecordPayment({ side, ...path }: StatementRef, idempotencyKey: string) {
  const sendPayment = side === 'courier' ? recordRefund : recordPayment;
  return useCashMutation((amountMad: number) =>
    callApi(
      sendPayment({ path, headers: { 'Idempotency-Key': idempotencyKey }, body: { amountMad } }),
    ),
  );
}

export function useRecordCounterPayment(restaurantId: string, orderId: string) {
  return useCashMutation((courierId: string) =>
    callApi(recordCounterPayment({ path: { restaurantId }, body: { orderId, courierId } })),
  );
}
