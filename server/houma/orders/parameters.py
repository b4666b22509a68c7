from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from houma.orders.models import Actor

OrderId = Annotated[UUID, Path(alias="orderId")]
Capacity = Annotated[
    Actor | None,
    Query(description="Defaults to the caller's first of customer, restaurant and driver."),
]
