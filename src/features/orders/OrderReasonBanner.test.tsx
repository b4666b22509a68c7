import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createOrderRead, renderScreen } from '../../../dev/testing';
import { OrderReasonBanner } from './OrderReasonBanner';

test.each([
  ['driver', 'You cancelled this order.'],
  ['customer', 'Cancelled by the courier.'],
] as const)("describes a driver's cancellation to the %s", async (capacity, expected) => {
  const order = createOrderRead({ status: 'cancelled', cancelledBy: 'driver', capacity });

  await renderScreen(() => <OrderReasonBanner order={order} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
