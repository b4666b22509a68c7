from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.definitions import RestaurantDefinition, load_restaurant_definitions
from dev.seed.users import create_user
from dev.settings import SERVER_DIRECTORY
from houma.clock import get_current_time
from houma.config import Settings
from houma.menus.models import MenuCategory, MenuItem, Photo
from houma.menus.photo_rendering import PhotoFiles, render_photo
from houma.menus.photo_storage import write_photo_files
from houma.restaurants.hours import DAYS_PER_WEEK
from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import MemberRole, Restaurant
from houma.restaurants.team import add_member
from houma.users.models import Verification
from houma.zones.lookup import find_suggested_zone
from houma.zones.models import Zone

IMAGES_DIRECTORY = SERVER_DIRECTORY / "dev" / "images"


def render_image_file(path: Path) -> tuple[str, PhotoFiles]:
    with path.open("rb") as file:
        return path.stem, render_photo(file)


def create_zones(session: Session) -> list[Zone]:
    zones = [
        Zone(name=name, center_lat=lat, center_lng=lng, radius_km=radius_km, delivery_fee_mad=fee)
        for name, lat, lng, radius_km, fee in [
            ("Maârif", 33.5850, -7.6330, 6, 10),
            ("Aïn Sebaâ", 33.6050, -7.5350, 5, 10),
            ("Agdal", 33.9980, -6.8490, 5, 9),
        ]
    ]
    session.add_all(zones)
    return zones


def create_restaurant(
    session: Session, definition: RestaurantDefinition, zones: list[Zone]
) -> Restaurant:
    restaurant = Restaurant(
        **definition.model_dump(
            exclude={"owner_name", "owner_phone", "is_verified", "daily_hours", "menu"}
        ),
        phone=f"+2125220000{definition.owner_phone[-2:]}",
        applied_at=get_current_time() - timedelta(days=60 if definition.is_verified else 2),
        hours=[
            {"day": day, "open": start, "close": end}
            for day in range(DAYS_PER_WEEK)
            for start, end in definition.daily_hours
        ],
    )
    if definition.is_verified:
        restaurant.verification = Verification.VERIFIED
        restaurant.zone = find_suggested_zone(zones, restaurant.coordinate)
        restaurant.is_open = True
    session.add(restaurant)
    owner = create_user(session, definition.owner_phone, definition.owner_name)
    add_member(session, restaurant.id, owner, MemberRole.OWNER)
    return restaurant


def create_photo(
    session: Session, settings: Settings, restaurant_id: UUID, files: PhotoFiles
) -> UUID:
    photo = Photo(restaurant_id=restaurant_id)
    session.add(photo)
    session.flush()
    write_photo_files(settings, photo.id, files)
    return photo.id


def create_menu(
    session: Session,
    settings: Settings,
    restaurant: Restaurant,
    definition: RestaurantDefinition,
    files_by_image: dict[str, PhotoFiles],
) -> None:
    for category_sort, (category_name, items) in enumerate(definition.menu.items()):
        category = MenuCategory(restaurant_id=restaurant.id, name=category_name, sort=category_sort)
        session.add(category)
        session.flush()
        for sort, item in enumerate(items):
            row = MenuItem(
                **item.model_dump(exclude={"image", "options"}),
                restaurant_id=restaurant.id,
                category_id=category.id,
                sort=sort,
                options=[{"name": name, "priceMad": price} for name, price in item.options.items()],
            )
            if item.image:
                files = files_by_image[item.image]
                row.photo_id = create_photo(session, settings, restaurant.id, files)
            session.add(row)
    refresh_menu_summary(session, restaurant)


def create_restaurants(session: Session, settings: Settings) -> list[Restaurant]:
    """Return the restaurants in the order of their definitions."""
    with ThreadPoolExecutor() as executor:
        files_by_image = dict(executor.map(render_image_file, IMAGES_DIRECTORY.glob("*.webp")))
    zones = create_zones(session)
    restaurants = []
    for definition in load_restaurant_definitions():
        restaurant = create_restaurant(session, definition, zones)
        create_menu(session, settings, restaurant, definition, files_by_image)
        restaurants.append(restaurant)
    return restaurants
