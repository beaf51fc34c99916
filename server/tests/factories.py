"""Builds wire-format records. The test client adds `studentId` where a record has none."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from app.schemas import format_timestamp

BASE_TIME = datetime(2024, 3, 4, 9, tzinfo=UTC)
BASE_TIMESTAMP = format_timestamp(BASE_TIME)
MEDIA_ID = "6f1c1f0e-8a52-4c0b-9d57-3b1f6a2e7c11"
MEDIA_REF = f"media:{MEDIA_ID}"
OTHER_MEDIA_ID = "0b7e3f52-1c44-4d8e-a0f9-52d6c7e8b913"

FIELDS_BY_TYPE = {
    "consentEvents": {"isGranted": True, "consentEpoch": 0, "at": BASE_TIMESTAMP},
    "settings": {
        "id": "settings",
        "choiceCount": 4,
        "waitSeconds": 12,
        "imageStyle": "photo",
        "textScale": 150,
        "highContrast": True,
        "access": "dwell",
        "scanIntervalMs": 1500,
        "dwellMs": 800,
        "parentMode": True,
        "speechRate": "slow",
        "register": "casual",
        "quietCelebration": True,
    },
    "activities": {
        "area": "language",
        "title": "과일 찾기",
        "level": 1,
        "itemsJson": {"kind": "listen", "lexemeIds": ["apple", "banana"]},
        "guideText": "천천히 들려주세요.",
    },
    "assignments": {
        "activityId": "number-count",
        "date": "2024-03-04",
        "isHomework": False,
        "order": 0,
        "planUpdatedAt": BASE_TIMESTAMP,
        "status": "pending",
        "stampedAt": None,
    },
    "activityProgress": {
        "id": "number-count",
        "activityId": "number-count",
        "level": 2,
        "levelChangedAt": BASE_TIMESTAMP,
        "isPinned": False,
        "teacherEditedAt": None,
    },
    "sentences": {
        "tileIds": ["apple", "give"],
        "text": "사과 주세요.",
        "createdAt": BASE_TIMESTAMP,
    },
    "scenes": {
        "photoRef": MEDIA_REF,
        "title": "우리 집 부엌",
        "rotation": 90,
        "aspectRatio": 4 / 3,
        "order": 0,
    },
    "boardTiles": {
        "boardKind": "word",
        "word": "할머니",
        "imageRef": "picture:grandmother",
        "voiceRef": None,
        "x": None,
        "y": None,
        "sceneId": None,
        "order": 3,
        "isHidden": False,
        "categoryId": "people",
        "wordClass": "person",
    },
    "scheduleItems": {
        "kind": "schedule",
        "order": 1,
        "label": "아침 먹기",
        "imageRef": "picture:rice",
        "spokenText": "아침을 먹어요.",
        "parentId": None,
        "date": None,
        "isHidden": False,
    },
    "scheduleCompletions": {"scheduleItemId": "breakfast", "date": "2024-03-04", "isDone": True},
    "trials": {
        "activityId": "number-count",
        "runId": "run-1",
        "sessionId": None,
        "itemIndex": 0,
        "outcome": "independent",
        "isFirstCorrect": True,
        "promptLevel": 0,
        "latencyMs": 1800,
        "at": BASE_TIMESTAMP,
        "level": 1,
        "choiceCount": 3,
        "access": "touch",
        "supportMode": "solo",
        "errorCount": 0,
        "correctIndex": 1,
        "firstSelectedIndex": 1,
        "isAudioMissing": False,
    },
    "activityRuns": {
        "activityId": "speech-vowel",
        "assignmentId": None,
        "sessionId": None,
        "level": 1,
        "randomSeed": 2**31 - 1,
        "startedAt": BASE_TIMESTAMP,
        "endedAt": None,
        "completedItemCount": 2,
        "speechObservations": [{"itemIndex": 0, "observation": "vocalized"}],
    },
    "sessions": {"startedAt": BASE_TIMESTAMP, "endedAt": None, "notes": "끝까지 참여했어요."},
}


def format_minute(minute: int) -> str:
    """Return the timestamp `minute` minutes after BASE_TIME."""
    return format_timestamp(BASE_TIME + timedelta(minutes=minute))


def build_record(type_name: str, minute: int = 0, **overrides) -> dict:
    version = {"id": str(uuid4()), "updatedAt": format_minute(minute), "deletedAt": None}
    return version | FIELDS_BY_TYPE[type_name] | overrides


def build_tombstone(record_id: str, minute: int = 0, **overrides) -> dict:
    timestamp = format_minute(minute)
    return {"id": record_id, "updatedAt": timestamp, "deletedAt": timestamp, **overrides}


def build_grant(epoch: int, minute: int = 0) -> dict:
    return build_record("consentEvents", minute, consentEpoch=epoch, at=format_minute(minute))


def build_withdrawal(epoch: int, minute: int = 0) -> dict:
    return build_grant(epoch, minute) | {"isGranted": False}


def build_hotspot(scene_id: str, minute: int = 0) -> dict:
    return build_record("boardTiles", minute, boardKind="scene", sceneId=scene_id, x=0.5, y=0.25)


def encode_image(image: Image.Image, image_format: str, **options) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(image_format: str = "JPEG", size: tuple[int, int] = (40, 20), **options) -> bytes:
    return encode_image(Image.new("RGB", size, "white"), image_format, **options)


def build_box(box_type: bytes, payload: bytes = b"") -> bytes:
    return (len(payload) + 8).to_bytes(4) + box_type + payload


def build_mp4(codec: bytes = b"mp4a", metadata: bytes = b"") -> bytes:
    track = build_box(b"stsd", bytes(4) + (1).to_bytes(4) + build_box(codec, bytes(28)))
    for box_type in (b"stbl", b"minf", b"mdia", b"trak"):
        track = build_box(box_type, track)
    movie = build_box(b"moov", track + (build_box(b"udta", metadata) if metadata else b""))
    return build_box(b"ftyp", b"M4A " + bytes(4)) + build_box(b"mdat", bytes(64)) + movie


def build_adts(frame_count: int = 3) -> bytes:
    """Return frames of 16 bytes each."""
    return (bytes.fromhex("fff15080021ffc") + bytes(9)) * frame_count
