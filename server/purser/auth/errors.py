from purser.core.errors import DomainError


class InvalidCodeError(DomainError):
    code = "invalid_code"
    status = 400
    detail_template = "The sign-in code is wrong, expired or already used."
