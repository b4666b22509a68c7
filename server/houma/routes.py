from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from houma.accounts.router import router as accounts_router
from houma.addresses.router import router as addresses_router
from houma.admin.router import router as admin_router
from houma.auth.router import router as auth_router
from houma.cash.courier_router import router as courier_cash_router
from houma.cash.staff_router import router as staff_cash_router
from houma.couriers.router import router as couriers_router
from houma.dispatch.router import router as dispatch_router
from houma.errors import ErrorBody
from houma.fulfillment.router import router as fulfillment_router
from houma.health import router as health_router
from houma.menus.editor_router import router as menu_editor_router
from houma.menus.photo_router import router as photos_router
from houma.menus.router import router as menus_router
from houma.orders.router import router as orders_router
from houma.orders.staff_router import router as staff_orders_router
from houma.restaurants.router import router as restaurants_router
from houma.restaurants.staff_router import router as restaurant_staff_router
from houma.restaurants.team_router import router as team_router
from houma.sockets.router import router as sockets_router
from houma.users.router import router as users_router
from houma.zones.suggestion_router import router as zone_suggestion_router

# Routers are tried in order, so those with the most frequent requests come first.
ROUTERS = (
    restaurants_router,
    menus_router,
    couriers_router,
    orders_router,
    auth_router,
    users_router,
    addresses_router,
    sockets_router,
    health_router,
    zone_suggestion_router,
    restaurant_staff_router,
    team_router,
    menu_editor_router,
    photos_router,
    staff_orders_router,
    dispatch_router,
    fulfillment_router,
    courier_cash_router,
    staff_cash_router,
    accounts_router,
    admin_router,
)


def get_operation_id(route: APIRoute) -> str:
    """Name the generated client's function after the endpoint."""
    return to_camel(route.name)


def include_api_routers(parent: APIRouter) -> None:
    """Include each router directly: FastAPI walks a nested group on every request."""
    for router in ROUTERS:
        parent.include_router(
            router,
            generate_unique_id_function=get_operation_id,
            responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        )
