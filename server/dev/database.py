"""Commands for the development database: `python -m dev.database --help`."""

import getpass

import click
import psycopg
from redis import RedisError
from sqlalchemy.orm import Session

from dev.provisioning import (
    connect_to_maintenance_database,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.seed.population import seed_if_empty
from dev.settings import DevSettings
from houma.database import create_database_engine
from houma.runtime import create_redis_client


def check_postgresql(settings: DevSettings) -> None:
    try:
        with connect_to_maintenance_database(settings.database_url) as connection:
            is_superuser = connection.info.parameter_status("is_superuser") == "on"
    except psycopg.OperationalError as error:
        if "FATAL" not in str(error):
            raise click.ClickException(
                "PostgreSQL is unreachable: start it, or set DATABASE_URL."
            ) from None
        is_superuser = False
    if not is_superuser:
        raise click.ClickException(
            "PostgreSQL has no superuser role for you: run "
            f"`sudo -u postgres createuser -s {getpass.getuser()}`, or set DATABASE_URL."
        )


def check_redis(settings: DevSettings) -> None:
    try:
        create_redis_client(settings).ping()
    except RedisError:
        raise click.ClickException("Redis is unreachable: start it, or set REDIS_URL.") from None


@click.group()
@click.pass_context
def main(context: click.Context) -> None:
    context.obj = DevSettings()
    check_postgresql(context.obj)
    check_redis(context.obj)


@main.command("create")
@click.pass_obj
def create_database(settings: DevSettings) -> None:
    """Create the database if it is missing, and migrate it."""
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)


@main.command("drop")
@click.pass_obj
def remove_database(settings: DevSettings) -> None:
    """Drop the database."""
    drop_database(settings.database_url)


@main.command("prepare")
@click.pass_context
def prepare_database(context: click.Context) -> None:
    """Create and migrate the database, and seed it if it is empty."""
    context.invoke(create_database)
    with Session(create_database_engine(context.obj)) as session, session.begin():
        seed_if_empty(session, context.obj)


@main.command("reset")
@click.pass_context
def reset_database(context: click.Context) -> None:
    """Drop the database, then prepare it."""
    context.invoke(remove_database)
    context.invoke(prepare_database)


if __name__ == "__main__":
    main()
