"""A gunicorn worker that may allocate MEMORY_HEADROOM_BYTES more than it holds after its start."""

import re
import resource
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
import requests

from dev.gunicorn_server import run_gunicorn

MEMORY_HEADROOM_BYTES = 150 * 1024 * 1024
TIMEOUT_SEC = 30


@contextmanager
def run_capped_server(settings):
    if sys.platform != "linux":
        pytest.skip("prlimit and /proc are specific to Linux")
    with run_gunicorn(settings) as server:
        worker_pid = int(Path(f"/proc/{server.process.pid}/task/{server.process.pid}/children").read_text())
        used_bytes = int(re.search(r"VmData:\s+(\d+) kB", Path(f"/proc/{worker_pid}/status").read_text())[1]) * 1024
        resource.prlimit(worker_pid, resource.RLIMIT_DATA, (used_bytes + MEMORY_HEADROOM_BYTES,) * 2)
        yield server


def send_request(server, rider, method, path, **options):
    headers = {"Authorization": f"Bearer {rider.issue_token()}", **options.pop("headers", {})}
    return requests.request(method, server.url + path, headers=headers, timeout=TIMEOUT_SEC, **options)
