from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from houma.errors import ErrorBody


def get_operation_id(route: APIRoute) -> str:
    """Name the generated client's function after the endpoint."""
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=get_operation_id,
    responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
)

# Sign-in, users, addresses, sockets and health

# Restaurants and menus

# Orders, couriers and dispatch

# Cash, account deletion and administration
