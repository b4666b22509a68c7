from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Enum
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, CreationTime, PrimaryKey, list_enum_values


class Role(StrEnum):
    CUSTOMER = "customer"
    RESTAURANT = "restaurant"
    COURIER = "courier"
    ADMIN = "admin"


class Language(StrEnum):
    FRENCH = "fr"
    ARABIC = "ar"
    ENGLISH = "en"


class Verification(StrEnum):
    """The state of a restaurant's or a courier's application."""

    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint(r"phone ~ '^\+212[67][0-9]{8}$'", name="phone_format"),)

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    roles: Mapped[list[Role]] = mapped_column(
        ARRAY(Enum(Role, name="user_role", values_callable=list_enum_values)),
        default=lambda: [Role.CUSTOMER],
    )
    language: Mapped[Language] = mapped_column(default=Language.FRENCH)
    push_token: Mapped[str | None]
    created_at: Mapped[CreationTime]
    banned_at: Mapped[datetime | None]
