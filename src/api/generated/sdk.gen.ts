// @ts-nocheck
// Generated from server/openapi.json by `npm run api:generate`.

import { type Client, type ClientMeta, formDataBodySerializer, type Options as Options2, type RequestResult, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptInvitationData, AcceptInvitationErrors, AcceptInvitationResponses, AcceptJobOfferData, AcceptJobOfferErrors, AcceptJobOfferResponses, AdjustCashBalanceData, AdjustCashBalanceErrors, AdjustCashBalanceResponses, ApproveCourierData, ApproveCourierErrors, ApproveCourierResponses, ApproveRestaurantData, ApproveRestaurantErrors, ApproveRestaurantResponses, BanUserData, BanUserErrors, BanUserResponses, CancelAdminOrderData, CancelAdminOrderErrors, CancelAdminOrderResponses, CancelInvitationData, CancelInvitationErrors, CancelInvitationResponses, ChangeRestaurantZoneData, ChangeRestaurantZoneErrors, ChangeRestaurantZoneResponses, CheckConnectivityData, CheckConnectivityErrors, CheckConnectivityResponses, ConfirmAdminDeliveryData, ConfirmAdminDeliveryErrors, ConfirmAdminDeliveryResponses, CreateAddressData, CreateAddressErrors, CreateAddressResponses, CreateMenuCategoryData, CreateMenuCategoryErrors, CreateMenuCategoryResponses, CreateMenuItemData, CreateMenuItemErrors, CreateMenuItemResponses, CreateOrderData, CreateOrderErrors, CreateOrderResponses, CreateZoneData, CreateZoneErrors, CreateZoneResponses, DeclineInvitationData, DeclineInvitationErrors, DeclineInvitationResponses, DeclineJobOfferData, DeclineJobOfferErrors, DeclineJobOfferResponses, DeleteAddressData, DeleteAddressErrors, DeleteAddressResponses, DeleteCurrentUserData, DeleteCurrentUserErrors, DeleteCurrentUserResponses, DeleteMenuCategoryData, DeleteMenuCategoryErrors, DeleteMenuCategoryResponses, DeleteMenuItemData, DeleteMenuItemErrors, DeleteMenuItemResponses, DeleteZoneData, DeleteZoneErrors, DeleteZoneResponses, ExtendPrepTimeData, ExtendPrepTimeErrors, ExtendPrepTimeResponses, GetAddressData, GetAddressErrors, GetAddressResponses, GetAdminOrderData, GetAdminOrderErrors, GetAdminOrderResponses, GetAdminOverviewData, GetAdminOverviewErrors, GetAdminOverviewResponses, GetAdminRestaurantData, GetAdminRestaurantErrors, GetAdminRestaurantResponses, GetAdminStatementData, GetAdminStatementErrors, GetAdminStatementResponses, GetAdminUserData, GetAdminUserErrors, GetAdminUserResponses, GetCourierStateData, GetCourierStateErrors, GetCourierStatementData, GetCourierStatementErrors, GetCourierStatementResponses, GetCourierStateResponses, GetCurrentUserData, GetCurrentUserErrors, GetCurrentUserResponses, GetEarningsData, GetEarningsErrors, GetEarningsResponses, GetEditableMenuData, GetEditableMenuErrors, GetEditableMenuResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetMenuData, GetMenuErrors, GetMenuResponses, GetMyRestaurantData, GetMyRestaurantErrors, GetMyRestaurantResponses, GetOrderData, GetOrderErrors, GetOrderResponses, GetRestaurantData, GetRestaurantErrors, GetRestaurantResponses, GetRestaurantStatementData, GetRestaurantStatementErrors, GetRestaurantStatementResponses, GetTakingsData, GetTakingsErrors, GetTakingsResponses, GetTeamData, GetTeamErrors, GetTeamResponses, GetZoneSuggestionData, GetZoneSuggestionErrors, GetZoneSuggestionResponses, InviteTeamMemberData, InviteTeamMemberErrors, InviteTeamMemberResponses, ListActiveDeliveriesData, ListActiveDeliveriesErrors, ListActiveDeliveriesResponses, ListAddressesData, ListAddressesErrors, ListAddressesResponses, ListAdminCourierStatementsData, ListAdminCourierStatementsErrors, ListAdminCourierStatementsResponses, ListAdminPaymentsData, ListAdminPaymentsErrors, ListAdminPaymentsResponses, ListAdminRestaurantStatementsData, ListAdminRestaurantStatementsErrors, ListAdminRestaurantStatementsResponses, ListAdminZonesData, ListAdminZonesErrors, ListAdminZonesResponses, ListAttentionOrdersData, ListAttentionOrdersErrors, ListAttentionOrdersResponses, ListAuditEntriesData, ListAuditEntriesErrors, ListAuditEntriesResponses, ListBoardOrdersData, ListBoardOrdersErrors, ListBoardOrdersResponses, ListCounterPaymentsData, ListCounterPaymentsErrors, ListCounterPaymentsResponses, ListCourierApplicationsData, ListCourierApplicationsErrors, ListCourierApplicationsResponses, ListCourierJobsData, ListCourierJobsErrors, ListCourierJobsResponses, ListCourierPaymentsData, ListCourierPaymentsErrors, ListCourierPaymentsResponses, ListCourierStatementsData, ListCourierStatementsErrors, ListCourierStatementsResponses, ListOrderHistoryData, ListOrderHistoryErrors, ListOrderHistoryResponses, ListOrdersData, ListOrdersErrors, ListOrdersResponses, ListRestaurantApplicationsData, ListRestaurantApplicationsErrors, ListRestaurantApplicationsResponses, ListRestaurantPaymentsData, ListRestaurantPaymentsErrors, ListRestaurantPaymentsResponses, ListRestaurantsData, ListRestaurantsErrors, ListRestaurantsResponses, ListRestaurantStatementsData, ListRestaurantStatementsErrors, ListRestaurantStatementsResponses, ListZoneRestaurantsData, ListZoneRestaurantsErrors, ListZoneRestaurantsResponses, LookUpOrderData, LookUpOrderErrors, LookUpOrderResponses, MarkOrdersDisplayedData, MarkOrdersDisplayedErrors, MarkOrdersDisplayedResponses, MoveRestaurantPinData, MoveRestaurantPinErrors, MoveRestaurantPinResponses, PauseRestaurantData, PauseRestaurantErrors, PauseRestaurantResponses, ReassignAdminOrderData, ReassignAdminOrderErrors, ReassignAdminOrderResponses, RecordCounterPaymentData, RecordCounterPaymentErrors, RecordCounterPaymentResponses, RecordPaymentData, RecordPaymentErrors, RecordPaymentResponses, RecordRefundData, RecordRefundErrors, RecordRefundResponses, RejectCourierData, RejectCourierErrors, RejectCourierResponses, RejectRestaurantData, RejectRestaurantErrors, RejectRestaurantResponses, ReleaseJobData, ReleaseJobErrors, ReleaseJobResponses, RemoveTeamMemberData, RemoveTeamMemberErrors, RemoveTeamMemberResponses, RenameMenuCategoryData, RenameMenuCategoryErrors, RenameMenuCategoryResponses, ReorderMenuCategoriesData, ReorderMenuCategoriesErrors, ReorderMenuCategoriesResponses, ReorderMenuItemsData, ReorderMenuItemsErrors, ReorderMenuItemsResponses, ReplaceCourierData, ReplaceCourierErrors, ReplaceCourierResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, RestoreCourierData, RestoreCourierErrors, RestoreCourierResponses, RestoreRestaurantData, RestoreRestaurantErrors, RestoreRestaurantResponses, ResubmitRestaurantApplicationData, ResubmitRestaurantApplicationErrors, ResubmitRestaurantApplicationResponses, ResumeRestaurantData, ResumeRestaurantErrors, ResumeRestaurantResponses, SearchAccountsData, SearchAccountsErrors, SearchAccountsResponses, SendTestAlertData, SendTestAlertErrors, SendTestAlertResponses, SetCourierOfflineData, SetCourierOfflineErrors, SetCourierOfflineResponses, SetCourierOnlineData, SetCourierOnlineErrors, SetCourierOnlineResponses, SignOutUserData, SignOutUserErrors, SignOutUserResponses, SubmitCourierApplicationData, SubmitCourierApplicationErrors, SubmitCourierApplicationResponses, SubmitRestaurantApplicationData, SubmitRestaurantApplicationErrors, SubmitRestaurantApplicationResponses, SuspendCourierData, SuspendCourierErrors, SuspendCourierResponses, SuspendRestaurantData, SuspendRestaurantErrors, SuspendRestaurantResponses, UnbanUserData, UnbanUserErrors, UnbanUserResponses, UpdateAddressData, UpdateAddressErrors, UpdateAddressResponses, UpdateCourierPositionData, UpdateCourierPositionErrors, UpdateCourierPositionResponses, UpdateCurrentUserData, UpdateCurrentUserErrors, UpdateCurrentUserResponses, UpdateMenuItemData, UpdateMenuItemErrors, UpdateMenuItemResponses, UpdateOrderDispatchData, UpdateOrderDispatchErrors, UpdateOrderDispatchResponses, UpdateOrderStatusData, UpdateOrderStatusErrors, UpdateOrderStatusResponses, UpdateRestaurantSettingsData, UpdateRestaurantSettingsErrors, UpdateRestaurantSettingsResponses, UpdateTeamMemberData, UpdateTeamMemberErrors, UpdateTeamMemberResponses, UpdateZoneData, UpdateZoneErrors, UpdateZoneResponses, UploadPhotoData, UploadPhotoErrors, UploadPhotoResponses, UploadPingsData, UploadPingsErrors, UploadPingsResponses, VerifySignInCodeData, VerifySignInCodeErrors, VerifySignInCodeResponses, WaitForCourierData, WaitForCourierErrors, WaitForCourierResponses, WithdrawRestaurantApplicationData, WithdrawRestaurantApplicationErrors, WithdrawRestaurantApplicationResponses } from './types.gen';
import { zAcceptInvitationResponse, zAcceptJobOfferResponse, zAdjustCashBalanceResponse, zApproveCourierResponse, zApproveRestaurantResponse, zBanUserResponse, zCancelAdminOrderResponse, zCancelInvitationResponse, zChangeRestaurantZoneResponse, zCheckConnectivityResponse, zConfirmAdminDeliveryResponse, zCreateAddressResponse, zCreateMenuCategoryResponse, zCreateMenuItemResponse, zCreateOrderResponse, zCreateZoneResponse, zDeclineInvitationResponse, zDeclineJobOfferResponse, zDeleteAddressResponse, zDeleteCurrentUserResponse, zDeleteMenuCategoryResponse, zDeleteMenuItemResponse, zDeleteZoneResponse, zExtendPrepTimeResponse, zGetAddressResponse, zGetAdminOrderResponse, zGetAdminOverviewResponse, zGetAdminRestaurantResponse, zGetAdminStatementResponse, zGetAdminUserResponse, zGetCourierStatementResponse, zGetCourierStateResponse, zGetCurrentUserResponse, zGetEarningsResponse, zGetEditableMenuResponse, zGetHealthResponse, zGetMenuResponse, zGetMyRestaurantResponse, zGetOrderResponse, zGetRestaurantResponse, zGetRestaurantStatementResponse, zGetTakingsResponse, zGetTeamResponse, zGetZoneSuggestionResponse, zInviteTeamMemberResponse, zListActiveDeliveriesResponse, zListAddressesResponse, zListAdminCourierStatementsResponse, zListAdminPaymentsResponse, zListAdminRestaurantStatementsResponse, zListAdminZonesResponse, zListAttentionOrdersResponse, zListAuditEntriesResponse, zListBoardOrdersResponse, zListCounterPaymentsResponse, zListCourierApplicationsResponse, zListCourierJobsResponse, zListCourierPaymentsResponse, zListCourierStatementsResponse, zListOrderHistoryResponse, zListOrdersResponse, zListRestaurantApplicationsResponse, zListRestaurantPaymentsResponse, zListRestaurantsResponse, zListRestaurantStatementsResponse, zListZoneRestaurantsResponse, zLookUpOrderResponse, zMarkOrdersDisplayedResponse, zMoveRestaurantPinResponse, zPauseRestaurantResponse, zReassignAdminOrderResponse, zRecordCounterPaymentResponse, zRecordPaymentResponse, zRecordRefundResponse, zRejectCourierResponse, zRejectRestaurantResponse, zReleaseJobResponse, zRemoveTeamMemberResponse, zRenameMenuCategoryResponse, zReorderMenuCategoriesResponse, zReorderMenuItemsResponse, zReplaceCourierResponse, zRequestSignInCodeResponse, zRestoreCourierResponse, zRestoreRestaurantResponse, zResubmitRestaurantApplicationResponse, zResumeRestaurantResponse, zSearchAccountsResponse, zSendTestAlertResponse, zSetCourierOfflineResponse, zSetCourierOnlineResponse, zSignOutUserResponse, zSubmitCourierApplicationResponse, zSubmitRestaurantApplicationResponse, zSuspendCourierResponse, zSuspendRestaurantResponse, zUnbanUserResponse, zUpdateAddressResponse, zUpdateCourierPositionResponse, zUpdateCurrentUserResponse, zUpdateMenuItemResponse, zUpdateOrderDispatchResponse, zUpdateOrderStatusResponse, zUpdateRestaurantSettingsResponse, zUpdateTeamMemberResponse, zUpdateZoneResponse, zUploadPhotoResponse, zUploadPingsResponse, zVerifySignInCodeResponse, zWaitForCourierResponse, zWithdrawRestaurantApplicationResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: keyof ClientMeta extends never ? Record<string, unknown> : ClientMeta;
};

/**
 * List Restaurants
 */
export const listRestaurants = <ThrowOnError extends boolean = true>(options: Options<ListRestaurantsData, ThrowOnError>): RequestResult<ListRestaurantsResponses, ListRestaurantsErrors, ThrowOnError> => (options.client ?? client).get<ListRestaurantsResponses, ListRestaurantsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRestaurantsResponse.parseAsync(data),
    url: '/restaurants',
    ...options
});

/**
 * Submit Restaurant Application
 */
export const submitRestaurantApplication = <ThrowOnError extends boolean = true>(options: Options<SubmitRestaurantApplicationData, ThrowOnError>): RequestResult<SubmitRestaurantApplicationResponses, SubmitRestaurantApplicationErrors, ThrowOnError> => (options.client ?? client).post<SubmitRestaurantApplicationResponses, SubmitRestaurantApplicationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSubmitRestaurantApplicationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Restaurant
 */
export const getRestaurant = <ThrowOnError extends boolean = true>(options: Options<GetRestaurantData, ThrowOnError>): RequestResult<GetRestaurantResponses, GetRestaurantErrors, ThrowOnError> => (options.client ?? client).get<GetRestaurantResponses, GetRestaurantErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRestaurantResponse.parseAsync(data),
    url: '/restaurants/{restaurantId}',
    ...options
});

/**
 * Get Menu
 */
export const getMenu = <ThrowOnError extends boolean = true>(options: Options<GetMenuData, ThrowOnError>): RequestResult<GetMenuResponses, GetMenuErrors, ThrowOnError> => (options.client ?? client).get<GetMenuResponses, GetMenuErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetMenuResponse.parseAsync(data),
    url: '/restaurants/{restaurantId}/menu',
    ...options
});

/**
 * Get Courier State
 */
export const getCourierState = <ThrowOnError extends boolean = true>(options?: Options<GetCourierStateData, ThrowOnError>): RequestResult<GetCourierStateResponses, GetCourierStateErrors, ThrowOnError> => (options?.client ?? client).get<GetCourierStateResponses, GetCourierStateErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCourierStateResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me',
    ...options
});

/**
 * Submit Courier Application
 */
export const submitCourierApplication = <ThrowOnError extends boolean = true>(options: Options<SubmitCourierApplicationData, ThrowOnError>): RequestResult<SubmitCourierApplicationResponses, SubmitCourierApplicationErrors, ThrowOnError> => (options.client ?? client).put<SubmitCourierApplicationResponses, SubmitCourierApplicationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSubmitCourierApplicationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/application',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Update Courier Position
 */
export const updateCourierPosition = <ThrowOnError extends boolean = true>(options: Options<UpdateCourierPositionData, ThrowOnError>): RequestResult<UpdateCourierPositionResponses, UpdateCourierPositionErrors, ThrowOnError> => (options.client ?? client).put<UpdateCourierPositionResponses, UpdateCourierPositionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCourierPositionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/position',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upload Pings
 *
 * Open to staff drivers too. Without an active delivery, it tells the tracker to stop.
 */
export const uploadPings = <ThrowOnError extends boolean = true>(options: Options<UploadPingsData, ThrowOnError>): RequestResult<UploadPingsResponses, UploadPingsErrors, ThrowOnError> => (options.client ?? client).post<UploadPingsResponses, UploadPingsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUploadPingsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/pings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Orders
 *
 * The orders that the caller placed, newest first.
 */
export const listOrders = <ThrowOnError extends boolean = true>(options?: Options<ListOrdersData, ThrowOnError>): RequestResult<ListOrdersResponses, ListOrdersErrors, ThrowOnError> => (options?.client ?? client).get<ListOrdersResponses, ListOrdersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOrdersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders',
    ...options
});

/**
 * Create Order
 */
export const createOrder = <ThrowOnError extends boolean = true>(options: Options<CreateOrderData, ThrowOnError>): RequestResult<CreateOrderResponses, CreateOrderErrors, ThrowOnError> => (options.client ?? client).post<CreateOrderResponses, CreateOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Look Up Order
 *
 * The order that an idempotency key created, if any.
 */
export const lookUpOrder = <ThrowOnError extends boolean = true>(options: Options<LookUpOrderData, ThrowOnError>): RequestResult<LookUpOrderResponses, LookUpOrderErrors, ThrowOnError> => (options.client ?? client).get<LookUpOrderResponses, LookUpOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zLookUpOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/lookup',
    ...options
});

/**
 * Get Order
 */
export const getOrder = <ThrowOnError extends boolean = true>(options: Options<GetOrderData, ThrowOnError>): RequestResult<GetOrderResponses, GetOrderErrors, ThrowOnError> => (options.client ?? client).get<GetOrderResponses, GetOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}',
    ...options
});

/**
 * List Active Deliveries
 *
 * The orders that the caller is delivering, as a courier or a staff driver, oldest first.
 */
export const listActiveDeliveries = <ThrowOnError extends boolean = true>(options?: Options<ListActiveDeliveriesData, ThrowOnError>): RequestResult<ListActiveDeliveriesResponses, ListActiveDeliveriesErrors, ThrowOnError> => (options?.client ?? client).get<ListActiveDeliveriesResponses, ListActiveDeliveriesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListActiveDeliveriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/deliveries',
    ...options
});

/**
 * Request Sign In Code
 *
 * Send a code in the language of Accept-Language, alike to known and unknown numbers.
 */
export const requestSignInCode = <ThrowOnError extends boolean = true>(options: Options<RequestSignInCodeData, ThrowOnError>): RequestResult<RequestSignInCodeResponses, RequestSignInCodeErrors, ThrowOnError> => (options.client ?? client).post<RequestSignInCodeResponses, RequestSignInCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRequestSignInCodeResponse.parseAsync(data),
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Sign In Code
 *
 * Exchange a code for a token. Accept-Language becomes the user's language.
 */
export const verifySignInCode = <ThrowOnError extends boolean = true>(options: Options<VerifySignInCodeData, ThrowOnError>): RequestResult<VerifySignInCodeResponses, VerifySignInCodeErrors, ThrowOnError> => (options.client ?? client).post<VerifySignInCodeResponses, VerifySignInCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zVerifySignInCodeResponse.parseAsync(data),
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Sign Out User
 */
export const signOutUser = <ThrowOnError extends boolean = true>(options?: Options<SignOutUserData, ThrowOnError>): RequestResult<SignOutUserResponses, SignOutUserErrors, ThrowOnError> => (options?.client ?? client).post<SignOutUserResponses, SignOutUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/sign-out',
    ...options
});

/**
 * Delete Current User
 */
export const deleteCurrentUser = <ThrowOnError extends boolean = true>(options?: Options<DeleteCurrentUserData, ThrowOnError>): RequestResult<DeleteCurrentUserResponses, DeleteCurrentUserErrors, ThrowOnError> => (options?.client ?? client).delete<DeleteCurrentUserResponses, DeleteCurrentUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/me',
    ...options
});

/**
 * Get Current User
 */
export const getCurrentUser = <ThrowOnError extends boolean = true>(options?: Options<GetCurrentUserData, ThrowOnError>): RequestResult<GetCurrentUserResponses, GetCurrentUserErrors, ThrowOnError> => (options?.client ?? client).get<GetCurrentUserResponses, GetCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/me',
    ...options
});

/**
 * Update Current User
 */
export const updateCurrentUser = <ThrowOnError extends boolean = true>(options: Options<UpdateCurrentUserData, ThrowOnError>): RequestResult<UpdateCurrentUserResponses, UpdateCurrentUserErrors, ThrowOnError> => (options.client ?? client).patch<UpdateCurrentUserResponses, UpdateCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCurrentUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Send Test Alert
 *
 * Send the caller a push after `delaySeconds`, the time to lock the phone.
 *
 * The response waits for the push, so a restart during the delay is a failed request.
 */
export const sendTestAlert = <ThrowOnError extends boolean = true>(options: Options<SendTestAlertData, ThrowOnError>): RequestResult<SendTestAlertResponses, SendTestAlertErrors, ThrowOnError> => (options.client ?? client).post<SendTestAlertResponses, SendTestAlertErrors, ThrowOnError>({
    responseValidator: async (data) => await zSendTestAlertResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/me/test-alert',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Addresses
 *
 * Return the default first, then the newest.
 */
export const listAddresses = <ThrowOnError extends boolean = true>(options?: Options<ListAddressesData, ThrowOnError>): RequestResult<ListAddressesResponses, ListAddressesErrors, ThrowOnError> => (options?.client ?? client).get<ListAddressesResponses, ListAddressesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAddressesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/addresses',
    ...options
});

/**
 * Create Address
 *
 * A repeated Idempotency-Key updates the address that it created.
 */
export const createAddress = <ThrowOnError extends boolean = true>(options: Options<CreateAddressData, ThrowOnError>): RequestResult<CreateAddressResponses, CreateAddressErrors, ThrowOnError> => (options.client ?? client).post<CreateAddressResponses, CreateAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/addresses',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Address
 *
 * Deleting the default makes the newest remaining address the default.
 */
export const deleteAddress = <ThrowOnError extends boolean = true>(options: Options<DeleteAddressData, ThrowOnError>): RequestResult<DeleteAddressResponses, DeleteAddressErrors, ThrowOnError> => (options.client ?? client).delete<DeleteAddressResponses, DeleteAddressErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/addresses/{addressId}',
    ...options
});

/**
 * Get Address
 */
export const getAddress = <ThrowOnError extends boolean = true>(options: Options<GetAddressData, ThrowOnError>): RequestResult<GetAddressResponses, GetAddressErrors, ThrowOnError> => (options.client ?? client).get<GetAddressResponses, GetAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/addresses/{addressId}',
    ...options
});

/**
 * Update Address
 */
export const updateAddress = <ThrowOnError extends boolean = true>(options: Options<UpdateAddressData, ThrowOnError>): RequestResult<UpdateAddressResponses, UpdateAddressErrors, ThrowOnError> => (options.client ?? client).patch<UpdateAddressResponses, UpdateAddressErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateAddressResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/addresses/{addressId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Health
 *
 * Answer 503, with this body as `details`, if a component has failed.
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>): RequestResult<GetHealthResponses, GetHealthErrors, ThrowOnError> => (options?.client ?? client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetHealthResponse.parseAsync(data),
    url: '/health',
    ...options
});

/**
 * Check Connectivity
 *
 * Answer without touching PostgreSQL or Redis.
 */
export const checkConnectivity = <ThrowOnError extends boolean = true>(options?: Options<CheckConnectivityData, ThrowOnError>): RequestResult<CheckConnectivityResponses, CheckConnectivityErrors, ThrowOnError> => (options?.client ?? client).head<CheckConnectivityResponses, CheckConnectivityErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckConnectivityResponse.parseAsync(data),
    url: '/connectivity',
    ...options
});

/**
 * Get Zone Suggestion
 */
export const getZoneSuggestion = <ThrowOnError extends boolean = true>(options: Options<GetZoneSuggestionData, ThrowOnError>): RequestResult<GetZoneSuggestionResponses, GetZoneSuggestionErrors, ThrowOnError> => (options.client ?? client).get<GetZoneSuggestionResponses, GetZoneSuggestionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetZoneSuggestionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/zones/suggestion',
    ...options
});

/**
 * Get My Restaurant
 */
export const getMyRestaurant = <ThrowOnError extends boolean = true>(options?: Options<GetMyRestaurantData, ThrowOnError>): RequestResult<GetMyRestaurantResponses, GetMyRestaurantErrors, ThrowOnError> => (options?.client ?? client).get<GetMyRestaurantResponses, GetMyRestaurantErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetMyRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/me/restaurant',
    ...options
});

/**
 * Withdraw Restaurant Application
 */
export const withdrawRestaurantApplication = <ThrowOnError extends boolean = true>(options: Options<WithdrawRestaurantApplicationData, ThrowOnError>): RequestResult<WithdrawRestaurantApplicationResponses, WithdrawRestaurantApplicationErrors, ThrowOnError> => (options.client ?? client).delete<WithdrawRestaurantApplicationResponses, WithdrawRestaurantApplicationErrors, ThrowOnError>({
    responseValidator: async (data) => await zWithdrawRestaurantApplicationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/application',
    ...options
});

/**
 * Resubmit Restaurant Application
 */
export const resubmitRestaurantApplication = <ThrowOnError extends boolean = true>(options: Options<ResubmitRestaurantApplicationData, ThrowOnError>): RequestResult<ResubmitRestaurantApplicationResponses, ResubmitRestaurantApplicationErrors, ThrowOnError> => (options.client ?? client).put<ResubmitRestaurantApplicationResponses, ResubmitRestaurantApplicationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zResubmitRestaurantApplicationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/application',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Update Restaurant Settings
 */
export const updateRestaurantSettings = <ThrowOnError extends boolean = true>(options: Options<UpdateRestaurantSettingsData, ThrowOnError>): RequestResult<UpdateRestaurantSettingsResponses, UpdateRestaurantSettingsErrors, ThrowOnError> => (options.client ?? client).patch<UpdateRestaurantSettingsResponses, UpdateRestaurantSettingsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateRestaurantSettingsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/settings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Resume Restaurant
 */
export const resumeRestaurant = <ThrowOnError extends boolean = true>(options: Options<ResumeRestaurantData, ThrowOnError>): RequestResult<ResumeRestaurantResponses, ResumeRestaurantErrors, ThrowOnError> => (options.client ?? client).delete<ResumeRestaurantResponses, ResumeRestaurantErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zResumeRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/pause',
    ...options
});

/**
 * Pause Restaurant
 */
export const pauseRestaurant = <ThrowOnError extends boolean = true>(options: Options<PauseRestaurantData, ThrowOnError>): RequestResult<PauseRestaurantResponses, PauseRestaurantErrors, ThrowOnError> => (options.client ?? client).put<PauseRestaurantResponses, PauseRestaurantErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPauseRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/pause',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Team
 */
export const getTeam = <ThrowOnError extends boolean = true>(options: Options<GetTeamData, ThrowOnError>): RequestResult<GetTeamResponses, GetTeamErrors, ThrowOnError> => (options.client ?? client).get<GetTeamResponses, GetTeamErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTeamResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/team',
    ...options
});

/**
 * Invite Team Member
 */
export const inviteTeamMember = <ThrowOnError extends boolean = true>(options: Options<InviteTeamMemberData, ThrowOnError>): RequestResult<InviteTeamMemberResponses, InviteTeamMemberErrors, ThrowOnError> => (options.client ?? client).post<InviteTeamMemberResponses, InviteTeamMemberErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zInviteTeamMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/invitations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Invitation
 */
export const cancelInvitation = <ThrowOnError extends boolean = true>(options: Options<CancelInvitationData, ThrowOnError>): RequestResult<CancelInvitationResponses, CancelInvitationErrors, ThrowOnError> => (options.client ?? client).delete<CancelInvitationResponses, CancelInvitationErrors, ThrowOnError>({
    responseValidator: async (data) => await zCancelInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/invitations/{invitationId}',
    ...options
});

/**
 * Remove Team Member
 *
 * An owner removes any member. Any member leaves by passing their own id.
 */
export const removeTeamMember = <ThrowOnError extends boolean = true>(options: Options<RemoveTeamMemberData, ThrowOnError>): RequestResult<RemoveTeamMemberResponses, RemoveTeamMemberErrors, ThrowOnError> => (options.client ?? client).delete<RemoveTeamMemberResponses, RemoveTeamMemberErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveTeamMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/members/{userId}',
    ...options
});

/**
 * Update Team Member
 */
export const updateTeamMember = <ThrowOnError extends boolean = true>(options: Options<UpdateTeamMemberData, ThrowOnError>): RequestResult<UpdateTeamMemberResponses, UpdateTeamMemberErrors, ThrowOnError> => (options.client ?? client).patch<UpdateTeamMemberResponses, UpdateTeamMemberErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateTeamMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/members/{userId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Accept Invitation
 */
export const acceptInvitation = <ThrowOnError extends boolean = true>(options: Options<AcceptInvitationData, ThrowOnError>): RequestResult<AcceptInvitationResponses, AcceptInvitationErrors, ThrowOnError> => (options.client ?? client).post<AcceptInvitationResponses, AcceptInvitationErrors, ThrowOnError>({
    responseValidator: async (data) => await zAcceptInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{invitationId}/accept',
    ...options
});

/**
 * Decline Invitation
 */
export const declineInvitation = <ThrowOnError extends boolean = true>(options: Options<DeclineInvitationData, ThrowOnError>): RequestResult<DeclineInvitationResponses, DeclineInvitationErrors, ThrowOnError> => (options.client ?? client).post<DeclineInvitationResponses, DeclineInvitationErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeclineInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{invitationId}/decline',
    ...options
});

/**
 * Get Editable Menu
 *
 * Unlike the public menu, this includes empty categories and needs no verification.
 */
export const getEditableMenu = <ThrowOnError extends boolean = true>(options: Options<GetEditableMenuData, ThrowOnError>): RequestResult<GetEditableMenuResponses, GetEditableMenuErrors, ThrowOnError> => (options.client ?? client).get<GetEditableMenuResponses, GetEditableMenuErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetEditableMenuResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/editor',
    ...options
});

/**
 * Create Menu Category
 */
export const createMenuCategory = <ThrowOnError extends boolean = true>(options: Options<CreateMenuCategoryData, ThrowOnError>): RequestResult<CreateMenuCategoryResponses, CreateMenuCategoryErrors, ThrowOnError> => (options.client ?? client).post<CreateMenuCategoryResponses, CreateMenuCategoryErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateMenuCategoryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/categories',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reorder Menu Categories
 */
export const reorderMenuCategories = <ThrowOnError extends boolean = true>(options: Options<ReorderMenuCategoriesData, ThrowOnError>): RequestResult<ReorderMenuCategoriesResponses, ReorderMenuCategoriesErrors, ThrowOnError> => (options.client ?? client).put<ReorderMenuCategoriesResponses, ReorderMenuCategoriesErrors, ThrowOnError>({
    responseValidator: async (data) => await zReorderMenuCategoriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/category-order',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Menu Category
 *
 * Deletes the category's items too.
 */
export const deleteMenuCategory = <ThrowOnError extends boolean = true>(options: Options<DeleteMenuCategoryData, ThrowOnError>): RequestResult<DeleteMenuCategoryResponses, DeleteMenuCategoryErrors, ThrowOnError> => (options.client ?? client).delete<DeleteMenuCategoryResponses, DeleteMenuCategoryErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteMenuCategoryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}',
    ...options
});

/**
 * Rename Menu Category
 */
export const renameMenuCategory = <ThrowOnError extends boolean = true>(options: Options<RenameMenuCategoryData, ThrowOnError>): RequestResult<RenameMenuCategoryResponses, RenameMenuCategoryErrors, ThrowOnError> => (options.client ?? client).patch<RenameMenuCategoryResponses, RenameMenuCategoryErrors, ThrowOnError>({
    responseValidator: async (data) => await zRenameMenuCategoryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reorder Menu Items
 */
export const reorderMenuItems = <ThrowOnError extends boolean = true>(options: Options<ReorderMenuItemsData, ThrowOnError>): RequestResult<ReorderMenuItemsResponses, ReorderMenuItemsErrors, ThrowOnError> => (options.client ?? client).put<ReorderMenuItemsResponses, ReorderMenuItemsErrors, ThrowOnError>({
    responseValidator: async (data) => await zReorderMenuItemsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/categories/{categoryId}/item-order',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Menu Item
 */
export const createMenuItem = <ThrowOnError extends boolean = true>(options: Options<CreateMenuItemData, ThrowOnError>): RequestResult<CreateMenuItemResponses, CreateMenuItemErrors, ThrowOnError> => (options.client ?? client).post<CreateMenuItemResponses, CreateMenuItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateMenuItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/items',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Menu Item
 */
export const deleteMenuItem = <ThrowOnError extends boolean = true>(options: Options<DeleteMenuItemData, ThrowOnError>): RequestResult<DeleteMenuItemResponses, DeleteMenuItemErrors, ThrowOnError> => (options.client ?? client).delete<DeleteMenuItemResponses, DeleteMenuItemErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteMenuItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/items/{itemId}',
    ...options
});

/**
 * Update Menu Item
 */
export const updateMenuItem = <ThrowOnError extends boolean = true>(options: Options<UpdateMenuItemData, ThrowOnError>): RequestResult<UpdateMenuItemResponses, UpdateMenuItemErrors, ThrowOnError> => (options.client ?? client).patch<UpdateMenuItemResponses, UpdateMenuItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateMenuItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/menu/items/{itemId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upload Photo
 *
 * The photo expires unless a menu item references its id.
 */
export const uploadPhoto = <ThrowOnError extends boolean = true>(options: Options<UploadPhotoData, ThrowOnError>): RequestResult<UploadPhotoResponses, UploadPhotoErrors, ThrowOnError> => (options.client ?? client).post<UploadPhotoResponses, UploadPhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/photos',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * List Board Orders
 *
 * Every active order of the restaurant, oldest first.
 */
export const listBoardOrders = <ThrowOnError extends boolean = true>(options: Options<ListBoardOrdersData, ThrowOnError>): RequestResult<ListBoardOrdersResponses, ListBoardOrdersErrors, ThrowOnError> => (options.client ?? client).get<ListBoardOrdersResponses, ListBoardOrdersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBoardOrdersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/orders/active',
    ...options
});

/**
 * List Order History
 *
 * The orders completed on a business day (default: today), most recent first.
 */
export const listOrderHistory = <ThrowOnError extends boolean = true>(options: Options<ListOrderHistoryData, ThrowOnError>): RequestResult<ListOrderHistoryResponses, ListOrderHistoryErrors, ThrowOnError> => (options.client ?? client).get<ListOrderHistoryResponses, ListOrderHistoryErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOrderHistoryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/orders/history',
    ...options
});

/**
 * Mark Orders Displayed
 *
 * Report that a staff device shows these orders, so that the owners get no SMS.
 */
export const markOrdersDisplayed = <ThrowOnError extends boolean = true>(options: Options<MarkOrdersDisplayedData, ThrowOnError>): RequestResult<MarkOrdersDisplayedResponses, MarkOrdersDisplayedErrors, ThrowOnError> => (options.client ?? client).post<MarkOrdersDisplayedResponses, MarkOrdersDisplayedErrors, ThrowOnError>({
    responseValidator: async (data) => await zMarkOrdersDisplayedResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/orders/displayed',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Courier Online
 */
export const setCourierOnline = <ThrowOnError extends boolean = true>(options: Options<SetCourierOnlineData, ThrowOnError>): RequestResult<SetCourierOnlineResponses, SetCourierOnlineErrors, ThrowOnError> => (options.client ?? client).post<SetCourierOnlineResponses, SetCourierOnlineErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetCourierOnlineResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/online',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Courier Offline
 */
export const setCourierOffline = <ThrowOnError extends boolean = true>(options?: Options<SetCourierOfflineData, ThrowOnError>): RequestResult<SetCourierOfflineResponses, SetCourierOfflineErrors, ThrowOnError> => (options?.client ?? client).post<SetCourierOfflineResponses, SetCourierOfflineErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSetCourierOfflineResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/offline',
    ...options
});

/**
 * Accept Job Offer
 */
export const acceptJobOffer = <ThrowOnError extends boolean = true>(options: Options<AcceptJobOfferData, ThrowOnError>): RequestResult<AcceptJobOfferResponses, AcceptJobOfferErrors, ThrowOnError> => (options.client ?? client).post<AcceptJobOfferResponses, AcceptJobOfferErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAcceptJobOfferResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/offers/{offerId}/accept',
    ...options
});

/**
 * Decline Job Offer
 */
export const declineJobOffer = <ThrowOnError extends boolean = true>(options: Options<DeclineJobOfferData, ThrowOnError>): RequestResult<DeclineJobOfferResponses, DeclineJobOfferErrors, ThrowOnError> => (options.client ?? client).post<DeclineJobOfferResponses, DeclineJobOfferErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeclineJobOfferResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/offers/{offerId}/decline',
    ...options
});

/**
 * Update Order Status
 */
export const updateOrderStatus = <ThrowOnError extends boolean = true>(options: Options<UpdateOrderStatusData, ThrowOnError>): RequestResult<UpdateOrderStatusResponses, UpdateOrderStatusErrors, ThrowOnError> => (options.client ?? client).patch<UpdateOrderStatusResponses, UpdateOrderStatusErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateOrderStatusResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/status',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Extend Prep Time
 *
 * Add 10 minutes, which moves the ETA and the dispatch time.
 */
export const extendPrepTime = <ThrowOnError extends boolean = true>(options: Options<ExtendPrepTimeData, ThrowOnError>): RequestResult<ExtendPrepTimeResponses, ExtendPrepTimeErrors, ThrowOnError> => (options.client ?? client).post<ExtendPrepTimeResponses, ExtendPrepTimeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zExtendPrepTimeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/extend',
    ...options
});

/**
 * Update Order Dispatch
 *
 * Choose or change the staff driver, or switch to a platform courier.
 */
export const updateOrderDispatch = <ThrowOnError extends boolean = true>(options: Options<UpdateOrderDispatchData, ThrowOnError>): RequestResult<UpdateOrderDispatchResponses, UpdateOrderDispatchErrors, ThrowOnError> => (options.client ?? client).put<UpdateOrderDispatchResponses, UpdateOrderDispatchErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateOrderDispatchResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/dispatch',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Wait For Courier
 *
 * Dismiss the no-courier alert until the next round fails.
 */
export const waitForCourier = <ThrowOnError extends boolean = true>(options: Options<WaitForCourierData, ThrowOnError>): RequestResult<WaitForCourierResponses, WaitForCourierErrors, ThrowOnError> => (options.client ?? client).post<WaitForCourierResponses, WaitForCourierErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zWaitForCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/wait-for-courier',
    ...options
});

/**
 * Replace Courier
 */
export const replaceCourier = <ThrowOnError extends boolean = true>(options: Options<ReplaceCourierData, ThrowOnError>): RequestResult<ReplaceCourierResponses, ReplaceCourierErrors, ThrowOnError> => (options.client ?? client).post<ReplaceCourierResponses, ReplaceCourierErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReplaceCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/replace-courier',
    ...options
});

/**
 * Release Job
 */
export const releaseJob = <ThrowOnError extends boolean = true>(options: Options<ReleaseJobData, ThrowOnError>): RequestResult<ReleaseJobResponses, ReleaseJobErrors, ThrowOnError> => (options.client ?? client).post<ReleaseJobResponses, ReleaseJobErrors, ThrowOnError>({
    responseValidator: async (data) => await zReleaseJobResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orders/{orderId}/release',
    ...options
});

/**
 * Get Earnings
 */
export const getEarnings = <ThrowOnError extends boolean = true>(options?: Options<GetEarningsData, ThrowOnError>): RequestResult<GetEarningsResponses, GetEarningsErrors, ThrowOnError> => (options?.client ?? client).get<GetEarningsResponses, GetEarningsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetEarningsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/earnings',
    ...options
});

/**
 * List Courier Jobs
 */
export const listCourierJobs = <ThrowOnError extends boolean = true>(options?: Options<ListCourierJobsData, ThrowOnError>): RequestResult<ListCourierJobsResponses, ListCourierJobsErrors, ThrowOnError> => (options?.client ?? client).get<ListCourierJobsResponses, ListCourierJobsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCourierJobsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/jobs',
    ...options
});

/**
 * List Courier Statements
 */
export const listCourierStatements = <ThrowOnError extends boolean = true>(options?: Options<ListCourierStatementsData, ThrowOnError>): RequestResult<ListCourierStatementsResponses, ListCourierStatementsErrors, ThrowOnError> => (options?.client ?? client).get<ListCourierStatementsResponses, ListCourierStatementsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCourierStatementsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/statements',
    ...options
});

/**
 * Get Courier Statement
 */
export const getCourierStatement = <ThrowOnError extends boolean = true>(options: Options<GetCourierStatementData, ThrowOnError>): RequestResult<GetCourierStatementResponses, GetCourierStatementErrors, ThrowOnError> => (options.client ?? client).get<GetCourierStatementResponses, GetCourierStatementErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetCourierStatementResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/statements/{restaurantId}',
    ...options
});

/**
 * List Courier Payments
 */
export const listCourierPayments = <ThrowOnError extends boolean = true>(options: Options<ListCourierPaymentsData, ThrowOnError>): RequestResult<ListCourierPaymentsResponses, ListCourierPaymentsErrors, ThrowOnError> => (options.client ?? client).get<ListCourierPaymentsResponses, ListCourierPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCourierPaymentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/statements/{restaurantId}/payments',
    ...options
});

/**
 * Record Refund
 */
export const recordRefund = <ThrowOnError extends boolean = true>(options: Options<RecordRefundData, ThrowOnError>): RequestResult<RecordRefundResponses, RecordRefundErrors, ThrowOnError> => (options.client ?? client).post<RecordRefundResponses, RecordRefundErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRecordRefundResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/couriers/me/statements/{restaurantId}/refunds',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Takings
 */
export const getTakings = <ThrowOnError extends boolean = true>(options: Options<GetTakingsData, ThrowOnError>): RequestResult<GetTakingsResponses, GetTakingsErrors, ThrowOnError> => (options.client ?? client).get<GetTakingsResponses, GetTakingsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTakingsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/takings',
    ...options
});

/**
 * List Restaurant Statements
 */
export const listRestaurantStatements = <ThrowOnError extends boolean = true>(options: Options<ListRestaurantStatementsData, ThrowOnError>): RequestResult<ListRestaurantStatementsResponses, ListRestaurantStatementsErrors, ThrowOnError> => (options.client ?? client).get<ListRestaurantStatementsResponses, ListRestaurantStatementsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRestaurantStatementsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/statements',
    ...options
});

/**
 * Get Restaurant Statement
 */
export const getRestaurantStatement = <ThrowOnError extends boolean = true>(options: Options<GetRestaurantStatementData, ThrowOnError>): RequestResult<GetRestaurantStatementResponses, GetRestaurantStatementErrors, ThrowOnError> => (options.client ?? client).get<GetRestaurantStatementResponses, GetRestaurantStatementErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRestaurantStatementResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/statements/{courierId}',
    ...options
});

/**
 * List Restaurant Payments
 */
export const listRestaurantPayments = <ThrowOnError extends boolean = true>(options: Options<ListRestaurantPaymentsData, ThrowOnError>): RequestResult<ListRestaurantPaymentsResponses, ListRestaurantPaymentsErrors, ThrowOnError> => (options.client ?? client).get<ListRestaurantPaymentsResponses, ListRestaurantPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRestaurantPaymentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/statements/{courierId}/payments',
    ...options
});

/**
 * Record Payment
 */
export const recordPayment = <ThrowOnError extends boolean = true>(options: Options<RecordPaymentData, ThrowOnError>): RequestResult<RecordPaymentResponses, RecordPaymentErrors, ThrowOnError> => (options.client ?? client).post<RecordPaymentResponses, RecordPaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRecordPaymentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/statements/{courierId}/payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Counter Payments
 *
 * List the active orders whose current courier has paid at the counter.
 */
export const listCounterPayments = <ThrowOnError extends boolean = true>(options: Options<ListCounterPaymentsData, ThrowOnError>): RequestResult<ListCounterPaymentsResponses, ListCounterPaymentsErrors, ThrowOnError> => (options.client ?? client).get<ListCounterPaymentsResponses, ListCounterPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCounterPaymentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/counter-payments',
    ...options
});

/**
 * Record Counter Payment
 */
export const recordCounterPayment = <ThrowOnError extends boolean = true>(options: Options<RecordCounterPaymentData, ThrowOnError>): RequestResult<RecordCounterPaymentResponses, RecordCounterPaymentErrors, ThrowOnError> => (options.client ?? client).post<RecordCounterPaymentResponses, RecordCounterPaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRecordCounterPaymentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/restaurants/{restaurantId}/counter-payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Admin Overview
 */
export const getAdminOverview = <ThrowOnError extends boolean = true>(options?: Options<GetAdminOverviewData, ThrowOnError>): RequestResult<GetAdminOverviewResponses, GetAdminOverviewErrors, ThrowOnError> => (options?.client ?? client).get<GetAdminOverviewResponses, GetAdminOverviewErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAdminOverviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/overview',
    ...options
});

/**
 * Search Accounts
 *
 * Return up to 20 users and 20 restaurants. `hasMore` calls for a longer query.
 */
export const searchAccounts = <ThrowOnError extends boolean = true>(options: Options<SearchAccountsData, ThrowOnError>): RequestResult<SearchAccountsResponses, SearchAccountsErrors, ThrowOnError> => (options.client ?? client).get<SearchAccountsResponses, SearchAccountsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSearchAccountsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/search',
    ...options
});

/**
 * List Attention Orders
 */
export const listAttentionOrders = <ThrowOnError extends boolean = true>(options?: Options<ListAttentionOrdersData, ThrowOnError>): RequestResult<ListAttentionOrdersResponses, ListAttentionOrdersErrors, ThrowOnError> => (options?.client ?? client).get<ListAttentionOrdersResponses, ListAttentionOrdersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAttentionOrdersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/attention-orders',
    ...options
});

/**
 * Get Admin Order
 */
export const getAdminOrder = <ThrowOnError extends boolean = true>(options: Options<GetAdminOrderData, ThrowOnError>): RequestResult<GetAdminOrderResponses, GetAdminOrderErrors, ThrowOnError> => (options.client ?? client).get<GetAdminOrderResponses, GetAdminOrderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAdminOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/orders/{orderId}',
    ...options
});

/**
 * Cancel Admin Order
 */
export const cancelAdminOrder = <ThrowOnError extends boolean = true>(options: Options<CancelAdminOrderData, ThrowOnError>): RequestResult<CancelAdminOrderResponses, CancelAdminOrderErrors, ThrowOnError> => (options.client ?? client).post<CancelAdminOrderResponses, CancelAdminOrderErrors, ThrowOnError>({
    responseValidator: async (data) => await zCancelAdminOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/orders/{orderId}/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Confirm Admin Delivery
 *
 * Mark a picked-up order Delivered, with its cash collected by the driver.
 */
export const confirmAdminDelivery = <ThrowOnError extends boolean = true>(options: Options<ConfirmAdminDeliveryData, ThrowOnError>): RequestResult<ConfirmAdminDeliveryResponses, ConfirmAdminDeliveryErrors, ThrowOnError> => (options.client ?? client).post<ConfirmAdminDeliveryResponses, ConfirmAdminDeliveryErrors, ThrowOnError>({
    responseValidator: async (data) => await zConfirmAdminDeliveryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/orders/{orderId}/confirm-delivery',
    ...options
});

/**
 * Reassign Admin Order
 *
 * Take the order from its driver, before pickup, and look for a platform courier.
 */
export const reassignAdminOrder = <ThrowOnError extends boolean = true>(options: Options<ReassignAdminOrderData, ThrowOnError>): RequestResult<ReassignAdminOrderResponses, ReassignAdminOrderErrors, ThrowOnError> => (options.client ?? client).post<ReassignAdminOrderResponses, ReassignAdminOrderErrors, ThrowOnError>({
    responseValidator: async (data) => await zReassignAdminOrderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/orders/{orderId}/reassign',
    ...options
});

/**
 * List Courier Applications
 */
export const listCourierApplications = <ThrowOnError extends boolean = true>(options?: Options<ListCourierApplicationsData, ThrowOnError>): RequestResult<ListCourierApplicationsResponses, ListCourierApplicationsErrors, ThrowOnError> => (options?.client ?? client).get<ListCourierApplicationsResponses, ListCourierApplicationsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListCourierApplicationsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/applications/couriers',
    ...options
});

/**
 * Approve Courier
 */
export const approveCourier = <ThrowOnError extends boolean = true>(options: Options<ApproveCourierData, ThrowOnError>): RequestResult<ApproveCourierResponses, ApproveCourierErrors, ThrowOnError> => (options.client ?? client).post<ApproveCourierResponses, ApproveCourierErrors, ThrowOnError>({
    responseValidator: async (data) => await zApproveCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/approve',
    ...options
});

/**
 * Reject Courier
 */
export const rejectCourier = <ThrowOnError extends boolean = true>(options: Options<RejectCourierData, ThrowOnError>): RequestResult<RejectCourierResponses, RejectCourierErrors, ThrowOnError> => (options.client ?? client).post<RejectCourierResponses, RejectCourierErrors, ThrowOnError>({
    responseValidator: async (data) => await zRejectCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Suspend Courier
 */
export const suspendCourier = <ThrowOnError extends boolean = true>(options: Options<SuspendCourierData, ThrowOnError>): RequestResult<SuspendCourierResponses, SuspendCourierErrors, ThrowOnError> => (options.client ?? client).post<SuspendCourierResponses, SuspendCourierErrors, ThrowOnError>({
    responseValidator: async (data) => await zSuspendCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/suspend',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Restore Courier
 */
export const restoreCourier = <ThrowOnError extends boolean = true>(options: Options<RestoreCourierData, ThrowOnError>): RequestResult<RestoreCourierResponses, RestoreCourierErrors, ThrowOnError> => (options.client ?? client).post<RestoreCourierResponses, RestoreCourierErrors, ThrowOnError>({
    responseValidator: async (data) => await zRestoreCourierResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/restore',
    ...options
});

/**
 * Get Admin User
 */
export const getAdminUser = <ThrowOnError extends boolean = true>(options: Options<GetAdminUserData, ThrowOnError>): RequestResult<GetAdminUserResponses, GetAdminUserErrors, ThrowOnError> => (options.client ?? client).get<GetAdminUserResponses, GetAdminUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAdminUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/users/{userId}',
    ...options
});

/**
 * Ban User
 */
export const banUser = <ThrowOnError extends boolean = true>(options: Options<BanUserData, ThrowOnError>): RequestResult<BanUserResponses, BanUserErrors, ThrowOnError> => (options.client ?? client).post<BanUserResponses, BanUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zBanUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/users/{userId}/ban',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Unban User
 */
export const unbanUser = <ThrowOnError extends boolean = true>(options: Options<UnbanUserData, ThrowOnError>): RequestResult<UnbanUserResponses, UnbanUserErrors, ThrowOnError> => (options.client ?? client).post<UnbanUserResponses, UnbanUserErrors, ThrowOnError>({
    responseValidator: async (data) => await zUnbanUserResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/users/{userId}/unban',
    ...options
});

/**
 * List Restaurant Applications
 */
export const listRestaurantApplications = <ThrowOnError extends boolean = true>(options?: Options<ListRestaurantApplicationsData, ThrowOnError>): RequestResult<ListRestaurantApplicationsResponses, ListRestaurantApplicationsErrors, ThrowOnError> => (options?.client ?? client).get<ListRestaurantApplicationsResponses, ListRestaurantApplicationsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRestaurantApplicationsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/applications/restaurants',
    ...options
});

/**
 * List Zone Restaurants
 */
export const listZoneRestaurants = <ThrowOnError extends boolean = true>(options: Options<ListZoneRestaurantsData, ThrowOnError>): RequestResult<ListZoneRestaurantsResponses, ListZoneRestaurantsErrors, ThrowOnError> => (options.client ?? client).get<ListZoneRestaurantsResponses, ListZoneRestaurantsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListZoneRestaurantsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/zones/{zoneId}/restaurants',
    ...options
});

/**
 * Get Admin Restaurant
 */
export const getAdminRestaurant = <ThrowOnError extends boolean = true>(options: Options<GetAdminRestaurantData, ThrowOnError>): RequestResult<GetAdminRestaurantResponses, GetAdminRestaurantErrors, ThrowOnError> => (options.client ?? client).get<GetAdminRestaurantResponses, GetAdminRestaurantErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAdminRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}',
    ...options
});

/**
 * Approve Restaurant
 */
export const approveRestaurant = <ThrowOnError extends boolean = true>(options: Options<ApproveRestaurantData, ThrowOnError>): RequestResult<ApproveRestaurantResponses, ApproveRestaurantErrors, ThrowOnError> => (options.client ?? client).post<ApproveRestaurantResponses, ApproveRestaurantErrors, ThrowOnError>({
    responseValidator: async (data) => await zApproveRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/approve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reject Restaurant
 */
export const rejectRestaurant = <ThrowOnError extends boolean = true>(options: Options<RejectRestaurantData, ThrowOnError>): RequestResult<RejectRestaurantResponses, RejectRestaurantErrors, ThrowOnError> => (options.client ?? client).post<RejectRestaurantResponses, RejectRestaurantErrors, ThrowOnError>({
    responseValidator: async (data) => await zRejectRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Suspend Restaurant
 */
export const suspendRestaurant = <ThrowOnError extends boolean = true>(options: Options<SuspendRestaurantData, ThrowOnError>): RequestResult<SuspendRestaurantResponses, SuspendRestaurantErrors, ThrowOnError> => (options.client ?? client).post<SuspendRestaurantResponses, SuspendRestaurantErrors, ThrowOnError>({
    responseValidator: async (data) => await zSuspendRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/suspend',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Restore Restaurant
 */
export const restoreRestaurant = <ThrowOnError extends boolean = true>(options: Options<RestoreRestaurantData, ThrowOnError>): RequestResult<RestoreRestaurantResponses, RestoreRestaurantErrors, ThrowOnError> => (options.client ?? client).post<RestoreRestaurantResponses, RestoreRestaurantErrors, ThrowOnError>({
    responseValidator: async (data) => await zRestoreRestaurantResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/restore',
    ...options
});

/**
 * Move Restaurant Pin
 */
export const moveRestaurantPin = <ThrowOnError extends boolean = true>(options: Options<MoveRestaurantPinData, ThrowOnError>): RequestResult<MoveRestaurantPinResponses, MoveRestaurantPinErrors, ThrowOnError> => (options.client ?? client).put<MoveRestaurantPinResponses, MoveRestaurantPinErrors, ThrowOnError>({
    responseValidator: async (data) => await zMoveRestaurantPinResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/pin',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Change Restaurant Zone
 */
export const changeRestaurantZone = <ThrowOnError extends boolean = true>(options: Options<ChangeRestaurantZoneData, ThrowOnError>): RequestResult<ChangeRestaurantZoneResponses, ChangeRestaurantZoneErrors, ThrowOnError> => (options.client ?? client).put<ChangeRestaurantZoneResponses, ChangeRestaurantZoneErrors, ThrowOnError>({
    responseValidator: async (data) => await zChangeRestaurantZoneResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/zone',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Admin Zones
 */
export const listAdminZones = <ThrowOnError extends boolean = true>(options?: Options<ListAdminZonesData, ThrowOnError>): RequestResult<ListAdminZonesResponses, ListAdminZonesErrors, ThrowOnError> => (options?.client ?? client).get<ListAdminZonesResponses, ListAdminZonesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAdminZonesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/zones',
    ...options
});

/**
 * Create Zone
 */
export const createZone = <ThrowOnError extends boolean = true>(options: Options<CreateZoneData, ThrowOnError>): RequestResult<CreateZoneResponses, CreateZoneErrors, ThrowOnError> => (options.client ?? client).post<CreateZoneResponses, CreateZoneErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateZoneResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/zones',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Zone
 */
export const deleteZone = <ThrowOnError extends boolean = true>(options: Options<DeleteZoneData, ThrowOnError>): RequestResult<DeleteZoneResponses, DeleteZoneErrors, ThrowOnError> => (options.client ?? client).delete<DeleteZoneResponses, DeleteZoneErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteZoneResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/zones/{zoneId}',
    ...options
});

/**
 * Update Zone
 *
 * Change the zone for future orders. Placed orders keep their own copy of the fee.
 */
export const updateZone = <ThrowOnError extends boolean = true>(options: Options<UpdateZoneData, ThrowOnError>): RequestResult<UpdateZoneResponses, UpdateZoneErrors, ThrowOnError> => (options.client ?? client).put<UpdateZoneResponses, UpdateZoneErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateZoneResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/zones/{zoneId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Admin Courier Statements
 */
export const listAdminCourierStatements = <ThrowOnError extends boolean = true>(options: Options<ListAdminCourierStatementsData, ThrowOnError>): RequestResult<ListAdminCourierStatementsResponses, ListAdminCourierStatementsErrors, ThrowOnError> => (options.client ?? client).get<ListAdminCourierStatementsResponses, ListAdminCourierStatementsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAdminCourierStatementsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/statements',
    ...options
});

/**
 * List Admin Restaurant Statements
 */
export const listAdminRestaurantStatements = <ThrowOnError extends boolean = true>(options: Options<ListAdminRestaurantStatementsData, ThrowOnError>): RequestResult<ListAdminRestaurantStatementsResponses, ListAdminRestaurantStatementsErrors, ThrowOnError> => (options.client ?? client).get<ListAdminRestaurantStatementsResponses, ListAdminRestaurantStatementsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAdminRestaurantStatementsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/restaurants/{restaurantId}/statements',
    ...options
});

/**
 * Get Admin Statement
 */
export const getAdminStatement = <ThrowOnError extends boolean = true>(options: Options<GetAdminStatementData, ThrowOnError>): RequestResult<GetAdminStatementResponses, GetAdminStatementErrors, ThrowOnError> => (options.client ?? client).get<GetAdminStatementResponses, GetAdminStatementErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAdminStatementResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/statements/{restaurantId}',
    ...options
});

/**
 * List Admin Payments
 */
export const listAdminPayments = <ThrowOnError extends boolean = true>(options: Options<ListAdminPaymentsData, ThrowOnError>): RequestResult<ListAdminPaymentsResponses, ListAdminPaymentsErrors, ThrowOnError> => (options.client ?? client).get<ListAdminPaymentsResponses, ListAdminPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAdminPaymentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/couriers/{userId}/statements/{restaurantId}/payments',
    ...options
});

/**
 * Adjust Cash Balance
 */
export const adjustCashBalance = <ThrowOnError extends boolean = true>(options: Options<AdjustCashBalanceData, ThrowOnError>): RequestResult<AdjustCashBalanceResponses, AdjustCashBalanceErrors, ThrowOnError> => (options.client ?? client).post<AdjustCashBalanceResponses, AdjustCashBalanceErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAdjustCashBalanceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/cash-adjustments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Audit Entries
 */
export const listAuditEntries = <ThrowOnError extends boolean = true>(options?: Options<ListAuditEntriesData, ThrowOnError>): RequestResult<ListAuditEntriesResponses, ListAuditEntriesErrors, ThrowOnError> => (options?.client ?? client).get<ListAuditEntriesResponses, ListAuditEntriesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAuditEntriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/admin/audit-log',
    ...options
});
