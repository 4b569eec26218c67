from purser.organisations.replication import ChangeType, Collection
from purser.transfers import documents, schemas, service
from purser.transfers.models import Transfer

TRANSFERS = Collection(
    model=Transfer,
    document_type=schemas.TransferDocument,
    build_visibility_filter=documents.build_transfer_filter,
    closed_at_column=Transfer.closed_at,
    page_size=200,
)

COLLECTIONS = [TRANSFERS]

CHANGE_TYPES = [
    ChangeType("transfer", "create", schemas.TransferCreate, service.request_transfer, TRANSFERS),
    ChangeType(
        "transferDecision", "create", schemas.TransferDecisionCreate, service.decide_transfer, TRANSFERS
    ),
    ChangeType("transferComment", "create", schemas.TransferCommentCreate, service.add_comment, TRANSFERS),
    ChangeType("transferBooking", "create", schemas.TransferBookingCreate, service.book_transfer, TRANSFERS),
    ChangeType(
        "transferCancellation",
        "create",
        schemas.TransferCancellationCreate,
        service.cancel_transfer,
        TRANSFERS,
    ),
]
