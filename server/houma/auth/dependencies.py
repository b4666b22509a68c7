from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from houma.auth.tokens import Principal, authenticate_token
from houma.errors import ApiError, ErrorCode
from houma.runtime import AppRuntime
from houma.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(runtime: AppRuntime, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "header Authorization: Bearer is required")
    with runtime.open_read_session() as session:
        return authenticate_token(session, runtime.settings, credentials.credentials)


CurrentUser = Annotated[Principal, Depends(authenticate_request)]


async def require_admin(user: CurrentUser) -> Principal:
    if Role.ADMIN not in user.roles:
        raise ApiError(ErrorCode.FORBIDDEN, "role admin is required")
    return user


CurrentAdmin = Annotated[Principal, Depends(require_admin)]
