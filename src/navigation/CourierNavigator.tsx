import { AccountScreen } from '../features/account/AccountScreen';
import { AvailabilityScreen } from '../features/courier/AvailabilityScreen';
import { useCashEvents } from '../features/cash/cashQueries';
import { EarningsScreen } from '../features/cash/EarningsScreen';
import { CourierStatementsScreen } from '../features/cash/StatementListScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function CourierTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Jobs" component={AvailabilityScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function CourierNavigator() {
  useCashEvents();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CourierTabs} />
      <Stack.Screen name="CourierStatements" component={CourierStatementsScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
