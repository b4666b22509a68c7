import type {
  CourierRead,
  EarningsRead,
  JobOfferRead,
  OrderRead,
  UserRead,
} from '../../src/api/generated';
import { createId, createUser } from './factories';
import { createOrderRead } from './orderFactory';

const OFFER_TIMEOUT_MS = 60_000;

export function createCourierUser(): UserRead {
  return createUser({ name: 'Youssef Amrani', roles: ['customer', 'courier'] });
}

/** A verified courier who is online and idle. */
export function createCourier(overrides: Partial<CourierRead> = {}): CourierRead {
  return {
    vehicleType: 'moped',
    city: 'Casablanca',
    verification: 'verified',
    rejectionReason: null,
    isSuspended: false,
    suspensionReason: null,
    online: true,
    offlineReason: null,
    position: { lat: 33.585, lng: -7.633 },
    lastFixAt: new Date().toISOString(),
    offer: null,
    activeOrderId: null,
    ...overrides,
  };
}

export function createJobOffer(overrides: Partial<JobOfferRead> = {}): JobOfferRead {
  const { restaurant, dropArea } = createOrderRead();
  return {
    id: createId(),
    orderId: createId(),
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + OFFER_TIMEOUT_MS).toISOString(),
    restaurant,
    dropArea,
    readyDueAt: null,
    isReady: true,
    pickupDistanceKm: 0.7,
    dropDistanceKm: 0.4,
    feeMad: 10,
    totalMad: 87,
    cashChangeForMad: null,
    ...overrides,
  };
}

/** A Ready order, as its platform courier reads it. */
export function createDelivery(overrides: Partial<OrderRead> = {}): OrderRead {
  return createOrderRead({
    capacity: 'driver',
    status: 'ready',
    allowedActions: ['mark_picked_up', 'release'],
    ...overrides,
  });
}

export function createEarnings(overrides: Partial<EarningsRead> = {}): EarningsRead {
  return {
    deliveryCount: 0,
    collectedMad: 0,
    keptMad: 0,
    owedMad: 0,
    paidMad: 0,
    balanceMad: 0,
    advanceMad: 0,
    dueMad: 0,
    firstDate: '2027-01-10',
    lastDate: '2027-01-10',
    ...overrides,
  };
}
