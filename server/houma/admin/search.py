"""Finds users and restaurants by the start of a phone number, or of the words of a name."""

import re

from fastapi import APIRouter
from sqlalchemy import ColumnElement, cast, false, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import joinedload

from houma.admin.schemas import AdminRestaurantSummary, AdminSearchResult, AdminUserSummary
from houma.pagination import PAGE_SIZE
from houma.restaurants.models import Restaurant
from houma.runtime import AppRuntime
from houma.schemas import SearchText
from houma.search.terms import build_search_query, split_words
from houma.users.models import User

NATIONAL_NUMBER_LENGTH = 9
PHONE_PREFIX_PATTERN = re.compile(r"(?:00)?(?:212)?0?([567][0-9]{0,8})")

router = APIRouter()


def build_match_condition(model: type[User | Restaurant], query: str) -> ColumnElement[bool]:
    if match := PHONE_PREFIX_PATTERN.fullmatch("".join(split_words(query))):
        # A range uses the index under any collation, which LIKE does not.
        lowest, highest = (f"+212{match[1].ljust(NATIONAL_NUMBER_LENGTH, pad)}" for pad in "09")
        return model.phone.between(lowest, highest)
    if name_query := build_search_query(query):
        return model.name_search_vector.bool_op("@@")(cast(name_query, TSQUERY))
    return false()


@router.get("/search")
def search_accounts(runtime: AppRuntime, query: SearchText) -> AdminSearchResult:
    """Return up to 20 users and 20 restaurants. `hasMore` calls for a longer query."""
    with runtime.open_read_session() as session:
        users = session.scalars(
            select(User).where(build_match_condition(User, query)).limit(PAGE_SIZE + 1)
        ).all()
        restaurants = session.scalars(
            select(Restaurant)
            .where(build_match_condition(Restaurant, query))
            .options(joinedload(Restaurant.zone))
            .limit(PAGE_SIZE + 1)
        ).all()
    # Sorting in SQL would read every match of a common first name.
    return AdminSearchResult(
        users=sorted(
            map(AdminUserSummary.model_validate, users[:PAGE_SIZE]), key=lambda user: user.name
        ),
        restaurants=sorted(
            map(AdminRestaurantSummary.model_validate, restaurants[:PAGE_SIZE]),
            key=lambda restaurant: restaurant.name,
        ),
        has_more=max(len(users), len(restaurants)) > PAGE_SIZE,
    )
