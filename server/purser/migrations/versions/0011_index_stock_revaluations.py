"""Index stock revaluations"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_stock_movements_revaluation",
        "stock_movements",
        ["article_id", "sequence", "occurred_at"],
        postgresql_where=sa.text("kind IN ('receipt', 'reversal')"),
    )
