import unicodedata

from pydantic import validate_email
from pydantic_core import PydanticCustomError

from app.auth.hashing import hash_secret, verify_secret
from app.centers.errors import FormError
from app.config import Settings

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MIN_DISTINCT_CHARACTER_COUNT = 4


def parse_email(text: str) -> str:
    """Return the address in lower case, without surrounding spaces or a pasted display name."""
    try:
        _, email = validate_email(unicodedata.normalize("NFKC", text).strip().lower())
    except PydanticCustomError:
        raise FormError("invalidEmail") from None
    if not email.isascii():
        raise FormError("invalidEmail")
    return email


def normalize_password(password: str) -> str:
    """Keyboards differ in how they compose Hangul syllables."""
    return unicodedata.normalize("NFC", password)


def hash_new_password(settings: Settings, password: str) -> str:
    password = normalize_password(password)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise FormError("invalidPasswordLength")
    if password.isdigit() or len(set(password)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise FormError("weakPassword")
    return hash_secret(settings, password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Run bcrypt also when `password_hash` is None, so that timing does not reveal an account."""
    password = normalize_password(password)
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    if password_hash is None:
        hash_secret(settings, password)
        return False
    return verify_secret(password, password_hash)
