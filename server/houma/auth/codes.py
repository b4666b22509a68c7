"""Sign-in codes. Their rows also hold the per-phone limits, which so survive the loss of Redis."""

import hmac
import math
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from houma.auth.models import SignInCode
from houma.auth.schemas import CODE_DIGIT_COUNT, CodeIncorrectDetails
from houma.clock import get_current_time
from houma.config import Settings
from houma.errors import ApiError, ErrorCode, RateLimitError

CODE_LIFETIME_SECONDS = 300
MAX_FAILED_ATTEMPTS_PER_CODE = 5
REQUEST_WINDOW = timedelta(hours=1)
FAILED_ATTEMPT_WINDOW = timedelta(days=1)


class WrongCodeError(ApiError):
    """The caller must commit before raising it further, or the attempt is not counted."""


def calculate_code_hmac(settings: Settings, phone: str, code: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{phone}:{code}".encode(), "sha256")


def lock_recent_codes(session: Session, phone: str) -> Sequence[SignInCode]:
    """Return the codes of the last day, newest first, and serialise the requests for `phone`."""
    # An advisory lock also covers a phone that has no row yet.
    session.execute(select(func.pg_advisory_xact_lock(int(phone))))
    statement = (
        select(SignInCode)
        .where(SignInCode.phone == phone)
        .where(SignInCode.created_at > get_current_time() - FAILED_ATTEMPT_WINDOW)
        .order_by(SignInCode.created_at.desc())
    )
    return session.scalars(statement).all()


def refuse_until(allowed_at: datetime, message: str) -> None:
    delay_seconds = (allowed_at - get_current_time()).total_seconds()
    if delay_seconds > 0:
        raise RateLimitError(message, math.ceil(delay_seconds))


def count_daily_attempts_or_raise(settings: Settings, recent_codes: Sequence[SignInCode]) -> int:
    """Return how many wrong attempts the phone has left today."""
    remaining_count = settings.failed_attempts_per_phone_per_day
    for code in recent_codes:
        remaining_count -= code.failed_attempt_count
        if remaining_count <= 0:
            refuse_until(code.created_at + FAILED_ATTEMPT_WINDOW, "too many wrong codes for phone")
    return remaining_count


def create_code(session: Session, settings: Settings, phone: str) -> tuple[SignInCode, str]:
    """Return the row, not yet marked as sent, and the code in clear."""
    recent_codes = lock_recent_codes(session, phone)
    count_daily_attempts_or_raise(settings, recent_codes)
    if len(recent_codes) >= settings.codes_per_phone_per_hour:
        oldest_counted_code = recent_codes[settings.codes_per_phone_per_hour - 1]
        refuse_until(oldest_counted_code.created_at + REQUEST_WINDOW, "too many codes for phone")
    if recent_codes:
        resend_delay = timedelta(seconds=settings.code_resend_delay_seconds)
        refuse_until(recent_codes[0].created_at + resend_delay, "a code was just sent to phone")

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    row = SignInCode(
        phone=phone,
        code_hmac=calculate_code_hmac(settings, phone, code),
        expires_at=get_current_time() + timedelta(seconds=CODE_LIFETIME_SECONDS),
    )
    session.add(row)
    return row, code


def consume_code(session: Session, settings: Settings, phone: str, code: str) -> None:
    """Check `code` against the newest one sent. A rollback leaves a correct code valid."""
    recent_codes = lock_recent_codes(session, phone)
    daily_attempt_count = count_daily_attempts_or_raise(settings, recent_codes)
    row = next((recent_code for recent_code in recent_codes if recent_code.is_sent), None)
    if row is None or row.is_used or row.expires_at <= get_current_time():
        raise ApiError(ErrorCode.CODE_EXPIRED, "phone has no valid code: request a new one")

    attempt_count = min(
        MAX_FAILED_ATTEMPTS_PER_CODE - row.failed_attempt_count, daily_attempt_count
    )
    if attempt_count > 0:
        if hmac.compare_digest(row.code_hmac, calculate_code_hmac(settings, phone, code)):
            row.is_used = True
            return
        row.failed_attempt_count += 1
    if attempt_count <= 1:
        raise WrongCodeError(ErrorCode.CODE_ATTEMPTS_EXHAUSTED, "code has no attempts left")
    details = CodeIncorrectDetails(remaining_attempts=attempt_count - 1)
    raise WrongCodeError(ErrorCode.CODE_INCORRECT, "code is incorrect", details=details)
