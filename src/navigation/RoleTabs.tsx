import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '../components';
import { Tab } from './navigators';

const ORDERS_ICON = createTabIcon('receipt-text-outline', 'receipt-text');

const TAB_ICONS = {
  Home: createTabIcon('home-variant-outline', 'home-variant'),
  Orders: ORDERS_ICON,
  Basket: createTabIcon('shopping-outline', 'shopping'),
  Board: ORDERS_ICON,
  Menu: createTabIcon('book-open-outline', 'book-open'),
  Settings: createTabIcon('cog-outline', 'cog'),
  Jobs: createTabIcon('moped-outline', 'moped'),
  Earnings: createTabIcon('wallet-outline', 'wallet'),
  Verifications: createTabIcon('shield-check-outline', 'shield-check'),
  AdminOrders: ORDERS_ICON,
  Zones: createTabIcon('map-marker-radius-outline', 'map-marker-radius'),
  Account: createTabIcon('account-outline', 'account'),
};

/** A tab navigator that gives each `Tab.Screen` its title and icon from the route name. */
export function RoleTabs({ children }: { children: ReactNode }) {
  const { t } = useTranslation('shell');
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: TAB_ICONS[route.name],
      })}
    >
      {children}
    </Tab.Navigator>
  );
}
