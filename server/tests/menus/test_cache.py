from fastapi.testclient import TestClient

from houma.app import create_app
from houma.menus.models import RenderedMenu
from tests.factories import create_item, load_row, update_row
from tests.restaurants.requests import send_as_owner


def get_menu(client, restaurant, etag=""):
    return client.get(f"/restaurants/{restaurant.id}/menu", headers={"If-None-Match": etag})


def test_matching_etag_gets_304(client, restaurant):
    etag = get_menu(client, restaurant).headers["ETag"]

    for header in (etag, f"W/{etag}"):
        response = get_menu(client, restaurant, header)
        assert (response.status_code, response.content) == (304, b"")


def test_edit_shows_at_once_on_another_worker(client, runtime, restaurant):
    item = create_item(restaurant, price_mad=20)
    with TestClient(create_app(runtime.settings, runtime.services)) as other_worker:
        etag = get_menu(other_worker, restaurant).headers["ETag"]

        send_as_owner(client, restaurant, "PATCH", f"menu/items/{item.id}", {"priceMad": 22})

        menu = get_menu(other_worker, restaurant, etag).json()
    assert menu["categories"][0]["items"][0]["priceMad"] == 22


def test_stored_menu_equals_the_first_response(client, restaurant):
    create_item(restaurant, name="طاجين")

    first_response = get_menu(client, restaurant)

    assert load_row(RenderedMenu, restaurant.id) is not None
    assert get_menu(client, restaurant).content == first_response.content


def test_suspension_hides_a_cached_menu(client, restaurant):
    etag = get_menu(client, restaurant).headers["ETag"]

    update_row(restaurant, is_suspended=True)

    assert get_menu(client, restaurant, etag).status_code == 404
