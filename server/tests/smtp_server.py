"""A local SMTP server with a certificate from a throwaway authority."""

import email
import email.policy
import logging
import socket
import ssl
from contextlib import contextmanager

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

USERNAME, PASSWORD = "houma", "k3Jd92mfQ"

# At each login, aiosmtpd logs a deprecation warning about an attribute that it sets itself.
logging.getLogger("mail.log").setLevel(logging.ERROR)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


class Mailbox:
    """The server's handler. `settings` holds the `SmtpSettings` values that reach it."""

    def __init__(self, settings):
        self.settings = settings
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@contextmanager
def run_smtp_server(directory, *, security="starttls", certificate_host="127.0.0.1"):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "ca.pem")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(certificate_host).configure_cert(tls_context)
    port = find_free_port()
    mailbox = Mailbox(
        {
            "smtp_host": "127.0.0.1",
            "smtp_port": port,
            "smtp_security": "tls" if security == "tls" else "starttls",
            "smtp_ca_file": directory / "ca.pem",
            "smtp_username": USERNAME,
            "smtp_password": PASSWORD,
            "smtp_from_address": "sms@houma.test",
            "sms_address_template": "{digits}@gateway.test",
        }
    )
    options = {
        "starttls": {"tls_context": tls_context, "require_starttls": True, "auth_required": True},
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
        "none": {"auth_require_tls": False},
    }[security]
    controller = Controller(
        mailbox,
        hostname="127.0.0.1",
        port=port,
        server_hostname="gateway.test",
        ready_timeout=30,
        authenticator=check_credentials,
        **options,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
