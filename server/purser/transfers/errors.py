from purser.core.errors import DomainError


class TransferAlreadyDecidedError(DomainError):
    code = "transfer_already_decided"
    status = 409
    detail_template = "Transfer {number} was already decided by {name!r}."


class TransferNotApprovedError(DomainError):
    code = "transfer_not_approved"
    status = 409
    detail_template = "Transfer {number} has status 'requested'; booking requires 'approved'."


class TransferClosedError(DomainError):
    code = "transfer_closed"
    status = 409
    detail_template = "Transfer {number} was rejected or cancelled by {name!r}."


class TransferAlreadyBookedError(DomainError):
    code = "transfer_already_booked"
    status = 409
    detail_template = "Transfer {number} was already booked by {name!r}."


class NotTransferRequesterError(DomainError):
    code = "not_transfer_requester"
    status = 403
    detail_template = "The member is not the requester of transfer {number}."
