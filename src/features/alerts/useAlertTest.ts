import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { sendTestAlert } from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { useServices } from '../../services/ServicesContext';
import { useActiveRole } from '../session/sessionStore';
import { useBackgroundAlerts } from './useBackgroundAlerts';

/** The time that the user has to lock the screen, where alerts can arrive behind it. */
export const LOCK_SCREEN_DELAY_SECONDS = 5;
/** Counted from the server's confirmation that it sent the alert. */
export const ARRIVAL_TIMEOUT_MS = 5000;

export type AlertTest = {
  status: 'idle' | 'waiting' | 'received' | 'lost';
  error: ApiError | null;
  startTest(): void;
};

/** Sends an alert along the path of a real one: the server, the socket, then a notification. */
export function useAlertTest(): AlertTest {
  const { notifier } = useServices();
  const role = useActiveRole();
  const [status, setStatus] = useState<AlertTest['status']>('idle');
  const delaySeconds = notifier.supportsForegroundService ? LOCK_SCREEN_DELAY_SECONDS : 0;
  const request = useMutation({
    mutationFn: () => callApi(sendTestAlert({ body: { role, delaySeconds } })),
    onError: () => setStatus('idle'),
  });
  const isInTransit = status === 'waiting' && request.isSuccess;

  useBackgroundAlerts(status === 'waiting');

  useRealtimeEvent('push', ({ data }) => {
    if (data.type === 'test') {
      setStatus('received');
    }
  });

  useEffect(() => {
    if (isInTransit) {
      const timer = setTimeout(() => setStatus('lost'), ARRIVAL_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isInTransit]);

  function startTest() {
    setStatus('waiting');
    request.mutate();
  }

  return { status, error: request.error, startTest };
}
