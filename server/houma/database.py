"""Base class and column types of the models, and the engine.

Transactions take row locks in this order: user, order, courier, restaurant, member. A job offer
changes only under the lock of its order.
"""

import enum
import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any

from sqlalchemy import (
    Computed,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Numeric,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column
from sqlalchemy.types import UserDefinedType

from houma.clock import get_current_time
from houma.config import Settings
from houma.geometry import EARTH_RADIUS_KM

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
TCP_TIMEOUT_MILLISECONDS = 10_000

# The first lost connection invalidates the whole pool, so a restart needs no ping per checkout.
UNAVAILABILITY_ERRORS = (OperationalError, PoolTimeoutError)

PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(12, 2),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=list_enum_values),
    }


class Cube(UserDefinedType[str]):
    """The type of PostgreSQL's `cube` extension, whose GiST index orders by distance."""

    cache_ok = True

    def get_col_spec(self, **_: Any) -> str:
        return "cube"


def build_position_column(lat_column: str, lng_column: str) -> MappedColumn[Any]:
    """Return a generated column with the Cartesian point of a coordinate, in km.

    The formula is spelled out because `ll_to_earth` depends on the search path before
    PostgreSQL 16, which makes `pg_restore` fail on a generated column.
    """
    lat, lng = f"radians({lat_column})", f"radians({lng_column})"
    components = [f"cos({lat}) * cos({lng})", f"cos({lat}) * sin({lng})", f"sin({lat})"]
    array = ", ".join(f"{EARTH_RADIUS_KM} * {component}" for component in components)
    # `cube` raises on NULL, which is the coordinate of an offline courier.
    expression = f"CASE WHEN {lat_column} IS NOT NULL THEN cube(ARRAY[{array}]) END"
    return mapped_column(Cube, Computed(expression, persisted=True), deferred=True)


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound values hold phone numbers and coordinates, which must stay out of the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
            "options": "-c timezone=UTC",
        },
    )
