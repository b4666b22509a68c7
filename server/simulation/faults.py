"""The faults, one after another, each followed by a wait for the recovery."""

import asyncio
import time
from datetime import datetime

import httpx2
import psutil

from houma.clock import get_current_time

REDIS_OUTAGE_SECONDS = 30
RECOVERY_TIMEOUT_SECONDS = 300
CHECK_INTERVAL_SECONDS = 0.5


async def kill_api_worker(stack):
    children = psutil.Process(stack.processes["api"].pid).children()
    max(children, key=lambda child: len(child.net_connections())).kill()


async def kill_celery_worker(stack):
    stack.processes["worker"].kill()


async def interrupt_redis(stack):
    stack.redis.abort_server()
    await asyncio.sleep(REDIS_OUTAGE_SECONDS)
    stack.redis.start_server()


async def restart_postgresql(stack):
    await asyncio.to_thread(stack.postgresql.abort_server)
    await asyncio.to_thread(stack.postgresql.start_server)


# Each fault with the share of the orders that is acknowledged before it.
FAULTS = [
    (0.15, "SIGKILL to an API worker", kill_api_worker),
    (0.30, "SIGKILL to the Celery worker", kill_celery_worker),
    (0.45, f"Redis down for {REDIS_OUTAGE_SECONDS} s", interrupt_redis),
    (0.75, "PostgreSQL crash and restart", restart_postgresql),
]


async def find_last_sweep_time(stack):
    """Return None unless /health answers 200."""
    try:
        async with httpx2.AsyncClient(trust_env=False, verify=False) as client:
            response = await client.get(f"http://127.0.0.1:{stack.api_port}/health")
    except httpx2.TransportError:
        return None
    return datetime.fromisoformat(response.json()["lastSweepAt"]) if response.is_success else None


async def wait_until_healthy(stack, clients):
    """Wait until /health is 200, every sweep has run since the call, and every socket is open."""
    called_at = get_current_time()
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        last_sweep_at = await find_last_sweep_time(stack)
        disconnected_count = sum(client.socket is None for client in clients)
        if last_sweep_at and last_sweep_at > called_at and disconnected_count == 0:
            return
    raise TimeoutError(
        f"not healthy after {RECOVERY_TIMEOUT_SECONDS} s: lastSweepAt is {last_sweep_at},"
        f" {disconnected_count} sockets are closed"
    )


async def inject_faults(stack, clients, ledger, order_count):
    """Return a table row for each fault."""
    rows = []
    for share, name, inject_fault in FAULTS:
        while len(ledger.orders_by_key) < share * order_count:
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        placed_count = len(ledger.orders_by_key)
        active_count = placed_count - len(ledger.final_statuses)
        print(f"{name}, after {placed_count} orders", flush=True)
        await inject_fault(stack)
        start_time = time.monotonic()
        await wait_until_healthy(stack, clients)
        rows.append([name, placed_count, active_count, f"{time.monotonic() - start_time:.0f}"])
    return rows
