from enum import StrEnum
from typing import Any, Self

from houma.schemas import ApiModel


class ErrorCode(StrEnum):
    """Every code that the API returns, with its HTTP status. The app translates the code."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    # Any route
    UNAUTHENTICATED = "unauthenticated", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    REQUEST_TOO_LARGE = "request_too_large", 413
    INVALID_INPUT = "invalid_input", 422
    APP_VERSION_UNSUPPORTED = "app_version_unsupported", 426
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Sign-in, users and addresses
    ACCOUNT_BANNED = "account_banned", 403
    INVALID_PHONE = "invalid_phone", 422
    CODE_INCORRECT = "code_incorrect", 422
    CODE_EXPIRED = "code_expired", 422
    CODE_ATTEMPTS_EXHAUSTED = "code_attempts_exhausted", 422
    NAME_REQUIRED = "name_required", 422
    SMS_UNAVAILABLE = "sms_unavailable", 503
    ADDRESS_LIMIT_REACHED = "address_limit_reached", 409

    # Restaurants and menus
    RESTAURANT_CLOSED = "restaurant_closed", 409
    RESTAURANT_NOT_READY = "restaurant_not_ready", 409
    RESTAURANT_ALREADY_VERIFIED = "restaurant_already_verified", 409
    SCHEDULES_OVERLAP = "schedules_overlap", 422
    ALREADY_RESTAURANT_MEMBER = "already_restaurant_member", 409
    TEAM_FULL = "team_full", 409
    LAST_OWNER = "last_owner", 409
    MEMBER_ON_DELIVERY = "member_on_delivery", 409
    MENU_FULL = "menu_full", 409
    MENU_CHANGED = "menu_changed", 409
    PHOTO_TOO_LARGE = "photo_too_large", 422
    PHOTO_INVALID = "photo_invalid", 422
    PHOTO_EXPIRED = "photo_expired", 422

    # Orders, couriers and dispatch
    BASKET_CHANGED = "basket_changed", 409
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", 409
    TOO_MANY_ACTIVE_ORDERS = "too_many_active_orders", 409
    PICKUP_UNAVAILABLE = "pickup_unavailable", 409
    OUTSIDE_DELIVERY_AREA = "outside_delivery_area", 422
    BELOW_MINIMUM_ORDER = "below_minimum_order", 422
    CASH_CHANGE_TOO_LOW = "cash_change_too_low", 422
    ORDER_STATE_CONFLICT = "order_state_conflict", 409
    REASON_REQUIRED = "reason_required", 422
    CASH_NOT_CONFIRMED = "cash_not_confirmed", 422
    SELF_DELIVERY_DISABLED = "self_delivery_disabled", 409
    COURIER_ALREADY_VERIFIED = "courier_already_verified", 409
    COURIER_NOT_VERIFIED = "courier_not_verified", 403
    COURIER_SUSPENDED = "courier_suspended", 403
    COURIER_OFFLINE = "courier_offline", 409
    OFFER_CLOSED = "offer_closed", 409

    # Cash, account deletion and administration
    ZONE_HAS_RESTAURANTS = "zone_has_restaurants", 409
    PAYMENT_EXCEEDS_BALANCE = "payment_exceeds_balance", 409
    PAYMENT_KEY_REUSED = "payment_key_reused", 409
    COUNTER_PAYMENT_UNAVAILABLE = "counter_payment_unavailable", 409
    DELETION_ACTIVE_ORDER = "deletion_active_order", 409
    DELETION_CASH_BALANCE = "deletion_cash_balance", 409
    DELETION_RESTAURANT_ACTIVE_ORDER = "deletion_restaurant_active_order", 409
    DELETION_RESTAURANT_CASH_BALANCE = "deletion_restaurant_cash_balance", 409
    DELETION_LAST_ADMIN = "deletion_last_admin", 409
    APPLICATION_NOT_PENDING = "application_not_pending", 409
    SUSPENSION_CONFLICT = "suspension_conflict", 409
    RESTAURANT_HAS_NO_OWNER = "restaurant_has_no_owner", 409
    BAN_ACTIVE_ORDER = "ban_active_order", 409
    BAN_ADMIN = "ban_admin", 409


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, Any] | None = None


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorBody`. It rolls the transaction back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        details: ApiModel | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details
        self.headers = headers


class RateLimitError(ApiError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(max(retry_after_seconds, 1))}
        super().__init__(ErrorCode.RATE_LIMITED, message, headers=headers)


class NotFoundError(ApiError):
    """Also raised for another user's resource, so that its existence is not disclosed."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} does not exist")
