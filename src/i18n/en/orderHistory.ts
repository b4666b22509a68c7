import type { Catalog } from '../Catalog';

export const orderHistory: Catalog<'orderHistory'> = {
  title: 'Orders',
  active: 'In progress',
  past: 'Past orders',
  track: 'Track order',
  activeCount_one: '{{count}} order in progress',
  activeCount_other: '{{count}} orders in progress',
  signInPrompt: 'Track your orders and find your receipts.',
  empty: {
    title: 'No orders yet',
    message: 'Your orders and receipts will appear here.',
    action: 'See restaurants',
  },
  receipt: 'Receipt',
  statusHistory: 'History',
};
