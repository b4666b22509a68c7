from typing import Annotated
from uuid import UUID

from pydantic import Field

from houma.schemas import ApiModel, Name
from houma.users.models import Language, Role

MAX_TEST_ALERT_DELAY_SECONDS = 10


class UserRead(ApiModel):
    id: UUID
    phone: str
    name: str
    roles: list[Role]
    language: Language


class UserUpdate(ApiModel):
    """An absent field keeps its value."""

    name: Name | None = None
    language: Language | None = None


class AlertTestCreate(ApiModel):
    role: Role = Role.CUSTOMER
    delay_seconds: Annotated[int, Field(ge=0, le=MAX_TEST_ALERT_DELAY_SECONDS)] = 0
