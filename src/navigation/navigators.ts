import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AdminParamList, AdminTabParamList } from './routes/admin';
import type { CourierParamList, CourierTabParamList } from './routes/courier';
import type { CustomerParamList, CustomerTabParamList } from './routes/customer';
import type { SharedParamList, SharedTabParamList } from './routes/shared';
import type { StaffParamList, StaffTabParamList } from './routes/staff';

export type TabParamList = CustomerTabParamList &
  StaffTabParamList &
  CourierTabParamList &
  AdminTabParamList &
  SharedTabParamList;

/** Each role mounts one stack: its tabs, its own screens and the shared ones. */
type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CustomerParamList &
  StaffParamList &
  CourierParamList &
  AdminParamList &
  SharedParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** Screens draw their own header. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
