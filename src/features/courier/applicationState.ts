import type { CourierRead, VehicleType, Verification } from '../../api/generated';
import type { IconName } from '../../components';

export type ApplicationState = Verification | 'suspended';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  moped: 'moped',
  bicycle: 'bicycle',
  car: 'car',
};

export function getApplicationState(courier: CourierRead): ApplicationState {
  return courier.isSuspended ? 'suspended' : courier.verification;
}
