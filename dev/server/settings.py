from pathlib import Path

from app.config import Settings

DEFAULT_PREVIEW_URL = "http://localhost:8081"


def create_dev_settings(
    database_url: str, media_directory: Path, preview_url: str = DEFAULT_PREVIEW_URL
) -> Settings:
    return Settings(
        database_url=database_url,
        token_secret="development-token-secret-with-no-value",
        code_secret="development-code-secret-with-no-value",
        media_directory=media_directory,
        bcrypt_rounds=4,
        auth_redirect_uris=["learnapp://auth", f"{preview_url}/signed-in.html"],
        # The preview's web view is an iframe.
        frame_ancestors=[preview_url],
        https_only=False,
    )
