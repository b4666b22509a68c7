import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormat } from '../../lib/useFormat';
import type { Basket } from './basket';
import { calculateBasketPrices } from './pricing';

/** Renders nothing once the minimum is reached. */
export function MinimumOrderBanner({ basket }: { basket: Basket }) {
  const { t } = useTranslation('basket');
  const format = useFormat();
  const { missingAmountMad } = calculateBasketPrices(basket);
  if (missingAmountMad === 0) {
    return null;
  }
  const key = basket.restaurant.pickupEnabled ? 'belowMinimumOrPickup' : 'belowMinimum';
  return <Banner tone="warning" message={t(key, { amount: format.money(missingAmountMad) })} />;
}
