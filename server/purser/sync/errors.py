from purser.core.errors import DomainError


class UnsupportedSchemaVersionError(DomainError):
    code = "unsupported_schema_version"
    status = 426
    detail_template = (
        "schemaVersion {schemaVersion} is not supported; the server supports {supportedVersion}."
    )


class UnsupportedChangeError(DomainError):
    code = "unsupported_change"
    detail_template = "There is no change with entity {entity!r} and op {op!r}."
