from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from app.errors import TooLargeError, UnsupportedMediaError

MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2048, 2048)
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
LOSSY_QUALITY = 88


def reencode_image(image: Image.Image) -> tuple[bytes, str]:
    # Pillow reports a JPEG with extra frames, which many phone cameras write, as MPO.
    image_format = image.format if image.format in IMAGE_FORMATS else "JPEG"
    # With reducing_gap=1, a large JPEG is decoded at reduced size, which bounds memory.
    image.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    output_image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    output_image.info.clear()
    output = BytesIO()
    output_image.save(output, image_format, quality=LOSSY_QUALITY)
    return output.getvalue(), Image.MIME[image_format]


def sanitize_image(file: BinaryIO) -> tuple[bytes, str]:
    """Return the upright image, re-encoded with no metadata, and its content type."""
    too_large_error = TooLargeError(f"The image has more than {MAX_PIXEL_COUNT} pixels")
    try:
        with Image.open(file, formats=IMAGE_FORMATS) as image:
            if image.width * image.height <= MAX_PIXEL_COUNT:
                return reencode_image(image)
    except Image.DecompressionBombError:
        raise too_large_error from None
    except Exception:
        # Pillow's decoders raise many unrelated exception types for corrupt input.
        raise UnsupportedMediaError("The file is not valid JPEG, PNG, WebP or AAC") from None
    raise too_large_error
