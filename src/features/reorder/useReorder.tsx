import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { showToast } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import type { Basket } from '../basket/basket';
import { getBasket, replaceBasket } from '../basket/basketStore';
import { createMenuQuery, createRestaurantQuery } from '../restaurant/restaurantQueries';
import { showErrorToast } from '../session/showErrorToast';
import { planReorder } from './reorderPlan';
import { type ReorderReview, ReorderSheet } from './ReorderSheet';

type Reorder = { startReorder: () => void; isPending: boolean; sheet: ReactNode };

function needsConfirmation({ restaurant, changes, replacedBasket }: ReorderReview): boolean {
  return changes.length > 0 || replacedBasket !== null || restaurant.openState.status !== 'open';
}

/** Fills the basket with `order`. Everything that needs a confirmation shares `sheet`. */
export function useReorder(order: OrderRead): Reorder {
  const { t } = useTranslation('reorder');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { restaurantId } = order;
  const review = useMutation({
    mutationFn: async (): Promise<ReorderReview> => {
      const [restaurant, menu] = await Promise.all([
        queryClient.fetchQuery({ ...createRestaurantQuery(restaurantId), staleTime: 0 }),
        queryClient.fetchQuery({ ...createMenuQuery(restaurantId), staleTime: 0 }),
      ]);
      return { ...planReorder(order, restaurant, menu), restaurant, replacedBasket: getBasket() };
    },
    onError: error =>
      error.code === 'not_found' ? showToast(t('restaurantGone'), 'error') : showErrorToast(error),
  });

  function applyBasket(basket: Basket) {
    setIsSheetOpen(false);
    if (basket.lines.length === 0) {
      navigation.navigate('Restaurant', { restaurantId });
    } else {
      replaceBasket(basket);
      navigation.navigate('BasketDetails');
    }
  }

  function startReorder() {
    review.mutate(undefined, {
      onSuccess: result =>
        needsConfirmation(result) ? setIsSheetOpen(true) : applyBasket(result.basket),
    });
  }

  const sheet = review.data && (
    <ReorderSheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      review={review.data}
      onConfirm={applyBasket}
    />
  );
  return { startReorder, isPending: review.isPending, sheet };
}
