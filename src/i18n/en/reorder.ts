import type { Catalog } from '../Catalog';

export const reorder: Catalog<'reorder'> = {
  action: 'Order again',
  title: 'Order again',
  changesTitle: 'What has changed since your order',
  changes: {
    unavailable: 'No longer available',
    optionRemoved: 'The option {{option}} is no longer offered',
    price: '{{current}} instead of {{previous}}',
    pickupUnavailable: 'No longer offered: the order will be delivered',
  },
  total: 'Total today',
  replaceWarning: 'Your basket from {{restaurant}} ({{items}}) will be replaced.',
  fill: 'Fill the basket',
  replace: 'Replace the basket',
  nothingAvailable: 'Nothing from this order is available today.',
  viewMenu: 'See the menu',
  restaurantGone: 'This restaurant is no longer available on Houma.',
};
