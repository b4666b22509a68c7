"""Frames that the client sends on the WebSocket, and the codes with which the server closes it."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from fastapi import WebSocketException
from pydantic import Field, TypeAdapter, ValidationError

from houma.schemas import ApiModel


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    UNAUTHENTICATED = 4401
    IDLE_TIMEOUT = 4408


class HeartbeatFrame(ApiModel):
    type: Literal["heartbeat"]


class SubscribeFrame(ApiModel):
    type: Literal["subscribe"]
    order_id: UUID


class UnsubscribeFrame(ApiModel):
    type: Literal["unsubscribe"]
    order_id: UUID


ClientFrame = Annotated[
    HeartbeatFrame | SubscribeFrame | UnsubscribeFrame, Field(discriminator="type")
]
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


def parse_client_frame(text: str) -> ClientFrame:
    try:
        return CLIENT_FRAME_ADAPTER.validate_json(text)
    except ValidationError:
        reason = "frame must be JSON text: heartbeat, or subscribe or unsubscribe with orderId"
        raise WebSocketException(CloseCode.INVALID_FRAME, reason) from None
