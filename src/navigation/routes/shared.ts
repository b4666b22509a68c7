import type { Destination } from '../../lib/navigation';

export type SharedTabParamList = { Account: undefined };

export type SharedParamList = {
  SignIn: { destination?: Destination } | undefined;
  SignInCode: { phone: string; destination?: Destination };
  Privacy: undefined;
  Alerts: undefined;
  CourierApplication: undefined;
  Delivery: { orderId: string };
};
