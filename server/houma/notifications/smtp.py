"""SMS through a mail-to-SMS gateway."""

import smtplib
import ssl
import threading
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

from houma.config import SmtpSecurity, SmtpSettings
from houma.notifications.senders import SmsDeliveryError

# A stalled gateway may hold this many of a process's 40 request threads, and no more.
MAX_CONCURRENT_SEND_COUNT = 10


def fill_template(template: str, phone: str) -> str:
    return template.format(
        e164=phone, digits=phone.removeprefix("+"), national=phone.replace("+212", "0", 1)
    )


def describe_failure(error: OSError) -> str:
    """Omit the server's reply, which can quote the recipient's number."""
    match error:
        case smtplib.SMTPResponseException():
            return f"{type(error).__name__}: reply {error.smtp_code}"
        case smtplib.SMTPRecipientsRefused():
            return "SMTPRecipientsRefused: the server refused the recipient"
        case _:
            return f"{type(error).__name__}: {error}"


class SmtpSmsSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        self._send_slots = threading.BoundedSemaphore(MAX_CONCURRENT_SEND_COUNT)

    def send(self, phone: str, text: str) -> None:
        if not self._send_slots.acquire(blocking=False):
            raise SmsDeliveryError(f"{MAX_CONCURRENT_SEND_COUNT} messages are already in progress")
        try:
            self._send_message(self._build_message(phone, text))
        except OSError as error:
            raise SmsDeliveryError(describe_failure(error)) from None
        finally:
            self._send_slots.release()

    def _build_message(self, phone: str, text: str) -> EmailMessage:
        settings = self._settings
        # 7bit encodes Arabic for servers without 8BITMIME.
        message = EmailMessage(SMTP.clone(cte_type="7bit"))
        message["From"] = settings.smtp_from_address
        message["To"] = fill_template(settings.sms_address_template, phone)
        message["Subject"] = fill_template(settings.sms_subject_template, phone)
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=settings.smtp_from_address.rpartition("@")[2])
        message.set_content(text)
        return message

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security is SmtpSecurity.STARTTLS:
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        host, port, timeout = settings.smtp_host, settings.smtp_port, settings.smtp_timeout_seconds
        if settings.smtp_security is SmtpSecurity.TLS:
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)
