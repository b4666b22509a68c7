import type { Role } from '../../api/generated';
import { zRole } from '../../api/generated/zod.gen';
import type { Destination } from '../../lib/navigation';
import type { NotificationData } from '../../services/Notifier';
import type { SoundName } from '../../services/SoundPlayer';

export function getPushRole(data: NotificationData): Role {
  return zRole.safeParse(data.role).data ?? 'customer';
}

/** Returns undefined for the system's default sound. A test plays the sound of the real alert. */
export function getPushSound(data: NotificationData): SoundName | undefined {
  if (data.type === 'test') {
    return getPushRole(data) === 'courier' ? 'job_offer' : 'new_order';
  }
  if (data.type === 'job_offer') {
    return 'job_offer';
  }
  return data.type === 'order_new' ? 'new_order' : undefined;
}

export function getPushDestination(data: NotificationData): Destination {
  const { type, orderId } = data;
  const role = getPushRole(data);
  if (type === 'test') {
    return { name: 'Alerts' };
  }
  if (orderId !== undefined && type === 'delivery_assigned') {
    return { name: 'Delivery', params: { orderId } };
  }
  if (orderId !== undefined && role === 'customer') {
    return { name: 'Tracking', params: { orderId } };
  }
  if (type === 'order_new') {
    return { name: 'Tabs', params: { screen: 'Board', params: { segment: 'new' } } };
  }
  const tabs = {
    customer: 'Account',
    restaurant: 'Board',
    courier: 'Jobs',
    admin: 'Verifications',
  } as const;
  return { name: 'Tabs', params: { screen: tabs[role] } };
}
