import { useEffect } from 'react';
import { Linking } from 'react-native';

import { getUser, switchRole } from '../features/session/sessionStore';
import type { Destination } from '../lib/navigation';

const LINK_PATTERN = /^houma:\/\/(orders|restaurants)\/([\da-f-]{36})\/?(?:\?.*)?$/;

/** Reads `houma://restaurants/<id>` and `houma://orders/<id>`. A guest has no order to open. */
export function parseDeepLink(url: string, isSignedIn: boolean): Destination | null {
  const [, resource, id] = LINK_PATTERN.exec(url) ?? [];
  if (id === undefined) {
    return null;
  }
  if (resource === 'restaurants') {
    return { name: 'Restaurant', params: { restaurantId: id } };
  }
  return isSignedIn
    ? { name: 'Tracking', params: { orderId: id } }
    : { name: 'Tabs', params: { screen: 'Orders' } };
}

function openDeepLink(url: string | null | undefined): void {
  const destination = url ? parseDeepLink(url, getUser() !== null) : null;
  if (destination !== null) {
    switchRole('customer', destination);
  }
}

/** React Navigation's `linking` option cannot switch the role first, and so is not used. */
export function useDeepLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(openDeepLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openDeepLink(url));
    return () => subscription.remove();
  }, []);
}
