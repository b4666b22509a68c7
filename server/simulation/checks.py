"""Compares the final state with the clients' ledger. Each check returns its violations."""

import asyncio
from collections import defaultdict
from itertools import pairwise

from houma.orders.models import DispatchMode
from simulation.ledger import to_centimes

PUSH_TIMEOUT_SECONDS = 60
FORBIDDEN_LOG_EVENTS = ("order_sweep_failed", "request_failed")


def list_differences(expected, actual):
    return [
        f"{key}: expected {expected.get(key)}, got {actual.get(key)}"
        for key in expected.keys() | actual.keys()
        if (expected.get(key) or None) != (actual.get(key) or None)
    ]


def check_orders_exist_once(orders, ledger):
    stored_orders = defaultdict(list)
    for order in orders:
        stored_orders[order.idempotency_key].append((str(order.id), to_centimes(order.total_mad)))
    expected = {key: [order] for key, order in ledger.orders_by_key.items()}
    return list_differences(expected, stored_orders)


def check_orders_are_final(orders, ledger):
    statuses = {str(order.id): order.status for order in orders if not order.is_active}
    violations = list_differences(ledger.final_statuses, statuses)
    for order in orders:
        history = [entry["status"] for entry in order.status_history]
        if order.is_active or len(set(history)) < len(history):
            violations.append(f"order {order.id} has statusHistory {history}")
    return violations


def check_assignments(orders, ledger):
    violations, jobs_by_courier = [], defaultdict(list)
    for order in orders:
        is_assigned = order.dispatch is DispatchMode.PLATFORM and order.courier_id
        if is_assigned:
            jobs_by_courier[order.courier_id].append(order)
        courier_ids = ledger.courier_ids[str(order.id)]
        if courier_ids - ({str(order.courier_id)} if is_assigned else set()):
            violations.append(f"order {order.id} of {order.courier_id} also has {courier_ids}")
    for courier_id, jobs in jobs_by_courier.items():
        for job, next_job in pairwise(sorted(jobs, key=lambda job: job.assigned_at)):
            if job.is_active or next_job.assigned_at < job.completed_at:
                violations.append(f"courier {courier_id} had {job.id} and {next_job.id} at once")
    return violations


async def check_balances(population, ledger):
    balances = {}

    async def read_statements(staff):
        route = f"GET {staff.path}/statements"
        page = await staff.api.call_api(route)
        statements = page["items"]
        while page["nextCursor"]:
            page = await staff.api.call_api(f"{route}?cursor={page['nextCursor']}")
            statements += page["items"]
        for item in statements:
            balances[item["courierId"], item["restaurantId"]] = to_centimes(item["balanceMad"])

    await asyncio.gather(*map(read_statements, population.staff))
    return list_differences(ledger.balances_centimes, balances)


async def check_cash_total(population, ledger, business_dates):
    async def sum_days(api, path, field):
        days = [await api.call_api(f"GET {path}?date={date}") for date in business_dates]
        return sum(to_centimes(day[field]) for day in days)

    fees = {
        courier.api.user_id: await sum_days(courier.api, "/couriers/me/earnings", "keptMad")
        for courier in population.couriers
    }
    takings = [
        await sum_days(staff.api, f"{staff.path}/takings", "takingsMad")
        for staff in population.staff
    ]
    paid_centimes = sum(
        order.total_centimes
        for order in ledger.orders_by_key.values()
        if ledger.final_statuses[order.id] in ("delivered", "collected")
    )
    ledger.counts["Cash paid by customers, MAD"] = paid_centimes / 100
    return list_differences(
        {**ledger.fees_centimes, "total": paid_centimes},
        {**fees, "total": sum(takings) + sum(fees.values())},
    )


async def check_pushes(clients):
    tasks = {asyncio.create_task(client.receive_test_push()): client for client in clients}
    finished_tasks, pending_tasks = await asyncio.wait(tasks, timeout=PUSH_TIMEOUT_SECONDS)
    await asyncio.gather(*finished_tasks)
    return [f"user {tasks[task].user_id} received no push" for task in pending_tasks]


def check_process_exits(stack):
    return list_differences({"worker": 1}, stack.exit_counts)


def check_logs(stack):
    server_lines = stack.deployment.log_path.read_text().splitlines()
    postgresql_lines = stack.postgresql.log_path.read_text().splitlines()
    return [
        *(line for line in server_lines if any(event in line for event in FORBIDDEN_LOG_EVENTS)),
        *(line for line in postgresql_lines if "deadlock" in line or " ERROR: " in line),
    ]
