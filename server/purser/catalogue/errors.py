from purser.core.errors import DomainError


class BarcodeInUseError(DomainError):
    code = "barcode_in_use"
    status = 409
    detail_template = "Barcode {barcode!r} is already assigned to article {name!r} ({articleId})."


class UnknownUnitError(DomainError):
    code = "unknown_unit"
    detail_template = "The unit {unit!r} is neither built in nor a unit of the organisation."
