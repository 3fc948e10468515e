"""The `pegwise` command for operators."""

import asyncio
import json
from datetime import UTC, datetime, timedelta
from typing import get_args

import click
import uvicorn
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.service import find_user
from pegwise.app import create_api
from pegwise.config import DatabaseSettings, ProductionSettings
from pegwise.database import create_pooled_engine, migrate_database
from pegwise.entitlements.schemas import Entitlement, Period, Tier
from pegwise.entitlements.service import set_entitlement
from pegwise.setup_checks import (
    check_database_encoding,
    check_media_directory,
    check_migrations_applied,
    report_setup_errors,
)

PERIOD_DURATIONS = {"month": timedelta(days=31), "year": timedelta(days=366), "lifetime": None}
SHUTDOWN_TIMEOUT_SECONDS = 10
# A new worker answers only after its imports, which can exceed uvicorn's 5 s on a busy host.
WORKER_HEALTH_TIMEOUT_SECONDS = 60


async def store_entitlement(database_url: str, account: str, entitlement: Entitlement) -> None:
    engine = create_pooled_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as db:
            user = await find_user(db, account)
            if user is None:
                raise click.ClickException(f"No account has the email address or id {account}.")
            await set_entitlement(db, user.id, entitlement)
    finally:
        await engine.dispose()


@click.group()
def cli() -> None:
    """Run and administer the Pegwise server."""


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", type=click.IntRange(0, 65535), default=8000, show_default=True)
@click.option("--workers", type=click.IntRange(min=1), default=1, show_default=True)
@report_setup_errors()
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the production API."""
    settings = ProductionSettings()
    check_database_encoding(settings.database_url)
    check_migrations_applied(settings.database_url)
    check_media_directory(settings.media_directory)
    uvicorn.run(
        "pegwise.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
    )


@cli.command("migrate")
@report_setup_errors()
def apply_migrations() -> None:
    """Upgrade the database to the current schema."""
    database_url = DatabaseSettings().database_url
    check_database_encoding(database_url)
    migrate_database(database_url)


@cli.command("grant-entitlement")
@click.argument("account")
@click.option("--tier", type=click.Choice(get_args(Tier)), required=True)
@click.option("--period", type=click.Choice(list(PERIOD_DURATIONS)), required=True)
@click.option("--expires-at", type=click.DateTime(), help="In UTC. Default: one period from now.")
@report_setup_errors()
def grant_entitlement(
    account: str, tier: Tier, period: Period, expires_at: datetime | None
) -> None:
    """Replace the Entitlement of ACCOUNT, an email address or user id."""
    duration = PERIOD_DURATIONS[period]
    if duration:
        expires_at = expires_at.replace(tzinfo=UTC) if expires_at else datetime.now(UTC) + duration
    elif expires_at:
        raise click.UsageError("--expires-at cannot be combined with --period lifetime.")
    entitlement = Entitlement(tier=tier, period=period, expires_at=expires_at)
    database_url = DatabaseSettings().database_url
    check_migrations_applied(database_url)
    asyncio.run(store_entitlement(database_url, account, entitlement))
    click.echo(entitlement.model_dump_json(by_alias=True))


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2))
