import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { RestaurantDetails } from '../../api/generated';
import { useRestaurant } from '../restaurant/restaurantQueries';
import { updateBasketRestaurant } from './basketStore';

/**
 * Refreshes the basket's fee and minimum, but only while the basket is on screen: at Checkout a
 * changed fee must go through the diff.
 */
export function useBasketRestaurant(restaurantId: string): UseQueryResult<RestaurantDetails> {
  const query = useRestaurant(restaurantId);
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      void refetch({ cancelRefetch: false }).then(({ isSuccess, data }) => {
        if (isFocused && isSuccess) {
          updateBasketRestaurant(data);
        }
      });
      return () => {
        isFocused = false;
      };
    }, [refetch]),
  );

  return query;
}
