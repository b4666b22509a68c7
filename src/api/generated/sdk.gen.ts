// @ts-nocheck
// Generated from server/openapi.json by `npm run api:generate`.

import type { Client, ClientMeta, Options as Options2, RequestResult, TDataShape } from './client';
import { client } from './client.gen';
import type { AdjustCashBalanceData, AdjustCashBalanceErrors, AdjustCashBalanceResponses, ApproveRestaurantData, ApproveRestaurantErrors, ApproveRestaurantResponses, ChangeRestaurantZoneData, ChangeRestaurantZoneErrors, ChangeRestaurantZoneResponses, CheckConnectivityData, CheckConnectivityErrors, CheckConnectivityResponses, CreateAddressData, CreateAddressErrors, CreateAddressResponses, CreateZoneData, CreateZoneErrors, CreateZoneResponses, DeleteAddressData, DeleteAddressErrors, DeleteAddressResponses, DeleteZoneData, DeleteZoneErrors, DeleteZoneResponses, GetAddressData, GetAddressErrors, GetAddressResponses, GetAdminRestaurantData, GetAdminRestaurantErrors, GetAdminRestaurantResponses, GetCourierStatementData, GetCourierStatementErrors, GetCourierStatementResponses, GetCurrentUserData, GetCurrentUserErrors, GetCurrentUserResponses, GetEarningsData, GetEarningsErrors, GetEarningsResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetRestaurantStatementData, GetRestaurantStatementErrors, GetRestaurantStatementResponses, GetTakingsData, GetTakingsErrors, GetTakingsResponses, ListAddressesData, ListAddressesErrors, ListAddressesResponses, ListAdminCourierStatementsData, ListAdminCourierStatementsErrors, ListAdminCourierStatementsResponses, ListAdminPaymentsData, ListAdminPaymentsErrors, ListAdminPaymentsResponses, ListAdminRestaurantStatementsData, ListAdminRestaurantStatementsErrors, ListAdminRestaurantStatementsResponses, ListAdminZonesData, ListAdminZonesErrors, ListAdminZonesResponses, ListAuditEntriesData, ListAuditEntriesErrors, ListAuditEntriesResponses, ListCounterPaymentsData, ListCounterPaymentsErrors, ListCounterPaymentsResponses, ListCourierJobsData, ListCourierJobsErrors, ListCourierJobsResponses, ListCourierPaymentsData, ListCourierPaymentsErrors, ListCourierPaymentsResponses, ListCourierStatementsData, ListCourierStatementsErrors, ListCourierStatementsResponses, ListRestaurantApplicationsData, ListRestaurantApplicationsErrors, ListRestaurantApplicationsResponses, ListRestaurantPaymentsData, ListRestaurantPaymentsErrors, ListRestaurantPaymentsResponses, ListRestaurantStatementsData, ListRestaurantStatementsErrors, ListRestaurantStatementsResponses, MoveRestaurantPinData, MoveRestaurantPinErrors, MoveRestaurantPinResponses, RecordCounterPaymentData, RecordCounterPaymentErrors, RecordCounterPaymentResponses, RecordPaymentData, RecordPaymentErrors, RecordPaymentResponses, RecordRefundData, RecordRefundErrors, RecordRefundResponses, RejectRestaurantData, RejectRestaurantErrors, RejectRestaurantResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, RestoreRestaurantData, RestoreRestaurantErrors, RestoreRestaurantResponses, SendTestAlertData, SendTestAlertErrors, SendTestAlertResponses, SignOutUserData, SignOutUserErrors, SignOutUserResponses, SuspendRestaurantData, SuspendRestaurantErrors, SuspendRestaurantResponses, UpdateAddressData, UpdateAddressErrors, UpdateAddressResponses, UpdateCurrentUserData, UpdateCurrentUserErrors, UpdateCurrentUserResponses, UpdateZoneData, UpdateZoneErrors, UpdateZoneResponses, VerifySignInCodeData, VerifySignInCodeErrors, VerifySignInCodeResponses } from './types.gen';
import { zAdjustCashBalanceResponse, zApproveRestaurantResponse, zChangeRestaurantZoneResponse, zCheckConnectivityResponse, zCreateAddressResponse, zCreateZoneResponse, zDeleteAddressResponse, zDeleteZoneResponse, zGetAddressResponse, zGetAdminRestaurantResponse, zGetCourierStatementResponse, zGetCurrentUserResponse, zGetEarningsResponse, zGetHealthResponse, zGetRestaurantStatementResponse, zGetTakingsResponse, zListAddressesResponse, zListAdminCourierStatementsResponse, zListAdminPaymentsResponse, zListAdminRestaurantStatementsResponse, zListAdminZonesResponse, zListAuditEntriesResponse, zListCounterPaymentsResponse, zListCourierJobsResponse, zListCourierPaymentsResponse, zListCourierStatementsResponse, zListRestaurantApplicationsResponse, zListRestaurantPaymentsResponse, zListRestaurantStatementsResponse, zMoveRestaurantPinResponse, zRecordCounterPaymentResponse, zRecordPaymentResponse, zRecordRefundResponse, zRejectRestaurantResponse, zRequestSignInCodeResponse, zRestoreRestaurantResponse, zSendTestAlertResponse, zSignOutUserResponse, zSuspendRestaurantResponse, zUpdateAddressResponse, zUpdateCurrentUserResponse, zUpdateZoneResponse, zVerifySignInCodeResponse } from './zod.gen';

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
