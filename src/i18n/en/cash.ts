import type { Catalog } from '../Catalog';

export const cash: Catalog<'cash'> = {
  deliveryCount_one: '{{count}} job delivered',
  deliveryCount_other: '{{count}} jobs delivered',
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  period: {
    units: {
      day: 'Day',
      week: 'Week',
      month: 'Month',
    },
    current: {
      day: 'Today',
      week: 'This week',
      month: 'This month',
    },
    previous: {
      day: 'Previous day',
      week: 'Previous week',
      month: 'Previous month',
    },
    next: {
      day: 'Next day',
      week: 'Next week',
      month: 'Next month',
    },
    weekOf: 'Week of {{date}}',
  },
  earnings: {
    title: 'Earnings',
    due: 'Owed to restaurants',
    dueToCourier: 'Restaurants owe you',
    jobs: 'Jobs',
    jobOwed: '{{amount}} for the restaurant',
    failed: 'Not delivered',
    empty: {
      title: 'No jobs in this period',
      message: 'Each delivered job appears here with its fee.',
    },
  },
  totals: {
    title: 'Cash',
    collected: 'Collected from customers',
    refunded: 'Refunded to the courier',
    advance: 'Advance on a job in progress',
    carried: 'Balance from other days',
  },
  balance: {
    settled: 'Nothing owed',
    receivable: 'Owes you',
    payable: 'You owe',
  },
  courier: {
    statements: 'Cash by restaurant',
    explanation: 'You keep the delivery fee and hand the price of the food to the restaurant.',
    kept: 'Your fees, to keep',
    paid: 'Already paid',
    payableHint: 'Hand the cash to the restaurant, which records the payment.',
    record: 'Record a refund',
  },
  restaurant: {
    statements: 'Courier cash',
    statementsDetail: 'Balances and payments',
    explanation: 'A platform courier keeps the delivery fee and owes you the price of the food.',
    kept: 'Kept by the courier',
    paid: 'Already received',
    payableHint: 'Give the cash back to the courier, who records the refund.',
    record: 'Record a payment',
  },
  noStatements: {
    title: 'All settled',
    message: 'No balance, and no jobs in this period.',
  },
  payments: {
    title: 'All payments',
    empty: 'No payments yet.',
    payment: 'Payment',
    refund: 'Refund',
    adjustment: 'Adjustment by Houma',
    counter: 'At the counter, no.\u00A0{{number}}',
  },
  form: {
    message: 'Record only cash that you have in hand. This cannot be undone.',
    amount: 'Amount received',
    hint: 'Up to {{amount}}',
    notPositive: 'Enter an amount above 0.',
    recorded: 'Recorded: {{amount}}',
  },
  counter: {
    record: 'Record payment',
    paid: '{{amount}} paid at the counter',
  },
  takings: {
    title: 'Takings for the day',
    orderCount: 'Completed',
    cancelledCount: 'Cancelled',
    rejectedCount: 'Rejected',
    modes: {
      platform_delivery: 'Platform courier',
      self_delivery: 'Our driver',
      pickup: 'Pickup',
    },
    note: 'Without the fees that platform couriers keep. The day ends at 05:00.',
  },
};
