"""Turns an upload into upright WebP copies without metadata. The original is never stored."""

import io
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from houma.errors import ApiError, ErrorCode
from houma.restaurants.photo_urls import PhotoVariant

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# A thinner strip would be resized to a side of 0 pixels.
MAX_ASPECT_RATIO = 100

LARGE_SIZE_PIXELS = (1200, 1200)
COVER_SIZE_PIXELS = (896, 320)
THUMBNAIL_SIZE_PIXELS = (288, 288)
MAX_LIST_IMAGE_BYTES = 30_000
DEFAULT_QUALITY = 75
REDUCED_QUALITY = 50
DOWNSCALE_FACTOR = 0.85

PhotoFiles = dict[PhotoVariant, bytes]


def check_dimensions(size_pixels: tuple[int, int]) -> None:
    width, height = size_pixels
    if width * height > MAX_PIXEL_COUNT:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels, got {width}x{height}"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message)
    if max(size_pixels) > MAX_ASPECT_RATIO * min(size_pixels):
        message = f"file must have an aspect ratio within {MAX_ASPECT_RATIO}, got {width}x{height}"
        raise ApiError(ErrorCode.PHOTO_INVALID, message)


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return the upright image within `LARGE_SIZE_PIXELS`, with transparency made white."""
    try:
        # `open` reads only the header.
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            check_dimensions(source.size)
            source.draft("RGB", LARGE_SIZE_PIXELS)
            orientation = source.getexif().get(ExifTags.Base.Orientation)
            image = source.convert("RGBA")
    except Image.DecompressionBombError:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message) from None
    except (OSError, SyntaxError, ValueError, IndexError):
        raise ApiError(
            ErrorCode.PHOTO_INVALID, f"file must be a complete {', '.join(ACCEPTED_FORMATS)} image"
        ) from None
    image.thumbnail(LARGE_SIZE_PIXELS)
    # A new image holds the pixels and none of the metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    # Transposing the source would rewrite all its EXIF tags, and raise on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)


def encode_webp(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    image.save(output, "WEBP", quality=quality)
    return output.getvalue()


def render_list_image(image: Image.Image, size_pixels: tuple[int, int]) -> bytes:
    """Crop to `size_pixels`, then lower the quality and the size until the file is small enough."""
    image = ImageOps.fit(image, size_pixels)
    content = encode_webp(image, DEFAULT_QUALITY)
    while len(content) > MAX_LIST_IMAGE_BYTES:
        content = encode_webp(image, REDUCED_QUALITY)
        image = ImageOps.scale(image, DOWNSCALE_FACTOR)
    return content


def render_photo(file: BinaryIO) -> PhotoFiles:
    image = decode_photo(file)
    return {
        PhotoVariant.THUMBNAIL: render_list_image(image, THUMBNAIL_SIZE_PIXELS),
        PhotoVariant.COVER: render_list_image(image, COVER_SIZE_PIXELS),
        PhotoVariant.LARGE: encode_webp(image, DEFAULT_QUALITY),
    }
