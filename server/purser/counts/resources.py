from purser.counts import documents, schemas, service, sign_off
from purser.counts.models import CountTally, InventoryCount
from purser.organisations.replication import ChangeType, Collection

COUNTS = Collection(
    model=InventoryCount,
    document_type=schemas.InventoryCountDocument,
    roles=documents.READER_ROLES,
    build_visibility_filter=documents.build_count_filter,
    query_documents=documents.query_count_documents,
    closed_at_column=InventoryCount.closed_at,
    page_size=20,
)
TALLIES = Collection(
    model=CountTally,
    document_type=schemas.CountTallyDocument,
    roles=documents.READER_ROLES,
    build_visibility_filter=documents.build_tally_filter,
)

COLLECTIONS = [COUNTS, TALLIES]

CHANGE_TYPES = [
    ChangeType("inventoryCount", "create", schemas.InventoryCountCreate, service.start_count, COUNTS),
    ChangeType("countEntry", "create", schemas.CountEntryCreate, service.record_entry, TALLIES),
    ChangeType("countSubmission", "create", schemas.CountAction, service.submit_count, COUNTS),
    ChangeType("countCancellation", "create", schemas.CountAction, service.cancel_count, COUNTS),
    ChangeType("countSignature", "create", schemas.CountSignatureCreate, sign_off.sign_count, COUNTS),
    ChangeType("recount", "create", schemas.RecountCreate, sign_off.request_recount, COUNTS),
]
