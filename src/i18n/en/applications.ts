import type { Catalog } from '../Catalog';

export const applications: Catalog<'applications'> = {
  title: 'Register my restaurant',
  subtitle: 'No commission on your sales',
  editTitle: 'Edit the application',
  name: 'Restaurant name',
  address: 'Address',
  addressPlaceholder: 'Number and street',
  addressRequired: 'Enter the restaurant’s address.',
  phone: 'Restaurant phone',
  minOrder: 'Minimum',
  preparation: 'Preparation',
  verificationNote: 'Every restaurant is verified before it appears in the app.',
  submit: 'Send the application',
  pin: {
    label: 'Location',
    choose: 'Place on the map',
    chooseHint: 'Where orders are collected',
    required: 'Place the restaurant on the map.',
    hint: 'The restaurant’s entrance',
    confirm: 'Confirm the location',
  },
  zone: {
    terms: '{{name}} zone · delivery {{fee}}',
    unknown: 'Zone assigned at verification',
  },
  status: {
    title: 'My restaurant',
    phone: 'Restaurant number',
    prepare: 'Get ready to open',
    openBoard: 'See the orders',
    resubmit: 'Correct and resubmit',
  },
  pending: {
    badge: 'Pending',
    title: 'Verification in progress',
    message: 'Your restaurant will appear in the neighbourhood as soon as it is verified.',
  },
  rejected: {
    badge: 'Rejected',
    title: 'Application rejected',
    message: 'Correct your application, then send it again. Your menu is kept.',
  },
  verified: {
    badge: 'Verified',
    title: 'Restaurant verified',
    message: 'To change its name or location, contact the Houma team.',
  },
  suspended: {
    badge: 'Suspended',
    title: 'Restaurant suspended',
    message: 'Customers no longer see it. Contact the Houma team to restore it.',
  },
  withdraw: {
    action: 'Withdraw the application',
    title: 'Withdraw the application?',
    message:
      'You will lose this restaurant’s menu, hours and team. You can then register or join another one.',
    confirm: 'Withdraw',
  },
};
