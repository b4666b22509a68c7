"""The database checks of a socket, run off the event loop."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

import anyio
from sqlalchemy.orm import Session

from houma.auth.tokens import authenticate_token
from houma.orders.access import can_subscribe_to_order
from houma.runtime import Runtime
from houma.users.schemas import UserRead
from houma.users.service import get_user_or_raise

# Thousands of sockets reconnect at once after a restart. HTTP keeps the other connections.
QUERY_LIMITER = anyio.CapacityLimiter(4)

ResultT = TypeVar("ResultT")


class SocketAccess:
    def __init__(self, runtime: Runtime, token: str) -> None:
        self._runtime = runtime
        self._token = token

    async def load_user(self) -> UserRead:
        """Raise `ApiError` if the token has expired or is revoked."""

        def read_user(session: Session) -> UserRead:
            principal = authenticate_token(session, self._runtime.settings, self._token)
            return UserRead.model_validate(get_user_or_raise(session, principal.id))

        return await self._run_query(read_user)

    async def can_subscribe(self, user_id: UUID, order_id: UUID) -> bool:
        return await self._run_query(
            lambda session: can_subscribe_to_order(session, user_id, order_id)
        )

    async def _run_query(self, query: Callable[[Session], ResultT]) -> ResultT:
        def run_in_session() -> ResultT:
            with self._runtime.open_read_session() as session:
                return query(session)

        return await anyio.to_thread.run_sync(run_in_session, limiter=QUERY_LIMITER)
