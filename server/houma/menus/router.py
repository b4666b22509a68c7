from typing import Annotated

from fastapi import APIRouter, Header, Response

from houma.menus.cache import get_public_menu_or_raise
from houma.menus.schemas import Menu
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime

router = APIRouter(tags=["menus"])


@router.get(
    "/restaurants/{restaurantId}/menu",
    response_model=Menu,
    responses={304: {"description": "If-None-Match holds the current ETag"}},
)
def get_menu(
    runtime: AppRuntime,
    restaurant_id: RestaurantId,
    if_none_match: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    menu = get_public_menu_or_raise(runtime, restaurant_id)
    etag = f'"{menu.version}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # The header can be a list, and a compressing proxy prefixes each tag with "W/".
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(menu.json, media_type="application/json", headers=headers)
