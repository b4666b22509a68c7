import type { ReactNode } from 'react';

import type { ManagedRestaurant } from '../../api/generated';
import { LoadingScreen } from './LoadingScreen';
import { useMyRestaurant } from './myRestaurantQueries';

type RestaurantLoaderProps = {
  title: string;
  onBack?: () => void;
  children: (restaurant: ManagedRestaurant) => ReactNode;
};

/** Renders a staff screen once its restaurant is loaded, and a skeleton or an error until then. */
export function RestaurantLoader({ children, ...headerProps }: RestaurantLoaderProps) {
  const query = useMyRestaurant();
  const restaurant = query.data?.restaurant;
  return restaurant ? children(restaurant) : <LoadingScreen query={query} {...headerProps} />;
}
