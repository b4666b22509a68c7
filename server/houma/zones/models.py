from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, PrimaryKey

MAX_DELIVERY_FEE_MAD = 50
MIN_RADIUS_KM = 1
MAX_RADIUS_KM = 15
DEFAULT_RADIUS_KM = 6


class Zone(Base):
    __tablename__ = "zones"
    __table_args__ = (
        CheckConstraint(f"delivery_fee_mad BETWEEN 0 AND {MAX_DELIVERY_FEE_MAD}", name="fee_range"),
        CheckConstraint(
            f"radius_km BETWEEN {MIN_RADIUS_KM} AND {MAX_RADIUS_KM}", name="radius_range"
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    center_lat: Mapped[float]
    center_lng: Mapped[float]
    # Measured from each restaurant, not from the centre.
    radius_km: Mapped[float] = mapped_column(default=DEFAULT_RADIUS_KM)
    delivery_fee_mad: Mapped[int]
