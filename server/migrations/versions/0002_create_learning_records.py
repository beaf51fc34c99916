"""Create the settings, plan and history tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "settings",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("choice_count", sa.Integer(), nullable=False),
        sa.Column("wait_seconds", sa.Integer(), nullable=False),
        sa.Column("image_style", sa.Text(), nullable=False),
        sa.Column("text_scale", sa.Integer(), nullable=False),
        sa.Column("high_contrast", sa.Boolean(), nullable=False),
        sa.Column("access", sa.Text(), nullable=False),
        sa.Column("scan_interval_ms", sa.Integer(), nullable=False),
        sa.Column("dwell_ms", sa.Integer(), nullable=False),
        sa.Column("parent_mode", sa.Boolean(), nullable=False),
        sa.Column("speech_rate", sa.Text(), nullable=False),
        sa.Column("speech_register", sa.Text(), nullable=False),
        sa.Column("quiet_celebration", sa.Boolean(), nullable=False),
        sa.Column("media_consent", sa.Boolean(), nullable=False),
        sa.Column("consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consent_epoch", sa.Integer(), nullable=False),
        sa.Column("consent_withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["profiles.id"], name=op.f("fk_settings_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_settings")),
    )
    op.create_index(
        op.f("ix_settings_student_id_server_changed_at"),
        "settings",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "activities",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column("items_json", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("guide_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_activities_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_activities")),
    )
    op.create_index(
        op.f("ix_activities_student_id_server_changed_at"),
        "activities",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "assignments",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("is_homework", sa.Boolean(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=True),
        sa.Column("plan_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("stamped_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_assignments_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_student_id_server_changed_at"),
        "assignments",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "activity_progress",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column("level_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_pinned", sa.Boolean(), nullable=True),
        sa.Column("teacher_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_activity_progress_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_activity_progress")),
    )
    op.create_index(
        op.f("ix_activity_progress_student_id_server_changed_at"),
        "activity_progress",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "trials",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("run_id", sa.Text(), nullable=True),
        sa.Column("session_id", sa.Text(), nullable=True),
        sa.Column("item_index", sa.Integer(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("is_first_correct", sa.Boolean(), nullable=True),
        sa.Column("prompt_level", sa.Integer(), nullable=True),
        sa.Column("latency_ms", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column("choice_count", sa.Integer(), nullable=True),
        sa.Column("access", sa.Text(), nullable=True),
        sa.Column("support_mode", sa.Text(), nullable=True),
        sa.Column("error_count", sa.Integer(), nullable=True),
        sa.Column("correct_index", sa.Integer(), nullable=True),
        sa.Column("first_selected_index", sa.Integer(), nullable=True),
        sa.Column("is_audio_missing", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["profiles.id"], name=op.f("fk_trials_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_trials")),
    )
    op.create_index(
        op.f("ix_trials_student_id_server_changed_at"),
        "trials",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "activity_runs",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("assignment_id", sa.Text(), nullable=True),
        sa.Column("session_id", sa.Text(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column("random_seed", sa.Integer(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_item_count", sa.Integer(), nullable=True),
        sa.Column("speech_observations", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_activity_runs_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_activity_runs")),
    )
    op.create_index(
        op.f("ix_activity_runs_student_id_server_changed_at"),
        "activity_runs",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "sessions",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["profiles.id"], name=op.f("fk_sessions_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_sessions")),
    )
    op.create_index(
        op.f("ix_sessions_student_id_server_changed_at"),
        "sessions",
        ["student_id", "server_changed_at"],
    )


def downgrade() -> None:
    op.drop_table("sessions")
    op.drop_table("activity_runs")
    op.drop_table("trials")
    op.drop_table("activity_progress")
    op.drop_table("assignments")
    op.drop_table("activities")
    op.drop_table("settings")
