import { screen, waitFor } from '@testing-library/react-native';

import type { MemberRole, SentInvitation } from '../../api/generated';
import {
  createId,
  createManagedRestaurant,
  createUser,
  renderScreen,
  replyWithError,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/pressButton';
import { TeamScreen } from './TeamScreen';

const MEMBER_PATH = '/restaurants/:id/members/:userId';

async function renderTeam(memberRole: MemberRole, invitations: SentInvitation[] = []) {
  const user = createUser({ name: 'Zhor Berrada', roles: ['customer', 'restaurant'] });
  const team = {
    members: [
      { userId: user.id, name: user.name, phone: user.phone, role: memberRole },
      { userId: createId(), name: 'Hamza Idrissi', phone: '+212661234567', role: 'staff' },
    ],
    invitations,
  };
  const { api } = await renderScreen(TeamScreen, {
    user,
    api: {
      'GET /users/me/restaurant': {
        restaurant: createManagedRestaurant({ memberRole }),
        invitations: [],
      },
      'GET /restaurants/:id/team': team,
      [`PATCH ${MEMBER_PATH}`]: team,
      [`DELETE ${MEMBER_PATH}`]: replyWithError('last_owner', 409),
    },
  });
  return api;
}

test('an owner promotes a member', async () => {
  const api = await renderTeam('owner');

  await pressButton(/Hamza Idrissi/);
  await pressButton('Make owner');

  await waitFor(() =>
    expect(api.getRequests(`PATCH ${MEMBER_PATH}`)).toMatchObject([{ body: { role: 'owner' } }]),
  );
});

test('tells the only owner why they cannot leave', async () => {
  await renderTeam('owner');

  await pressButton(/Zhor Berrada/);
  await pressButton('Leave the team');
  await pressButton('Leave');

  expect(await screen.findByText(/The restaurant must keep an owner/)).toBeOnTheScreen();
});

test('an owner cancels an invitation', async () => {
  const invitation: SentInvitation = {
    id: createId(),
    phone: '+212662345678',
    role: 'staff',
    createdAt: '2027-01-11T12:00:00Z',
  };
  const route = `DELETE /restaurants/:id/invitations/${invitation.id}`;
  const api = await renderTeam('owner', [invitation]);
  await screen.findByText(/6.62.34.56.78/);
  api.stub({ [route]: null, 'GET /restaurants/:id/team': { members: [], invitations: [] } });

  await pressButton(/^Cancel the invitation/);

  await waitFor(() => expect(screen.queryByText(/6.62.34.56.78/)).toBeNull());
  expect(api.getRequests(route)).toHaveLength(1);
});

test('staff can neither add nor edit a member', async () => {
  await renderTeam('staff');

  expect(await screen.findByText('Only owners manage the team.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add a member|Hamza Idrissi/ })).toBeNull();
});
