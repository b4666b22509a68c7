from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Settings of the API, the worker and the scheduler, read from the environment."""

    model_config = SettingsConfigDict(extra="ignore", hide_input_in_errors=True)

    database_url: str
    database_pool_size: Annotated[int, Field(ge=1)] = 16
    redis_url: str
    redis_prefix: str = "houma"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    uploads_directory: Path
