from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, CreationTime, PrimaryKey


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (
        Index("uq_addresses_default", "user_id", unique=True, postgresql_where="is_default"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    # The reverse-geocoded locality. `details` holds the street, building and floor.
    text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    details: Mapped[str] = mapped_column(default="")
    instructions: Mapped[str] = mapped_column(default="")
    is_default: Mapped[bool] = mapped_column(default=False)
    idempotency_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
