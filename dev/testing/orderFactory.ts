import type { OrderLineRead, OrderRead } from '../../src/api/generated';
import { createId } from './factories';

export function createOrderLine(overrides: Partial<OrderLineRead> = {}): OrderLineRead {
  return {
    itemId: createId(),
    name: 'Tajine de poulet',
    qty: 2,
    options: [],
    unitPriceMad: 45,
    linePriceMad: 90,
    note: '',
    thumbnailUrl: null,
    ...overrides,
  };
}

/** A delivery order that was just placed, as its customer reads it. */
export function createOrderRead(overrides: Partial<OrderRead> = {}): OrderRead {
  const createdAt = '2027-01-10T12:41:00Z';
  return {
    id: createId(),
    number: 1042,
    version: 1,
    capacity: 'customer',
    allowedActions: [],
    mode: 'delivery',
    status: 'placed',
    statusHistory: [{ status: 'placed', at: createdAt }],
    isActive: true,
    restaurantId: createId(),
    restaurant: {
      name: 'Dar Lalla Zhor',
      phone: '+212522123456',
      addressText: '12, rue Jura, Maârif',
      lat: 33.59,
      lng: -7.63,
      thumbnailUrl: null,
    },
    customer: { name: 'Salma Bennani', phone: '+212612345678' },
    addressSnapshot: {
      label: 'Maison',
      text: 'Maârif, Casablanca',
      details: '24, rue des Orangers',
      instructions: '',
      lat: 33.58,
      lng: -7.62,
    },
    dropArea: { text: 'Maârif, Casablanca', lat: 33.58, lng: -7.62 },
    distanceKm: 1.4,
    lines: [createOrderLine()],
    subtotalMad: 90,
    deliveryFeeMad: 10,
    totalMad: 100,
    cashChangeForMad: null,
    changeDueMad: null,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    acceptDeadlineAt: null,
    prepMin: null,
    readyDueAt: null,
    eta: null,
    reasonCode: null,
    rejectReason: null,
    cancelReason: null,
    cancelledBy: null,
    dispatch: 'platform',
    isLookingForCourier: false,
    hasNoCourierAlert: false,
    courierId: null,
    courier: null,
    courierPosition: null,
    courierLastSeenAt: null,
    isLiveTrackingAvailable: false,
    ...overrides,
  };
}
