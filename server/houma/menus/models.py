from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, PrimaryKey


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
    photo_id: Mapped[UUID | None]
    available: Mapped[bool] = mapped_column(default=True)
    # Each entry is {"name": str, "priceMad": number}. Names are unique within the item.
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    sort: Mapped[int] = mapped_column(default=0)
