from passlib.context import CryptContext
from passlib.hash import bcrypt_sha256

from app.config import Settings


def hash_secret(settings: Settings, secret: str) -> str:
    """Hash a code or password. The SHA-256 variant avoids bcrypt's truncation at 72 bytes."""
    context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)
    return context.hash(secret)


def verify_secret(secret: str, secret_hash: str) -> bool:
    return bcrypt_sha256.verify(secret, secret_hash)
