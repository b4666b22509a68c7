import type { Catalog } from '../Catalog';

export const checkout: Catalog<'checkout'> = {
  title: 'Checkout',
  placeOrder: 'Place order',
  totalToPay: 'Total to pay',
  placed: 'Order #{{number}} placed.',
  switchToPickup: 'Switch to pickup',
  viewOrders: 'View',
  signInPrompt: 'Sign in to order. Your basket is kept.',
  empty: {
    title: 'Your basket is empty',
    action: 'See restaurants',
  },
  address: {
    title: 'Delivery address',
    new: 'New address',
    eta: 'Delivery in {{range}}',
    emptyTitle: 'Where should we deliver?',
    emptyMessage: 'You have no address yet.',
    loadError: 'Your addresses could not be loaded.',
  },
  pickup: {
    eta: 'Ready in about {{duration}}',
    switchToDelivery: 'Get it delivered',
  },
  payment: {
    delivery: {
      title: 'Cash on delivery',
      subtitle: 'You pay when the order arrives',
    },
    pickup: {
      title: 'Cash at the counter',
      subtitle: 'You pay when you collect the order',
    },
  },
  change: {
    title: 'Change needed for…',
    optional: '(optional)',
    none: 'No',
    other: 'Other',
    amount: 'Amount you will hand over',
    invalid: 'Check the amount you will hand over.',
    belowTotal: 'Enter at least the total: {{total}}',
    due: 'The courier will give you back {{amount}}',
  },
  blockers: {
    offline: 'No connection. Your basket is kept.',
    unlisted: '{{name}} no longer takes orders.',
    noAddress: 'Add an address to order.',
    outsideArea: '{{name}} does not deliver to this address. Choose a closer one.',
    pickupUnavailable: '{{name}} no longer offers pickup.',
  },
  unanswered: {
    retry: 'Your order is not confirmed. Retry: it will not be placed twice.',
    changed: 'Your previous attempt is not confirmed. We will check it before placing this order.',
  },
  earlier: {
    title: 'Your earlier order went through',
    message: 'Your previous attempt created this order. Nothing else has been ordered.',
    open: 'View this order',
    keepBasket: 'Keep my basket',
  },
  diff: {
    title: 'The menu has changed',
    feeTitle: 'The delivery fee has changed',
    message: 'Your order has not been placed yet. Check these changes.',
    kinds: {
      unavailable: 'Sold out, removed',
      option_removed: 'Option removed',
      price_changed: 'New price',
    },
    withoutOptions: 'Without: {{options}}',
    deliveryFee: 'Delivery fee',
    oldAmount: 'Old price',
    newTotal: 'New total',
    allUnavailable: 'Nothing in your basket is available any more.',
    changeTooLow: 'The new total is more than the amount you planned to hand over.',
    update: 'Update the basket',
    chooseOthers: 'Choose other dishes',
    backToBasket: 'Back to the basket',
  },
};
