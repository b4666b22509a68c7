import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createManagedRestaurant, createUser, renderScreen } from '../../../dev/testing';
import { DatedScheduleScreen } from './DatedScheduleScreen';

const SETTINGS_ROUTE = 'PATCH /restaurants/:id/settings';
const HOURS = [{ day: 0, open: '18:00', close: '02:00' }];
const RAMADAN = { name: 'Ramadan', startDate: '2090-02-08', endDate: '2090-03-09', hours: HOURS };
const EID = { name: 'Eid', startDate: '2090-05-16', endDate: '2090-05-18', hours: [] };

async function renderRamadan() {
  const restaurant = createManagedRestaurant({ datedSchedules: [RAMADAN, EID] });
  const { api, getCurrentRouteName } = await renderScreen(DatedScheduleScreen, {
    params: { startDate: RAMADAN.startDate },
    user: createUser({ roles: ['customer', 'restaurant'] }),
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [] },
      [SETTINGS_ROUTE]: restaurant,
    },
  });
  return async function getSavedBody() {
    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    return api.getRequests(SETTINGS_ROUTE)[0]?.body;
  };
}

async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test('moves the last day and keeps the other schedules', async () => {
  const getSavedBody = await renderRamadan();

  await pressControl('button', /^Last day/);
  await pressControl('radio', '10 March 2090');
  await pressControl('button', 'Save');

  expect(await getSavedBody()).toEqual({
    datedSchedules: [EID, { ...RAMADAN, endDate: '2090-03-10' }],
  });
});

test('saves a closed period without hours', async () => {
  const getSavedBody = await renderRamadan();

  await pressControl('switch', 'Closed for the whole period');
  await pressControl('button', 'Save');

  expect(await getSavedBody()).toEqual({ datedSchedules: [EID, { ...RAMADAN, hours: [] }] });
});

test('deletes a schedule after a confirmation', async () => {
  const getSavedBody = await renderRamadan();

  await pressControl('button', 'Delete the period');
  await pressControl('button', 'Delete');

  expect(await getSavedBody()).toEqual({ datedSchedules: [EID] });
});
