from purser.core.errors import DomainError


class DuplicateInvoiceNumberError(DomainError):
    code = "duplicate_invoice_number"
    status = 409
    detail_template = "Supplier {name!r} already has an invoice with number {number!r}."


class InvoiceSupplierMismatchError(DomainError):
    code = "invoice_supplier_mismatch"
    status = 409
    detail_template = "Order {number} does not belong to the invoice's supplierId."


class NegativeInvoiceError(DomainError):
    code = "negative_invoice"
    detail_template = "The net amount of invoice {number!r} is below 0."


class InvoiceAlreadyDecidedError(DomainError):
    code = "invoice_already_decided"
    status = 409
    detail_template = "Invoice {number!r} was already decided by {name!r}."


class InvoiceWithdrawnError(DomainError):
    code = "invoice_withdrawn"
    status = 409
    detail_template = "Invoice {number!r} was withdrawn by {name!r}."


class NotInvoiceRecorderError(DomainError):
    code = "not_invoice_recorder"
    status = 403
    detail_template = "Only the user with the recorderId of invoice {number!r} may withdraw it."


class UnacceptedDifferenceError(DomainError):
    code = "unaccepted_difference"
    status = 409
    detail_template = "Invoice {number!r} has differences that acceptedDifferences lacks: {kinds}."
