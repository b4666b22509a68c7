import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { Banner } from '../../components';
import { type OrderGroups, type Segment, SEGMENTS } from './segments';

type BoardNoticesProps = {
  restaurant: ManagedRestaurant;
  groups: OrderGroups;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
};

/** What needs attention outside the selected segment. */
export function BoardNotices({ groups, segment, onSegmentChange }: BoardNoticesProps) {
  const { t } = useTranslation('board');
  return (
    <>
      {SEGMENTS.filter(other => other !== segment).map(other => {
        const order = groups[other].find(({ hasNoCourierAlert }) => hasNoCourierAlert);
        return (
          order && (
            <Banner
              key={other}
              tone="error"
              message={t('noCourier.notice', { number: order.number })}
              action={{ label: t('noCourier.view'), onPress: () => onSegmentChange(other) }}
            />
          )
        );
      })}
    </>
  );
}
