import json
from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from pegwise.database import (
    Base,
    build_libpq_url,
    create_alembic_config,
    migrate_database,
    open_connection,
)
from tests.support.api import Device, refresh_session, verify_code
from tests.support.apple import sign_in_with_apple
from tests.support.factories import IMAGE, IMAGE_KEY, create_record

DUMP_PATHS = sorted((Path(__file__).parent / "fixtures").glob("schema_*.sql"))


def restore_dump(database_url, dump_path):
    """Return the row count of each restored table."""
    with psycopg.connect(build_libpq_url(database_url)) as connection:
        connection.execute(dump_path.read_bytes())
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return [connection.execute(f"TABLE public.{name}").rowcount for [name] in tables]


def test_migrations_agree_with_the_models(database_url):
    with open_connection(database_url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_can_be_reverted(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    with open_connection(empty_database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]


@pytest.mark.parametrize("dump_path", DUMP_PATHS, ids=lambda path: path.stem)
def test_dump_is_fully_usable_after_upgrade(dump_path, empty_database_url, create_client, settings):
    expected = json.loads(dump_path.with_suffix(".json").read_bytes())
    user_directory = settings.media_directory / expected["user"]["id"]
    user_directory.mkdir(parents=True)
    (user_directory / IMAGE_KEY).write_bytes(IMAGE)
    assert min(restore_dump(empty_database_url, dump_path)) > 0

    migrate_database(empty_database_url)

    client = create_client(database_url=empty_database_url)
    session = refresh_session(client, {"refreshToken": "sample-refresh-token"}).json()
    device = Device(client, session)
    assert session["user"] == expected["user"]
    assert verify_code(client).json()["user"] == expected["user"]
    assert sign_in_with_apple(client).json()["user"] == expected["user"]
    assert device.pull_records() == expected["records"]
    assert device.get_entitlement() == expected["entitlement"]
    assert device.download_image(IMAGE_KEY).content == IMAGE

    *resent_results, new_result = device.push_records(*expected["records"], create_record())
    assert [result["record"] for result in resent_results] == expected["records"]
    assert new_result["record"]["revision"] > expected["records"][-1]["revision"]
