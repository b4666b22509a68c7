import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import {
  createCourier,
  createCourierUser,
  createEarnings,
  createId,
  createUser,
  renderScreen,
  setAppState,
} from '../../../dev/testing';
import { AvailabilityScreen } from './AvailabilityScreen';
import { useCourierPresence } from './useCourierPresence';

const ONLINE_ROUTE = 'POST /couriers/me/online';
const OFFLINE_ROUTE = 'POST /couriers/me/offline';
const POSITION_ROUTE = 'PUT /couriers/me/position';
const OFFLINE = { online: false, position: null, lastFixAt: null };
const NEVER_PROMPTED = { whenInUsePermission: 'denied', alwaysPermission: 'denied' };

function PresenceHost() {
  useCourierPresence();
  return null;
}

function Subject() {
  return (
    <>
      <PresenceHost />
      <AvailabilityScreen />
    </>
  );
}

function renderAvailability(overrides = {}, phone = {}) {
  let courier = createCourier(overrides);
  const applyChanges = changes => ({ courier: (courier = { ...courier, ...changes }) });
  return renderScreen(Subject, {
    user: createCourierUser(),
    phone,
    api: {
      'GET /couriers/me': () => ({ courier }),
      'GET /couriers/me/earnings': createEarnings({ deliveryCount: 6, keptMad: 60 }),
      [ONLINE_ROUTE]: ({ body }) => applyChanges({ online: true, position: body }),
      [OFFLINE_ROUTE]: () => applyChanges(OFFLINE),
      [POSITION_ROUTE]: ({ body }) => applyChanges({ position: body }),
    },
  });
}

async function toggleOnline() {
  await fireEvent.press(await screen.findByRole('switch', { name: 'Online' }));
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('explains first, then requests when-in-use, then "always", then goes online with a fix', async () => {
  const position = { lat: 33.6, lng: -7.6 };
  const { api, services } = await renderAvailability(OFFLINE, { ...NEVER_PROMPTED, position });
  const requestPermission = jest.spyOn(services.locationService, 'requestPermission');

  await toggleOnline();
  await screen.findByText(/^During a job, Houma sends your location/);
  expect(requestPermission).not.toHaveBeenCalled();
  await pressButton('Continue');

  await screen.findByText('You are online');
  expect(requestPermission.mock.calls).toEqual([['whenInUse'], ['always']]);
  expect(api.getRequests(ONLINE_ROUTE)).toMatchObject([{ body: position }]);
  await waitFor(() => expect(services.phone.getState().isForegroundServiceRunning).toBe(true));
});

test.each([
  ['when-in-use', NEVER_PROMPTED],
  ['"always"', { alwaysPermission: 'denied' }],
])('stays offline and links to the settings when %s is refused', async (_, permissions) => {
  const { api, services } = await renderAvailability(OFFLINE, {
    ...permissions,
    promptAnswer: 'denied',
  });

  await toggleOnline();
  await pressButton('Continue');
  await pressButton('Open settings');

  expect(services.phone.getState().openedUrls).toEqual(['app-settings:']);
  expect(await screen.findByText(/^You cannot be online unless/)).toBeOnTheScreen();
  expect(api.getRequests(ONLINE_ROUTE)).toEqual([]);
});

test('goes offline with the reason when "always" was revoked in the background', async () => {
  const { services } = await renderAvailability();
  await screen.findByText('You are online');

  await setAppState('background');
  services.phone.setState({ alwaysPermission: 'denied' });
  await setAppState('active');

  await screen.findByText('You are offline');
  expect(screen.getByText(/^You cannot be online unless/)).toBeOnTheScreen();
  expect(services.phone.getState().isForegroundServiceRunning).toBe(false);
});

test('stays offline and says why without a fix', async () => {
  const { api } = await renderAvailability(OFFLINE, { position: null });

  await toggleOnline();

  await waitFor(() =>
    expect(JSON.stringify(jest.mocked(showMessage).mock.lastCall)).toContain(
      'position was not found',
    ),
  );
  expect(api.getRequests(ONLINE_ROUTE)).toEqual([]);
});

test('sends a fix at launch, at each return to the app and on request', async () => {
  const { api } = await renderAvailability();
  await waitFor(() => expect(api.getRequests(POSITION_ROUTE)).toHaveLength(1));

  await setAppState('background');
  await setAppState('active');
  await waitFor(() => expect(api.getRequests(POSITION_ROUTE)).toHaveLength(2));

  await pressButton('Update my position');
  await waitFor(() => expect(api.getRequests(POSITION_ROUTE)).toHaveLength(3));
});

test.each([
  ['offers_expired', /^Two offers in a row/],
  ['position_stale', /more than 2 hours old/],
])('explains the offline reason %s, and sends no fix', async (offlineReason, message) => {
  const { api } = await renderAvailability({ ...OFFLINE, offlineReason });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.getRequests(POSITION_ROUTE)).toEqual([]);
});

test('asks before going offline during a job', async () => {
  const { api } = await renderAvailability({ activeOrderId: createId() });

  await toggleOnline();
  expect(api.getRequests(OFFLINE_ROUTE)).toEqual([]);
  await pressButton('Go offline');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('tells an iPhone to keep the app on screen', async () => {
  await renderAvailability({}, { supportsForegroundService: false });

  expect(await screen.findByText(/^Keep Houma on screen/)).toBeOnTheScreen();
});

test('shows a suspension and its reason instead of the switch', async () => {
  await renderAvailability({ ...OFFLINE, isSuspended: true, suspensionReason: 'Unpaid cash' });

  expect(await screen.findByText(/Unpaid cash/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('makes no request for an account without the courier role', async () => {
  const { api, emitEvent } = await renderScreen(PresenceHost, { user: createUser() });

  await emitEvent({ type: 'courier.updated' });

  expect(api.getRequests()).toEqual([]);
});
