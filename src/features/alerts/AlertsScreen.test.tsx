import { act, fireEvent, screen } from '@testing-library/react-native';

import { createUser, renderScreen, setAppState } from '../../../dev/testing';
import { AlertsScreen } from './AlertsScreen';
import { ARRIVAL_TIMEOUT_MS } from './useAlertTest';

function renderAlerts(phone = {}) {
  return renderScreen(AlertsScreen, {
    user: createUser({ roles: ['customer', 'courier'] }),
    phone,
    api: { 'POST /users/me/test-alert': null },
  });
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => jest.useRealTimers());

test('requests a missing permission', async () => {
  await renderAlerts({ notificationPermission: 'denied' });

  await pressButton('Allow notifications');

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('opens the settings for a blocked permission, and reads it again on return', async () => {
  const { services } = await renderAlerts({ notificationPermission: 'blocked' });

  await pressButton('Open settings');
  await setAppState('background');
  services.phone.setState({ notificationPermission: 'granted' });
  await setAppState('active');

  expect(services.phone.getState().openedUrls).toEqual(['app-settings:']);
  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('leads to the battery settings while Android restricts the app', async () => {
  const { services } = await renderAlerts({ isBatteryOptimizationEnabled: true });

  await pressButton('Open battery settings');

  expect(services.phone.getState().openedUrls).toEqual(['battery-settings:']);
});

test('states the limit on a phone without a foreground service', async () => {
  await renderAlerts({ supportsForegroundService: false });

  expect(await screen.findByText(/alerts arrive only while Houma is on screen/)).toBeOnTheScreen();
});

test('confirms a test alert when its push arrives', async () => {
  const { api, emitEvent } = await renderAlerts();
  await pressButton('Test my alert');

  await emitEvent({ type: 'push', title: '', body: '', data: { type: 'test', role: 'courier' } });

  expect(api.getRequests()).toMatchObject([{ body: { role: 'courier', delaySeconds: 5 } }]);
  expect(screen.getByText(/Alert received/)).toBeOnTheScreen();
});

test('reports a test alert that does not arrive', async () => {
  jest.useFakeTimers();
  await renderAlerts();
  await pressButton('Test my alert');
  await act(() => jest.advanceTimersByTimeAsync(0));

  await act(() => jest.advanceTimersByTimeAsync(ARRIVAL_TIMEOUT_MS));

  expect(screen.getByText(/The alert did not arrive/)).toBeOnTheScreen();
});
