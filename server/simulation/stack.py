"""The production processes under a supervisor, on disposable services."""

import asyncio
import secrets
import tempfile
from collections import Counter
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from subprocess import Popen

from houma.config import ProductionSettings
from houma.production import create_services
from houma.runtime import Runtime
from simulation.services import PostgresqlCluster, RedisServer, run_postgresql, run_redis
from tests.production.deployment import (
    API_COMMAND,
    BEAT_COMMAND,
    MIGRATION_COMMAND,
    POLL_INTERVAL_SECONDS,
    WORKER_COMMAND,
    Deployment,
)
from tests.smtp_server import find_free_port, run_smtp_server

API_WORKER_COUNT = 2
RESTART_DELAY_SECONDS = 5


@dataclass
class Stack:
    postgresql: PostgresqlCluster
    redis: RedisServer
    deployment: Deployment
    api_port: int = field(default_factory=find_free_port)
    processes: dict[str, Popen] = field(default_factory=dict)
    exit_counts: Counter = field(default_factory=Counter)

    @contextmanager
    def open_runtime(self):
        settings = ProductionSettings(**self.deployment.settings)
        runtime = Runtime(settings, create_services(settings))
        try:
            yield runtime
        finally:
            runtime.close_connections()

    async def supervise_processes(self):
        """Run until cancelled. Like systemd's Restart=always, it reacts only to an exit."""
        api_options = ["--host=127.0.0.1", f"--port={self.api_port}"]
        commands = {
            "api": [*API_COMMAND, *api_options, f"--workers={API_WORKER_COUNT}"],
            "worker": WORKER_COMMAND,
            "beat": BEAT_COMMAND,
        }
        async with asyncio.TaskGroup() as tasks:
            for name, command in commands.items():
                tasks.create_task(self._supervise_process(name, command))

    async def _supervise_process(self, name, command):
        while True:
            with self.deployment.run_process(command) as process:
                self.processes[name] = process
                while process.poll() is None:
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
            self.exit_counts[name] += 1
            await asyncio.sleep(RESTART_DELAY_SECONDS)


@contextmanager
def create_stack():
    with ExitStack() as resources:
        directory = Path(resources.enter_context(tempfile.TemporaryDirectory(prefix="houma-")))
        postgresql = resources.enter_context(run_postgresql())
        redis = resources.enter_context(run_redis(directory))
        settings = resources.enter_context(run_smtp_server(directory)).settings | {
            "database_url": postgresql.url,
            "redis_url": redis.url,
            "secret_key": secrets.token_hex(32),
            "uploads_directory": directory / "uploads",
        }
        deployment = Deployment(settings, directory)
        deployment.run_command(MIGRATION_COMMAND)
        yield Stack(postgresql, redis, deployment)
