"""One SMS to the owners about an order that no staff device has displayed."""

from collections.abc import Collection
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.notifications.senders import SmsDeliveryError
from houma.notifications.sms import select_sms_language
from houma.orders.models import Order
from houma.orders.texts import UNSEEN_ORDER_SMS
from houma.restaurants.models import MemberRole, RestaurantMember
from houma.runtime import Runtime
from houma.users.models import User

logger = structlog.get_logger()


def cancel_owner_sms(session: Session, restaurant_id: UUID, order_ids: Collection[UUID]) -> None:
    locked_ids = (
        select(Order.id)
        .where(Order.restaurant_id == restaurant_id, Order.id.in_(order_ids))
        .where(Order.owner_sms_due_at.is_not(None))
        .order_by(Order.id)
        .with_for_update(key_share=True)
    )
    session.execute(update(Order).where(Order.id.in_(locked_ids)).values(owner_sms_due_at=None))


def send_owner_sms(runtime: Runtime) -> None:
    """Send after the commit, so that a slow gateway holds no lock and no SMS goes out twice."""
    with runtime.begin_transaction() as session:
        due_ids = (
            select(Order.id)
            .where(Order.owner_sms_due_at <= get_current_time())
            .with_for_update(key_share=True, skip_locked=True)
        )
        claimed = (
            update(Order)
            .where(Order.id.in_(due_ids))
            .values(owner_sms_due_at=None)
            .returning(Order.restaurant_id, Order.number)
            .cte()
        )
        recipients = session.execute(
            select(User.phone, User.language, claimed.c.number)
            .join(RestaurantMember, RestaurantMember.user_id == User.id)
            .join(claimed, claimed.c.restaurant_id == RestaurantMember.restaurant_id)
            .where(RestaurantMember.role == MemberRole.OWNER, User.banned_at.is_(None))
        ).all()
    for phone, language, number in recipients:
        template = UNSEEN_ORDER_SMS[select_sms_language(runtime.settings, language)]
        try:
            runtime.services.sms_sender.send(phone, template.format(number=number))
        except SmsDeliveryError:
            logger.warning("owner_sms_failed", order_number=number)
