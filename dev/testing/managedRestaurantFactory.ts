import type { ManagedRestaurant } from '../../src/api/generated';
import { createId } from './factories';

/** A verified, open restaurant, as its owner reads it. */
export function createManagedRestaurant(
  overrides: Partial<ManagedRestaurant> = {},
): ManagedRestaurant {
  return {
    id: createId(),
    name: 'Dar Lalla Zhor',
    addressText: '12, rue Jura, Maârif',
    phone: '+212522123456',
    lat: 33.59,
    lng: -7.63,
    thumbnailUrl: null,
    zone: { id: createId(), name: 'Maârif', deliveryFeeMad: 10, radiusKm: 6 },
    memberRole: 'owner',
    verification: 'verified',
    appliedAt: '2027-01-04T10:00:00Z',
    rejectionReason: null,
    isSuspended: false,
    suspensionReason: null,
    missingSteps: [],
    isOpen: true,
    isAutoClosed: false,
    pausedUntil: null,
    openState: { status: 'open', closesAt: null, opensAt: null },
    hours: [{ day: 0, open: '11:30', close: '23:00' }],
    datedSchedules: [],
    pickupEnabled: true,
    selfDeliveryEnabled: false,
    minOrderMad: 40,
    avgPrepMin: 20,
    ...overrides,
  };
}
