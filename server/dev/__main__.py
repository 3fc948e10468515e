"""The development server: `python -m dev`."""

import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn

from dev.app import DevSettings, create_dev_app
from dev.databases import create_database_if_absent, create_temporary_database
from pegwise.database import migrate_database
from pegwise.setup_checks import report_setup_errors

EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)
SHUTDOWN_TIMEOUT_SECONDS = 2
# Longer than clients keep an idle connection, so that none reuses one that is being closed.
KEEP_ALIVE_SECONDS = 600


def handle_exit_signal(*_: object) -> None:
    """Exit through the clean-up code, which a repeated signal must not interrupt."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


@contextmanager
def create_temporary_settings() -> Iterator[DevSettings]:
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory(prefix="pegwise-media-") as media_directory,
    ):
        yield DevSettings(database_url=database_url, media_directory=Path(media_directory))


def run_server(settings: DevSettings, host: str, *, log_requests: bool) -> None:
    migrate_database(settings.database_url)
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=settings.api_port,
        access_log=log_requests,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@click.command()
@click.option(
    "--temporary",
    is_flag=True,
    help="Listen on loopback, with a new database and media directory that are removed on exit.",
)
@report_setup_errors()
def main(temporary: bool) -> None:
    """Serve the API on $API_PORT with test logins, and print mail instead of sending it."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, handle_exit_signal)
    if temporary:
        with create_temporary_settings() as settings:
            run_server(settings, "127.0.0.1", log_requests=False)
    else:
        settings = DevSettings()
        create_database_if_absent(settings.database_url)
        run_server(settings, "0.0.0.0", log_requests=True)


if __name__ == "__main__":
    main()
