import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { Banner } from '../../components';
import { RestaurantNotices } from '../myRestaurant/RestaurantNotices';
import { type OrderGroups, type Segment, SEGMENTS } from './segments';

type BoardNoticesProps = {
  restaurant: ManagedRestaurant;
  groups: OrderGroups;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
};

/** The restaurant's state, and the alerts of orders outside the selected segment. */
export function BoardNotices({ restaurant, groups, segment, onSegmentChange }: BoardNoticesProps) {
  const { t } = useTranslation('board');
  return (
    <>
      <RestaurantNotices restaurant={restaurant} />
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
