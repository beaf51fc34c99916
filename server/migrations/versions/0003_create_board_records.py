"""Create the consent, board and schedule tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "consent_events",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_granted", sa.Boolean(), nullable=False),
        sa.Column("consent_epoch", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_consent_events_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_consent_events")),
    )
    op.create_index(
        op.f("ix_consent_events_student_id_server_changed_at"),
        "consent_events",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "sentences",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tile_ids", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_sentences_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_sentences")),
    )
    op.create_index(
        op.f("ix_sentences_student_id_server_changed_at"),
        "sentences",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "scenes",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_ref", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("rotation", sa.Integer(), nullable=True),
        sa.Column("aspect_ratio", sa.Double(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["profiles.id"], name=op.f("fk_scenes_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_scenes")),
    )
    op.create_index(
        op.f("ix_scenes_student_id_server_changed_at"),
        "scenes",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "board_tiles",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("board_kind", sa.Text(), nullable=True),
        sa.Column("word", sa.Text(), nullable=True),
        sa.Column("image_ref", sa.Text(), nullable=True),
        sa.Column("voice_ref", sa.Text(), nullable=True),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("scene_id", sa.Text(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=True),
        sa.Column("category_id", sa.Text(), nullable=True),
        sa.Column("word_class", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_board_tiles_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_board_tiles")),
    )
    op.create_index(
        op.f("ix_board_tiles_student_id_server_changed_at"),
        "board_tiles",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "schedule_items",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("image_ref", sa.Text(), nullable=True),
        sa.Column("spoken_text", sa.Text(), nullable=True),
        sa.Column("parent_id", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_schedule_items_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_schedule_items")),
    )
    op.create_index(
        op.f("ix_schedule_items_student_id_server_changed_at"),
        "schedule_items",
        ["student_id", "server_changed_at"],
    )
    op.create_table(
        "schedule_completions",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("schedule_item_id", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("is_done", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_schedule_completions_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "id", name=op.f("pk_schedule_completions")),
    )
    op.create_index(
        op.f("ix_schedule_completions_student_id_server_changed_at"),
        "schedule_completions",
        ["student_id", "server_changed_at"],
    )


def downgrade() -> None:
    op.drop_table("schedule_completions")
    op.drop_table("schedule_items")
    op.drop_table("board_tiles")
    op.drop_table("scenes")
    op.drop_table("sentences")
    op.drop_table("consent_events")
