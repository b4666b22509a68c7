import type { QueryClient } from '@tanstack/react-query';

import type { UserRead } from '../../api/generated';
import { isPrivateQuery } from '../../api/queryClient';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { hydratePersistedStores } from '../../services/persistedStore';
import type { Services } from '../../services/Services';
import { restoreLanguage } from './languageStore';
import { getToken, useAccountStore, useSessionStore } from './sessionStore';

/** The key of each mutation that revokes the token on purpose: sign-out and account deletion. */
export const END_SESSION_MUTATION_KEY = ['endSession'];

/** Reads the device's storage only, so that the app also starts offline. */
export async function restoreSession({ tokenStore, deviceDetails }: Services): Promise<void> {
  const [token] = await Promise.all([
    // An unreadable keychain starts the app for a guest, who can sign in again.
    tokenStore.readToken().catch(() => null),
    hydratePersistedStores(),
  ]);
  await restoreLanguage(deviceDetails.languageCode);
  if (token === null) {
    useAccountStore.setState(useAccountStore.getInitialState());
  }
  useSessionStore.setState({ token });
}

export async function startSession(
  { tokenStore }: Services,
  token: string,
  user: UserRead,
): Promise<void> {
  // The code is already spent, so a keychain failure only shortens the session to this launch.
  await tokenStore.writeToken(token).catch(console.error);
  useSessionStore.setState({ token });
  useAccountStore.setState({ user });
}

/** Removes the user's data and stops all activity on their behalf. The basket is not theirs. */
export async function endSession(services: Services, queryClient: QueryClient): Promise<void> {
  if (getToken() === null) {
    return;
  }
  useAccountStore.setState(useAccountStore.getInitialState());
  useSessionStore.setState(({ signOutCount }) => ({
    token: null,
    pendingDestination: null,
    signOutCount: signOutCount + 1,
  }));
  queryClient.removeQueries({ predicate: isPrivateQuery });
  services.soundPlayer.stopLoop('new_order');
  services.soundPlayer.stopLoop('job_offer');
  await Promise.all([
    services.tokenStore.deleteToken(),
    services.locationTracker.stopTracking(),
    services.notifier.stopForegroundService(),
  ]).catch(console.error);
}

/** Handles a token that the server no longer accepts. */
export function expireSession(services: Services, queryClient: QueryClient): void {
  // The socket of a token revoked on purpose can close before the response arrives.
  const isIntended = queryClient.isMutating({ mutationKey: END_SESSION_MUTATION_KEY }) > 0;
  if (getToken() !== null && !isIntended) {
    showToast(i18n.t('shell:sessionExpired'), 'info');
  }
  void endSession(services, queryClient);
}
