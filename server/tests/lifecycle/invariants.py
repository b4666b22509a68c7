"""Conditions that hold after every step of the state machine."""

from collections import Counter

from sqlalchemy import select

from houma.cash.ledger import BALANCE_MAD, select_by_pair
from houma.clock import get_current_time
from houma.couriers.models import Courier, LocationPing
from houma.dispatch.models import JobOffer, OfferState
from houma.orders.actions import list_allowed_actions
from houma.orders.models import Actor, DispatchMode, OrderMode, OrderStatus
from houma.orders.queries import SELECT_ORDERS
from houma.orders.transitions import OrderAction

KITCHEN_ACTIONS = {OrderAction.START_PREPARING, OrderAction.MARK_READY, OrderAction.MARK_COLLECTED}
DRIVER_ACTIONS = {OrderAction.MARK_PICKED_UP, OrderAction.MARK_DELIVERED}


class Snapshot:
    """The committed state after a step."""

    def __init__(self, session):
        self.orders = {order.id: order for order in session.scalars(SELECT_ORDERS)}
        self.active_orders = [order for order in self.orders.values() if order.is_active]
        self.couriers = session.scalars(select(Courier)).all()
        self.offers = session.scalars(select(JobOffer).filter_by(state=OfferState.OFFERED)).all()
        self.ping_counts = Counter(session.scalars(select(LocationPing.order_id)))
        self.balances = {
            (courier_id, restaurant_id): balance_mad
            for courier_id, restaurant_id, balance_mad in session.execute(
                select_by_pair(BALANCE_MAD)
            )
            if balance_mad
        }


def check_one_assignee_per_order(state):
    """An order's courier and a courier's order agree, and an assigned order has no open offer."""
    by_order = {
        (order.id, order.courier_id)
        for order in state.active_orders
        if order.courier_id and order.dispatch is DispatchMode.PLATFORM
    }
    by_courier = {
        (courier.active_order_id, courier.user_id)
        for courier in state.couriers
        if courier.active_order_id
    }
    assert by_order == by_courier
    for offer in state.offers:
        order = state.orders[offer.order_id]
        assert (order.is_active, order.courier_id) == (True, None)


def check_one_job_per_courier(state):
    jobs = Counter(order.courier_id for order in state.active_orders)
    jobs.update(offer.courier_id for offer in state.offers)
    offered_courier_ids = {offer.courier_id for offer in state.offers}
    for courier in state.couriers:
        assert jobs[courier.user_id] <= 1
        if courier.user_id in offered_courier_ids:
            assert (courier.online, courier.is_suspended) == (True, False)


def check_no_ping_after_completion(state, previous_state):
    for order in state.orders.values():
        if not order.is_active:
            assert order.courier_coordinate is None
            assert state.ping_counts[order.id] <= previous_state.ping_counts[order.id]


def check_amounts_are_frozen(state, placed_amounts):
    amounts = {
        order.id: (order.delivery_fee_mad, order.total_mad) for order in state.orders.values()
    }
    assert amounts == placed_amounts


def check_balances(state, paid_amounts):
    expected = Counter()
    expected.subtract(paid_amounts)
    for order in state.orders.values():
        if order.status is OrderStatus.DELIVERED and order.dispatch is DispatchMode.PLATFORM:
            expected[order.courier_id, order.restaurant_id] += order.subtotal_mad
    assert state.balances == {pair: amount for pair, amount in expected.items() if amount}


def check_every_order_can_progress(state):
    """Cancelling does not count: it is always possible."""
    now = get_current_time()
    offered_order_ids = {offer.order_id for offer in state.offers}
    for order in state.active_orders:
        if order.status is OrderStatus.PLACED:
            assert order.accept_deadline_at is not None
        elif order.mode is OrderMode.DELIVERY and order.courier_id is None:
            assert (order.dispatch_due_at is not None) != (order.id in offered_order_ids)
        else:
            staff_actions = set(list_allowed_actions(order, Actor.RESTAURANT, now))
            driver_actions = set(list_allowed_actions(order, Actor.DRIVER, now))
            assert staff_actions & KITCHEN_ACTIONS or (
                order.courier_id and driver_actions & DRIVER_ACTIONS
            )


def check_no_deadline_is_overdue(state):
    """Holds right after the sweeps."""
    now = get_current_time()
    assert all(offer.expires_at > now for offer in state.offers)
    for order in state.active_orders:
        assert order.status is not OrderStatus.PLACED or order.accept_deadline_at > now
