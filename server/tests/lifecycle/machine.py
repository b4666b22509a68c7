"""Customers, staff, couriers, an administrator and the clock, acting through the services."""

from decimal import Decimal
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import initialize, precondition, rule

from houma.admin.review import Decision
from houma.admin.users import review_courier
from houma.cash.models import PaymentKind
from houma.cash.payments import PaymentDraft, record_counter_payment, record_payment
from houma.clock import get_current_time
from houma.couriers.pings import record_pings
from houma.couriers.schemas import PingBatch
from houma.dispatch.answers import accept_offer, decline_offer
from houma.dispatch.availability import put_courier_offline, put_courier_online
from houma.dispatch.tasks import dispatch_orders, expire_courier_positions
from houma.fulfillment.adjustments import extend_ready_time, restart_dispatch, use_own_driver
from houma.fulfillment.tasks import cancel_unanswered_orders
from houma.geometry import Coordinate
from houma.orders.access import lock_order
from houma.orders.models import Actor, OrderMode, OrderStatus
from houma.orders.placement import place_order
from houma.orders.placement_schemas import OrderCreate
from houma.orders.transitions import OrderAction
from houma.restaurants.models import Restaurant, RestaurantMember
from houma.zones.models import Zone
from tests import factories
from tests.lifecycle import invariants
from tests.lifecycle.base import BaseMachine, pick_item
from tests.order_steps import build_line

MAX_ACTIVE_ORDER_COUNT = 4
# A rule takes an index instead of a row, so that shrinking does not depend on generated ids.
INDEXES = st.integers(0, 11)
AVAILABILITY_CHANGES = ["online", "offline", Decision.SUSPEND, Decision.RESTORE]
ACTORS = st.sampled_from([Actor.ADMIN, Actor.RESTAURANT, Actor.DRIVER, Actor.CUSTOMER])
RESTARTS = [
    (Actor.DRIVER, OrderAction.RELEASE),
    (Actor.RESTAURANT, OrderAction.REPLACE_COURIER),
    (Actor.RESTAURANT, OrderAction.USE_PLATFORM_COURIER),
    (Actor.ADMIN, OrderAction.REASSIGN),
]

with_active_order = precondition(lambda self: self.state.active_orders)


class MarketplaceMachine(BaseMachine):
    @precondition(lambda self: len(self.state.active_orders) < MAX_ACTIVE_ORDER_COUNT)
    @rule(index=INDEXES, qty=st.integers(1, 3), is_pickup=st.sampled_from([False] * 4 + [True]))
    def place_new_order(self, index, qty, is_pickup):
        item, address = pick_item(self.items, index), pick_item(self.addresses, index // 2)
        fee_mad = 0 if is_pickup else self.zone.delivery_fee_mad
        request = OrderCreate(
            restaurant_id=item.restaurant_id,
            mode=OrderMode.PICKUP if is_pickup else OrderMode.DELIVERY,
            address_id=address.id,
            expected_delivery_fee_mad=fee_mad,
            lines=[build_line(item, qty)],
        )
        with self.attempt_request() as session:
            # Staff reopen a restaurant that timeouts closed.
            session.get(Restaurant, item.restaurant_id).is_open = True
            order = place_order(session, address.user_id, uuid4().hex, request)
            self.placed_amounts[order.id] = (fee_mad, item.price_mad * qty + fee_mad)

    @initialize(step_counts=st.tuples(*[st.integers(1, 5)] * 3))
    def start_mid_service(self, step_counts):
        """Start with one order of each kind under way, so that runs reach the late statuses."""
        for step_count, kind in zip(step_counts, ["platform", "self", "pickup"], strict=True):
            self.place_new_order(0, 1, is_pickup=kind == "pickup")
            self.check_committed_state()
            self.advance_order(-1, step_count, is_self=kind == "self", prep_min=5)

    @with_active_order
    @rule(
        index=INDEXES,
        step_count=st.integers(1, 4),
        is_self=st.booleans(),
        prep_min=st.sampled_from([5, 20]),
    )
    def advance_order(self, index, step_count, is_self, prep_min):
        order = self.pick_order(index)
        dispatch = "self" if is_self and order.restaurant.self_delivery_enabled else "platform"
        for _ in range(step_count):
            if order.is_active:
                self.take_normal_step(order, prep_min=prep_min, dispatch=dispatch)
                self.check_committed_state()
                order = self.state.orders[order.id]

    @with_active_order
    @rule(index=INDEXES, actor=ACTORS)
    def cancel_order(self, index, actor):
        self.request_status(self.pick_order(index), actor, OrderStatus.CANCELLED)

    @with_active_order
    @rule(index=INDEXES, actor=ACTORS, status=st.sampled_from(OrderStatus))
    def request_any_status(self, index, actor, status):
        self.request_status(self.pick_order(index), actor, status)

    @with_active_order
    @rule(index=INDEXES, change=st.sampled_from(["extend", "own_driver", *RESTARTS]))
    def adjust_order(self, index, change):
        with self.attempt_request() as session:
            order = lock_order(session, self.pick_order(index).id)
            owner_id = self.get_user_id(order, Actor.RESTAURANT)
            if change == "extend":
                extend_ready_time(session, order)
            elif change == "own_driver":
                use_own_driver(session, order, owner_id, owner_id)
            else:
                restart_dispatch(session, order, self.get_user_id(order, change[0]), *change)

    @precondition(lambda self: self.state.offers)
    @rule(index=INDEXES, answer=st.sampled_from([accept_offer, accept_offer, decline_offer]))
    def answer_offer(self, index, answer):
        offers = {offer.courier_id: offer for offer in self.state.offers}
        offer = pick_item([offers[each.id] for each in self.couriers if each.id in offers], index)
        with self.attempt_request() as session:
            answer(session, offer.id, offer.courier_id)

    @rule(
        index=INDEXES,
        change=st.sampled_from(AVAILABILITY_CHANGES),
    )
    def change_availability(self, index, change):
        courier_id = pick_item(self.couriers, index).id
        with self.attempt_request() as session:
            if change == "online":
                point = factories.get_point_north(1 + index % len(self.couriers))
                put_courier_online(session, courier_id, Coordinate(**point))
            elif change == "offline":
                put_courier_offline(session, courier_id)
            else:
                review_courier(session, self.admin, courier_id, change)

    @rule()
    def send_pings(self):
        self.clock.shift(1)
        for index, driver in enumerate([*self.couriers, *self.owners.values()]):
            ping = factories.get_point_north(0.5 + index) | {"at": get_current_time()}
            with self.attempt_request() as session:
                record_pings(session, driver.id, PingBatch(pings=[ping]))

    @with_active_order
    @rule(index=INDEXES)
    def pay_at_counter(self, index):
        order = self.pick_order(index)
        with self.attempt_request() as session:
            member = session.get(RestaurantMember, self.get_user_id(order, Actor.RESTAURANT))
            courier_id = self.get_user_id(order, Actor.DRIVER)
            self.count_payment(
                record_counter_payment(session, member, order_id=order.id, courier_id=courier_id)
            )

    @rule(index=INDEXES, kind=st.sampled_from(PaymentKind), key=st.sampled_from("abcd"))
    def settle_balance(self, index, kind, key):
        draft = PaymentDraft(
            courier_id=pick_item(self.couriers, index).id,
            restaurant_id=pick_item(self.restaurants, index).id,
            kind=kind,
            amount_mad=Decimal("-7.45" if kind is PaymentKind.REFUND else "12.30"),
            idempotency_key=key,
            recorded_by_id=self.admin.id,
        )
        with self.attempt_request() as session:
            self.count_payment(record_payment(session, draft).payment)

    @rule(fee_mad=st.integers(0, 50))
    def change_zone_fee(self, fee_mad):
        with self.attempt_request() as session:
            self.zone = session.get(Zone, self.zone.id)
            self.zone.delivery_fee_mad = fee_mad

    @rule(seconds=st.sampled_from([2, 30, 61, 121, 301, 601, 7201]), is_worker_up=st.booleans())
    def advance_clock(self, seconds, is_worker_up):
        self.clock.shift(seconds)
        if is_worker_up:
            for task in (cancel_unanswered_orders, dispatch_orders, expire_courier_positions):
                task(self.runtime)
            invariants.check_no_deadline_is_overdue(self.read_state())
