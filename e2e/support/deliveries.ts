import type { Actor } from './api';
import type { Restaurant } from './factories';
import { acceptOfferedJob, changeOrderStatus } from './orders';

/** Takes a Placed delivery order to Ready, with `courier` assigned through its offer. */
export async function assignReadyOrder(restaurant: Restaurant, courier: Actor, orderId: string) {
  await changeOrderStatus(restaurant.owner, orderId, 'accepted', { prepMin: 5 });
  await changeOrderStatus(restaurant.owner, orderId, 'preparing');
  await changeOrderStatus(restaurant.owner, orderId, 'ready');
  await acceptOfferedJob(courier);
}

export async function completeDelivery(courier: Actor, orderId: string) {
  await changeOrderStatus(courier, orderId, 'picked_up');
  await changeOrderStatus(courier, orderId, 'delivered', { isCashCollected: true });
}
