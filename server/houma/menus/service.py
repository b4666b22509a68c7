"""What follows every change to a menu."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.menus.models import MenuItem, Photo
from houma.restaurants.membership import lock_restaurant, queue_restaurant_update
from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import Restaurant

# Long enough for an open editor to save its item, and for active orders to show their photos.
UNREFERENCED_PHOTO_LIFETIME = timedelta(days=2)


def update_photo_expiry(session: Session, restaurant_id: UUID) -> None:
    is_referenced = exists().where(MenuItem.photo_id == Photo.id)
    statement = update(Photo).filter_by(restaurant_id=restaurant_id)
    session.execute(
        statement.where(Photo.expires_at.is_not(None), is_referenced).values(expires_at=None)
    )
    session.execute(
        statement.where(Photo.expires_at.is_(None), ~is_referenced).values(
            expires_at=get_current_time() + UNREFERENCED_PHOTO_LIFETIME
        )
    )


def publish_menu_change(session: Session, restaurant: Restaurant) -> None:
    refresh_menu_summary(session, restaurant)
    update_photo_expiry(session, restaurant.id)
    queue_restaurant_update(session, restaurant.id)


def mark_items_sold_out(session: Session, restaurant_id: UUID, item_ids: Collection[UUID]) -> None:
    """Ids of deleted items, and of other restaurants' items, are ignored."""
    restaurant = lock_restaurant(session, restaurant_id)
    session.execute(
        update(MenuItem)
        .where(MenuItem.restaurant_id == restaurant_id, MenuItem.id.in_(item_ids))
        .values(available=False)
    )
    publish_menu_change(session, restaurant)
