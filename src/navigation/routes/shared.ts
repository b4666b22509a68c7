import type { PeriodUnit } from '../../api/generated';
import type { StatementRef } from '../../features/cash/cashQueries';
import type { Coordinate } from '../../lib/coordinate';
import type { Destination } from '../../lib/navigation';

export type SharedTabParamList = { Account: undefined };

export type SharedParamList = {
  Statement: StatementRef & { period: PeriodUnit };
  SignIn: { destination?: Destination } | undefined;
  SignInCode: { phone: string; destination?: Destination };
  Privacy: undefined;
  Alerts: undefined;
  RestaurantApplication: { pin: Coordinate } | undefined;
  ApplicationPin: { pin: Coordinate | null };
  RestaurantStatus: undefined;
  CourierApplication: undefined;
  Delivery: { orderId: string };
};
