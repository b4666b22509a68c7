import type { Catalog } from '../Catalog';

export const orders: Catalog<'orders'> = {
  title: 'Order #{{number}}',
  status: {
    placed: 'Placed',
    accepted: 'Accepted',
    preparing: 'Preparing',
    ready: 'Ready',
    picked_up: 'On the way',
    delivered: 'Delivered',
    collected: 'Collected',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  reasons: {
    item_sold_out: 'An item is sold out',
    too_busy: 'Too many orders right now',
    closing: 'The restaurant is closing',
    no_courier: 'No courier available',
    not_collected: 'Order not collected',
    customer_absent: 'Customer absent',
    customer_refused: 'The customer refused the order',
    accept_timeout: 'The restaurant did not answer in time',
    other: 'Other reason',
  },
  rejectedByRestaurant: 'Rejected by the restaurant.',
  cancelledBy: {
    self: 'You cancelled this order.',
    customer: 'Cancelled by the customer.',
    restaurant: 'Cancelled by the restaurant.',
    driver: 'Cancelled by the courier.',
    admin: 'Cancelled by the Houma team.',
    system: 'Cancelled automatically.',
  },
  reasonSheet: {
    reason: 'Reason',
    details: 'Details (optional)',
    hint: 'The customer will see this message.',
    codeRequired: 'Choose a reason.',
    textRequired: 'Enter the reason.',
  },
};
