import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from houma.config import Settings
from houma.error_handlers import add_error_handlers
from houma.middleware import AppVersionMiddleware, BodySizeErrorMiddleware, RequestContextMiddleware
from houma.realtime.relay import Relay
from houma.routes import include_api_routers
from houma.runtime import Runtime, Services

MAX_BODY_SIZE_BYTES = 128 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    runtime = Runtime(settings, services)
    relay = Relay(settings)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            relay_task = tasks.create_task(relay.run_forever())
            yield
            relay_task.cancel()
        runtime.close_connections()

    app = FastAPI(
        lifespan=manage_lifespan,
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.runtime = runtime
    app.state.relay = relay
    # The last one added runs first. A route may raise the body limit with `max_body_size`.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    app.add_middleware(BodySizeErrorMiddleware)
    app.add_middleware(AppVersionMiddleware, minimum_version=settings.minimum_app_version)
    app.add_middleware(RequestContextMiddleware)
    add_error_handlers(app)
    include_api_routers(app.router)
    return app
