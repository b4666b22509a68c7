import structlog


def configure_dev_logging() -> None:
    """Print warnings and full tracebacks, but no line per request."""
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(
        processors=[structlog.processors.add_log_level, renderer],
        wrapper_class=structlog.make_filtering_bound_logger("warning"),
    )
