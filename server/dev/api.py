"""The development API: `python -m dev.api`."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from dev.socket_authorization import SubprotocolAuthorizationMiddleware
from houma.app import create_app
from houma.errors import NotFoundError
from houma.runtime import Services


def create_dev_app(settings: DevSettings) -> FastAPI:
    sms_sender = FakeSmsSender()
    app = create_app(settings, Services(sms_sender, FakePushSender()))
    app.add_middleware(SubprotocolAuthorizationMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/sms")
    def get_latest_sms(phone: str) -> dict[str, str]:
        # An unescaped "+" in a query string arrives as a space.
        text = sms_sender.find_latest_text(phone.replace(" ", "+"))
        if text is None:
            raise NotFoundError("SMS to", phone)
        return {"text": text}

    return app


if __name__ == "__main__":
    dev_settings = DevSettings()
    uvicorn.run(
        create_dev_app(dev_settings),
        host=dev_settings.dev_host,
        port=dev_settings.dev_port,
        access_log=False,
    )
