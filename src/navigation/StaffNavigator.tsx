import { StackActions } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { AccountScreen } from '../features/account/AccountScreen';
import { BoardScreen } from '../features/board/BoardScreen';
import { usePlacedOrderCount } from '../features/board/boardQueries';
import { useBoardAlerts } from '../features/board/useBoardAlerts';
import { useCashEvents } from '../features/cash/cashQueries';
import { RestaurantHistoryScreen } from '../features/board/history/RestaurantHistoryScreen';
import { RestaurantStatementsScreen } from '../features/cash/StatementListScreen';
import { MenuItemScreen } from '../features/menuEditor/item/MenuItemScreen';
import { MenuEditorScreen } from '../features/menuEditor/MenuEditorScreen';
import { MenuSortScreen } from '../features/menuEditor/MenuSortScreen';
import { DatedScheduleScreen } from '../features/settings/DatedScheduleScreen';
import { OpeningHoursScreen } from '../features/settings/OpeningHoursScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';
import { StaffLayout } from './StaffLayout';

function StaffTabs() {
  useBoardAlerts();
  const placedOrderCount = usePlacedOrderCount();
  return (
    <RoleTabs>
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={{ tabBarBadge: placedOrderCount || undefined }}
      />
      <Tab.Screen name="Menu" component={MenuEditorScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

const renderLayout: ComponentProps<typeof Stack.Navigator>['layout'] = ({
  state,
  navigation,
  children,
}) => (
  <StaffLayout
    isTabBarVisible={state.index === 0}
    onOpenNewOrders={() =>
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Board', params: { segment: 'new' } }),
      )
    }
  >
    {children}
  </StaffLayout>
);

export function StaffNavigator() {
  useCashEvents();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} layout={renderLayout}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="RestaurantHistory" component={RestaurantHistoryScreen} />
      <Stack.Screen name="RestaurantStatements" component={RestaurantStatementsScreen} />
      <Stack.Screen name="MenuItem" component={MenuItemScreen} />
      <Stack.Screen name="MenuSort" component={MenuSortScreen} />
      <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
      <Stack.Screen name="DatedSchedule" component={DatedScheduleScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
