"""The Uvicorn options of the API, in production and in development."""

from typing import Any

MAX_FRAME_SIZE_BYTES = 1024

UVICORN_OPTIONS: dict[str, Any] = {
    "ws": "websockets-sansio",
    "ws_max_size": MAX_FRAME_SIZE_BYTES,
    # Compression state would multiply a socket's memory, for frames of 200 bytes.
    "ws_per_message_deflate": False,
    # The app sends its own heartbeat, and the socket handler closes a silent connection.
    "ws_ping_interval": None,
    # Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 15,
    # A new worker answers only after its imports. With the default of 5 s, a busy host kills each
    # replacement before it serves. A worker that has exited is still replaced at once.
    "timeout_worker_healthcheck": 60,
    # Uvicorn's access log holds query strings. RequestContextMiddleware replaces it.
    "access_log": False,
    "server_header": False,
}
