from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from houma.addresses.router import router as addresses_router
from houma.admin.router import router as admin_router
from houma.auth.router import router as auth_router
from houma.cash.courier_router import router as courier_cash_router
from houma.cash.staff_router import router as staff_cash_router
from houma.errors import ErrorBody
from houma.health import router as health_router
from houma.users.router import router as users_router


def get_operation_id(route: APIRoute) -> str:
    """Name the generated client's function after the endpoint."""
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=get_operation_id,
    responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
)

# Sign-in, users, addresses, sockets and health
api_router.include_router(auth_router)
api_router.include_router(users_router)
api_router.include_router(addresses_router)
api_router.include_router(health_router)

# Restaurants and menus

# Orders, couriers and dispatch

# Cash, account deletion and administration
api_router.include_router(courier_cash_router)
api_router.include_router(staff_cash_router)
api_router.include_router(admin_router)
