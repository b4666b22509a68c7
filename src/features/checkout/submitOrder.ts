import { ApiError, hasErrorCode } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { createOrder, lookUpOrder, type OrderCreate, type OrderRead } from '../../api/generated';
import { createIdempotencyKey } from '../../lib/idempotencyKey';
import { type CheckoutAttempt, getAttempt, saveAttempt } from './attemptStore';
import { isSameRequest } from './orderRequest';

/** `earlier`: the key had already created `order`, from `request`, and nothing new was ordered. */
export type Submission = {
  outcome: 'placed' | 'earlier';
  order: OrderRead;
  request: OrderCreate | null;
};

/** True when `error` leaves it unknown whether the request created an order. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof ApiError && (error.isTransient || error.code === 'invalid_response');
}

/** These refusals precede the server's check of the key, so they settle no earlier request. */
function isRefusedBeforeKeyCheck(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated', 'rate_limited', 'app_version_unsupported');
}

async function findEarlierOrder(attempt: CheckoutAttempt): Promise<Submission | null> {
  const { idempotencyKey, unansweredRequest } = attempt;
  const { order } = await callApi(lookUpOrder({ query: { idempotencyKey } }));
  return order && { outcome: 'earlier', order, request: unansweredRequest };
}

async function sendRequest(attempt: CheckoutAttempt, request: OrderCreate): Promise<Submission> {
  await saveAttempt({ ...attempt, unansweredRequest: request });
  try {
    const headers = { 'Idempotency-Key': attempt.idempotencyKey };
    const order = await callApi(createOrder({ body: request, headers }));
    // A late Retry can replay an order that has ended, and the customer may want a new one.
    return { outcome: order.isActive ? 'placed' : 'earlier', order, request };
  } catch (error) {
    if (!isOutcomeUnknown(error)) {
      const unansweredRequest = isRefusedBeforeKeyCheck(error) ? attempt.unansweredRequest : null;
      await saveAttempt({ ...attempt, unansweredRequest });
    }
    const earlier =
      hasErrorCode(error, 'idempotency_key_reused') && (await findEarlierOrder(attempt));
    if (earlier) {
      return earlier;
    }
    throw error;
  }
}

/**
 * Sends `request` at most once. The key stays the same until it has created an order, also when
 * the request changes, so a delayed earlier request cannot create a second order.
 */
export async function submitOrder(customerId: string, request: OrderCreate): Promise<Submission> {
  const attempt = getAttempt(customerId) ?? {
    customerId,
    idempotencyKey: createIdempotencyKey(),
    unansweredRequest: null,
  };
  const { unansweredRequest } = attempt;
  const hasChanged = unansweredRequest !== null && !isSameRequest(request, unansweredRequest);
  const earlier = hasChanged ? await findEarlierOrder(attempt) : null;
  return earlier ?? sendRequest(attempt, request);
}
