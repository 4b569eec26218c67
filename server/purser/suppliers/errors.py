from purser.core.errors import DomainError


class DeliveryDateInPastError(DomainError):
    code = "delivery_date_in_past"
    detail_template = "The new deliveryDate {date} of order {number} is in the past."


class DuplicateDeliveryNoteError(DomainError):
    code = "duplicate_delivery_note"
    status = 409
    detail_template = "The order already has a delivery note with number {number!r}."


class CustomerNumberExistsError(DomainError):
    code = "customer_number_exists"
    status = 409
    detail_template = "Supplier {name!r} already has a customerNumber."


class CustomerNumberAlreadyRequestedError(DomainError):
    code = "customer_number_already_requested"
    status = 409
    detail_template = "Supplier {name!r} already has an open customer-number request."


class CustomerNumberAlreadyAnsweredError(DomainError):
    code = "customer_number_already_answered"
    status = 409
    detail_template = "The customer-number request was already answered by {name!r}."
