"""Edits to the menu of a locked restaurant."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.menus.models import MenuCategory, MenuItem, Photo
from houma.menus.schemas import MAX_CATEGORIES, MAX_ITEMS, MenuItemCreate, MenuItemUpdate

EntryT = TypeVar("EntryT", MenuCategory, MenuItem)


def get_entry_or_raise(
    session: Session, model: type[EntryT], restaurant_id: UUID, entry_id: UUID
) -> EntryT:
    entry = session.get(model, entry_id)
    if entry is None or entry.restaurant_id != restaurant_id:
        raise NotFoundError(model.__name__, entry_id)
    return entry


def check_capacity(
    session: Session, model: type[MenuCategory | MenuItem | Photo], restaurant_id: UUID, limit: int
) -> None:
    statement = select(func.count()).where(model.restaurant_id == restaurant_id)
    if session.execute(statement).scalar_one() >= limit:
        raise ApiError(
            ErrorCode.MENU_FULL, f"a restaurant has at most {limit} {model.__tablename__}"
        )


def get_next_sort(session: Session, model: type[EntryT], restaurant_id: UUID) -> int:
    statement = select(func.max(model.sort)).where(model.restaurant_id == restaurant_id)
    return (session.scalar(statement) or 0) + 1


def lock_photo_or_raise(session: Session, restaurant_id: UUID, photo_id: UUID) -> None:
    photo = session.get(Photo, photo_id, with_for_update=True)
    if photo is None or photo.restaurant_id != restaurant_id:
        raise ApiError(ErrorCode.PHOTO_EXPIRED, f"photoId {photo_id} is not a current upload")


def add_category(session: Session, restaurant_id: UUID, name: str) -> MenuCategory:
    check_capacity(session, MenuCategory, restaurant_id, MAX_CATEGORIES)
    sort = get_next_sort(session, MenuCategory, restaurant_id)
    category = MenuCategory(restaurant_id=restaurant_id, name=name, sort=sort)
    session.add(category)
    return category


def apply_item_values(
    session: Session, item: MenuItem, request: MenuItemCreate | MenuItemUpdate
) -> None:
    values = request.model_dump(by_alias=False)
    if "options" in values:
        values["options"] = request.model_dump(mode="json")["options"]
    if values.get("photo_id") is not None:
        lock_photo_or_raise(session, item.restaurant_id, values["photo_id"])
    if values.get("category_id", item.category_id) != item.category_id:
        get_entry_or_raise(session, MenuCategory, item.restaurant_id, values["category_id"])
        values["sort"] = get_next_sort(session, MenuItem, item.restaurant_id)
    for field, value in values.items():
        setattr(item, field, value)


def add_item(session: Session, restaurant_id: UUID, request: MenuItemCreate) -> MenuItem:
    check_capacity(session, MenuItem, restaurant_id, MAX_ITEMS)
    item = MenuItem(restaurant_id=restaurant_id)
    apply_item_values(session, item, request)
    session.add(item)
    return item


def apply_sort_order(entries: Sequence[EntryT], ids: list[UUID]) -> None:
    if sorted(ids) != sorted(entry.id for entry in entries):
        raise ApiError(
            ErrorCode.MENU_CHANGED, f"ids must list each of the {len(entries)} entries once"
        )
    sort_by_id = {entry_id: sort for sort, entry_id in enumerate(ids)}
    for entry in entries:
        entry.sort = sort_by_id[entry.id]
