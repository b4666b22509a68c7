from sqlalchemy import select

from houma.clock import get_current_time
from houma.couriers.models import Courier, OfflineReason
from houma.couriers.presence import set_offline
from houma.dispatch.answers import expire_offer
from houma.dispatch.models import IS_OFFER_OPEN, JobOffer
from houma.dispatch.offers import MAX_POSITION_AGE, advance_dispatch, find_open_offer
from houma.orders.models import Order
from houma.orders.sweeps import sweep_orders
from houma.runtime import Runtime


def dispatch_orders(runtime: Runtime) -> None:
    """Expire overdue offers, then make every offer that is due."""
    overdue_order_ids = select(JobOffer.order_id).where(
        IS_OFFER_OPEN, JobOffer.expires_at <= get_current_time()
    )
    sweep_orders(runtime, Order.id.in_(overdue_order_ids), expire_offer)
    sweep_orders(runtime, Order.dispatch_due_at <= get_current_time(), advance_dispatch)


def expire_courier_positions(runtime: Runtime) -> None:
    """Put idle couriers offline once their position is too old to dispatch on."""
    with runtime.begin_transaction() as session:
        couriers = session.scalars(
            select(Courier)
            .where(Courier.online, Courier.active_order_id.is_(None))
            .where(Courier.last_fix_at <= get_current_time() - MAX_POSITION_AGE)
            .with_for_update(key_share=True, skip_locked=True)
        ).all()
        for courier in couriers:
            if find_open_offer(session, courier_id=courier.user_id) is None:
                set_offline(session, courier, OfflineReason.POSITION_STALE)
