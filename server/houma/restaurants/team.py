from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.orders.models import Order
from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_access_check, queue_event
from houma.restaurants.membership import (
    get_member_or_raise,
    lock_restaurant,
    queue_restaurant_update,
)
from houma.restaurants.models import MemberRole, RestaurantInvitation, RestaurantMember
from houma.restaurants.staff_schemas import SentInvitation, Team, TeamMember
from houma.users.models import Role, User
from houma.users.service import grant_role, lock_user_or_raise, revoke_role


def check_owner(session: Session, restaurant_id: UUID, user_id: UUID) -> None:
    if get_member_or_raise(session, restaurant_id, user_id).role is not MemberRole.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "member role owner is required")


def load_team(session: Session, restaurant_id: UUID) -> Team:
    members = session.execute(
        select(RestaurantMember.user_id, RestaurantMember.role, User.name, User.phone)
        .join(User)
        .where(RestaurantMember.restaurant_id == restaurant_id)
        .order_by(RestaurantMember.created_at, RestaurantMember.user_id)
    )
    invitations = session.scalars(
        select(RestaurantInvitation)
        .filter_by(restaurant_id=restaurant_id)
        .order_by(RestaurantInvitation.created_at, RestaurantInvitation.id)
    )
    return Team(
        members=[TeamMember.model_validate(member) for member in members],
        invitations=[SentInvitation.model_validate(invitation) for invitation in invitations],
    )


def add_member(session: Session, restaurant_id: UUID, locked_user: User, role: MemberRole) -> None:
    if session.get(RestaurantMember, locked_user.id) is not None:
        raise ApiError(
            ErrorCode.ALREADY_RESTAURANT_MEMBER, f"user {locked_user.id} already has a restaurant"
        )
    session.add(RestaurantMember(user_id=locked_user.id, restaurant_id=restaurant_id, role=role))
    grant_role(session, locked_user, Role.RESTAURANT)
    queue_restaurant_update(session, restaurant_id)


def lock_member_or_raise(session: Session, restaurant_id: UUID, user_id: UUID) -> RestaurantMember:
    """Lock the member against assignment to a delivery, and the team against other changes."""
    lock_user_or_raise(session, user_id)
    lock_restaurant(session, restaurant_id)
    member = session.get(RestaurantMember, user_id, with_for_update=True, populate_existing=True)
    if member is None or member.restaurant_id != restaurant_id:
        raise NotFoundError("member", user_id)
    return member


def check_other_owner_exists(session: Session, member: RestaurantMember) -> None:
    other_owner_exists = exists().where(
        RestaurantMember.restaurant_id == member.restaurant_id,
        RestaurantMember.role == MemberRole.OWNER,
        RestaurantMember.user_id != member.user_id,
    )
    if member.role is MemberRole.OWNER and not session.scalar(select(other_owner_exists)):
        raise ApiError(ErrorCode.LAST_OWNER, f"user {member.user_id} is the only owner")


def change_member_role(
    session: Session, restaurant_id: UUID, user_id: UUID, role: MemberRole
) -> None:
    member = lock_member_or_raise(session, restaurant_id, user_id)
    if role is not MemberRole.OWNER:
        check_other_owner_exists(session, member)
    member.role = role
    queue_event(session, AccountUpdatedEvent(), user_ids=[user_id])
    queue_restaurant_update(session, restaurant_id)


def delete_member(session: Session, member: RestaurantMember) -> None:
    revoke_role(session, member.user, Role.RESTAURANT)
    session.delete(member)
    queue_access_check(session, member.user_id)


def remove_member(session: Session, restaurant_id: UUID, user_id: UUID) -> None:
    member = lock_member_or_raise(session, restaurant_id, user_id)
    check_other_owner_exists(session, member)
    is_delivering = exists().where(
        Order.restaurant_id == restaurant_id,
        Order.courier_id == user_id,
        Order.completed_at.is_(None),
    )
    if session.scalar(select(is_delivering)):
        raise ApiError(ErrorCode.MEMBER_ON_DELIVERY, f"user {user_id} has an active delivery")
    delete_member(session, member)
    queue_restaurant_update(session, restaurant_id)
