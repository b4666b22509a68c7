import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException

from houma.auth.dependencies import BearerCredentials
from houma.auth.tokens import decode_token
from houma.database import UNAVAILABILITY_ERRORS
from houma.errors import ApiError
from houma.realtime.relay import AppRelay, Relay
from houma.runtime import AppRuntime, Runtime
from houma.sockets.access import SocketAccess
from houma.sockets.frames import CloseCode
from houma.sockets.handler import SocketHandler

RELAY_TIMEOUT_SECONDS = 3

router = APIRouter()


@router.websocket("/ws")
async def open_socket(
    websocket: WebSocket, runtime: AppRuntime, relay: AppRelay, credentials: BearerCredentials
) -> None:
    # A refusal before the handshake would reach the client without its close code.
    await websocket.accept()
    token = credentials.credentials if credentials else ""
    try:
        await serve_user(websocket, runtime, relay, token)
    except* WebSocketDisconnect:
        pass
    except* WebSocketException as group:
        error = group.exceptions[0]
        assert isinstance(error, WebSocketException)
        await close_socket(websocket, error.code, error.reason)
    except* ApiError:
        await close_socket(websocket, CloseCode.UNAUTHENTICATED, "token is invalid or revoked")
    except* (TimeoutError, *UNAVAILABILITY_ERRORS):
        await close_socket(websocket, CloseCode.TRY_AGAIN_LATER, "a backing service is unavailable")


async def serve_user(websocket: WebSocket, runtime: Runtime, relay: Relay, token: str) -> None:
    user_id = decode_token(runtime.settings, token).user_id
    await asyncio.wait_for(relay.subscribed.wait(), RELAY_TIMEOUT_SECONDS)
    # Registered before the session is read, so that no revocation falls between the two.
    with relay.registry.open_connection(user_id) as connection:
        access = SocketAccess(runtime, token)
        await SocketHandler(websocket, relay.registry, connection, access).serve_socket()


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    # Starlette raises RuntimeError if the other task has already found the socket closed.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code, reason)
