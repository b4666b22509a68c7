import re
from enum import StrEnum
from ipaddress import IPv4Network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    IPvAnyNetwork,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENVIRONMENT_CONFIG = SettingsConfigDict(
    extra="ignore", env_ignore_empty=True, hide_input_in_errors=True
)
PLACEHOLDER_PATTERN = re.compile(
    r"(change|replace)[-_ ]?(me|this)|example|placeholder|development|your[-_ ]"
    r"|^(password|secret)$",
    re.IGNORECASE,
)
PHONE_FIELD_PATTERN = re.compile(r"\{(e164|digits|national)\}")
MIN_DISTINCT_KEY_CHARACTER_COUNT = 10


class Settings(BaseSettings):
    """Settings of the API, the worker and the scheduler, read from the environment."""

    model_config = ENVIRONMENT_CONFIG

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]
    database_pool_size: PositiveInt = 16
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    redis_prefix: str = "houma"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    uploads_directory: Path
    minimum_app_version: Annotated[str, Field(pattern=r"^[0-9]+\.[0-9]+\.[0-9]+$")] = "0.0.0"
    sms_supports_arabic: bool = True

    code_resend_delay_seconds: NonNegativeInt = 60
    codes_per_phone_per_hour: PositiveInt = 5
    failed_attempts_per_phone_per_day: PositiveInt = 20
    # Mobile operators put many subscribers behind one address.
    codes_per_ip_per_hour: PositiveInt = 60
    verifications_per_ip_per_hour: PositiveInt = 300
    codes_per_day: PositiveInt = 5000


def reject_placeholder(value: str | SecretStr) -> str | SecretStr:
    text = value.get_secret_value() if isinstance(value, SecretStr) else value
    if PLACEHOLDER_PATTERN.search(text):
        raise ValueError("the value is a placeholder")
    return value


def check_phone_template(template: str) -> str:
    if re.search(r"[{}\r\n]", PHONE_FIELD_PATTERN.sub("", template)):
        raise ValueError("a template is one line with the fields {e164}, {digits} or {national}")
    return template


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"


class SmtpSettings(BaseSettings):
    model_config = ENVIRONMENT_CONFIG

    smtp_host: Annotated[str, AfterValidator(reject_placeholder)]
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: Annotated[SecretStr, AfterValidator(reject_placeholder)] | None = None
    smtp_ca_file: FilePath | None = None
    smtp_timeout_seconds: PositiveFloat = 10
    smtp_from_address: Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]
    sms_address_template: Annotated[
        str, Field(pattern=r"^[^@\s]+@[^@\s]+$"), AfterValidator(check_phone_template)
    ]
    sms_subject_template: Annotated[str, AfterValidator(check_phone_template)] = "Houma"

    @model_validator(mode="after")
    def check_related_settings(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if not PHONE_FIELD_PATTERN.search(self.sms_address_template + self.sms_subject_template):
            raise ValueError("SMS_ADDRESS_TEMPLATE or SMS_SUBJECT_TEMPLATE must hold a phone field")
        return self


class ProductionSettings(Settings, SmtpSettings):
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_list)] = [
        IPv4Network("127.0.0.1")
    ]
    log_level: Literal["info", "warning", "error"] = "info"

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        reject_placeholder(secret_key)
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTER_COUNT:
            raise ValueError("the value is not random: generate one with `openssl rand -hex 32`")
        return secret_key
