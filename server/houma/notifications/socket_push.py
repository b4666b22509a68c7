from uuid import UUID

from houma.realtime.events import PushEvent
from houma.realtime.publisher import EventPublisher, RelayMessage


class SocketPushSender:
    """Publishes on the user's sockets. The app shows the event as a local notification."""

    def __init__(self, publisher: EventPublisher) -> None:
        self._publisher = publisher

    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        frame = PushEvent(title=title, body=body, data=data).model_dump_json()
        self._publisher.publish_messages([RelayMessage(user_ids=[user_id], frame=frame)])
