from sqlalchemy import func, select

from dev.seed.population import seed_if_empty
from houma.orders.models import Order
from houma.restaurants.models import RestaurantMember
from houma.users.models import User
from tests.restaurants.requests import get_page


def test_seed_is_ready_for_a_first_order_and_runs_once(client, runtime):
    for _ in range(2):
        with runtime.begin_transaction() as session:
            seed_if_empty(session, runtime.settings)

    rows = get_page(client)["items"]
    with runtime.open_read_session() as session:
        owned_restaurant_id = session.scalar(
            select(RestaurantMember.restaurant_id).join(User).filter_by(phone="+212600000002")
        )
        counts = select(func.count(), func.count(Order.completed_at))
        order_count, completed_count = session.execute(counts).one()
    assert rows[0]["id"] == str(owned_restaurant_id)
    assert client.get(rows[0]["coverUrl"]).status_code == 200
    assert [row["name"] for row in rows if not row["deliveryAvailable"]] == ["Friture Aïn Sebaâ"]
    assert order_count == completed_count > 0
