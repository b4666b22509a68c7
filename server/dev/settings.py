from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from houma.config import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / "var"
HIGH_RATE_LIMIT = 100_000


class DevSettings(Settings):
    """Defaults that work on a developer's machine without a `.env` file."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env")

    database_url: str = "postgresql:///houma_dev"
    redis_url: str = "redis://localhost:6379"
    redis_prefix: str = "houma-dev"
    secret_key: SecretStr = SecretStr("development-only-key-development-only-key")
    uploads_directory: Path = DATA_DIRECTORY / "uploads"

    code_resend_delay_seconds: int = 0
    codes_per_phone_per_hour: int = HIGH_RATE_LIMIT
    failed_attempts_per_phone_per_day: int = HIGH_RATE_LIMIT
    codes_per_ip_per_hour: int = HIGH_RATE_LIMIT
    verifications_per_ip_per_hour: int = HIGH_RATE_LIMIT
    codes_per_day: int = HIGH_RATE_LIMIT

    dev_host: str = "127.0.0.1"
    dev_port: int = 8000
