import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import { Timeline } from '../../components';
import { getOrderProgress, STATUS_ICONS } from './orderProgress';

export function OrderTimeline({ order }: { order: OrderRead }) {
  const { t } = useTranslation('tracking');
  const { clockTime } = useServerFormat();
  const { steps, currentIndex } = getOrderProgress(order);
  return (
    <Timeline
      currentIndex={currentIndex}
      steps={steps.map(status => {
        const change = order.statusHistory.find(entry => entry.status === status);
        return {
          label: t(`steps.${status}`),
          icon: STATUS_ICONS[status],
          time: change && clockTime(change.at),
        };
      })}
    />
  );
}
