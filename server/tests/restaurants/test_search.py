import pytest

from tests.factories import create_item, create_restaurant, get_point_north
from tests.restaurants.requests import get_page, list_names


@pytest.mark.parametrize(
    ("dish_name", "query"),
    [
        ("Crêpe au chocolat", "CREPE"),
        ("Tajine de bœuf", "boeuf"),
        ("Tajine de kefta", "taj"),
        ("Tajine de kefta", "tagi"),
        ("Tajine de kefta", "طاجين"),
        ("طاجين اللحم", "tagine"),
        ("Tajine au poulet", "  poulet, tajine de "),
        ("Crevette grillée", "crevettes"),
        ("M’semen", "msemen"),
        ("حريرة", "حَرِيـــره"),
        ("أتاي", "اتاي"),
        ("حلوى", "حلوي"),
        ("طاجين بالبرقوق", "برقوق"),
        ("كسكس", "الكسكس"),
        ("Pizza 4 fromages", "\u200f٤ fromages"),
    ],
)
def test_dish_is_found_as_people_type_it(client, dish_name, query):
    restaurant = create_restaurant()
    create_item(restaurant, name="Salade")
    create_item(restaurant, name=dish_name)

    [row] = get_page(client, query=query)["items"]

    assert row["matchedDish"]["name"] == dish_name


def test_match_on_the_restaurant_name_has_no_dish(client):
    create_item(create_restaurant(name="Pizzeria de l’Oasis"), name="Lasagnes")

    [row] = get_page(client, query="l'oasis")["items"]

    assert row["matchedDish"] is None


def test_words_must_belong_to_one_name(client):
    restaurant = create_restaurant()
    create_item(restaurant, name="Tajine de kefta")
    create_item(restaurant, name="Sandwich au poulet")

    assert list_names(client, query="tajine poulet") == []


def test_sold_out_dish_is_not_found(client):
    create_item(create_restaurant(), name="Harira", available=False)

    assert list_names(client, query="harira") == []


def test_search_keeps_the_distance_order(client):
    create_restaurant(name="Harira", **get_point_north(2))
    create_item(create_restaurant(name="Snack", **get_point_north(1)), name="Harira")

    assert list_names(client, query="harira") == ["Snack", "Harira"]


def test_search_combines_with_ids(client):
    create_restaurant(name="Snack Atlas")
    favourites = [create_restaurant(name=name).id for name in ("Snack Nour", "Dar Nour")]

    assert list_names(client, query="snack", restaurantIds=favourites) == ["Snack Nour"]


@pytest.mark.parametrize("query", ["%", "' | !x:*", "\\", "🍕", "pizza"])
def test_query_without_a_match_returns_an_empty_page(client, query):
    create_item(create_restaurant(), name="Pita")

    assert list_names(client, query=query) == []


def test_blank_query_does_not_filter(client):
    create_restaurant(name="Snack")

    assert list_names(client, query="  ") == ["Snack"]
