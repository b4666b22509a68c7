"""The `houma` command: the production processes and the operator's tools."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

import click
import uvicorn
from pydantic import TypeAdapter, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from houma.auth.sessions import end_all_sessions
from houma.config import ProductionSettings, SmtpSettings
from houma.logs import configure_logging
from houma.notifications.senders import SmsDeliveryError
from houma.notifications.smtp import SmtpSmsSender
from houma.production import create_production_worker, create_services
from houma.runtime import Runtime
from houma.schemas import Name
from houma.server import UVICORN_OPTIONS
from houma.users.models import Role
from houma.users.phone import normalize_mobile_phone
from houma.users.service import create_user, grant_role, lock_user_by_phone, revoke_role

TEST_SMS_TEXT = "Houma : ceci est un SMS de test."
# Threads keep a slow SMS from delaying the sweeps. Workers need no coordination but PostgreSQL.
WORKER_ARGUMENTS = ["--pool=threads", "--concurrency=4", "--without-gossip", "--without-mingle"]

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            "  " + ": ".join([*(str(name).upper() for name in item["loc"][:1]), item["msg"]])
            for item in error.errors()
        ]
        raise click.ClickException("\n".join(["invalid settings", *lines])) from None


def parse_name(text: str) -> str:
    try:
        return TypeAdapter[str](Name).validate_python(text)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"]) from None


@contextmanager
def begin_transaction() -> Iterator[Session]:
    settings = load_settings(ProductionSettings)
    runtime = Runtime(settings, create_services(settings))
    try:
        with runtime.begin_transaction() as session:
            yield session
    except DBAPIError as error:
        remedy = "check DATABASE_URL and run `alembic upgrade head`"
        raise click.ClickException(f"{remedy}: {error.orig}") from None
    finally:
        runtime.close_connections()


@click.group()
def main() -> None:
    """Run and administer Houma. Settings come from the environment."""


@main.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", "worker_count", type=click.IntRange(min=1), default=1, show_default=True)
def run_api(host: str, port: int, worker_count: int) -> None:
    """Serve HTTP and the WebSocket."""
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    uvicorn.run(
        "houma.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=None,
        **UVICORN_OPTIONS,
    )


@main.command("worker")
def run_worker() -> None:
    """Run the deadline sweeps and the cleanup tasks."""
    worker = create_production_worker(load_settings(ProductionSettings))
    worker.start(["--quiet", "worker", *WORKER_ARGUMENTS])


@main.command("beat")
def run_scheduler() -> None:
    """Schedule the worker's tasks."""
    create_production_worker(load_settings(ProductionSettings)).start(["--quiet", "beat"])


@main.command("create-admin")
@click.argument("phone", type=normalize_mobile_phone)
@click.argument("name", type=parse_name)
def create_admin(phone: str, name: str) -> None:
    """Make PHONE an administrator. NAME is used if the account does not exist yet."""
    with begin_transaction() as session:
        user = lock_user_by_phone(session, phone) or create_user(session, phone, name)
        if user.banned_at is not None:
            raise click.ClickException(f"{phone} is banned: lift the ban in the app first")
        grant_role(session, user, Role.ADMIN)
    click.echo(f"{user.name} ({phone}) is an administrator and can sign in from the app.")


@main.command("revoke-admin")
@click.argument("phone", type=normalize_mobile_phone)
def revoke_admin(phone: str) -> None:
    """Remove the administrator role of PHONE, and sign the account out on every device."""
    with begin_transaction() as session:
        user = lock_user_by_phone(session, phone)
        if user is None or Role.ADMIN not in user.roles:
            raise click.ClickException(f"{phone} is not an administrator")
        revoke_role(session, user, Role.ADMIN)
        end_all_sessions(session, user.id)
    click.echo(f"{user.name} ({phone}) is no longer an administrator.")


@main.command("send-test-sms")
@click.argument("phone", type=normalize_mobile_phone)
@click.option("--text", default=TEST_SMS_TEXT, show_default=True)
def send_test_sms(phone: str, text: str) -> None:
    """Send an SMS to PHONE through the gateway."""
    try:
        SmtpSmsSender(load_settings(SmtpSettings)).send(phone, text)
    except SmsDeliveryError as error:
        raise click.ClickException(f"the SMS was not sent: {error}") from None
    click.echo(f"The SMTP server accepted the message for {phone}.")
