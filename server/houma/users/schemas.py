from uuid import UUID

from houma.schemas import ApiModel
from houma.users.models import Language, Role


class UserRead(ApiModel):
    id: UUID
    phone: str
    name: str
    roles: list[Role]
    language: Language
