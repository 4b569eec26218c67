from purser.core.errors import DomainError


class ReceiptOutdatedError(DomainError):
    code = "receipt_outdated"
    status = 409
    detail_template = "seenReceivedQty differs from the receivedQty of order {number}, changed by {name!r}."


class DeviationReasonRequiredError(DomainError):
    code = "deviation_reason_required"
    detail_template = "The line {name!r} differs from the order in quantity or price and needs a reason."


class DeviationNoteRequiredError(DomainError):
    code = "deviation_note_required"
    detail_template = "The line {name!r} has a temperature deviation or the reason 'other' and needs a note."


class ReceiptTooOldError(DomainError):
    code = "receipt_too_old"
    detail_template = "A receipt's time can be set back by at most {maxDays} days."


class ReceiptAlreadyReversedError(DomainError):
    code = "receipt_already_reversed"
    status = 409
    detail_template = "Goods receipt {number} was already reversed by {name!r}."
