from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from houma.schemas import Amount, ApiModel, Name, Note

MAX_CATEGORIES = 50
MAX_ITEMS = 500
MAX_OPTIONS = 20
MAX_PRICE_MAD = 10_000

Price = Annotated[Amount, Field(le=MAX_PRICE_MAD)]


class MenuOption(ApiModel):
    name: Name
    price_mad: Price


def reject_repeated_names(options: list[MenuOption]) -> list[MenuOption]:
    """An order line refers to its options by name."""
    if len({option.name.casefold() for option in options}) < len(options):
        raise ValueError("option names must be unique within an item")
    return options


MenuOptions = Annotated[
    list[MenuOption], Field(max_length=MAX_OPTIONS), AfterValidator(reject_repeated_names)
]


class MenuItemRead(ApiModel):
    id: UUID
    category_id: UUID
    name: str
    description: str
    price_mad: Amount
    available: bool
    options: list[MenuOption]
    thumbnail_url: str | None
    photo_url: str | None


class MenuCategoryRead(ApiModel):
    id: UUID
    name: str
    items: list[MenuItemRead]


class Menu(ApiModel):
    categories: list[MenuCategoryRead]


class MenuCategoryWrite(ApiModel):
    name: Name


class MenuItemCreate(ApiModel):
    category_id: UUID
    name: Name
    price_mad: Price
    description: Note = ""
    available: bool = True
    options: MenuOptions = Field(default_factory=list)
    photo_id: UUID | None = None


class MenuItemUpdate(ApiModel):
    """An absent field keeps its value. A null `photoId` removes the photo."""

    category_id: UUID | MISSING = MISSING
    name: Name | MISSING = MISSING
    price_mad: Price | MISSING = MISSING
    description: Note | MISSING = MISSING
    available: bool | MISSING = MISSING
    options: MenuOptions | MISSING = MISSING
    photo_id: UUID | MISSING | None = MISSING


class MenuSortOrder(ApiModel):
    """Every id of the list, once each, in the new order."""

    ids: Annotated[list[UUID], Field(max_length=MAX_ITEMS)]


class UploadedPhoto(ApiModel):
    id: UUID
    thumbnail_url: str
    photo_url: str
