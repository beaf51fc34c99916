from app.errors import TooLargeError
from app.media.audio import is_adts, is_mp4, sanitize_mp4, validate_adts
from app.media.images import sanitize_image

MAX_MEDIA_BYTES = 10 * 1024 * 1024


def sanitize_media(content: bytes) -> tuple[bytes, str]:
    """Identify an upload by its content; return it without metadata, and its content type."""
    if len(content) > MAX_MEDIA_BYTES:
        raise TooLargeError(f"The file has {len(content)} bytes; the limit is {MAX_MEDIA_BYTES}")
    if is_mp4(content):
        return sanitize_mp4(content), "audio/mp4"
    if is_adts(content):
        validate_adts(content)
        return content, "audio/aac"
    return sanitize_image(content)
