from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Enum, Index
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, validates

from houma.database import Base, CreationTime, PrimaryKey, list_enum_values
from houma.search.terms import build_search_vector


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
    __table_args__ = (
        CheckConstraint(r"phone ~ '^\+212[67][0-9]{8}$'", name="phone_format"),
        Index(None, "name_search_vector", postgresql_using="gin"),
        Index(None, "roles", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    name_search_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)
    roles: Mapped[list[Role]] = mapped_column(
        ARRAY(Enum(Role, name="user_role", values_callable=list_enum_values)),
        default=lambda: [Role.CUSTOMER],
    )
    language: Mapped[Language] = mapped_column(default=Language.FRENCH)
    push_token: Mapped[str | None]
    created_at: Mapped[CreationTime]
    banned_at: Mapped[datetime | None]

    @validates("name")
    def derive_search_vector(self, _: str, name: str) -> str:
        self.name_search_vector = build_search_vector([name])
        return name
