from fastapi import APIRouter

from houma.admin import bans, users
from houma.admin.parameters import UserId
from houma.admin.review import Decision
from houma.admin.schemas import AdminCourierPage, AdminReason, AdminUserRead
from houma.auth.dependencies import CurrentAdmin
from houma.pagination import CursorParameter
from houma.runtime import AppRuntime

router = APIRouter()


@router.get("/applications/couriers")
def list_courier_applications(
    runtime: AppRuntime, cursor: CursorParameter = None
) -> AdminCourierPage:
    with runtime.open_read_session() as session:
        return users.list_pending_couriers(session, cursor)


@router.post("/couriers/{userId}/approve", status_code=204)
def approve_courier(runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId) -> None:
    with runtime.begin_transaction() as session:
        users.review_courier(session, admin, user_id, Decision.APPROVE)


@router.post("/couriers/{userId}/reject", status_code=204)
def reject_courier(
    runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId, body: AdminReason
) -> None:
    with runtime.begin_transaction() as session:
        users.review_courier(session, admin, user_id, Decision.REJECT, reason=body.reason)


@router.post("/couriers/{userId}/suspend", status_code=204)
def suspend_courier(
    runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId, body: AdminReason
) -> None:
    with runtime.begin_transaction() as session:
        users.review_courier(session, admin, user_id, Decision.SUSPEND, reason=body.reason)


@router.post("/couriers/{userId}/restore", status_code=204)
def restore_courier(runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId) -> None:
    with runtime.begin_transaction() as session:
        users.review_courier(session, admin, user_id, Decision.RESTORE)


@router.get("/users/{userId}")
def get_admin_user(runtime: AppRuntime, user_id: UserId) -> AdminUserRead:
    with runtime.open_read_session() as session:
        return users.build_user_response(session, user_id)


@router.post("/users/{userId}/ban", status_code=204)
def ban_user(runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId, body: AdminReason) -> None:
    with runtime.begin_transaction() as session:
        bans.impose_ban(session, admin, user_id, body.reason)


@router.post("/users/{userId}/unban", status_code=204)
def unban_user(runtime: AppRuntime, admin: CurrentAdmin, user_id: UserId) -> None:
    with runtime.begin_transaction() as session:
        bans.lift_ban(session, admin, user_id)
