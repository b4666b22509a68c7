from collections.abc import Callable
from datetime import datetime

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.orders.models import Order
from houma.runtime import Runtime

logger = structlog.get_logger()


def sweep_orders(
    runtime: Runtime,
    is_due: ColumnElement[bool],
    process_order: Callable[[Session, Order, datetime], None],
) -> None:
    """Process each due order, oldest first, in a transaction of its own.

    An order that another transaction has locked waits for the next sweep.
    """
    with runtime.open_read_session() as session:
        order_ids = session.scalars(
            select(Order.id).where(is_due).order_by(Order.created_at, Order.number)
        ).all()
    for order_id in order_ids:
        try:
            with runtime.begin_transaction() as session:
                order = session.scalar(
                    select(Order)
                    .where(Order.id == order_id, is_due)
                    .with_for_update(key_share=True, skip_locked=True)
                )
                if order is not None:
                    process_order(session, order, get_current_time())
        except OperationalError:
            raise
        except Exception:
            # The failing order stays the oldest, so raising would block all others for good.
            logger.exception("order_sweep_failed", order_id=str(order_id))
