from purser.core.errors import DomainError


class CountAlreadyOpenError(DomainError):
    code = "count_already_open"
    status = 409
    detail_template = "Location {name!r} already has the unclosed count {number}."


class CountReadOnlyError(DomainError):
    code = "count_read_only"
    status = 409
    detail_template = "Count {number} has status {status}, which is read-only."


class CountEmptyError(DomainError):
    code = "count_empty"
    detail_template = "Count {number} has no counted line."


class CountNotSubmittedError(DomainError):
    code = "count_not_submitted"
    status = 409
    detail_template = "Count {number} has status {status}, not submitted."


class CountAlreadySignedError(DomainError):
    code = "count_already_signed"
    status = 409
    detail_template = "Count {number} was already signed by {name}."


class CountChangedError(DomainError):
    code = "count_changed"
    status = 409
    detail_template = "The signed lines differ from the counted lines of count {number}."


class SignatureEmptyError(DomainError):
    code = "signature_empty"
    detail_template = "The image at signaturePng holds no legible signature."
