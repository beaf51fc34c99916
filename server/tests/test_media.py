import errno
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.media import storage
from tests.factories import (
    build_adts,
    build_image,
    build_mp4,
    build_withdrawal,
    encode_image,
)

MAX_FILE_BYTES = 10 * 1024 * 1024


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "private-camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (37.0, 33.0, 0.0)
    return exif


def download_image(device):
    return Image.open(BytesIO(device.download().content))


def test_refuses_an_upload_without_consent(student, list_media_files):
    assert student.upload(build_image()).status_code == 403
    assert list_media_files(student) == []


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        pytest.param(build_image("JPEG"), "image/jpeg", id="jpeg"),
        pytest.param(build_image("PNG"), "image/png", id="png"),
        pytest.param(build_image("WEBP"), "image/webp", id="webp"),
        pytest.param(
            build_image("MPO", save_all=True, append_images=[Image.new("RGB", (4, 2))]),
            "image/jpeg",
            id="multi-frame jpeg",
        ),
        pytest.param(build_mp4(), "audio/mp4", id="m4a"),
        pytest.param(build_adts(), "audio/aac", id="adts"),
    ],
)
def test_identifies_the_type_by_content(consenting_student, teacher, content, expected_type):
    consenting_student.upload(content)

    assert teacher.download().headers["Content-Type"] == expected_type


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="markup"),
        pytest.param(build_image("GIF"), id="gif"),
        pytest.param(build_image("JPEG", (400, 400))[:-800], id="truncated jpeg"),
        pytest.param(build_mp4(codec=b"avc1"), id="video"),
        pytest.param(build_mp4()[:-10], id="truncated m4a"),
        pytest.param(build_adts()[:-1], id="truncated adts"),
    ],
)
def test_refuses_unsupported_content(consenting_student, list_media_files, content):
    assert consenting_student.upload(content).status_code == 415
    assert list_media_files(consenting_student) == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_FILE_BYTES, 204), (MAX_FILE_BYTES + 1, 413), (2 * MAX_FILE_BYTES, 413)],
)
def test_limits_a_file_to_10_megabytes(consenting_student, byte_count, expected_status):
    content = build_image().ljust(byte_count, b"\0")

    assert consenting_student.upload(content).status_code == expected_status


@pytest.mark.parametrize(
    ("size", "expected_status"), [((5000, 5000), 204), ((5001, 5000), 413), ((14000, 14000), 413)]
)
def test_limits_an_image_to_25_megapixels(consenting_student, size, expected_status):
    content = encode_image(Image.new("1", size), "PNG")

    assert consenting_student.upload(content).status_code == expected_status


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_applies_the_exif_orientation(consenting_student, image_format):
    image = Image.new("L", (40, 20), 255)
    image.paste(0, (0, 0, 20, 20))

    consenting_student.upload(encode_image(image, image_format, exif=build_exif()))

    stored_image = download_image(consenting_student).convert("L")
    assert stored_image.size == (20, 40)
    assert stored_image.getpixel((10, 5)) < 50 < stored_image.getpixel((10, 35))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_removes_image_metadata(consenting_student, image_format):
    metadata = {"exif": build_exif(), "xmp": b"private-xmp", "comment": b"private-comment"}

    consenting_student.upload(build_image(image_format, **metadata) + b"private-trailer")

    assert dict(download_image(consenting_student).getexif()) == {}
    assert b"private" not in consenting_student.download().content


def test_scales_a_large_photo_down_with_its_aspect_ratio(consenting_student):
    consenting_student.upload(build_image(size=(4000, 3000)))

    assert download_image(consenting_student).size == (2048, 1536)


def test_refuses_a_large_image_with_truncated_pixels(consenting_student):
    content = build_image("PNG", size=(4000, 3000))

    assert consenting_student.upload(content[: len(content) // 2]).status_code == 415


def test_keeps_transparency(consenting_student):
    consenting_student.upload(encode_image(Image.new("P", (4, 4)), "PNG", transparency=0))

    assert download_image(consenting_student).getpixel((0, 0))[3] == 0


def test_blanks_audio_metadata_without_moving_the_samples(consenting_student):
    content = build_mp4(metadata=b"+37.55+126.99/")

    consenting_student.upload(content)

    expected = content.replace(b"udta+37.55+126.99/", b"free" + bytes(14))
    assert consenting_student.download().content == expected


def test_a_repeated_upload_stores_one_file(consenting_student, list_media_files):
    statuses = [consenting_student.upload(build_image()).status_code for _ in range(2)]

    assert (statuses, len(list_media_files(consenting_student))) == ([204, 204], 1)


def test_a_withdrawal_during_an_upload_leaves_no_file(
    monkeypatch, consenting_student, list_media_files
):
    get_file_path = storage.get_file_path

    def withdraw_and_get_file_path(*arguments):
        consenting_student.push(consentEvents=[build_withdrawal(epoch=0)])
        return get_file_path(*arguments)

    monkeypatch.setattr(storage, "get_file_path", withdraw_and_get_file_path)

    assert consenting_student.upload(build_image()).status_code == 403
    assert list_media_files(consenting_student) == []


def test_a_full_disk_leaves_no_partial_file(monkeypatch, consenting_student, list_media_files):
    def raise_disk_full(file_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(storage.os, "fsync", raise_disk_full)

    assert consenting_student.upload(build_image()).status_code == 503
    assert list_media_files(consenting_student) == []
