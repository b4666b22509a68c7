import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createCourier,
  createCourierUser,
  createId,
  createUser,
  pressButton,
  renderScreen,
  renderWithProviders,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { useAccountStore } from '../session/sessionStore';
import { AccountScreen } from './AccountScreen';
import { ProfileCard } from './ProfileCard';
import { RoleSwitch } from './RoleSwitch';
import { SessionCard } from './SessionCard';

const user = createUser();

/** The last match, because a sheet repeats the label of the row that opened it. */
async function editName(reply) {
  await renderWithProviders(<ProfileCard user={user} />, {
    user,
    api: { 'PATCH /users/me': reply },
  });
  await pressButton('Edit my name');
  await fireEvent.changeText(await screen.findByLabelText('Full name'), 'Salma Alaoui');
}

async function deleteAccount(reply) {
  const app = await renderScreen(SessionCard, { user, api: { 'DELETE /users/me': reply } });
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  return app;
}

test('offers sign-in to a guest', async () => {
  const { getLastNavigation } = await renderScreen(AccountScreen);

  await pressButton('Sign in');

  expect(getLastNavigation()).toEqual({ name: 'SignIn' });
});

test('changes the language without a restart', async () => {
  await renderScreen(AccountScreen);

  await pressButton('Language, English');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Compte')).toBeOnTheScreen();
});

test('saves a new name', async () => {
  await editName({ ...user, name: 'Salma Alaoui' });

  await pressButton('Save');

  await waitFor(() => expect(useAccountStore.getState().user.name).toBe('Salma Alaoui'));
});

test('keeps the typed name when the save fails', async () => {
  await editName(replyWithFailure('network'));

  await pressButton('Save');

  expect(await screen.findByText(/Houma cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Salma Alaoui');
});

test('switches between the roles of the account', async () => {
  const courier = createUser({ roles: ['customer', 'courier'] });
  await renderWithProviders(<RoleSwitch roles={courier.roles} />, { user: courier });

  await fireEvent.press(screen.getByRole('radio', { name: /Customer/ }));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(useAccountStore.getState().activeRole).toBe('customer');
});

test.each([
  ['revokes the token', null],
  ['cannot be reached', replyWithFailure('network')],
])('signs out when the server %s', async (_description, reply) => {
  const { services } = await renderScreen(SessionCard, {
    user,
    api: { 'POST /auth/sign-out': reply },
  });

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitFor(() => expect(services.phone.getState().token).toBeNull());
});

test('warns a courier about the job, and goes offline before signing out', async () => {
  const { api, services } = await renderScreen(SessionCard, {
    user: createCourierUser(),
    api: {
      'GET /couriers/me': { courier: createCourier({ activeOrderId: createId() }) },
      'POST /couriers/me/offline': { courier: createCourier({ online: false }) },
      'POST /auth/sign-out': null,
    },
  });

  await pressButton('Sign out');
  await screen.findByText(/^Before pickup/);
  await pressButton('Sign out');

  await waitFor(() => expect(services.phone.getState().token).toBeNull());
  expect(api.getRequests('POST /couriers/me/offline')).toHaveLength(1);
});

test('signs out after deleting the account', async () => {
  const { services } = await deleteAccount(null);

  await waitFor(() => expect(services.phone.getState().token).toBeNull());
});

test.each([
  ['deletion_active_order', /Wait for it to end/],
  ['deletion_cash_balance', /Earnings tab/],
  ['deletion_restaurant_active_order', /Close it and finish them/],
  ['deletion_restaurant_cash_balance', /Settle it, or appoint another owner/],
  ['deletion_last_admin', /Have another one created/],
])('gives the remedy for %s and stays signed in', async (code, remedy) => {
  await deleteAccount(replyWithError(code, 409));

  expect(await screen.findByText(remedy)).toBeOnTheScreen();
  expect(useAccountStore.getState().user).toEqual(user);
});
