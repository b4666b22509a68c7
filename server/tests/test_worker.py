import ssl

from houma.worker import create_worker


def test_broker_certificate_is_verified(runtime, closed_port):
    redis_url = f"rediss://127.0.0.1:{closed_port}"
    settings = runtime.settings.model_copy(update={"redis_url": redis_url})

    worker = create_worker(settings, runtime.services)

    assert worker.connection_for_read().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
