"""Rows for tests. Each factory commits, and takes the columns that a test cares about."""

import itertools
import math
from decimal import Decimal

from houma.addresses.models import Address
from houma.auth.tokens import issue_token
from houma.clock import get_current_time
from houma.couriers.models import Courier, VehicleType
from houma.geometry import EARTH_RADIUS_KM, Coordinate
from houma.menus.models import MenuCategory, MenuItem
from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import MemberRole, Restaurant, RestaurantMember
from houma.users.models import Role, User, Verification
from houma.zones.models import Zone

ORIGIN = Coordinate(33.5850, -7.6330)
ALL_DAY_HOURS = [{"day": day, "open": "00:00", "close": "00:00"} for day in range(7)]

_phone_numbers = (f"+2127{index:08}" for index in itertools.count(1))
_runtime = None


def bind_runtime(runtime):
    global _runtime
    _runtime = runtime


def refresh_derived_columns(session, row):
    session.flush()
    if isinstance(row, Restaurant):
        refresh_menu_summary(session, row)
    elif isinstance(row, MenuCategory | MenuItem):
        refresh_menu_summary(session, session.get(Restaurant, row.restaurant_id))


def save_row(row):
    with _runtime.begin_transaction() as session:
        session.add(row)
        refresh_derived_columns(session, row)
    return row


def load_row(model, key):
    with _runtime.open_read_session() as session:
        return session.get(model, key)


def update_row(row, **values):
    with _runtime.begin_transaction() as session:
        session.add(row)
        session.refresh(row)
        for name, value in values.items():
            setattr(row, name, value)
        refresh_derived_columns(session, row)
    return row


def get_point_north(distance_km):
    """Return `lat` and `lng` at `distance_km` north of ORIGIN."""
    return {"lat": ORIGIN.lat + math.degrees(distance_km / EARTH_RADIUS_KM), "lng": ORIGIN.lng}


def create_user(**values):
    """Return a user whose `token` and `headers` attributes authenticate requests."""
    user = save_row(User(**{"phone": next(_phone_numbers), "name": "Salma Bennani"} | values))
    with _runtime.begin_transaction() as session:
        user.token = issue_token(session, _runtime.settings, user.id)
    user.headers = {"Authorization": f"Bearer {user.token}"}
    return user


def create_admin(**values):
    return create_user(roles=[Role.CUSTOMER, Role.ADMIN], **values)


def create_address(user, **values):
    defaults = {"label": "Maison", "text": "Maârif, Casablanca", "details": "24, rue des Orangers"}
    return save_row(Address(user_id=user.id, **defaults | get_point_north(1) | values))


def create_zone(**values):
    defaults = {"name": "Maârif", "center_lat": ORIGIN.lat, "center_lng": ORIGIN.lng}
    return save_row(Zone(**defaults | {"delivery_fee_mad": 10} | values))


def create_restaurant(*, delivery_fee_mad=10, radius_km=6, **values):
    """Return a verified, always open restaurant at ORIGIN, with an `owner` attribute."""
    if "zone_id" not in values:
        values["zone_id"] = create_zone(delivery_fee_mad=delivery_fee_mad, radius_km=radius_km).id
    defaults = {
        "name": "Dar Lalla Zhor",
        "address_text": "12, rue du Marché",
        "phone": "+212522000000",
        "verification": Verification.VERIFIED,
        "is_open": True,
        "hours": ALL_DAY_HOURS,
    }
    restaurant = save_row(Restaurant(**defaults | ORIGIN._asdict() | values))
    restaurant.owner = create_member(restaurant, role=MemberRole.OWNER)
    return restaurant


def create_member(restaurant, *, role=MemberRole.STAFF, **values):
    user = create_user(roles=[Role.CUSTOMER, Role.RESTAURANT], **values)
    save_row(RestaurantMember(user_id=user.id, restaurant_id=restaurant.id, role=role))
    return user


def create_category(restaurant, **values):
    return save_row(MenuCategory(restaurant_id=restaurant.id, **{"name": "Tajines"} | values))


def create_item(restaurant, *, price_mad=45, **values):
    if "category_id" not in values:
        values["category_id"] = create_category(restaurant).id
    defaults = {"name": "Tajine de kefta", "price_mad": Decimal(str(price_mad))}
    return save_row(MenuItem(restaurant_id=restaurant.id, **defaults | values))


def create_courier(*, distance_km=0.5, online=True, **values):
    """Return the user of a verified courier who is `distance_km` from ORIGIN."""
    user = create_user(name="Youssef Amrani", roles=[Role.CUSTOMER, Role.COURIER])
    defaults = {
        "vehicle_type": VehicleType.MOPED,
        "city": "Casablanca",
        "verification": Verification.VERIFIED,
    }
    if online:
        point = get_point_north(distance_km)
        defaults |= {"last_lat": point["lat"], "last_lng": point["lng"]}
        defaults["last_fix_at"] = get_current_time()
    save_row(Courier(user_id=user.id, online=online, **defaults | values))
    return user
