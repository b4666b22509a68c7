import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentType, useEffect, useState } from 'react';

import type { Role } from '../api/generated';
import { SheetProvider } from '../components';
import { usePushNotifications } from '../features/alerts/usePushNotifications';
import { JobOfferHost } from '../features/courier/JobOfferHost';
import { useMyRestaurantEvents } from '../features/myRestaurant/myRestaurantQueries';
import { useOrderEvents } from '../features/orders/useOrderEvents';
import { useActiveRole, useSessionStore, useUser } from '../features/session/sessionStore';
import { useDirection } from '../i18n';
import { useServices } from '../services/ServicesContext';
import { colors } from '../theme';
import { AdminNavigator } from './AdminNavigator';
import { CourierNavigator } from './CourierNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { useDeepLinks } from './deepLinks';
import { DriverEffects } from './DriverEffects';
import { RestaurantEffects } from './RestaurantEffects';
import { StaffNavigator } from './StaffNavigator';

const ROLE_NAVIGATORS: Record<Role, ComponentType> = {
  customer: CustomerNavigator,
  restaurant: StaffNavigator,
  courier: CourierNavigator,
  admin: AdminNavigator,
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

function RoleContainer({ role }: { role: Role }) {
  const { hideSplashScreen } = useServices();
  const direction = useDirection();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingDestination = useSessionStore(state => state.pendingDestination);
  const RoleNavigator = ROLE_NAVIGATORS[role];

  useEffect(() => {
    if (isReady && pendingDestination !== null) {
      const { name, params } = pendingDestination;
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
      useSessionStore.setState({ pendingDestination: null });
    }
  }, [isReady, navigationRef, pendingDestination]);

  function handleReady() {
    setIsReady(true);
    void hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={NAVIGATION_THEME}
      onReady={handleReady}
    >
      <SheetProvider>
        <RoleNavigator />
      </SheetProvider>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const role = useActiveRole();
  const signOutCount = useSessionStore(state => state.signOutCount);
  const isStaff = useUser()?.roles.includes('restaurant');
  useDeepLinks();
  usePushNotifications();
  useOrderEvents();
  useMyRestaurantEvents();

  // The key discards the history at a role switch or a sign-out. Signing in keeps a guest's.
  return (
    <JobOfferHost>
      <DriverEffects />
      {isStaff && <RestaurantEffects />}
      <RoleContainer key={`${role}-${signOutCount}`} role={role} />
    </JobOfferHost>
  );
}
