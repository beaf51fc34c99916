from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr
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
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", pattern=r"^rediss?://", repr=False)
    # Separates deployments that share one Redis database.
    redis_key_prefix: str = "harukong:"
    # The only addresses to which the center sign-in sends a device token.
    auth_redirect_uris: list[str] = ["learnapp://auth"]
    # Origins that may show the center's pages in a frame.
    frame_ancestors: list[str] = []
    # Marks the cookies of the center's pages Secure and sends Strict-Transport-Security.
    https_only: bool = True


class WorkerSettings(Settings):
    # The origin of the links in mail, such as https://harukong.example.
    public_url: str = Field(pattern=r"^https?://[^/?#\s]+/?$")
    mail_from: EmailStr
    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
