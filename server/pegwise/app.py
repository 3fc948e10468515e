"""Assembles the application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.types import Lifespan

from pegwise import health
from pegwise.accounts import router as accounts
from pegwise.auth import router as auth
from pegwise.auth.apple import AppleTokenVerifier
from pegwise.auth.codes import generate_random_code
from pegwise.auth.mail import Mailer, SmtpMailer
from pegwise.body_limit import BodyLimitMiddleware
from pegwise.config import ProductionSettings, Settings
from pegwise.database import create_pooled_engine
from pegwise.dependencies import CodeGenerator, Services
from pegwise.entitlements import router as entitlements
from pegwise.errors import ErrorResponse, add_error_handlers
from pegwise.jobs import run_scheduler
from pegwise.media import router as media
from pegwise.media.schemas import MAX_UPLOAD_BODY_BYTES
from pegwise.media.storage import MediaStorage
from pegwise.sync import router as sync
from pegwise.sync.events import ChangeBroadcaster
from pegwise.sync.schemas import MAX_BATCH_BYTES

GZIP_LEVEL = 1


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes alone, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Pegwise",
        version=version("pegwise"),
        lifespan=lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for feature in (auth, accounts, sync, media, entitlements, health):
        app.include_router(feature.router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings, mailer: Mailer, generate_code: CodeGenerator) -> FastAPI:
    engine = create_pooled_engine(settings.database_url, settings.database_pool_size)
    services = Services(
        settings=settings,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        mailer=mailer,
        generate_code=generate_code,
        apple_verifier=AppleTokenVerifier(settings.apple_client_id, settings.apple_keys_url),
        media_storage=MediaStorage(settings.media_directory),
    )
    broadcaster = ChangeBroadcaster(services)

    @asynccontextmanager
    async def run_background_tasks(_: FastAPI) -> AsyncIterator[None]:
        services.media_storage.create_directories()
        async with broadcaster.run_listener(), run_scheduler(services):
            yield
        await engine.dispose()

    app = create_api(run_background_tasks)
    app.state.services = services
    app.router.add_websocket_route("/socket.io/", broadcaster.asgi_app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=("image/*",))
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path={"/sync/push": MAX_BATCH_BYTES, "/media": MAX_UPLOAD_BODY_BYTES},
    )
    return app


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(settings, SmtpMailer(settings), generate_random_code)
