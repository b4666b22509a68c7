"""A copy of every table, which returns the database to its seeded state between tests."""

from houma.models import metadata


def list_stored_columns(table):
    return ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)


def save_snapshot(engine):
    with engine.begin() as connection:
        connection.exec_driver_sql("CREATE SCHEMA snapshot")
        for name, table in metadata.tables.items():
            connection.exec_driver_sql(
                f"CREATE TABLE snapshot.{name} AS SELECT {list_stored_columns(table)} FROM {name}"
            )


def restore_snapshot(engine):
    with engine.begin() as connection:
        # Suspends foreign keys and triggers, so the order of the tables does not matter.
        connection.exec_driver_sql("SET LOCAL session_replication_role = replica")
        for name, table in metadata.tables.items():
            connection.exec_driver_sql(f"DELETE FROM {name}")
            connection.exec_driver_sql(
                f"INSERT INTO {name} ({list_stored_columns(table)}) OVERRIDING SYSTEM VALUE "
                f"SELECT * FROM snapshot.{name}"
            )
