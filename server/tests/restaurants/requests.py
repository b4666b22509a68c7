from tests.factories import ORIGIN


def get_page(client, **parameters):
    response = client.get("/restaurants", params=ORIGIN._asdict() | parameters)
    assert response.status_code == 200, response.text
    return response.json()


def list_names(client, **parameters):
    return [item["name"] for item in get_page(client, **parameters)["items"]]


def list_all_ids(client, **parameters):
    page = get_page(client, **parameters)
    items = page["items"]
    while page["nextCursor"]:
        page = get_page(client, **parameters, cursor=page["nextCursor"])
        items += page["items"]
    return [item["id"] for item in items]


def get_open_state(client, restaurant):
    return client.get(f"/restaurants/{restaurant.id}").json()["openState"]


def get_my_restaurant(client, user):
    return client.get("/users/me/restaurant", headers=user.headers).json()


def send_as_owner(client, restaurant, method, path, body=None):
    url = f"/restaurants/{restaurant.id}/{path}"
    return client.request(method, url, json=body, headers=restaurant.owner.headers)


def patch_settings(client, restaurant, **settings):
    return send_as_owner(client, restaurant, "PATCH", "settings", settings)
