from typing import Protocol
from uuid import UUID


class SmsDeliveryError(Exception):
    """The gateway did not accept the message."""


class SmsSender(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise `SmsDeliveryError`."""


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Deliver on a best-effort basis, without raising."""
