import { AccountScreen } from '../features/account/AccountScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function AdminTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
