"""An administrator's view of users and couriers, and actions on them."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session, joinedload

from houma.admin.audit import record_action
from houma.admin.bans import list_blocking_order_ids
from houma.admin.models import AuditAction
from houma.admin.review import Decision, announce_decision, apply_decision
from houma.admin.schemas import (
    AdminCourierPage,
    AdminCourierRead,
    AdminRestaurantSummary,
    AdminUserRead,
    AdminUserSummary,
)
from houma.auth.tokens import Principal
from houma.couriers.models import Courier, OfflineReason
from houma.couriers.service import lock_courier, queue_courier_update
from houma.dispatch.availability import put_courier_offline
from houma.pagination import PAGE_SIZE, TIME_CURSOR
from houma.restaurants.models import Restaurant, RestaurantMember
from houma.users.models import Role, Verification
from houma.users.service import get_user_or_raise, grant_role, lock_user_or_raise

AUDIT_ACTIONS = {
    Decision.APPROVE: AuditAction.COURIER_APPROVED,
    Decision.REJECT: AuditAction.COURIER_REJECTED,
    Decision.SUSPEND: AuditAction.COURIER_SUSPENDED,
    Decision.RESTORE: AuditAction.COURIER_RESTORED,
}


def build_user_response(session: Session, user_id: UUID) -> AdminUserRead:
    user = get_user_or_raise(session, user_id)
    courier = session.get(Courier, user_id)
    restaurant = session.scalar(
        select(Restaurant).join(RestaurantMember).where(RestaurantMember.user_id == user_id)
    )
    return AdminUserRead(
        **dict(AdminUserSummary.model_validate(user)),
        courier=AdminCourierRead.model_validate(courier) if courier else None,
        restaurant=AdminRestaurantSummary.model_validate(restaurant) if restaurant else None,
        active_order_ids=list_blocking_order_ids(session, user_id),
    )


def list_pending_couriers(session: Session, cursor: str | None) -> AdminCourierPage:
    sort_key = (Courier.applied_at, Courier.user_id)
    statement = (
        select(Courier)
        .filter_by(verification=Verification.PENDING)
        .options(joinedload(Courier.user))
        .order_by(*sort_key)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        statement = statement.where(tuple_(*sort_key) > TIME_CURSOR.decode_cursor(cursor))
    couriers, next_cursor = TIME_CURSOR.split_page(
        session.scalars(statement).all(), lambda courier: (courier.applied_at, courier.user_id)
    )
    items = list(map(AdminCourierRead.model_validate, couriers))
    return AdminCourierPage(items=items, next_cursor=next_cursor)


def review_courier(
    session: Session,
    admin: Principal,
    user_id: UUID,
    decision: Decision,
    *,
    reason: str | None = None,
) -> None:
    user = lock_user_or_raise(session, user_id)
    if decision is Decision.SUSPEND:
        put_courier_offline(session, user_id, OfflineReason.SUSPENDED)
    courier = lock_courier(session, user_id)
    apply_decision(courier, decision, reason)
    if decision is Decision.APPROVE:
        grant_role(session, user, Role.COURIER)
    if decision is Decision.RESTORE:
        courier.offline_reason = None
    record_action(session, admin, AUDIT_ACTIONS[decision], user_id=user_id, reason=reason)
    queue_courier_update(session, user_id)
    # A rejected applicant has no courier role for the app to open.
    role = Role.COURIER if Role.COURIER in user.roles else Role.CUSTOMER
    announce_decision(session, decision, [user_id], role)
