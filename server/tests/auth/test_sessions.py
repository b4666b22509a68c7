from datetime import timedelta

import pytest
from sqlalchemy import func, select

from houma.auth.models import AuthSession, SignInCode
from houma.auth.sessions import end_all_sessions
from houma.auth.tasks import delete_expired_credentials
from houma.auth.tokens import issue_token
from houma.users.models import Role
from tests.auth.sign_in_steps import receive_code
from tests.factories import update_row


def get_profile(client, token):
    return client.get("/users/me", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def second_token(runtime, customer):
    with runtime.begin_transaction() as session:
        return issue_token(session, runtime.settings, customer.id)


def test_sign_out_revokes_only_its_own_token(client, customer, second_token):
    assert client.post("/auth/sign-out", headers=customer.headers).status_code == 204

    assert get_profile(client, customer.token).json()["code"] == "unauthenticated"
    assert get_profile(client, second_token).status_code == 200


def test_ending_all_sessions_revokes_every_token(client, runtime, customer, second_token):
    with runtime.begin_transaction() as session:
        end_all_sessions(session, customer.id)

    assert get_profile(client, customer.token).status_code == 401
    assert get_profile(client, second_token).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 401)])
def test_token_lasts_thirty_days(client, customer, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert get_profile(client, customer.token).status_code == expected_status


def test_token_expires_after_its_signature_was_cached(client, customer, clock):
    assert client.get("/users/me", headers=customer.headers).status_code == 200

    clock.shift(timedelta(days=31))

    assert client.get("/users/me", headers=customer.headers).status_code == 401


def test_token_with_another_signature_is_refused(client, customer, second_token):
    token = f"{customer.token.rpartition('.')[0]}.{second_token.rpartition('.')[2]}"

    assert get_profile(client, token).status_code == 401


def test_roles_come_from_the_database(client, customer):
    update_row(customer, roles=[Role.CUSTOMER, Role.COURIER])

    assert get_profile(client, customer.token).json()["roles"] == ["customer", "courier"]


@pytest.mark.parametrize(
    ("age_hours", "expected_counts"), [(23, [1, 1]), (24, [0, 1]), (30 * 24, [0, 0])]
)
def test_cleanup_deletes_only_expired_rows(
    client, runtime, customer, clock, age_hours, expected_counts
):
    receive_code(client)
    clock.shift(timedelta(hours=age_hours))

    delete_expired_credentials(runtime)

    with runtime.open_read_session() as session:
        counts = [session.scalar(select(func.count(m.id))) for m in (SignInCode, AuthSession)]
    assert counts == expected_counts
