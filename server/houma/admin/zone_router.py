from decimal import Decimal

from fastapi import APIRouter
from sqlalchemy.orm import Session

from houma.admin.audit import record_action
from houma.admin.models import AuditAction
from houma.admin.parameters import ZoneId
from houma.admin.schemas import AdminZoneList, AdminZoneRead, ZoneSummary, ZoneWrite
from houma.auth.dependencies import CurrentAdmin
from houma.auth.tokens import Principal
from houma.runtime import AppRuntime
from houma.zones.lookup import list_zones
from houma.zones.models import Zone
from houma.zones.service import count_zone_restaurants, delete_empty_zone, lock_zone_or_raise

router = APIRouter(prefix="/zones")


def build_zone_responses(session: Session, zones: list[Zone]) -> list[AdminZoneRead]:
    counts = count_zone_restaurants(session, [zone.id for zone in zones])
    return [
        AdminZoneRead(**dict(ZoneSummary.model_validate(zone)), restaurant_count=counts[zone.id])
        for zone in zones
    ]


def record_zone_action(session: Session, admin: Principal, action: AuditAction, zone: Zone) -> None:
    fee_mad = Decimal(zone.delivery_fee_mad)
    record_action(session, admin, action, zone_name=zone.name, amount_mad=fee_mad)


@router.get("")
def list_admin_zones(runtime: AppRuntime) -> AdminZoneList:
    with runtime.open_read_session() as session:
        return AdminZoneList(items=build_zone_responses(session, list_zones(session)))


@router.post("", status_code=201)
def create_zone(runtime: AppRuntime, admin: CurrentAdmin, body: ZoneWrite) -> AdminZoneRead:
    with runtime.begin_transaction() as session:
        zone = Zone(**dict(body))
        session.add(zone)
        session.flush()
        record_zone_action(session, admin, AuditAction.ZONE_CREATED, zone)
        return build_zone_responses(session, [zone])[0]


@router.put("/{zoneId}")
def update_zone(
    runtime: AppRuntime, admin: CurrentAdmin, zone_id: ZoneId, body: ZoneWrite
) -> AdminZoneRead:
    """Change the zone for future orders. Placed orders keep their own copy of the fee."""
    with runtime.begin_transaction() as session:
        zone = lock_zone_or_raise(session, zone_id)
        for field_name, value in body:
            setattr(zone, field_name, value)
        record_zone_action(session, admin, AuditAction.ZONE_UPDATED, zone)
        return build_zone_responses(session, [zone])[0]


@router.delete("/{zoneId}", status_code=204)
def delete_zone(runtime: AppRuntime, admin: CurrentAdmin, zone_id: ZoneId) -> None:
    with runtime.begin_transaction() as session:
        zone = lock_zone_or_raise(session, zone_id)
        delete_empty_zone(session, zone)
        record_zone_action(session, admin, AuditAction.ZONE_DELETED, zone)
