from fastapi import APIRouter, Depends

from houma.auth.dependencies import authenticate_request
from houma.geometry import Coordinate
from houma.runtime import AppRuntime
from houma.schemas import Latitude, Longitude
from houma.zones.lookup import find_suggested_zone, list_zones
from houma.zones.terms import ZoneSuggestion, ZoneTerms

router = APIRouter(tags=["zones"], dependencies=[Depends(authenticate_request)])


@router.get("/zones/suggestion")
def get_zone_suggestion(runtime: AppRuntime, lat: Latitude, lng: Longitude) -> ZoneSuggestion:
    with runtime.open_read_session() as session:
        zone = find_suggested_zone(list_zones(session), Coordinate(lat, lng))
        return ZoneSuggestion(zone=ZoneTerms.model_validate(zone) if zone else None)
