"""Invitations to a team. No response tells an owner whether a phone number has an account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.notifications.pushes import PushText, PushType, queue_localized_push
from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.restaurants.membership import queue_restaurant_update
from houma.restaurants.models import Restaurant, RestaurantInvitation
from houma.restaurants.staff_schemas import InvitationCreate, ReceivedInvitation
from houma.restaurants.team import add_member, load_team
from houma.users.models import Language, Role, User
from houma.users.service import lock_user_or_raise

MAX_TEAM_SIZE = 30
MAX_LISTED_INVITATIONS = 20


def list_invitee_ids(session: Session, phone: str) -> list[UUID]:
    return list(session.scalars(select(User.id).filter_by(phone=phone)))


def notify_invitee(session: Session, phone: str, restaurant_name: str) -> None:
    user_ids = list_invitee_ids(session, phone)
    translations = {
        Language.FRENCH: PushText(restaurant_name, "Ce restaurant vous invite dans son équipe."),
        Language.ARABIC: PushText(restaurant_name, "يدعوك هذا المطعم للانضمام إلى فريقه."),
        Language.ENGLISH: PushText(restaurant_name, "This restaurant invites you to its team."),
    }
    queue_event(session, AccountUpdatedEvent(), user_ids=user_ids)
    queue_localized_push(
        session, user_ids, translations, push_type=PushType.ACCOUNT, role=Role.CUSTOMER
    )


def create_invitation(session: Session, restaurant: Restaurant, request: InvitationCreate) -> None:
    """Inviting a number again only updates the role."""
    team = load_team(session, restaurant.id)
    if any(member.phone == request.phone for member in team.members):
        raise ApiError(ErrorCode.ALREADY_RESTAURANT_MEMBER, "phone belongs to a member")
    invitation = session.scalar(
        select(RestaurantInvitation)
        .filter_by(restaurant_id=restaurant.id, phone=request.phone)
        .with_for_update()
    )
    if invitation is not None:
        invitation.role = request.role
    elif len(team.members) + len(team.invitations) >= MAX_TEAM_SIZE:
        raise ApiError(
            ErrorCode.TEAM_FULL, f"a team has at most {MAX_TEAM_SIZE} members and invitations"
        )
    else:
        session.add(RestaurantInvitation(restaurant_id=restaurant.id, **dict(request)))
        notify_invitee(session, request.phone, restaurant.name)
    queue_restaurant_update(session, restaurant.id)


def list_received_invitations(session: Session, user_id: UUID) -> list[ReceivedInvitation]:
    rows = session.execute(
        select(
            RestaurantInvitation.id,
            RestaurantInvitation.role,
            RestaurantInvitation.created_at,
            Restaurant.name.label("restaurant_name"),
            Restaurant.address_text.label("restaurant_address_text"),
        )
        .join(Restaurant)
        .join(User, User.phone == RestaurantInvitation.phone)
        .where(User.id == user_id)
        .order_by(RestaurantInvitation.created_at.desc())
        .limit(MAX_LISTED_INVITATIONS)
    )
    return [ReceivedInvitation.model_validate(row) for row in rows]


def delete_invitation_or_raise(
    session: Session, invitation_id: UUID, **scope: UUID | str
) -> RestaurantInvitation:
    """Delete the invitation if its columns equal `scope`, and tell both sides."""
    invitation = session.scalar(
        select(RestaurantInvitation).filter_by(id=invitation_id, **scope).with_for_update()
    )
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    session.delete(invitation)
    user_ids = list_invitee_ids(session, invitation.phone)
    queue_event(session, AccountUpdatedEvent(), user_ids=user_ids)
    queue_restaurant_update(session, invitation.restaurant_id)
    return invitation


def answer_invitation(
    session: Session, invitation_id: UUID, user_id: UUID, *, is_accepted: bool
) -> None:
    user = lock_user_or_raise(session, user_id)
    invitation = delete_invitation_or_raise(session, invitation_id, phone=user.phone)
    if is_accepted:
        add_member(session, invitation.restaurant_id, user, invitation.role)
