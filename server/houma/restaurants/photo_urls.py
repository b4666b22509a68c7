from enum import StrEnum
from uuid import UUID


class PhotoVariant(StrEnum):
    THUMBNAIL = "thumbnail"
    COVER = "cover"
    LARGE = "large"


def build_photo_url(photo_id: UUID | None, variant: PhotoVariant) -> str | None:
    return None if photo_id is None else f"/photos/{photo_id}/{variant}.webp"
