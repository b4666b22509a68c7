import type { Catalog } from '../Catalog';

export const shell: Catalog<'shell'> = {
  tabs: {
    Home: 'Home',
    Orders: 'Orders',
    Basket: 'Basket',
    Board: 'Orders',
    Menu: 'Menu',
    Settings: 'Settings',
    Jobs: 'Jobs',
    Earnings: 'Earnings',
    Verifications: 'Verifications',
    AdminOrders: 'Orders',
    Zones: 'Zones',
    Account: 'Account',
  },
  sessionExpired: 'Your session has expired. Sign in again: your basket is kept.',
  unsupportedVersion: {
    title: 'Update Houma',
    message:
      'This version no longer works. Install the latest one to continue: your basket is kept.',
    action: 'Update',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your basket and orders are kept.',
  },
};
