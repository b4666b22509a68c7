import { renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesContext } from '../../services/ServicesContext';
import { setAppState } from '../../../dev/testing';
import { useBackgroundAlerts } from './useBackgroundAlerts';

async function renderCallers(initialProps: boolean[]) {
  const services = createFakeServices({ notificationPermission: 'denied' });
  const { rerender } = await renderHook(
    ([isFirstActive, isSecondActive]) => {
      useBackgroundAlerts(isFirstActive);
      useBackgroundAlerts(isSecondActive);
    },
    {
      initialProps,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
  return { rerender, getPhoneState: services.phone.getState };
}

test('asks for the permission and starts the service only once active', async () => {
  const { rerender, getPhoneState } = await renderCallers([false, false]);
  expect(getPhoneState().notificationPermission).toBe('denied');

  await rerender([true, false]);

  expect(getPhoneState()).toMatchObject({
    notificationPermission: 'granted',
    isForegroundServiceRunning: true,
  });
});

test('stops the service after its last caller', async () => {
  const { rerender, getPhoneState } = await renderCallers([true, true]);

  await rerender([true, false]);
  expect(getPhoneState().isForegroundServiceRunning).toBe(true);
  await rerender([false, false]);
  expect(getPhoneState().isForegroundServiceRunning).toBe(false);
});

test('waits for the foreground to start the service', async () => {
  await setAppState('background');
  const { getPhoneState } = await renderCallers([true, false]);
  expect(getPhoneState().isForegroundServiceRunning).toBe(false);

  await setAppState('active');

  expect(getPhoneState().isForegroundServiceRunning).toBe(true);
});
