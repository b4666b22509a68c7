import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ManagedRestaurant } from '../../api/generated';
import {
  createManagedRestaurant,
  createUser,
  renderScreen,
  replyWithFailure,
} from '../../../dev/testing';
import { SettingsScreen } from './SettingsScreen';

const SETTINGS_ROUTE = 'PATCH /restaurants/:id/settings';
const MONDAY_HOURS = { day: 0, open: '11:30', close: '23:00' };

async function renderSettings(overrides: Partial<ManagedRestaurant> = {}) {
  const restaurant = createManagedRestaurant({ hours: [MONDAY_HOURS], ...overrides });
  const { api } = await renderScreen(SettingsScreen, {
    user: createUser({ roles: ['customer', 'restaurant'] }),
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [] },
      [SETTINGS_ROUTE]: restaurant,
    },
  });
  await screen.findByText('Pickup');
  return api;
}

async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

async function getSavedBody(api: Awaited<ReturnType<typeof renderSettings>>) {
  await waitFor(() => expect(api.getRequests(SETTINGS_ROUTE)).toHaveLength(1));
  return api.getRequests(SETTINGS_ROUTE)[0]?.body;
}

test('saves a second interval that ends after midnight', async () => {
  const api = await renderSettings({ hours: [{ day: 4, open: '12:00', close: '17:00' }] });

  await pressControl('button', /^Friday/);
  await pressControl('button', 'Add an interval');
  await pressControl('button', /^Closes/);
  await pressControl('radio', '02');
  await pressControl('button', 'Confirm');
  expect(await screen.findByText('Closes the next day at 02:00.')).toBeOnTheScreen();
  await pressControl('button', 'Save');

  expect(await getSavedBody(api)).toEqual({
    hours: [
      { day: 4, open: '12:00', close: '17:00' },
      { day: 4, open: '18:00', close: '02:00' },
    ],
  });
});

test('applies all-day hours to every day', async () => {
  const api = await renderSettings();

  await pressControl('button', /^Monday/);
  await pressControl('checkbox', 'Open 24 hours');
  await pressControl('checkbox', 'Apply to every day');
  await pressControl('button', 'Save');

  expect(await getSavedBody(api)).toEqual({
    hours: [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, open: '00:00', close: '00:00' })),
  });
});

test('closes one day', async () => {
  const api = await renderSettings({ hours: [MONDAY_HOURS, { ...MONDAY_HOURS, day: 6 }] });

  await pressControl('button', /^Sunday/);
  await pressControl('switch', 'Open');
  await pressControl('button', 'Save');

  expect(await getSavedBody(api)).toEqual({ hours: [MONDAY_HOURS] });
});

test('keeps the edited hours when the save fails', async () => {
  const api = await renderSettings();
  api.stub({ [SETTINGS_ROUTE]: replyWithFailure('timeout') });

  await pressControl('button', /^Monday/);
  await pressControl('checkbox', 'Open 24 hours');
  await pressControl('button', 'Save');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Open 24 hours' })).toBeChecked();
});

test.each([
  [/^Minimum order/, 'Amount', '٣٥٫٥', { minOrderMad: 35.5 }],
  [/^Minimum order/, 'Amount', ' ', { minOrderMad: 0 }],
  [/^Preparation time/, 'Average time', '٢٥', { avgPrepMin: 25 }],
  [/^Phone/, 'Landline or mobile number', '05 22 98 76 54', { phone: '+212522987654' }],
])('%s: the field %s saves the text "%s"', async (rowName, label, text, expected) => {
  const api = await renderSettings();

  await pressControl('button', rowName);
  await userEvent.paste(await screen.findByLabelText(label), text);
  await pressControl('button', 'Save');

  expect(await getSavedBody(api)).toEqual(expected);
});

test('reopens an automatically closed restaurant', async () => {
  const api = await renderSettings({ isOpen: false, isAutoClosed: true });

  await pressControl('button', 'Reopen');

  expect(await getSavedBody(api)).toEqual({ isOpen: true });
});

test('resumes a paused restaurant', async () => {
  const api = await renderSettings({
    pausedUntil: '2027-01-11T12:30:00Z',
    openState: { status: 'paused', closesAt: null, opensAt: '2027-01-11T12:30:00Z' },
  });
  api.stub({ 'DELETE /restaurants/:id/pause': createManagedRestaurant() });

  await pressControl('button', 'Resume');

  expect(await screen.findByText('You are receiving orders')).toBeOnTheScreen();
});

test('shows the rejection reason to staff, who cannot resubmit', async () => {
  await renderSettings({
    memberRole: 'staff',
    verification: 'rejected',
    rejectionReason: 'Wrong address',
  });

  expect(screen.getByText(/Application rejected: .Wrong address/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
});

test('explains why a thirteenth dated schedule cannot be added', async () => {
  const datedSchedules = Array.from({ length: 12 }, (_, index) => {
    const date = `2090-01-${10 + index}`;
    return { name: `Holiday ${index}`, startDate: date, endDate: date, hours: [] };
  });

  await renderSettings({ datedSchedules });

  expect(screen.getByText('12 periods at most. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add a period/ })).toBeNull();
});
