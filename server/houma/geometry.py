import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Coordinate(NamedTuple):
    lat: float
    lng: float


def calculate_distance_km(origin: Coordinate, destination: Coordinate) -> float:
    """Return the great-circle distance."""
    chord_km = math.dist(to_cartesian(origin), to_cartesian(destination))
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord_km / (2 * EARTH_RADIUS_KM), 1))


def to_cartesian(coordinate: Coordinate) -> tuple[float, float, float]:
    """Return the point in km from the Earth's centre. `build_position_column` is its SQL form."""
    lat, lng = math.radians(coordinate.lat), math.radians(coordinate.lng)
    return (
        EARTH_RADIUS_KM * math.cos(lat) * math.cos(lng),
        EARTH_RADIUS_KM * math.cos(lat) * math.sin(lng),
        EARTH_RADIUS_KM * math.sin(lat),
    )
