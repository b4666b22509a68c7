from typing import Annotated
from uuid import UUID

from pydantic import Field

from houma.schemas import ApiModel, Latitude, Longitude, Name, Note

Locality = Annotated[Note, Field(min_length=1)]


class AddressCreate(ApiModel):
    label: Name
    text: Locality
    lat: Latitude
    lng: Longitude
    details: Note = ""
    instructions: Note = ""
    is_default: bool = False


class AddressUpdate(ApiModel):
    """An absent field keeps its value. The default changes only by choosing another address."""

    label: Name | None = None
    text: Locality | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    details: Note | None = None
    instructions: Note | None = None
    is_default: bool = False


class AddressRead(ApiModel):
    id: UUID
    label: str
    text: str
    lat: float
    lng: float
    details: str
    instructions: str
    is_default: bool
