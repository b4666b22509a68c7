"""Erases a user's personal data from the rows that outlive the account."""

from uuid import UUID

from sqlalchemy import delete, select, text, union, update
from sqlalchemy.orm import Session

from houma.admin.models import AuditEntry
from houma.auth.models import SignInCode
from houma.cash.models import CashPayment
from houma.couriers.models import LocationPing
from houma.orders.models import Order
from houma.restaurants.models import RestaurantInvitation, RestaurantMember
from houma.users.models import User

# The name and phone number go with the user row. `request_digest` is derived from the notes.
ANONYMISE_ORDERS = text("""
    UPDATE orders SET
        customer_id = NULL, address_snapshot = NULL, reason = NULL, request_digest = '',
        lines = (
            SELECT coalesce(jsonb_agg(value || '{"note": ""}' ORDER BY ordinality), '[]')
            FROM jsonb_array_elements(lines) WITH ORDINALITY
        ),
        status_history = (
            SELECT coalesce(jsonb_agg(value - 'userId' ORDER BY ordinality), '[]')
            FROM jsonb_array_elements(status_history) WITH ORDINALITY
        )
    WHERE customer_id = :customer_id
""")


def erase_administrator_reasons(session: Session, user_id: UUID) -> None:
    """Erase the free text of each action on the user, or on the user's orders or restaurant."""
    entry_ids = union(
        select(AuditEntry.id).filter_by(user_id=user_id),
        select(AuditEntry.id).join(Order).where(Order.customer_id == user_id),
        select(AuditEntry.id).join(Order).where(Order.courier_id == user_id),
        select(AuditEntry.id)
        .join(RestaurantMember, RestaurantMember.restaurant_id == AuditEntry.restaurant_id)
        .where(RestaurantMember.user_id == user_id),
    )
    session.execute(update(AuditEntry).where(AuditEntry.id.in_(entry_ids)).values(reason=None))
    session.execute(
        update(CashPayment)
        .where(CashPayment.courier_id == user_id, CashPayment.reason.is_not(None))
        .values(reason=None)
    )


def erase_personal_data(session: Session, user: User) -> None:
    """Call before deleting `user`, whose foreign keys then remove or detach everything else."""
    erase_administrator_reasons(session, user.id)
    order_ids = select(Order.id).filter_by(customer_id=user.id)
    session.execute(delete(LocationPing).where(LocationPing.order_id.in_(order_ids)))
    session.execute(ANONYMISE_ORDERS, {"customer_id": user.id})
    session.execute(delete(SignInCode).filter_by(phone=user.phone))
    session.execute(delete(RestaurantInvitation).filter_by(phone=user.phone))
