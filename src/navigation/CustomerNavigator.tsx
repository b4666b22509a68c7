import { AccountScreen } from '../features/account/AccountScreen';
import { TrackingScreen } from '../features/tracking/TrackingScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function CustomerTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="Tracking" component={TrackingScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
