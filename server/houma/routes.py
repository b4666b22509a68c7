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


def get_operation_id(route: APIRoute) -> str:
    """Name the generated client's function after the endpoint."""
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=get_operation_id,
    responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
)

# Routers are tried in order, so those with the most frequent requests come first.
api_router.include_router(restaurants_router)
api_router.include_router(menus_router)
api_router.include_router(couriers_router)
api_router.include_router(orders_router)

# Sign-in, users, addresses, sockets and health
api_router.include_router(auth_router)
api_router.include_router(users_router)
api_router.include_router(addresses_router)
api_router.include_router(sockets_router)
api_router.include_router(health_router)

# Restaurant management
api_router.include_router(zone_suggestion_router)
api_router.include_router(restaurant_staff_router)
api_router.include_router(team_router)
api_router.include_router(menu_editor_router)
api_router.include_router(photos_router)

# Order handling and dispatch
api_router.include_router(staff_orders_router)
api_router.include_router(dispatch_router)
api_router.include_router(fulfillment_router)

# Cash, account deletion and administration
api_router.include_router(courier_cash_router)
api_router.include_router(staff_cash_router)
api_router.include_router(accounts_router)
api_router.include_router(admin_router)
