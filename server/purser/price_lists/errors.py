from purser.core.errors import DomainError


class UnreadablePriceListError(DomainError):
    code = "price_list_unreadable"
    detail_template = "The file is not a readable price list: {reason}"


class PriceListTooLargeError(DomainError):
    code = "price_list_too_large"
    status = 413
    detail_template = "A price list may have at most {maxRowCount} rows and {maxMegabytes} MB."


class MissingColumnError(DomainError):
    code = "price_list_column_missing"
    detail_template = (
        "No column was found for {field}; the headers are {headers}. Pass --column {field}=HEADER."
    )


class AmbiguousColumnError(DomainError):
    code = "price_list_column_ambiguous"
    detail_template = "Several columns could be {field}: {headers}. Pass --column {field}=HEADER."


class AmbiguousNumberError(DomainError):
    code = "price_list_number_ambiguous"
    detail_template = (
        "Row {rowNumber}: {value!r} in column {header!r} could have a decimal or a thousands separator. "
        "Pass --decimal-separator."
    )


class CatalogueChangedError(DomainError):
    code = "catalogue_changed"
    status = 409
    detail_template = (
        "The catalogue changed during each of {attemptCount} import attempts; nothing was imported."
    )
