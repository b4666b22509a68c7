import type { Coordinate } from '../../src/lib/coordinate';
import { createActor, createApiClient, type Actor } from './api';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

/** Columns of the server's model, in camelCase. */
type Values = Record<string, unknown>;

export type MenuItem = { id: string; name: string; priceMad: number };

export type Restaurant = Coordinate & {
  id: string;
  name: string;
  zoneId: string;
  deliveryFeeMad: number;
  owner: Actor;
  items: { tajine: MenuItem; harira: MenuItem; tea: MenuItem };
};

export type Customer = Actor & { address: Coordinate & { id: string } };

async function postFixture(path: string, values: Values = {}) {
  return (await createApiClient().post(`/fixtures/${path}`, values)).data;
}

export function offsetNorth({ lat, lng }: Coordinate, distanceKm: number): Coordinate {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}

/** Returns a point about 25 km from that of any other test. */
export function allocateLocation(): Promise<Coordinate> {
  return postFixture('locations');
}

export async function restoreSeedData(): Promise<void> {
  await postFixture('restore');
}

export async function createUser(values: Values = {}): Promise<Actor> {
  return createActor(await postFixture('users', values));
}

export function createAdmin(): Promise<Actor> {
  return createUser({ name: 'Nadia Alaoui', roles: ['customer', 'admin'] });
}

/** Returns a user whose default address is at `coordinate`. */
export async function createCustomer(
  coordinate: Coordinate,
  values: Values = {},
): Promise<Customer> {
  const user = await createUser(values);
  const address = await postFixture(`users/${user.id}/addresses`, {
    ...coordinate,
    isDefault: true,
  });
  return { ...user, address: { ...coordinate, id: address.id } };
}

/** Returns a verified courier who is online at `coordinate`, or offline if it is null. */
export async function createCourier(
  coordinate: Coordinate | null,
  values: Values = {},
): Promise<Actor> {
  const presence = coordinate
    ? { lastLat: coordinate.lat, lastLng: coordinate.lng }
    : { online: false };
  return createActor(await postFixture('couriers', { ...presence, ...values }));
}

export async function createStaffMember(
  restaurant: Restaurant,
  values: Values = {},
): Promise<Actor> {
  return createActor(await postFixture(`restaurants/${restaurant.id}/members`, values));
}

async function createMenu(restaurantId: string): Promise<Restaurant['items']> {
  const path = `restaurants/${restaurantId}`;
  const dishes = await postFixture(`${path}/categories`, { name: 'Plats', sort: 0 });
  const drinks = await postFixture(`${path}/categories`, { name: 'Boissons', sort: 1 });
  return {
    tajine: await postFixture(`${path}/items`, {
      categoryId: dishes.id,
      name: 'Tajine de kefta',
      priceMad: 45,
      options: [
        { name: 'Œuf', priceMad: 3 },
        { name: 'Frites', priceMad: 8 },
      ],
    }),
    harira: await postFixture(`${path}/items`, {
      categoryId: dishes.id,
      name: 'Harira',
      priceMad: 12,
      sort: 1,
    }),
    tea: await postFixture(`${path}/items`, {
      categoryId: drinks.id,
      name: 'Thé à la menthe',
      priceMad: 8,
    }),
  };
}

/** Returns a verified, always open restaurant with its own zone, owner and menu. */
export async function createRestaurant(
  { lat, lng }: Coordinate,
  {
    deliveryFeeMad = 10,
    radiusKm = 6,
    zoneName = 'Maârif',
    ...values
  }: Values & { deliveryFeeMad?: number } = {},
): Promise<Restaurant> {
  const zone = await postFixture('zones', {
    name: zoneName,
    centerLat: lat,
    centerLng: lng,
    deliveryFeeMad,
    radiusKm,
  });
  const { id, name, owner } = await postFixture('restaurants', {
    lat,
    lng,
    zoneId: zone.id,
    ...values,
  });
  return {
    id,
    name,
    lat,
    lng,
    zoneId: zone.id,
    deliveryFeeMad,
    owner: createActor(owner),
    items: await createMenu(id),
  };
}
