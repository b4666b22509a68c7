import { useBackgroundAlerts } from '../features/alerts/useBackgroundAlerts';
import { useMyRestaurant } from '../features/myRestaurant/myRestaurantQueries';

/** Keeps the staff of an open restaurant reachable, whichever role is active. */
export function RestaurantEffects() {
  useBackgroundAlerts(useMyRestaurant().data?.restaurant?.isOpen ?? false);
  return null;
}
