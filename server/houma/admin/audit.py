from datetime import datetime
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session, aliased

from houma.admin.models import AuditAction, AuditEntry
from houma.auth.tokens import Principal
from houma.orders.models import Order
from houma.pagination import PAGE_SIZE, TIME_CURSOR, CursorParameter, Page
from houma.restaurants.models import Restaurant
from houma.runtime import AppRuntime
from houma.schemas import ApiModel, SignedAmount
from houma.users.models import User

router = APIRouter()

Admin = aliased(User)

SELECT_ENTRIES = (
    select(
        AuditEntry.__table__,
        Admin.name.label("admin_name"),
        User.name.label("user_name"),
        Restaurant.name.label("restaurant_name"),
        Order.number.label("order_number"),
    )
    .outerjoin(Admin, Admin.id == AuditEntry.admin_id)
    .outerjoin(User, User.id == AuditEntry.user_id)
    .outerjoin(Restaurant, Restaurant.id == AuditEntry.restaurant_id)
    .outerjoin(Order, Order.id == AuditEntry.order_id)
    .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
    .limit(PAGE_SIZE + 1)
)


class AuditDetails(TypedDict, total=False):
    user_id: UUID | None
    restaurant_id: UUID
    order_id: UUID
    zone_name: str
    amount_mad: Decimal
    reason: str | None


class AuditEntryRead(ApiModel):
    id: UUID
    action: AuditAction
    created_at: datetime
    admin_name: str | None
    user_id: UUID | None
    user_name: str | None
    restaurant_id: UUID | None
    restaurant_name: str | None
    order_id: UUID | None
    order_number: int | None
    zone_name: str | None
    amount_mad: SignedAmount | None
    reason: str | None


class AuditEntryPage(Page[AuditEntryRead]):
    pass


def record_action(
    session: Session, admin: Principal, action: AuditAction, **details: Unpack[AuditDetails]
) -> None:
    session.add(AuditEntry(admin_id=admin.id, action=action, **details))


@router.get("/audit-log")
def list_audit_entries(runtime: AppRuntime, cursor: CursorParameter = None) -> AuditEntryPage:
    statement = SELECT_ENTRIES
    if cursor:
        statement = statement.where(
            tuple_(AuditEntry.created_at, AuditEntry.id) < TIME_CURSOR.decode_cursor(cursor)
        )
    with runtime.open_read_session() as session:
        entries = [AuditEntryRead.model_validate(row) for row in session.execute(statement)]
    items, next_cursor = TIME_CURSOR.split_page(entries, lambda entry: (entry.created_at, entry.id))
    return AuditEntryPage(items=list(items), next_cursor=next_cursor)
