import { useTranslation } from 'react-i18next';

import type { CourierPosition } from '../../api/generated';
import { useServerNow } from '../../api/serverClock';
import { useFormat } from '../../lib/useFormat';

const STALE_POSITION_AGE_MS = 60_000;
const TICK_MS = 5000;

/** Returns undefined while `position` is live. */
export function useLastSeenText(position: CourierPosition | null): string | undefined {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const nowMs = useServerNow(TICK_MS);
  if (position === null || nowMs - Date.parse(position.receivedAt) <= STALE_POSITION_AGE_MS) {
    return undefined;
  }
  return t('courier.lastSeen', { timeAgo: format.timeAgo(position.receivedAt, nowMs) });
}
