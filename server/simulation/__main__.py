"""Runs the rush, prints the tables of docs/reliability.md, and exits with 1 if a check fails."""

import asyncio
import resource
import shutil
import signal
import sys
import time
from collections import Counter

import click
from sqlalchemy import select

from benchmarks.report import print_table
from dev.settings import DATA_DIRECTORY
from houma.clock import get_business_date
from houma.orders.models import Order
from simulation import checks
from simulation.faults import inject_faults, wait_until_healthy
from simulation.ledger import Ledger
from simulation.population import create_population
from simulation.stack import create_stack

ORDER_COUNT = 1000
ORDERS_PER_SECOND = 4
TIMEOUT_SECONDS = 20 * 60
OPEN_FILE_LIMIT = 4096
MAX_PRINTED_VIOLATION_COUNT = 10
LOG_DIRECTORY = DATA_DIRECTORY / "simulation"


async def run_rush(stack, population, ledger):
    clients, customers = population.list_clients(), population.customers
    await wait_until_healthy(stack, clients)
    start_time = asyncio.get_running_loop().time()
    due_times = [start_time + index / ORDERS_PER_SECOND for index in range(ORDER_COUNT)]
    async with asyncio.TaskGroup() as tasks:
        for index, customer in enumerate(customers):
            tasks.create_task(customer.place_orders(due_times[index :: len(customers)]))
        fault_rows = await inject_faults(stack, clients, ledger, ORDER_COUNT)
    await wait_until_healthy(stack, clients)
    print_table("Faults", ["Fault", "Orders placed", "Active orders", "Recovery s"], fault_rows)


async def run_checks(stack, population, ledger):
    with stack.open_runtime() as runtime, runtime.open_read_session() as session:
        orders = session.scalars(select(Order)).all()
    dates = {get_business_date(order.completed_at or order.created_at) for order in orders}
    return {
        "Each acknowledged order exists once": checks.check_orders_exist_once(orders, ledger),
        "Each order has the final status that its customer saw": checks.check_orders_are_final(
            orders, ledger
        ),
        "No courier or order is assigned twice": checks.check_assignments(orders, ledger),
        "Each balance equals the clients' ledger": await checks.check_balances(population, ledger),
        "Takings plus fees equal what customers paid": await checks.check_cash_total(
            population, ledger, dates
        ),
        "Each client receives a push": await checks.check_pushes(population.list_clients()),
        "Only the killed Celery worker exited": checks.check_process_exits(stack),
        "No 500, failed sweep, SQL error or deadlock is logged": checks.check_logs(stack),
    }


async def run_simulation(stack, population, ledger):
    # SIGTERM then unwinds like Ctrl-C, which stops the processes and removes their directories.
    asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, asyncio.current_task().cancel)
    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        client_tasks = [
            *(tasks.create_task(api.maintain_connection()) for api in population.list_clients()),
            tasks.create_task(stack.supervise_processes()),
        ]
        worker_tasks = [
            *(tasks.create_task(staff.work_board()) for staff in population.staff),
            *(tasks.create_task(courier.work_shift()) for courier in population.couriers),
        ]
        await run_rush(stack, population, ledger)
        for user in (*population.staff, *population.couriers):
            user.is_working = False
        await asyncio.gather(*worker_tasks)
        results = await run_checks(stack, population, ledger)
        for task in client_tasks:
            task.cancel()
    return results


def print_results(ledger, results):
    counts = ledger.counts + Counter(f"Orders {name}" for name in ledger.final_statuses.values())
    rows = [[name, f"{count:,}"] for name, count in sorted(counts.items())]
    print_table("Traffic", ["Measure", "Count"], rows)
    rows = [[name, len(violations)] for name, violations in results.items()]
    print_table("Checks", ["Check", "Violations"], rows)
    for name, violations in results.items():
        for violation in violations[:MAX_PRINTED_VIOLATION_COUNT]:
            print(f"{name}: {violation}")


def save_logs(stack):
    LOG_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for path in (stack.deployment.log_path, stack.postgresql.log_path):
        if path.exists():
            shutil.copy(path, LOG_DIRECTORY)


@click.command()
@click.option("--seed", default=1, show_default=True, help="Seed of the users' decisions.")
def main(seed):
    for program in ("pg_config", "redis-server"):
        if shutil.which(program) is None:
            raise click.ClickException(f"{program} is not on PATH")
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (OPEN_FILE_LIMIT, hard_limit))
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    start_time, ledger = time.monotonic(), Ledger()
    with create_stack() as stack:
        try:
            population = create_population(stack, ledger, seed)
            results = asyncio.run(run_simulation(stack, population, ledger))
        except asyncio.CancelledError:
            raise click.Abort from None
        finally:
            save_logs(stack)
    print_results(ledger, results)
    print(f"The run took {(time.monotonic() - start_time) / 60:.1f} min. Logs: {LOG_DIRECTORY}")
    sys.exit(any(results.values()))


if __name__ == "__main__":
    main()
