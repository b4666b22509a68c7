import { useTranslation } from 'react-i18next';

import type { RestaurantDetails } from '../../api/generated';
import { useServerClock } from '../../api/serverClock';
import { useServerFormat } from '../../api/useServerFormat';
import { Banner } from '../../components';
import { isolateText } from '../../i18n';
import { getDayOffset } from '../../lib/time';

const CLOCK_TICK_MS = 60_000;
const OPENING_KEYS_BY_DAY_OFFSET = ['today', 'tomorrow'] as const;

type ClosedBannerProps = { restaurant: Pick<RestaurantDetails, 'name' | 'openState'> };

/** Renders nothing while the restaurant is open. */
export function ClosedBanner({ restaurant }: ClosedBannerProps) {
  const { t } = useTranslation('restaurant');
  const serverFormat = useServerFormat();
  const clock = useServerClock(CLOCK_TICK_MS);
  const { status, opensAt } = restaurant.openState;
  if (status === 'open') {
    return null;
  }

  const name = isolateText(restaurant.name);
  const sentences: string[] = [
    t(status === 'paused' ? 'notice.paused' : 'notice.closed', { name }),
  ];
  if (opensAt !== null) {
    const key = OPENING_KEYS_BY_DAY_OFFSET[getDayOffset(opensAt, clock)] ?? 'later';
    const values = { day: serverFormat.day(opensAt), time: serverFormat.clockTime(opensAt) };
    sentences.push(t(`opens.${key}`, values));
  }
  return <Banner tone="error" icon="store-clock-outline" message={sentences.join(' ')} />;
}
