from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from houma.auth.dependencies import CurrentUser
from houma.restaurants.invitations import (
    answer_invitation,
    create_invitation,
    delete_invitation_or_raise,
)
from houma.restaurants.membership import get_member_or_raise, lock_restaurant
from houma.restaurants.parameters import RestaurantId
from houma.restaurants.staff_schemas import InvitationCreate, Team, TeamMemberUpdate
from houma.restaurants.team import change_member_role, check_owner, load_team, remove_member
from houma.runtime import AppRuntime

# Each invitation can send a notification to a stranger.
INVITATION_RATE_LIMIT = "50/day"

InvitationId = Annotated[UUID, Path(alias="invitationId")]
MemberId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(tags=["restaurant team"])


@router.get("/restaurants/{restaurantId}/team")
def get_team(runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId) -> Team:
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return load_team(session, restaurant_id)


@router.post("/restaurants/{restaurantId}/invitations", status_code=201)
def invite_team_member(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: InvitationCreate
) -> Team:
    runtime.rate_limiter.consume_or_raise("invitation", INVITATION_RATE_LIMIT, str(user.id))
    with runtime.begin_transaction() as session:
        check_owner(session, restaurant_id, user.id)
        create_invitation(session, lock_restaurant(session, restaurant_id), body)
        return load_team(session, restaurant_id)


@router.delete("/restaurants/{restaurantId}/invitations/{invitationId}", status_code=204)
def cancel_invitation(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, invitation_id: InvitationId
) -> None:
    with runtime.begin_transaction() as session:
        check_owner(session, restaurant_id, user.id)
        delete_invitation_or_raise(session, invitation_id, restaurant_id=restaurant_id)


@router.patch("/restaurants/{restaurantId}/members/{userId}")
def update_team_member(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    member_id: MemberId,
    body: TeamMemberUpdate,
) -> Team:
    with runtime.begin_transaction() as session:
        check_owner(session, restaurant_id, user.id)
        change_member_role(session, restaurant_id, member_id, body.role)
        return load_team(session, restaurant_id)


@router.delete("/restaurants/{restaurantId}/members/{userId}", status_code=204)
def remove_team_member(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, member_id: MemberId
) -> None:
    """An owner removes any member. Any member leaves by passing their own id."""
    with runtime.begin_transaction() as session:
        if member_id != user.id:
            check_owner(session, restaurant_id, user.id)
        remove_member(session, restaurant_id, member_id)


@router.post("/invitations/{invitationId}/accept", status_code=204)
def accept_invitation(runtime: AppRuntime, user: CurrentUser, invitation_id: InvitationId) -> None:
    with runtime.begin_transaction() as session:
        answer_invitation(session, invitation_id, user.id, is_accepted=True)


@router.post("/invitations/{invitationId}/decline", status_code=204)
def decline_invitation(runtime: AppRuntime, user: CurrentUser, invitation_id: InvitationId) -> None:
    with runtime.begin_transaction() as session:
        answer_invitation(session, invitation_id, user.id, is_accepted=False)
