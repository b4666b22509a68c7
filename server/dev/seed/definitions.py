"""The shape of `restaurants.toml`."""

import tomllib
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel


class ItemDefinition(BaseModel, extra="forbid"):
    name: str
    price_mad: Decimal
    description: str = ""
    available: bool = True
    image: str | None = None
    options: dict[str, float] = {}


class RestaurantDefinition(BaseModel, extra="forbid"):
    name: str
    owner_name: str
    owner_phone: str
    address_text: str
    lat: float
    lng: float
    min_order_mad: Decimal
    avg_prep_min: int
    pickup_enabled: bool = True
    self_delivery_enabled: bool = False
    is_verified: bool = True
    daily_hours: list[tuple[str, str]] = [("00:00", "00:00")]
    menu: dict[str, list[ItemDefinition]]


def load_restaurant_definitions() -> list[RestaurantDefinition]:
    with Path(__file__).with_name("restaurants.toml").open("rb") as file:
        entries = tomllib.load(file)["restaurants"]
    return [RestaurantDefinition.model_validate(entry) for entry in entries]
