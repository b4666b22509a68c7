import type { RestaurantDetails } from '../../api/generated';
import type { Basket } from '../basket/basket';
import { calculateBasketPrices } from '../basket/pricing';

/** A reason why "Place order" is disabled. */
export type Blocker =
  | 'offline'
  | 'unlisted'
  | 'closed'
  | 'noAddress'
  | 'outsideArea'
  | 'pickupUnavailable'
  | 'belowMinimum';

type CheckoutConditions = {
  basket: Basket;
  /** Undefined until it has loaded. The server checks the order in any case. */
  restaurant: RestaurantDetails | undefined;
  isUnlisted: boolean;
  isAddressMissing: boolean;
  isOnline: boolean;
  hasUnansweredRequest: boolean;
};

export function findBlocker(conditions: CheckoutConditions): Blocker | null {
  const { basket, restaurant } = conditions;
  if (!conditions.isOnline) {
    return 'offline';
  }
  // The order may exist already, whatever has changed at the restaurant since.
  if (conditions.hasUnansweredRequest && !conditions.isAddressMissing) {
    return null;
  }
  if (conditions.isUnlisted) {
    return 'unlisted';
  }
  if (restaurant && restaurant.openState.status !== 'open') {
    return 'closed';
  }
  if (basket.mode === 'pickup') {
    return basket.restaurant.pickupEnabled ? null : 'pickupUnavailable';
  }
  if (conditions.isAddressMissing) {
    return 'noAddress';
  }
  if (restaurant?.deliveryAvailable === false) {
    return 'outsideArea';
  }
  return calculateBasketPrices(basket).missingAmountMad > 0 ? 'belowMinimum' : null;
}
