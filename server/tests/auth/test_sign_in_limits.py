from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from tests.auth.sign_in_steps import get_wrong_code, receive_code, request_code, verify_code


def get_retry_delay(response):
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    return int(response.headers["Retry-After"])


def request_code_from(app, host, phone):
    return request_code(TestClient(app, client=(host, 50000)), phone)


def test_resend_waits_sixty_seconds(client, clock):
    request_code(client)

    clock.shift(45)
    assert get_retry_delay(request_code(client)) == 15
    clock.shift(15)
    assert request_code(client).status_code == 200


def test_concurrent_requests_send_one_sms(client, runtime):
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: request_code(client), range(4)))

    assert len(runtime.services.sms_sender.messages) == 1


def test_phone_gets_five_codes_an_hour(client, clock):
    for _ in range(5):
        receive_code(client)
        clock.shift(60)

    assert get_retry_delay(request_code(client)) == 3300
    clock.shift(3300)
    assert request_code(client).status_code == 200


def test_twenty_wrong_attempts_lock_the_phone_for_a_day(client, clock):
    for _ in range(4):
        code = receive_code(client)
        for _ in range(5):
            verify_code(client, get_wrong_code(code))
        clock.shift(60)

    assert get_retry_delay(verify_code(client, code)) == 86_400 - 240
    assert get_retry_delay(request_code(client)) == 86_400 - 240
    clock.shift(86_400 - 240)
    assert verify_code(client, receive_code(client)).status_code == 200


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
def test_codes_are_limited_per_client_network(
    app, runtime, monkeypatch, first_host, second_host, expected_status
):
    monkeypatch.setattr(runtime.settings, "codes_per_ip_per_hour", 1)
    request_code_from(app, first_host, "0600000001")

    assert request_code_from(app, second_host, "0600000002").status_code == expected_status


def test_daily_sms_limit_spans_all_clients(app, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "codes_per_day", 1)
    request_code_from(app, "192.0.2.1", "0600000001")

    assert get_retry_delay(request_code_from(app, "192.0.2.2", "0600000002")) > 86_000
    assert len(runtime.services.sms_sender.messages) == 1


def test_verifications_are_limited_per_client_network(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "verifications_per_ip_per_hour", 1)
    verify_code(client, "000000", phone="0600000001")

    assert 0 < get_retry_delay(verify_code(client, "000000", phone="0600000002")) <= 3600


def test_sign_in_works_without_redis(client_without_redis):
    code = receive_code(client_without_redis)

    assert verify_code(client_without_redis, code).status_code == 200


def test_limits_hold_without_redis(client_without_redis):
    client_without_redis.app.state.runtime.settings.codes_per_ip_per_hour = 1
    receive_code(client_without_redis, "0600000001")

    assert request_code(client_without_redis, "0600000002").status_code == 429
