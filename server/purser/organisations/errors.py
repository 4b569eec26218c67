from purser.core.errors import DomainError


class NotAMemberError(DomainError):
    code = "not_a_member"
    status = 403
    detail_template = "The user has no active membership in the organisation of X-Organisation-Id."


class LocationForbiddenError(DomainError):
    code = "location_forbidden"
    status = 403
    detail_template = "The membership's locationIds do not include location {name!r}."


class RecordInactiveError(DomainError):
    code = "record_inactive"
    status = 409
    detail_template = "The {entity} {name!r} is inactive."


class DuplicateValueError(DomainError):
    code = "duplicate_value"
    status = 409
    detail_template = "Another {entity} already has {field} {value!r}."


class LastActiveRecordError(DomainError):
    code = "last_active_record"
    status = 409
    detail_template = (
        "The organisation must keep one active location and cost centre, and {name!r} is the last."
    )


class LastAdminError(DomainError):
    code = "last_admin"
    status = 409
    detail_template = "The organisation must keep one active membership with the admin role."
