"""Structural checks of AAC audio, in an MP4 container (M4A) or as an ADTS stream."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from app.errors import UnsupportedMediaError

ADTS_HEADER_SIZE = 7
BOX_HEADER_SIZE = 8
EXTENDED_BOX_HEADER_SIZE = 16
MAX_BOX_COUNT = 1000
MAX_BOX_DEPTH = 8
CONTAINER_BOX_TYPES = {b"moov", b"trak", b"mdia", b"minf", b"stbl"}
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid"}
# The first sample entry's type follows the version, flags, entry count and entry size.
SAMPLE_ENTRY_TYPE_OFFSET = 12


@dataclass(frozen=True)
class Box:
    type: bytes
    start: int
    payload_start: int
    end: int


def is_mp4(content: bytes) -> bool:
    return content[4:8] == b"ftyp"


def is_adts(content: bytes) -> bool:
    return len(content) >= ADTS_HEADER_SIZE and content[0] == 0xFF and content[1] & 0xF6 == 0xF0


def iterate_boxes(content: bytes, start: int, end: int, depth: int = 0) -> Iterator[Box]:
    """Yield the boxes in content[start:end], depth first."""
    while start < end:
        size = int.from_bytes(content[start : start + 4])
        payload_start = start + BOX_HEADER_SIZE
        if size == 1:
            payload_start = start + EXTENDED_BOX_HEADER_SIZE
            size = int.from_bytes(content[start + BOX_HEADER_SIZE : payload_start])
        box_type = content[start + 4 : start + BOX_HEADER_SIZE]
        # A size of 0 means that the box extends to the end of its parent.
        box = Box(box_type, start, payload_start, start + size if size else end)
        if not payload_start <= box.end <= end or depth > MAX_BOX_DEPTH:
            raise UnsupportedMediaError("The MP4 container is truncated or corrupt")
        yield box
        if box.type in CONTAINER_BOX_TYPES:
            yield from iterate_boxes(content, payload_start, box.end, depth + 1)
        start = box.end


def sanitize_mp4(content: bytes) -> bytes:
    """Require AAC tracks only, and blank metadata boxes in place so that offsets stay valid."""
    boxes = list(islice(iterate_boxes(content, 0, len(content)), MAX_BOX_COUNT + 1))
    codec_offsets = [
        box.payload_start + SAMPLE_ENTRY_TYPE_OFFSET for box in boxes if box.type == b"stsd"
    ]
    codecs = {content[offset : offset + 4] for offset in codec_offsets}
    has_samples = any(box.type == b"mdat" for box in boxes)
    if codecs != {b"mp4a"} or not has_samples or len(boxes) > MAX_BOX_COUNT:
        raise UnsupportedMediaError("The MP4 container must hold AAC audio and nothing else")
    output = bytearray(content)
    for box in boxes:
        if box.type in METADATA_BOX_TYPES:
            output[box.start + 4 : box.start + BOX_HEADER_SIZE] = b"free"
            output[box.payload_start : box.end] = bytes(box.end - box.payload_start)
    return bytes(output)


def validate_adts(content: bytes) -> None:
    offset = 0
    while offset < len(content):
        header = content[offset : offset + ADTS_HEADER_SIZE]
        # The frame length is the 13 bits that start at bit 30 of the header.
        frame_size = int.from_bytes(header[3:6]) >> 5 & 0x1FFF
        if not is_adts(header) or not ADTS_HEADER_SIZE < frame_size <= len(content) - offset:
            raise UnsupportedMediaError("The ADTS stream is truncated or corrupt")
        offset += frame_size
