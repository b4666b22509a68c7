from typing import Annotated

from fastapi import APIRouter, Header, Response

from houma.menus.reading import get_public_menu_version_or_raise, render_public_menu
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
    with runtime.open_read_session() as session:
        version = get_public_menu_version_or_raise(session, restaurant_id)
    etag = f'"{version}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # The header can be a list, and a compressing proxy prefixes each tag with "W/".
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    content = render_public_menu(runtime, restaurant_id, version)
    return Response(content, media_type="application/json", headers=headers)
