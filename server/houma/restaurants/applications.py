from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode
from houma.restaurants.membership import (
    list_member_ids,
    lock_own_restaurant,
    queue_restaurant_update,
)
from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import MemberRole, Restaurant, RestaurantInvitation, RestaurantMember
from houma.restaurants.staff_schemas import RestaurantApplicationWrite
from houma.restaurants.team import add_member, check_owner, delete_member
from houma.users.models import Verification
from houma.users.service import lock_user_or_raise


def create_application(
    session: Session, user_id: UUID, application: RestaurantApplicationWrite
) -> Restaurant:
    user = lock_user_or_raise(session, user_id)
    restaurant = Restaurant(**dict(application))
    session.add(restaurant)
    session.flush()
    add_member(session, restaurant.id, user, MemberRole.OWNER)
    refresh_menu_summary(session, restaurant)
    return restaurant


def lock_own_application(session: Session, restaurant_id: UUID, user_id: UUID) -> Restaurant:
    restaurant = lock_own_restaurant(session, restaurant_id, user_id)
    check_owner(session, restaurant_id, user_id)
    if restaurant.verification is Verification.VERIFIED:
        raise ApiError(
            ErrorCode.RESTAURANT_ALREADY_VERIFIED,
            f"only an administrator can move or unlist verified restaurant {restaurant_id}",
        )
    return restaurant


def update_application(
    session: Session, restaurant_id: UUID, user_id: UUID, application: RestaurantApplicationWrite
) -> Restaurant:
    """Correct a pending application, or put a rejected one at the end of the queue."""
    restaurant = lock_own_application(session, restaurant_id, user_id)
    for field in application.model_fields_set:
        setattr(restaurant, field, getattr(application, field))
    if restaurant.verification is Verification.REJECTED:
        restaurant.verification = Verification.PENDING
        restaurant.rejection_reason = None
        restaurant.applied_at = get_current_time()
    refresh_menu_summary(session, restaurant)
    queue_restaurant_update(session, restaurant_id)
    return restaurant


def abandon_restaurant(session: Session, restaurant: Restaurant) -> None:
    """Take a locked restaurant that loses its last owner off the list and out of the queue."""
    restaurant.is_open = False
    restaurant.is_suspended = True
    restaurant.suspension_reason = restaurant.rejection_reason = None
    if restaurant.verification is Verification.PENDING:
        restaurant.verification = Verification.REJECTED
    session.execute(delete(RestaurantInvitation).filter_by(restaurant_id=restaurant.id))


def withdraw_application(session: Session, restaurant_id: UUID, user_id: UUID) -> None:
    """Release the whole team. The restaurant's row stays, because the audit log references it."""
    check_owner(session, restaurant_id, user_id)
    # Users are locked before the restaurant, as in every other team change.
    for member_id in sorted(list_member_ids(session, restaurant_id)):
        lock_user_or_raise(session, member_id)
    restaurant = lock_own_application(session, restaurant_id, user_id)
    abandon_restaurant(session, restaurant)
    restaurant.phone = ""
    for member_id in list_member_ids(session, restaurant_id):
        delete_member(session, session.get_one(RestaurantMember, member_id))
