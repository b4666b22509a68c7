import pytest

from tests.factories import create_item, create_member, create_restaurant, create_user


def search_names(call_admin, query):
    result = call_admin("GET", "search", query=query).json()
    return [item["name"] for item in result["users"] + result["restaurants"]]


@pytest.mark.parametrize(
    "query",
    ["06 23 45 67 89", "+212 0623456789", "00212 6-23-45-67-89", "٠٦٢٣٤٥٦٧٨٩", "623456789", "0623"],
)
def test_phone_matches_in_every_spelling(call_admin, query):
    create_user(name="Hassan Idrissi", phone="+212623456789")
    create_user(phone="+212624000000")

    assert search_names(call_admin, query) == ["Hassan Idrissi"]


@pytest.mark.parametrize(
    ("name", "query"),
    [("Aïcha Benali", "BENALI aic"), ("أمينة العلوي", "امينه"), ("Hassan Idrissi", " idr ")],
)
def test_name_matches_across_case_accents_and_word_order(call_admin, name, query):
    create_user(name=name)

    assert search_names(call_admin, query) == [name]


def test_renamed_user_is_found_by_the_new_name(client, call_admin, customer):
    client.patch("/users/me", json={"name": "Khadija Tazi"}, headers=customer.headers)

    assert search_names(call_admin, "tazi") == ["Khadija Tazi"]


@pytest.mark.parametrize("query", ["rotisserie", "05 22 11"])
def test_suspended_restaurant_is_found(call_admin, query):
    create_restaurant(name="Rôtisserie Al Amal", phone="+212522110000", is_suspended=True)

    assert search_names(call_admin, query) == ["Rôtisserie Al Amal"]


def test_dish_names_do_not_match(call_admin):
    create_item(create_restaurant(), name="Pastilla")

    assert search_names(call_admin, "pastilla") == []


@pytest.mark.parametrize("query", ["", "%", "' | !"])
def test_query_without_a_word_matches_nothing(call_admin, query):
    assert search_names(call_admin, query) == []


def test_result_says_when_it_is_truncated(call_admin):
    for _ in range(21):
        create_user(name="Mohamed")

    result = call_admin("GET", "search", query="mohamed").json()

    assert (len(result["users"]), result["hasMore"]) == (20, True)


def test_user_details_name_the_restaurant(call_admin):
    restaurant = create_restaurant()

    details = call_admin("GET", f"users/{create_member(restaurant).id}").json()

    assert (details["restaurant"]["id"], details["courier"]) == (str(restaurant.id), None)
