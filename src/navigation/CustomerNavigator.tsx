import { AccountScreen } from '../features/account/AccountScreen';
import { AddressFormScreen } from '../features/addresses/AddressFormScreen';
import { AddressListScreen } from '../features/addresses/AddressListScreen';
import { CheckoutScreen } from '../features/checkout/CheckoutScreen';
import { BasketDetailsScreen, BasketScreen } from '../features/basket/BasketScreen';
import { useBasketItemCount } from '../features/basket/basketStore';
import { HomeScreen } from '../features/discovery/HomeScreen';
import { LocalityPickerScreen } from '../features/discovery/LocalityPickerScreen';
import { RestaurantScreen } from '../features/menu/RestaurantScreen';
import { ActiveOrderBar } from '../features/orderHistory/ActiveOrderBar';
import { LastOrderCard } from '../features/orderHistory/LastOrderCard';
import { OrderHistoryScreen } from '../features/orderHistory/OrderHistoryScreen';
import { ReceiptScreen } from '../features/orderHistory/ReceiptScreen';
import { TrackingScreen } from '../features/tracking/TrackingScreen';
import { Stack, STACK_SCREEN_OPTIONS, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { sharedScreens } from './sharedScreens';

function CustomerHomeScreen() {
  return <HomeScreen banner={<LastOrderCard />} bottomBar={<ActiveOrderBar />} />;
}

function CustomerTabs() {
  const basketItemCount = useBasketItemCount();
  return (
    <RoleTabs>
      <Tab.Screen name="Home" component={CustomerHomeScreen} />
      <Tab.Screen name="Orders" component={OrderHistoryScreen} />
      <Tab.Screen
        name="Basket"
        component={BasketScreen}
        options={{ tabBarBadge: basketItemCount || undefined }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </RoleTabs>
  );
}

export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="LocalityPicker" component={LocalityPickerScreen} />
      <Stack.Screen name="Restaurant" component={RestaurantScreen} />
      <Stack.Screen name="BasketDetails" component={BasketDetailsScreen} />
      <Stack.Screen name="Tracking" component={TrackingScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="AddressList" component={AddressListScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
