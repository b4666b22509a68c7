from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.005
COUNT_BLOCKED_BY_CALLER = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_race(runtime, run_first, run_second):
    """Return the result of `run_second`, started while `run_first(session)` is uncommitted.

    The first transaction commits once the second waits for one of its locks, or has finished.
    """
    with ThreadPoolExecutor(1) as executor:
        with runtime.begin_transaction() as session:
            run_first(session)
            session.flush()
            second = executor.submit(run_second)
            while not second.done() and not session.scalar(COUNT_BLOCKED_BY_CALLER):
                wait([second], timeout=POLL_INTERVAL_SECONDS)
        return second.result()
