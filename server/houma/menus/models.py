from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, validates

from houma.database import Base, PrimaryKey
from houma.search.terms import build_search_vector


class Photo(Base):
    """An upload. Its resized copies are files in the uploads directory."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "expires_at", postgresql_where="expires_at IS NOT NULL"),)

    id: Mapped[PrimaryKey]
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    # Null while a menu item references the photo.
    expires_at: Mapped[datetime | None]


class MenuCategory(Base):
    __tablename__ = "menu_categories"

    id: Mapped[PrimaryKey]
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    name: Mapped[str]
    sort: Mapped[int] = mapped_column(default=0)


class MenuItem(Base):
    __tablename__ = "menu_items"
    __table_args__ = (CheckConstraint("price_mad >= 0", name="price_range"),)

    id: Mapped[PrimaryKey]
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    category_id: Mapped[UUID] = mapped_column(
        ForeignKey("menu_categories.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price_mad: Mapped[Decimal]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    available: Mapped[bool] = mapped_column(default=True)
    # Each entry is {"name": str, "priceMad": number}. Names are unique within the item.
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    sort: Mapped[int] = mapped_column(default=0)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)

    @validates("name")
    def derive_search_vector(self, _: str, name: str) -> str:
        self.search_vector = build_search_vector([name])
        return name


class RenderedMenu(Base):
    """The public menu's JSON. It is current while `version` equals `Restaurant.menu_version`."""

    __tablename__ = "rendered_menus"

    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey("restaurants.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int]
    # Compressed with zlib, from about 35 kB to 5 kB for 100 items.
    content: Mapped[bytes]
