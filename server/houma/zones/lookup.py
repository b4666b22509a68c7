from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.geometry import Coordinate, calculate_distance_km
from houma.zones.models import Zone

# Beyond this distance the nearest zone belongs to another city.
MAX_SUGGESTION_DISTANCE_KM = 30


def list_zones(session: Session) -> list[Zone]:
    return list(session.scalars(select(Zone).order_by(Zone.name, Zone.id)))


def find_suggested_zone(zones: list[Zone], pin: Coordinate) -> Zone | None:
    """Return the zone whose centre is nearest to `pin`."""

    def calculate_center_distance_km(zone: Zone) -> float:
        return calculate_distance_km(pin, Coordinate(zone.center_lat, zone.center_lng))

    zone = min(zones, key=calculate_center_distance_km, default=None)
    if zone is None or calculate_center_distance_km(zone) > MAX_SUGGESTION_DISTANCE_KM:
        return None
    return zone
