import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RestaurantDetails } from '../../src/api/generated';
import type { Basket } from '../../src/features/basket/basket';
import { replaceBasket } from '../../src/features/basket/basketStore';
import { CheckoutScreen } from '../../src/features/checkout/CheckoutScreen';
import { createAddressRead } from './addressFactory';
import { createBasket, createRestaurantDetails } from './catalogFactories';
import { createUser } from './factories';
import { createOrderRead } from './orderFactory';
import { renderScreen } from './renderScreen';

type RenderOptions = NonNullable<Parameters<typeof renderScreen>[1]>;

type CheckoutOptions = RenderOptions & {
  restaurant?: Partial<RestaurantDetails>;
  basket?: Partial<Basket>;
};

const customer = createUser();

export const homeAddress = createAddressRead({ isDefault: true });

/** Opens Checkout on the basket that is already stored, as a later launch does. */
export async function openCheckout(restaurant: RestaurantDetails, options: RenderOptions = {}) {
  const app = await renderScreen(CheckoutScreen, {
    user: customer,
    ...options,
    api: {
      'GET /addresses': [homeAddress],
      'GET /restaurants/:id': restaurant,
      'POST /orders': createOrderRead(),
      ...options.api,
    },
  });
  await screen.findByText('Checkout');
  await waitFor(() => {
    if (app.queryClient.isFetching() > 0 || screen.queryByRole('progressbar')) {
      throw new Error('Checkout is still loading');
    }
  });
  return { ...app, restaurant };
}

/** By default: one tajine at 45, a fee of 10, a default address, and an order that succeeds. */
export function renderCheckout({ restaurant, basket, ...options }: CheckoutOptions = {}) {
  const details = createRestaurantDetails(restaurant);
  replaceBasket(createBasket({ restaurant: details, ...basket }));
  return openCheckout(details, options);
}

export function getPlaceOrderButton() {
  return screen.getByRole('button', { name: /^Place order/ });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
