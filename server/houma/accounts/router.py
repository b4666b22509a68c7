from fastapi import APIRouter

from houma.accounts.deletion import delete_account
from houma.auth.dependencies import CurrentUser
from houma.runtime import AppRuntime

router = APIRouter(tags=["users"])


@router.delete("/users/me", status_code=204)
def delete_current_user(runtime: AppRuntime, user: CurrentUser) -> None:
    with runtime.begin_transaction() as session:
        delete_account(session, user)
