from purser.organisations.replication import ChangeType, Collection
from purser.receipts import documents, schemas, service
from purser.receipts.models import GoodsReceipt

GOODS_RECEIPTS = Collection(
    model=GoodsReceipt,
    document_type=schemas.GoodsReceiptDocument,
    build_visibility_filter=documents.build_receipt_filter,
    closed_at_column=GoodsReceipt.closed_at,
    page_size=200,
)

COLLECTIONS = [GOODS_RECEIPTS]

CHANGE_TYPES = [
    ChangeType("goodsReceipt", "create", schemas.GoodsReceiptCreate, service.receive_goods, GOODS_RECEIPTS),
    ChangeType(
        "receiptReversal", "create", schemas.ReceiptReversalCreate, service.reverse_receipt, GOODS_RECEIPTS
    ),
]
