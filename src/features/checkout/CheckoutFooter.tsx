import { useTranslation } from 'react-i18next';

import { type ApiError, hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { Banner, Button, ScreenFooter } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { BlockerNotice } from './BlockerNotice';
import { DoubleTapGuard } from './DoubleTapGuard';
import { isOutcomeUnknown } from './submitOrder';
import type { Checkout } from './useCheckout';

type CheckoutFooterProps = {
  checkout: Checkout;
  error: ApiError | null;
  isPending: boolean;
  onSubmit: () => void;
};

export function CheckoutFooter({ checkout, error, isPending, onSubmit }: CheckoutFooterProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { blocker, hasUnansweredRequest, isAwaitingAddresses, isRetry, prices } = checkout;

  function renderNotice() {
    if (isPending) {
      return null;
    }
    if (blocker) {
      return <BlockerNotice blocker={blocker} checkout={checkout} />;
    }
    // The field's own error can be scrolled out of view.
    if (checkout.request === null && checkout.changeInput.isComplete) {
      return <Banner tone="error" message={t('change.invalid')} />;
    }
    if (error && !isOutcomeUnknown(error)) {
      const action = hasErrorCode(error, 'too_many_active_orders')
        ? { label: t('viewOrders'), onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }) }
        : undefined;
      return <Banner tone="error" message={getErrorMessage(error)} action={action} />;
    }
    return (
      hasUnansweredRequest && (
        <Banner
          tone="error"
          icon="cloud-alert-outline"
          message={t(isRetry ? 'unanswered.retry' : 'unanswered.changed')}
        />
      )
    );
  }

  return (
    <ScreenFooter>
      {renderNotice()}
      <Button
        label={isRetry && !isPending ? t('common:actions.retry') : t('placeOrder')}
        amount={format.money(prices.totalMad)}
        isLoading={isPending}
        isDisabled={!isPending && (blocker !== null || isAwaitingAddresses)}
        onPress={onSubmit}
      />
      <DoubleTapGuard />
    </ScreenFooter>
  );
}
