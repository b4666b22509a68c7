"""The test factories over HTTP. A body holds the factory's keyword arguments in camelCase.

The routes are async so that they run one at a time: the factories share counters.
"""

import itertools
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends
from pydantic.alias_generators import to_snake

from houma.restaurants.models import Restaurant
from houma.runtime import AppRuntime
from houma.users.models import User
from tests import factories
from tests.e2e_stack.snapshot import restore_snapshot

# Inland points about 25 km apart, which is more than the reach of a restaurant list or a dispatch.
# They lie between Marrakech and Errachidia, away from the seeded cities.
ISOLATED_LOCATIONS = itertools.cycle(
    {"lat": 32.9 - row / 4, "lng": -7.6 + column / 4} for row in range(10) for column in range(12)
)

router = APIRouter(prefix="/fixtures")


def convert_keys(body: Annotated[dict, Body()]):
    return {to_snake(key): value for key, value in body.items()}


Values = Annotated[dict, Depends(convert_keys)]


def serialize_user(user):
    return {"id": user.id, "phone": user.phone, "name": user.name, "token": user.token}


@router.post("/locations")
async def allocate_location():
    return next(ISOLATED_LOCATIONS)


@router.post("/users")
async def create_user(values: Values):
    return serialize_user(factories.create_user(**values))


@router.post("/users/{user_id}/addresses")
async def create_address(user_id: UUID, values: Values):
    return {"id": factories.create_address(factories.load_row(User, user_id), **values).id}


@router.post("/couriers")
async def create_courier(values: Values):
    return serialize_user(factories.create_courier(**values))


@router.post("/zones")
async def create_zone(values: Values):
    return {"id": factories.create_zone(**values).id}


@router.post("/restaurants")
async def create_restaurant(values: Values):
    restaurant = factories.create_restaurant(**values)
    factories.update_row(restaurant.owner, name="Zhor Berrada")
    return {"id": restaurant.id, "name": restaurant.name, "owner": serialize_user(restaurant.owner)}


@router.post("/restaurants/{restaurant_id}/members")
async def create_member(restaurant_id: UUID, values: Values):
    restaurant = factories.load_row(Restaurant, restaurant_id)
    return serialize_user(factories.create_member(restaurant, **values))


@router.post("/restaurants/{restaurant_id}/categories")
async def create_category(restaurant_id: UUID, values: Values):
    restaurant = factories.load_row(Restaurant, restaurant_id)
    return {"id": factories.create_category(restaurant, **values).id}


@router.post("/restaurants/{restaurant_id}/items")
async def create_item(restaurant_id: UUID, values: Values):
    item = factories.create_item(factories.load_row(Restaurant, restaurant_id), **values)
    return {"id": item.id, "name": item.name, "priceMad": item.price_mad}


@router.post("/restore")
async def restore_database(runtime: AppRuntime):
    restore_snapshot(runtime.engine)
