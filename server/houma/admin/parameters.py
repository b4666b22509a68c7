from typing import Annotated
from uuid import UUID

from fastapi import Path

OrderId = Annotated[UUID, Path(alias="orderId")]
RestaurantId = Annotated[UUID, Path(alias="restaurantId")]
UserId = Annotated[UUID, Path(alias="userId")]
ZoneId = Annotated[UUID, Path(alias="zoneId")]
