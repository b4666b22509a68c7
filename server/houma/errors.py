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

    # Restaurants and menus
    RESTAURANT_CLOSED = "restaurant_closed", 409

    # Orders, couriers and dispatch
    BASKET_CHANGED = "basket_changed", 409

    # Cash, account deletion and administration
    ZONE_HAS_RESTAURANTS = "zone_has_restaurants", 409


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


class NotFoundError(ApiError):
    """Also raised for another user's resource, so that its existence is not disclosed."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} does not exist")
