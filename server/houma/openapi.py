"""Prints the OpenAPI document: `python -m houma.openapi`."""

import json
import sys
from importlib.metadata import version
from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic import TypeAdapter

from houma.auth.schemas import CodeIncorrectDetails
from houma.error_handlers import InvalidInputDetails
from houma.errors import ErrorBody
from houma.orders.placement_schemas import (
    BasketChangedDetails,
    BelowMinimumOrderDetails,
    OutsideDeliveryAreaDetails,
)
from houma.realtime.events import ServerEvent
from houma.routes import include_api_routers
from houma.sockets.frames import ClientFrame

# Types that no route declares. The app's generator still needs them.
ADDITIONAL_SCHEMAS: dict[str, Any] = {
    "ErrorBody": ErrorBody,
    "ServerEvent": ServerEvent,
    "ClientFrame": ClientFrame,
    "InvalidInputDetails": InvalidInputDetails,
    "CodeIncorrectDetails": CodeIncorrectDetails,
    "BasketChangedDetails": BasketChangedDetails,
    "BelowMinimumOrderDetails": BelowMinimumOrderDetails,
    "OutsideDeliveryAreaDetails": OutsideDeliveryAreaDetails,
}


def build_openapi_document() -> dict[str, Any]:
    api_router = APIRouter()
    include_api_routers(api_router)
    document = get_openapi(
        title="Houma",
        version=version("houma-server"),
        routes=api_router.routes,
        separate_input_output_schemas=False,
    )
    schemas = document.setdefault("components", {}).setdefault("schemas", {})
    for name, annotation in ADDITIONAL_SCHEMAS.items():
        schema = TypeAdapter(annotation).json_schema(
            ref_template="#/components/schemas/{model}", mode="serialization"
        )
        for definition_name, definition in schema.pop("$defs", {}).items():
            schemas.setdefault(definition_name, definition)
        schemas.setdefault(name, schema)
    return document


if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_openapi_document(), indent=2) + "\n")
