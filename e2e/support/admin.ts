import type { Coordinate } from '../../src/lib/coordinate';
import type { Actor } from './api';
import { createUser, type Customer, type Restaurant } from './factories';
import { runSql } from './api';
import { acceptOfferedJob, changeOrderStatus, placeOrder } from './orders';

/** Returns a user whose restaurant application is pending. */
export async function createRestaurantApplicant(name: string, pin: Coordinate): Promise<Actor> {
  const applicant = await createUser({ name: 'Hassan Idrissi' });
  await applicant.api.post('/restaurants', {
    ...pin,
    name,
    addressText: '8, rue du Souk',
    phone: '+212522000099',
    minOrderMad: 40,
    avgPrepMin: 20,
  });
  return applicant;
}

/** Returns an order that `courier` picked up, 10 minutes after their last contact. */
export async function createSilentCourierOrder(
  customer: Customer,
  restaurant: Restaurant,
  courier: Actor,
) {
  const order = await placeOrder(customer, restaurant);
  await changeOrderStatus(restaurant.owner, order.id, 'accepted', {
    prepMin: 5,
    dispatch: 'platform',
  });
  await acceptOfferedJob(courier);
  await changeOrderStatus(restaurant.owner, order.id, 'preparing');
  await changeOrderStatus(restaurant.owner, order.id, 'ready');
  await changeOrderStatus(courier, order.id, 'picked_up');
  await runSql(
    "UPDATE orders SET courier_seen_at = now() - interval '10 minutes' WHERE id = :'id'",
    { id: order.id },
  );
  return order;
}
