from fastapi import APIRouter

from houma.auth.dependencies import CurrentUser
from houma.fulfillment.adjustments import (
    dismiss_alert,
    extend_ready_time,
    restart_dispatch,
    use_own_driver,
)
from houma.fulfillment.schemas import OrderDispatchUpdate, OrderStatusUpdate
from houma.fulfillment.status import change_status
from houma.orders.access import lock_order, lock_order_as, require_capacities
from houma.orders.models import Actor, DispatchMode
from houma.orders.parameters import Capacity, OrderId
from houma.orders.schemas import OrderRead
from houma.orders.transitions import OrderAction
from houma.orders.views import build_order_read
from houma.runtime import AppRuntime

router = APIRouter(prefix="/orders/{orderId}", tags=["orders"])


@router.patch("/status")
def update_order_status(
    runtime: AppRuntime,
    user: CurrentUser,
    order_id: OrderId,
    body: OrderStatusUpdate,
    capacity: Capacity = None,
) -> OrderRead:
    with runtime.begin_transaction() as session:
        order = lock_order(session, order_id)
        capacities = require_capacities(session, order, user.id, capacity)
        return build_order_read(order, change_status(session, order, user.id, capacities, body))


@router.post("/extend")
def extend_prep_time(runtime: AppRuntime, user: CurrentUser, order_id: OrderId) -> OrderRead:
    """Add 10 minutes, which moves the ETA and the dispatch time."""
    with runtime.begin_transaction() as session:
        order = lock_order_as(session, order_id, user.id, Actor.RESTAURANT)
        extend_ready_time(session, order)
        return build_order_read(order, Actor.RESTAURANT)


@router.put("/dispatch")
def update_order_dispatch(
    runtime: AppRuntime, user: CurrentUser, order_id: OrderId, body: OrderDispatchUpdate
) -> OrderRead:
    """Choose or change the staff driver, or switch to a platform courier."""
    with runtime.begin_transaction() as session:
        order = lock_order_as(session, order_id, user.id, Actor.RESTAURANT)
        if body.dispatch == "self":
            use_own_driver(session, order, user.id, body.driver_id or user.id)
        elif order.dispatch is not DispatchMode.PLATFORM:
            action = OrderAction.USE_PLATFORM_COURIER
            restart_dispatch(session, order, user.id, Actor.RESTAURANT, action)
        return build_order_read(order, Actor.RESTAURANT)


@router.post("/wait-for-courier")
def wait_for_courier(runtime: AppRuntime, user: CurrentUser, order_id: OrderId) -> OrderRead:
    """Dismiss the no-courier alert until the next round fails."""
    with runtime.begin_transaction() as session:
        order = lock_order_as(session, order_id, user.id, Actor.RESTAURANT)
        dismiss_alert(session, order)
        return build_order_read(order, Actor.RESTAURANT)


@router.post("/replace-courier")
def replace_courier(runtime: AppRuntime, user: CurrentUser, order_id: OrderId) -> OrderRead:
    with runtime.begin_transaction() as session:
        order = lock_order_as(session, order_id, user.id, Actor.RESTAURANT)
        restart_dispatch(session, order, user.id, Actor.RESTAURANT, OrderAction.REPLACE_COURIER)
        return build_order_read(order, Actor.RESTAURANT)


@router.post("/release", status_code=204)
def release_job(runtime: AppRuntime, user: CurrentUser, order_id: OrderId) -> None:
    with runtime.begin_transaction() as session:
        order = lock_order_as(session, order_id, user.id, Actor.DRIVER)
        restart_dispatch(session, order, user.id, Actor.DRIVER, OrderAction.RELEASE)
