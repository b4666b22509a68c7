import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '../../api/generated';
import { Badge, type IconName } from '../../components';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'neutral',
  accepted: 'info',
  preparing: 'warning',
  ready: 'success',
  picked_up: 'info',
  delivered: 'success',
  collected: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

type OrderStatusBadgeProps = { status: OrderStatus; icon?: IconName; isInline?: boolean };

export function OrderStatusBadge({ status, ...props }: OrderStatusBadgeProps) {
  const { t } = useTranslation('orders');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} {...props} />;
}
