"""An index on the stock ledger that only the reports use."""

from sqlalchemy import Index, bindparam

from purser.stock.models import StockMovement

# The movements that can change an average cost. The values are inlined, because PostgreSQL does not match
# bound parameters against a partial index's predicate in a generic plan.
IS_REVALUATION = StockMovement.kind.in_(
    bindparam("revaluation_kinds", ["receipt", "reversal"], expanding=True, literal_execute=True)
)

Index(
    "ix_stock_movements_revaluation",
    StockMovement.article_id,
    StockMovement.sequence,
    StockMovement.occurred_at,
    postgresql_where=IS_REVALUATION,
)
