"""The declarative base, engines and migrations."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, DateTime, MetaData, NullPool, Text, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from pegwise.config import SERVER_DIRECTORY

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url)
    query = {
        "connect_timeout": str(CONNECT_TIMEOUT_SECONDS),
        "client_encoding": "UTF8",
        **url.query,
    }
    return url.set(drivername="postgresql+psycopg", query=query)


def build_libpq_url(database_url: str) -> str:
    url = build_driver_url(database_url).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


def create_pooled_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Keeps users' records and addresses out of logged exceptions.
        hide_parameters=True,
        # A prepared statement can keep a plan that was chosen while its table was nearly empty.
        connect_args={"prepare_threshold": None},
    )


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    """Open one blocking connection, for commands that run outside the server."""
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        yield connection


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
