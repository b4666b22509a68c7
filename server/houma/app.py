from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from houma.config import Settings
from houma.error_handlers import add_error_handlers
from houma.middleware import RequestContextMiddleware
from houma.routes import api_router
from houma.runtime import Runtime, Services

MAX_BODY_SIZE_BYTES = 128 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    runtime = Runtime(settings, services)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        runtime.close_connections()

    app = FastAPI(lifespan=manage_lifespan, max_body_size=MAX_BODY_SIZE_BYTES, openapi_url=None)
    app.state.runtime = runtime
    app.add_middleware(RequestContextMiddleware)
    add_error_handlers(app)
    app.include_router(api_router)
    return app
