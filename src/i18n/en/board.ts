import type { Catalog } from '../Catalog';

export const board: Catalog<'board'> = {
  title: 'Orders',
  announcement: 'New order no.\u00A0{{number}}',
  newOrderCount_one: '{{count}} new order',
  newOrderCount_other: '{{count}} new orders',
  onTheWay: 'On the way to the customer',
  deletedCustomer: 'Deleted account',
  toggle: {
    label: 'Restaurant open',
    open: 'Open',
    closed: 'Closed',
  },
  segments: {
    new: 'New',
    kitchen: 'In the kitchen',
    ready: 'Ready',
  },
  connection: {
    offline: 'No connection. New orders cannot reach you.',
    unreachable: 'The server is not responding. New orders cannot reach you.',
    reconnecting: 'Reconnecting… Orders may be a few seconds late.',
  },
  empty: {
    new: {
      title: 'No new orders',
      message: 'Keep the sound on: the phone rings for every order.',
    },
    closed: {
      title: 'The restaurant is closed',
      message: 'Orders will arrive here once you are open.',
    },
    kitchen: {
      title: 'Nothing in the kitchen',
      message: 'The orders that you accept appear here.',
    },
    ready: {
      title: 'No orders ready',
      message: 'Ready orders wait here for the customer or the courier.',
    },
  },
  card: {
    number: 'No.\u00A0{{number}}',
    remaining: '{{time}} left',
    expired: 'Expired',
    deliveryDistance: 'Delivery, {{distance}}',
    readyAt: 'Ready at {{time}}',
    late: 'Late, due at {{time}}',
    total: {
      delivery: 'Total, with delivery',
      pickup: 'Total, at the counter',
    },
    more: 'Options for order no.\u00A0{{number}}',
  },
  actions: {
    accept: 'Accept',
    reject: 'Reject',
    start_preparing: 'Start preparing',
    mark_ready: 'Mark as ready',
    mark_collected: 'Mark as collected',
    extend_prep_time: 'Add 10\u00A0min',
    wait_for_courier: 'Wait',
    use_own_driver: 'Deliver it ourselves',
    use_platform_courier: 'Switch to a platform courier',
    replace_courier: 'Replace the courier',
    changeDriver: 'Change the driver',
  },
  accept: {
    title: 'Accept order no.\u00A0{{number}}',
    prepTime: 'Preparation time',
    confirm: 'Accept order',
  },
  dispatch: {
    question: 'Who delivers?',
    platform: 'Platform courier',
    platformDetail: 'Called 5\u00A0min before it is ready',
    self: 'Our driver',
    selfDetail: 'You deliver and keep the cash',
  },
  driver: {
    label: 'Driver',
    me: '{{name}} (me)',
    title: 'Who delivers order no.\u00A0{{number}}?',
    message: 'This person gets the address on their phone and collects the cash.',
    confirm: 'Assign delivery',
    scheduled: 'Platform courier, called 5\u00A0min before it is ready',
    searching: 'Looking for a courier…',
    assigned: 'Coming for the order',
    arrivesAt: 'At the customer’s around {{time}}',
    self: 'You are delivering this order',
    openDelivery: 'Open delivery',
    silent: 'This courier has sent no position for over 5\u00A0min.',
  },
  noCourier: {
    alert: 'No courier has accepted this order.',
    notice: 'No courier for order no.\u00A0{{number}}.',
    view: 'View',
  },
  decline: {
    soldOut: 'Mark as sold out on the menu',
    rejected: {
      title: 'Reject order no.\u00A0{{number}}',
      confirm: 'Reject order',
    },
    cancelled: {
      title: 'Cancel order no.\u00A0{{number}}',
      confirm: 'Cancel order',
    },
  },
  collect: {
    title: 'Hand over order no.\u00A0{{number}}',
    message: 'Confirm once {{name}} has paid.',
    amount: 'To collect',
    change: 'Give back {{change}} on {{amount}}',
    confirm: 'Cash collected',
  },
  options: {
    placedAt: 'Placed at {{time}}',
    extended: 'Order no.\u00A0{{number}}: ready at {{time}}.',
  },
  history: {
    title: 'History',
    detail: 'Past orders and takings',
    empty: {
      title: 'No orders on this day',
      message: 'Finished orders appear here, with the day’s takings.',
    },
  },
  change: {
    placed: 'The time to answer has run out.',
    driver: 'Driver: {{name}}.',
    message: 'Order no.\u00A0{{number}}. {{change}}',
    rejected: 'Already rejected on another phone.',
    other: 'Already updated on another phone: {{status}}.',
  },
};
