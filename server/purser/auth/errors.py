from purser.core.errors import DomainError


class InvalidCodeError(DomainError):
    code = "invalid_code"
    status = 400
    detail_template = "The sign-in code is wrong, expired or already used."


class InvalidPasskeyError(DomainError):
    code = "invalid_passkey"
    status = 400
    detail_template = "The passkey's response was not accepted: {reason}"


class UnknownPasskeyError(DomainError):
    code = "unknown_passkey"
    status = 400
    detail_template = "The passkey is not registered, or its user has no active membership."


class TooManyPasskeysError(DomainError):
    code = "too_many_passkeys"
    status = 409
    detail_template = "A user may have at most {maxCount} passkeys."
