"""Add punch-out"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "shop_logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password", sa.Text(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("charset", sa.Text(), nullable=False),
        sa.Column("username_parameter", sa.Text(), nullable=False),
        sa.Column("password_parameter", sa.Text(), nullable=False),
        sa.Column("hook_parameter", sa.Text(), nullable=False),
        sa.Column("extra_parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shop_logins_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_logins")),
    )
    op.create_table(
        "shop_baskets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rejected_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("excess_line_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_shop_baskets_membership_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shop_baskets_org_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["suppliers.id"], name=op.f("fk_shop_baskets_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_baskets")),
    )
    op.create_index("ix_shop_baskets_sync", "shop_baskets", ["org_id", "sync_version", "id"], unique=False)
    op.create_table(
        "shop_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_shop_sessions_membership_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shop_sessions_org_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["suppliers.id"], name=op.f("fk_shop_sessions_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_shop_sessions_token_hash")),
    )
    op.create_table(
        "shop_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("basket_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("pack_size", sa.Numeric(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["basket_id"], ["shop_baskets.id"], name=op.f("fk_shop_items_basket_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_items")),
    )
    op.create_index(op.f("ix_shop_items_basket_id"), "shop_items", ["basket_id"], unique=False)
    op.add_column("order_lines", sa.Column("shop_item_id", sa.Uuid(), nullable=True))
    op.add_column("order_lines", sa.Column("description", sa.Text(), server_default="", nullable=False))
    op.add_column("order_lines", sa.Column("invoiced_qty", sa.Numeric(), server_default="0", nullable=False))
    op.drop_constraint("fk_order_lines_order_id", "order_lines", type_="foreignkey")
    op.create_foreign_key(
        "fk_order_lines_order_id",
        "order_lines",
        "orders",
        ["order_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_order_lines_shop_item_id"), "order_lines", "shop_items", ["shop_item_id"], ["id"]
    )
