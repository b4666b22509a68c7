from enum import StrEnum
from typing import overload
from uuid import UUID


class PhotoVariant(StrEnum):
    THUMBNAIL = "thumbnail"
    COVER = "cover"
    LARGE = "large"


@overload
def build_photo_url(photo_id: UUID, variant: PhotoVariant) -> str: ...
@overload
def build_photo_url(photo_id: None, variant: PhotoVariant) -> None: ...
def build_photo_url(photo_id: UUID | None, variant: PhotoVariant) -> str | None:
    return None if photo_id is None else f"/photos/{photo_id}/{variant}.webp"
