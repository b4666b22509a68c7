from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from houma.accounts.activity import list_active_order_ids, withdraw_courier
from houma.accounts.erasure import erase_personal_data
from houma.auth.sessions import end_all_sessions
from houma.auth.tokens import Principal
from houma.cash.ledger import has_open_balance
from houma.errors import ApiError, ErrorCode
from houma.orders.models import Order
from houma.restaurants.applications import abandon_restaurant
from houma.restaurants.membership import lock_restaurant, queue_restaurant_update
from houma.restaurants.models import MemberRole, Restaurant, RestaurantMember
from houma.users.models import Role, User
from houma.users.service import lock_user_or_raise


def check_another_admin_exists(session: Session, user_id: UUID) -> None:
    # Locking every administrator stops the last two from deleting their accounts concurrently.
    admin_ids = session.scalars(
        select(User.id)
        .where(User.roles.contains([Role.ADMIN]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if admin_ids == [user_id]:
        raise ApiError(ErrorCode.DELETION_LAST_ADMIN, f"user {user_id} is the last administrator")


def is_only_owner(session: Session, member: RestaurantMember) -> bool:
    owner_ids = select(RestaurantMember.user_id).filter_by(
        restaurant_id=member.restaurant_id, role=MemberRole.OWNER
    )
    return session.scalars(owner_ids).all() == [member.user_id]


def unlist_restaurant(session: Session, restaurant: Restaurant) -> None:
    active_orders = select(Order).filter_by(restaurant_id=restaurant.id, completed_at=None)
    if session.scalar(select(active_orders.exists())):
        raise ApiError(
            ErrorCode.DELETION_RESTAURANT_ACTIVE_ORDER,
            f"restaurant {restaurant.id} has an active order and no other owner",
        )
    if has_open_balance(session, restaurant_id=restaurant.id):
        raise ApiError(
            ErrorCode.DELETION_RESTAURANT_CASH_BALANCE,
            f"restaurant {restaurant.id} has a cash balance and no other owner",
        )
    abandon_restaurant(session, restaurant)


def leave_restaurant(session: Session, user: User) -> None:
    member = session.get(RestaurantMember, user.id)
    if member is None:
        return
    restaurant = lock_restaurant(session, member.restaurant_id)
    # Assigning a staff driver holds a lock on the member's row.
    session.get(RestaurantMember, user.id, with_for_update=True)
    if is_only_owner(session, member):
        unlist_restaurant(session, restaurant)
    if restaurant.phone == user.phone:
        restaurant.phone = ""
    queue_restaurant_update(session, restaurant.id)


def delete_account(session: Session, principal: Principal) -> None:
    """Delete the caller. Each check follows the lock that keeps its result true."""
    if Role.ADMIN in principal.roles:
        check_another_admin_exists(session, principal.id)
    user = lock_user_or_raise(session, principal.id)
    withdraw_courier(session, user.id)
    leave_restaurant(session, user)
    if list_active_order_ids(session, user.id):
        raise ApiError(ErrorCode.DELETION_ACTIVE_ORDER, f"user {user.id} has an active order")
    if has_open_balance(session, courier_id=user.id):
        raise ApiError(ErrorCode.DELETION_CASH_BALANCE, f"user {user.id} has a cash balance")
    erase_personal_data(session, user)
    end_all_sessions(session, user.id)
    session.execute(delete(User).filter_by(id=user.id))
