import { AccountScreen } from '../features/account/AccountScreen';
import { BoardScreen } from '../features/board/BoardScreen';
import { useBoardAlerts } from '../features/board/useBoardAlerts';
import { useMyRestaurantEvents } from '../features/myRestaurant/myRestaurantQueries';
import { useCashEvents } from '../features/cash/cashQueries';
import { RestaurantHistoryScreen } from '../features/board/history/RestaurantHistoryScreen';
import { RestaurantStatementsScreen } from '../features/cash/StatementListScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function StaffTabs() {
  const placedOrderCount = useBoardAlerts();
  return (
    <RoleTabs>
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={{ tabBarBadge: placedOrderCount || undefined }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function StaffNavigator() {
  useCashEvents();
  useMyRestaurantEvents();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="RestaurantHistory" component={RestaurantHistoryScreen} />
      <Stack.Screen name="RestaurantStatements" component={RestaurantStatementsScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
