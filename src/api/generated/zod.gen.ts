// @ts-nocheck
// Generated from server/openapi.json by `npm run api:generate`.

import * as z from 'zod';

/**
 * AddressCreate
 */
export const zAddressCreate = z.object({
    label: z.string().min(1).max(80),
    text: z.string().min(1).max(200),
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    details: z.string().max(200).optional().default(''),
    instructions: z.string().max(200).optional().default(''),
    isDefault: z.boolean().optional().default(false)
});

/**
 * AddressRead
 */
export const zAddressRead = z.object({
    id: z.uuid(),
    label: z.string(),
    text: z.string(),
    lat: z.number(),
    lng: z.number(),
    details: z.string(),
    instructions: z.string(),
    isDefault: z.boolean()
});

/**
 * AddressUpdate
 *
 * An absent field keeps its value. The default changes only by choosing another address.
 */
export const zAddressUpdate = z.object({
    label: z.string().min(1).max(80).nullish(),
    text: z.string().min(1).max(200).nullish(),
    lat: z.number().gte(-90).lte(90).nullish(),
    lng: z.number().gte(-180).lte(180).nullish(),
    details: z.string().max(200).nullish(),
    instructions: z.string().max(200).nullish(),
    isDefault: z.boolean().optional().default(false)
});

/**
 * AdjustmentCreate
 */
export const zAdjustmentCreate = z.object({
    courierId: z.uuid(),
    restaurantId: z.uuid(),
    amountMad: z.number(),
    reason: z.string().min(1).max(200)
});

/**
 * AdminReason
 */
export const zAdminReason = z.object({
    reason: z.string().min(1).max(200)
});

/**
 * AdminZoneRead
 */
export const zAdminZoneRead = z.object({
    id: z.uuid(),
    name: z.string(),
    centerLat: z.number(),
    centerLng: z.number(),
    radiusKm: z.number(),
    deliveryFeeMad: z.int(),
    restaurantCount: z.int()
});

/**
 * AdminZoneList
 */
export const zAdminZoneList = z.object({
    items: z.array(zAdminZoneRead)
});

/**
 * AuditAction
 */
export const zAuditAction = z.enum([
    'restaurant_approved',
    'restaurant_rejected',
    'restaurant_suspended',
    'restaurant_restored',
    'restaurant_pin_moved',
    'restaurant_zone_changed',
    'courier_approved',
    'courier_rejected',
    'courier_suspended',
    'courier_restored',
    'user_banned',
    'user_unbanned',
    'zone_created',
    'zone_updated',
    'zone_deleted',
    'order_cancelled',
    'order_delivery_confirmed',
    'order_reassigned',
    'cash_adjusted'
]);

/**
 * AuditEntryRead
 */
export const zAuditEntryRead = z.object({
    id: z.uuid(),
    action: zAuditAction,
    createdAt: z.iso.datetime({ offset: true }),
    adminName: z.string().nullable(),
    userId: z.uuid().nullable(),
    userName: z.string().nullable(),
    restaurantId: z.uuid().nullable(),
    restaurantName: z.string().nullable(),
    orderId: z.uuid().nullable(),
    orderNumber: z.int().nullable(),
    zoneName: z.string().nullable(),
    amountMad: z.number().nullable(),
    reason: z.string().nullable()
});

/**
 * AuditEntryPage
 */
export const zAuditEntryPage = z.object({
    items: z.array(zAuditEntryRead),
    nextCursor: z.string().nullable()
});

/**
 * Component
 */
export const zComponent = z.enum([
    'postgresql',
    'redis',
    'relay',
    'sweep'
]);

/**
 * Contact
 */
export const zContact = z.object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string()
});

/**
 * CounterPaymentCreate
 */
export const zCounterPaymentCreate = z.object({
    orderId: z.uuid(),
    courierId: z.uuid()
});

/**
 * CounterPaymentList
 */
export const zCounterPaymentList = z.object({
    orderIds: z.array(z.uuid())
});

/**
 * EarningsRead
 */
export const zEarningsRead = z.object({
    deliveryCount: z.int(),
    collectedMad: z.number().gte(0),
    keptMad: z.number().gte(0),
    owedMad: z.number().gte(0),
    paidMad: z.number(),
    balanceMad: z.number(),
    advanceMad: z.number().gte(0),
    dueMad: z.number(),
    firstDate: z.iso.date(),
    lastDate: z.iso.date()
});

/**
 * ErrorCode
 *
 * Every code that the API returns, with its HTTP status. The app translates the code.
 */
export const zErrorCode = z.enum([
    'unauthenticated',
    'forbidden',
    'not_found',
    'method_not_allowed',
    'request_too_large',
    'invalid_input',
    'app_version_unsupported',
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'account_banned',
    'invalid_phone',
    'code_incorrect',
    'code_expired',
    'code_attempts_exhausted',
    'name_required',
    'sms_unavailable',
    'address_limit_reached',
    'restaurant_closed',
    'basket_changed',
    'idempotency_key_reused',
    'too_many_active_orders',
    'pickup_unavailable',
    'outside_delivery_area',
    'below_minimum_order',
    'cash_change_too_low',
    'order_state_conflict',
    'reason_required',
    'cash_not_confirmed',
    'self_delivery_disabled',
    'courier_already_verified',
    'courier_not_verified',
    'courier_suspended',
    'courier_offline',
    'offer_closed',
    'zone_has_restaurants',
    'payment_exceeds_balance',
    'payment_key_reused',
    'counter_payment_unavailable',
    'deletion_active_order',
    'deletion_cash_balance',
    'deletion_restaurant_active_order',
    'deletion_restaurant_cash_balance',
    'deletion_last_admin',
    'application_not_pending',
    'suspension_conflict',
    'restaurant_has_no_owner',
    'ban_active_order',
    'ban_admin'
]);

/**
 * ErrorBody
 */
export const zErrorBody = z.object({
    code: zErrorCode,
    message: z.string(),
    details: z.record(z.string(), z.unknown()).nullish()
});

/**
 * HealthRead
 */
export const zHealthRead = z.object({
    failedComponents: z.array(zComponent),
    lastSweepAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * JobRead
 */
export const zJobRead = z.object({
    orderId: z.uuid(),
    orderNumber: z.int(),
    restaurantId: z.uuid(),
    restaurantName: z.string(),
    completedAt: z.iso.datetime({ offset: true }),
    isFailed: z.boolean(),
    feeMad: z.number().gte(0),
    owedMad: z.number().gte(0)
});

/**
 * JobPage
 */
export const zJobPage = z.object({
    items: z.array(zJobRead),
    nextCursor: z.string().nullable()
});

/**
 * Language
 */
export const zLanguage = z.enum([
    'fr',
    'ar',
    'en'
]);

/**
 * MemberRole
 */
export const zMemberRole = z.enum(['owner', 'staff']);

/**
 * MemberContact
 */
export const zMemberContact = z.object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string(),
    role: zMemberRole
});

/**
 * PaymentCreate
 */
export const zPaymentCreate = z.object({
    amountMad: z.number().gte(0)
});

/**
 * PaymentKind
 */
export const zPaymentKind = z.enum([
    'payment',
    'refund',
    'adjustment'
]);

/**
 * PaymentRead
 */
export const zPaymentRead = z.object({
    id: z.uuid(),
    kind: zPaymentKind,
    amountMad: z.number(),
    orderId: z.uuid().nullable(),
    orderNumber: z.int().nullable(),
    reason: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * PaymentPage
 */
export const zPaymentPage = z.object({
    items: z.array(zPaymentRead),
    nextCursor: z.string().nullable()
});

/**
 * PeriodUnit
 */
export const zPeriodUnit = z.enum([
    'day',
    'week',
    'month'
]);

/**
 * PinUpdate
 */
export const zPinUpdate = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    addressText: z.string().min(1).max(200).nullish()
});

/**
 * Role
 */
export const zRole = z.enum([
    'customer',
    'restaurant',
    'courier',
    'admin'
]);

/**
 * AlertTestCreate
 */
export const zAlertTestCreate = z.object({
    role: zRole.optional().default('customer'),
    delaySeconds: z.int().gte(0).lte(10).optional().default(0)
});

/**
 * SignInCodeCreate
 */
export const zSignInCodeCreate = z.object({
    phone: z.string().max(40)
});

/**
 * SignInCodeRead
 */
export const zSignInCodeRead = z.object({
    resendAfterSeconds: z.int(),
    expiresInSeconds: z.int()
});

/**
 * SignInCreate
 */
export const zSignInCreate = z.object({
    phone: z.string().max(40),
    code: z.string().max(20),
    name: z.string().min(1).max(80).nullish(),
    deviceModel: z.string().min(1).max(80).nullish(),
    appVersion: z.string().min(1).max(80).nullish()
});

/**
 * StatementRead
 */
export const zStatementRead = z.object({
    deliveryCount: z.int(),
    collectedMad: z.number().gte(0),
    keptMad: z.number().gte(0),
    owedMad: z.number().gte(0),
    paidMad: z.number(),
    balanceMad: z.number(),
    advanceMad: z.number().gte(0),
    dueMad: z.number(),
    courierId: z.uuid(),
    courierName: z.string(),
    restaurantId: z.uuid(),
    restaurantName: z.string()
});

/**
 * StatementPage
 */
export const zStatementPage = z.object({
    items: z.array(zStatementRead),
    nextCursor: z.string().nullable()
});

/**
 * TakingsMode
 */
export const zTakingsMode = z.enum([
    'platform_delivery',
    'self_delivery',
    'pickup'
]);

/**
 * ModeTakings
 */
export const zModeTakings = z.object({
    mode: zTakingsMode,
    orderCount: z.int(),
    takingsMad: z.number().gte(0)
});

/**
 * TakingsRead
 */
export const zTakingsRead = z.object({
    date: z.iso.date(),
    orderCount: z.int(),
    takingsMad: z.number().gte(0),
    cancelledCount: z.int(),
    rejectedCount: z.int(),
    modes: z.array(zModeTakings)
});

/**
 * UserRead
 */
export const zUserRead = z.object({
    id: z.uuid(),
    phone: z.string(),
    name: z.string(),
    roles: z.array(zRole),
    language: zLanguage
});

/**
 * SignInRead
 */
export const zSignInRead = z.object({
    token: z.string(),
    user: zUserRead
});

/**
 * UserUpdate
 *
 * An absent field keeps its value.
 */
export const zUserUpdate = z.object({
    name: z.string().min(1).max(80).nullish(),
    language: zLanguage.nullish()
});

/**
 * Verification
 *
 * The state of a restaurant's or a courier's application.
 */
export const zVerification = z.enum([
    'pending',
    'verified',
    'rejected'
]);

/**
 * ZoneAssignment
 */
export const zZoneAssignment = z.object({
    zoneId: z.uuid()
});

/**
 * ZoneSummary
 */
export const zZoneSummary = z.object({
    id: z.uuid(),
    name: z.string(),
    centerLat: z.number(),
    centerLng: z.number(),
    radiusKm: z.number(),
    deliveryFeeMad: z.int()
});

/**
 * AdminRestaurantRead
 */
export const zAdminRestaurantRead = z.object({
    verification: zVerification,
    appliedAt: z.iso.datetime({ offset: true }),
    rejectionReason: z.string().nullable(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    id: z.uuid(),
    name: z.string(),
    addressText: z.string(),
    phone: z.string(),
    lat: z.number(),
    lng: z.number(),
    isOpen: z.boolean(),
    minOrderMad: z.number().gte(0),
    avgPrepMin: z.int(),
    zone: zZoneSummary.nullable(),
    suggestedZone: zZoneSummary.nullable(),
    owner: zContact.nullable(),
    members: z.array(zMemberContact)
});

/**
 * AdminRestaurantPage
 */
export const zAdminRestaurantPage = z.object({
    items: z.array(zAdminRestaurantRead),
    nextCursor: z.string().nullable()
});

/**
 * ZoneWrite
 */
export const zZoneWrite = z.object({
    name: z.string().min(1).max(80),
    centerLat: z.number().gte(-90).lte(90),
    centerLng: z.number().gte(-180).lte(180),
    radiusKm: z.number().gte(1).lte(15).optional().default(6),
    deliveryFeeMad: z.int().gte(0).lte(50)
});

/**
 * AccountUpdatedEvent
 *
 * The recipient's roles, applications or invitations changed.
 */
export const zAccountUpdatedEvent = z.object({
    type: z.literal('account.updated').default('account.updated')
});

/**
 * ConnectedEvent
 *
 * The first frame. Every later event for the user reaches this socket.
 */
export const zConnectedEvent = z.object({
    type: z.literal('connected').default('connected'),
    user: zUserRead
});

/**
 * CourierPosition
 */
export const zCourierPosition = z.object({
    lat: z.number(),
    lng: z.number(),
    heading: z.number().nullable(),
    at: z.iso.datetime({ offset: true }),
    receivedAt: z.iso.datetime({ offset: true })
});

/**
 * CourierPingEvent
 */
export const zCourierPingEvent = z.object({
    type: z.literal('courier.ping').default('courier.ping'),
    orderId: z.uuid(),
    position: zCourierPosition
});

/**
 * CourierUpdatedEvent
 *
 * The recipient's availability, offer, assignment or cash balance changed.
 */
export const zCourierUpdatedEvent = z.object({
    type: z.literal('courier.updated').default('courier.updated')
});

/**
 * HeartbeatEvent
 */
export const zHeartbeatEvent = z.object({
    type: z.literal('heartbeat').default('heartbeat')
});

/**
 * JobOfferEvent
 */
export const zJobOfferEvent = z.object({
    type: z.literal('job.offer').default('job.offer'),
    offerId: z.uuid(),
    orderId: z.uuid()
});

/**
 * OrderNewEvent
 */
export const zOrderNewEvent = z.object({
    type: z.literal('order.new').default('order.new'),
    orderId: z.uuid(),
    restaurantId: z.uuid()
});

/**
 * OrderStatus
 */
export const zOrderStatus = z.enum([
    'placed',
    'accepted',
    'preparing',
    'ready',
    'picked_up',
    'delivered',
    'collected',
    'rejected',
    'cancelled'
]);

/**
 * OrderStatusEvent
 *
 * Sent whenever the order's version changes, with or without a new status.
 */
export const zOrderStatusEvent = z.object({
    type: z.literal('order.status').default('order.status'),
    orderId: z.uuid(),
    status: zOrderStatus,
    version: z.int()
});

/**
 * PushEvent
 */
export const zPushEvent = z.object({
    type: z.literal('push').default('push'),
    title: z.string(),
    body: z.string(),
    data: z.record(z.string(), z.string())
});

/**
 * RestaurantUpdatedEvent
 *
 * The restaurant's settings, menu, team or cash balances changed.
 */
export const zRestaurantUpdatedEvent = z.object({
    type: z.literal('restaurant.updated').default('restaurant.updated'),
    restaurantId: z.uuid()
});

/**
 * ResyncEvent
 *
 * Events may have been lost: the client refetches what it shows.
 */
export const zResyncEvent = z.object({
    type: z.literal('resync').default('resync')
});

/**
 * SubscribedEvent
 */
export const zSubscribedEvent = z.object({
    type: z.literal('subscribed').default('subscribed'),
    orderId: z.uuid()
});

/**
 * SubscriptionRefusedEvent
 */
export const zSubscriptionRefusedEvent = z.object({
    type: z.literal('subscription.refused').default('subscription.refused'),
    orderId: z.uuid()
});

export const zServerEvent = z.discriminatedUnion('type', [
    zConnectedEvent,
    zHeartbeatEvent,
    zSubscribedEvent,
    zSubscriptionRefusedEvent,
    zResyncEvent,
    zOrderStatusEvent,
    zOrderNewEvent,
    zCourierPingEvent,
    zJobOfferEvent,
    zCourierUpdatedEvent,
    zAccountUpdatedEvent,
    zRestaurantUpdatedEvent,
    zPushEvent
]);

/**
 * HeartbeatFrame
 */
export const zHeartbeatFrame = z.object({
    type: z.literal('heartbeat')
});

/**
 * SubscribeFrame
 */
export const zSubscribeFrame = z.object({
    type: z.literal('subscribe'),
    orderId: z.uuid()
});

/**
 * UnsubscribeFrame
 */
export const zUnsubscribeFrame = z.object({
    type: z.literal('unsubscribe'),
    orderId: z.uuid()
});

export const zClientFrame = z.discriminatedUnion('type', [
    zHeartbeatFrame,
    zSubscribeFrame,
    zUnsubscribeFrame
]);

/**
 * FieldError
 */
export const zFieldError = z.object({
    field: z.string(),
    message: z.string()
});

/**
 * InvalidInputDetails
 */
export const zInvalidInputDetails = z.object({
    fields: z.array(zFieldError)
});

/**
 * CodeIncorrectDetails
 */
export const zCodeIncorrectDetails = z.object({
    remainingAttempts: z.int()
});

/**
 * Successful Response
 */
export const zRequestSignInCodeResponse = zSignInCodeRead;

/**
 * Successful Response
 */
export const zVerifySignInCodeResponse = zSignInRead;

/**
 * Successful Response
 */
export const zSignOutUserResponse = z.void();

/**
 * Successful Response
 */
export const zGetCurrentUserResponse = zUserRead;

/**
 * Successful Response
 */
export const zUpdateCurrentUserResponse = zUserRead;

/**
 * Successful Response
 */
export const zSendTestAlertResponse = z.void();

/**
 * Response Listaddresses
 *
 * Successful Response
 */
export const zListAddressesResponse = z.array(zAddressRead);

/**
 * Successful Response
 */
export const zCreateAddressResponse = zAddressRead;

/**
 * Successful Response
 */
export const zDeleteAddressResponse = z.void();

/**
 * Successful Response
 */
export const zGetAddressResponse = zAddressRead;

/**
 * Successful Response
 */
export const zUpdateAddressResponse = zAddressRead;

/**
 * Successful Response
 */
export const zGetHealthResponse = zHealthRead;

/**
 * Successful Response
 */
export const zCheckConnectivityResponse = z.void();

/**
 * Successful Response
 */
export const zGetEarningsResponse = zEarningsRead;

/**
 * Successful Response
 */
export const zListCourierJobsResponse = zJobPage;

/**
 * Successful Response
 */
export const zListCourierStatementsResponse = zStatementPage;

/**
 * Successful Response
 */
export const zGetCourierStatementResponse = zStatementRead;

/**
 * Successful Response
 */
export const zListCourierPaymentsResponse = zPaymentPage;

/**
 * Successful Response
 */
export const zRecordRefundResponse = zPaymentRead;

/**
 * Successful Response
 */
export const zGetTakingsResponse = zTakingsRead;

/**
 * Successful Response
 */
export const zListRestaurantStatementsResponse = zStatementPage;

/**
 * Successful Response
 */
export const zGetRestaurantStatementResponse = zStatementRead;

/**
 * Successful Response
 */
export const zListRestaurantPaymentsResponse = zPaymentPage;

/**
 * Successful Response
 */
export const zRecordPaymentResponse = zPaymentRead;

/**
 * Successful Response
 */
export const zListCounterPaymentsResponse = zCounterPaymentList;

/**
 * Successful Response
 */
export const zRecordCounterPaymentResponse = zPaymentRead;

/**
 * Successful Response
 */
export const zListRestaurantApplicationsResponse = zAdminRestaurantPage;

/**
 * Successful Response
 */
export const zGetAdminRestaurantResponse = zAdminRestaurantRead;

/**
 * Successful Response
 */
export const zApproveRestaurantResponse = z.void();

/**
 * Successful Response
 */
export const zRejectRestaurantResponse = z.void();

/**
 * Successful Response
 */
export const zSuspendRestaurantResponse = z.void();

/**
 * Successful Response
 */
export const zRestoreRestaurantResponse = z.void();

/**
 * Successful Response
 */
export const zMoveRestaurantPinResponse = z.void();

/**
 * Successful Response
 */
export const zChangeRestaurantZoneResponse = z.void();

/**
 * Successful Response
 */
export const zListAdminZonesResponse = zAdminZoneList;

/**
 * Successful Response
 */
export const zCreateZoneResponse = zAdminZoneRead;

/**
 * Successful Response
 */
export const zDeleteZoneResponse = z.void();

/**
 * Successful Response
 */
export const zUpdateZoneResponse = zAdminZoneRead;

/**
 * Successful Response
 */
export const zListAdminCourierStatementsResponse = zStatementPage;

/**
 * Successful Response
 */
export const zListAdminRestaurantStatementsResponse = zStatementPage;

/**
 * Successful Response
 */
export const zListAdminPaymentsResponse = zPaymentPage;

/**
 * Successful Response
 */
export const zAdjustCashBalanceResponse = zPaymentRead;

/**
 * Successful Response
 */
export const zListAuditEntriesResponse = zAuditEntryPage;
