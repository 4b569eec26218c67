from purser.invoices import schemas, service
from purser.invoices.models import Invoice
from purser.organisations.replication import ChangeType, Collection

INVOICES = Collection(
    model=Invoice,
    document_type=schemas.InvoiceDocument,
    roles=("approver", "admin", "supplier"),
    build_visibility_filter=service.build_invoice_filter,
    closed_at_column=Invoice.closed_at,
    page_size=100,
)

COLLECTIONS = [INVOICES]

CHANGE_TYPES = [
    ChangeType("invoice", "create", schemas.InvoiceCreate, service.record_invoice, INVOICES),
    ChangeType("invoiceDecision", "create", schemas.InvoiceDecisionCreate, service.decide_invoice, INVOICES),
    ChangeType(
        "invoiceWithdrawal", "create", schemas.InvoiceWithdrawalCreate, service.withdraw_invoice, INVOICES
    ),
]
