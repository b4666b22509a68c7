import type { Catalog } from '../Catalog';

export const delivery: Catalog<'delivery'> = {
  title: 'Delivery',
  number: 'No. {{number}}',
  map: 'Map of the delivery',
  details: 'Details and problems',
  switcher: 'Your deliveries',
  assigned: 'Order {{number}} is assigned to you.',
  directions: 'Directions to {{name}}',
  directionsFailed: 'No navigation app could be opened.',
  notSent: 'Not sent: no connection. Try again when the network is back.',
  notConfirmed: 'The server did not confirm. Try again: nothing is counted twice.',
  steps: {
    accepted: 'Accepted',
    pickedUp: 'Picked up',
    delivered: 'Delivered',
  },
  actions: {
    waiting: 'Waiting for the kitchen',
    pickUp: 'Picked up',
    deliver: 'Mark as delivered',
    next: 'Next delivery',
    done: 'Done',
  },
  pickup: {
    distance: '{{distance}} away',
    readyAt: 'Ready at {{time}}',
    ready: 'Ready now',
    amountDue: 'To pay the restaurant',
  },
  drop: {
    collect: 'To collect',
    change: 'Give back {{change}} from {{given}}',
  },
  cash: {
    title: 'Did you collect the cash?',
    given: 'The customer gives',
    change: 'You give back',
    sharingEnds: 'The customer no longer sees your position after delivery.',
    confirm: 'Yes, delivered',
    cancel: 'Not yet',
  },
  sharing: {
    active: 'Sharing location',
    offline: 'You are offline: the customer cannot see your position.',
    permission: 'Location is off: the customer cannot follow you.',
    failure: 'Location sharing did not start. Check the phone’s location setting.',
    activeShort: 'Live',
    goOnline: 'Go online',
    allow: 'Allow',
  },
  tracker: {
    title: 'Delivery in progress',
    body: 'Your location is shared until the order is delivered.',
  },
  release: {
    open: 'Release the job',
    title: 'Release this job?',
    message: 'It will be offered to another courier. You stay online.',
    confirm: 'Yes, release',
    cancel: 'Keep the job',
    done: 'Job released.',
  },
  failure: {
    open: 'Cannot deliver',
    title: 'Why can’t you deliver?',
    message: 'Call the customer first. The order will be cancelled.',
    confirm: 'Cancel the order',
  },
  delivered: {
    title: 'Order delivered',
    message: 'Thank you! The customer no longer sees your position.',
    collected: 'Collected',
    restaurantShare: 'Restaurant’s share',
    fee: 'Your fee',
  },
  cancelled: {
    title: 'Order cancelled',
    beforePickup: 'You no longer need to pick it up.',
    afterPickup: 'Take it back to the restaurant.',
    nothingOwed:
      'You owe nothing for this order. If you have already paid for it, the restaurant refunds you.',
  },
  reassigned: {
    title: 'This delivery is no longer yours',
    message: 'Another driver will take it. You have nothing to do.',
  },
};
