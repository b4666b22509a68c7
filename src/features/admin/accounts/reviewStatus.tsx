import { useTranslation } from 'react-i18next';

import type { AdminCourierRead } from '../../../api/generated';
import { Badge, Banner } from '../../../components';
import { isolateText } from '../../../i18n';

type ReviewState = Pick<
  AdminCourierRead,
  'verification' | 'rejectionReason' | 'isSuspended' | 'suspensionReason'
>;

const STATUS_TONES = {
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
  suspended: 'error',
} as const;

export function ReviewBadge({ review }: { review: ReviewState }) {
  const { t } = useTranslation('admin');
  const status = review.isSuspended ? 'suspended' : review.verification;
  return <Badge isInline tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

/** The reason for a suspension or a rejection, if there is one. */
export function ReviewReasonBanner({ review }: { review: ReviewState }) {
  const { t } = useTranslation('admin');
  const rejectionReason = review.verification === 'rejected' ? review.rejectionReason : null;
  const reason = review.isSuspended ? review.suspensionReason : rejectionReason;
  return reason ? (
    <Banner tone="warning" message={t('reason', { reason: isolateText(reason) })} />
  ) : null;
}
