from app.models import Profile

PICTURE_LABELS = {
    "whale": "고래",
    "star": "별",
    "tree": "나무",
    "train": "기차",
    "rabbit": "토끼",
    "penguin": "펭귄",
    "dolphin": "돌고래",
    "butterfly": "나비",
    "rocket": "로켓",
    "balloon": "풍선",
    "flower": "꽃",
    "moon": "달",
    "cloud": "구름",
    "rainbow": "무지개",
    "sailboat": "돛단배",
    "kite": "연",
}

COLOR_LABELS = {
    "blue": "파란",
    "yellow": "노란",
    "green": "초록",
    "red": "빨간",
    "purple": "보라",
    "orange": "주황",
    "pink": "분홍",
    "teal": "청록",
}


def list_avatars() -> list[tuple[str, str]]:
    """Return every (picture_id, color) pair, ordered so that neighbours differ in both."""
    colors = list(COLOR_LABELS)
    return [
        (picture_id, colors[(picture_index + color_offset) % len(colors)])
        for color_offset in range(len(colors))
        for picture_index, picture_id in enumerate(PICTURE_LABELS)
    ]


def format_display_label(profile: Profile) -> str:
    label = f"{COLOR_LABELS[profile.color]} {PICTURE_LABELS[profile.picture_id]}"
    return f"{label} 선생님" if profile.role == "teacher" else label
