import subprocess
import sys

from PIL import Image

from app.errors import ApiError, TooLargeError, UnavailableError, UnsupportedMediaError
from app.media import reencoding

MAX_PIXEL_COUNT = 25_000_000
# Decoding takes up to 16 bytes per pixel, so a larger image is decoded in a subprocess.
MAX_IN_PROCESS_PIXEL_COUNT = 2048 * 2048


def reencode_in_subprocess(content: bytes) -> bytes:
    command = [sys.executable, "-P", reencoding.__file__]
    result = subprocess.run(command, input=content, capture_output=True, check=False)
    if result.returncode < 0:
        signal_number = -result.returncode
        raise UnavailableError(f"The image decoder was terminated by signal {signal_number}")
    result.check_returncode()
    return result.stdout


def sanitize_image(content: bytes) -> tuple[bytes, str]:
    """Return the upright image, re-encoded with no metadata, and its content type."""
    too_large_error = TooLargeError(f"The image has more than {MAX_PIXEL_COUNT} pixels")
    try:
        with reencoding.open_image(content) as image:
            pixel_count = image.width * image.height
            content_type = Image.MIME[reencoding.get_output_format(image)]
        if pixel_count > MAX_PIXEL_COUNT:
            raise too_large_error
        if pixel_count > MAX_IN_PROCESS_PIXEL_COUNT:
            return reencode_in_subprocess(content), content_type
        return reencoding.reencode_image(content), content_type
    except ApiError:
        raise
    except Image.DecompressionBombError:
        raise too_large_error from None
    except Exception:
        # Pillow's decoders raise many unrelated exception types for corrupt input.
        raise UnsupportedMediaError("The file is not valid JPEG, PNG, WebP or AAC") from None
