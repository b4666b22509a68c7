"""Push and SMS texts about an order. `{number}` is the order's number."""

from houma.notifications.pushes import PushText, PushTranslations
from houma.orders.models import OrderStatus
from houma.users.models import Language

TITLES = {
    Language.FRENCH: "Commande n° {number}",
    Language.ARABIC: "الطلب رقم {number}",
    Language.ENGLISH: "Order no. {number}",
}


def build_translations(french: str, arabic: str, english: str) -> PushTranslations:
    bodies = {Language.FRENCH: french, Language.ARABIC: arabic, Language.ENGLISH: english}
    return {language: PushText(TITLES[language], body) for language, body in bodies.items()}


NEW_ORDER = build_translations(
    "Nouvelle commande. Vous avez 10 minutes pour répondre.",
    "طلب جديد. لديك 10 دقائق للرد.",
    "New order. You have 10 minutes to answer.",
)
CANCELLED = build_translations(
    "La commande a été annulée.", "تم إلغاء الطلب.", "The order was cancelled."
)
READY_FOR_PICKUP = build_translations(
    "C’est prêt ! La commande vous attend au comptoir.",
    "الطلب جاهز وينتظرك في المطعم.",
    "It’s ready! The order is waiting for you at the counter.",
)
CUSTOMER_TEXTS_BY_STATUS = {
    OrderStatus.ACCEPTED: build_translations(
        "Le restaurant a accepté votre commande.",
        "قبِل المطعم طلبك.",
        "The restaurant accepted your order.",
    ),
    OrderStatus.PICKED_UP: build_translations(
        "Votre commande est en route.", "طلبك في الطريق إليك.", "Your order is on its way."
    ),
    OrderStatus.DELIVERED: build_translations(
        "Commande livrée. Bon appétit !",
        "تم تسليم طلبك. بالصحة والراحة!",
        "Order delivered. Enjoy your meal!",
    ),
    OrderStatus.REJECTED: build_translations(
        "Le restaurant a refusé votre commande. Vous n’avez rien à payer.",
        "رفض المطعم طلبك. لن تدفع شيئًا.",
        "The restaurant rejected your order. You have nothing to pay.",
    ),
    OrderStatus.CANCELLED: CANCELLED,
}
JOB_OFFER = build_translations(
    "Nouvelle course. Vous avez 60 secondes pour l’accepter.",
    "توصيلة جديدة. لديك 60 ثانية لقبولها.",
    "New job. You have 60 seconds to accept it.",
)
DELIVERY_ASSIGNED = build_translations(
    "Cette livraison vous est confiée.",
    "تم تكليفك بتوصيل هذا الطلب.",
    "This delivery was assigned to you.",
)
DELIVERY_UNASSIGNED = build_translations(
    "Cette livraison ne vous est plus confiée.",
    "لم تعد مكلفًا بتوصيل هذا الطلب.",
    "This delivery is no longer assigned to you.",
)
NO_COURIER = build_translations(
    "Aucun livreur disponible. Livrez vous-même ou attendez.",
    "لا يوجد موصّل متاح. يمكنك التوصيل بنفسك أو الانتظار.",
    "No courier is available. Deliver it yourself or wait.",
)
RESTAURANT_AUTO_CLOSED = build_translations(
    "Deux commandes sans réponse : votre restaurant est fermé. Rouvrez-le dans l’application.",
    "بقي طلبان دون رد، فتم إغلاق مطعمك. أعد فتحه من التطبيق.",
    "Two orders went unanswered, so your restaurant is closed. Reopen it in the app.",
)

UNSEEN_ORDER_SMS = {
    Language.FRENCH: "Houma : la commande {number} attend votre réponse. Ouvrez l'application.",
    Language.ARABIC: "حومة: الطلب {number} ينتظر ردك. افتح التطبيق.",
    Language.ENGLISH: "Houma: order {number} is waiting for your answer. Open the app.",
}
