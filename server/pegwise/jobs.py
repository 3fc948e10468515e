"""Scheduled clean-up. Every process schedules every job, so jobs are locked and idempotent."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.cleanup import delete_expired_credentials
from pegwise.dependencies import Services
from pegwise.media.cleanup import delete_leftover_files, delete_orphaned_media

Job = Callable[[AsyncSession, Services], Awaitable[None]]

HOURLY_JOBS: tuple[Job, ...] = (
    delete_expired_credentials,
    delete_orphaned_media,
    delete_leftover_files,
)


async def run_job(job: Job, services: Services) -> None:
    """Run `job` unless another process is running it."""
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
    # The lock has its own transaction, so that it outlasts the job's commits.
    async with services.session_factory() as lock_db, services.session_factory() as db:
        if await lock_db.scalar(try_lock):
            await job(db, services)


@asynccontextmanager
async def run_scheduler(services: Services) -> AsyncIterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in HOURLY_JOBS:
        # Unlike an interval, a cron trigger is not postponed by restarts.
        scheduler.add_job(run_job, "cron", minute=0, args=(job, services), name=job.__name__)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
