import type { Menu } from '../../src/api/generated';
import type { ApiStubs } from './apiStub';
import { createUser } from './factories';
import { createManagedRestaurant } from './managedRestaurantFactory';

/** The `renderScreen` options of an owner whose restaurant has `menu`. */
export function createMenuEditorOptions(menu: Menu, api: ApiStubs = {}) {
  return {
    user: createUser({ roles: ['customer', 'restaurant'] }),
    api: {
      'GET /users/me/restaurant': { restaurant: createManagedRestaurant(), invitations: [] },
      'GET /restaurants/:id/menu/editor': menu,
      ...api,
    },
  };
}
