import type { Catalog } from '../Catalog';

export const team: Catalog<'team'> = {
  title: 'Team',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  roleHints: {
    owner: 'Also manages the team',
    staff: 'Orders, menu and settings',
  },
  you: 'You',
  ownersOnly: 'Only owners manage the team.',
  invite: {
    title: 'Add a member',
    phone: 'Mobile number',
    hint: 'Your colleague signs in to Houma with this number, then accepts in Account.',
    role: 'Role',
    submit: 'Invite',
  },
  sent: {
    title: 'Pending invitations',
    cancel: 'Cancel the invitation of {{phone}}',
  },
  promote: 'Make owner',
  demote: 'Make staff',
  remove: {
    action: 'Remove from the team',
    title: 'Remove {{name}}?',
    message: 'This person loses access to the orders, menu and settings at once.',
    confirm: 'Remove',
  },
  leave: {
    action: 'Leave the team',
    title: 'Leave the team?',
    message: 'You will need a new invitation to come back. You keep your customer account.',
    confirm: 'Leave',
  },
  received: {
    owner: 'Invites you as an owner',
    staff: 'Invites you to join its team',
    accept: 'Accept',
    decline: 'Decline',
    alreadyMember: 'To accept, first leave your restaurant or withdraw your application.',
  },
};
