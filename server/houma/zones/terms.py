from uuid import UUID

from houma.schemas import ApiModel


class ZoneTerms(ApiModel):
    id: UUID
    name: str
    delivery_fee_mad: int
    radius_km: float


class ZoneSuggestion(ApiModel):
    zone: ZoneTerms | None
