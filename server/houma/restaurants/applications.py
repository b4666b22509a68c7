from uuid import UUID

from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode
from houma.restaurants.membership import lock_own_restaurant, queue_restaurant_update
from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import MemberRole, Restaurant
from houma.restaurants.staff_schemas import RestaurantApplicationWrite
from houma.restaurants.team import add_member, check_owner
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


def update_application(
    session: Session, restaurant_id: UUID, user_id: UUID, application: RestaurantApplicationWrite
) -> Restaurant:
    """Correct a pending application, or put a rejected one at the end of the queue."""
    restaurant = lock_own_restaurant(session, restaurant_id, user_id)
    check_owner(session, restaurant_id, user_id)
    if restaurant.verification is Verification.VERIFIED:
        raise ApiError(
            ErrorCode.RESTAURANT_ALREADY_VERIFIED,
            f"only an administrator can move verified restaurant {restaurant_id}",
        )
    for field in application.model_fields_set:
        setattr(restaurant, field, getattr(application, field))
    if restaurant.verification is Verification.REJECTED:
        restaurant.verification = Verification.PENDING
        restaurant.rejection_reason = None
        restaurant.applied_at = get_current_time()
    refresh_menu_summary(session, restaurant)
    queue_restaurant_update(session, restaurant_id)
    return restaurant
