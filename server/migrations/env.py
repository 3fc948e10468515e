"""Alembic's entry point."""

from importlib import import_module

from alembic import context
from sqlalchemy import func, select

from pegwise.config import DatabaseSettings
from pegwise.database import Base, open_connection

# Importing the application registers every model with Base.
import_module("pegwise.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with open_connection(database_url) as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        # Several hosts may migrate at the same time during a deployment.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()
