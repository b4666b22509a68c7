import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.provisioning import connect_to_maintenance_database, get_database_name
from houma import worker
from houma.app import create_app
from tests.factories import create_restaurant
from tests.order_steps import place_order


def sweep_nothing(runtime):
    pass


def sweep_with_error(runtime):
    raise RuntimeError


@pytest.fixture
def run_sweeps(client, app, runtime, monkeypatch):
    client.portal.call(app.state.relay.subscribed.wait)

    def run(*tasks):
        periodic_tasks = [(task, worker.SWEEP_INTERVAL_SECONDS) for task in tasks]
        monkeypatch.setattr(worker, "PERIODIC_TASKS", periodic_tasks)
        for task in tasks:
            worker.run_periodic_task(runtime, task)

    return run


def list_failed_components(client):
    response = client.get("/health")
    assert response.status_code == 503
    return response.json()["details"]["failedComponents"]


def test_healthy_server_answers_200(client, run_sweeps):
    run_sweeps(sweep_nothing)

    response = client.get("/health")

    assert (response.status_code, response.json()["failedComponents"]) == (200, [])


def test_stale_sweep_is_reported(client, clock, run_sweeps):
    run_sweeps(sweep_nothing)
    clock.shift(31)

    assert list_failed_components(client) == ["sweep"]


def test_one_failing_sweep_is_reported(client, run_sweeps):
    run_sweeps(sweep_nothing, sweep_with_error)

    assert list_failed_components(client) == ["sweep"]


def test_unreachable_redis_is_reported(client_without_redis):
    assert list_failed_components(client_without_redis) == ["redis", "relay", "sweep"]


def test_ordering_works_without_redis(client_without_redis, customer):
    assert place_order(client_without_redis, customer, create_restaurant())["status"] == "placed"


def test_unreachable_database_is_reported(runtime, closed_port):
    url = make_url(runtime.settings.database_url).set(host="127.0.0.1", port=closed_port)
    settings = runtime.settings.model_copy(update={"database_url": str(url)})
    client = TestClient(create_app(settings, runtime.services))

    assert "postgresql" in list_failed_components(client)
    assert client.head("/connectivity").status_code == 204


def test_pool_recovers_after_its_connections_are_terminated(client, settings, customer):
    with connect_to_maintenance_database(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [get_database_name(settings.database_url)],
        )

    statuses = [client.get("/users/me", headers=customer.headers).status_code for _ in range(3)]

    assert statuses == [503, 200, 200]
