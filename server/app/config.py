from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. Each field is read from its upper-case variable."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    # Keys the lookup digest of learning codes. Changing it invalidates every issued code.
    code_secret: SecretStr = Field(min_length=32)
    # Must be the same storage for every API process and the worker.
    media_directory: Path
    # Addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are applied.
    trusted_proxies: list[str] = []
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    database_pool_size: int = Field(default=10, ge=1)
