"""The statements behind the list of restaurants, built once.

`<->` on `position` is the chord, which orders like the great-circle distance and is within 4 mm
of it at 15 km.
"""

from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Float,
    Integer,
    Select,
    Subquery,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    text,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY, array, distinct_on

from houma.menus.models import MenuItem
from houma.pagination import PAGE_SIZE
from houma.restaurants.models import LISTED_CONDITION, Restaurant
from houma.restaurants.opening import IS_IN_HOURS_CONDITION
from houma.zones.models import Zone

MAX_DISTANCE_KM = 15
SEARCH_WINDOW_SIZE = 200

ORIGIN = func.cube(array([bindparam(axis, type_=Float) for axis in "xyz"]))
INDEXED_DISTANCE = Restaurant.position.op("<->", return_type=Float)(ORIGIN)
# The same value, in a form that the planner cannot answer with an ordered index scan.
COMPUTED_DISTANCE = func.cube_distance(Restaurant.position, ORIGIN, type_=Float)
SEARCH_QUERY = cast(bindparam("search_query"), TSQUERY)
PAIR_QUERY = cast(bindparam("pair_query"), TSQUERY)
RESTAURANT_IDS = bindparam("restaurant_ids", type_=ARRAY(Uuid))
# Constants are inlined because PostgreSQL replans a prepared statement whose limit is a parameter.
ROW_LIMIT = literal_column(str(PAGE_SIZE + 1), Integer)

LIST_COLUMNS = (
    Restaurant.id,
    Restaurant.name,
    Restaurant.category_names,
    Restaurant.cover_photo_id,
    Restaurant.pickup_enabled,
    Restaurant.min_order_mad,
    Restaurant.avg_prep_min,
)


def select_candidates(distance: ColumnElement[float]) -> Select[*tuple[Any, ...]]:
    """Select the open restaurants after the cursor that serve the origin in the chosen mode."""
    radius_km = select(Zone.radius_km).where(Zone.id == Restaurant.zone_id).scalar_subquery()
    is_delivering = and_(bindparam("is_delivery", type_=Boolean), distance <= radius_km)
    cursor = tuple_(bindparam("cursor_distance", type_=Float), bindparam("cursor_id", type_=Uuid))
    return select(
        *LIST_COLUMNS, Restaurant.zone_id, Restaurant.search_vector, distance.label("distance_km")
    ).where(
        text(LISTED_CONDITION),
        tuple_(distance, Restaurant.id) > cursor,
        # Rows out of range pass here and are dropped by `select_page`. They fill the limit, which
        # ends an index scan that would otherwise cross the whole country from an empty area.
        or_(
            distance > MAX_DISTANCE_KM,
            and_(IS_IN_HOURS_CONDITION, or_(Restaurant.pickup_enabled, is_delivering)),
        ),
    )


def select_nearest(row_count: int) -> Subquery:
    # Ties are kept so that restaurants at one address are not lost between two pages.
    return (
        select_candidates(INDEXED_DISTANCE)
        .order_by(INDEXED_DISTANCE)
        .fetch(literal_column(str(row_count), Integer), with_ties=True)
        .subquery()
    )


def select_page(candidates: Subquery, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *(candidates.c[column.key] for column in LIST_COLUMNS),
            candidates.c.distance_km,
            Zone.delivery_fee_mad,
            Zone.radius_km,
        )
        .join_from(candidates, Zone, Zone.id == candidates.c.zone_id)
        .where(candidates.c.distance_km <= MAX_DISTANCE_KM, *conditions)
        .order_by(candidates.c.distance_km, candidates.c.id)
        .limit(ROW_LIMIT)
    )


def select_filtered_page(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return select_page(select_candidates(COMPUTED_DISTANCE).where(*conditions).subquery())


def select_matching_page(sorted_candidates: Subquery) -> Select[*tuple[Any, ...]]:
    """Read the search vectors of the nearest candidates only, until the page is full."""
    return select_page(
        sorted_candidates, sorted_candidates.c.search_vector.bool_op("@@")(SEARCH_QUERY)
    )


_pair_matches = (
    select_candidates(COMPUTED_DISTANCE)
    .where(Restaurant.pair_vector.bool_op("@@")(PAIR_QUERY), COMPUTED_DISTANCE <= MAX_DISTANCE_KM)
    .order_by(COMPUTED_DISTANCE, Restaurant.id)
    # An offset keeps the planner from applying the outer conditions before the sort.
    .offset(literal_column("0", Integer))
    .subquery()
)
_matches_search = Restaurant.search_vector.bool_op("@@")(SEARCH_QUERY)
_has_listed_id = Restaurant.id == any_(RESTAURANT_IDS)

SELECT_NEAREST = select_page(select_nearest(PAGE_SIZE + 1))
SELECT_BY_IDS = select_filtered_page(_has_listed_id)
SEARCH_BY_IDS = select_filtered_page(_has_listed_id, _matches_search)
SEARCH_EVERYWHERE = select_filtered_page(_matches_search)
SEARCH_BY_PAIRS = select_matching_page(_pair_matches)
SEARCH_NEAREST = select_matching_page(select_nearest(SEARCH_WINDOW_SIZE))

# The shortest matching name is the closest to what was typed.
SELECT_MATCHED_DISHES = (
    select(MenuItem.restaurant_id, MenuItem.id, MenuItem.name, MenuItem.price_mad)
    .ext(distinct_on(MenuItem.restaurant_id))
    .where(
        MenuItem.restaurant_id == any_(RESTAURANT_IDS),
        MenuItem.available,
        MenuItem.search_vector.bool_op("@@")(SEARCH_QUERY),
    )
    .order_by(MenuItem.restaurant_id, func.length(MenuItem.name), MenuItem.id)
)
