import io
import random
from datetime import timedelta

import pytest
from PIL import ExifTags, Image

from houma.menus.photo_storage import delete_expired_photos
from tests.factories import create_item, create_restaurant
from tests.restaurants.requests import get_page, send_as_owner


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_JPEG = encode_image(Image.new("RGB", (300, 200), "orange"))


def upload_photo(client, restaurant, content=SMALL_JPEG):
    return client.post(
        f"/restaurants/{restaurant.id}/photos",
        files={"file": ("photo.jpg", content, "image/jpeg")},
        headers=restaurant.owner.headers,
    )


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).content))


def set_item_photo(client, restaurant, item, photo_id):
    return send_as_owner(
        client, restaurant, "PATCH", f"menu/items/{item.id}", {"photoId": photo_id}
    )


def test_phone_photo_is_stored_upright_resized_and_without_metadata(client, restaurant):
    sensor_image = Image.new("RGB", (4000, 3000), "black")
    sensor_image.paste("white", (0, 0, 2000, 3000))
    exif = Image.Exif()
    # Orientation 6 turns the sensor's left half into the top half.
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = encode_image(sensor_image, exif=exif, comment="private", xmp=b"<private/>")

    image = download_image(client, upload_photo(client, restaurant, content).json()["photoUrl"])

    assert (image.format, image.size) == ("WEBP", (900, 1200))
    luminance = image.convert("L")
    assert luminance.getpixel((800, 100)) > 240 > 15 > luminance.getpixel((100, 1100))
    assert not {"exif", "xmp", "comment", "icc_profile"} & image.info.keys()


def test_photo_with_a_malformed_exif_tag_is_stored_upright(client, restaurant):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    content = encode_image(Image.new("RGB", (300, 200)), exif=exif)
    # Renumbers the text tag Make as XResolution, which must be a number.
    malformed_content = content.replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")
    assert malformed_content != content

    photo = upload_photo(client, restaurant, malformed_content).json()

    assert download_image(client, photo["photoUrl"]).size == (200, 300)


def test_list_images_of_a_noisy_photo_stay_within_30_kb(client, restaurant):
    noise = Image.frombytes("RGB", (900, 320), random.Random(1).randbytes(900 * 320 * 3))
    photo = upload_photo(client, restaurant, encode_image(noise, "PNG")).json()
    set_item_photo(client, restaurant, create_item(restaurant), photo["id"])

    [row] = get_page(client)["items"]

    for url in (row["thumbnailUrl"], row["coverUrl"]):
        response = client.get(url)
        assert response.headers["Content-Type"] == "image/webp"
        assert len(response.content) <= 30_000


def test_transparent_pixels_become_white(client, restaurant):
    content = encode_image(Image.new("RGBA", (50, 50)), "PNG")

    image = download_image(client, upload_photo(client, restaurant, content).json()["photoUrl"])

    assert image.convert("L").getpixel((0, 0)) > 250


def test_photo_is_served_with_long_cache_headers(client, restaurant):
    response = client.get(upload_photo(client, restaurant).json()["thumbnailUrl"])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg/>",
        SMALL_JPEG[:-300],
        encode_image(Image.new("RGB", (9, 9)), "TIFF"),
        encode_image(Image.new("RGB", (20_000, 1))),
    ],
    ids=["empty", "text", "truncated", "unsupported format", "strip"],
)
def test_content_that_is_not_a_photo_is_refused(client, restaurant, content):
    assert upload_photo(client, restaurant, content).json()["code"] == "photo_invalid"


@pytest.mark.parametrize("side_pixels", [7100, 14_000])
def test_more_than_50_megapixels_is_refused_from_the_header(client, restaurant, side_pixels):
    header = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")[:100]

    assert upload_photo(client, restaurant, header).json()["code"] == "photo_too_large"


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(10 * 2**20, 201), (10 * 2**20 + 1, 422), (11 * 2**20, 413)]
)
def test_file_size_is_limited_to_10_mb(client, restaurant, size_bytes, expected_status):
    content = SMALL_JPEG.ljust(size_bytes, b"\0")

    assert upload_photo(client, restaurant, content).status_code == expected_status


def test_cover_is_the_photo_of_the_first_available_item(client, restaurant):
    sold_out_item = create_item(restaurant, available=False, sort=0)
    available_item = create_item(restaurant, category_id=sold_out_item.category_id, sort=1)
    photos = [upload_photo(client, restaurant).json() for _ in range(2)]

    set_item_photo(client, restaurant, sold_out_item, photos[0]["id"])
    set_item_photo(client, restaurant, available_item, photos[1]["id"])

    assert get_page(client)["items"][0]["thumbnailUrl"] == photos[1]["thumbnailUrl"]


def test_photo_of_another_restaurant_is_refused(client, restaurant):
    photo = upload_photo(client, create_restaurant()).json()

    response = set_item_photo(client, restaurant, create_item(restaurant), photo["id"])

    assert response.json()["code"] == "photo_expired"


def test_only_unreferenced_photos_are_deleted_after_two_days(client, runtime, clock, restaurant):
    unused, replaced, current = (upload_photo(client, restaurant).json() for _ in range(3))
    item = create_item(restaurant)
    set_item_photo(client, restaurant, item, replaced["id"])
    set_item_photo(client, restaurant, item, current["id"])

    def list_statuses_after(delay):
        clock.shift(delay)
        delete_expired_photos(runtime)
        return [client.get(photo["photoUrl"]).status_code for photo in (unused, replaced, current)]

    assert list_statuses_after(timedelta(days=1)) == [200, 200, 200]
    assert list_statuses_after(timedelta(days=1)) == [404, 404, 200]
