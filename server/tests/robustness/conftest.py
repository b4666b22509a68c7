import socket
import threading

import httpx2
import pytest
import uvicorn

from houma.app import create_app
from houma.server import UVICORN_OPTIONS
from tests.production.deployment import TIMEOUT_SECONDS, wait_until


@pytest.fixture(scope="package")
def live_client(app):
    """A client of a real Uvicorn. It runs in a thread, so it shares the test's clock."""
    runtime = app.state.runtime
    live_app = create_app(runtime.settings, runtime.services)
    server = uvicorn.Server(uvicorn.Config(live_app, log_config=None, **UVICORN_OPTIONS))
    with socket.socket(proto=socket.IPPROTO_TCP) as listener:
        listener.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            with httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()
