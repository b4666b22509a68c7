import type { OrderCreate } from '../../api/generated';
import { createPersistedStore } from '../../services/persistedStore';
import { useUser } from '../session/sessionStore';

/** Lasts from the first tap on "Place order" until the customer has seen the order. */
export type CheckoutAttempt = {
  customerId: string;
  idempotencyKey: string;
  /** A request that was sent and may have created an order. */
  unansweredRequest: OrderCreate | null;
};

// The attempt outlives a sign-out, because the token can expire between a timeout and Retry.
const useAttemptStore = createPersistedStore<{ attempt: CheckoutAttempt | null }>(
  'checkoutAttempt',
  () => ({ attempt: null }),
);

export function getAttempt(customerId: string): CheckoutAttempt | null {
  const { attempt } = useAttemptStore.getState();
  return attempt?.customerId === customerId ? attempt : null;
}

export function useUnansweredRequest(): OrderCreate | null {
  const customerId = useUser()?.id;
  return useAttemptStore(({ attempt }) =>
    attempt && attempt.customerId === customerId ? attempt.unansweredRequest : null,
  );
}

/** Resolves once `attempt` is in the device's storage. */
export async function saveAttempt(attempt: CheckoutAttempt): Promise<void> {
  await useAttemptStore.setState({ attempt });
}

export function clearAttempt(): void {
  useAttemptStore.setState({ attempt: null });
}
