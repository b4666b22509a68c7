import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { type Clock, getRemainingSeconds, type Instant } from '../lib/time';

/** A smaller change is network latency, and would make countdowns jump. */
const OFFSET_TOLERANCE_MS = 1000;
const UTC_OFFSET_PATTERN = /([+-])(\d\d):(\d\d)$/;

const useClockStore = create(() => ({ clockOffsetMs: 0, utcOffsetMinutes: 0 }));

function parseUtcOffsetMinutes(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] = UTC_OFFSET_PATTERN.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** `timestamp` is the X-Server-Time header, which a reverse proxy's own responses lack. */
export function recordServerTime(timestamp: string | undefined): void {
  if (timestamp === undefined) {
    return;
  }
  const clockOffsetMs = Date.parse(timestamp) - Date.now();
  useClockStore.setState({ utcOffsetMinutes: parseUtcOffsetMinutes(timestamp) });
  if (Math.abs(clockOffsetMs - getClockOffsetMs()) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ clockOffsetMs });
  }
}

/** Server time minus device time. */
export function getClockOffsetMs(): number {
  return useClockStore.getState().clockOffsetMs;
}

export function getServerNowMs(): number {
  return Date.now() + getClockOffsetMs();
}

export function useUtcOffsetMinutes(): number {
  return useClockStore(state => state.utcOffsetMinutes);
}

/** The server's time in milliseconds. The caller renders again every `tickMs`. */
export function useServerNow(tickMs = 1000): number {
  const clockOffsetMs = useClockStore(state => state.clockOffsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNowMs(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return deviceNowMs + clockOffsetMs;
}

export function useServerClock(tickMs?: number): Clock {
  return { nowMs: useServerNow(tickMs), utcOffsetMinutes: useUtcOffsetMinutes() };
}

export function useRemainingSeconds(deadline: Instant): number {
  // The tick only triggers the render: its value can be a second older than a new `deadline`.
  useServerNow();
  return getRemainingSeconds(deadline, getServerNowMs());
}
