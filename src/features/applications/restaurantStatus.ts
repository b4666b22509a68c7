import type { ManagedRestaurant, Verification } from '../../api/generated';
import type { IconName } from '../../components';
import type { PaletteName, Tone } from '../../theme';

type RestaurantStatus = Verification | 'suspended';

export const STATUS_STYLES: Record<
  RestaurantStatus,
  { icon: IconName; palette: PaletteName; tone: Tone }
> = {
  pending: { icon: 'shield-search', palette: 'saffron', tone: 'warning' },
  rejected: { icon: 'shield-alert', palette: 'pink', tone: 'error' },
  verified: { icon: 'shield-check', palette: 'green', tone: 'success' },
  suspended: { icon: 'shield-off', palette: 'pink', tone: 'error' },
};

export function getRestaurantStatus(restaurant: ManagedRestaurant): RestaurantStatus {
  return restaurant.isSuspended ? 'suspended' : restaurant.verification;
}
