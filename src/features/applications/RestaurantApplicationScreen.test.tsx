import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ManagedRestaurant } from '../../api/generated';
import { createManagedRestaurant, createUser, renderScreen } from '../../../dev/testing';
import { RestaurantApplicationScreen } from './RestaurantApplicationScreen';

const RESUBMIT_ROUTE = 'PUT /restaurants/:id/application';

function renderApplication(restaurant: ManagedRestaurant | null) {
  const pendingRestaurant = createManagedRestaurant({ verification: 'pending' });
  return renderScreen(RestaurantApplicationScreen, {
    user: createUser({ roles: restaurant ? ['customer', 'restaurant'] : ['customer'] }),
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [] },
      'GET /zones/suggestion': { zone: pendingRestaurant.zone },
      [RESUBMIT_ROUTE]: pendingRestaurant,
    },
  });
}

async function sendApplication() {
  await fireEvent.press(screen.getByRole('button', { name: 'Send the application' }));
}

test('requires a pin that the applicant has placed', async () => {
  const { api } = await renderApplication(null);

  await fireEvent.changeText(await screen.findByLabelText('Restaurant name'), 'Snack Al Wifaq');
  await fireEvent.changeText(screen.getByLabelText('Address'), '60, rue des Amandiers');
  await sendApplication();

  expect(await screen.findByText('Place the restaurant on the map.')).toBeOnTheScreen();
  expect(api.getRequests('POST /restaurants')).toEqual([]);
});

test('shows the suggested zone and its fee', async () => {
  await renderApplication(createManagedRestaurant({ verification: 'pending' }));

  expect(await screen.findByText(/Maârif. zone · delivery 10/)).toBeOnTheScreen();
});

test('resubmits a rejected application with its earlier values', async () => {
  const restaurant = createManagedRestaurant({ verification: 'rejected', rejectionReason: 'No' });
  const { name, phone, lat, lng, minOrderMad, avgPrepMin } = restaurant;
  const { api, getLastNavigation } = await renderApplication(restaurant);

  await fireEvent.changeText(await screen.findByLabelText('Address'), '14, rue Jura');
  await sendApplication();

  await waitFor(() => expect(getLastNavigation()?.name).toBe('RestaurantStatus'));
  expect(api.getRequests(RESUBMIT_ROUTE)[0]?.body).toEqual({
    name,
    addressText: '14, rue Jura',
    phone,
    lat,
    lng,
    minOrderMad,
    avgPrepMin,
  });
});
