from purser.organisations.replication import ChangeType, Collection
from purser.stock import schemas
from purser.stock.models import StockLevel

STOCK_LEVELS = Collection(
    model=StockLevel,
    document_type=schemas.StockLevelDocument,
    build_visibility_filter=lambda context: context.build_location_filter(StockLevel.location_id),
)

COLLECTIONS = [STOCK_LEVELS]

CHANGE_TYPES: list[ChangeType] = []
