import type { OrderRead, OrderStatus } from '../../api/generated';
import type { IconName } from '../../components';

const STEPS = {
  delivery: ['placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered'],
  pickup: ['placed', 'accepted', 'preparing', 'ready', 'collected'],
} as const;

export const STATUS_ICONS: Record<OrderStatus, IconName> = {
  placed: 'send-outline',
  accepted: 'storefront-outline',
  preparing: 'pot-steam-outline',
  ready: 'shopping-outline',
  picked_up: 'moped',
  delivered: 'home-outline',
  collected: 'walk',
  rejected: 'store-remove-outline',
  cancelled: 'close-circle-outline',
};

type Step = (typeof STEPS)[keyof typeof STEPS][number];

export function getOrderProgress({ mode, status }: OrderRead): {
  steps: readonly Step[];
  currentIndex: number;
} {
  const steps: readonly Step[] = STEPS[mode];
  return { steps, currentIndex: steps.findIndex(step => step === status) };
}
