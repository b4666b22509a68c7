import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AdminRestaurantRead } from '../../../api/generated';
import { createUser, renderScreen, replyWithError } from '../../../../dev/testing';
import {
  createAdminOverview,
  createAdminRestaurant,
  createAdminZone,
} from '../../../../dev/testing/adminFactories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { VerificationsScreen } from './VerificationsScreen';

const QUEUE_ROUTE = 'GET /admin/applications/restaurants';
const APPROVE_ROUTE = 'POST /admin/restaurants/:id/approve';
const REJECT_ROUTE = 'POST /admin/restaurants/:id/reject';
const EMPTY_PAGE = { items: [], nextCursor: null };
const MAARIF = createAdminZone();
const AGDAL = createAdminZone({ name: 'Agdal', centerLat: 34, centerLng: -6.85 });

function renderQueue(overrides: Partial<AdminRestaurantRead> = {}, zones = [AGDAL, MAARIF]) {
  const restaurant = createAdminRestaurant({ suggestedZone: MAARIF, ...overrides });
  return renderScreen(VerificationsScreen, {
    user: createUser({ roles: ['admin'] }),
    api: {
      'GET /admin/overview': createAdminOverview({
        pendingRestaurantCount: 1,
        pendingCourierCount: 2,
      }),
      'GET /admin/zones': { items: zones },
      [QUEUE_ROUTE]: { items: [restaurant], nextCursor: null },
      [APPROVE_ROUTE]: {},
      [REJECT_ROUTE]: {},
    },
  });
}

test('shows the size of both queues', async () => {
  await renderQueue();

  expect(await screen.findByRole('tab', { name: 'Restaurants · 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Couriers · 2' })).toBeOnTheScreen();
});

test('approves in the suggested zone and removes the card', async () => {
  const { api } = await renderQueue();
  await pressButton('Approve, Al Amal');
  api.stub({ [QUEUE_ROUTE]: EMPTY_PAGE });

  await pressButton('Approve');

  expect(await screen.findByText('No pending applications')).toBeOnTheScreen();
  expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([{ body: { zoneId: MAARIF.id } }]);
});

test('approves in the zone that the administrator selects', async () => {
  const { api } = await renderQueue();
  await pressButton('Approve, Al Amal');

  await pressButton(/^Delivery zone/);
  await pressButton(/^Agdal/, 'radio');
  await pressButton('Approve');

  await waitFor(() =>
    expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([{ body: { zoneId: AGDAL.id } }]),
  );
});

test('offers to create a zone at the pin when none exists', async () => {
  const { getLastNavigation } = await renderQueue(
    { suggestedZone: null, lat: 30.9, lng: -6.9 },
    [],
  );
  await pressButton('Approve, Al Amal');
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();

  await pressButton('Create a zone here');

  expect(getLastNavigation()).toEqual({
    name: 'ZoneEditor',
    params: { center: { lat: 30.9, lng: -6.9 } },
  });
});

test('sends a rejection only with a reason', async () => {
  const { api } = await renderQueue();
  await pressButton('Reject, Al Amal');
  await pressButton('Reject application');
  expect(await screen.findByText('Enter the reason.')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Reason'), ' Wrong address ');
  await pressButton('Reject application');

  await waitFor(() =>
    expect(api.getRequests(REJECT_ROUTE)).toMatchObject([{ body: { reason: 'Wrong address' } }]),
  );
});

test('keeps the refusal visible when another administrator has already decided', async () => {
  const { api } = await renderQueue();
  await pressButton('Approve, Al Amal');
  api.stub({
    [QUEUE_ROUTE]: EMPTY_PAGE,
    [APPROVE_ROUTE]: replyWithError('application_not_pending', 409),
  });

  await pressButton('Approve');

  await screen.findByText('No pending applications', { includeHiddenElements: true });
  expect(screen.getByText('This application has already been decided.')).toBeOnTheScreen();
});

test('loads the queue on a retry after an error', async () => {
  const { api } = await renderScreen(VerificationsScreen, {
    user: createUser({ roles: ['admin'] }),
    api: {
      'GET /admin/overview': createAdminOverview(),
      [QUEUE_ROUTE]: replyWithError('forbidden', 403),
    },
  });
  await screen.findByText('Could not load');
  api.stub({ [QUEUE_ROUTE]: EMPTY_PAGE });

  await pressButton('Retry');

  expect(await screen.findByText('No pending applications')).toBeOnTheScreen();
});
