// @ts-nocheck
// Generated from server/openapi.json by `npm run api:generate`.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * Actor
 *
 * The capacity in which someone acts on an order.
 */
export type Actor = 'customer' | 'restaurant' | 'driver' | 'admin' | 'system';

/**
 * AddressCreate
 */
export type AddressCreate = {
    /**
     * Label
     */
    label: string;
    /**
     * Text
     */
    text: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Details
     */
    details?: string;
    /**
     * Instructions
     */
    instructions?: string;
    /**
     * Isdefault
     */
    isDefault?: boolean;
};

/**
 * AddressRead
 */
export type AddressRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Label
     */
    label: string;
    /**
     * Text
     */
    text: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Details
     */
    details: string;
    /**
     * Instructions
     */
    instructions: string;
    /**
     * Isdefault
     */
    isDefault: boolean;
};

/**
 * AddressSnapshot
 */
export type AddressSnapshot = {
    /**
     * Label
     */
    label: string;
    /**
     * Text
     */
    text: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Details
     */
    details: string;
    /**
     * Instructions
     */
    instructions: string;
};

/**
 * AddressUpdate
 *
 * An absent field keeps its value. The default changes only by choosing another address.
 */
export type AddressUpdate = {
    /**
     * Label
     */
    label?: string | null;
    /**
     * Text
     */
    text?: string | null;
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
    /**
     * Details
     */
    details?: string | null;
    /**
     * Instructions
     */
    instructions?: string | null;
    /**
     * Isdefault
     */
    isDefault?: boolean;
};

/**
 * AdjustmentCreate
 */
export type AdjustmentCreate = {
    /**
     * Courierid
     */
    courierId: string;
    /**
     * Restaurantid
     */
    restaurantId: string;
    /**
     * Amountmad
     *
     * Subtracted from what the courier owes. A negative amount adds to it.
     */
    amountMad: number;
    /**
     * Reason
     */
    reason: string;
};

/**
 * AdminCourierPage
 */
export type AdminCourierPage = {
    /**
     * Items
     */
    items: Array<AdminCourierRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AdminCourierRead
 */
export type AdminCourierRead = {
    verification: Verification;
    /**
     * Appliedat
     */
    appliedAt: string;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Suspensionreason
     */
    suspensionReason: string | null;
    user: Contact;
    vehicleType: VehicleType;
    /**
     * City
     */
    city: string;
    /**
     * Online
     */
    online: boolean;
};

/**
 * AdminOrderPage
 */
export type AdminOrderPage = {
    /**
     * Items
     */
    items: Array<AdminOrderRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AdminOrderRead
 */
export type AdminOrderRead = {
    order: OrderRead;
    /**
     * Customerid
     */
    customerId: string | null;
    /**
     * Attentionreasons
     *
     * Most urgent first.
     */
    attentionReasons: Array<AttentionReason>;
};

/**
 * AdminOverview
 *
 * Counts of the current business day, and the sizes of the queues.
 */
export type AdminOverview = {
    /**
     * Date
     */
    date: string;
    /**
     * Activeordercount
     */
    activeOrderCount: number;
    /**
     * Completedordercount
     */
    completedOrderCount: number;
    /**
     * Cancelledordercount
     */
    cancelledOrderCount: number;
    /**
     * Rejectedordercount
     */
    rejectedOrderCount: number;
    /**
     * Completedtotalmad
     */
    completedTotalMad: number;
    /**
     * Onlinecouriercount
     */
    onlineCourierCount: number;
    /**
     * Attentionordercount
     */
    attentionOrderCount: number;
    /**
     * Pendingrestaurantcount
     */
    pendingRestaurantCount: number;
    /**
     * Pendingcouriercount
     */
    pendingCourierCount: number;
};

/**
 * AdminReason
 */
export type AdminReason = {
    /**
     * Reason
     */
    reason: string;
};

/**
 * AdminRestaurantPage
 */
export type AdminRestaurantPage = {
    /**
     * Items
     */
    items: Array<AdminRestaurantRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AdminRestaurantRead
 */
export type AdminRestaurantRead = {
    verification: Verification;
    /**
     * Appliedat
     */
    appliedAt: string;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Suspensionreason
     */
    suspensionReason: string | null;
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Isopen
     */
    isOpen: boolean;
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Avgprepmin
     */
    avgPrepMin: number;
    zone: ZoneSummary | null;
    suggestedZone: ZoneSummary | null;
    owner: Contact | null;
    /**
     * Members
     */
    members: Array<MemberContact>;
};

/**
 * AdminRestaurantSummary
 */
export type AdminRestaurantSummary = {
    verification: Verification;
    /**
     * Appliedat
     */
    appliedAt: string;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Suspensionreason
     */
    suspensionReason: string | null;
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Isopen
     */
    isOpen: boolean;
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Avgprepmin
     */
    avgPrepMin: number;
    zone: ZoneSummary | null;
};

/**
 * AdminSearchResult
 */
export type AdminSearchResult = {
    /**
     * Users
     */
    users: Array<AdminUserSummary>;
    /**
     * Restaurants
     */
    restaurants: Array<AdminRestaurantSummary>;
    /**
     * Hasmore
     */
    hasMore: boolean;
};

/**
 * AdminUserRead
 */
export type AdminUserRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Roles
     */
    roles: Array<Role>;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Bannedat
     */
    bannedAt: string | null;
    courier: AdminCourierRead | null;
    restaurant: AdminRestaurantSummary | null;
    /**
     * Activeorderids
     */
    activeOrderIds: Array<string>;
};

/**
 * AdminUserSummary
 */
export type AdminUserSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Roles
     */
    roles: Array<Role>;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Bannedat
     */
    bannedAt: string | null;
};

/**
 * AdminZoneList
 */
export type AdminZoneList = {
    /**
     * Items
     */
    items: Array<AdminZoneRead>;
};

/**
 * AdminZoneRead
 */
export type AdminZoneRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Centerlat
     */
    centerLat: number;
    /**
     * Centerlng
     */
    centerLng: number;
    /**
     * Radiuskm
     */
    radiusKm: number;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Restaurantcount
     */
    restaurantCount: number;
};

/**
 * AlertTestCreate
 */
export type AlertTestCreate = {
    role?: Role;
    /**
     * Delayseconds
     */
    delaySeconds?: number;
};

/**
 * AttentionReason
 */
export type AttentionReason = 'no_courier' | 'courier_offline' | 'courier_silent' | 'late';

/**
 * AuditAction
 */
export type AuditAction = 'restaurant_approved' | 'restaurant_rejected' | 'restaurant_suspended' | 'restaurant_restored' | 'restaurant_pin_moved' | 'restaurant_zone_changed' | 'courier_approved' | 'courier_rejected' | 'courier_suspended' | 'courier_restored' | 'user_banned' | 'user_unbanned' | 'zone_created' | 'zone_updated' | 'zone_deleted' | 'order_cancelled' | 'order_delivery_confirmed' | 'order_reassigned' | 'cash_adjusted';

/**
 * AuditEntryPage
 */
export type AuditEntryPage = {
    /**
     * Items
     */
    items: Array<AuditEntryRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AuditEntryRead
 */
export type AuditEntryRead = {
    /**
     * Id
     */
    id: string;
    action: AuditAction;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Adminname
     */
    adminName: string | null;
    /**
     * Userid
     */
    userId: string | null;
    /**
     * Username
     */
    userName: string | null;
    /**
     * Restaurantid
     */
    restaurantId: string | null;
    /**
     * Restaurantname
     */
    restaurantName: string | null;
    /**
     * Orderid
     */
    orderId: string | null;
    /**
     * Ordernumber
     */
    orderNumber: number | null;
    /**
     * Zonename
     */
    zoneName: string | null;
    /**
     * Amountmad
     */
    amountMad: number | null;
    /**
     * Reason
     */
    reason: string | null;
};

/**
 * Body_uploadPhoto
 */
export type BodyUploadPhoto = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * Component
 */
export type Component = 'postgresql' | 'redis' | 'relay' | 'sweep';

/**
 * Contact
 */
export type Contact = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
};

/**
 * CounterPaymentCreate
 */
export type CounterPaymentCreate = {
    /**
     * Orderid
     */
    orderId: string;
    /**
     * Courierid
     */
    courierId: string;
};

/**
 * CounterPaymentList
 */
export type CounterPaymentList = {
    /**
     * Orderids
     */
    orderIds: Array<string>;
};

/**
 * CourierApplication
 */
export type CourierApplication = {
    vehicleType: VehicleType;
    /**
     * City
     */
    city: string;
};

/**
 * CourierPosition
 */
export type CourierPosition = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Heading
     */
    heading: number | null;
    /**
     * At
     */
    at: string;
    /**
     * Receivedat
     */
    receivedAt: string;
};

/**
 * CourierRead
 */
export type CourierRead = {
    vehicleType: VehicleType;
    /**
     * City
     */
    city: string;
    verification: Verification;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Suspensionreason
     */
    suspensionReason: string | null;
    /**
     * Online
     */
    online: boolean;
    offlineReason: OfflineReason | null;
    position: Position | null;
    /**
     * Lastfixat
     */
    lastFixAt: string | null;
    offer: JobOfferRead | null;
    /**
     * Activeorderid
     */
    activeOrderId: string | null;
};

/**
 * CourierState
 */
export type CourierState = {
    courier: CourierRead | null;
};

/**
 * DatedSchedule
 *
 * Replaces the weekly hours from `startDate` to `endDate`, both included.
 */
export type DatedSchedule = {
    /**
     * Name
     */
    name: string;
    /**
     * Startdate
     */
    startDate: string;
    /**
     * Enddate
     */
    endDate: string;
    /**
     * Hours
     */
    hours: Array<OpeningInterval>;
};

/**
 * DeliveryEta
 */
export type DeliveryEta = {
    /**
     * Minminutes
     */
    minMinutes: number;
    /**
     * Maxminutes
     */
    maxMinutes: number;
};

/**
 * DispatchMode
 */
export type DispatchMode = 'platform' | 'self' | 'none';

/**
 * DisplayedOrders
 */
export type DisplayedOrders = {
    /**
     * Orderids
     */
    orderIds: Array<string>;
};

/**
 * DropArea
 *
 * The neighbourhood and a rounded pin, for those who may not see the exact address.
 */
export type DropArea = {
    /**
     * Text
     */
    text: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * EarningsRead
 */
export type EarningsRead = {
    /**
     * Deliverycount
     */
    deliveryCount: number;
    /**
     * Collectedmad
     */
    collectedMad: number;
    /**
     * Keptmad
     */
    keptMad: number;
    /**
     * Owedmad
     */
    owedMad: number;
    /**
     * Paidmad
     */
    paidMad: number;
    /**
     * Balancemad
     *
     * Delivered subtotals minus payments. Negative when the restaurant owes.
     */
    balanceMad: number;
    /**
     * Advancemad
     *
     * Counter payments for deliveries in progress.
     */
    advanceMad: number;
    /**
     * Duemad
     *
     * balanceMad + advanceMad: the limit of a payment or, if negative, a refund.
     */
    dueMad: number;
    /**
     * Firstdate
     */
    firstDate: string;
    /**
     * Lastdate
     */
    lastDate: string;
};

/**
 * ErrorBody
 */
export type ErrorBody = {
    code: ErrorCode;
    /**
     * Message
     */
    message: string;
    /**
     * Details
     */
    details?: {
        [key: string]: unknown;
    } | null;
};

/**
 * ErrorCode
 *
 * Every code that the API returns, with its HTTP status. The app translates the code.
 */
export type ErrorCode = 'unauthenticated' | 'forbidden' | 'not_found' | 'method_not_allowed' | 'request_too_large' | 'invalid_input' | 'app_version_unsupported' | 'rate_limited' | 'internal_error' | 'service_unavailable' | 'account_banned' | 'invalid_phone' | 'code_incorrect' | 'code_expired' | 'code_attempts_exhausted' | 'name_required' | 'sms_unavailable' | 'address_limit_reached' | 'restaurant_closed' | 'restaurant_not_ready' | 'restaurant_already_verified' | 'schedules_overlap' | 'already_restaurant_member' | 'team_full' | 'last_owner' | 'member_on_delivery' | 'menu_full' | 'menu_changed' | 'photo_too_large' | 'photo_invalid' | 'photo_expired' | 'basket_changed' | 'idempotency_key_reused' | 'too_many_active_orders' | 'pickup_unavailable' | 'outside_delivery_area' | 'below_minimum_order' | 'cash_change_too_low' | 'order_state_conflict' | 'reason_required' | 'cash_not_confirmed' | 'self_delivery_disabled' | 'courier_already_verified' | 'courier_not_verified' | 'courier_suspended' | 'courier_offline' | 'offer_closed' | 'zone_has_restaurants' | 'payment_exceeds_balance' | 'payment_key_reused' | 'counter_payment_unavailable' | 'deletion_active_order' | 'deletion_cash_balance' | 'deletion_restaurant_active_order' | 'deletion_restaurant_cash_balance' | 'deletion_last_admin' | 'application_not_pending' | 'suspension_conflict' | 'restaurant_has_no_owner' | 'ban_active_order' | 'ban_admin';

/**
 * Eta
 *
 * A range before pickup. Both ends are equal afterwards.
 */
export type Eta = {
    /**
     * Earliestat
     */
    earliestAt: string;
    /**
     * Latestat
     */
    latestAt: string;
};

/**
 * HealthRead
 */
export type HealthRead = {
    /**
     * Failedcomponents
     */
    failedComponents: Array<Component>;
    /**
     * Lastsweepat
     */
    lastSweepAt: string | null;
};

/**
 * InvitationCreate
 */
export type InvitationCreate = {
    /**
     * Phone
     */
    phone: string;
    role?: MemberRole;
};

/**
 * JobOfferRead
 */
export type JobOfferRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Orderid
     */
    orderId: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Expiresat
     */
    expiresAt: string;
    restaurant: OrderRestaurant;
    dropArea: DropArea | null;
    /**
     * Readydueat
     */
    readyDueAt: string | null;
    /**
     * Isready
     */
    isReady: boolean;
    /**
     * Pickupdistancekm
     */
    pickupDistanceKm: number;
    /**
     * Dropdistancekm
     */
    dropDistanceKm: number;
    /**
     * Feemad
     */
    feeMad: number;
    /**
     * Totalmad
     */
    totalMad: number;
    /**
     * Cashchangeformad
     */
    cashChangeForMad: number | null;
};

/**
 * JobPage
 */
export type JobPage = {
    /**
     * Items
     */
    items: Array<JobRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * JobRead
 */
export type JobRead = {
    /**
     * Orderid
     */
    orderId: string;
    /**
     * Ordernumber
     */
    orderNumber: number;
    /**
     * Restaurantid
     */
    restaurantId: string;
    /**
     * Restaurantname
     */
    restaurantName: string;
    /**
     * Completedat
     */
    completedAt: string;
    /**
     * Isfailed
     */
    isFailed: boolean;
    /**
     * Feemad
     */
    feeMad: number;
    /**
     * Owedmad
     */
    owedMad: number;
};

/**
 * Language
 */
export type Language = 'fr' | 'ar' | 'en';

/**
 * ManagedRestaurant
 */
export type ManagedRestaurant = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    zone: ZoneTerms | null;
    memberRole: MemberRole;
    verification: Verification;
    /**
     * Appliedat
     */
    appliedAt: string;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Suspensionreason
     */
    suspensionReason: string | null;
    /**
     * Missingsteps
     */
    missingSteps: Array<OpeningStep>;
    /**
     * Isopen
     */
    isOpen: boolean;
    /**
     * Isautoclosed
     */
    isAutoClosed: boolean;
    /**
     * Pauseduntil
     */
    pausedUntil: string | null;
    openState: OpenState;
    /**
     * Hours
     */
    hours: Array<OpeningInterval>;
    /**
     * Datedschedules
     */
    datedSchedules: Array<DatedSchedule>;
    /**
     * Pickupenabled
     */
    pickupEnabled: boolean;
    /**
     * Selfdeliveryenabled
     */
    selfDeliveryEnabled: boolean;
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Avgprepmin
     */
    avgPrepMin: number;
};

/**
 * MatchedDish
 */
export type MatchedDish = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Pricemad
     */
    priceMad: number;
};

/**
 * MemberContact
 */
export type MemberContact = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    role: MemberRole;
};

/**
 * MemberRole
 */
export type MemberRole = 'owner' | 'staff';

/**
 * Menu
 */
export type Menu = {
    /**
     * Categories
     */
    categories: Array<MenuCategoryRead>;
};

/**
 * MenuCategoryRead
 */
export type MenuCategoryRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Items
     */
    items: Array<MenuItemRead>;
};

/**
 * MenuCategoryWrite
 */
export type MenuCategoryWrite = {
    /**
     * Name
     */
    name: string;
};

/**
 * MenuItemCreate
 */
export type MenuItemCreate = {
    /**
     * Categoryid
     */
    categoryId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Pricemad
     */
    priceMad: number;
    /**
     * Description
     */
    description?: string;
    /**
     * Available
     */
    available?: boolean;
    /**
     * Options
     */
    options?: Array<MenuOption>;
    /**
     * Photoid
     */
    photoId?: string | null;
};

/**
 * MenuItemRead
 */
export type MenuItemRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Categoryid
     */
    categoryId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Description
     */
    description: string;
    /**
     * Pricemad
     */
    priceMad: number;
    /**
     * Available
     */
    available: boolean;
    /**
     * Options
     */
    options: Array<MenuOption>;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Photourl
     */
    photoUrl: string | null;
};

/**
 * MenuItemUpdate
 *
 * An absent field keeps its value. A null `photoId` removes the photo.
 */
export type MenuItemUpdate = {
    /**
     * Categoryid
     */
    categoryId?: string;
    /**
     * Name
     */
    name?: string;
    /**
     * Pricemad
     */
    priceMad?: number;
    /**
     * Description
     */
    description?: string;
    /**
     * Available
     */
    available?: boolean;
    /**
     * Options
     */
    options?: Array<MenuOption>;
    /**
     * Photoid
     */
    photoId?: string | null;
};

/**
 * MenuOption
 */
export type MenuOption = {
    /**
     * Name
     */
    name: string;
    /**
     * Pricemad
     */
    priceMad: number;
};

/**
 * MenuSortOrder
 *
 * Every id of the list, once each, in the new order.
 */
export type MenuSortOrder = {
    /**
     * Ids
     */
    ids: Array<string>;
};

/**
 * ModeTakings
 */
export type ModeTakings = {
    mode: TakingsMode;
    /**
     * Ordercount
     */
    orderCount: number;
    /**
     * Takingsmad
     */
    takingsMad: number;
};

/**
 * MyRestaurant
 */
export type MyRestaurant = {
    restaurant: ManagedRestaurant | null;
    /**
     * Invitations
     */
    invitations: Array<ReceivedInvitation>;
};

/**
 * OfflineReason
 *
 * Why the server put a courier offline.
 */
export type OfflineReason = 'offers_expired' | 'position_stale' | 'suspended';

/**
 * OpenState
 *
 * `closesAt` and `opensAt` are null if they do not apply or are more than a week away.
 */
export type OpenState = {
    status: OpenStatus;
    /**
     * Closesat
     */
    closesAt: string | null;
    /**
     * Opensat
     */
    opensAt: string | null;
};

/**
 * OpenStatus
 */
export type OpenStatus = 'open' | 'paused' | 'outside_hours' | 'closed';

/**
 * OpeningInterval
 *
 * Day 0 is Monday. If `close` is at or before `open`, the interval ends on the next day.
 */
export type OpeningInterval = {
    /**
     * Day
     */
    day: number;
    /**
     * Open
     */
    open: string;
    /**
     * Close
     */
    close: string;
};

/**
 * OpeningStep
 */
export type OpeningStep = 'verification' | 'menu' | 'hours';

/**
 * OrderAction
 */
export type OrderAction = 'accept' | 'reject' | 'start_preparing' | 'mark_ready' | 'mark_picked_up' | 'mark_delivered' | 'mark_collected' | 'cancel' | 'extend_prep_time' | 'use_own_driver' | 'use_platform_courier' | 'wait_for_courier' | 'replace_courier' | 'release' | 'reassign';

/**
 * OrderContact
 */
export type OrderContact = {
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string | null;
};

/**
 * OrderCreate
 */
export type OrderCreate = {
    /**
     * Restaurantid
     */
    restaurantId: string;
    mode: OrderMode;
    /**
     * Addressid
     */
    addressId?: string | null;
    /**
     * Cashchangeformad
     */
    cashChangeForMad?: number | null;
    /**
     * Expecteddeliveryfeemad
     */
    expectedDeliveryFeeMad: number;
    /**
     * Lines
     */
    lines: Array<OrderLineCreate>;
};

/**
 * OrderDispatchUpdate
 */
export type OrderDispatchUpdate = {
    /**
     * Dispatch
     */
    dispatch: 'platform' | 'self';
    /**
     * Driverid
     */
    driverId?: string | null;
};

/**
 * OrderLineCreate
 */
export type OrderLineCreate = {
    /**
     * Itemid
     */
    itemId: string;
    /**
     * Qty
     */
    qty: number;
    /**
     * Options
     */
    options?: Array<string>;
    /**
     * Note
     */
    note?: string | null;
    /**
     * Expectedlinepricemad
     */
    expectedLinePriceMad: number;
};

/**
 * OrderLineRead
 */
export type OrderLineRead = {
    /**
     * Itemid
     */
    itemId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Qty
     */
    qty: number;
    /**
     * Options
     */
    options: Array<string>;
    /**
     * Unitpricemad
     */
    unitPriceMad: number;
    /**
     * Linepricemad
     */
    linePriceMad: number;
    /**
     * Note
     */
    note: string;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
};

/**
 * OrderList
 */
export type OrderList = {
    /**
     * Items
     */
    items: Array<OrderRead>;
};

/**
 * OrderListState
 */
export type OrderListState = 'active' | 'past';

/**
 * OrderLookup
 */
export type OrderLookup = {
    order: OrderRead | null;
};

/**
 * OrderMode
 */
export type OrderMode = 'delivery' | 'pickup';

/**
 * OrderPage
 */
export type OrderPage = {
    /**
     * Items
     */
    items: Array<OrderRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * OrderRead
 */
export type OrderRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Version
     */
    version: number;
    capacity: Actor;
    /**
     * Allowedactions
     */
    allowedActions: Array<OrderAction>;
    mode: OrderMode;
    status: OrderStatus;
    /**
     * Statushistory
     */
    statusHistory: Array<StatusChange>;
    /**
     * Isactive
     */
    isActive: boolean;
    /**
     * Restaurantid
     */
    restaurantId: string;
    restaurant: OrderRestaurant;
    customer: OrderContact | null;
    addressSnapshot: AddressSnapshot | null;
    dropArea: DropArea | null;
    /**
     * Distancekm
     */
    distanceKm: number | null;
    /**
     * Lines
     */
    lines: Array<OrderLineRead>;
    /**
     * Subtotalmad
     */
    subtotalMad: number;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Totalmad
     */
    totalMad: number;
    /**
     * Cashchangeformad
     */
    cashChangeForMad: number | null;
    /**
     * Changeduemad
     */
    changeDueMad: number | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Completedat
     */
    completedAt: string | null;
    /**
     * Acceptdeadlineat
     */
    acceptDeadlineAt: string | null;
    /**
     * Prepmin
     */
    prepMin: number | null;
    /**
     * Readydueat
     */
    readyDueAt: string | null;
    eta: Eta | null;
    reasonCode: ReasonCode | null;
    /**
     * Rejectreason
     */
    rejectReason: string | null;
    /**
     * Cancelreason
     */
    cancelReason: string | null;
    cancelledBy: Actor | null;
    dispatch: DispatchMode;
    /**
     * Islookingforcourier
     */
    isLookingForCourier: boolean;
    /**
     * Hasnocourieralert
     */
    hasNoCourierAlert: boolean;
    /**
     * Courierid
     */
    courierId: string | null;
    courier: OrderContact | null;
    courierPosition: CourierPosition | null;
    /**
     * Courierlastseenat
     */
    courierLastSeenAt: string | null;
    /**
     * Islivetrackingavailable
     */
    isLiveTrackingAvailable: boolean;
};

/**
 * OrderRestaurant
 */
export type OrderRestaurant = {
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
};

/**
 * OrderStatus
 */
export type OrderStatus = 'placed' | 'accepted' | 'preparing' | 'ready' | 'picked_up' | 'delivered' | 'collected' | 'rejected' | 'cancelled';

/**
 * OrderStatusUpdate
 */
export type OrderStatusUpdate = {
    status: OrderStatus;
    /**
     * Prepmin
     */
    prepMin?: number | null;
    dispatch?: DispatchMode | null;
    /**
     * Driverid
     */
    driverId?: string | null;
    reasonCode?: ReasonCode | null;
    /**
     * Reason
     */
    reason?: string | null;
    /**
     * Soldoutitemids
     */
    soldOutItemIds?: Array<string> | null;
    /**
     * Iscashcollected
     */
    isCashCollected?: boolean | null;
};

/**
 * PaymentCreate
 */
export type PaymentCreate = {
    /**
     * Amountmad
     */
    amountMad: number;
};

/**
 * PaymentKind
 */
export type PaymentKind = 'payment' | 'refund' | 'adjustment';

/**
 * PaymentPage
 */
export type PaymentPage = {
    /**
     * Items
     */
    items: Array<PaymentRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * PaymentRead
 */
export type PaymentRead = {
    /**
     * Id
     */
    id: string;
    kind: PaymentKind;
    /**
     * Amountmad
     *
     * Subtracted from what the courier owes.
     */
    amountMad: number;
    /**
     * Orderid
     */
    orderId: string | null;
    /**
     * Ordernumber
     */
    orderNumber: number | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * PeriodUnit
 */
export type PeriodUnit = 'day' | 'week' | 'month';

/**
 * PinUpdate
 */
export type PinUpdate = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Addresstext
     */
    addressText?: string | null;
};

/**
 * Ping
 */
export type Ping = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Heading
     */
    heading?: number | null;
    /**
     * At
     */
    at: string;
};

/**
 * PingBatch
 */
export type PingBatch = {
    /**
     * Pings
     */
    pings: Array<Ping>;
    /**
     * Clockoffsetms
     */
    clockOffsetMs?: number;
};

/**
 * PingResponse
 *
 * The native tracker runs the commands under this key, also while the app is suspended.
 */
export type PingResponse = {
    /**
     * Background Geolocation
     */
    background_geolocation: Array<Array<'stop'>>;
};

/**
 * Position
 */
export type Position = {
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * ReasonCode
 *
 * Why an order was rejected or cancelled. The app translates the code.
 */
export type ReasonCode = 'item_sold_out' | 'too_busy' | 'closing' | 'no_courier' | 'not_collected' | 'customer_absent' | 'customer_refused' | 'accept_timeout' | 'other';

/**
 * ReceivedInvitation
 */
export type ReceivedInvitation = {
    /**
     * Id
     */
    id: string;
    /**
     * Restaurantname
     */
    restaurantName: string;
    /**
     * Restaurantaddresstext
     */
    restaurantAddressText: string;
    role: MemberRole;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * RestaurantApplicationWrite
 */
export type RestaurantApplicationWrite = {
    /**
     * Name
     */
    name: string;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Minordermad
     */
    minOrderMad?: number;
    /**
     * Avgprepmin
     */
    avgPrepMin?: number;
};

/**
 * RestaurantDetails
 *
 * `distanceKm`, `deliveryAvailable` and `deliveryEta` are null without `lat` and `lng`.
 */
export type RestaurantDetails = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Categorynames
     */
    categoryNames: Array<string>;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Coverurl
     */
    coverUrl: string | null;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Pickupenabled
     */
    pickupEnabled: boolean;
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Avgprepmin
     */
    avgPrepMin: number;
    deliveryEta: DeliveryEta | null;
    /**
     * Addresstext
     */
    addressText: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Photourl
     */
    photoUrl: string | null;
    openState: OpenState;
    /**
     * Hours
     */
    hours: Array<OpeningInterval>;
    /**
     * Datedschedules
     */
    datedSchedules: Array<DatedSchedule>;
    /**
     * Distancekm
     */
    distanceKm: number | null;
    /**
     * Deliveryavailable
     */
    deliveryAvailable: boolean | null;
};

/**
 * RestaurantPage
 */
export type RestaurantPage = {
    /**
     * Items
     */
    items: Array<RestaurantSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * RestaurantPause
 */
export type RestaurantPause = {
    /**
     * Minutes
     */
    minutes: 15 | 30 | 60;
};

/**
 * RestaurantSettingsUpdate
 *
 * An absent field keeps its value. A list replaces the stored one.
 */
export type RestaurantSettingsUpdate = {
    /**
     * Isopen
     */
    isOpen?: boolean;
    /**
     * Pickupenabled
     */
    pickupEnabled?: boolean;
    /**
     * Selfdeliveryenabled
     */
    selfDeliveryEnabled?: boolean;
    /**
     * Minordermad
     */
    minOrderMad?: number;
    /**
     * Avgprepmin
     */
    avgPrepMin?: number;
    /**
     * Phone
     */
    phone?: string;
    /**
     * Hours
     */
    hours?: Array<OpeningInterval>;
    /**
     * Datedschedules
     */
    datedSchedules?: Array<DatedSchedule>;
};

/**
 * RestaurantSummary
 */
export type RestaurantSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Categorynames
     */
    categoryNames: Array<string>;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string | null;
    /**
     * Coverurl
     */
    coverUrl: string | null;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Pickupenabled
     */
    pickupEnabled: boolean;
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Avgprepmin
     */
    avgPrepMin: number;
    deliveryEta: DeliveryEta | null;
    /**
     * Distancekm
     */
    distanceKm: number;
    /**
     * Isnearby
     */
    isNearby: boolean;
    /**
     * Deliveryavailable
     */
    deliveryAvailable: boolean;
    matchedDish: MatchedDish | null;
};

/**
 * Role
 */
export type Role = 'customer' | 'restaurant' | 'courier' | 'admin';

/**
 * SentInvitation
 */
export type SentInvitation = {
    /**
     * Id
     */
    id: string;
    /**
     * Phone
     */
    phone: string;
    role: MemberRole;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * SignInCodeCreate
 */
export type SignInCodeCreate = {
    /**
     * Phone
     */
    phone: string;
};

/**
 * SignInCodeRead
 */
export type SignInCodeRead = {
    /**
     * Resendafterseconds
     */
    resendAfterSeconds: number;
    /**
     * Expiresinseconds
     */
    expiresInSeconds: number;
};

/**
 * SignInCreate
 */
export type SignInCreate = {
    /**
     * Phone
     */
    phone: string;
    /**
     * Code
     */
    code: string;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Devicemodel
     */
    deviceModel?: string | null;
    /**
     * Appversion
     */
    appVersion?: string | null;
};

/**
 * SignInRead
 */
export type SignInRead = {
    /**
     * Token
     */
    token: string;
    user: UserRead;
};

/**
 * StatementPage
 */
export type StatementPage = {
    /**
     * Items
     */
    items: Array<StatementRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * StatementRead
 */
export type StatementRead = {
    /**
     * Deliverycount
     */
    deliveryCount: number;
    /**
     * Collectedmad
     */
    collectedMad: number;
    /**
     * Keptmad
     */
    keptMad: number;
    /**
     * Owedmad
     */
    owedMad: number;
    /**
     * Paidmad
     */
    paidMad: number;
    /**
     * Balancemad
     *
     * Delivered subtotals minus payments. Negative when the restaurant owes.
     */
    balanceMad: number;
    /**
     * Advancemad
     *
     * Counter payments for deliveries in progress.
     */
    advanceMad: number;
    /**
     * Duemad
     *
     * balanceMad + advanceMad: the limit of a payment or, if negative, a refund.
     */
    dueMad: number;
    /**
     * Courierid
     */
    courierId: string;
    /**
     * Couriername
     */
    courierName: string;
    /**
     * Restaurantid
     */
    restaurantId: string;
    /**
     * Restaurantname
     */
    restaurantName: string;
};

/**
 * StatusChange
 */
export type StatusChange = {
    status: OrderStatus;
    /**
     * At
     */
    at: string;
};

/**
 * TakingsMode
 */
export type TakingsMode = 'platform_delivery' | 'self_delivery' | 'pickup';

/**
 * TakingsRead
 */
export type TakingsRead = {
    /**
     * Date
     */
    date: string;
    /**
     * Ordercount
     */
    orderCount: number;
    /**
     * Takingsmad
     */
    takingsMad: number;
    /**
     * Cancelledcount
     */
    cancelledCount: number;
    /**
     * Rejectedcount
     */
    rejectedCount: number;
    /**
     * Modes
     */
    modes: Array<ModeTakings>;
};

/**
 * Team
 */
export type Team = {
    /**
     * Members
     */
    members: Array<TeamMember>;
    /**
     * Invitations
     */
    invitations: Array<SentInvitation>;
};

/**
 * TeamMember
 */
export type TeamMember = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    role: MemberRole;
};

/**
 * TeamMemberUpdate
 */
export type TeamMemberUpdate = {
    role: MemberRole;
};

/**
 * UploadedPhoto
 */
export type UploadedPhoto = {
    /**
     * Id
     */
    id: string;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string;
    /**
     * Photourl
     */
    photoUrl: string;
};

/**
 * UserRead
 */
export type UserRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Name
     */
    name: string;
    /**
     * Roles
     */
    roles: Array<Role>;
    language: Language;
};

/**
 * UserUpdate
 *
 * An absent field keeps its value.
 */
export type UserUpdate = {
    /**
     * Name
     */
    name?: string | null;
    language?: Language | null;
};

/**
 * VehicleType
 */
export type VehicleType = 'bicycle' | 'moped' | 'car';

/**
 * Verification
 *
 * The state of a restaurant's or a courier's application.
 */
export type Verification = 'pending' | 'verified' | 'rejected';

/**
 * ZoneAssignment
 */
export type ZoneAssignment = {
    /**
     * Zoneid
     */
    zoneId: string;
};

/**
 * ZoneSuggestion
 */
export type ZoneSuggestion = {
    zone: ZoneTerms | null;
};

/**
 * ZoneSummary
 */
export type ZoneSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Centerlat
     */
    centerLat: number;
    /**
     * Centerlng
     */
    centerLng: number;
    /**
     * Radiuskm
     */
    radiusKm: number;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
};

/**
 * ZoneTerms
 */
export type ZoneTerms = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Radiuskm
     */
    radiusKm: number;
};

/**
 * ZoneWrite
 */
export type ZoneWrite = {
    /**
     * Name
     */
    name: string;
    /**
     * Centerlat
     */
    centerLat: number;
    /**
     * Centerlng
     */
    centerLng: number;
    /**
     * Radiuskm
     */
    radiusKm?: number;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
};

/**
 * AccountUpdatedEvent
 *
 * The recipient's roles, applications or invitations changed.
 */
export type AccountUpdatedEvent = {
    /**
     * Type
     */
    type: 'account.updated';
};

/**
 * ConnectedEvent
 *
 * The first frame. Every later event for the user reaches this socket.
 */
export type ConnectedEvent = {
    /**
     * Type
     */
    type: 'connected';
    user: UserRead;
};

/**
 * CourierPingEvent
 */
export type CourierPingEvent = {
    /**
     * Type
     */
    type: 'courier.ping';
    /**
     * Orderid
     */
    orderId: string;
    position: CourierPosition;
};

/**
 * CourierUpdatedEvent
 *
 * The recipient's availability, offer, assignment or cash balance changed.
 */
export type CourierUpdatedEvent = {
    /**
     * Type
     */
    type: 'courier.updated';
};

/**
 * HeartbeatEvent
 */
export type HeartbeatEvent = {
    /**
     * Type
     */
    type: 'heartbeat';
};

/**
 * JobOfferEvent
 */
export type JobOfferEvent = {
    /**
     * Type
     */
    type: 'job.offer';
    /**
     * Offerid
     */
    offerId: string;
    /**
     * Orderid
     */
    orderId: string;
};

/**
 * OrderNewEvent
 */
export type OrderNewEvent = {
    /**
     * Type
     */
    type: 'order.new';
    /**
     * Orderid
     */
    orderId: string;
    /**
     * Restaurantid
     */
    restaurantId: string;
};

/**
 * OrderStatusEvent
 *
 * Sent whenever the order's version changes, with or without a new status.
 */
export type OrderStatusEvent = {
    /**
     * Type
     */
    type: 'order.status';
    /**
     * Orderid
     */
    orderId: string;
    status: OrderStatus;
    /**
     * Version
     */
    version: number;
};

/**
 * PushEvent
 */
export type PushEvent = {
    /**
     * Type
     */
    type: 'push';
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
    /**
     * Data
     */
    data: {
        [key: string]: string;
    };
};

/**
 * RestaurantUpdatedEvent
 *
 * The restaurant's settings, menu, team or cash balances changed.
 */
export type RestaurantUpdatedEvent = {
    /**
     * Type
     */
    type: 'restaurant.updated';
    /**
     * Restaurantid
     */
    restaurantId: string;
};

/**
 * ResyncEvent
 *
 * Events may have been lost: the client refetches what it shows.
 */
export type ResyncEvent = {
    /**
     * Type
     */
    type: 'resync';
};

/**
 * SubscribedEvent
 */
export type SubscribedEvent = {
    /**
     * Type
     */
    type: 'subscribed';
    /**
     * Orderid
     */
    orderId: string;
};

/**
 * SubscriptionRefusedEvent
 */
export type SubscriptionRefusedEvent = {
    /**
     * Type
     */
    type: 'subscription.refused';
    /**
     * Orderid
     */
    orderId: string;
};

export type ServerEvent = ({
    type: 'connected';
} & ConnectedEvent) | ({
    type: 'heartbeat';
} & HeartbeatEvent) | ({
    type: 'subscribed';
} & SubscribedEvent) | ({
    type: 'subscription.refused';
} & SubscriptionRefusedEvent) | ({
    type: 'resync';
} & ResyncEvent) | ({
    type: 'order.status';
} & OrderStatusEvent) | ({
    type: 'order.new';
} & OrderNewEvent) | ({
    type: 'courier.ping';
} & CourierPingEvent) | ({
    type: 'job.offer';
} & JobOfferEvent) | ({
    type: 'courier.updated';
} & CourierUpdatedEvent) | ({
    type: 'account.updated';
} & AccountUpdatedEvent) | ({
    type: 'restaurant.updated';
} & RestaurantUpdatedEvent) | ({
    type: 'push';
} & PushEvent);

/**
 * HeartbeatFrame
 */
export type HeartbeatFrame = {
    /**
     * Type
     */
    type: 'heartbeat';
};

/**
 * SubscribeFrame
 */
export type SubscribeFrame = {
    /**
     * Type
     */
    type: 'subscribe';
    /**
     * Orderid
     */
    orderId: string;
};

/**
 * UnsubscribeFrame
 */
export type UnsubscribeFrame = {
    /**
     * Type
     */
    type: 'unsubscribe';
    /**
     * Orderid
     */
    orderId: string;
};

export type ClientFrame = ({
    type: 'heartbeat';
} & HeartbeatFrame) | ({
    type: 'subscribe';
} & SubscribeFrame) | ({
    type: 'unsubscribe';
} & UnsubscribeFrame);

/**
 * FieldError
 */
export type FieldError = {
    /**
     * Field
     */
    field: string;
    /**
     * Message
     */
    message: string;
};

/**
 * InvalidInputDetails
 */
export type InvalidInputDetails = {
    /**
     * Fields
     */
    fields: Array<FieldError>;
};

/**
 * CodeIncorrectDetails
 */
export type CodeIncorrectDetails = {
    /**
     * Remainingattempts
     */
    remainingAttempts: number;
};

/**
 * CurrentLine
 *
 * A basket line as the menu prices it now.
 */
export type CurrentLine = {
    /**
     * Name
     */
    name: string;
    /**
     * Unitpricemad
     */
    unitPriceMad: number;
    /**
     * Options
     */
    options: Array<PricedOption>;
    /**
     * Linepricemad
     */
    linePriceMad: number;
};

/**
 * LineChange
 */
export type LineChange = {
    /**
     * Lineindex
     */
    lineIndex: number;
    /**
     * Itemid
     */
    itemId: string;
    kind: LineChangeKind;
    /**
     * Expectedlinepricemad
     */
    expectedLinePriceMad: number;
    /**
     * Removedoptions
     */
    removedOptions: Array<string>;
    current: CurrentLine | null;
};

/**
 * LineChangeKind
 */
export type LineChangeKind = 'unavailable' | 'option_removed' | 'price_changed';

/**
 * PricedOption
 */
export type PricedOption = {
    /**
     * Name
     */
    name: string;
    /**
     * Pricemad
     */
    priceMad: number;
};

/**
 * BasketChangedDetails
 *
 * The changed lines, and the totals of the basket once every change is applied.
 */
export type BasketChangedDetails = {
    /**
     * Lines
     */
    lines: Array<LineChange>;
    /**
     * Expecteddeliveryfeemad
     */
    expectedDeliveryFeeMad: number;
    /**
     * Deliveryfeemad
     */
    deliveryFeeMad: number;
    /**
     * Subtotalmad
     */
    subtotalMad: number;
    /**
     * Totalmad
     */
    totalMad: number;
};

/**
 * BelowMinimumOrderDetails
 */
export type BelowMinimumOrderDetails = {
    /**
     * Minordermad
     */
    minOrderMad: number;
    /**
     * Subtotalmad
     */
    subtotalMad: number;
};

/**
 * OutsideDeliveryAreaDetails
 */
export type OutsideDeliveryAreaDetails = {
    /**
     * Pickupenabled
     */
    pickupEnabled: boolean;
};

export type ListRestaurantsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
        /**
         * Query
         */
        query?: string;
        mode?: OrderMode;
        /**
         * Restaurantids
         */
        restaurantIds?: Array<string> | null;
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/restaurants';
};

export type ListRestaurantsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListRestaurantsError = ListRestaurantsErrors[keyof ListRestaurantsErrors];

export type ListRestaurantsResponses = {
    /**
     * Successful Response
     */
    200: RestaurantPage;
};

export type ListRestaurantsResponse = ListRestaurantsResponses[keyof ListRestaurantsResponses];

export type SubmitRestaurantApplicationData = {
    body: RestaurantApplicationWrite;
    path?: never;
    query?: never;
    url: '/restaurants';
};

export type SubmitRestaurantApplicationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SubmitRestaurantApplicationError = SubmitRestaurantApplicationErrors[keyof SubmitRestaurantApplicationErrors];

export type SubmitRestaurantApplicationResponses = {
    /**
     * Successful Response
     */
    201: ManagedRestaurant;
};

export type SubmitRestaurantApplicationResponse = SubmitRestaurantApplicationResponses[keyof SubmitRestaurantApplicationResponses];

export type GetRestaurantData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Lat
         */
        lat?: number | null;
        /**
         * Lng
         */
        lng?: number | null;
    };
    url: '/restaurants/{restaurantId}';
};

export type GetRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetRestaurantError = GetRestaurantErrors[keyof GetRestaurantErrors];

export type GetRestaurantResponses = {
    /**
     * Successful Response
     */
    200: RestaurantDetails;
};

export type GetRestaurantResponse = GetRestaurantResponses[keyof GetRestaurantResponses];

export type GetMenuData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu';
};

export type GetMenuErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetMenuError = GetMenuErrors[keyof GetMenuErrors];

export type GetMenuResponses = {
    /**
     * Successful Response
     */
    200: Menu;
};

export type GetMenuResponse = GetMenuResponses[keyof GetMenuResponses];

export type GetCourierStateData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/couriers/me';
};

export type GetCourierStateErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetCourierStateError = GetCourierStateErrors[keyof GetCourierStateErrors];

export type GetCourierStateResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type GetCourierStateResponse = GetCourierStateResponses[keyof GetCourierStateResponses];

export type SubmitCourierApplicationData = {
    body: CourierApplication;
    path?: never;
    query?: never;
    url: '/couriers/me/application';
};

export type SubmitCourierApplicationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SubmitCourierApplicationError = SubmitCourierApplicationErrors[keyof SubmitCourierApplicationErrors];

export type SubmitCourierApplicationResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type SubmitCourierApplicationResponse = SubmitCourierApplicationResponses[keyof SubmitCourierApplicationResponses];

export type UpdateCourierPositionData = {
    body: Position;
    path?: never;
    query?: never;
    url: '/couriers/me/position';
};

export type UpdateCourierPositionErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateCourierPositionError = UpdateCourierPositionErrors[keyof UpdateCourierPositionErrors];

export type UpdateCourierPositionResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type UpdateCourierPositionResponse = UpdateCourierPositionResponses[keyof UpdateCourierPositionResponses];

export type UploadPingsData = {
    body: PingBatch;
    path?: never;
    query?: never;
    url: '/couriers/me/pings';
};

export type UploadPingsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UploadPingsError = UploadPingsErrors[keyof UploadPingsErrors];

export type UploadPingsResponses = {
    /**
     * Successful Response
     */
    200: PingResponse;
};

export type UploadPingsResponse = UploadPingsResponses[keyof UploadPingsResponses];

export type ListOrdersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * State
         */
        state?: OrderListState | null;
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/orders';
};

export type ListOrdersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListOrdersError = ListOrdersErrors[keyof ListOrdersErrors];

export type ListOrdersResponses = {
    /**
     * Successful Response
     */
    200: OrderPage;
};

export type ListOrdersResponse = ListOrdersResponses[keyof ListOrdersResponses];

export type CreateOrderData = {
    body: OrderCreate;
    headers: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/orders';
};

export type CreateOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CreateOrderError = CreateOrderErrors[keyof CreateOrderErrors];

export type CreateOrderResponses = {
    /**
     * Successful Response
     */
    201: OrderRead;
};

export type CreateOrderResponse = CreateOrderResponses[keyof CreateOrderResponses];

export type LookUpOrderData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Idempotencykey
         */
        idempotencyKey: string;
    };
    url: '/orders/lookup';
};

export type LookUpOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type LookUpOrderError = LookUpOrderErrors[keyof LookUpOrderErrors];

export type LookUpOrderResponses = {
    /**
     * Successful Response
     */
    200: OrderLookup;
};

export type LookUpOrderResponse = LookUpOrderResponses[keyof LookUpOrderResponses];

export type GetOrderData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: {
        /**
         * Capacity
         *
         * Defaults to the caller's first of customer, restaurant and driver.
         */
        capacity?: Actor | null;
    };
    url: '/orders/{orderId}';
};

export type GetOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetOrderError = GetOrderErrors[keyof GetOrderErrors];

export type GetOrderResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type GetOrderResponse = GetOrderResponses[keyof GetOrderResponses];

export type ListActiveDeliveriesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/deliveries';
};

export type ListActiveDeliveriesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListActiveDeliveriesError = ListActiveDeliveriesErrors[keyof ListActiveDeliveriesErrors];

export type ListActiveDeliveriesResponses = {
    /**
     * Successful Response
     */
    200: OrderList;
};

export type ListActiveDeliveriesResponse = ListActiveDeliveriesResponses[keyof ListActiveDeliveriesResponses];

export type RequestSignInCodeData = {
    body: SignInCodeCreate;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestSignInCodeErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RequestSignInCodeError = RequestSignInCodeErrors[keyof RequestSignInCodeErrors];

export type RequestSignInCodeResponses = {
    /**
     * Successful Response
     */
    200: SignInCodeRead;
};

export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];

export type VerifySignInCodeData = {
    body: SignInCreate;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifySignInCodeErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type VerifySignInCodeError = VerifySignInCodeErrors[keyof VerifySignInCodeErrors];

export type VerifySignInCodeResponses = {
    /**
     * Successful Response
     */
    200: SignInRead;
};

export type VerifySignInCodeResponse = VerifySignInCodeResponses[keyof VerifySignInCodeResponses];

export type SignOutUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SignOutUserError = SignOutUserErrors[keyof SignOutUserErrors];

export type SignOutUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SignOutUserResponse = SignOutUserResponses[keyof SignOutUserResponses];

export type DeleteCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/users/me';
};

export type DeleteCurrentUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeleteCurrentUserError = DeleteCurrentUserErrors[keyof DeleteCurrentUserErrors];

export type DeleteCurrentUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteCurrentUserResponse = DeleteCurrentUserResponses[keyof DeleteCurrentUserResponses];

export type GetCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/users/me';
};

export type GetCurrentUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetCurrentUserError = GetCurrentUserErrors[keyof GetCurrentUserErrors];

export type GetCurrentUserResponses = {
    /**
     * Successful Response
     */
    200: UserRead;
};

export type GetCurrentUserResponse = GetCurrentUserResponses[keyof GetCurrentUserResponses];

export type UpdateCurrentUserData = {
    body: UserUpdate;
    path?: never;
    query?: never;
    url: '/users/me';
};

export type UpdateCurrentUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateCurrentUserError = UpdateCurrentUserErrors[keyof UpdateCurrentUserErrors];

export type UpdateCurrentUserResponses = {
    /**
     * Successful Response
     */
    200: UserRead;
};

export type UpdateCurrentUserResponse = UpdateCurrentUserResponses[keyof UpdateCurrentUserResponses];

export type SendTestAlertData = {
    body: AlertTestCreate;
    path?: never;
    query?: never;
    url: '/users/me/test-alert';
};

export type SendTestAlertErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SendTestAlertError = SendTestAlertErrors[keyof SendTestAlertErrors];

export type SendTestAlertResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SendTestAlertResponse = SendTestAlertResponses[keyof SendTestAlertResponses];

export type ListAddressesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/addresses';
};

export type ListAddressesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAddressesError = ListAddressesErrors[keyof ListAddressesErrors];

export type ListAddressesResponses = {
    /**
     * Response Listaddresses
     *
     * Successful Response
     */
    200: Array<AddressRead>;
};

export type ListAddressesResponse = ListAddressesResponses[keyof ListAddressesResponses];

export type CreateAddressData = {
    body: AddressCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/addresses';
};

export type CreateAddressErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CreateAddressError = CreateAddressErrors[keyof CreateAddressErrors];

export type CreateAddressResponses = {
    /**
     * Successful Response
     */
    201: AddressRead;
};

export type CreateAddressResponse = CreateAddressResponses[keyof CreateAddressResponses];

export type DeleteAddressData = {
    body?: never;
    path: {
        /**
         * Addressid
         */
        addressId: string;
    };
    query?: never;
    url: '/addresses/{addressId}';
};

export type DeleteAddressErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeleteAddressError = DeleteAddressErrors[keyof DeleteAddressErrors];

export type DeleteAddressResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteAddressResponse = DeleteAddressResponses[keyof DeleteAddressResponses];

export type GetAddressData = {
    body?: never;
    path: {
        /**
         * Addressid
         */
        addressId: string;
    };
    query?: never;
    url: '/addresses/{addressId}';
};

export type GetAddressErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAddressError = GetAddressErrors[keyof GetAddressErrors];

export type GetAddressResponses = {
    /**
     * Successful Response
     */
    200: AddressRead;
};

export type GetAddressResponse = GetAddressResponses[keyof GetAddressResponses];

export type UpdateAddressData = {
    body: AddressUpdate;
    path: {
        /**
         * Addressid
         */
        addressId: string;
    };
    query?: never;
    url: '/addresses/{addressId}';
};

export type UpdateAddressErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateAddressError = UpdateAddressErrors[keyof UpdateAddressErrors];

export type UpdateAddressResponses = {
    /**
     * Successful Response
     */
    200: AddressRead;
};

export type UpdateAddressResponse = UpdateAddressResponses[keyof UpdateAddressResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * Successful Response
     */
    200: HealthRead;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type CheckConnectivityData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/connectivity';
};

export type CheckConnectivityErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CheckConnectivityError = CheckConnectivityErrors[keyof CheckConnectivityErrors];

export type CheckConnectivityResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CheckConnectivityResponse = CheckConnectivityResponses[keyof CheckConnectivityResponses];

export type GetZoneSuggestionData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
    };
    url: '/zones/suggestion';
};

export type GetZoneSuggestionErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetZoneSuggestionError = GetZoneSuggestionErrors[keyof GetZoneSuggestionErrors];

export type GetZoneSuggestionResponses = {
    /**
     * Successful Response
     */
    200: ZoneSuggestion;
};

export type GetZoneSuggestionResponse = GetZoneSuggestionResponses[keyof GetZoneSuggestionResponses];

export type GetMyRestaurantData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/users/me/restaurant';
};

export type GetMyRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetMyRestaurantError = GetMyRestaurantErrors[keyof GetMyRestaurantErrors];

export type GetMyRestaurantResponses = {
    /**
     * Successful Response
     */
    200: MyRestaurant;
};

export type GetMyRestaurantResponse = GetMyRestaurantResponses[keyof GetMyRestaurantResponses];

export type WithdrawRestaurantApplicationData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/application';
};

export type WithdrawRestaurantApplicationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type WithdrawRestaurantApplicationError = WithdrawRestaurantApplicationErrors[keyof WithdrawRestaurantApplicationErrors];

export type WithdrawRestaurantApplicationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type WithdrawRestaurantApplicationResponse = WithdrawRestaurantApplicationResponses[keyof WithdrawRestaurantApplicationResponses];

export type ResubmitRestaurantApplicationData = {
    body: RestaurantApplicationWrite;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/application';
};

export type ResubmitRestaurantApplicationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ResubmitRestaurantApplicationError = ResubmitRestaurantApplicationErrors[keyof ResubmitRestaurantApplicationErrors];

export type ResubmitRestaurantApplicationResponses = {
    /**
     * Successful Response
     */
    200: ManagedRestaurant;
};

export type ResubmitRestaurantApplicationResponse = ResubmitRestaurantApplicationResponses[keyof ResubmitRestaurantApplicationResponses];

export type UpdateRestaurantSettingsData = {
    body: RestaurantSettingsUpdate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/settings';
};

export type UpdateRestaurantSettingsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateRestaurantSettingsError = UpdateRestaurantSettingsErrors[keyof UpdateRestaurantSettingsErrors];

export type UpdateRestaurantSettingsResponses = {
    /**
     * Successful Response
     */
    200: ManagedRestaurant;
};

export type UpdateRestaurantSettingsResponse = UpdateRestaurantSettingsResponses[keyof UpdateRestaurantSettingsResponses];

export type ResumeRestaurantData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/pause';
};

export type ResumeRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ResumeRestaurantError = ResumeRestaurantErrors[keyof ResumeRestaurantErrors];

export type ResumeRestaurantResponses = {
    /**
     * Successful Response
     */
    200: ManagedRestaurant;
};

export type ResumeRestaurantResponse = ResumeRestaurantResponses[keyof ResumeRestaurantResponses];

export type PauseRestaurantData = {
    body: RestaurantPause;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/pause';
};

export type PauseRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type PauseRestaurantError = PauseRestaurantErrors[keyof PauseRestaurantErrors];

export type PauseRestaurantResponses = {
    /**
     * Successful Response
     */
    200: ManagedRestaurant;
};

export type PauseRestaurantResponse = PauseRestaurantResponses[keyof PauseRestaurantResponses];

export type GetTeamData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/team';
};

export type GetTeamErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetTeamError = GetTeamErrors[keyof GetTeamErrors];

export type GetTeamResponses = {
    /**
     * Successful Response
     */
    200: Team;
};

export type GetTeamResponse = GetTeamResponses[keyof GetTeamResponses];

export type InviteTeamMemberData = {
    body: InvitationCreate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/invitations';
};

export type InviteTeamMemberErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type InviteTeamMemberError = InviteTeamMemberErrors[keyof InviteTeamMemberErrors];

export type InviteTeamMemberResponses = {
    /**
     * Successful Response
     */
    201: Team;
};

export type InviteTeamMemberResponse = InviteTeamMemberResponses[keyof InviteTeamMemberResponses];

export type CancelInvitationData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Invitationid
         */
        invitationId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/invitations/{invitationId}';
};

export type CancelInvitationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CancelInvitationError = CancelInvitationErrors[keyof CancelInvitationErrors];

export type CancelInvitationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CancelInvitationResponse = CancelInvitationResponses[keyof CancelInvitationResponses];

export type RemoveTeamMemberData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/members/{userId}';
};

export type RemoveTeamMemberErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RemoveTeamMemberError = RemoveTeamMemberErrors[keyof RemoveTeamMemberErrors];

export type RemoveTeamMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RemoveTeamMemberResponse = RemoveTeamMemberResponses[keyof RemoveTeamMemberResponses];

export type UpdateTeamMemberData = {
    body: TeamMemberUpdate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/members/{userId}';
};

export type UpdateTeamMemberErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateTeamMemberError = UpdateTeamMemberErrors[keyof UpdateTeamMemberErrors];

export type UpdateTeamMemberResponses = {
    /**
     * Successful Response
     */
    200: Team;
};

export type UpdateTeamMemberResponse = UpdateTeamMemberResponses[keyof UpdateTeamMemberResponses];

export type AcceptInvitationData = {
    body?: never;
    path: {
        /**
         * Invitationid
         */
        invitationId: string;
    };
    query?: never;
    url: '/invitations/{invitationId}/accept';
};

export type AcceptInvitationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type AcceptInvitationError = AcceptInvitationErrors[keyof AcceptInvitationErrors];

export type AcceptInvitationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type AcceptInvitationResponse = AcceptInvitationResponses[keyof AcceptInvitationResponses];

export type DeclineInvitationData = {
    body?: never;
    path: {
        /**
         * Invitationid
         */
        invitationId: string;
    };
    query?: never;
    url: '/invitations/{invitationId}/decline';
};

export type DeclineInvitationErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeclineInvitationError = DeclineInvitationErrors[keyof DeclineInvitationErrors];

export type DeclineInvitationResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeclineInvitationResponse = DeclineInvitationResponses[keyof DeclineInvitationResponses];

export type GetEditableMenuData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/editor';
};

export type GetEditableMenuErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetEditableMenuError = GetEditableMenuErrors[keyof GetEditableMenuErrors];

export type GetEditableMenuResponses = {
    /**
     * Successful Response
     */
    200: Menu;
};

export type GetEditableMenuResponse = GetEditableMenuResponses[keyof GetEditableMenuResponses];

export type CreateMenuCategoryData = {
    body: MenuCategoryWrite;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/categories';
};

export type CreateMenuCategoryErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CreateMenuCategoryError = CreateMenuCategoryErrors[keyof CreateMenuCategoryErrors];

export type CreateMenuCategoryResponses = {
    /**
     * Successful Response
     */
    201: MenuCategoryRead;
};

export type CreateMenuCategoryResponse = CreateMenuCategoryResponses[keyof CreateMenuCategoryResponses];

export type ReorderMenuCategoriesData = {
    body: MenuSortOrder;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/category-order';
};

export type ReorderMenuCategoriesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ReorderMenuCategoriesError = ReorderMenuCategoriesErrors[keyof ReorderMenuCategoriesErrors];

export type ReorderMenuCategoriesResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReorderMenuCategoriesResponse = ReorderMenuCategoriesResponses[keyof ReorderMenuCategoriesResponses];

export type DeleteMenuCategoryData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Categoryid
         */
        categoryId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}';
};

export type DeleteMenuCategoryErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeleteMenuCategoryError = DeleteMenuCategoryErrors[keyof DeleteMenuCategoryErrors];

export type DeleteMenuCategoryResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteMenuCategoryResponse = DeleteMenuCategoryResponses[keyof DeleteMenuCategoryResponses];

export type RenameMenuCategoryData = {
    body: MenuCategoryWrite;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Categoryid
         */
        categoryId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}';
};

export type RenameMenuCategoryErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RenameMenuCategoryError = RenameMenuCategoryErrors[keyof RenameMenuCategoryErrors];

export type RenameMenuCategoryResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RenameMenuCategoryResponse = RenameMenuCategoryResponses[keyof RenameMenuCategoryResponses];

export type ReorderMenuItemsData = {
    body: MenuSortOrder;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Categoryid
         */
        categoryId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}/item-order';
};

export type ReorderMenuItemsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ReorderMenuItemsError = ReorderMenuItemsErrors[keyof ReorderMenuItemsErrors];

export type ReorderMenuItemsResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReorderMenuItemsResponse = ReorderMenuItemsResponses[keyof ReorderMenuItemsResponses];

export type CreateMenuItemData = {
    body: MenuItemCreate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/items';
};

export type CreateMenuItemErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CreateMenuItemError = CreateMenuItemErrors[keyof CreateMenuItemErrors];

export type CreateMenuItemResponses = {
    /**
     * Successful Response
     */
    201: MenuItemRead;
};

export type CreateMenuItemResponse = CreateMenuItemResponses[keyof CreateMenuItemResponses];

export type DeleteMenuItemData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Itemid
         */
        itemId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/items/{itemId}';
};

export type DeleteMenuItemErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeleteMenuItemError = DeleteMenuItemErrors[keyof DeleteMenuItemErrors];

export type DeleteMenuItemResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteMenuItemResponse = DeleteMenuItemResponses[keyof DeleteMenuItemResponses];

export type UpdateMenuItemData = {
    body: MenuItemUpdate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Itemid
         */
        itemId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/menu/items/{itemId}';
};

export type UpdateMenuItemErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateMenuItemError = UpdateMenuItemErrors[keyof UpdateMenuItemErrors];

export type UpdateMenuItemResponses = {
    /**
     * Successful Response
     */
    200: MenuItemRead;
};

export type UpdateMenuItemResponse = UpdateMenuItemResponses[keyof UpdateMenuItemResponses];

export type UploadPhotoData = {
    body: BodyUploadPhoto;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/photos';
};

export type UploadPhotoErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UploadPhotoError = UploadPhotoErrors[keyof UploadPhotoErrors];

export type UploadPhotoResponses = {
    /**
     * Successful Response
     */
    201: UploadedPhoto;
};

export type UploadPhotoResponse = UploadPhotoResponses[keyof UploadPhotoResponses];

export type ListBoardOrdersData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/orders/active';
};

export type ListBoardOrdersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListBoardOrdersError = ListBoardOrdersErrors[keyof ListBoardOrdersErrors];

export type ListBoardOrdersResponses = {
    /**
     * Successful Response
     */
    200: OrderList;
};

export type ListBoardOrdersResponse = ListBoardOrdersResponses[keyof ListBoardOrdersResponses];

export type ListOrderHistoryData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Date
         */
        date?: string | null;
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/restaurants/{restaurantId}/orders/history';
};

export type ListOrderHistoryErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListOrderHistoryError = ListOrderHistoryErrors[keyof ListOrderHistoryErrors];

export type ListOrderHistoryResponses = {
    /**
     * Successful Response
     */
    200: OrderPage;
};

export type ListOrderHistoryResponse = ListOrderHistoryResponses[keyof ListOrderHistoryResponses];

export type MarkOrdersDisplayedData = {
    body: DisplayedOrders;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/orders/displayed';
};

export type MarkOrdersDisplayedErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type MarkOrdersDisplayedError = MarkOrdersDisplayedErrors[keyof MarkOrdersDisplayedErrors];

export type MarkOrdersDisplayedResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkOrdersDisplayedResponse = MarkOrdersDisplayedResponses[keyof MarkOrdersDisplayedResponses];

export type SetCourierOnlineData = {
    body: Position;
    path?: never;
    query?: never;
    url: '/couriers/me/online';
};

export type SetCourierOnlineErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SetCourierOnlineError = SetCourierOnlineErrors[keyof SetCourierOnlineErrors];

export type SetCourierOnlineResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type SetCourierOnlineResponse = SetCourierOnlineResponses[keyof SetCourierOnlineResponses];

export type SetCourierOfflineData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/couriers/me/offline';
};

export type SetCourierOfflineErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SetCourierOfflineError = SetCourierOfflineErrors[keyof SetCourierOfflineErrors];

export type SetCourierOfflineResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type SetCourierOfflineResponse = SetCourierOfflineResponses[keyof SetCourierOfflineResponses];

export type AcceptJobOfferData = {
    body?: never;
    path: {
        /**
         * Offerid
         */
        offerId: string;
    };
    query?: never;
    url: '/couriers/me/offers/{offerId}/accept';
};

export type AcceptJobOfferErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type AcceptJobOfferError = AcceptJobOfferErrors[keyof AcceptJobOfferErrors];

export type AcceptJobOfferResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type AcceptJobOfferResponse = AcceptJobOfferResponses[keyof AcceptJobOfferResponses];

export type DeclineJobOfferData = {
    body?: never;
    path: {
        /**
         * Offerid
         */
        offerId: string;
    };
    query?: never;
    url: '/couriers/me/offers/{offerId}/decline';
};

export type DeclineJobOfferErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeclineJobOfferError = DeclineJobOfferErrors[keyof DeclineJobOfferErrors];

export type DeclineJobOfferResponses = {
    /**
     * Successful Response
     */
    200: CourierState;
};

export type DeclineJobOfferResponse = DeclineJobOfferResponses[keyof DeclineJobOfferResponses];

export type UpdateOrderStatusData = {
    body: OrderStatusUpdate;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: {
        /**
         * Capacity
         *
         * Defaults to the caller's first of customer, restaurant and driver.
         */
        capacity?: Actor | null;
    };
    url: '/orders/{orderId}/status';
};

export type UpdateOrderStatusErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateOrderStatusError = UpdateOrderStatusErrors[keyof UpdateOrderStatusErrors];

export type UpdateOrderStatusResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type UpdateOrderStatusResponse = UpdateOrderStatusResponses[keyof UpdateOrderStatusResponses];

export type ExtendPrepTimeData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/extend';
};

export type ExtendPrepTimeErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ExtendPrepTimeError = ExtendPrepTimeErrors[keyof ExtendPrepTimeErrors];

export type ExtendPrepTimeResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type ExtendPrepTimeResponse = ExtendPrepTimeResponses[keyof ExtendPrepTimeResponses];

export type UpdateOrderDispatchData = {
    body: OrderDispatchUpdate;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/dispatch';
};

export type UpdateOrderDispatchErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateOrderDispatchError = UpdateOrderDispatchErrors[keyof UpdateOrderDispatchErrors];

export type UpdateOrderDispatchResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type UpdateOrderDispatchResponse = UpdateOrderDispatchResponses[keyof UpdateOrderDispatchResponses];

export type WaitForCourierData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/wait-for-courier';
};

export type WaitForCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type WaitForCourierError = WaitForCourierErrors[keyof WaitForCourierErrors];

export type WaitForCourierResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type WaitForCourierResponse = WaitForCourierResponses[keyof WaitForCourierResponses];

export type ReplaceCourierData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/replace-courier';
};

export type ReplaceCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ReplaceCourierError = ReplaceCourierErrors[keyof ReplaceCourierErrors];

export type ReplaceCourierResponses = {
    /**
     * Successful Response
     */
    200: OrderRead;
};

export type ReplaceCourierResponse = ReplaceCourierResponses[keyof ReplaceCourierResponses];

export type ReleaseJobData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/orders/{orderId}/release';
};

export type ReleaseJobErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ReleaseJobError = ReleaseJobErrors[keyof ReleaseJobErrors];

export type ReleaseJobResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReleaseJobResponse = ReleaseJobResponses[keyof ReleaseJobResponses];

export type GetEarningsData = {
    body?: never;
    path?: never;
    query?: {
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/couriers/me/earnings';
};

export type GetEarningsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetEarningsError = GetEarningsErrors[keyof GetEarningsErrors];

export type GetEarningsResponses = {
    /**
     * Successful Response
     */
    200: EarningsRead;
};

export type GetEarningsResponse = GetEarningsResponses[keyof GetEarningsResponses];

export type ListCourierJobsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/couriers/me/jobs';
};

export type ListCourierJobsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListCourierJobsError = ListCourierJobsErrors[keyof ListCourierJobsErrors];

export type ListCourierJobsResponses = {
    /**
     * Successful Response
     */
    200: JobPage;
};

export type ListCourierJobsResponse = ListCourierJobsResponses[keyof ListCourierJobsResponses];

export type ListCourierStatementsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/couriers/me/statements';
};

export type ListCourierStatementsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListCourierStatementsError = ListCourierStatementsErrors[keyof ListCourierStatementsErrors];

export type ListCourierStatementsResponses = {
    /**
     * Successful Response
     */
    200: StatementPage;
};

export type ListCourierStatementsResponse = ListCourierStatementsResponses[keyof ListCourierStatementsResponses];

export type GetCourierStatementData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/couriers/me/statements/{restaurantId}';
};

export type GetCourierStatementErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetCourierStatementError = GetCourierStatementErrors[keyof GetCourierStatementErrors];

export type GetCourierStatementResponses = {
    /**
     * Successful Response
     */
    200: StatementRead;
};

export type GetCourierStatementResponse = GetCourierStatementResponses[keyof GetCourierStatementResponses];

export type ListCourierPaymentsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/couriers/me/statements/{restaurantId}/payments';
};

export type ListCourierPaymentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListCourierPaymentsError = ListCourierPaymentsErrors[keyof ListCourierPaymentsErrors];

export type ListCourierPaymentsResponses = {
    /**
     * Successful Response
     */
    200: PaymentPage;
};

export type ListCourierPaymentsResponse = ListCourierPaymentsResponses[keyof ListCourierPaymentsResponses];

export type RecordRefundData = {
    body: PaymentCreate;
    headers: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key': string;
    };
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/couriers/me/statements/{restaurantId}/refunds';
};

export type RecordRefundErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RecordRefundError = RecordRefundErrors[keyof RecordRefundErrors];

export type RecordRefundResponses = {
    /**
     * Successful Response
     */
    201: PaymentRead;
};

export type RecordRefundResponse = RecordRefundResponses[keyof RecordRefundResponses];

export type GetTakingsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/restaurants/{restaurantId}/takings';
};

export type GetTakingsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetTakingsError = GetTakingsErrors[keyof GetTakingsErrors];

export type GetTakingsResponses = {
    /**
     * Successful Response
     */
    200: TakingsRead;
};

export type GetTakingsResponse = GetTakingsResponses[keyof GetTakingsResponses];

export type ListRestaurantStatementsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/restaurants/{restaurantId}/statements';
};

export type ListRestaurantStatementsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListRestaurantStatementsError = ListRestaurantStatementsErrors[keyof ListRestaurantStatementsErrors];

export type ListRestaurantStatementsResponses = {
    /**
     * Successful Response
     */
    200: StatementPage;
};

export type ListRestaurantStatementsResponse = ListRestaurantStatementsResponses[keyof ListRestaurantStatementsResponses];

export type GetRestaurantStatementData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Courierid
         */
        courierId: string;
    };
    query?: {
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/restaurants/{restaurantId}/statements/{courierId}';
};

export type GetRestaurantStatementErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetRestaurantStatementError = GetRestaurantStatementErrors[keyof GetRestaurantStatementErrors];

export type GetRestaurantStatementResponses = {
    /**
     * Successful Response
     */
    200: StatementRead;
};

export type GetRestaurantStatementResponse = GetRestaurantStatementResponses[keyof GetRestaurantStatementResponses];

export type ListRestaurantPaymentsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Courierid
         */
        courierId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/restaurants/{restaurantId}/statements/{courierId}/payments';
};

export type ListRestaurantPaymentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListRestaurantPaymentsError = ListRestaurantPaymentsErrors[keyof ListRestaurantPaymentsErrors];

export type ListRestaurantPaymentsResponses = {
    /**
     * Successful Response
     */
    200: PaymentPage;
};

export type ListRestaurantPaymentsResponse = ListRestaurantPaymentsResponses[keyof ListRestaurantPaymentsResponses];

export type RecordPaymentData = {
    body: PaymentCreate;
    headers: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key': string;
    };
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
        /**
         * Courierid
         */
        courierId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/statements/{courierId}/payments';
};

export type RecordPaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RecordPaymentError = RecordPaymentErrors[keyof RecordPaymentErrors];

export type RecordPaymentResponses = {
    /**
     * Successful Response
     */
    201: PaymentRead;
};

export type RecordPaymentResponse = RecordPaymentResponses[keyof RecordPaymentResponses];

export type ListCounterPaymentsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/counter-payments';
};

export type ListCounterPaymentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListCounterPaymentsError = ListCounterPaymentsErrors[keyof ListCounterPaymentsErrors];

export type ListCounterPaymentsResponses = {
    /**
     * Successful Response
     */
    200: CounterPaymentList;
};

export type ListCounterPaymentsResponse = ListCounterPaymentsResponses[keyof ListCounterPaymentsResponses];

export type RecordCounterPaymentData = {
    body: CounterPaymentCreate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/restaurants/{restaurantId}/counter-payments';
};

export type RecordCounterPaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RecordCounterPaymentError = RecordCounterPaymentErrors[keyof RecordCounterPaymentErrors];

export type RecordCounterPaymentResponses = {
    /**
     * Successful Response
     */
    201: PaymentRead;
};

export type RecordCounterPaymentResponse = RecordCounterPaymentResponses[keyof RecordCounterPaymentResponses];

export type GetAdminOverviewData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/admin/overview';
};

export type GetAdminOverviewErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAdminOverviewError = GetAdminOverviewErrors[keyof GetAdminOverviewErrors];

export type GetAdminOverviewResponses = {
    /**
     * Successful Response
     */
    200: AdminOverview;
};

export type GetAdminOverviewResponse = GetAdminOverviewResponses[keyof GetAdminOverviewResponses];

export type SearchAccountsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Query
         */
        query: string;
    };
    url: '/admin/search';
};

export type SearchAccountsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SearchAccountsError = SearchAccountsErrors[keyof SearchAccountsErrors];

export type SearchAccountsResponses = {
    /**
     * Successful Response
     */
    200: AdminSearchResult;
};

export type SearchAccountsResponse = SearchAccountsResponses[keyof SearchAccountsResponses];

export type ListAttentionOrdersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/attention-orders';
};

export type ListAttentionOrdersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAttentionOrdersError = ListAttentionOrdersErrors[keyof ListAttentionOrdersErrors];

export type ListAttentionOrdersResponses = {
    /**
     * Successful Response
     */
    200: AdminOrderPage;
};

export type ListAttentionOrdersResponse = ListAttentionOrdersResponses[keyof ListAttentionOrdersResponses];

export type GetAdminOrderData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/admin/orders/{orderId}';
};

export type GetAdminOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAdminOrderError = GetAdminOrderErrors[keyof GetAdminOrderErrors];

export type GetAdminOrderResponses = {
    /**
     * Successful Response
     */
    200: AdminOrderRead;
};

export type GetAdminOrderResponse = GetAdminOrderResponses[keyof GetAdminOrderResponses];

export type CancelAdminOrderData = {
    body: AdminReason;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/admin/orders/{orderId}/cancel';
};

export type CancelAdminOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CancelAdminOrderError = CancelAdminOrderErrors[keyof CancelAdminOrderErrors];

export type CancelAdminOrderResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type CancelAdminOrderResponse = CancelAdminOrderResponses[keyof CancelAdminOrderResponses];

export type ConfirmAdminDeliveryData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/admin/orders/{orderId}/confirm-delivery';
};

export type ConfirmAdminDeliveryErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ConfirmAdminDeliveryError = ConfirmAdminDeliveryErrors[keyof ConfirmAdminDeliveryErrors];

export type ConfirmAdminDeliveryResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ConfirmAdminDeliveryResponse = ConfirmAdminDeliveryResponses[keyof ConfirmAdminDeliveryResponses];

export type ReassignAdminOrderData = {
    body?: never;
    path: {
        /**
         * Orderid
         */
        orderId: string;
    };
    query?: never;
    url: '/admin/orders/{orderId}/reassign';
};

export type ReassignAdminOrderErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ReassignAdminOrderError = ReassignAdminOrderErrors[keyof ReassignAdminOrderErrors];

export type ReassignAdminOrderResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReassignAdminOrderResponse = ReassignAdminOrderResponses[keyof ReassignAdminOrderResponses];

export type ListCourierApplicationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/applications/couriers';
};

export type ListCourierApplicationsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListCourierApplicationsError = ListCourierApplicationsErrors[keyof ListCourierApplicationsErrors];

export type ListCourierApplicationsResponses = {
    /**
     * Successful Response
     */
    200: AdminCourierPage;
};

export type ListCourierApplicationsResponse = ListCourierApplicationsResponses[keyof ListCourierApplicationsResponses];

export type ApproveCourierData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/couriers/{userId}/approve';
};

export type ApproveCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ApproveCourierError = ApproveCourierErrors[keyof ApproveCourierErrors];

export type ApproveCourierResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ApproveCourierResponse = ApproveCourierResponses[keyof ApproveCourierResponses];

export type RejectCourierData = {
    body: AdminReason;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/couriers/{userId}/reject';
};

export type RejectCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RejectCourierError = RejectCourierErrors[keyof RejectCourierErrors];

export type RejectCourierResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RejectCourierResponse = RejectCourierResponses[keyof RejectCourierResponses];

export type SuspendCourierData = {
    body: AdminReason;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/couriers/{userId}/suspend';
};

export type SuspendCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SuspendCourierError = SuspendCourierErrors[keyof SuspendCourierErrors];

export type SuspendCourierResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SuspendCourierResponse = SuspendCourierResponses[keyof SuspendCourierResponses];

export type RestoreCourierData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/couriers/{userId}/restore';
};

export type RestoreCourierErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RestoreCourierError = RestoreCourierErrors[keyof RestoreCourierErrors];

export type RestoreCourierResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RestoreCourierResponse = RestoreCourierResponses[keyof RestoreCourierResponses];

export type GetAdminUserData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/users/{userId}';
};

export type GetAdminUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAdminUserError = GetAdminUserErrors[keyof GetAdminUserErrors];

export type GetAdminUserResponses = {
    /**
     * Successful Response
     */
    200: AdminUserRead;
};

export type GetAdminUserResponse = GetAdminUserResponses[keyof GetAdminUserResponses];

export type BanUserData = {
    body: AdminReason;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/users/{userId}/ban';
};

export type BanUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type BanUserError = BanUserErrors[keyof BanUserErrors];

export type BanUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type BanUserResponse = BanUserResponses[keyof BanUserResponses];

export type UnbanUserData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: never;
    url: '/admin/users/{userId}/unban';
};

export type UnbanUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UnbanUserError = UnbanUserErrors[keyof UnbanUserErrors];

export type UnbanUserResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UnbanUserResponse = UnbanUserResponses[keyof UnbanUserResponses];

export type ListRestaurantApplicationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/applications/restaurants';
};

export type ListRestaurantApplicationsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListRestaurantApplicationsError = ListRestaurantApplicationsErrors[keyof ListRestaurantApplicationsErrors];

export type ListRestaurantApplicationsResponses = {
    /**
     * Successful Response
     */
    200: AdminRestaurantPage;
};

export type ListRestaurantApplicationsResponse = ListRestaurantApplicationsResponses[keyof ListRestaurantApplicationsResponses];

export type ListZoneRestaurantsData = {
    body?: never;
    path: {
        /**
         * Zoneid
         */
        zoneId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/zones/{zoneId}/restaurants';
};

export type ListZoneRestaurantsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListZoneRestaurantsError = ListZoneRestaurantsErrors[keyof ListZoneRestaurantsErrors];

export type ListZoneRestaurantsResponses = {
    /**
     * Successful Response
     */
    200: AdminRestaurantPage;
};

export type ListZoneRestaurantsResponse = ListZoneRestaurantsResponses[keyof ListZoneRestaurantsResponses];

export type GetAdminRestaurantData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}';
};

export type GetAdminRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAdminRestaurantError = GetAdminRestaurantErrors[keyof GetAdminRestaurantErrors];

export type GetAdminRestaurantResponses = {
    /**
     * Successful Response
     */
    200: AdminRestaurantRead;
};

export type GetAdminRestaurantResponse = GetAdminRestaurantResponses[keyof GetAdminRestaurantResponses];

export type ApproveRestaurantData = {
    body: ZoneAssignment;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/approve';
};

export type ApproveRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ApproveRestaurantError = ApproveRestaurantErrors[keyof ApproveRestaurantErrors];

export type ApproveRestaurantResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ApproveRestaurantResponse = ApproveRestaurantResponses[keyof ApproveRestaurantResponses];

export type RejectRestaurantData = {
    body: AdminReason;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/reject';
};

export type RejectRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RejectRestaurantError = RejectRestaurantErrors[keyof RejectRestaurantErrors];

export type RejectRestaurantResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RejectRestaurantResponse = RejectRestaurantResponses[keyof RejectRestaurantResponses];

export type SuspendRestaurantData = {
    body: AdminReason;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/suspend';
};

export type SuspendRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type SuspendRestaurantError = SuspendRestaurantErrors[keyof SuspendRestaurantErrors];

export type SuspendRestaurantResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type SuspendRestaurantResponse = SuspendRestaurantResponses[keyof SuspendRestaurantResponses];

export type RestoreRestaurantData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/restore';
};

export type RestoreRestaurantErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type RestoreRestaurantError = RestoreRestaurantErrors[keyof RestoreRestaurantErrors];

export type RestoreRestaurantResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RestoreRestaurantResponse = RestoreRestaurantResponses[keyof RestoreRestaurantResponses];

export type MoveRestaurantPinData = {
    body: PinUpdate;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/pin';
};

export type MoveRestaurantPinErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type MoveRestaurantPinError = MoveRestaurantPinErrors[keyof MoveRestaurantPinErrors];

export type MoveRestaurantPinResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MoveRestaurantPinResponse = MoveRestaurantPinResponses[keyof MoveRestaurantPinResponses];

export type ChangeRestaurantZoneData = {
    body: ZoneAssignment;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: never;
    url: '/admin/restaurants/{restaurantId}/zone';
};

export type ChangeRestaurantZoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ChangeRestaurantZoneError = ChangeRestaurantZoneErrors[keyof ChangeRestaurantZoneErrors];

export type ChangeRestaurantZoneResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ChangeRestaurantZoneResponse = ChangeRestaurantZoneResponses[keyof ChangeRestaurantZoneResponses];

export type ListAdminZonesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/admin/zones';
};

export type ListAdminZonesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAdminZonesError = ListAdminZonesErrors[keyof ListAdminZonesErrors];

export type ListAdminZonesResponses = {
    /**
     * Successful Response
     */
    200: AdminZoneList;
};

export type ListAdminZonesResponse = ListAdminZonesResponses[keyof ListAdminZonesResponses];

export type CreateZoneData = {
    body: ZoneWrite;
    path?: never;
    query?: never;
    url: '/admin/zones';
};

export type CreateZoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type CreateZoneError = CreateZoneErrors[keyof CreateZoneErrors];

export type CreateZoneResponses = {
    /**
     * Successful Response
     */
    201: AdminZoneRead;
};

export type CreateZoneResponse = CreateZoneResponses[keyof CreateZoneResponses];

export type DeleteZoneData = {
    body?: never;
    path: {
        /**
         * Zoneid
         */
        zoneId: string;
    };
    query?: never;
    url: '/admin/zones/{zoneId}';
};

export type DeleteZoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type DeleteZoneError = DeleteZoneErrors[keyof DeleteZoneErrors];

export type DeleteZoneResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteZoneResponse = DeleteZoneResponses[keyof DeleteZoneResponses];

export type UpdateZoneData = {
    body: ZoneWrite;
    path: {
        /**
         * Zoneid
         */
        zoneId: string;
    };
    query?: never;
    url: '/admin/zones/{zoneId}';
};

export type UpdateZoneErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type UpdateZoneError = UpdateZoneErrors[keyof UpdateZoneErrors];

export type UpdateZoneResponses = {
    /**
     * Successful Response
     */
    200: AdminZoneRead;
};

export type UpdateZoneResponse = UpdateZoneResponses[keyof UpdateZoneResponses];

export type ListAdminCourierStatementsData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/admin/couriers/{userId}/statements';
};

export type ListAdminCourierStatementsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAdminCourierStatementsError = ListAdminCourierStatementsErrors[keyof ListAdminCourierStatementsErrors];

export type ListAdminCourierStatementsResponses = {
    /**
     * Successful Response
     */
    200: StatementPage;
};

export type ListAdminCourierStatementsResponse = ListAdminCourierStatementsResponses[keyof ListAdminCourierStatementsResponses];

export type ListAdminRestaurantStatementsData = {
    body?: never;
    path: {
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/admin/restaurants/{restaurantId}/statements';
};

export type ListAdminRestaurantStatementsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAdminRestaurantStatementsError = ListAdminRestaurantStatementsErrors[keyof ListAdminRestaurantStatementsErrors];

export type ListAdminRestaurantStatementsResponses = {
    /**
     * Successful Response
     */
    200: StatementPage;
};

export type ListAdminRestaurantStatementsResponse = ListAdminRestaurantStatementsResponses[keyof ListAdminRestaurantStatementsResponses];

export type GetAdminStatementData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        period?: PeriodUnit;
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/admin/couriers/{userId}/statements/{restaurantId}';
};

export type GetAdminStatementErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type GetAdminStatementError = GetAdminStatementErrors[keyof GetAdminStatementErrors];

export type GetAdminStatementResponses = {
    /**
     * Successful Response
     */
    200: StatementRead;
};

export type GetAdminStatementResponse = GetAdminStatementResponses[keyof GetAdminStatementResponses];

export type ListAdminPaymentsData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Restaurantid
         */
        restaurantId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/couriers/{userId}/statements/{restaurantId}/payments';
};

export type ListAdminPaymentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAdminPaymentsError = ListAdminPaymentsErrors[keyof ListAdminPaymentsErrors];

export type ListAdminPaymentsResponses = {
    /**
     * Successful Response
     */
    200: PaymentPage;
};

export type ListAdminPaymentsResponse = ListAdminPaymentsResponses[keyof ListAdminPaymentsResponses];

export type AdjustCashBalanceData = {
    body: AdjustmentCreate;
    headers: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/admin/cash-adjustments';
};

export type AdjustCashBalanceErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type AdjustCashBalanceError = AdjustCashBalanceErrors[keyof AdjustCashBalanceErrors];

export type AdjustCashBalanceResponses = {
    /**
     * Successful Response
     */
    201: PaymentRead;
};

export type AdjustCashBalanceResponse = AdjustCashBalanceResponses[keyof AdjustCashBalanceResponses];

export type ListAuditEntriesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
    };
    url: '/admin/audit-log';
};

export type ListAuditEntriesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
    /**
     * Server Error
     */
    '5XX': ErrorBody;
};

export type ListAuditEntriesError = ListAuditEntriesErrors[keyof ListAuditEntriesErrors];

export type ListAuditEntriesResponses = {
    /**
     * Successful Response
     */
    200: AuditEntryPage;
};

export type ListAuditEntriesResponse = ListAuditEntriesResponses[keyof ListAuditEntriesResponses];
