from houma.orders.models import Order
from houma.orders.sweeps import sweep_orders
from tests.order_steps import list_rows, place_order


def test_failing_order_does_not_block_the_next(client, runtime, customer, restaurant, order):
    place_order(client, customer, restaurant)

    def fail_on_first_order(session, due_order, now):
        due_order.prep_min = 5
        if due_order.number == 1001:
            raise ValueError("order 1001 cannot be processed")

    sweep_orders(runtime, Order.prep_min.is_(None), fail_on_first_order)

    assert {row.number: row.prep_min for row in list_rows(client, Order)} == {1001: None, 1002: 5}
