from typing import Annotated
from uuid import UUID

from fastapi import Path

RestaurantId = Annotated[UUID, Path(alias="restaurantId")]
