from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, CreationTime, PrimaryKey


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    code_hmac: Mapped[bytes]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_sent: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_model: Mapped[str | None]
    app_version: Mapped[str | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
