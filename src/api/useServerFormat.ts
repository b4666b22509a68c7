import { useMemo } from 'react';

import { formatClockTime, type Instant } from '../lib/time';
import { useFormat } from '../lib/useFormat';
import { getServerNowMs, useUtcOffsetMinutes } from './serverClock';

type ServerFormatters = Record<
  'clockTime' | 'date' | 'day' | 'dayAndTime',
  (instant: Instant) => string
>;

/** Date and time formatters bound to the server's clock and zone. */
export function useServerFormat(): ServerFormatters {
  const format = useFormat();
  const utcOffsetMinutes = useUtcOffsetMinutes();
  return useMemo(() => {
    const getClock = () => ({ nowMs: getServerNowMs(), utcOffsetMinutes });
    return {
      clockTime: instant => formatClockTime(instant, utcOffsetMinutes),
      date: instant => format.date(instant, utcOffsetMinutes),
      day: instant => format.day(instant, getClock()),
      dayAndTime: instant => format.dayAndTime(instant, getClock()),
    };
  }, [format, utcOffsetMinutes]);
}
