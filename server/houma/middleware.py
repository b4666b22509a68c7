from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from houma.clock import get_current_time, to_local_time


class RequestContextMiddleware:
    """Adds the request id, and the server's time and UTC offset, to every response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                local_time = to_local_time(get_current_time())
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Server-Time"] = local_time.isoformat(timespec="milliseconds")
            await send(message)

        await self.app(scope, receive, send_with_headers)
