import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  ConfirmSheet,
  EmptyState,
  PriceBreakdown,
  Screen,
  ScreenContent,
  ScreenHeader,
  TextButton,
} from '../../components';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { ModeControl } from '../restaurant/ModeControl';
import type { Basket } from './basket';
import { BasketFooter } from './BasketFooter';
import { BasketLines } from './BasketLines';
import { clearBasket, setBasketMode, useBasket } from './basketStore';
import { calculateBasketPrices } from './pricing';

function BasketContent({ basket }: { basket: Basket }) {
  const { t } = useTranslation('basket');
  const format = useFormat();
  const { missingAmountMad, ...prices } = calculateBasketPrices(basket);
  const isPickup = basket.mode === 'pickup';
  return (
    <>
      <ScreenContent>
        <ModeControl value={basket.mode} onChange={setBasketMode} />
        <BasketLines basket={basket} />
        <Card>
          <PriceBreakdown {...prices} isPickup={isPickup} />
        </Card>
        {!isPickup && missingAmountMad === 0 && (
          <Banner
            tone="success"
            message={t('flatFeeNotice', { fee: format.shortMoney(prices.deliveryFeeMad) })}
          />
        )}
      </ScreenContent>
      <BasketFooter key={basket.restaurant.id} basket={basket} />
    </>
  );
}

function EmptyBasket() {
  const { t } = useTranslation(['basket', 'restaurant']);
  const navigation = useAppNavigation();
  return (
    <ScreenContent>
      <EmptyState
        icon="shopping-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('restaurant:browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </ScreenContent>
  );
}

/** Without `onBack`, it has the header of a tab. */
export function BasketScreen({ onBack }: { onBack?: () => void }) {
  const { t } = useTranslation('basket');
  const basket = useBasket();
  const [isClearOpen, setIsClearOpen] = useState(false);

  function confirmClear() {
    setIsClearOpen(false);
    clearBasket();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={basket?.restaurant.name}
        onBack={onBack}
        end={
          basket && <TextButton label={t('clear.action')} onPress={() => setIsClearOpen(true)} />
        }
      />
      {basket ? <BasketContent basket={basket} /> : <EmptyBasket />}
      <ConfirmSheet
        isOpen={isClearOpen}
        onClose={() => setIsClearOpen(false)}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        cancelLabel={t('keep')}
        isDestructive
        onConfirm={confirmClear}
      />
    </Screen>
  );
}

/** The basket pushed over a restaurant or an order. */
export function BasketDetailsScreen({ navigation }: ScreenProps<'BasketDetails'>) {
  return <BasketScreen onBack={navigation.goBack} />;
}
