import { useCourierPresence } from '../features/courier/useCourierPresence';
import { useDeliveryEffects } from '../features/delivery/useDeliveryEffects';

/** A component of its own, so that its queries do not render the navigators again. */
export function DriverEffects() {
  useCourierPresence();
  useDeliveryEffects();
  return null;
}
