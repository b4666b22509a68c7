import json
import re
import secrets

import psycopg
import pytest

from dev.settings import SERVER_DIRECTORY
from tests.production.deployment import (
    BEAT_COMMAND,
    MIGRATION_COMMAND,
    WORKER_COMMAND,
    create_empty_deployment,
    wait_until,
)
from tests.production.town import receive_event, start_town
from tests.smtp_server import run_smtp_server

DEPLOYMENT_GUIDE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()


@pytest.fixture(scope="module")
def town(tmp_path_factory):
    """The production processes, after their first delivery."""
    directory = tmp_path_factory.mktemp("production")
    settings = {"secret_key": secrets.token_hex(32), "codes_per_ip_per_hour": 4}
    with (
        run_smtp_server(directory) as mailbox,
        create_empty_deployment(directory, settings | mailbox.settings) as deployment,
    ):
        deployment.run_command(MIGRATION_COMMAND)
        with (
            deployment.run_process(WORKER_COMMAND),
            deployment.run_process(BEAT_COMMAND),
            deployment.run_api() as client,
        ):
            yield start_town(deployment, client, mailbox)


def run_documented_commands(deployment, heading, directory):
    script = re.search(rf"## {heading}\n.*?```sh\n(.*?)```", DEPLOYMENT_GUIDE, re.DOTALL)[1]
    deployment.run_command(["sh", "-ec", script], directory)


def count_pings(deployment):
    with psycopg.connect(deployment.settings["database_url"]) as connection:
        return connection.execute("SELECT count(*) FROM location_pings").fetchone()[0]


def test_order_is_delivered_from_an_empty_database(town):
    order = town.customer.call_api(f"GET /orders/{town.order_id}")

    assert (order["status"], order["totalMad"]) == ("delivered", 55)


def test_health_covers_the_worker_and_the_scheduler(town):
    wait_until(lambda: town.client.get("/health").is_success)

    assert town.client.get("/health").json()["lastSweepAt"] is not None


@pytest.mark.parametrize("path", ["/dev/sms", "/docs", "/openapi.json"])
def test_development_routes_do_not_exist(town, path):
    assert town.client.get(path).status_code == 404


def test_push_arrives_on_the_socket(town):
    with town.customer.open_socket() as socket:
        receive_event(socket, "connected")

        town.customer.call_api("POST /users/me/test-alert", delaySeconds=0)

        assert receive_event(socket, "push")["data"]["type"] == "test"


def test_client_address_is_the_one_that_the_trusted_proxy_reports(town):
    def request_code(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return town.client.post("/auth/code", json={"phone": "0611111105"}, headers=headers)

    # The town's four sign-ins have used up the limit of the proxy's own address.
    assert request_code("").status_code == 429
    assert request_code("192.0.2.1").status_code == 200


def test_logs_are_json_without_personal_data(town):
    town.client.get("/restaurants", params={"lat": "33.58501", "lng": "invalid"})
    wait_until(lambda: '"status": 422' in town.deployment.log_path.read_text())

    log = town.deployment.log_path.read_text()
    records = [json.loads(line) for line in log.splitlines()]
    assert "verify_sign_in_code" in {record.get("endpoint") for record in records}
    assert all("request_id" in record for record in records if record["event"] == "request")
    assert [record for record in records if record["level"] == "error"] == []
    for value in ("6111111", "33.58501", f'"{town.customer.code}', town.customer.token, "Nadia"):
        assert value not in log


def test_restored_backup_serves_the_same_orders_and_photos(town, tmp_path):
    run_documented_commands(town.deployment, "Backup", tmp_path)

    with create_empty_deployment(tmp_path, town.deployment.settings) as restored_deployment:
        run_documented_commands(restored_deployment, "Restore", tmp_path)

        assert (count_pings(town.deployment), count_pings(restored_deployment)) == (1, 0)
        with restored_deployment.run_api() as client:
            for path in ("/orders", f"/orders/{town.order_id}", town.item.photo_url):
                expected = town.client.get(path, headers=town.customer.headers).raise_for_status()
                assert client.get(path, headers=town.customer.headers).content == expected.content
