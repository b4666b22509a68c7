from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import Text, cast, select

from houma.clock import get_current_time
from houma.models import metadata
from houma.restaurants.models import MemberRole, RestaurantInvitation
from houma.users.models import Verification
from tests.cash.support import (
    create_past_order,
    get_json,
    post_adjustment,
    post_payment,
    read_all_pages,
)
from tests.factories import (
    ORIGIN,
    create_admin,
    create_courier,
    create_item,
    create_member,
    create_restaurant,
    save_row,
    update_row,
)
from tests.order_steps import (
    advance_order,
    build_line,
    get_offer,
    get_order,
    get_refusal,
    place_order,
    post_pings,
    run_dispatch,
    set_status,
)


@pytest.fixture
def restaurant(runtime):
    return create_restaurant()


def delete_user(client, user):
    return client.delete("/users/me", headers=user.headers)


def find_stored_texts(runtime, texts):
    """Return those of `texts` that appear in any column of any table."""
    with runtime.open_read_session() as session:
        dump = str(
            [
                session.execute(select(*(cast(column, Text) for column in table.c))).all()
                for table in metadata.sorted_tables
            ]
        )
    return [text for text in texts if text in dump]


def count_nearby(client):
    return len(client.get("/restaurants", params=ORIGIN._asdict()).json()["items"])


def test_deletion_revokes_the_token(client, customer):
    assert delete_user(client, customer).status_code == 204
    assert client.get("/users/me", headers=customer.headers).status_code == 401


def test_no_table_keeps_personal_data_of_a_customer(client, runtime, customer, restaurant):
    update_row(customer, name="Zineb Ouazzani")
    courier, admin = create_courier(), create_admin()
    line = build_line(create_item(restaurant), note="Allergie aux noix")
    order = place_order(client, customer, restaurant, lines=[line])
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    post_pings(client, courier, {"lat": 33.591234, "lng": -7.6, "at": str(get_current_time())})
    client.post(
        f"/admin/orders/{order['id']}/cancel",
        json={"reason": "Mme Ouazzani est absente"},
        headers=admin.headers,
    )
    client.put("/couriers/me/position", json=ORIGIN._asdict(), headers=courier.headers)
    client.post("/auth/code", json={"phone": customer.phone})
    save_row(RestaurantInvitation(restaurant_id=restaurant.id, phone=customer.phone, role="staff"))
    texts = ["Ouazzani", customer.phone, str(customer.id), "Orangers", "Allergie", "33.591234"]
    assert find_stored_texts(runtime, texts) == texts

    delete_user(client, customer)

    assert find_stored_texts(runtime, texts) == []


def test_restaurant_keeps_the_anonymised_order(client, customer, restaurant):
    order = place_order(client, customer, restaurant, price_mad=77)
    advance_order(client, order, restaurant, "delivered", courier=create_courier())

    delete_user(client, customer)

    order = get_order(client, restaurant.owner, order)
    assert (order["customer"], order["dropArea"], order["totalMad"]) == (None, None, 87)


def test_settled_courier_leaves_no_name_and_no_statement(client, runtime, restaurant):
    courier, admin = create_courier(), create_admin()
    create_past_order(restaurant, courier)
    post_payment(client, restaurant, courier, 70)
    post_adjustment(client, admin, restaurant, courier, 7)

    assert delete_user(client, courier).status_code == 204

    assert find_stored_texts(runtime, ["Youssef", courier.phone]) == []
    path = f"/restaurants/{restaurant.id}"
    assert read_all_pages(client, f"{path}/statements", restaurant.owner) == []
    assert get_json(client, f"{path}/takings", restaurant.owner)["takingsMad"] == 77
    assert read_all_pages(client, "/admin/audit-log", admin)[0]["amountMad"] == 7


def test_open_offer_of_a_deleted_courier_passes_on(client, customer, restaurant):
    courier, farther_courier = create_courier(), create_courier(distance_km=3)
    order = advance_order(client, place_order(client, customer, restaurant), restaurant, "ready")
    run_dispatch(client)

    delete_user(client, courier)
    run_dispatch(client)

    assert get_offer(client, farther_courier)["orderId"] == order["id"]


def test_active_order_blocks_each_party(client, customer, restaurant):
    courier = create_courier()
    order = place_order(client, customer, restaurant)
    advance_order(client, order, restaurant, "ready", courier=courier)

    refusals = [
        get_refusal(delete_user(client, user)) for user in (customer, courier, restaurant.owner)
    ]

    assert refusals == [
        (409, "deletion_active_order"),
        (409, "deletion_active_order"),
        (409, "deletion_restaurant_active_order"),
    ]


def test_staff_driver_cannot_leave_during_a_delivery(client, customer):
    restaurant = create_restaurant(self_delivery_enabled=True)
    driver = create_member(restaurant)
    order = place_order(client, customer, restaurant)
    set_status(client, driver, order, "accepted", dispatch="self")

    assert get_refusal(delete_user(client, driver)) == (409, "deletion_active_order")


def test_opposite_balances_do_not_cancel_out(client, restaurant):
    courier = create_courier()
    create_past_order(restaurant, courier, subtotal_mad=77)
    post_adjustment(client, create_admin(), create_restaurant(), courier, 77)

    assert get_refusal(delete_user(client, courier)) == (409, "deletion_cash_balance")


def test_cash_balance_blocks_the_only_owner(client, restaurant):
    create_past_order(restaurant, create_courier())

    response = delete_user(client, restaurant.owner)

    assert get_refusal(response) == (409, "deletion_restaurant_cash_balance")


def test_deleting_the_only_owner_unlists_the_restaurant(client, restaurant):
    second_owner = create_member(restaurant, role=MemberRole.OWNER)
    create_member(restaurant)

    delete_user(client, restaurant.owner)
    assert count_nearby(client) == 1

    delete_user(client, second_owner)
    assert count_nearby(client) == 0


def test_deleting_an_applicant_withdraws_the_application(client, runtime):
    restaurant = create_restaurant(verification=Verification.PENDING)
    update_row(restaurant, phone=restaurant.owner.phone)

    delete_user(client, restaurant.owner)

    assert read_all_pages(client, "/admin/applications/restaurants", create_admin()) == []
    assert find_stored_texts(runtime, [restaurant.owner.phone]) == []


def test_one_of_two_concurrently_deleted_administrators_remains(client):
    admins = [create_admin(), create_admin()]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda admin: delete_user(client, admin), admins))

    (refusal,) = [response for response in responses if response.status_code != 204]
    assert get_refusal(refusal) == (409, "deletion_last_admin")
