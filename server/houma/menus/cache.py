"""Stores each public menu's JSON at its first read after an edit, for every API process."""

import zlib
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from houma.errors import NotFoundError
from houma.menus.models import RenderedMenu
from houma.menus.reading import load_menu
from houma.menus.schemas import Menu
from houma.restaurants.models import Restaurant
from houma.runtime import Runtime
from houma.users.models import Verification

SELECT_PUBLIC_MENU = (
    select(Restaurant.menu_version, RenderedMenu.content)
    .outerjoin(
        RenderedMenu,
        and_(
            RenderedMenu.restaurant_id == Restaurant.id,
            RenderedMenu.version == Restaurant.menu_version,
        ),
    )
    .where(
        Restaurant.id == bindparam("restaurant_id"),
        Restaurant.verification == Verification.VERIFIED,
        ~Restaurant.is_suspended,
    )
)
_insert = insert(RenderedMenu)
STORE_MENU = _insert.on_conflict_do_update(
    index_elements=[RenderedMenu.restaurant_id],
    set_={"version": _insert.excluded.version, "content": _insert.excluded.content},
    where=RenderedMenu.version < _insert.excluded.version,
)


class PublicMenu(NamedTuple):
    version: int
    json: bytes


def store_menu(session: Session, restaurant_id: UUID, version: int) -> bytes:
    """Return the JSON. Read `version` first: a concurrent edit then makes the row stale at once."""
    categories = load_menu(session, restaurant_id).categories
    menu = Menu(categories=[category for category in categories if category.items])
    json = menu.model_dump_json().encode()
    values = {"restaurant_id": restaurant_id, "version": version, "content": zlib.compress(json)}
    session.connection().execute(STORE_MENU, values)
    return json


def get_public_menu_or_raise(runtime: Runtime, restaurant_id: UUID) -> PublicMenu:
    with runtime.open_read_session() as session:
        parameters = {"restaurant_id": restaurant_id}
        row = session.connection().execute(SELECT_PUBLIC_MENU, parameters).first()
    if row is None:
        raise NotFoundError("restaurant", restaurant_id)
    version, content = row
    if content is not None:
        return PublicMenu(version, zlib.decompress(content))
    with runtime.begin_transaction() as session:
        return PublicMenu(version, store_menu(session, restaurant_id, version))
