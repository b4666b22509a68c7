import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import type { OrderCreate } from '../../api/generated';
import { showToast } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { ADDRESSES_QUERY_KEY } from '../addresses/addressQueries';
import { clearBasket, getBasket } from '../basket/basketStore';
import { storeOrder } from '../orders/orderCache';
import { clearAttempt } from './attemptStore';
import { hasBasketLines, isSameRequest } from './orderRequest';
import { isOutcomeUnknown, type Submission, submitOrder } from './submitOrder';
import { CHECKOUT_RESTAURANT_QUERY_KEY } from './useCheckoutRestaurant';

const mutationKey = ['placeOrder'];

/** Keeps a basket that the customer has edited since `request` was sent. */
function finishAttempt({ request }: Submission): void {
  const basket = getBasket();
  if (basket && request && hasBasketLines(request, basket)) {
    clearBasket();
  }
  clearAttempt();
}

export function usePlaceOrder(customerId: string) {
  const { t } = useTranslation('checkout');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  // Also counts a request that an earlier visit to Checkout left in flight.
  const isPending = useIsMutating({ mutationKey }) > 0;

  function openOrder(submission: Submission): void {
    navigation.popTo('Tabs', { screen: 'Home' });
    navigation.navigate('Tracking', { orderId: submission.order.id });
    finishAttempt(submission);
  }

  const { mutate, data, error, variables, reset } = useMutation({
    mutationKey,
    mutationFn: (request: OrderCreate) => submitOrder(customerId, request),
    onSuccess(submission) {
      storeOrder(queryClient, submission.order);
      if (submission.outcome === 'earlier') {
        return;
      }
      if (navigation.isFocused()) {
        openOrder(submission);
      } else {
        finishAttempt(submission);
        showToast(t('placed', { number: submission.order.number }));
      }
    },
    onError(failure) {
      if (!isOutcomeUnknown(failure)) {
        // A refusal means that the screen was out of date; fresh data explains it.
        void queryClient.invalidateQueries({ queryKey: CHECKOUT_RESTAURANT_QUERY_KEY });
        void queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY });
      }
    },
  });

  function placeOrder(request: OrderCreate): void {
    // The second tap of a double tap can arrive before the button renders as busy.
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(request);
    }
  }

  /** A failure stops applying once the customer has changed the request that caused it. */
  function getError(request: OrderCreate | null): ApiError | null {
    return variables && isSameRequest(variables, request) ? error : null;
  }

  const earlierSubmission = data?.outcome === 'earlier' ? data : null;
  return { placeOrder, openOrder, isPending, earlierSubmission, getError, reset };
}
