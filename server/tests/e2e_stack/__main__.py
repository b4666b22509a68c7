"""The server of one Playwright run: `python -m tests.e2e_stack [--seed]`.

Prints its addresses as one JSON line, serves until stdin closes, then removes what it created.
Waiting on stdin also cleans up after a test runner that was killed.
"""

import json
import os
import socket
import subprocess
import sys
import tempfile
import threading
import uuid
from contextlib import ExitStack, contextmanager

import click
import uvicorn

from dev.api import create_dev_app
from dev.provisioning import drop_database, replace_database_name
from dev.settings import DevSettings
from houma.runtime import create_redis_client
from tests import factories
from tests.e2e_stack import fixture_routes, snapshot


def delete_redis_keys(settings):
    redis = create_redis_client(settings)
    for key in redis.scan_iter(f"*{settings.redis_prefix}*", count=1000):
        redis.delete(key)


@contextmanager
def run_celery(*arguments):
    command = [sys.executable, "-m", "celery", "-A", "dev.worker", *arguments]
    with subprocess.Popen(command, stdin=subprocess.DEVNULL) as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def run_api(app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, access_log=False, timeout_keep_alive=120))
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join(timeout=5)


@click.command()
@click.option("--seed", "is_seeded", is_flag=True, help="Load the development seed data.")
def run_stack(is_seeded):
    # The server's own output goes to stderr, which leaves stdout to the addresses.
    address_stream = os.fdopen(os.dup(sys.stdout.fileno()), "w")
    os.dup2(sys.stderr.fileno(), sys.stdout.fileno())

    with ExitStack() as resources:
        name = f"houma_e2e_{uuid.uuid4().hex[:12]}"
        os.environ.update(
            DATABASE_URL=replace_database_name(DevSettings().database_url, name),
            REDIS_PREFIX=name,
            UPLOADS_DIRECTORY=resources.enter_context(tempfile.TemporaryDirectory(prefix=name)),
        )
        settings = DevSettings()
        resources.callback(drop_database, settings.database_url)
        resources.callback(delete_redis_keys, settings)
        database_command = "prepare" if is_seeded else "create"
        subprocess.run([sys.executable, "-m", "dev.database", database_command], check=True)

        app = create_dev_app(settings)
        app.include_router(fixture_routes.router)
        factories.bind_runtime(app.state.runtime)
        snapshot.save_snapshot(app.state.runtime.engine)
        resources.enter_context(run_celery("worker", "--pool=solo"))
        resources.enter_context(run_celery("beat"))
        api_url = resources.enter_context(run_api(app))

        addresses = {"apiUrl": api_url, "databaseUrl": settings.database_url}
        print(json.dumps(addresses), file=address_stream, flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_stack()
