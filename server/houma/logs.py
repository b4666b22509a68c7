"""One JSON object per line on stdout, without personal data."""

import logging
import sys
import traceback

import psycopg
import structlog
from structlog.typing import ExcInfo, Processor

LIBRARY_LOG_LEVEL = logging.WARNING


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: database and validation errors quote the values that they refused."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


def format_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    return [describe_exception(exc_info[1])]


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    # The server's own records bypass `logging`, which would cost more than they do.
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Below this level, Uvicorn logs client addresses and query strings.
    logging.basicConfig(level=LIBRARY_LOG_LEVEL, handlers=[handler], force=True)
    logging.captureWarnings(True)
