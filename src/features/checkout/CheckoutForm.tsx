import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { zBasketChangedDetails } from '../../api/generated/zod.gen';
import {
  Card,
  Column,
  Divider,
  ListRow,
  OrderLineList,
  PriceBreakdown,
  ScreenContent,
} from '../../components';
import type { Basket } from '../basket/basket';
import { calculateLinePrice } from '../basket/pricing';
import { clearAttempt } from './attemptStore';
import { CashChangeField } from './CashChangeField';
import { CheckoutFooter } from './CheckoutFooter';
import { DeliveryCard } from './DeliveryCard';
import { DiffSheet } from './DiffSheet';
import { EarlierOrderSheet } from './EarlierOrderSheet';
import { PickupCard } from './PickupCard';
import { useCheckout } from './useCheckout';
import { usePlaceOrder } from './usePlaceOrder';

type CheckoutFormProps = {
  customerId: string;
  basket: Basket;
  addressId: string | undefined;
  onSelectAddress: (addressId: string) => void;
};

export function CheckoutForm({
  customerId,
  basket,
  addressId,
  onSelectAddress,
}: CheckoutFormProps) {
  const { t } = useTranslation('checkout');
  const checkout = useCheckout(basket, addressId);
  const { prices, request, changeInput, setChangeInput } = checkout;
  const { placeOrder, openOrder, isPending, earlierSubmission, getError, reset } =
    usePlaceOrder(customerId);
  const error = getError(request);
  const diff = hasErrorCode(error, 'basket_changed') && error?.parseDetails(zBasketChangedDetails);
  const isPickup = basket.mode === 'pickup';
  const lines = basket.lines.map(line => ({
    ...line,
    optionNames: line.options.map(option => option.name),
    amountMad: calculateLinePrice(line),
  }));

  // Otherwise the refusal would show again when the restaurant reopens.
  const isRefusalSuperseded = error !== null && checkout.blocker === 'closed';
  useEffect(() => {
    if (isRefusalSuperseded) {
      reset();
    }
  }, [isRefusalSuperseded, reset]);

  function submitForm(): void {
    Keyboard.dismiss();
    setChangeInput({ ...changeInput, isComplete: true });
    if (request) {
      placeOrder(request);
    }
  }

  return (
    <>
      <ScreenContent>
        <Column gap="md" style={isPending && styles.locked}>
          {isPickup ? (
            <PickupCard checkout={checkout} />
          ) : (
            <DeliveryCard checkout={checkout} onSelectAddress={onSelectAddress} />
          )}
          <Card>
            <ListRow
              isDense
              icon="cash"
              tone="success"
              title={t(`payment.${basket.mode}.title`)}
              subtitle={t(`payment.${basket.mode}.subtitle`)}
            />
            {!isPickup && (
              <CashChangeField
                totalMad={prices.totalMad}
                value={changeInput}
                onChange={setChangeInput}
              />
            )}
          </Card>
          <Card>
            <OrderLineList lines={lines} />
            <Divider />
            <PriceBreakdown {...prices} isPickup={isPickup} totalLabel={t('totalToPay')} />
          </Card>
        </Column>
      </ScreenContent>
      <CheckoutFooter
        checkout={checkout}
        error={diff ? null : error}
        isPending={isPending}
        onSubmit={submitForm}
      />
      <DiffSheet diff={diff || null} checkout={checkout} onClose={reset} onOrder={placeOrder} />
      <EarlierOrderSheet
        order={earlierSubmission?.order}
        onClose={() => {
          clearAttempt();
          reset();
        }}
        onOpenOrder={() => earlierSubmission && openOrder(earlierSubmission)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A choice made while the request is in flight would not be part of the order.
  locked: { pointerEvents: 'none' },
});
