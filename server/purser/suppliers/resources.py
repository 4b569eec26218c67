from purser.orders.resources import ORDERS
from purser.organisations.replication import ALL_ROLES, ChangeType, Collection
from purser.suppliers import confirmations, customer_numbers, delivery_notes, schemas
from purser.suppliers.models import CustomerNumberRequest, DeliveryNote

DELIVERY_NOTES = Collection(
    model=DeliveryNote,
    document_type=schemas.DeliveryNoteDocument,
    roles=ALL_ROLES,
    build_visibility_filter=delivery_notes.build_delivery_note_filter,
    closed_at_column=DeliveryNote.closed_at,
)
CUSTOMER_NUMBER_REQUESTS = Collection(
    model=CustomerNumberRequest,
    document_type=schemas.CustomerNumberRequestDocument,
    roles=("requester", "admin", "supplier"),
    build_visibility_filter=customer_numbers.build_request_filter,
    closed_at_column=CustomerNumberRequest.closed_at,
)

COLLECTIONS = [DELIVERY_NOTES, CUSTOMER_NUMBER_REQUESTS]

CHANGE_TYPES = [
    ChangeType(
        "orderConfirmation", "create", schemas.OrderConfirmationCreate, confirmations.confirm_order, ORDERS
    ),
    ChangeType(
        "deliveryNote", "create", schemas.DeliveryNoteCreate, delivery_notes.add_delivery_note, DELIVERY_NOTES
    ),
    ChangeType("deliveryNote", "delete", None, delivery_notes.remove_delivery_note),
    ChangeType(
        "customerNumberRequest",
        "create",
        schemas.CustomerNumberRequestCreate,
        customer_numbers.request_customer_number,
        CUSTOMER_NUMBER_REQUESTS,
    ),
    ChangeType(
        "customerNumberAnswer",
        "create",
        schemas.CustomerNumberAnswerCreate,
        customer_numbers.answer_request,
        CUSTOMER_NUMBER_REQUESTS,
    ),
]
