"""Add inventory counts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "inventory_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("location_name", sa.Text(), nullable=False),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("hides_expected", sa.Boolean(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("recount_reason", sa.Text(), nullable=True),
        sa.Column("created_by_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("counter_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("counter_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column("submitted_by_name", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signature_png", sa.Text(), nullable=True),
        sa.Column("signed_lines_hash", sa.Text(), nullable=True),
        sa.Column("signed_by", sa.Uuid(), nullable=True),
        sa.Column("signed_by_name", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_inventory_counts_location_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_inventory_counts_org_id")),
        sa.ForeignKeyConstraint(["signed_by"], ["users.id"], name=op.f("fk_inventory_counts_signed_by")),
        sa.ForeignKeyConstraint(
            ["submitted_by"], ["users.id"], name=op.f("fk_inventory_counts_submitted_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_counts")),
    )
    op.create_index(
        "ix_inventory_counts_sync", "inventory_counts", ["org_id", "sync_version", "id"], unique=False
    )
    op.create_index(
        "uq_inventory_counts_unclosed",
        "inventory_counts",
        ["location_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "count_lines",
        sa.Column("count_id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("expected", sa.Numeric(), nullable=False),
        sa.Column("counted", sa.Numeric(), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unit_cost", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["article_id"], ["articles.id"], name=op.f("fk_count_lines_article_id")),
        sa.ForeignKeyConstraint(["count_id"], ["inventory_counts.id"], name=op.f("fk_count_lines_count_id")),
        sa.PrimaryKeyConstraint("count_id", "article_id", name=op.f("pk_count_lines")),
    )
    op.create_table(
        "count_tallies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("subtotals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("counted", sa.Numeric(), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expected", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(["article_id"], ["articles.id"], name=op.f("fk_count_tallies_article_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_count_tallies_location_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_count_tallies_org_id")),
        sa.ForeignKeyConstraint(
            ["series_id"], ["inventory_counts.id"], name=op.f("fk_count_tallies_series_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_count_tallies")),
    )
    op.create_index(op.f("ix_count_tallies_series_id"), "count_tallies", ["series_id"], unique=False)
    op.create_index("ix_count_tallies_sync", "count_tallies", ["org_id", "sync_version", "id"], unique=False)
