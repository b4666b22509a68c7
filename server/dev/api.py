"""The development API: `python -m dev.api`."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.logs import configure_dev_logging
from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from dev.socket_authorization import SubprotocolAuthorizationMiddleware
from houma.app import create_app
from houma.runtime import Services, create_socket_push_sender
from houma.server import UVICORN_OPTIONS


def create_dev_app(settings: DevSettings) -> FastAPI:
    configure_dev_logging()
    sms_sender = FakeSmsSender()
    push_sender = FakePushSender(create_socket_push_sender(settings))
    app = create_app(settings, Services(sms_sender, push_sender))
    app.add_middleware(SubprotocolAuthorizationMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/sms")
    async def get_latest_sms(phone: str | None = None) -> dict[str, str | None]:
        # An unescaped "+" in a query string arrives as a space.
        return {"text": sms_sender.find_latest_text(phone and phone.replace(" ", "+"))}

    return app


if __name__ == "__main__":
    dev_settings = DevSettings()
    uvicorn.run(
        create_dev_app(dev_settings),
        host=dev_settings.dev_host,
        port=dev_settings.dev_port,
        **UVICORN_OPTIONS,
    )
