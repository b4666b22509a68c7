from fastapi import APIRouter, Request

from houma.auth.codes import CODE_LIFETIME_SECONDS, WrongCodeError
from houma.auth.dependencies import CurrentUser
from houma.auth.schemas import SignInCodeCreate, SignInCodeRead, SignInCreate, SignInRead
from houma.auth.service import send_code, sign_in_user
from houma.auth.sessions import end_session
from houma.rate_limits import get_client_network
from houma.runtime import AppRuntime
from houma.users.language import RequestLanguage

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
def request_sign_in_code(
    runtime: AppRuntime, request: Request, language: RequestLanguage, body: SignInCodeCreate
) -> SignInCodeRead:
    """Send a code in the language of Accept-Language, alike to known and unknown numbers."""
    send_code(runtime, body.phone, language, get_client_network(request))
    return SignInCodeRead(
        resend_after_seconds=runtime.settings.code_resend_delay_seconds,
        expires_in_seconds=CODE_LIFETIME_SECONDS,
    )


@router.post("/verify")
def verify_sign_in_code(
    runtime: AppRuntime, request: Request, language: RequestLanguage, body: SignInCreate
) -> SignInRead:
    """Exchange a code for a token. Accept-Language becomes the user's language."""
    rate = f"{runtime.settings.verifications_per_ip_per_hour}/hour"
    runtime.rate_limiter.consume_or_raise("verifications_per_ip", rate, get_client_network(request))
    with runtime.begin_transaction() as session:
        try:
            return sign_in_user(session, runtime.settings, body, language)
        except WrongCodeError as error:
            refusal = error
    # Raised after the commit, which stores the failed attempt.
    raise refusal


@router.post("/sign-out", status_code=204)
def sign_out_user(runtime: AppRuntime, user: CurrentUser) -> None:
    with runtime.begin_transaction() as session:
        end_session(session, user)
