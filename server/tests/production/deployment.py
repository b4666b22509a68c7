"""The production processes, started with the commands of the Dockerfile."""

import json
import os
import re
import secrets
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from dev.provisioning import create_database_if_missing, drop_database, replace_database_name
from dev.settings import SERVER_DIRECTORY, DevSettings
from houma.runtime import create_redis_client
from tests.smtp_server import find_free_port

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1
DOCKERFILE = (SERVER_DIRECTORY / "Dockerfile").read_text()
API_COMMAND = json.loads(re.search(r"^CMD (.+)$", DOCKERFILE, re.MULTILINE)[1])
MIGRATION_COMMAND, WORKER_COMMAND, BEAT_COMMAND = map(str.split, re.findall("`(.+?)`", DOCKERFILE))


def wait_until(get_value):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx2.ConnectError):
            if value := get_value():
                return value
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} s")


class Deployment:
    def __init__(self, settings, directory):
        self.settings = settings
        self.log_path = directory / "server.log"
        self._environment = (
            os.environ
            | {name.upper(): str(value) for name, value in settings.items()}
            | {"PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}"}
        )

    def run_command(self, command, directory=SERVER_DIRECTORY):
        subprocess.run(
            command, env=self._environment, cwd=directory, check=True, timeout=TIMEOUT_SECONDS
        )

    @contextmanager
    def run_process(self, command):
        with (
            self.log_path.open("a") as log,
            subprocess.Popen(command, env=self._environment, stdout=log, stderr=log) as process,
        ):
            try:
                yield process
            finally:
                process.terminate()
                with suppress(subprocess.TimeoutExpired):
                    process.wait(TIMEOUT_SECONDS)
                process.kill()

    @contextmanager
    def run_api(self):
        port = find_free_port()
        with (
            # The later --host keeps the test's server on the loopback interface.
            self.run_process([*API_COMMAND, "--host", "127.0.0.1", "--port", str(port)]),
            httpx2.Client(
                base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client,
        ):
            wait_until(lambda: client.head("/connectivity").is_success)
            yield client


@contextmanager
def create_empty_deployment(directory, settings):
    name = f"houma_test_{secrets.token_hex(6)}"
    addresses = DevSettings()
    own_settings = {
        "database_url": replace_database_name(addresses.database_url, name),
        "redis_url": addresses.redis_url,
        "redis_prefix": name,
        "uploads_directory": directory / "uploads",
    }
    create_database_if_missing(own_settings["database_url"])
    try:
        yield Deployment(settings | own_settings, directory)
    finally:
        drop_database(own_settings["database_url"])
        with create_redis_client(addresses) as redis:
            for key in redis.scan_iter(f"{name}:*", count=1000):
                redis.delete(key)
