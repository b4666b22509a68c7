"""Senders that log to memory and the terminal."""

from typing import NamedTuple
from uuid import UUID

from houma.notifications.outbox import Push
from houma.notifications.senders import PushSender


class Sms(NamedTuple):
    phone: str
    text: str


class FakeSmsSender:
    def __init__(self) -> None:
        self.messages: list[Sms] = []

    def send(self, phone: str, text: str) -> None:
        self.messages.append(Sms(phone, text))
        print(f"SMS to {phone}: {text}", flush=True)

    def find_latest_text(self, phone: str | None = None) -> str | None:
        """Return the latest text to `phone`, or to any number."""
        texts = (sms.text for sms in reversed(self.messages) if phone in (None, sms.phone))
        return next(texts, None)


class FakePushSender:
    """With `next_sender`, a push also reaches the phone."""

    def __init__(self, next_sender: PushSender | None = None) -> None:
        self.pushes: list[Push] = []
        self._next_sender = next_sender

    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.pushes.append(Push(user_id, title, body, data))
        print(f"Push to {user_id}: {title}: {body}", flush=True)
        if self._next_sender is not None:
            self._next_sender.send(user_id, title, body, data)
