import os

from alembic import context
from sqlalchemy import NullPool, create_engine, make_url

from houma.models import metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(
    make_url(database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool
)

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
