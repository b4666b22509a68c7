import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter, SlideIn } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { countItems } from '../basket/basket';
import { useBasket } from '../basket/basketStore';
import { calculateBasketPrices } from '../basket/pricing';

/** Renders nothing unless the basket is from `restaurantId`. */
export function BasketBar({ restaurantId }: { restaurantId: string }) {
  const { t } = useTranslation('basket');
  const format = useFormat();
  const navigation = useAppNavigation();
  const basket = useBasket();
  if (basket?.restaurant.id !== restaurantId) {
    return null;
  }
  return (
    <SlideIn>
      <ScreenFooter>
        <Button
          label={t('view')}
          count={countItems(basket.lines)}
          amount={format.money(calculateBasketPrices(basket).subtotalMad)}
          onPress={() => navigation.navigate('BasketDetails', undefined, { pop: true })}
        />
      </ScreenFooter>
    </SlideIn>
  );
}
