"""Creates the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from pegwise.database import open_connection

MAINTENANCE_DATABASE = "postgres"
# A cluster initialised in the C locale would default to SQL_ASCII.
DEFAULT_OPTIONS = "ENCODING 'UTF8'"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    with open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE)) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_absent(database_url: str, options: str = DEFAULT_OPTIONS) -> None:
    name = make_url(database_url).database
    find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with open_maintenance_connection(database_url) as connection:
        if name and not connection.scalar(find_database, {"name": name}):
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {identifier} {options} TEMPLATE template0")


@contextmanager
def create_temporary_database(server_url: str, options: str = DEFAULT_OPTIONS) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `server_url`, and drop it on exit."""
    name = f"pegwise_temporary_{uuid4().hex}"
    database_url = replace_database_name(server_url, name)
    try:
        create_database_if_absent(database_url, options)
        yield database_url
    finally:
        with open_maintenance_connection(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
