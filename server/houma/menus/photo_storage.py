from pathlib import Path
from uuid import UUID

from sqlalchemy import exists, select

from houma.clock import get_current_time
from houma.config import Settings
from houma.menus.models import MenuItem, Photo
from houma.menus.photo_rendering import PhotoFiles
from houma.restaurants.photo_urls import PhotoVariant
from houma.runtime import Runtime

DELETION_BATCH_SIZE = 500


def get_photo_path(settings: Settings, photo_id: UUID, variant: PhotoVariant) -> Path:
    # The two-digit level keeps each directory small.
    return settings.uploads_directory / photo_id.hex[:2] / f"{photo_id}-{variant}.webp"


def write_photo_files(settings: Settings, photo_id: UUID, files: PhotoFiles) -> None:
    for variant, content in files.items():
        path = get_photo_path(settings, photo_id, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_expired_photos(runtime: Runtime) -> None:
    statement = (
        select(Photo)
        .where(
            Photo.expires_at <= get_current_time(), ~exists().where(MenuItem.photo_id == Photo.id)
        )
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with runtime.begin_transaction() as session:
        for photo in session.scalars(statement).all():
            for variant in PhotoVariant:
                get_photo_path(runtime.settings, photo.id, variant).unlink(missing_ok=True)
            session.delete(photo)
