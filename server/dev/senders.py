"""Senders that log to memory and the terminal."""

from typing import NamedTuple
from uuid import UUID

from houma.notifications.outbox import Push


class Sms(NamedTuple):
    phone: str
    text: str


class FakeSmsSender:
    def __init__(self) -> None:
        self.messages: list[Sms] = []

    def send(self, phone: str, text: str) -> None:
        self.messages.append(Sms(phone, text))
        print(f"SMS to {phone}: {text}", flush=True)

    def find_latest_text(self, phone: str) -> str | None:
        return next((sms.text for sms in reversed(self.messages) if sms.phone == phone), None)


class FakePushSender:
    def __init__(self) -> None:
        self.pushes: list[Push] = []

    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.pushes.append(Push(user_id, title, body, data))
        print(f"Push to {user_id}: {title}: {body}", flush=True)
