from pathlib import Path

from app.config import Settings


def create_dev_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        token_secret="development-token-secret-with-no-value",
        code_secret="development-code-secret-with-no-value",
        media_directory=media_directory,
        bcrypt_rounds=4,
    )
