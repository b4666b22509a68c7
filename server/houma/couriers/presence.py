"""Sets a locked courier offline, and explains why when the server decided it."""

from sqlalchemy.orm import Session

from houma.couriers.models import Courier, OfflineReason
from houma.couriers.service import queue_courier_update
from houma.notifications.pushes import PushText, PushType, queue_localized_push
from houma.users.models import Language, Role

OFFLINE_TITLES = {
    Language.FRENCH: "Vous êtes hors ligne",
    Language.ARABIC: "أنت غير متصل",
    Language.ENGLISH: "You are offline",
}
# A suspension has its own push.
OFFLINE_EXPLANATIONS = {
    OfflineReason.OFFERS_EXPIRED: {
        Language.FRENCH: "Deux courses sont restées sans réponse.",
        Language.ARABIC: "بقي عرضان للتوصيل دون رد.",
        Language.ENGLISH: "Two job offers went unanswered.",
    },
    OfflineReason.POSITION_STALE: {
        Language.FRENCH: "Votre position date de plus de 2 heures.",
        Language.ARABIC: "لم يتم تحديث موقعك منذ أكثر من ساعتين.",
        Language.ENGLISH: "Your position is more than 2 hours old.",
    },
}


def set_offline(session: Session, courier: Courier, reason: OfflineReason | None) -> None:
    courier.online = False
    courier.offline_reason = reason
    courier.last_lat = courier.last_lng = None
    courier.last_fix_at = None
    queue_courier_update(session, courier.user_id)
    if reason in OFFLINE_EXPLANATIONS:
        translations = {
            language: PushText(OFFLINE_TITLES[language], body)
            for language, body in OFFLINE_EXPLANATIONS[reason].items()
        }
        queue_localized_push(
            session,
            [courier.user_id],
            translations,
            push_type=PushType.COURIER_OFFLINE,
            role=Role.COURIER,
        )
