import { AccountScreen } from '../features/account/AccountScreen';
import { AdminRestaurantScreen } from '../features/admin/accounts/AdminRestaurantScreen';
import { AdminSearchScreen } from '../features/admin/accounts/AdminSearchScreen';
import { AdminUserScreen } from '../features/admin/accounts/AdminUserScreen';
import { RestaurantPinScreen } from '../features/admin/accounts/RestaurantPinScreen';
import { useAdminOverview } from '../features/admin/adminQueries';
import { AuditLogScreen } from '../features/admin/audit/AuditLogScreen';
import { AdminStatementScreen } from '../features/admin/cash/AdminStatementScreen';
import { AdminStatementsScreen } from '../features/admin/cash/AdminStatementsScreen';
import { AdminOrderScreen } from '../features/admin/orders/AdminOrderScreen';
import { AdminOrdersScreen } from '../features/admin/orders/AdminOrdersScreen';
import { VerificationsScreen } from '../features/admin/verifications/VerificationsScreen';
import { ZoneEditorScreen } from '../features/admin/zones/ZoneEditorScreen';
import { ZoneRestaurantsScreen } from '../features/admin/zones/ZoneRestaurantsScreen';
import { ZonesScreen } from '../features/admin/zones/ZonesScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function AdminTabs() {
  const overview = useAdminOverview().data;
  const pendingCount = overview && overview.pendingRestaurantCount + overview.pendingCourierCount;
  return (
    <RoleTabs>
      <Tab.Screen
        name="Verifications"
        component={VerificationsScreen}
        options={{ tabBarBadge: pendingCount || undefined }}
      />
      <Tab.Screen
        name="AdminOrders"
        component={AdminOrdersScreen}
        options={{ tabBarBadge: overview?.attentionOrderCount || undefined }}
      />
      <Tab.Screen name="Zones" component={ZonesScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="AdminSearch" component={AdminSearchScreen} />
      <Stack.Screen name="AdminUser" component={AdminUserScreen} />
      <Stack.Screen name="AdminRestaurant" component={AdminRestaurantScreen} />
      <Stack.Screen name="RestaurantPin" component={RestaurantPinScreen} />
      <Stack.Screen name="AdminOrder" component={AdminOrderScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
      <Stack.Screen name="ZoneRestaurants" component={ZoneRestaurantsScreen} />
      <Stack.Screen name="AdminStatements" component={AdminStatementsScreen} />
      <Stack.Screen name="AdminStatement" component={AdminStatementScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
