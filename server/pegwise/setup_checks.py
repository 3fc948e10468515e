"""Checks that stop a command with one line when the host is not set up for it."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from pegwise.database import create_alembic_config, open_connection
from pegwise.media.storage import MediaStorage


@contextmanager
def report_setup_errors() -> Iterator[None]:
    """Turn invalid settings or an unreachable database into one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise click.ClickException(f"Invalid settings. {'; '.join(problems)}") from error
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Cannot use PostgreSQL at DATABASE_URL: {cause}") from error


def check_migrations_applied(database_url: str) -> None:
    expected = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    with open_connection(database_url) as connection:
        current = MigrationContext.configure(connection).get_current_revision()
    if current != expected:
        raise click.ClickException(
            f"The database is at revision {current}, expected {expected}. Run `pegwise migrate`."
        )


def check_database_encoding(database_url: str) -> None:
    """In another encoding, one unrepresentable character would fail every push that holds it."""
    with open_connection(database_url) as connection:
        encoding = connection.scalar(text("SHOW server_encoding"))
    if encoding != "UTF8":
        raise click.ClickException(f"The database's encoding is {encoding}, expected UTF8.")


def check_media_directory(directory: Path) -> None:
    try:
        MediaStorage(directory).create_directories()
    except OSError as error:
        raise click.ClickException(f"Cannot use MEDIA_DIRECTORY: {error}") from error
