from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, CreationTime, PrimaryKey

IS_OPEN = "state = 'offered'"


class OfferState(StrEnum):
    OFFERED = "offered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    # Also the state of an offer that was withdrawn before its deadline.
    EXPIRED = "expired"


class JobOffer(Base):
    __tablename__ = "job_offers"
    __table_args__ = (
        Index("uq_job_offers_open_order", "order_id", unique=True, postgresql_where=IS_OPEN),
        Index("uq_job_offers_open_courier", "courier_id", unique=True, postgresql_where=IS_OPEN),
        Index(None, "expires_at", postgresql_where=IS_OPEN),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    courier_id: Mapped[UUID] = mapped_column(
        ForeignKey("couriers.user_id", ondelete="CASCADE"), index=True
    )
    dispatch_round: Mapped[int]
    state: Mapped[OfferState] = mapped_column(default=OfferState.OFFERED)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


# Rendered inline: a prepared statement with a bound state could not use the partial indexes.
IS_OFFER_OPEN = JobOffer.state == literal(
    OfferState.OFFERED, JobOffer.state.type, literal_execute=True
)
