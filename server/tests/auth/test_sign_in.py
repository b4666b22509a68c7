from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from houma.auth.models import AuthSession, SignInCode
from houma.clock import get_current_time
from houma.notifications.senders import SmsDeliveryError
from tests.auth.sign_in_steps import (
    PHONE,
    get_wrong_code,
    receive_code,
    request_code,
    verify_code,
)
from tests.factories import create_user

ARABIC_INDIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


@pytest.fixture
def fail_gateway(runtime, monkeypatch):
    def raise_delivery_error(phone, text):
        raise SmsDeliveryError("reply 451")

    return lambda: monkeypatch.setattr(runtime.services.sms_sender, "send", raise_delivery_error)


def test_first_sign_in_creates_a_customer(client):
    body = verify_code(client, receive_code(client), name="  Salma ").json()

    response = client.get("/users/me", headers={"Authorization": f"Bearer {body['token']}"})
    assert response.json() == body["user"]
    assert (body["user"]["name"], body["user"]["roles"]) == ("Salma", ["customer"])


def test_returning_user_keeps_the_account_and_its_name(client):
    user = create_user(phone=PHONE, name="Salma")

    body = verify_code(client, receive_code(client), name="Other").json()

    assert (body["user"]["id"], body["user"]["name"]) == (str(user.id), "Salma")


def test_spellings_of_one_phone_share_the_code(client):
    code = receive_code(client, "06 00 00 00 01")

    assert verify_code(client, code, phone="٠٦٠٠٠٠٠٠٠١").json()["user"]["phone"] == PHONE


def test_code_accepts_arabic_indic_digits_and_spaces(client):
    code = receive_code(client).translate(ARABIC_INDIC_DIGITS)

    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_landline_is_refused_with_its_own_error_code(client):
    assert request_code(client, "0522000000").json()["code"] == "invalid_phone"


def test_known_and_unknown_phones_get_the_same_response(client, customer):
    bodies = [request_code(client, phone).json() for phone in (customer.phone, PHONE)]

    assert bodies == [{"resendAfterSeconds": 60, "expiresInSeconds": 300}] * 2


def test_code_stays_valid_after_name_required(client):
    code = receive_code(client)

    assert verify_code(client, code, name=None).json()["code"] == "name_required"
    assert verify_code(client, code).status_code == 200


def test_code_is_not_stored_in_clear(client, runtime):
    code = receive_code(client)

    with runtime.open_read_session() as session:
        assert code.encode() not in session.scalar(select(SignInCode.code_hmac))


def test_concurrent_uses_of_one_code_sign_in_once(client):
    code = receive_code(client)

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: verify_code(client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("age_seconds", "expected_code"), [(299, None), (300, "code_expired")])
def test_code_expires_after_five_minutes(client, clock, age_seconds, expected_code):
    code = receive_code(client)
    clock.shift(age_seconds)

    assert verify_code(client, code).json().get("code") == expected_code


def test_new_code_replaces_the_previous_one(client, clock, monkeypatch):
    values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(values))
    previous_code = receive_code(client)
    clock.shift(60)
    receive_code(client)

    assert verify_code(client, previous_code).json()["code"] == "code_incorrect"


def test_wrong_code_reports_the_remaining_attempts(client):
    wrong_code = get_wrong_code(receive_code(client))

    bodies = [verify_code(client, wrong_code).json() for _ in range(5)]

    assert [body["details"]["remainingAttempts"] for body in bodies[:4]] == [4, 3, 2, 1]
    assert bodies[4]["code"] == "code_attempts_exhausted"


def test_concurrent_guesses_exhaust_the_code(client):
    code = receive_code(client)

    with ThreadPoolExecutor(12) as pool:
        responses = list(pool.map(lambda _: verify_code(client, get_wrong_code(code)), range(12)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 4
    assert verify_code(client, code).json()["code"] == "code_attempts_exhausted"


def test_banned_user_cannot_sign_in(client):
    create_user(phone=PHONE, banned_at=get_current_time())

    assert verify_code(client, receive_code(client)).json()["code"] == "account_banned"


def test_gateway_failure_is_503_and_starts_no_resend_delay(client, fail_gateway, monkeypatch):
    fail_gateway()
    response = request_code(client)
    monkeypatch.undo()

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")
    assert request_code(client).status_code == 200


def test_gateway_failure_leaves_the_previous_code_valid(client, clock, fail_gateway):
    code = receive_code(client)
    clock.shift(60)
    fail_gateway()
    request_code(client)

    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize(
    ("header", "expected_word"),
    [("fr", "votre"), ("ar-MA,fr;q=0.8", "رمز"), ("es, en;q=0.5", "your"), ("", "votre")],
)
def test_sms_is_one_localized_segment_with_the_code_first(client, runtime, header, expected_word):
    request_code(client, headers={"Accept-Language": header})

    text = runtime.services.sms_sender.find_latest_text(PHONE)
    assert text[:6].isdigit()
    assert expected_word in text
    assert len(text) <= 70


def test_arabic_sms_falls_back_to_french_on_a_gsm_gateway(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "sms_supports_arabic", False)

    request_code(client, headers={"Accept-Language": "ar"})

    assert runtime.services.sms_sender.find_latest_text(PHONE).isascii()


def test_sign_in_records_the_language(client):
    response = verify_code(client, receive_code(client), headers={"Accept-Language": "ar"})

    assert response.json()["user"]["language"] == "ar"


def test_session_records_the_device(client, runtime):
    verify_code(client, receive_code(client), deviceModel="Redmi 9A", appVersion="1.2.0")

    with runtime.open_read_session() as session:
        row = session.scalar(select(AuthSession))
    assert (row.device_model, row.app_version) == ("Redmi 9A", "1.2.0")
