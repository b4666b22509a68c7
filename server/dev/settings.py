from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from houma.config import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / "var"


class DevSettings(Settings):
    """Defaults that work on a developer's machine without a `.env` file."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env")

    database_url: str = "postgresql:///houma_dev"
    redis_url: str = "redis://localhost:6379"
    redis_prefix: str = "houma-dev"
    secret_key: SecretStr = SecretStr("development-only-key-development-only-key")
    uploads_directory: Path = DATA_DIRECTORY / "uploads"

    dev_host: str = "127.0.0.1"
    dev_port: int = 8000
