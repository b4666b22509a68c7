import { useTranslation } from 'react-i18next';

import { Banner, Button, OfflineBanner } from '../../components';
import { isolateText } from '../../i18n';
import { setBasketMode } from '../basket/basketStore';
import { MinimumOrderBanner } from '../basket/MinimumOrderBanner';
import { ClosedBanner } from '../restaurant/ClosedBanner';
import type { Blocker } from './findBlocker';
import type { Checkout } from './useCheckout';

type BlockerNoticeProps = { blocker: Blocker; checkout: Checkout };

/** Says why "Place order" is disabled, and offers pickup where that lifts the block. */
export function BlockerNotice({ blocker, checkout: { basket, restaurant } }: BlockerNoticeProps) {
  const { t } = useTranslation('checkout');
  const name = isolateText(basket.restaurant.name);
  const pickupOffer = basket.restaurant.pickupEnabled && (
    <Button
      variant="tonal"
      size="compact"
      icon="walk"
      label={t('switchToPickup')}
      onPress={() => setBasketMode('pickup')}
    />
  );

  switch (blocker) {
    case 'offline':
      return <OfflineBanner message={t('blockers.offline')} />;
    case 'closed':
      return restaurant && <ClosedBanner restaurant={restaurant} />;
    case 'noAddress':
      return <Banner icon="map-marker-outline" message={t('blockers.noAddress')} />;
    case 'unlisted':
    case 'pickupUnavailable':
      return <Banner tone="error" message={t(`blockers.${blocker}`, { name })} />;
    case 'outsideArea':
      return (
        <>
          <Banner
            tone="warning"
            icon="map-marker-off-outline"
            message={t('blockers.outsideArea', { name })}
          />
          {pickupOffer}
        </>
      );
    case 'belowMinimum':
      return (
        <>
          <MinimumOrderBanner basket={basket} />
          {pickupOffer}
        </>
      );
  }
}
