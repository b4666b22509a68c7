import { create } from 'zustand';

import type { Role, UserRead } from '../../api/generated';
import type { Destination } from '../../lib/navigation';
import { createPersistedStore } from '../../services/persistedStore';

/** In the order of preference for the role that opens after a sign-in. */
const WORKING_ROLES: Role[] = ['restaurant', 'courier', 'admin'];

type AccountState = { user: UserRead | null; activeRole: Role };

type SessionState = {
  /** A copy of the keychain's value. This store is never written to disk. */
  token: string | null;
  /** The route to open once the active role's navigator is mounted. */
  pendingDestination: Destination | null;
  signOutCount: number;
  isVersionUnsupported: boolean;
};

/** The last known user, saved so that the app opens in the right role without a request. */
export const useAccountStore = createPersistedStore<AccountState>('account', () => ({
  user: null,
  activeRole: 'customer',
}));

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  pendingDestination: null,
  signOutCount: 0,
  isVersionUnsupported: false,
}));

export function getToken(): string | null {
  return useSessionStore.getState().token;
}

export function getUser(): UserRead | null {
  return useAccountStore.getState().user;
}

export function useUser(): UserRead | null {
  return useAccountStore(state => state.user);
}

export function useIsSignedIn(): boolean {
  return useAccountStore(state => state.user !== null);
}

export function useActiveRole(): Role {
  return useAccountStore(state => state.activeRole);
}

export function getWorkingRole(user: UserRead): Role {
  return WORKING_ROLES.find(role => user.roles.includes(role)) ?? 'customer';
}

/** Stores a fresh copy of the signed-in user, and leaves a role that the user has lost. */
export function setUser(user: UserRead): void {
  if (getToken() === null) {
    // The response arrived after a sign-out.
    return;
  }
  useAccountStore.setState(state => {
    const role = state.user === null ? getWorkingRole(user) : state.activeRole;
    return { user, activeRole: user.roles.includes(role) ? role : 'customer' };
  });
}

/** Does nothing when the user lacks `role`. Everyone, a guest too, can be a customer. */
export function switchRole(role: Role, destination: Destination | null = null): void {
  if (role === 'customer' || getUser()?.roles.includes(role)) {
    useAccountStore.setState({ activeRole: role });
    useSessionStore.setState({ pendingDestination: destination });
  }
}
