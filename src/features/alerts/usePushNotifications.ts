import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRealtimeEvent } from '../../api/realtimeHooks';
import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { getUser, switchRole, useActiveRole } from '../session/sessionStore';
import { getPushDestination, getPushRole, getPushSound } from './pushRouting';

/** At most one screen of the role shows these, and it may not be the open one. */
const TOAST_PUSH_TYPES = ['account', 'no_courier', 'restaurant_closed'];

/** Shows a `push` event that the open screens would not show, and opens its screen on a press. */
export function usePushNotifications(): void {
  const { notifier } = useServices();
  const activeRole = useActiveRole();

  useRealtimeEvent('push', ({ title, body, data }) => {
    const isRoleVisible = AppState.currentState === 'active' && getPushRole(data) === activeRole;
    if (!isRoleVisible || data.type === 'test') {
      const sound = getPushSound(data);
      notifier.showNotification({ title, body, data, sound }).catch(console.error);
    } else if (TOAST_PUSH_TYPES.includes(data.type ?? '')) {
      showToast(`${title}\n${body}`, 'info');
    }
  });

  useEffect(
    () =>
      notifier.addPressListener(data => {
        // A notification can outlive the session that received it.
        if (getUser() !== null) {
          switchRole(getPushRole(data), getPushDestination(data));
        }
      }),
    [notifier],
  );
}
