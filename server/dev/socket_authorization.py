from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class SubprotocolAuthorizationMiddleware:
    """Turns the subprotocols `bearer, <token>` into the `Authorization` header.

    A browser cannot set headers on a WebSocket, so the preview sends its token this way.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = "bearer"
            await send(message)

        match scope.get("subprotocols"):
            case ["bearer", token]:
                MutableHeaders(scope=scope)["Authorization"] = f"Bearer {token}"
                await self.app(scope, receive, send_with_subprotocol)
            case _:
                await self.app(scope, receive, send)
