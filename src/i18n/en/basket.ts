import type { Catalog } from '../Catalog';

export const basket: Catalog<'basket'> = {
  title: 'Basket',
  view: 'View basket',
  checkout: 'Checkout',
  addMore: 'Add more dishes',
  unitPrice: '{{price}} each',
  flatFeeNotice: 'Delivery costs {{fee}}, whatever the amount of your basket.',
  belowMinimum: 'Add {{amount}} to get delivery.',
  belowMinimumOrPickup: 'Add {{amount}} to get delivery, or switch to pickup.',
  pickupUnavailable: 'This restaurant does not offer pickup. Switch to delivery.',
  outsideArea: 'This restaurant does not deliver to the neighbourhood chosen on Home.',
  offline: 'No connection. Your basket is saved.',
  empty: {
    title: 'Your basket is empty',
    message: 'Your neighbourhood’s restaurants are a few streets away.',
  },
  clear: {
    action: 'Clear',
    title: 'Clear the basket?',
    message: 'All items will be removed.',
    confirm: 'Clear basket',
  },
  keep: 'Keep my basket',
  replace: {
    title: 'Start a new basket?',
    message: 'An order comes from one restaurant. Your current basket will be cleared.',
    confirm: 'Replace basket',
  },
  item: {
    options: 'Extras',
    note: 'Note for the restaurant',
    notePlaceholder: 'No chilli, well done…',
    qty: 'Quantity',
    update: 'Update',
  },
  limit: {
    lineQty: 'You can order at most {{max}} of this dish, including those in your basket.',
    lineCount: 'Your basket is full: at most {{max}} different dishes.',
  },
};
