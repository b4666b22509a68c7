import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createId, createUser, renderScreen, replyWithError } from '../../../../dev/testing';
import {
  createAdminRestaurant,
  createAdminUser,
  createAdminZone,
} from '../../../../dev/testing/adminFactories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { AdminRestaurantScreen } from './AdminRestaurantScreen';
import { AdminSearchScreen } from './AdminSearchScreen';
import { AdminUserScreen } from './AdminUserScreen';
import { RestaurantPinScreen } from './RestaurantPinScreen';

const ADMIN = createUser({ roles: ['admin'] });
const USER = createAdminUser();
const ZONE = createAdminZone();
const RESTAURANT = createAdminRestaurant({
  verification: 'verified',
  zone: ZONE,
  suggestedZone: ZONE,
});

function renderUser(user = USER) {
  return renderScreen(AdminUserScreen, {
    user: ADMIN,
    params: { userId: user.id },
    api: { 'GET /admin/users/:id': user },
  });
}

function renderRestaurant() {
  return renderScreen(AdminRestaurantScreen, {
    user: ADMIN,
    params: { restaurantId: RESTAURANT.id },
    api: { 'GET /admin/restaurants/:id': RESTAURANT },
  });
}

async function submitReason(label: string, reason: string) {
  await fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  await pressButton(label);
}

test('opens a user found by phone number', async () => {
  const { api, getLastNavigation } = await renderScreen(AdminSearchScreen, {
    user: ADMIN,
    api: { 'GET /admin/search': { users: [USER], restaurants: [], hasMore: false } },
  });

  await fireEvent.changeText(screen.getByPlaceholderText('Name or phone'), ' 06 00 ');
  await pressButton(/Youssef Amrani/);

  expect(api.getRequests('GET /admin/search')).toMatchObject([{ query: { query: '06 00' } }]);
  expect(getLastNavigation()).toEqual({ name: 'AdminUser', params: { userId: USER.id } });
});

test('gives the remedy for a refused ban and keeps the typed reason', async () => {
  const { api } = await renderUser();
  api.stub({ 'POST /admin/users/:id/ban': replyWithError('ban_active_order', 409) });
  await pressButton('Ban this account');

  await submitReason('Ban this account', 'Fake orders');

  expect(await screen.findByText(/or cancel it first/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Fake orders')).toBeOnTheScreen();
});

test('lifts a ban', async () => {
  const { api } = await renderUser({ ...USER, bannedAt: USER.createdAt });
  await pressButton('Lift the ban');
  api.stub({ 'POST /admin/users/:id/unban': {}, 'GET /admin/users/:id': USER });

  await pressButton('Lift the ban');

  expect(await screen.findByRole('button', { name: 'Ban this account' })).toBeOnTheScreen();
});

test('shows the reason and offers to restore after a suspension', async () => {
  const { api } = await renderRestaurant();
  await pressButton('Suspend restaurant');
  api.stub({
    'POST /admin/restaurants/:id/suspend': {},
    'GET /admin/restaurants/:id': { ...RESTAURANT, isSuspended: true, suspensionReason: 'Hygiene' },
  });

  await submitReason('Suspend restaurant', 'Hygiene');

  expect(await screen.findByRole('button', { name: 'Restore restaurant' })).toBeOnTheScreen();
  expect(screen.getByText(/Reason: .Hygiene/)).toBeOnTheScreen();
});

test('moves a restaurant to another zone', async () => {
  const otherZone = createAdminZone({ name: 'Agdal' });
  const { api } = await renderRestaurant();
  api.stub({
    'GET /admin/zones': { items: [ZONE, otherZone] },
    'PUT /admin/restaurants/:id/zone': {},
  });

  await pressButton(/Maârif. zone/);
  await pressButton(/^Delivery zone/);
  await pressButton(/^Agdal/, 'radio');
  await pressButton('Change zone');

  await waitFor(() =>
    expect(api.getRequests('PUT /admin/restaurants/:id/zone')).toMatchObject([
      { body: { zoneId: otherZone.id } },
    ]),
  );
});

test('saves the pin with its address', async () => {
  const pin = { lat: 33.58, lng: -7.63 };
  const { api, getCurrentRouteName } = await renderScreen(RestaurantPinScreen, {
    user: ADMIN,
    params: { restaurantId: createId(), pin, addressText: '8, rue du Souk' },
    api: { 'PUT /admin/restaurants/:id/pin': {} },
  });

  await fireEvent.changeText(screen.getByLabelText('Address'), '10, rue du Souk');
  await pressButton('Save location');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
  expect(api.getRequests('PUT /admin/restaurants/:id/pin')).toMatchObject([
    { body: { ...pin, addressText: '10, rue du Souk' } },
  ]);
});
