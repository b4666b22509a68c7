from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.restaurants.models import Restaurant
from houma.zones.models import Zone


def lock_zone_or_raise(session: Session, zone_id: UUID) -> Zone:
    """Serialise a zone's edits, its deletion and its assignment to restaurants."""
    zone = session.get(Zone, zone_id, with_for_update=True)
    if zone is None:
        raise NotFoundError("zone", zone_id)
    return zone


def count_zone_restaurants(session: Session, zone_ids: list[UUID]) -> dict[UUID, int]:
    restaurant_count = select(func.count()).where(Restaurant.zone_id == Zone.id).scalar_subquery()
    statement = select(Zone.id, restaurant_count).where(Zone.id.in_(zone_ids))
    return dict(session.execute(statement).all())


def delete_empty_zone(session: Session, zone: Zone) -> None:
    if restaurant_count := count_zone_restaurants(session, [zone.id])[zone.id]:
        raise ApiError(
            ErrorCode.ZONE_HAS_RESTAURANTS, f"zone {zone.id} has {restaurant_count} restaurants"
        )
    session.delete(zone)
