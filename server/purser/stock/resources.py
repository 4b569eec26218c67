from purser.organisations.replication import ChangeType, Collection
from purser.stock import schemas, service
from purser.stock.models import StockLevel, WriteOff

STOCK_LEVELS = Collection(
    model=StockLevel,
    document_type=schemas.StockLevelDocument,
    build_visibility_filter=lambda context: context.build_location_filter(StockLevel.location_id),
)
WRITE_OFFS = Collection(
    model=WriteOff,
    document_type=schemas.WriteOffDocument,
    build_visibility_filter=lambda context: context.build_location_filter(WriteOff.location_id),
    closed_at_column=WriteOff.closed_at,
    page_size=200,
)

COLLECTIONS = [STOCK_LEVELS, WRITE_OFFS]

CHANGE_TYPES = [
    ChangeType(
        "stockThreshold", "create", schemas.StockThresholdCreate, service.set_thresholds, STOCK_LEVELS
    ),
    ChangeType("writeOff", "create", schemas.WriteOffCreate, service.write_off_stock, WRITE_OFFS),
]
