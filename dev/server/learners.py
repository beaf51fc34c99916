"""Parameters of the simulated students, in the order of accounts.json."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class Learner:
    activity_ids: tuple[str, ...]
    # Probability of an independent answer at level 1 on the first day, and its weekly increase.
    initial_success_rate: float
    weekly_gain: float
    # Probability of selecting the first position, whatever the answer.
    side_bias: float = 0
    absent_week_indexes: tuple[int, ...] = ()
    settings: dict = field(default_factory=dict)


LEARNERS = (
    Learner(
        (
            "number-count",
            "auditory-animal",
            "visual-shadow",
            "daily-handwashing",
            "language-noun",
            "aac-situation",
            "speech-minimal-pair",
            "sensory-emotion",
        ),
        initial_success_rate=0.42,
        weekly_gain=0.05,
    ),
    Learner(
        ("visual-color", "language-verb", "number-pattern", "aac-sentence", "daily-sign"),
        initial_success_rate=0.68,
        weekly_gain=0.05,
    ),
    Learner(
        ("visual-same-picture", "language-noun", "auditory-daily-sound", "number-same-quantity"),
        initial_success_rate=0.35,
        weekly_gain=0.01,
        side_bias=0.9,
    ),
    Learner(
        ("aac-find-symbol", "visual-shape", "language-category", "daily-object-use"),
        initial_success_rate=0.45,
        weekly_gain=0.05,
        settings={"access": "switchScan", "choiceCount": 2, "waitSeconds": 15},
    ),
    Learner(
        ("daily-toileting", "number-numeral", "auditory-target-word", "sensory-emotion"),
        initial_success_rate=0.55,
        weekly_gain=0.03,
        absent_week_indexes=(3, 4),
        settings={"imageStyle": "photo"},
    ),
    Learner(
        ("visual-recall", "language-position", "speech-syllable-count", "daily-safety"),
        initial_success_rate=0.7,
        weekly_gain=-0.02,
        settings={"choiceCount": 4, "textScale": 150, "highContrast": True},
    ),
)

SESSION_NOTES = (
    "자리에 앉아 끝까지 참여했어요. 도장을 받고 손뼉을 쳤어요.",
    "처음에는 망설였지만 조금 기다려 주니 스스로 골랐어요.",
    "복도 소리에 집중이 흐트러져서 중간에 한 번 쉬었어요.",
    "질문을 천천히 다시 들려주면 잘 찾아요. 다음에는 도움을 줄여 볼게요.",
    "의사소통판으로 '더 주세요'를 먼저 표현했어요.",
    "피곤해 보여 짧게 진행했어요. 가정에서 같은 활동을 한 번 더 해 보면 좋겠어요.",
    "그림을 끝까지 살펴본 뒤에 고르는 모습이 늘었어요.",
)
