import { useEffect } from 'react';

import { callApi } from '../../api/callApi';
import { updateCurrentUser } from '../../api/generated';
import { useConnectionState, useRealtimeEvent } from '../../api/realtimeHooks';
import { useLanguageStore } from './languageStore';
import { refreshUser } from './refreshUser';
import { setUser } from './sessionStore';

/** The socket's next connection repeats a failed background request, so the user is not told. */
function ignoreError(): void {}

export function refreshUserInBackground(): void {
  refreshUser().catch(ignoreError);
}

/**
 * Keeps the stored user equal to the server's, and sends a changed language. The socket's first
 * frame carries the user, so a launch makes no request unless the socket fails.
 */
export function useAccountSync(): void {
  const connectionState = useConnectionState();
  const { chosenLanguage, isSynced } = useLanguageStore();

  useRealtimeEvent('connected', event => setUser(event.user));
  useRealtimeEvent('account.updated', refreshUserInBackground);
  useRealtimeEvent('resync', refreshUserInBackground);

  useEffect(() => {
    if (connectionState === 'disconnected') {
      refreshUserInBackground();
    }
  }, [connectionState]);

  useEffect(() => {
    if (connectionState !== 'connected' || chosenLanguage === null || isSynced) {
      return;
    }
    callApi(updateCurrentUser({ body: { language: chosenLanguage } })).then(
      ({ language }) =>
        useLanguageStore.setState(state => ({ isSynced: state.chosenLanguage === language })),
      ignoreError,
    );
  }, [connectionState, chosenLanguage, isSynced]);
}
