// @ts-nocheck
// Generated from server/openapi.json by `npm run api:generate`.

import * as z from 'zod';

/**
 * Actor
 *
 * The capacity in which someone acts on an order.
 */
export const zActor = z.enum([
    'customer',
    'restaurant',
    'driver',
    'admin',
    'system'
]);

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
 * AddressSnapshot
 */
export const zAddressSnapshot = z.object({
    label: z.string(),
    text: z.string(),
    lat: z.number(),
    lng: z.number(),
    details: z.string(),
    instructions: z.string()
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
 * AdminOverview
 *
 * Counts of the current business day, and the sizes of the queues.
 */
export const zAdminOverview = z.object({
    date: z.iso.date(),
    activeOrderCount: z.int(),
    completedOrderCount: z.int(),
    cancelledOrderCount: z.int(),
    rejectedOrderCount: z.int(),
    completedTotalMad: z.number().gte(0),
    onlineCourierCount: z.int(),
    attentionOrderCount: z.int(),
    pendingRestaurantCount: z.int(),
    pendingCourierCount: z.int()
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
 * AttentionReason
 */
export const zAttentionReason = z.enum([
    'no_courier',
    'courier_offline',
    'courier_silent',
    'late'
]);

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
 * Body_uploadPhoto
 */
export const zBodyUploadPhoto = z.object({
    file: z.string()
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
 * DeliveryEta
 */
export const zDeliveryEta = z.object({
    minMinutes: z.int(),
    maxMinutes: z.int()
});

/**
 * DispatchMode
 */
export const zDispatchMode = z.enum([
    'platform',
    'self',
    'none'
]);

/**
 * DisplayedOrders
 */
export const zDisplayedOrders = z.object({
    orderIds: z.array(z.uuid()).max(500)
});

/**
 * DropArea
 *
 * The neighbourhood and a rounded pin, for those who may not see the exact address.
 */
export const zDropArea = z.object({
    text: z.string(),
    lat: z.number(),
    lng: z.number()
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
    'restaurant_not_ready',
    'restaurant_already_verified',
    'schedules_overlap',
    'already_restaurant_member',
    'team_full',
    'last_owner',
    'member_on_delivery',
    'menu_full',
    'menu_changed',
    'photo_too_large',
    'photo_invalid',
    'photo_expired',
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
 * Eta
 *
 * A range before pickup. Both ends are equal afterwards.
 */
export const zEta = z.object({
    earliestAt: z.iso.datetime({ offset: true }),
    latestAt: z.iso.datetime({ offset: true })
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
 * MatchedDish
 */
export const zMatchedDish = z.object({
    id: z.uuid(),
    name: z.string(),
    priceMad: z.number().gte(0)
});

/**
 * MemberRole
 */
export const zMemberRole = z.enum(['owner', 'staff']);

/**
 * InvitationCreate
 */
export const zInvitationCreate = z.object({
    phone: z.string().max(40),
    role: zMemberRole.optional().default('staff')
});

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
 * MenuCategoryWrite
 */
export const zMenuCategoryWrite = z.object({
    name: z.string().min(1).max(80)
});

/**
 * MenuOption
 */
export const zMenuOption = z.object({
    name: z.string().min(1).max(80),
    priceMad: z.number().gte(0)
});

/**
 * MenuItemCreate
 */
export const zMenuItemCreate = z.object({
    categoryId: z.uuid(),
    name: z.string().min(1).max(80),
    priceMad: z.number().gte(0),
    description: z.string().max(200).optional().default(''),
    available: z.boolean().optional().default(true),
    options: z.array(zMenuOption).max(20).optional(),
    photoId: z.uuid().nullish()
});

/**
 * MenuItemRead
 */
export const zMenuItemRead = z.object({
    id: z.uuid(),
    categoryId: z.uuid(),
    name: z.string(),
    description: z.string(),
    priceMad: z.number().gte(0),
    available: z.boolean(),
    options: z.array(zMenuOption),
    thumbnailUrl: z.string().nullable(),
    photoUrl: z.string().nullable()
});

/**
 * MenuCategoryRead
 */
export const zMenuCategoryRead = z.object({
    id: z.uuid(),
    name: z.string(),
    items: z.array(zMenuItemRead)
});

/**
 * Menu
 */
export const zMenu = z.object({
    categories: z.array(zMenuCategoryRead)
});

/**
 * MenuItemUpdate
 *
 * An absent field keeps its value. A null `photoId` removes the photo.
 */
export const zMenuItemUpdate = z.object({
    categoryId: z.uuid().optional(),
    name: z.string().min(1).max(80).optional(),
    priceMad: z.number().gte(0).optional(),
    description: z.string().max(200).optional(),
    available: z.boolean().optional(),
    options: z.array(zMenuOption).max(20).optional(),
    photoId: z.uuid().nullish()
});

/**
 * MenuSortOrder
 *
 * Every id of the list, once each, in the new order.
 */
export const zMenuSortOrder = z.object({
    ids: z.array(z.uuid()).max(500)
});

/**
 * OfflineReason
 *
 * Why the server put a courier offline.
 */
export const zOfflineReason = z.enum([
    'offers_expired',
    'position_stale',
    'suspended'
]);

/**
 * OpenStatus
 */
export const zOpenStatus = z.enum([
    'open',
    'paused',
    'outside_hours',
    'closed'
]);

/**
 * OpenState
 *
 * `closesAt` and `opensAt` are null if they do not apply or are more than a week away.
 */
export const zOpenState = z.object({
    status: zOpenStatus,
    closesAt: z.iso.datetime({ offset: true }).nullable(),
    opensAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * OpeningInterval
 *
 * Day 0 is Monday. If `close` is at or before `open`, the interval ends on the next day.
 */
export const zOpeningInterval = z.object({
    day: z.int().gte(0).lte(6),
    open: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
    close: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
});

/**
 * DatedSchedule
 *
 * Replaces the weekly hours from `startDate` to `endDate`, both included.
 */
export const zDatedSchedule = z.object({
    name: z.string().min(1).max(80),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    hours: z.array(zOpeningInterval).max(42)
});

/**
 * OpeningStep
 */
export const zOpeningStep = z.enum([
    'verification',
    'menu',
    'hours'
]);

/**
 * OrderAction
 */
export const zOrderAction = z.enum([
    'accept',
    'reject',
    'start_preparing',
    'mark_ready',
    'mark_picked_up',
    'mark_delivered',
    'mark_collected',
    'cancel',
    'extend_prep_time',
    'use_own_driver',
    'use_platform_courier',
    'wait_for_courier',
    'replace_courier',
    'release',
    'reassign'
]);

/**
 * OrderContact
 */
export const zOrderContact = z.object({
    name: z.string(),
    phone: z.string().nullable()
});

/**
 * OrderDispatchUpdate
 */
export const zOrderDispatchUpdate = z.object({
    dispatch: z.enum(['platform', 'self']),
    driverId: z.uuid().nullish()
});

/**
 * OrderLineCreate
 */
export const zOrderLineCreate = z.object({
    itemId: z.uuid(),
    qty: z.int().gte(1).lte(20),
    options: z.array(z.string().min(1).max(80)).max(50).optional(),
    note: z.string().max(200).nullish(),
    expectedLinePriceMad: z.number().gte(0)
});

/**
 * OrderLineRead
 */
export const zOrderLineRead = z.object({
    itemId: z.uuid(),
    name: z.string(),
    qty: z.int(),
    options: z.array(z.string()),
    unitPriceMad: z.number().gte(0),
    linePriceMad: z.number().gte(0),
    note: z.string(),
    thumbnailUrl: z.string().nullable()
});

/**
 * OrderListState
 */
export const zOrderListState = z.enum(['active', 'past']);

/**
 * OrderMode
 */
export const zOrderMode = z.enum(['delivery', 'pickup']);

/**
 * OrderCreate
 */
export const zOrderCreate = z.object({
    restaurantId: z.uuid(),
    mode: zOrderMode,
    addressId: z.uuid().nullish(),
    cashChangeForMad: z.number().gte(0).nullish(),
    expectedDeliveryFeeMad: z.number().gte(0),
    lines: z.array(zOrderLineCreate).min(1).max(50)
});

/**
 * OrderRestaurant
 */
export const zOrderRestaurant = z.object({
    name: z.string(),
    phone: z.string().nullable(),
    addressText: z.string(),
    lat: z.number(),
    lng: z.number(),
    thumbnailUrl: z.string().nullable()
});

/**
 * JobOfferRead
 */
export const zJobOfferRead = z.object({
    id: z.uuid(),
    orderId: z.uuid(),
    createdAt: z.iso.datetime({ offset: true }),
    expiresAt: z.iso.datetime({ offset: true }),
    restaurant: zOrderRestaurant,
    dropArea: zDropArea.nullable(),
    readyDueAt: z.iso.datetime({ offset: true }).nullable(),
    isReady: z.boolean(),
    pickupDistanceKm: z.number(),
    dropDistanceKm: z.number(),
    feeMad: z.number().gte(0),
    totalMad: z.number().gte(0),
    cashChangeForMad: z.number().gte(0).nullable()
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
 * Ping
 */
export const zPing = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    heading: z.number().nullish(),
    at: z.iso.datetime({ offset: true })
});

/**
 * PingBatch
 */
export const zPingBatch = z.object({
    pings: z.array(zPing).max(100),
    clockOffsetMs: z.number().gte(-3153600000000).lte(3153600000000).optional().default(0)
});

/**
 * PingResponse
 *
 * The native tracker runs the commands under this key, also while the app is suspended.
 */
export const zPingResponse = z.object({
    background_geolocation: z.array(z.array(z.literal('stop')))
});

/**
 * Position
 */
export const zPosition = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180)
});

/**
 * ReasonCode
 *
 * Why an order was rejected or cancelled. The app translates the code.
 */
export const zReasonCode = z.enum([
    'item_sold_out',
    'too_busy',
    'closing',
    'no_courier',
    'not_collected',
    'customer_absent',
    'customer_refused',
    'accept_timeout',
    'other'
]);

/**
 * OrderStatusUpdate
 */
export const zOrderStatusUpdate = z.object({
    status: zOrderStatus,
    prepMin: z.int().gte(5).lte(120).nullish(),
    dispatch: zDispatchMode.nullish(),
    driverId: z.uuid().nullish(),
    reasonCode: zReasonCode.nullish(),
    reason: z.string().max(200).nullish(),
    soldOutItemIds: z.array(z.uuid()).max(50).nullish(),
    isCashCollected: z.boolean().nullish()
});

/**
 * ReceivedInvitation
 */
export const zReceivedInvitation = z.object({
    id: z.uuid(),
    restaurantName: z.string(),
    restaurantAddressText: z.string(),
    role: zMemberRole,
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * RestaurantApplicationWrite
 */
export const zRestaurantApplicationWrite = z.object({
    name: z.string().min(1).max(80),
    addressText: z.string().min(1).max(200),
    phone: z.string().max(40),
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    minOrderMad: z.number().gte(0).optional().default('0'),
    avgPrepMin: z.int().gte(5).lte(120).optional().default(20)
});

/**
 * RestaurantDetails
 *
 * `distanceKm`, `deliveryAvailable` and `deliveryEta` are null without `lat` and `lng`.
 */
export const zRestaurantDetails = z.object({
    id: z.uuid(),
    name: z.string(),
    categoryNames: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    coverUrl: z.string().nullable(),
    deliveryFeeMad: z.int(),
    pickupEnabled: z.boolean(),
    minOrderMad: z.number().gte(0),
    avgPrepMin: z.int(),
    deliveryEta: zDeliveryEta.nullable(),
    addressText: z.string(),
    lat: z.number(),
    lng: z.number(),
    photoUrl: z.string().nullable(),
    openState: zOpenState,
    hours: z.array(zOpeningInterval),
    datedSchedules: z.array(zDatedSchedule),
    distanceKm: z.number().nullable(),
    deliveryAvailable: z.boolean().nullable()
});

/**
 * RestaurantPause
 */
export const zRestaurantPause = z.object({
    minutes: z.union([
        z.literal(15),
        z.literal(30),
        z.literal(60)
    ])
});

/**
 * RestaurantSettingsUpdate
 *
 * An absent field keeps its value. A list replaces the stored one.
 */
export const zRestaurantSettingsUpdate = z.object({
    isOpen: z.boolean().optional(),
    pickupEnabled: z.boolean().optional(),
    selfDeliveryEnabled: z.boolean().optional(),
    minOrderMad: z.number().gte(0).optional(),
    avgPrepMin: z.int().gte(5).lte(120).optional(),
    phone: z.string().max(40).optional(),
    hours: z.array(zOpeningInterval).max(42).optional(),
    datedSchedules: z.array(zDatedSchedule).max(12).optional()
});

/**
 * RestaurantSummary
 */
export const zRestaurantSummary = z.object({
    id: z.uuid(),
    name: z.string(),
    categoryNames: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    coverUrl: z.string().nullable(),
    deliveryFeeMad: z.int(),
    pickupEnabled: z.boolean(),
    minOrderMad: z.number().gte(0),
    avgPrepMin: z.int(),
    deliveryEta: zDeliveryEta.nullable(),
    distanceKm: z.number(),
    isNearby: z.boolean(),
    deliveryAvailable: z.boolean(),
    matchedDish: zMatchedDish.nullable()
});

/**
 * RestaurantPage
 */
export const zRestaurantPage = z.object({
    items: z.array(zRestaurantSummary),
    nextCursor: z.string().nullable()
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
 * AdminUserSummary
 */
export const zAdminUserSummary = z.object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string(),
    roles: z.array(zRole),
    createdAt: z.iso.datetime({ offset: true }),
    bannedAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * AlertTestCreate
 */
export const zAlertTestCreate = z.object({
    role: zRole.optional().default('customer'),
    delaySeconds: z.int().gte(0).lte(10).optional().default(0)
});

/**
 * SentInvitation
 */
export const zSentInvitation = z.object({
    id: z.uuid(),
    phone: z.string(),
    role: zMemberRole,
    createdAt: z.iso.datetime({ offset: true })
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
 * StatusChange
 */
export const zStatusChange = z.object({
    status: zOrderStatus,
    at: z.iso.datetime({ offset: true })
});

/**
 * OrderRead
 */
export const zOrderRead = z.object({
    id: z.uuid(),
    number: z.int(),
    version: z.int(),
    capacity: zActor,
    allowedActions: z.array(zOrderAction),
    mode: zOrderMode,
    status: zOrderStatus,
    statusHistory: z.array(zStatusChange),
    isActive: z.boolean(),
    restaurantId: z.uuid(),
    restaurant: zOrderRestaurant,
    customer: zOrderContact.nullable(),
    addressSnapshot: zAddressSnapshot.nullable(),
    dropArea: zDropArea.nullable(),
    distanceKm: z.number().nullable(),
    lines: z.array(zOrderLineRead),
    subtotalMad: z.number().gte(0),
    deliveryFeeMad: z.number().gte(0),
    totalMad: z.number().gte(0),
    cashChangeForMad: z.number().gte(0).nullable(),
    changeDueMad: z.number().gte(0).nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
    completedAt: z.iso.datetime({ offset: true }).nullable(),
    acceptDeadlineAt: z.iso.datetime({ offset: true }).nullable(),
    prepMin: z.int().nullable(),
    readyDueAt: z.iso.datetime({ offset: true }).nullable(),
    eta: zEta.nullable(),
    reasonCode: zReasonCode.nullable(),
    rejectReason: z.string().nullable(),
    cancelReason: z.string().nullable(),
    cancelledBy: zActor.nullable(),
    dispatch: zDispatchMode,
    isLookingForCourier: z.boolean(),
    hasNoCourierAlert: z.boolean(),
    courierId: z.uuid().nullable(),
    courier: zOrderContact.nullable(),
    courierPosition: zCourierPosition.nullable(),
    courierLastSeenAt: z.iso.datetime({ offset: true }).nullable(),
    isLiveTrackingAvailable: z.boolean()
});

/**
 * AdminOrderRead
 */
export const zAdminOrderRead = z.object({
    order: zOrderRead,
    customerId: z.uuid().nullable(),
    attentionReasons: z.array(zAttentionReason)
});

/**
 * AdminOrderPage
 */
export const zAdminOrderPage = z.object({
    items: z.array(zAdminOrderRead),
    nextCursor: z.string().nullable()
});

/**
 * OrderList
 */
export const zOrderList = z.object({
    items: z.array(zOrderRead)
});

/**
 * OrderLookup
 */
export const zOrderLookup = z.object({
    order: zOrderRead.nullable()
});

/**
 * OrderPage
 */
export const zOrderPage = z.object({
    items: z.array(zOrderRead),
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
 * TeamMember
 */
export const zTeamMember = z.object({
    userId: z.uuid(),
    name: z.string(),
    phone: z.string(),
    role: zMemberRole
});

/**
 * Team
 */
export const zTeam = z.object({
    members: z.array(zTeamMember),
    invitations: z.array(zSentInvitation)
});

/**
 * TeamMemberUpdate
 */
export const zTeamMemberUpdate = z.object({
    role: zMemberRole
});

/**
 * UploadedPhoto
 */
export const zUploadedPhoto = z.object({
    id: z.uuid(),
    thumbnailUrl: z.string(),
    photoUrl: z.string()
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
 * VehicleType
 */
export const zVehicleType = z.enum([
    'bicycle',
    'moped',
    'car'
]);

/**
 * CourierApplication
 */
export const zCourierApplication = z.object({
    vehicleType: zVehicleType,
    city: z.string().min(1).max(80)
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
 * AdminCourierRead
 */
export const zAdminCourierRead = z.object({
    verification: zVerification,
    appliedAt: z.iso.datetime({ offset: true }),
    rejectionReason: z.string().nullable(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    user: zContact,
    vehicleType: zVehicleType,
    city: z.string(),
    online: z.boolean()
});

/**
 * AdminCourierPage
 */
export const zAdminCourierPage = z.object({
    items: z.array(zAdminCourierRead),
    nextCursor: z.string().nullable()
});

/**
 * CourierRead
 */
export const zCourierRead = z.object({
    vehicleType: zVehicleType,
    city: z.string(),
    verification: zVerification,
    rejectionReason: z.string().nullable(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    online: z.boolean(),
    offlineReason: zOfflineReason.nullable(),
    position: zPosition.nullable(),
    lastFixAt: z.iso.datetime({ offset: true }).nullable(),
    offer: zJobOfferRead.nullable(),
    activeOrderId: z.uuid().nullable()
});

/**
 * CourierState
 */
export const zCourierState = z.object({
    courier: zCourierRead.nullable()
});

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
 * AdminRestaurantSummary
 */
export const zAdminRestaurantSummary = z.object({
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
    zone: zZoneSummary.nullable()
});

/**
 * AdminSearchResult
 */
export const zAdminSearchResult = z.object({
    users: z.array(zAdminUserSummary),
    restaurants: z.array(zAdminRestaurantSummary),
    hasMore: z.boolean()
});

/**
 * AdminUserRead
 */
export const zAdminUserRead = z.object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string(),
    roles: z.array(zRole),
    createdAt: z.iso.datetime({ offset: true }),
    bannedAt: z.iso.datetime({ offset: true }).nullable(),
    courier: zAdminCourierRead.nullable(),
    restaurant: zAdminRestaurantSummary.nullable(),
    activeOrderIds: z.array(z.uuid())
});

/**
 * ZoneTerms
 */
export const zZoneTerms = z.object({
    id: z.uuid(),
    name: z.string(),
    deliveryFeeMad: z.int(),
    radiusKm: z.number()
});

/**
 * ManagedRestaurant
 */
export const zManagedRestaurant = z.object({
    id: z.uuid(),
    name: z.string(),
    addressText: z.string(),
    phone: z.string(),
    lat: z.number(),
    lng: z.number(),
    thumbnailUrl: z.string().nullable(),
    zone: zZoneTerms.nullable(),
    memberRole: zMemberRole,
    verification: zVerification,
    appliedAt: z.iso.datetime({ offset: true }),
    rejectionReason: z.string().nullable(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    missingSteps: z.array(zOpeningStep),
    isOpen: z.boolean(),
    isAutoClosed: z.boolean(),
    pausedUntil: z.iso.datetime({ offset: true }).nullable(),
    openState: zOpenState,
    hours: z.array(zOpeningInterval),
    datedSchedules: z.array(zDatedSchedule),
    pickupEnabled: z.boolean(),
    selfDeliveryEnabled: z.boolean(),
    minOrderMad: z.number().gte(0),
    avgPrepMin: z.int()
});

/**
 * MyRestaurant
 */
export const zMyRestaurant = z.object({
    restaurant: zManagedRestaurant.nullable(),
    invitations: z.array(zReceivedInvitation)
});

/**
 * ZoneSuggestion
 */
export const zZoneSuggestion = z.object({
    zone: zZoneTerms.nullable()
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
 * LineChangeKind
 */
export const zLineChangeKind = z.enum([
    'unavailable',
    'option_removed',
    'price_changed'
]);

/**
 * PricedOption
 */
export const zPricedOption = z.object({
    name: z.string(),
    priceMad: z.number().gte(0)
});

/**
 * CurrentLine
 *
 * A basket line as the menu prices it now.
 */
export const zCurrentLine = z.object({
    name: z.string(),
    unitPriceMad: z.number().gte(0),
    options: z.array(zPricedOption),
    linePriceMad: z.number().gte(0)
});

/**
 * LineChange
 */
export const zLineChange = z.object({
    lineIndex: z.int(),
    itemId: z.uuid(),
    kind: zLineChangeKind,
    expectedLinePriceMad: z.number().gte(0),
    removedOptions: z.array(z.string()),
    current: zCurrentLine.nullable()
});

/**
 * BasketChangedDetails
 *
 * The changed lines, and the totals of the basket once every change is applied.
 */
export const zBasketChangedDetails = z.object({
    lines: z.array(zLineChange),
    expectedDeliveryFeeMad: z.number().gte(0),
    deliveryFeeMad: z.number().gte(0),
    subtotalMad: z.number().gte(0),
    totalMad: z.number().gte(0)
});

/**
 * BelowMinimumOrderDetails
 */
export const zBelowMinimumOrderDetails = z.object({
    minOrderMad: z.number().gte(0),
    subtotalMad: z.number().gte(0)
});

/**
 * OutsideDeliveryAreaDetails
 */
export const zOutsideDeliveryAreaDetails = z.object({
    pickupEnabled: z.boolean()
});

/**
 * Successful Response
 */
export const zListRestaurantsResponse = zRestaurantPage;

/**
 * Successful Response
 */
export const zSubmitRestaurantApplicationResponse = zManagedRestaurant;

/**
 * Successful Response
 */
export const zGetRestaurantResponse = zRestaurantDetails;

/**
 * Successful Response
 */
export const zGetMenuResponse = zMenu;

/**
 * Successful Response
 */
export const zGetCourierStateResponse = zCourierState;

/**
 * Successful Response
 */
export const zSubmitCourierApplicationResponse = zCourierState;

/**
 * Successful Response
 */
export const zUpdateCourierPositionResponse = zCourierState;

/**
 * Successful Response
 */
export const zUploadPingsResponse = zPingResponse;

/**
 * Successful Response
 */
export const zListOrdersResponse = zOrderPage;

/**
 * Successful Response
 */
export const zCreateOrderResponse = zOrderRead;

/**
 * Successful Response
 */
export const zLookUpOrderResponse = zOrderLookup;

/**
 * Successful Response
 */
export const zGetOrderResponse = zOrderRead;

/**
 * Successful Response
 */
export const zListActiveDeliveriesResponse = zOrderList;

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
export const zDeleteCurrentUserResponse = z.void();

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
export const zGetZoneSuggestionResponse = zZoneSuggestion;

/**
 * Successful Response
 */
export const zGetMyRestaurantResponse = zMyRestaurant;

/**
 * Successful Response
 */
export const zWithdrawRestaurantApplicationResponse = z.void();

/**
 * Successful Response
 */
export const zResubmitRestaurantApplicationResponse = zManagedRestaurant;

/**
 * Successful Response
 */
export const zUpdateRestaurantSettingsResponse = zManagedRestaurant;

/**
 * Successful Response
 */
export const zResumeRestaurantResponse = zManagedRestaurant;

/**
 * Successful Response
 */
export const zPauseRestaurantResponse = zManagedRestaurant;

/**
 * Successful Response
 */
export const zGetTeamResponse = zTeam;

/**
 * Successful Response
 */
export const zInviteTeamMemberResponse = zTeam;

/**
 * Successful Response
 */
export const zCancelInvitationResponse = z.void();

/**
 * Successful Response
 */
export const zRemoveTeamMemberResponse = z.void();

/**
 * Successful Response
 */
export const zUpdateTeamMemberResponse = zTeam;

/**
 * Successful Response
 */
export const zAcceptInvitationResponse = z.void();

/**
 * Successful Response
 */
export const zDeclineInvitationResponse = z.void();

/**
 * Successful Response
 */
export const zGetEditableMenuResponse = zMenu;

/**
 * Successful Response
 */
export const zCreateMenuCategoryResponse = zMenuCategoryRead;

/**
 * Successful Response
 */
export const zReorderMenuCategoriesResponse = z.void();

/**
 * Successful Response
 */
export const zDeleteMenuCategoryResponse = z.void();

/**
 * Successful Response
 */
export const zRenameMenuCategoryResponse = z.void();

/**
 * Successful Response
 */
export const zReorderMenuItemsResponse = z.void();

/**
 * Successful Response
 */
export const zCreateMenuItemResponse = zMenuItemRead;

/**
 * Successful Response
 */
export const zDeleteMenuItemResponse = z.void();

/**
 * Successful Response
 */
export const zUpdateMenuItemResponse = zMenuItemRead;

/**
 * Successful Response
 */
export const zUploadPhotoResponse = zUploadedPhoto;

/**
 * Successful Response
 */
export const zListBoardOrdersResponse = zOrderList;

/**
 * Successful Response
 */
export const zListOrderHistoryResponse = zOrderPage;

/**
 * Successful Response
 */
export const zMarkOrdersDisplayedResponse = z.void();

/**
 * Successful Response
 */
export const zSetCourierOnlineResponse = zCourierState;

/**
 * Successful Response
 */
export const zSetCourierOfflineResponse = zCourierState;

/**
 * Successful Response
 */
export const zAcceptJobOfferResponse = zOrderRead;

/**
 * Successful Response
 */
export const zDeclineJobOfferResponse = zCourierState;

/**
 * Successful Response
 */
export const zUpdateOrderStatusResponse = zOrderRead;

/**
 * Successful Response
 */
export const zExtendPrepTimeResponse = zOrderRead;

/**
 * Successful Response
 */
export const zUpdateOrderDispatchResponse = zOrderRead;

/**
 * Successful Response
 */
export const zWaitForCourierResponse = zOrderRead;

/**
 * Successful Response
 */
export const zReplaceCourierResponse = zOrderRead;

/**
 * Successful Response
 */
export const zReleaseJobResponse = z.void();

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
export const zGetAdminOverviewResponse = zAdminOverview;

/**
 * Successful Response
 */
export const zSearchAccountsResponse = zAdminSearchResult;

/**
 * Successful Response
 */
export const zListAttentionOrdersResponse = zAdminOrderPage;

/**
 * Successful Response
 */
export const zGetAdminOrderResponse = zAdminOrderRead;

/**
 * Successful Response
 */
export const zCancelAdminOrderResponse = z.void();

/**
 * Successful Response
 */
export const zConfirmAdminDeliveryResponse = z.void();

/**
 * Successful Response
 */
export const zReassignAdminOrderResponse = z.void();

/**
 * Successful Response
 */
export const zListCourierApplicationsResponse = zAdminCourierPage;

/**
 * Successful Response
 */
export const zApproveCourierResponse = z.void();

/**
 * Successful Response
 */
export const zRejectCourierResponse = z.void();

/**
 * Successful Response
 */
export const zSuspendCourierResponse = z.void();

/**
 * Successful Response
 */
export const zRestoreCourierResponse = z.void();

/**
 * Successful Response
 */
export const zGetAdminUserResponse = zAdminUserRead;

/**
 * Successful Response
 */
export const zBanUserResponse = z.void();

/**
 * Successful Response
 */
export const zUnbanUserResponse = z.void();

/**
 * Successful Response
 */
export const zListRestaurantApplicationsResponse = zAdminRestaurantPage;

/**
 * Successful Response
 */
export const zListZoneRestaurantsResponse = zAdminRestaurantPage;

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
export const zGetAdminStatementResponse = zStatementRead;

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
