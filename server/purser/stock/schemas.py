from datetime import datetime
from uuid import UUID

from purser.core.schemas import ApiModel, DecimalString


class StockLevelDocument(ApiModel):
    """Quantities are in pieces, and `averageCost` is per piece."""

    id: UUID
    article_id: UUID
    location_id: UUID
    quantity: DecimalString
    min_quantity: DecimalString | None
    par_quantity: DecimalString | None
    average_cost: DecimalString | None
    counted_at: datetime | None
    updated_at: datetime
