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


async def require_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "header Authorization: Bearer is required")
    return credentials.credentials


UnverifiedToken = Annotated[str, Depends(require_token)]


def authenticate_request(runtime: AppRuntime, token: UnverifiedToken) -> Principal:
    with runtime.open_read_session() as session:
        return authenticate_token(session, runtime.settings, token)


CurrentUser = Annotated[Principal, Depends(authenticate_request)]


async def require_admin(user: CurrentUser) -> Principal:
    if Role.ADMIN not in user.roles:
        raise ApiError(ErrorCode.FORBIDDEN, "role admin is required")
    return user


CurrentAdmin = Annotated[Principal, Depends(require_admin)]
