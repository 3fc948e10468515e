"""Server processes on loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager

from pegwise.config import SERVER_DIRECTORY
from tests.support.concurrency import wait_until

LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(process, port):
    if process.poll() is not None:
        raise RuntimeError(f"{process.args} exited with status {process.returncode}")
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK, port)) == 0


@contextmanager
def run_server_process(python_arguments, port, environment):
    with subprocess.Popen(
        [sys.executable, *python_arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            wait_until(lambda: is_listening(process, port))
            yield process
        finally:
            process.terminate()
