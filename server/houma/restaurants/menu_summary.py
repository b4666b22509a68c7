from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.menus.models import MenuCategory, MenuItem
from houma.restaurants.models import Restaurant
from houma.search.pairs import build_pair_vector
from houma.search.terms import build_search_vector

SUMMARY_CATEGORY_COUNT = 3


def refresh_menu_summary(session: Session, restaurant: Restaurant) -> None:
    """Derive the list's columns from the name and the menu of a locked or new restaurant."""
    items = session.execute(
        select(
            MenuItem.name,
            MenuItem.photo_id,
            MenuItem.available,
            MenuCategory.name.label("category_name"),
        )
        .join(MenuCategory)
        .where(MenuItem.restaurant_id == restaurant.id)
        .order_by(MenuCategory.sort, MenuCategory.id, MenuItem.sort, MenuItem.id)
    ).all()
    available_items = [item for item in items if item.available]
    category_names = list(dict.fromkeys(item.category_name for item in items))

    restaurant.menu_version += 1
    restaurant.category_names = category_names[:SUMMARY_CATEGORY_COUNT]
    restaurant.cover_photo_id = next(
        (item.photo_id for item in available_items if item.photo_id), None
    )
    names = [restaurant.name, *(item.name for item in available_items)]
    restaurant.search_vector = build_search_vector(names)
    restaurant.pair_vector = build_pair_vector(names)
