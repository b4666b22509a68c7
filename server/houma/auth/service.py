import structlog
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from houma.auth.codes import consume_code, create_code
from houma.auth.models import SignInCode
from houma.auth.schemas import SignInCreate, SignInRead
from houma.auth.tokens import issue_token
from houma.config import Settings
from houma.errors import ApiError, ErrorCode
from houma.notifications.senders import SmsDeliveryError
from houma.notifications.sms import select_sms_language
from houma.runtime import Runtime
from houma.users.models import Language
from houma.users.schemas import UserRead
from houma.users.service import create_user, lock_user_by_phone

# One SMS segment each. Autofill looks for the word "code" and a single number.
CODE_SMS_TEMPLATES = {
    Language.FRENCH: "{code} est votre code de connexion Houma. Ne le partagez pas.",
    Language.ARABIC: "{code} هو رمز التحقق الخاص بك في حومة. لا تشاركه مع أحد.",
    Language.ENGLISH: "{code} is your Houma sign-in code. Do not share it.",
}

logger = structlog.get_logger()


def send_code(runtime: Runtime, phone: str, language: Language, client_network: str) -> None:
    """Send the SMS between two transactions, so that a slow gateway holds no connection."""
    settings, limiter = runtime.settings, runtime.rate_limiter
    with runtime.begin_transaction() as session:
        row, code = create_code(session, settings, phone)
        limiter.consume_or_raise(
            "codes_per_ip", f"{settings.codes_per_ip_per_hour}/hour", client_network
        )
        limiter.consume_or_raise("codes_per_day", f"{settings.codes_per_day}/day")

    text = CODE_SMS_TEMPLATES[select_sms_language(settings, language)].format(code=code)
    try:
        runtime.services.sms_sender.send(phone, text)
    except SmsDeliveryError as error:
        logger.error("sms_failed", error=str(error))
        # An unsent code starts no resend delay, and leaves the previous code valid.
        with runtime.begin_transaction() as session:
            session.execute(delete(SignInCode).filter_by(id=row.id))
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "the SMS gateway is unavailable") from None
    with runtime.begin_transaction() as session:
        session.execute(update(SignInCode).filter_by(id=row.id).values(is_sent=True))


def sign_in_user(
    session: Session, settings: Settings, body: SignInCreate, language: Language
) -> SignInRead:
    consume_code(session, settings, body.phone, body.code)
    user = lock_user_by_phone(session, body.phone)
    if user is None:
        if body.name is None:
            raise ApiError(ErrorCode.NAME_REQUIRED, "name is required for a new phone")
        user = create_user(session, body.phone, body.name)
    if user.banned_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_BANNED, "the account is banned")
    user.language = language
    token = issue_token(
        session, settings, user.id, device_model=body.device_model, app_version=body.app_version
    )
    return SignInRead(token=token, user=UserRead.model_validate(user))
