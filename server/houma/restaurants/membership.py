from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from houma.errors import NotFoundError
from houma.realtime.events import RestaurantUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.restaurants.models import Restaurant, RestaurantMember

SELECT_MEMBER_IDS = select(RestaurantMember.user_id).where(
    RestaurantMember.restaurant_id == bindparam("restaurant_id")
)


def get_member_or_raise(session: Session, restaurant_id: UUID, user_id: UUID) -> RestaurantMember:
    member = session.get(RestaurantMember, user_id)
    if member is None or member.restaurant_id != restaurant_id:
        raise NotFoundError("restaurant", restaurant_id)
    return member


def list_member_ids(session: Session, restaurant_id: UUID) -> list[UUID]:
    return list(session.scalars(SELECT_MEMBER_IDS, {"restaurant_id": restaurant_id}))


def queue_restaurant_update(session: Session, restaurant_id: UUID) -> None:
    event = RestaurantUpdatedEvent(restaurant_id=restaurant_id)
    queue_event(session, event, user_ids=list_member_ids(session, restaurant_id))


def lock_restaurant(session: Session, restaurant_id: UUID) -> Restaurant:
    # FOR NO KEY UPDATE lets other transactions insert orders that reference the restaurant.
    return session.get_one(
        Restaurant, restaurant_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_own_restaurant(session: Session, restaurant_id: UUID, user_id: UUID) -> Restaurant:
    """Lock the restaurant for an edit by `user_id`, who must be a member."""
    get_member_or_raise(session, restaurant_id, user_id)
    return lock_restaurant(session, restaurant_id)
