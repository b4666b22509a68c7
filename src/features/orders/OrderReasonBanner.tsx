import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Banner } from '../../components';
import { isolateText } from '../../i18n';

/** Says who rejected or cancelled the order, and why. Renders nothing for another status. */
export function OrderReasonBanner({ order }: { order: OrderRead }) {
  const { t } = useTranslation(['orders', 'common']);
  const { status, capacity, cancelledBy, reasonCode } = order;
  if (status !== 'rejected' && status !== 'cancelled') {
    return null;
  }

  // A `restaurant` or `admin` cancellation can come from a colleague.
  const isOwnCancellation =
    cancelledBy === capacity && (capacity === 'customer' || capacity === 'driver');
  const summary =
    cancelledBy === null
      ? t('rejectedByRestaurant')
      : t(`cancelledBy.${isOwnCancellation ? 'self' : cancelledBy}`);
  const text = order.rejectReason ?? order.cancelReason;
  const sentences = [
    summary,
    reasonCode !== null && reasonCode !== 'other' && `${t(`reasons.${reasonCode}`)}.`,
    text && t('common:quoted', { text: isolateText(text) }),
  ];

  return (
    <Banner
      tone={isOwnCancellation ? 'neutral' : 'error'}
      icon="message-text-outline"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
