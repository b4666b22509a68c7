import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { useIsOnline } from '../../api/useIsOnline';
import { useAddresses } from '../addresses/addressQueries';
import type { Basket } from '../basket/basket';
import { calculateBasketPrices } from '../basket/pricing';
import { useBrowsingLocation } from '../location/browsingLocationStore';
import { useUnansweredRequest } from './attemptStore';
import { parseCashChange } from './cashChange';
import type { CashChangeInput } from './CashChangeField';
import { findBlocker } from './findBlocker';
import { buildOrderRequest, hasBasketLines, isSameRequest } from './orderRequest';
import { useCheckoutRestaurant } from './useCheckoutRestaurant';

export type Checkout = ReturnType<typeof useCheckout>;

/** Combines the basket with the customer's choices and the restaurant's current state. */
export function useCheckout(storedBasket: Basket, chosenAddressId: string | undefined) {
  const isDelivery = storedBasket.mode === 'delivery';
  const isOnline = useIsOnline();
  const unansweredRequest = useUnansweredRequest();
  // After a restart, Retry sends the address and the change of the unanswered request again.
  const [restoredRequest] = useState(
    unansweredRequest && hasBasketLines(unansweredRequest, storedBasket) ? unansweredRequest : null,
  );
  const [changeInput, setChangeInput] = useState<CashChangeInput>({
    text: String(restoredRequest?.cashChangeForMad ?? ''),
    isCustom: false,
    isComplete: true,
  });

  const addresses = useAddresses();
  const addressId = chosenAddressId ?? restoredRequest?.addressId;
  const address =
    addresses.data?.find(({ id }) => id === addressId) ??
    addresses.data?.find(({ isDefault }) => isDefault);
  const isAwaitingAddresses = isDelivery && addresses.data === undefined;

  const browsingCoordinate = useBrowsingLocation()?.coordinate;
  const { data: restaurant, error: restaurantError } = useCheckoutRestaurant(
    storedBasket.restaurant.id,
    isDelivery ? address : browsingCoordinate,
    !isAwaitingAddresses,
  );
  // The fee is left as the customer saw it: a new one must be confirmed in the diff sheet.
  const { minOrderMad, pickupEnabled } = restaurant ?? storedBasket.restaurant;
  const basket = {
    ...storedBasket,
    restaurant: { ...storedBasket.restaurant, minOrderMad, pickupEnabled },
  };
  const prices = calculateBasketPrices(basket);

  const change = parseCashChange(isDelivery ? changeInput.text : '', prices.totalMad);
  const choices = change.isValid
    ? { addressId: address?.id ?? null, cashChangeForMad: change.amountMad }
    : null;
  const request = choices && buildOrderRequest(basket, choices);

  return {
    basket,
    prices,
    restaurant,
    addresses,
    address,
    isAwaitingAddresses,
    changeInput,
    setChangeInput,
    /** Both are null while the typed change is invalid. */
    choices,
    request,
    hasUnansweredRequest: unansweredRequest !== null,
    isRetry: request !== null && isSameRequest(request, unansweredRequest),
    blocker: findBlocker({
      basket,
      restaurant,
      isOnline,
      isUnlisted: hasErrorCode(restaurantError, 'not_found'),
      isAddressMissing: isDelivery && addresses.data?.length === 0,
      hasUnansweredRequest: unansweredRequest !== null,
    }),
  };
}
