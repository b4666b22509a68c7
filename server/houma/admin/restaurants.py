"""An administrator's view of restaurants, and actions on them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import Session

from houma.admin.audit import record_action
from houma.admin.models import AuditAction
from houma.admin.review import Decision, announce_decision, apply_decision
from houma.admin.schemas import (
    AdminRestaurantPage,
    AdminRestaurantRead,
    AdminRestaurantSummary,
    MemberContact,
    PinUpdate,
    ZoneSummary,
)
from houma.auth.tokens import Principal
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.pagination import PAGE_SIZE, TIME_CURSOR
from houma.restaurants.membership import list_member_ids, lock_restaurant, queue_restaurant_update
from houma.restaurants.models import MemberRole, Restaurant, RestaurantMember
from houma.users.models import Role, User
from houma.zones.lookup import find_suggested_zone, list_zones
from houma.zones.service import lock_zone_or_raise

AUDIT_ACTIONS = {
    Decision.APPROVE: AuditAction.RESTAURANT_APPROVED,
    Decision.REJECT: AuditAction.RESTAURANT_REJECTED,
    Decision.SUSPEND: AuditAction.RESTAURANT_SUSPENDED,
    Decision.RESTORE: AuditAction.RESTAURANT_RESTORED,
}


def get_restaurant_or_raise(session: Session, restaurant_id: UUID) -> Restaurant:
    restaurant = session.get(Restaurant, restaurant_id)
    if restaurant is None:
        raise NotFoundError("restaurant", restaurant_id)
    return restaurant


def lock_restaurant_or_raise(session: Session, restaurant_id: UUID) -> Restaurant:
    return lock_restaurant(session, get_restaurant_or_raise(session, restaurant_id).id)


def build_restaurant_responses(
    session: Session, restaurants: Sequence[Restaurant]
) -> list[AdminRestaurantRead]:
    zones = list_zones(session)
    members: dict[UUID, list[MemberContact]] = defaultdict(list)
    for row in session.execute(
        select(
            RestaurantMember.restaurant_id, RestaurantMember.role, User.id, User.name, User.phone
        )
        .join(RestaurantMember.user)
        .where(RestaurantMember.restaurant_id.in_([restaurant.id for restaurant in restaurants]))
        .order_by(RestaurantMember.created_at)
    ):
        members[row.restaurant_id].append(MemberContact.model_validate(row))

    def build_response(restaurant: Restaurant) -> AdminRestaurantRead:
        zone = find_suggested_zone(zones, restaurant.coordinate)
        team = members[restaurant.id]
        return AdminRestaurantRead(
            **dict(AdminRestaurantSummary.model_validate(restaurant)),
            suggested_zone=ZoneSummary.model_validate(zone) if zone else None,
            owner=next((member for member in team if member.role is MemberRole.OWNER), None),
            members=team,
        )

    return list(map(build_response, restaurants))


def list_restaurants(
    session: Session, condition: ColumnElement[bool], cursor: str | None
) -> AdminRestaurantPage:
    """Return the restaurants that match `condition`, oldest application first."""
    sort_key = (Restaurant.applied_at, Restaurant.id)
    statement = select(Restaurant).where(condition).order_by(*sort_key).limit(PAGE_SIZE + 1)
    if cursor:
        statement = statement.where(tuple_(*sort_key) > TIME_CURSOR.decode_cursor(cursor))
    restaurants, next_cursor = TIME_CURSOR.split_page(
        session.scalars(statement).all(), lambda restaurant: (restaurant.applied_at, restaurant.id)
    )
    items = build_restaurant_responses(session, restaurants)
    return AdminRestaurantPage(items=items, next_cursor=next_cursor)


def check_has_owner(session: Session, restaurant_id: UUID) -> None:
    owners = select(RestaurantMember).filter_by(restaurant_id=restaurant_id, role=MemberRole.OWNER)
    if not session.scalar(select(owners.exists())):
        raise ApiError(
            ErrorCode.RESTAURANT_HAS_NO_OWNER, f"restaurant {restaurant_id} has no owner"
        )


def review_restaurant(
    session: Session,
    admin: Principal,
    restaurant_id: UUID,
    decision: Decision,
    *,
    reason: str | None = None,
    zone_id: UUID | None = None,
) -> None:
    """Apply `decision`. An approval needs `zone_id`."""
    restaurant = lock_restaurant_or_raise(session, restaurant_id)
    if decision is Decision.RESTORE:
        check_has_owner(session, restaurant_id)
    if zone_id is not None:
        restaurant.zone = lock_zone_or_raise(session, zone_id)
    apply_decision(restaurant, decision, reason)
    record_action(
        session, admin, AUDIT_ACTIONS[decision], restaurant_id=restaurant_id, reason=reason
    )
    queue_restaurant_update(session, restaurant_id)
    announce_decision(session, decision, list_member_ids(session, restaurant_id), Role.RESTAURANT)


def move_pin(session: Session, admin: Principal, restaurant_id: UUID, pin: PinUpdate) -> None:
    restaurant = lock_restaurant_or_raise(session, restaurant_id)
    restaurant.lat, restaurant.lng = pin.lat, pin.lng
    restaurant.address_text = pin.address_text or restaurant.address_text
    record_action(session, admin, AuditAction.RESTAURANT_PIN_MOVED, restaurant_id=restaurant_id)
    queue_restaurant_update(session, restaurant_id)


def assign_zone(session: Session, admin: Principal, restaurant_id: UUID, zone_id: UUID) -> None:
    restaurant = lock_restaurant_or_raise(session, restaurant_id)
    restaurant.zone = zone = lock_zone_or_raise(session, zone_id)
    action = AuditAction.RESTAURANT_ZONE_CHANGED
    record_action(session, admin, action, restaurant_id=restaurant_id, zone_name=zone.name)
    queue_restaurant_update(session, restaurant_id)
