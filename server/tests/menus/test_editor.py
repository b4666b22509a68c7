import pytest

from houma.menus import editing
from houma.users.models import Verification
from tests.factories import create_category, create_item, create_restaurant
from tests.order_steps import build_line, build_order_body, get_order, post_order
from tests.restaurants.requests import list_names, send_as_owner


def add_category(client, restaurant, name):
    return send_as_owner(client, restaurant, "POST", "menu/categories", {"name": name}).json()["id"]


def add_item(client, restaurant, category_id, name, **fields):
    body = {"categoryId": str(category_id), "name": name, "priceMad": 45} | fields
    return send_as_owner(client, restaurant, "POST", "menu/items", body).json()


def update_item(client, restaurant, item_id, **fields):
    return send_as_owner(client, restaurant, "PATCH", f"menu/items/{item_id}", fields).json()


def get_outline(client, restaurant, path="menu"):
    categories = send_as_owner(client, restaurant, "GET", path).json()["categories"]
    return [(entry["name"], [item["name"] for item in entry["items"]]) for entry in categories]


def test_new_item_is_public_and_searchable(client, restaurant):
    category_id = add_category(client, restaurant, "Soupes")
    options = [{"name": "Dattes", "priceMad": 2.5}]

    item = add_item(client, restaurant, category_id, " Harira ", priceMad=19.9, options=options)

    [category] = client.get(f"/restaurants/{restaurant.id}/menu").json()["categories"]
    assert category["items"] == [item]
    assert (item["name"], item["priceMad"], item["options"]) == ("Harira", 19.9, options)
    assert list_names(client, query="harira") == [restaurant.name]


def test_empty_category_appears_only_in_the_editor(client, restaurant):
    add_category(client, restaurant, "Soupes")

    assert get_outline(client, restaurant) == []
    assert get_outline(client, restaurant, "menu/editor") == [("Soupes", [])]


@pytest.mark.parametrize("values", [{"verification": Verification.PENDING}, {"is_suspended": True}])
def test_hidden_restaurant_edits_its_menu(client, values):
    restaurant = create_restaurant(**values)

    add_item(client, restaurant, add_category(client, restaurant, "Soupes"), "Harira")

    assert get_outline(client, restaurant, "menu/editor") == [("Soupes", ["Harira"])]


def test_update_changes_only_the_given_fields(client, restaurant):
    options = [{"name": "Pain", "priceMad": 2}]
    item = add_item(client, restaurant, create_category(restaurant).id, "Harira", options=options)

    updated_item = update_item(client, restaurant, item["id"], available=False)

    assert updated_item == item | {"available": False}


def test_moved_item_goes_to_the_end_of_its_new_category(client, restaurant):
    source_id, target_id = (add_category(client, restaurant, name) for name in ("A", "B"))
    item = add_item(client, restaurant, source_id, "Harira")
    add_item(client, restaurant, target_id, "Bissara")

    update_item(client, restaurant, item["id"], categoryId=target_id)

    assert get_outline(client, restaurant) == [("B", ["Bissara", "Harira"])]


def test_categories_and_items_are_reordered(client, restaurant):
    first_id, second_id = (add_category(client, restaurant, name) for name in ("A", "B"))
    item_ids = [add_item(client, restaurant, first_id, name)["id"] for name in ("1", "2", "3")]

    send_as_owner(client, restaurant, "PUT", "menu/category-order", {"ids": [second_id, first_id]})
    path = f"menu/categories/{first_id}/item-order"
    send_as_owner(client, restaurant, "PUT", path, {"ids": item_ids[::-1]})

    assert get_outline(client, restaurant, "menu/editor") == [("B", []), ("A", ["3", "2", "1"])]


def test_reordering_a_stale_list_is_refused(client, restaurant):
    first_id, _ = (add_category(client, restaurant, name) for name in ("A", "B"))

    response = send_as_owner(client, restaurant, "PUT", "menu/category-order", {"ids": [first_id]})

    assert response.json()["code"] == "menu_changed"


def test_category_is_renamed(client, restaurant):
    path = f"menu/categories/{create_item(restaurant, name='Harira').category_id}"

    send_as_owner(client, restaurant, "PATCH", path, {"name": "Soupes"})

    assert get_outline(client, restaurant) == [("Soupes", ["Harira"])]


def test_deleting_a_category_deletes_its_items(client, restaurant):
    item = create_item(restaurant, name="Harira")

    send_as_owner(client, restaurant, "DELETE", f"menu/categories/{item.category_id}")

    assert get_outline(client, restaurant, "menu/editor") == []
    assert list_names(client, query="harira") == []


def test_deleted_item_leaves_the_menu_and_stays_on_the_receipt(client, restaurant, customer):
    body = build_order_body(customer, restaurant)
    item = create_item(restaurant, name="Rfissa", price_mad=45)
    order = post_order(client, customer, body | {"lines": [build_line(item, qty=2)]}).json()

    send_as_owner(client, restaurant, "DELETE", f"menu/items/{item.id}")

    assert "Rfissa" not in client.get(f"/restaurants/{restaurant.id}/menu").text
    [line] = get_order(client, customer, order)["lines"]
    assert (line["name"], line["linePriceMad"]) == ("Rfissa", 90)


@pytest.mark.parametrize(
    "fields",
    [
        {"priceMad": 12.505},
        {"priceMad": -1},
        {"priceMad": 10_001},
        {"priceMad": None},
        {"name": " "},
        {"description": "a\x00"},
        {"options": [{"name": "Pain", "priceMad": 1}, {"name": "pain ", "priceMad": 2}]},
    ],
)
def test_invalid_item_is_refused(client, restaurant, fields):
    item = create_item(restaurant)

    assert update_item(client, restaurant, item.id, **fields)["code"] == "invalid_input"


def test_item_count_is_limited(client, restaurant, monkeypatch):
    monkeypatch.setattr(editing, "MAX_ITEMS", 1)
    category_id = create_item(restaurant).category_id

    assert add_item(client, restaurant, category_id, "Harira")["code"] == "menu_full"
