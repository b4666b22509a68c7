import math

# Streets are longer than the straight line.
ROUTE_DETOUR_FACTOR = 1.4
TRAVEL_SPEED_KM_PER_HOUR = 20
HANDOVER_MINUTES = 5
ETA_RANGE_MINUTES = 10


def calculate_travel_minutes(distance_km: float) -> int:
    """Return the minutes from pickup to delivery over a straight-line `distance_km`."""
    riding_minutes = distance_km * ROUTE_DETOUR_FACTOR / TRAVEL_SPEED_KM_PER_HOUR * 60
    # Rounding first keeps a floating-point error from adding a minute.
    return math.ceil(round(riding_minutes, 6)) + HANDOVER_MINUTES
