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
    statements = [
        f"DELETE FROM {name}; INSERT INTO {name} ({list_stored_columns(table)}) "
        f"OVERRIDING SYSTEM VALUE SELECT * FROM snapshot.{name}"
        for name, table in metadata.tables.items()
    ]
    with engine.begin() as connection:
        # Suspends foreign keys and triggers, so the order of the tables does not matter.
        connection.exec_driver_sql("SET LOCAL session_replication_role = replica")
        connection.exec_driver_sql("; ".join(statements))
