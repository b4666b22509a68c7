import type {
  AdminOverview,
  AdminRestaurantRead,
  AdminUserRead,
  AdminZoneRead,
} from '../../src/api/generated';
import { createId } from './factories';

const CREATED_AT = '2027-01-09T12:00:00Z';

export function createAdminOverview(overrides: Partial<AdminOverview> = {}): AdminOverview {
  return {
    date: '2027-01-11',
    activeOrderCount: 0,
    completedOrderCount: 0,
    cancelledOrderCount: 0,
    rejectedOrderCount: 0,
    completedTotalMad: 0,
    onlineCourierCount: 0,
    attentionOrderCount: 0,
    pendingRestaurantCount: 0,
    pendingCourierCount: 0,
    ...overrides,
  };
}

export function createAdminZone(overrides: Partial<AdminZoneRead> = {}): AdminZoneRead {
  return {
    id: createId(),
    name: 'Maârif',
    centerLat: 33.58,
    centerLng: -7.63,
    radiusKm: 6,
    deliveryFeeMad: 10,
    restaurantCount: 0,
    ...overrides,
  };
}

/** Returns a pending restaurant. */
export function createAdminRestaurant(
  overrides: Partial<AdminRestaurantRead> = {},
): AdminRestaurantRead {
  return {
    id: createId(),
    name: 'Al Amal',
    addressText: '8, rue du Souk',
    phone: '+212522000099',
    lat: 33.58,
    lng: -7.63,
    verification: 'pending',
    appliedAt: CREATED_AT,
    rejectionReason: null,
    isSuspended: false,
    suspensionReason: null,
    isOpen: false,
    minOrderMad: 40,
    avgPrepMin: 20,
    zone: null,
    suggestedZone: null,
    owner: null,
    members: [],
    ...overrides,
  };
}

export function createAdminUser(overrides: Partial<AdminUserRead> = {}): AdminUserRead {
  return {
    id: createId(),
    name: 'Youssef Amrani',
    phone: '+212600000003',
    roles: ['customer'],
    createdAt: CREATED_AT,
    bannedAt: null,
    courier: null,
    restaurant: null,
    activeOrderIds: [],
    ...overrides,
  };
}
