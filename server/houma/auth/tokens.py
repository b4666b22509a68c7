from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from houma.auth.models import AuthSession
from houma.clock import get_current_time
from houma.config import Settings
from houma.errors import ApiError, ErrorCode
from houma.users.models import Role, User

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000

SELECT_SESSION_USER = (
    select(User.id, User.roles)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), User.banned_at.is_(None))
)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller."""

    id: UUID
    roles: list[Role]
    auth_session_id: UUID


class TokenClaims(NamedTuple):
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(
    session: Session,
    settings: Settings,
    user_id: UUID,
    *,
    device_model: str | None = None,
    app_version: str | None = None,
) -> str:
    auth_session = AuthSession(
        id=uuid4(),
        user_id=user_id,
        device_model=device_model,
        app_version=app_version,
        expires_at=get_current_time() + TOKEN_LIFETIME,
    )
    session.add(auth_session)
    claims = {"sub": str(user_id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


# A phone sends one token with every request. A refused token raises, and so is never cached.
@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def verify_token(secret_key: SecretStr, token: str) -> TokenClaims:
    claims = jwt.decode(token, load_signing_key(secret_key), [TOKEN_ALGORITHM])
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sub"]), UUID(claims["jti"]), expires_at)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Check the signature and the expiry, but not whether the token is revoked."""
    with suppress(jwt.InvalidTokenError):
        claims = verify_token(settings.secret_key, token)
        if claims.expires_at > get_current_time():
            return claims
    raise ApiError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired")


def authenticate_token(session: Session, settings: Settings, token: str) -> Principal:
    auth_session_id = decode_token(settings, token).auth_session_id
    parameters = {"auth_session_id": auth_session_id}
    row = session.connection().execute(SELECT_SESSION_USER, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is revoked")
    return Principal(id=row.id, roles=row.roles, auth_session_id=auth_session_id)
