import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BasketChangedDetails, OrderCreate } from '../../api/generated';
import {
  Banner,
  BottomSheet,
  Button,
  Card,
  DividedList,
  IconCircle,
  OfflineBanner,
  PriceBreakdown,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';
import { applyLineChanges } from '../basket/basket';
import { applyBasketChanges, getBasket } from '../basket/basketStore';
import { MinimumOrderBanner } from '../basket/MinimumOrderBanner';
import { calculateBasketPrices } from '../basket/pricing';
import { FeeDiffRow, LineDiffRow } from './DiffRows';
import { buildOrderRequest } from './orderRequest';
import type { Checkout } from './useCheckout';

type DiffSheetProps = {
  /** Null closes the sheet. */
  diff: BasketChangedDetails | null;
  checkout: Checkout;
  onClose: () => void;
  onOrder: (request: OrderCreate) => void;
};

/** Changes the basket only when the customer confirms. */
export function DiffSheet({ diff, checkout, onClose, onOrder }: DiffSheetProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { basket, choices, blocker } = checkout;
  if (diff === null) {
    return <BottomSheet isOpen={false} onClose={onClose} title={t('diff.title')} />;
  }

  const changedBasket = { ...basket, lines: applyLineChanges(basket.lines, diff.lines) };
  const isEmpty = changedBasket.lines.length === 0;
  const isBelowMinimum = calculateBasketPrices(changedBasket).missingAmountMad > 0;
  const isChangeTooLow = (choices?.cashChangeForMad ?? Infinity) < diff.totalMad;
  const canOrder = !isEmpty && !isBelowMinimum && !isChangeTooLow;
  const isOffline = blocker === 'offline';

  const confirmChanges = () => {
    onClose();
    applyBasketChanges(diff);
    const confirmedBasket = getBasket();
    if (confirmedBasket === null) {
      navigation.popTo('Restaurant', { restaurantId: basket.restaurant.id });
    } else if (canOrder && choices) {
      onOrder(buildOrderRequest(confirmedBasket, choices));
    }
  };

  function renderNotice() {
    if (isEmpty) {
      return <Banner tone="warning" message={t('diff.allUnavailable')} />;
    }
    if (isBelowMinimum) {
      return <MinimumOrderBanner basket={changedBasket} />;
    }
    if (isChangeTooLow) {
      return <Banner tone="warning" message={t('diff.changeTooLow')} />;
    }
    return isOffline && <OfflineBanner />;
  }

  const footer = (
    <>
      {renderNotice()}
      {canOrder ? (
        <Button
          label={t('common:actions.confirm')}
          amount={format.money(diff.totalMad)}
          isDisabled={isOffline}
          onPress={confirmChanges}
        />
      ) : (
        <Button label={t(isEmpty ? 'diff.chooseOthers' : 'diff.update')} onPress={confirmChanges} />
      )}
      <Button
        variant="neutral"
        label={t('diff.backToBasket')}
        onPress={() => {
          onClose();
          navigation.popTo('Tabs', { screen: 'Basket' });
        }}
      />
    </>
  );

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t(diff.lines.length > 0 ? 'diff.title' : 'diff.feeTitle')}
      subtitle={t('diff.message')}
      titleStart={<IconCircle icon="alert-outline" tone="warning" />}
      footer={footer}
    >
      <View style={styles.rows}>
        <DividedList>
          {diff.lines.map(change => {
            const line = basket.lines[change.lineIndex];
            return line && <LineDiffRow key={change.lineIndex} line={line} change={change} />;
          })}
          {diff.deliveryFeeMad !== diff.expectedDeliveryFeeMad && <FeeDiffRow diff={diff} />}
        </DividedList>
      </View>
      {!isEmpty && (
        <Card variant="inset">
          <PriceBreakdown
            subtotalMad={diff.subtotalMad}
            deliveryFeeMad={diff.deliveryFeeMad}
            totalMad={diff.totalMad}
            isPickup={basket.mode === 'pickup'}
            totalLabel={t('diff.newTotal')}
          />
        </Card>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the outer padding of the first and last rows.
  rows: { marginVertical: -spacing.md },
});
