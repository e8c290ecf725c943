"""Runs the production entry point on a loopback port, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from gustline.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SEC = 60
LISTEN_BACKLOG = 2_048


@dataclass(frozen=True)
class GunicornServer:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def kill(self) -> None:
        """End the master and its workers at once, as a machine failure would."""
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which the production entry point has `settings`, apart from third-party credentials."""
    credential_names = {"smtp_password", "fitness_a", "fitness_b"}
    values = settings.model_dump(exclude=credential_names, exclude_none=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {**os.environ, **{name.upper(): str(value) for name, value in values.items()}}


@contextmanager
def run_gunicorn(
    settings: Settings, *, worker_count: int = 1, is_logging: bool = True, directory: Path = SERVER_DIRECTORY
) -> Iterator[GunicornServer]:
    with socket.create_server(("127.0.0.1", 0), backlog=LISTEN_BACKLOG) as listener:
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"],
            cwd=directory,
            env=build_environment(settings),
            stderr=None if is_logging else subprocess.DEVNULL,
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        server = GunicornServer(process, port=listener.getsockname()[1])
    try:
        # The port is already listening, so this request waits in its backlog until a worker has started.
        requests.get(f"{server.url}/api/sports", timeout=START_TIMEOUT_SEC)
        yield server
    finally:
        server.kill()
