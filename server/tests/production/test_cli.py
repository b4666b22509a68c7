import re

import pytest
from click.testing import CliRunner

from dev.settings import SERVER_DIRECTORY, DevSettings
from houma.cli import main
from houma.clock import get_current_time
from houma.config import ProductionSettings
from houma.users.models import Role, User
from tests.factories import create_admin, create_user, load_row
from tests.smtp_server import run_smtp_server


@pytest.fixture
def mailbox(tmp_path):
    with run_smtp_server(tmp_path) as mailbox:
        yield mailbox


@pytest.fixture
def run_cli(settings, mailbox):
    values = mailbox.settings | settings.model_dump() | {"secret_key": "0123456789abcdef" * 2}

    def run(*arguments, **overrides):
        environment = {name.upper(): str(value) for name, value in (values | overrides).items()}
        return CliRunner().invoke(main, arguments, env=environment)

    return run


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "localhost/houma"),
        ("redis_url", "localhost:6379"),
        ("secret_key", ""),
        ("secret_key", "0123456789"),
        ("secret_key", "ab" * 32),
        ("secret_key", "change-me-0123456789abcdef0123456789"),
        ("secret_key", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("smtp_host", ""),
        ("smtp_host", "smtp.example.com"),
        ("smtp_password", "changeme"),
        ("smtp_password", ""),
        ("smtp_security", "none"),
        ("sms_address_template", "{phone}@gateway.test"),
        ("sms_address_template", "fixed@gateway.test"),
        ("trusted_proxies", "*"),
    ],
)
def test_invalid_setting_is_named_but_not_quoted(run_cli, name, value):
    result = run_cli("create-admin", "0600000001", "Nadia", **{name: value})

    assert result.exit_code == 1
    assert name.upper() in result.output
    assert not value or value not in result.output


def test_existing_user_becomes_an_administrator(run_cli, customer):
    for _ in range(2):
        assert run_cli("create-admin", customer.phone, "Other").exit_code == 0

    user = load_row(User, customer.id)
    assert (user.name, user.roles) == (customer.name, [Role.CUSTOMER, Role.ADMIN])


def test_banned_user_cannot_become_an_administrator(run_cli, runtime):
    user = create_user(banned_at=get_current_time())

    result = run_cli("create-admin", user.phone, "Nadia")

    assert (result.exit_code, "is banned" in result.output) == (1, True)


def test_revoked_administrator_loses_the_role_and_the_sessions(run_cli, client):
    admin = create_admin()

    assert run_cli("revoke-admin", admin.phone).exit_code == 0

    assert Role.ADMIN not in load_row(User, admin.id).roles
    assert client.get("/users/me", headers=admin.headers).status_code == 401


def test_revoking_another_user_is_refused(run_cli, customer):
    result = run_cli("revoke-admin", customer.phone)

    assert (result.exit_code, "is not an administrator" in result.output) == (1, True)


def test_unreachable_database_names_the_remedy(run_cli, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/houma"

    result = run_cli("create-admin", "0600000001", "Nadia", database_url=database_url)

    assert (result.exit_code, "check DATABASE_URL" in result.output) == (1, True)


def test_sms_command_mails_the_gateway(run_cli, mailbox):
    assert run_cli("send-test-sms", "06 00 00 00 01").exit_code == 0

    assert [message["To"] for message in mailbox.messages] == ["212600000001@gateway.test"]


def test_sms_command_reports_a_refusal(run_cli):
    result = run_cli("send-test-sms", "0600000001", smtp_password="wrong")

    assert result.exit_code == 1
    assert "SMTPAuthenticationError" in result.output


@pytest.mark.parametrize("path", [".env.example", "../docs/configuration.md"])
def test_every_setting_is_documented(path):
    words = set(re.findall(r"\w+", (SERVER_DIRECTORY / path).read_text()))

    names = {name.upper() for name in ProductionSettings.model_fields | DevSettings.model_fields}
    assert names - words == set()
