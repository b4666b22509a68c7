import { waitFor } from '@testing-library/react-native';

import { createUser, renderWithProviders } from '../../../dev/testing';
import { getUser } from '../session/sessionStore';
import { useMyRestaurant } from './myRestaurantQueries';

function QueryHost() {
  useMyRestaurant();
  return null;
}

test('drops the staff role of a removed member who missed the event', async () => {
  const user = createUser({ roles: ['customer', 'restaurant'] });

  await renderWithProviders(<QueryHost />, {
    user,
    api: {
      'GET /users/me/restaurant': { restaurant: null, invitations: [] },
      'GET /users/me': { ...user, roles: ['customer'] },
    },
  });

  await waitFor(() => expect(getUser()?.roles).toEqual(['customer']));
});
