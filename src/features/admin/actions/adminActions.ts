import { callApi } from '../../../api/callApi';
import {
  approveCourier,
  banUser,
  cancelAdminOrder,
  confirmAdminDelivery,
  reassignAdminOrder,
  rejectCourier,
  rejectRestaurant,
  restoreCourier,
  restoreRestaurant,
  suspendCourier,
  suspendRestaurant,
  unbanUser,
} from '../../../api/generated';

/** Actions that need a confirmation only. */
export const CONFIRMED_ACTIONS = {
  approveCourier: (userId: string) => callApi(approveCourier({ path: { userId } })),
  restoreCourier: (userId: string) => callApi(restoreCourier({ path: { userId } })),
  unbanUser: (userId: string) => callApi(unbanUser({ path: { userId } })),
  restoreRestaurant: (restaurantId: string) =>
    callApi(restoreRestaurant({ path: { restaurantId } })),
  reassignOrder: (orderId: string) => callApi(reassignAdminOrder({ path: { orderId } })),
  confirmDelivery: (orderId: string) => callApi(confirmAdminDelivery({ path: { orderId } })),
};

/** Destructive actions, which need a reason. */
export const REASON_ACTIONS = {
  rejectCourier: (userId: string, reason: string) =>
    callApi(rejectCourier({ path: { userId }, body: { reason } })),
  suspendCourier: (userId: string, reason: string) =>
    callApi(suspendCourier({ path: { userId }, body: { reason } })),
  banUser: (userId: string, reason: string) =>
    callApi(banUser({ path: { userId }, body: { reason } })),
  rejectRestaurant: (restaurantId: string, reason: string) =>
    callApi(rejectRestaurant({ path: { restaurantId }, body: { reason } })),
  suspendRestaurant: (restaurantId: string, reason: string) =>
    callApi(suspendRestaurant({ path: { restaurantId }, body: { reason } })),
  cancelOrder: (orderId: string, reason: string) =>
    callApi(cancelAdminOrder({ path: { orderId }, body: { reason } })),
};

type ReasonActionName = keyof typeof REASON_ACTIONS;

/** Each name is also a key of `actions` in the admin catalog. */
export type AdminActionName = keyof typeof CONFIRMED_ACTIONS | ReasonActionName;

/** The user, restaurant or order that an action applies to. */
export type ActionSubject = { id: string; name: string };

export type OpenAction = (actionName: AdminActionName, subject: ActionSubject) => void;

export function requiresReason(actionName: AdminActionName): actionName is ReasonActionName {
  return actionName in REASON_ACTIONS;
}
