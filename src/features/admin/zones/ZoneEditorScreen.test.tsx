import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeGeocodeService } from '../../../../dev/fakes/fakeLocation';
import {
  createUser,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../../dev/testing';
import { createAdminZone } from '../../../../dev/testing/adminFactories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { ZoneEditorScreen } from './ZoneEditorScreen';

const ZONE = createAdminZone();

function renderEditor(params: object) {
  return renderScreen(ZoneEditorScreen, {
    user: createUser({ roles: ['admin'] }),
    params,
    api: { 'POST /admin/zones': ZONE, 'PUT /admin/zones/:id': ZONE },
  });
}

test('creates a zone at the given centre with a radius of 6 km', async () => {
  const { api, getCurrentRouteName } = await renderEditor({ center: { lat: 34, lng: -6.85 } });

  await fireEvent.changeText(screen.getByLabelText('Zone name'), ' Agdal ');
  await pressButton('Save zone');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
  expect(api.getRequests('POST /admin/zones')).toMatchObject([
    { body: { name: 'Agdal', centerLat: 34, centerLng: -6.85, radiusKm: 6 } },
  ]);
});

test('requires a name', async () => {
  await renderEditor({});

  await pressButton('Save zone');

  expect(await screen.findByText('Enter the zone’s name.')).toBeOnTheScreen();
});

test('disables saving when the centre is outside Morocco', async () => {
  const reverseGeocode = jest.spyOn(fakeGeocodeService, 'reverseGeocode').mockReturnValue(null);
  await renderEditor({ center: { lat: 48.85, lng: 2.35 } });
  reverseGeocode.mockRestore();

  expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled();
});

test('keeps the changes after a failed save', async () => {
  const { api } = await renderEditor({ zone: ZONE });
  api.stub({ 'PUT /admin/zones/:id': replyWithFailure('timeout') });

  await pressButton('Increase: Delivery fee');
  await pressButton('Save zone');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByText(/^11.MAD/)).toBeOnTheScreen();
});

test('asks before it discards changes', async () => {
  await renderEditor({ zone: ZONE });

  await pressButton('Increase: Delivery radius');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leads from a refused deletion to the restaurants of the zone', async () => {
  const { api, getLastNavigation } = await renderEditor({ zone: ZONE });
  api.stub({ 'DELETE /admin/zones/:id': replyWithError('zone_has_restaurants', 409) });
  await pressButton('Delete zone');
  await pressButton('Delete zone');
  await screen.findByText(/Move them to another zone first/);

  await pressButton('View its restaurants');

  expect(getLastNavigation()).toMatchObject({
    name: 'ZoneRestaurants',
    params: { zoneId: ZONE.id },
  });
});
