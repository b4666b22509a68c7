import type {
  Menu,
  MenuItemRead,
  RestaurantDetails,
  RestaurantSummary,
} from '../../src/api/generated';
import { type Basket, type BasketLine, createLine } from '../../src/features/basket/basket';
import { createId } from './factories';

function createRestaurantFields() {
  return {
    id: createId(),
    name: 'Dar Lalla Zhor',
    categoryNames: ['Tajines', 'Soupes'],
    thumbnailUrl: null,
    coverUrl: null,
    deliveryFeeMad: 10,
    pickupEnabled: true,
    minOrderMad: 0,
    avgPrepMin: 20,
    deliveryEta: { minMinutes: 25, maxMinutes: 35 },
    distanceKm: 0.4,
    deliveryAvailable: true,
  };
}

export function createRestaurantSummary(
  overrides: Partial<RestaurantSummary> = {},
): RestaurantSummary {
  return { ...createRestaurantFields(), isNearby: true, matchedDish: null, ...overrides };
}

export function createRestaurantDetails(
  overrides: Partial<RestaurantDetails> = {},
): RestaurantDetails {
  return {
    ...createRestaurantFields(),
    addressText: '12, rue des Orangers, Maârif',
    lat: 33.585,
    lng: -7.633,
    photoUrl: null,
    openState: { status: 'open', closesAt: null, opensAt: null },
    hours: [],
    datedSchedules: [],
    ...overrides,
  };
}

export function createMenuItem(overrides: Partial<MenuItemRead> = {}): MenuItemRead {
  return {
    id: createId(),
    categoryId: createId(),
    name: 'Tajine de kefta',
    description: '',
    priceMad: 45,
    available: true,
    options: [],
    thumbnailUrl: null,
    photoUrl: null,
    ...overrides,
  };
}

export function createMenu(items: MenuItemRead[]): Menu {
  return { categories: [{ id: createId(), name: 'Plats', items }] };
}

export function createBasketLine(overrides: Partial<BasketLine> = {}): BasketLine {
  return { ...createLine(createMenuItem(), { qty: 1, options: [], note: '' }), ...overrides };
}

export function createBasket(overrides: Partial<Basket> = {}): Basket {
  return {
    restaurant: createRestaurantDetails(),
    mode: 'delivery',
    lines: [createBasketLine()],
    ...overrides,
  };
}
