"""The people and restaurants of the state machine, and what it expects of them."""

from collections import Counter
from contextlib import contextmanager, suppress

from hypothesis.stateful import RuleBasedStateMachine, invariant

from houma.dispatch.answers import accept_offer
from houma.dispatch.tasks import dispatch_orders
from houma.errors import ApiError
from houma.fulfillment.schemas import OrderStatusUpdate
from houma.fulfillment.status import change_status
from houma.models import metadata
from houma.orders.access import lock_order, require_capacities
from houma.orders.models import Actor, OrderMode, OrderStatus
from houma.orders.transitions import ACTIVE_STATUSES
from tests import factories
from tests.lifecycle import invariants


def pick_item(items, index):
    return items[index % len(items)]


class BaseMachine(RuleBasedStateMachine):
    def __init__(self, runtime, clock, outcomes):
        super().__init__()
        self.runtime, self.clock, self.outcomes = runtime, clock, outcomes
        self.zone = factories.create_zone()
        self.restaurants = [
            factories.create_restaurant(zone_id=self.zone.id, self_delivery_enabled=is_enabled)
            for is_enabled in (True, False)
        ]
        self.items = [factories.create_item(each, price_mad=19.9) for each in self.restaurants]
        self.owners = {restaurant.id: restaurant.owner for restaurant in self.restaurants}
        self.addresses = [factories.create_address(factories.create_user()) for _ in range(2)]
        self.couriers = [factories.create_courier(distance_km=km) for km in (1, 2, 3)]
        self.admin = factories.create_admin()
        self.placed_amounts, self.paid_amounts, self.payment_ids = {}, Counter(), set()
        self.state = self.read_state()

    def teardown(self):
        for order in self.state.orders.values():
            self.outcomes.add((order.status, order.dispatch))
        with self.runtime.engine.begin() as connection:
            for table in reversed(metadata.sorted_tables):
                connection.execute(table.delete())

    def read_state(self):
        with self.runtime.open_read_session() as session:
            return invariants.Snapshot(session)

    @contextmanager
    def attempt_request(self):
        """A refusal is a valid outcome. Any other exception fails the test."""
        with suppress(ApiError), self.runtime.begin_transaction() as session:
            yield session

    def pick_order(self, index):
        orders = [self.state.orders[order_id] for order_id in self.placed_amounts]
        return pick_item([order for order in orders if order.is_active], index)

    def get_user_id(self, order, actor):
        return {
            Actor.CUSTOMER: order.customer_id,
            Actor.RESTAURANT: self.owners[order.restaurant_id].id,
            Actor.DRIVER: order.courier_id or self.couriers[0].id,
            Actor.ADMIN: self.admin.id,
        }[actor]

    def request_status(self, order, actor, status, **fields):
        request = OrderStatusUpdate(status=status, reason="Motif", is_cash_collected=True, **fields)
        user_id = self.get_user_id(order, actor)
        with self.attempt_request() as session:
            order = lock_order(session, order.id)
            if actor is not Actor.ADMIN:
                require_capacities(session, order, user_id, actor)
            change_status(session, order, user_id, [actor], request)

    def take_normal_step(self, order, **fields):
        status = [*ACTIVE_STATUSES, OrderStatus.DELIVERED][ACTIVE_STATUSES.index(order.status) + 1]
        offer = next((offer for offer in self.state.offers if offer.order_id == order.id), None)
        if status not in (OrderStatus.PICKED_UP, OrderStatus.DELIVERED):
            self.request_status(order, Actor.RESTAURANT, status, **fields)
        elif order.mode is OrderMode.PICKUP:
            self.request_status(order, Actor.RESTAURANT, OrderStatus.COLLECTED)
        elif offer:
            with self.attempt_request() as session:
                accept_offer(session, offer.id, offer.courier_id)
        else:
            self.request_status(order, Actor.DRIVER, status)
        dispatch_orders(self.runtime)

    def count_payment(self, payment):
        if payment.id not in self.payment_ids:
            self.payment_ids.add(payment.id)
            self.paid_amounts[payment.courier_id, payment.restaurant_id] += payment.amount_mad

    @invariant()
    def check_committed_state(self):
        previous_state, self.state = self.state, self.read_state()
        invariants.check_one_assignee_per_order(self.state)
        invariants.check_one_job_per_courier(self.state)
        invariants.check_no_ping_after_completion(self.state, previous_state)
        invariants.check_amounts_are_frozen(self.state, self.placed_amounts)
        invariants.check_balances(self.state, self.paid_amounts)
        invariants.check_every_order_can_progress(self.state)
