import re
import time
from functools import lru_cache
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.status import HTTP_413_CONTENT_TOO_LARGE
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from houma.clock import get_current_time, to_local_time
from houma.error_handlers import build_error_response
from houma.errors import ApiError, ErrorCode

VERSION_PATTERN = re.compile(r"([0-9]{1,9})\.([0-9]{1,9})(?:\.([0-9]{1,9}))?")

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Logs each request, and adds its id and the server's time and UTC offset to the response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                local_time = to_local_time(get_current_time())
                headers = MutableHeaders(scope=message)
                # iOS stores a response without this header on disk, with its request's token.
                headers.setdefault("Cache-Control", "no-store")
                headers.append("X-Request-Id", request_id)
                headers.append("X-Server-Time", local_time.isoformat(timespec="milliseconds"))
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    error = ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error")
                    await build_error_response(error)(scope, receive, send_with_headers)
            logger.info(
                "request",
                method=scope["method"],
                # The name only: paths and query strings hold ids and coordinates.
                endpoint=getattr(scope.get("route"), "name", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodySizeErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            is_too_large = is_too_large or message.get("status") == HTTP_413_CONTENT_TOO_LARGE
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = ApiError(ErrorCode.REQUEST_TOO_LARGE, "body exceeds the route's size limit")
            await build_error_response(error)(scope, receive, send)


@lru_cache(maxsize=64)
def parse_version(text: str) -> tuple[int, ...] | None:
    match = VERSION_PATTERN.match(text)
    return tuple(map(int, match.groups(default="0"))) if match else None


class AppVersionMiddleware:
    """Refuses an outdated app. A request without a version, such as a health check, passes."""

    def __init__(self, app: ASGIApp, minimum_version: str) -> None:
        self.app = app
        self.minimum_version = minimum_version

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and self._is_outdated(Headers(scope=scope)):
            message = f"X-App-Version must be at least {self.minimum_version}"
            error = ApiError(ErrorCode.APP_VERSION_UNSUPPORTED, message)
            await build_error_response(error)(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    def _is_outdated(self, headers: Headers) -> bool:
        version = parse_version(headers.get("X-App-Version", ""))
        return version is not None and version < (parse_version(self.minimum_version) or ())
