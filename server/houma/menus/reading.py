from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from houma.menus.models import MenuCategory, MenuItem
from houma.menus.schemas import Menu, MenuCategoryRead, MenuItemRead
from houma.restaurants.photo_urls import PhotoVariant, build_photo_url

SELECT_MENU = (
    select(
        MenuCategory.id.label("category_id"),
        MenuCategory.name.label("category_name"),
        MenuItem.id,
        MenuItem.name,
        MenuItem.description,
        MenuItem.price_mad,
        MenuItem.available,
        MenuItem.options,
        MenuItem.photo_id,
    )
    .outerjoin_from(MenuCategory, MenuItem)
    .where(MenuCategory.restaurant_id == bindparam("restaurant_id"))
    .order_by(MenuCategory.sort, MenuCategory.id, MenuItem.sort, MenuItem.id)
)


def build_item(item: MenuItem | Row[*tuple[Any, ...]]) -> MenuItemRead:
    return MenuItemRead.model_validate(
        {
            "id": item.id,
            "category_id": item.category_id,
            "name": item.name,
            "description": item.description,
            "price_mad": item.price_mad,
            "available": item.available,
            "options": item.options,
            "thumbnail_url": build_photo_url(item.photo_id, PhotoVariant.THUMBNAIL),
            "photo_url": build_photo_url(item.photo_id, PhotoVariant.LARGE),
        }
    )


def load_menu(session: Session, restaurant_id: UUID) -> Menu:
    categories: list[MenuCategoryRead] = []
    for row in session.execute(SELECT_MENU, {"restaurant_id": restaurant_id}):
        if not categories or categories[-1].id != row.category_id:
            categories.append(
                MenuCategoryRead(id=row.category_id, name=row.category_name, items=[])
            )
        if row.id is not None:
            categories[-1].items.append(build_item(row))
    return Menu(categories=categories)
