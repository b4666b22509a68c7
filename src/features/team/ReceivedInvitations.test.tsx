import { screen, waitFor } from '@testing-library/react-native';

import type { ManagedRestaurant } from '../../api/generated';
import { createId, createManagedRestaurant, createUser, renderScreen } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/pressButton';
import { ReceivedInvitations } from './ReceivedInvitations';

const invitation = {
  id: createId(),
  role: 'staff',
  createdAt: '2027-01-11T12:00:00Z',
  restaurantName: 'Snack Al Wifaq',
  restaurantAddressText: '60, rue des Amandiers',
};
const DECLINE_ROUTE = `POST /invitations/${invitation.id}/decline`;

async function renderInvitation(restaurant: ManagedRestaurant | null) {
  const { api } = await renderScreen(() => <ReceivedInvitations />, {
    user: createUser({ roles: restaurant ? ['customer', 'restaurant'] : ['customer'] }),
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [invitation] },
      [DECLINE_ROUTE]: null,
    },
  });
  await screen.findByText(invitation.restaurantName);
  return api;
}

test('declining removes the invitation', async () => {
  const api = await renderInvitation(null);
  api.stub({ 'GET /users/me/restaurant': { restaurant: null, invitations: [] } });

  await pressButton('Decline');

  await waitFor(() => expect(screen.queryByText(invitation.restaurantName)).toBeNull());
  expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(1);
});

test('a member of another restaurant cannot accept', async () => {
  await renderInvitation(createManagedRestaurant());

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
