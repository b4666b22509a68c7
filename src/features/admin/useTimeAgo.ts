import { useServerNow } from '../../api/serverClock';
import type { Instant } from '../../lib/time';
import { useFormat } from '../../lib/useFormat';

const TICK_INTERVAL_MS = 30_000;

/** Returns a formatter of elapsed time that follows the server's clock. */
export function useTimeAgo(): (instant: Instant) => string {
  const format = useFormat();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  return instant => format.timeAgo(instant, nowMs);
}
