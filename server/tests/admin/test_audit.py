from tests.cash.support import post_adjustment, read_all_pages
from tests.factories import ORIGIN, create_courier, create_restaurant, create_zone

REASON = {"reason": "Plaintes répétées"}


def read_log(client, admin):
    return read_all_pages(client, "/admin/audit-log", admin)


def test_each_action_is_recorded_in_order(client, admin, call_admin):
    restaurant, courier, zone = create_restaurant(), create_courier(), create_zone()
    zone_body = {"name": "Agdal", "centerLat": 34, "centerLng": -6.8, "deliveryFeeMad": 9}
    zone_path = f"zones/{restaurant.zone_id}"
    requests_by_action = {
        "restaurant_suspended": ("POST", f"restaurants/{restaurant.id}/suspend", REASON),
        "restaurant_restored": ("POST", f"restaurants/{restaurant.id}/restore"),
        "restaurant_pin_moved": ("PUT", f"restaurants/{restaurant.id}/pin", ORIGIN._asdict()),
        "restaurant_zone_changed": (
            "PUT",
            f"restaurants/{restaurant.id}/zone",
            {"zoneId": str(zone.id)},
        ),
        "courier_suspended": ("POST", f"couriers/{courier.id}/suspend", REASON),
        "courier_restored": ("POST", f"couriers/{courier.id}/restore"),
        "user_banned": ("POST", f"users/{courier.id}/ban", REASON),
        "user_unbanned": ("POST", f"users/{courier.id}/unban"),
        "zone_created": ("POST", "zones", zone_body),
        "zone_updated": ("PUT", zone_path, zone_body),
        "zone_deleted": ("DELETE", zone_path),
    }

    for request in requests_by_action.values():
        call_admin(*request)

    actions = [entry["action"] for entry in read_log(client, admin)]
    assert actions[::-1] == list(requests_by_action)


def test_refused_action_is_not_recorded(client, admin, call_admin):
    call_admin("DELETE", f"zones/{create_restaurant().zone_id}")

    assert read_log(client, admin) == []


def test_retried_adjustment_is_recorded_once(client, admin):
    restaurant, courier = create_restaurant(), create_courier()

    for _ in range(2):
        post_adjustment(client, admin, restaurant, courier, -12.5, key="k")

    (entry,) = read_log(client, admin)
    assert (entry["action"], entry["amountMad"]) == ("cash_adjusted", -12.5)
    assert (entry["adminName"], entry["userName"]) == (admin.name, courier.name)
    assert (entry["restaurantName"], entry["reason"]) == (restaurant.name, "Youssef a payé hier")


def test_log_pages_hold_each_entry_once(client, admin, clock):
    restaurant, courier = create_restaurant(), create_courier()
    for amount_mad in range(1, 22):
        post_adjustment(client, admin, restaurant, courier, amount_mad)

    assert sorted(entry["amountMad"] for entry in read_log(client, admin)) == list(range(1, 22))


def test_adjustment_of_zero_is_refused(client, admin):
    response = post_adjustment(client, admin, create_restaurant(), create_courier(), 0)

    assert response.status_code == 422


def test_administrator_reads_the_adjusted_statement(client, admin):
    restaurant, courier = create_restaurant(), create_courier()
    post_adjustment(client, admin, restaurant, courier, 30)

    path = f"/admin/couriers/{courier.id}/statements"
    (statement,) = read_all_pages(client, path, admin)
    (payment,) = read_all_pages(client, f"{path}/{restaurant.id}/payments", admin)

    assert (statement["dueMad"], payment["amountMad"]) == (-30, 30)
    assert client.get(f"{path}/{restaurant.id}", headers=admin.headers).json() == statement
    path = f"/admin/restaurants/{restaurant.id}/statements"
    assert read_all_pages(client, path, admin) == [statement]
