import socket

import pytest

from houma.config import SmtpSettings
from houma.notifications.senders import SmsDeliveryError
from houma.notifications.smtp import SmtpSmsSender
from tests.smtp_server import run_smtp_server


@pytest.fixture
def mailbox(tmp_path):
    with run_smtp_server(tmp_path) as mailbox:
        yield mailbox


def send_sms(mailbox, text="123456 est votre code", **settings):
    SmtpSmsSender(SmtpSettings(**mailbox.settings | settings)).send("+212600000001", text)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_reaches_the_gateway_address(tmp_path, security):
    with run_smtp_server(tmp_path, security=security) as mailbox:
        send_sms(mailbox)

    [message] = mailbox.messages
    assert message["To"] == "212600000001@gateway.test"
    assert message.get_content().strip() == "123456 est votre code"
    assert message["Date"]
    assert message["Message-ID"]


def test_templates_shape_the_address_and_the_subject(mailbox):
    send_sms(mailbox, sms_address_template="{national}@gateway.test", sms_subject_template="{e164}")

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("0600000001@gateway.test", "+212600000001")


def test_arabic_text_travels_as_seven_bit_data(mailbox):
    send_sms(mailbox, "123456 هو رمز التحقق")

    [message] = mailbox.messages
    assert message.as_bytes().isascii()
    assert message.get_content().strip() == "123456 هو رمز التحقق"


def test_certificate_of_an_unknown_authority_is_refused(mailbox):
    with pytest.raises(SmsDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_sms(mailbox, smtp_ca_file=None)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_of_another_host_is_refused(tmp_path, security):
    with (
        run_smtp_server(tmp_path, security=security, certificate_host="other.test") as mailbox,
        pytest.raises(SmsDeliveryError, match="mismatch"),
    ):
        send_sms(mailbox)


def test_server_without_tls_receives_nothing(tmp_path):
    with (
        run_smtp_server(tmp_path, security="none") as mailbox,
        pytest.raises(SmsDeliveryError, match="STARTTLS"),
    ):
        send_sms(mailbox)

    assert mailbox.messages == []


def test_wrong_password_is_a_delivery_error(mailbox):
    with pytest.raises(SmsDeliveryError, match="535"):
        send_sms(mailbox, smtp_password="wrong")


def test_refusal_does_not_quote_the_number(mailbox):
    mailbox.reply = "550 212600000001 is unknown"

    with pytest.raises(SmsDeliveryError, match=r"^SMTPDataError: reply 550$"):
        send_sms(mailbox)


def test_silent_server_times_out(mailbox):
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(SmsDeliveryError, match="timed out"),
    ):
        send_sms(mailbox, smtp_port=listener.getsockname()[1], smtp_timeout_seconds=0.05)
