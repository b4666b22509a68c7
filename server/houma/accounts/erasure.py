"""Erases a user's personal data from the rows that outlive the account."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import Session, load_only

from houma.admin.models import AuditEntry
from houma.auth.models import SignInCode
from houma.cash.models import CashPayment
from houma.couriers.models import LocationPing
from houma.orders.models import Order
from houma.restaurants.models import RestaurantInvitation, RestaurantMember
from houma.users.models import User


def anonymise_orders(session: Session, customer_id: UUID) -> None:
    """The name and phone number go with the user row. Amounts and items stay."""
    orders = select(Order).filter_by(customer_id=customer_id)
    for order in session.scalars(orders.options(load_only(Order.lines, Order.status_history))):
        order.address_snapshot = None
        order.reason = None
        # The digest is derived from the notes.
        order.request_digest = ""
        order.lines = [line | {"note": ""} for line in order.lines]
        order.status_history = [entry | {"userId": None} for entry in order.status_history]
    order_ids = orders.with_only_columns(Order.id)
    session.execute(delete(LocationPing).where(LocationPing.order_id.in_(order_ids)))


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
    anonymise_orders(session, user.id)
    erase_administrator_reasons(session, user.id)
    session.execute(delete(SignInCode).filter_by(phone=user.phone))
    session.execute(delete(RestaurantInvitation).filter_by(phone=user.phone))
