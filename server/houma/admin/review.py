"""The four decisions that restaurants and couriers share, and the push that announces each."""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from houma.couriers.models import Courier
from houma.errors import ApiError, ErrorCode
from houma.notifications.pushes import PushText, PushTranslations, PushType, queue_localized_push
from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.restaurants.models import Restaurant
from houma.users.models import Language, Role, Verification


class Decision(Enum):
    APPROVE = auto()
    REJECT = auto()
    SUSPEND = auto()
    RESTORE = auto()


PUSH_TEXTS: dict[Decision, PushTranslations] = {
    Decision.APPROVE: {
        Language.FRENCH: PushText("Demande approuvée", "Bienvenue ! Vous pouvez commencer."),
        Language.ARABIC: PushText("تمت الموافقة على طلبك", "مرحبًا بك! يمكنك البدء الآن."),
        Language.ENGLISH: PushText("Application approved", "Welcome! You can get started."),
    },
    Decision.REJECT: {
        Language.FRENCH: PushText("Demande refusée", "Lisez le motif, puis renvoyez la demande."),
        Language.ARABIC: PushText("رُفض طلب انضمامك", "اطّلع على السبب ثم أعد إرسال الطلب."),
        Language.ENGLISH: PushText("Application rejected", "Read the reason, then apply again."),
    },
    Decision.SUSPEND: {
        Language.FRENCH: PushText("Activité suspendue", "Vous ne recevez plus de commandes."),
        Language.ARABIC: PushText("تم إيقاف نشاطك", "لن تتوصل بطلبات جديدة."),
        Language.ENGLISH: PushText("Activity suspended", "You will get no new orders."),
    },
    Decision.RESTORE: {
        Language.FRENCH: PushText("Activité rétablie", "Vous pouvez reprendre les commandes."),
        Language.ARABIC: PushText("تم رفع التعليق", "يمكنك استقبال الطلبات من جديد."),
        Language.ENGLISH: PushText("Activity restored", "You can take orders again."),
    },
}


def apply_decision(subject: Restaurant | Courier, decision: Decision, reason: str | None) -> None:
    """Change the locked `subject`, or refuse if another decision came first."""
    if decision in (Decision.APPROVE, Decision.REJECT):
        if subject.verification is not Verification.PENDING:
            raise ApiError(
                ErrorCode.APPLICATION_NOT_PENDING, f"verification is {subject.verification}"
            )
        is_approved = decision is Decision.APPROVE
        subject.verification = Verification.VERIFIED if is_approved else Verification.REJECTED
        subject.rejection_reason = reason
        return
    is_suspended = decision is Decision.SUSPEND
    if subject.verification is not Verification.VERIFIED or subject.is_suspended == is_suspended:
        raise ApiError(
            ErrorCode.SUSPENSION_CONFLICT,
            f"verification is {subject.verification} and isSuspended is {subject.is_suspended}",
        )
    subject.is_suspended = is_suspended
    subject.suspension_reason = reason


def announce_decision(
    session: Session, decision: Decision, user_ids: list[UUID], role: Role
) -> None:
    queue_event(session, AccountUpdatedEvent(), user_ids=user_ids)
    queue_localized_push(
        session, user_ids, PUSH_TEXTS[decision], push_type=PushType.ACCOUNT, role=role
    )
