"""Re-encodes an image. As a script it reads stdin and writes stdout, and imports only Pillow."""

import sys
from io import BytesIO

from PIL import Image, ImageOps

MAX_STORED_SIZE = (2048, 2048)
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
LOSSY_QUALITY = 88


def open_image(content: bytes) -> Image.Image:
    """Read the header of `content`. No pixel is decoded yet."""
    return Image.open(BytesIO(content), formats=IMAGE_FORMATS)


def get_output_format(image: Image.Image) -> str:
    # Pillow reports a JPEG with extra frames, which many phone cameras write, as MPO.
    return image.format if image.format in IMAGE_FORMATS else "JPEG"


def reencode_image(content: bytes) -> bytes:
    """Return the upright image within MAX_STORED_SIZE, with no metadata."""
    with open_image(content) as image:
        # With reducing_gap=1, a large JPEG is decoded at reduced size.
        image.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        output_image = image.convert("RGBA" if image.has_transparency_data else "RGB")
        output_image.info.clear()
        output = BytesIO()
        output_image.save(output, get_output_format(image), quality=LOSSY_QUALITY)
        return output.getvalue()


if __name__ == "__main__":
    sys.stdout.buffer.write(reencode_image(sys.stdin.buffer.read()))
