"""Simulates a student's past weeks. The same student parameters give the same outcomes."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID

from app.schemas import format_timestamp
from dev.server.learners import SESSION_NOTES, Learner
from dev.server.records import (
    DEFAULT_PLAN,
    Batch,
    build_plan,
    build_record,
    build_settings,
    get_local_time,
)

ITEMS_PER_RUN = 5
RUNS_PER_DAY = 3
LEVEL_WINDOW_SIZE = 10
WEEKDAY_ATTENDANCE = 0.88
WEEKEND_ATTENDANCE = 0.2
# A child does better in the activities that they pick.
FREE_PLAY_BONUS = 0.2
# Tuesday and Thursday.
SESSION_WEEKDAYS = (1, 3)
ITEM_DURATION = timedelta(seconds=25)
RUN_INTERVAL = timedelta(minutes=7)


def compute_next_level(level: int, results: list[bool]) -> int:
    window = results[-LEVEL_WINDOW_SIZE:]
    if len(window) == LEVEL_WINDOW_SIZE and sum(window) / len(window) >= 0.8:
        return min(level + 1, 5)
    if len(window) >= ITEMS_PER_RUN and sum(window) / len(window) < 0.4:
        return max(level - 1, 1)
    return level


class HistorySimulator:
    def __init__(self, learner: Learner, student_id: UUID, teacher_id: UUID) -> None:
        self.learner = learner
        self.student_id = student_id
        self.teacher_id = teacher_id
        self.random = Random(",".join(learner.activity_ids))
        self.settings = build_settings(student_id, learner.settings)
        self.batch: Batch = defaultdict(list, settings=[self.settings])
        self.success_rate = learner.initial_success_rate
        self.levels = dict.fromkeys(learner.activity_ids, 1)
        self.results_since_level_change: dict[str, list[bool]] = defaultdict(list)

    def simulate_weeks(self, week_count: int, today: date) -> Batch:
        day_count = week_count * 7
        for day_index in range(day_count):
            day = today - timedelta(days=day_count - day_index)
            attendance = WEEKDAY_ATTENDANCE if day.weekday() < 5 else WEEKEND_ATTENDANCE
            is_absent = day_index // 7 in self.learner.absent_week_indexes
            if not is_absent and self.random.random() < attendance:
                gain = self.learner.weekly_gain * day_index / 7
                self.success_rate = self.learner.initial_success_rate + gain
                self.simulate_day(day)
        self.simulate_free_play(today)
        return self.batch

    def simulate_free_play(self, today: date) -> None:
        """Add unassigned runs after midnight, so that a chart also has a point on a Monday."""
        learner = self.learner
        planned_ids = {*learner.activity_ids[:RUNS_PER_DAY], *dict(DEFAULT_PLAN)}
        unplanned_ids = [item for item in learner.activity_ids if item not in planned_ids]
        self.success_rate += FREE_PLAY_BONUS
        for index, activity_id in zip(range(RUNS_PER_DAY), cycle(unplanned_ids)):
            started_at = get_local_time(today, 0) + index * RUN_INTERVAL
            self.simulate_run(activity_id, started_at, "solo")

    def add_record(self, type_name: str, record_id: str, updated_at: datetime, **fields) -> None:
        self.batch[type_name].append(build_record(self.student_id, record_id, updated_at, **fields))

    def simulate_day(self, day: date) -> None:
        has_session = day.weekday() in SESSION_WEEKDAYS
        started_at = get_local_time(day, 10 if has_session else 17)
        session_id = self.add_session(day, started_at) if has_session else None
        support_mode = "guide" if has_session else self.random.choice(["solo", "solo", "parent"])
        activity_ids = self.random.sample(self.learner.activity_ids, RUNS_PER_DAY)
        plan = [(activity_id, not has_session) for activity_id in activity_ids]
        for index, assignment in enumerate(build_plan(self.student_id, day, plan)):
            run_started_at = started_at + index * RUN_INTERVAL
            ended_at = self.simulate_run(
                assignment["activityId"],
                run_started_at,
                support_mode,
                assignment["id"],
                session_id,
            )
            stamp = {"status": "done", "stampedAt": format_timestamp(ended_at)}
            self.batch["assignments"].append(assignment | stamp)

    def add_session(self, day: date, started_at: datetime) -> str:
        session_id = f"session:{day}:{self.student_id}"
        ended_at = started_at + timedelta(minutes=self.random.randint(20, 35))
        self.add_record(
            "sessions",
            session_id,
            ended_at,
            teacherId=str(self.teacher_id),
            startedAt=started_at,
            endedAt=ended_at,
            notes=self.random.choice(SESSION_NOTES),
        )
        return session_id

    def update_level(self, activity_id: str, at: datetime) -> int:
        results = self.results_since_level_change[activity_id]
        level = compute_next_level(self.levels[activity_id], results)
        if level != self.levels[activity_id]:
            self.levels[activity_id] = level
            results.clear()
            self.add_record(
                "activityProgress",
                activity_id,
                at,
                activityId=activity_id,
                level=level,
                levelChangedAt=at,
                isPinned=False,
            )
        return level

    def simulate_run(
        self,
        activity_id: str,
        started_at: datetime,
        support_mode: str,
        assignment_id: str | None = None,
        session_id: str | None = None,
    ) -> datetime:
        """Add a run and its trials, and return the time at which it ended."""
        run_id = f"run:{started_at:%Y-%m-%dT%H:%M}:{activity_id}"
        level = self.update_level(activity_id, started_at)
        run_fields = {
            "activityId": activity_id,
            "sessionId": session_id,
            "level": level,
        }
        adult_bonus = 0 if support_mode == "solo" else 0.06
        for item_index in range(ITEMS_PER_RUN):
            at = started_at + (item_index + 1) * ITEM_DURATION
            answer = self.simulate_answer(self.success_rate + adult_bonus - 0.08 * (level - 1))
            self.results_since_level_change[activity_id].append(answer["outcome"] == "independent")
            self.add_record(
                "trials",
                f"{run_id}:{item_index}",
                at,
                runId=run_id,
                itemIndex=item_index,
                at=at,
                supportMode=support_mode,
                **run_fields,
                **answer,
            )
        ended_at = started_at + ITEMS_PER_RUN * ITEM_DURATION
        self.add_record(
            "activityRuns",
            run_id,
            ended_at,
            assignmentId=assignment_id,
            randomSeed=self.random.randrange(2**31),
            startedAt=started_at,
            endedAt=ended_at,
            completedItemCount=ITEMS_PER_RUN,
            speechObservations=[],
            **run_fields,
        )
        return ended_at

    def select_first_index(self, correct_index: int, success_rate: float) -> int | None:
        """Return the first selected position, or None if the child selects nothing."""
        if self.random.random() < self.learner.side_bias:
            return 0
        if self.random.random() < success_rate:
            return correct_index
        if self.random.random() < 0.12:
            return None
        positions = range(self.settings["choiceCount"])
        return self.random.choice([index for index in positions if index != correct_index])

    def simulate_answer(self, success_rate: float) -> dict:
        correct_index = self.random.randrange(self.settings["choiceCount"])
        first_index = self.select_first_index(correct_index, success_rate)
        if first_index == correct_index:
            outcome, prompt_level = "independent", 0
        elif first_index is None:
            outcome, prompt_level = "noResponse", 3
        else:
            outcome, prompt_level = "assisted", self.random.choice([1, 1, 1, 2, 2, 3])
        return {
            "outcome": outcome,
            "isFirstCorrect": outcome == "independent" and self.random.random() < 0.8,
            "promptLevel": prompt_level,
            "latencyMs": self.random.randint(1500, 6000) + 4000 * prompt_level,
            "choiceCount": self.settings["choiceCount"],
            "access": self.settings["access"],
            "errorCount": prompt_level if outcome == "assisted" else 0,
            "correctIndex": correct_index,
            "firstSelectedIndex": first_index,
            "isAudioMissing": False,
        }
