from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from houma.auth.dependencies import CurrentUser
from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.menus.editing import check_capacity
from houma.menus.models import Photo
from houma.menus.photo_rendering import render_photo
from houma.menus.photo_storage import get_photo_path, write_photo_files
from houma.menus.schemas import MAX_ITEMS, UploadedPhoto
from houma.menus.service import UNREFERENCED_PHOTO_LIFETIME
from houma.restaurants.membership import get_member_or_raise
from houma.restaurants.parameters import RestaurantId
from houma.restaurants.photo_urls import PhotoVariant, build_photo_url
from houma.runtime import AppRuntime

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_PHOTOS = 2 * MAX_ITEMS
UPLOAD_RATE_LIMIT = "30/minute"
# A photo's files never change: a new upload gets a new id.
CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

router = APIRouter(tags=["photos"])


@router.post(
    "/restaurants/{restaurantId}/photos",
    status_code=201,
    max_body_size=MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def upload_photo(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, file: UploadFile
) -> UploadedPhoto:
    """The photo expires unless a menu item references its id."""
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        check_capacity(session, Photo, restaurant_id, MAX_PHOTOS)
    runtime.rate_limiter.consume_or_raise("photo", UPLOAD_RATE_LIMIT, str(user.id))
    if (file.size or 0) > MAX_FILE_SIZE_BYTES:
        raise ApiError(
            ErrorCode.PHOTO_TOO_LARGE,
            f"file must be at most {MAX_FILE_SIZE_BYTES} bytes, got {file.size}",
        )
    files = render_photo(file.file)

    expires_at = get_current_time() + UNREFERENCED_PHOTO_LIFETIME
    photo = Photo(restaurant_id=restaurant_id, expires_at=expires_at)
    # The row is committed first, so that a failure leaves no file that the clean-up cannot find.
    with runtime.begin_transaction() as session:
        session.add(photo)
    write_photo_files(runtime.settings, photo.id, files)
    return UploadedPhoto(
        id=photo.id,
        thumbnail_url=build_photo_url(photo.id, PhotoVariant.THUMBNAIL),
        photo_url=build_photo_url(photo.id, PhotoVariant.LARGE),
    )


@router.get("/photos/{photoId}/{variant}.webp", include_in_schema=False)
def get_photo(
    runtime: AppRuntime, photo_id: Annotated[UUID, Path(alias="photoId")], variant: PhotoVariant
) -> FileResponse:
    path = get_photo_path(runtime.settings, photo_id, variant)
    if not path.is_file():
        raise NotFoundError("photo", photo_id)
    return FileResponse(path, media_type="image/webp", headers=CACHE_HEADERS)
