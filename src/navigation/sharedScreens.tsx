import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { RestaurantApplicationScreen } from '../features/applications/RestaurantApplicationScreen';
import { ApplicationPinScreen } from '../features/applications/ApplicationPinScreen';
import { RestaurantStatusScreen } from '../features/applications/RestaurantStatusScreen';
import { CourierApplicationScreen } from '../features/courier/CourierApplicationScreen';
import { DeliveryScreen } from '../features/delivery/DeliveryScreen';
import { StatementScreen } from '../features/cash/StatementScreen';
import { SignInCodeScreen } from '../features/signIn/SignInCodeScreen';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { Stack } from './navigators';

/** Part of every role's stack. */
export const sharedScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="RestaurantApplication" component={RestaurantApplicationScreen} />
    <Stack.Screen name="ApplicationPin" component={ApplicationPinScreen} />
    <Stack.Screen name="RestaurantStatus" component={RestaurantStatusScreen} />
    <Stack.Screen name="CourierApplication" component={CourierApplicationScreen} />
    <Stack.Screen name="Delivery" component={DeliveryScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
  </>
);
