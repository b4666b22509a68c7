import type { Catalog } from '../Catalog';

export const account: Catalog<'account'> = {
  title: 'Account',
  workWithHouma: 'Work with Houma',
  guestMessage: 'Use your phone number to see your addresses and orders.',
  editName: 'Edit my name',
  language: 'Language',
  roles: {
    title: 'Use Houma as',
    customer: {
      title: 'Customer',
      subtitle: 'Order in the neighbourhood',
    },
    restaurant: {
      title: 'Restaurant',
      subtitle: 'Orders, menu and settings',
    },
    courier: {
      title: 'Courier',
      subtitle: 'Jobs and earnings',
    },
    admin: {
      title: 'Administrator',
      subtitle: 'Verifications and zones',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This phone will no longer get your alerts. Your basket is kept.',
  },
  deletion: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your name, number and addresses will be erased. Your past orders are kept without your identity. This cannot be undone.',
    restaurantWarning:
      'If you are its only owner, your restaurant will no longer be listed on Houma.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted.',
  },
  version: 'Houma {{version}}',
  geonamesCredit: 'Place names: GeoNames, CC BY 4.0',
  privacy: {
    title: 'Privacy',
    subtitle: 'Your data and your rights',
    data: {
      title: 'What we keep',
      body: 'Your name, number, language, addresses and orders, and the phone model and app version that you sign in with. Your number is used to send your sign-in code. Houma shows no advertising.',
    },
    sharing: {
      title: 'Who sees what',
      body: 'The customer, the restaurant and the courier can call each other only during an active order. The exact address goes only to the order’s courier, or to a restaurant that delivers itself. Houma’s administrators can look at an order to solve a problem.',
    },
    location: {
      title: 'Your location',
      body: 'A customer’s location is used to find nearby restaurants and to place addresses. An online courier’s is used to offer jobs. During a delivery it is shared with the customer and the restaurant, even when the phone is locked. The route is erased 24 hours later.',
    },
    rights: {
      title: 'Your rights',
      body: 'In Account you can correct your name and addresses, or delete your account. Your orders are then kept without a name, number, address or note. Law 09-08 gives you the right to access, correct and object, under the supervision of the CNDP.',
    },
  },
};
