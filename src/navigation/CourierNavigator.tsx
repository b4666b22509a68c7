import { AccountScreen } from '../features/account/AccountScreen';
import { AvailabilityScreen } from '../features/courier/AvailabilityScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function CourierTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Jobs" component={AvailabilityScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function CourierNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CourierTabs} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
