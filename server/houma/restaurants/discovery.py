"""The list of restaurants: ordered by distance only, and filtered by search or by ids."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import Connection, Row

from houma.clock import get_current_time
from houma.geometry import Coordinate, to_cartesian
from houma.orders.models import OrderMode
from houma.pagination import PAGE_SIZE, CursorCodec
from houma.restaurants import nearby_queries
from houma.restaurants.opening import build_open_parameters
from houma.restaurants.presentation import build_summary
from houma.restaurants.schemas import MatchedDish, RestaurantFilter, RestaurantPage
from houma.search.pairs import build_pair_query
from houma.search.terms import build_search_query

DISTANCE_CURSOR: CursorCodec[tuple[float, UUID]] = CursorCodec(
    TypeAdapter(tuple[FiniteFloat, UUID])
)
FIRST_PAGE_KEY = (-1.0, UUID(int=0))


def fetch_rows(
    connection: Connection, parameters: dict[str, Any]
) -> Sequence[Row[*tuple[Any, ...]]]:
    is_search = parameters["search_query"] is not None
    if parameters["restaurant_ids"] is not None:
        statement = nearby_queries.SEARCH_BY_IDS if is_search else nearby_queries.SELECT_BY_IDS
        return connection.execute(statement, parameters).all()
    if not is_search:
        return connection.execute(nearby_queries.SELECT_NEAREST, parameters).all()
    # A common word fills the page from the nearest restaurants. Any other word has few matches,
    # which the text index finds. The planner cannot tell the two apart for a prefix.
    rows = connection.execute(nearby_queries.SEARCH_NEAREST, parameters).all()
    if len(rows) > PAGE_SIZE:
        return rows
    if parameters["pair_query"] is not None:
        return connection.execute(nearby_queries.SEARCH_BY_PAIRS, parameters).all()
    return connection.execute(nearby_queries.SEARCH_EVERYWHERE, parameters).all()


def find_matched_dishes(
    connection: Connection, restaurants: Sequence[Row[*tuple[Any, ...]]], search_query: str | None
) -> dict[UUID, MatchedDish]:
    if search_query is None or not restaurants:
        return {}
    restaurant_ids = [restaurant.id for restaurant in restaurants]
    parameters = {"restaurant_ids": restaurant_ids, "search_query": search_query}
    rows = connection.execute(nearby_queries.SELECT_MATCHED_DISHES, parameters)
    return {row.restaurant_id: MatchedDish.model_validate(row) for row in rows}


def find_restaurants(connection: Connection, filters: RestaurantFilter) -> RestaurantPage:
    search_query = build_search_query(filters.query)
    if filters.query and search_query is None:
        return RestaurantPage(items=[], next_cursor=None)

    origin = Coordinate(filters.lat, filters.lng)
    cursor_distance, cursor_id = (
        DISTANCE_CURSOR.decode_cursor(filters.cursor) if filters.cursor else FIRST_PAGE_KEY
    )
    parameters = {
        **dict(zip("xyz", to_cartesian(origin), strict=True)),
        **build_open_parameters(get_current_time()),
        "cursor_distance": cursor_distance,
        "cursor_id": cursor_id,
        "is_delivery": filters.mode is OrderMode.DELIVERY,
        "restaurant_ids": filters.restaurant_ids,
        "search_query": search_query,
        "pair_query": search_query and build_pair_query(filters.query),
    }
    rows, next_cursor = DISTANCE_CURSOR.split_page(
        fetch_rows(connection, parameters), lambda row: (row.distance_km, row.id)
    )
    dishes = find_matched_dishes(connection, rows, search_query)
    items = [build_summary(row, dishes) for row in rows]
    return RestaurantPage(items=items, next_cursor=next_cursor)
