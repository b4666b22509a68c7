"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import alembic.command
import alembic.config
import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from houma.database import CONNECT_TIMEOUT_SECONDS


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(Identifier(get_database_name(database_url))))


def migrate_database(database_url: str) -> None:
    config = alembic.config.Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )
    alembic.command.upgrade(config, "head")
