import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner, Button, OfflineBanner, ScreenFooter } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { ClosedBanner } from '../restaurant/ClosedBanner';
import { useOpenSignedIn } from '../signIn/useOpenSignedIn';
import type { Basket } from './basket';
import { MinimumOrderBanner } from './MinimumOrderBanner';
import { calculateBasketPrices } from './pricing';
import { useBasketRestaurant } from './useBasketRestaurant';

export function BasketFooter({ basket }: { basket: Basket }) {
  const { t } = useTranslation(['basket', 'restaurant']);
  const format = useFormat();
  const openSignedIn = useOpenSignedIn();
  const isOnline = useIsOnline();
  const { data: restaurant, error } = useBasketRestaurant(basket.restaurant.id);
  const { totalMad, missingAmountMad } = calculateBasketPrices(basket);

  function renderBlockingBanner(): ReactElement | null {
    if (hasErrorCode(error, 'not_found')) {
      return <Banner tone="error" message={t('restaurant:notFound.message')} />;
    }
    if (restaurant && restaurant.openState.status !== 'open') {
      return <ClosedBanner restaurant={restaurant} />;
    }
    if (basket.mode === 'pickup' && !basket.restaurant.pickupEnabled) {
      return <Banner tone="warning" message={t('pickupUnavailable')} />;
    }
    return missingAmountMad > 0 ? <MinimumOrderBanner basket={basket} /> : null;
  }

  /** Neither blocks: the network may return, and the delivery address may be elsewhere. */
  function renderNotice(): ReactElement | null {
    if (!isOnline) {
      return <OfflineBanner message={t('offline')} />;
    }
    const isOutsideArea = basket.mode === 'delivery' && restaurant?.deliveryAvailable === false;
    return isOutsideArea ? <Banner tone="warning" message={t('outsideArea')} /> : null;
  }

  const blockingBanner = renderBlockingBanner();
  return (
    <ScreenFooter>
      {blockingBanner ?? renderNotice()}
      <Button
        label={t('checkout')}
        amount={format.money(totalMad)}
        isDisabled={blockingBanner !== null}
        onPress={() => openSignedIn({ name: 'Checkout' })}
      />
    </ScreenFooter>
  );
}
