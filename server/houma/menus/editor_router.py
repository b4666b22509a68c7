from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.auth.dependencies import CurrentUser
from houma.menus.editing import (
    add_category,
    add_item,
    apply_item_values,
    apply_sort_order,
    get_entry_or_raise,
)
from houma.menus.models import MenuCategory, MenuItem
from houma.menus.reading import build_item, load_menu
from houma.menus.schemas import (
    Menu,
    MenuCategoryRead,
    MenuCategoryWrite,
    MenuItemCreate,
    MenuItemRead,
    MenuItemUpdate,
    MenuSortOrder,
)
from houma.menus.service import publish_menu_change
from houma.restaurants.membership import get_member_or_raise, lock_own_restaurant
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime, Runtime

CategoryId = Annotated[UUID, Path(alias="categoryId")]
ItemId = Annotated[UUID, Path(alias="itemId")]

router = APIRouter(prefix="/restaurants/{restaurantId}/menu", tags=["menu editor"])


@contextmanager
def begin_menu_edit(runtime: Runtime, restaurant_id: UUID, user_id: UUID) -> Iterator[Session]:
    with runtime.begin_transaction() as session:
        restaurant = lock_own_restaurant(session, restaurant_id, user_id)
        yield session
        publish_menu_change(session, restaurant)


@router.get("/editor")
def get_editable_menu(runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId) -> Menu:
    """Unlike the public menu, this includes empty categories and needs no verification."""
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return load_menu(session, restaurant_id)


@router.post("/categories", status_code=201)
def create_menu_category(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: MenuCategoryWrite
) -> MenuCategoryRead:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        category = add_category(session, restaurant_id, body.name)
    return MenuCategoryRead(id=category.id, name=category.name, items=[])


@router.put("/category-order", status_code=204)
def reorder_menu_categories(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: MenuSortOrder
) -> None:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        categories = session.scalars(select(MenuCategory).filter_by(restaurant_id=restaurant_id))
        apply_sort_order(categories.all(), body.ids)


@router.patch("/categories/{categoryId}", status_code=204)
def rename_menu_category(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    category_id: CategoryId,
    body: MenuCategoryWrite,
) -> None:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        get_entry_or_raise(session, MenuCategory, restaurant_id, category_id).name = body.name


@router.delete("/categories/{categoryId}", status_code=204)
def delete_menu_category(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, category_id: CategoryId
) -> None:
    """Deletes the category's items too."""
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        session.delete(get_entry_or_raise(session, MenuCategory, restaurant_id, category_id))


@router.put("/categories/{categoryId}/item-order", status_code=204)
def reorder_menu_items(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    category_id: CategoryId,
    body: MenuSortOrder,
) -> None:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        get_entry_or_raise(session, MenuCategory, restaurant_id, category_id)
        items = session.scalars(select(MenuItem).filter_by(category_id=category_id))
        apply_sort_order(items.all(), body.ids)


@router.post("/items", status_code=201)
def create_menu_item(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: MenuItemCreate
) -> MenuItemRead:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        item = add_item(session, restaurant_id, body)
    return build_item(item)


@router.patch("/items/{itemId}")
def update_menu_item(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    item_id: ItemId,
    body: MenuItemUpdate,
) -> MenuItemRead:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        item = get_entry_or_raise(session, MenuItem, restaurant_id, item_id)
        apply_item_values(session, item, body)
    return build_item(item)


@router.delete("/items/{itemId}", status_code=204)
def delete_menu_item(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, item_id: ItemId
) -> None:
    with begin_menu_edit(runtime, restaurant_id, user.id) as session:
        session.delete(get_entry_or_raise(session, MenuItem, restaurant_id, item_id))
