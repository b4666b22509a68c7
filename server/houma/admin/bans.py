from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.accounts.activity import list_active_order_ids, withdraw_courier
from houma.admin.audit import record_action
from houma.admin.models import AuditAction
from houma.auth.sessions import end_all_sessions
from houma.auth.tokens import Principal
from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode
from houma.orders.models import Order
from houma.orders.queries import IS_ORDER_ACTIVE
from houma.restaurants.membership import lock_restaurant
from houma.restaurants.models import RestaurantMember
from houma.users.models import Role, User
from houma.users.service import lock_user_or_raise


def is_last_unbanned_member(session: Session, member: RestaurantMember) -> bool:
    member_ids = (
        select(RestaurantMember.user_id)
        .join(RestaurantMember.user)
        .where(RestaurantMember.restaurant_id == member.restaurant_id, User.banned_at.is_(None))
    )
    return session.scalars(member_ids).all() == [member.user_id]


def list_blocking_order_ids(session: Session, user_id: UUID) -> list[UUID]:
    """List the active orders that cannot be completed without the user."""
    order_ids = list_active_order_ids(session, user_id)
    member = session.get(RestaurantMember, user_id)
    if member is not None and is_last_unbanned_member(session, member):
        order_ids += session.scalars(
            select(Order.id).where(
                IS_ORDER_ACTIVE,
                Order.restaurant_id == member.restaurant_id,
                Order.id.not_in(order_ids),
            )
        )
    return order_ids


def close_unstaffed_restaurant(session: Session, user_id: UUID) -> None:
    """Close the user's restaurant if no other member can answer its orders."""
    member = session.get(RestaurantMember, user_id)
    if member is None:
        return
    restaurant = lock_restaurant(session, member.restaurant_id)
    if is_last_unbanned_member(session, member):
        restaurant.is_open = False


def impose_ban(session: Session, admin: Principal, user_id: UUID, reason: str) -> None:
    user = lock_user_or_raise(session, user_id)
    if Role.ADMIN in user.roles:
        raise ApiError(ErrorCode.BAN_ADMIN, f"user {user_id} is an administrator")
    if user.banned_at is not None:
        return
    withdraw_courier(session, user_id)
    close_unstaffed_restaurant(session, user_id)
    if list_blocking_order_ids(session, user_id):
        raise ApiError(ErrorCode.BAN_ACTIVE_ORDER, f"user {user_id} has an active order")
    user.banned_at = get_current_time()
    end_all_sessions(session, user_id)
    record_action(session, admin, AuditAction.USER_BANNED, user_id=user_id, reason=reason)


def lift_ban(session: Session, admin: Principal, user_id: UUID) -> None:
    user = lock_user_or_raise(session, user_id)
    if user.banned_at is not None:
        user.banned_at = None
        record_action(session, admin, AuditAction.USER_UNBANNED, user_id=user_id)
