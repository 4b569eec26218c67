from purser.core.errors import DomainError


class UnreadablePriceListError(DomainError):
    code = "price_list_unreadable"
    detail_template = "The file is not a readable price list: {reason}."


class EmptyPriceListError(DomainError):
    code = "price_list_empty"
    detail_template = "The file has no data rows."


class MalformedRowError(DomainError):
    code = "price_list_row_malformed"
    detail_template = (
        "Row {rowNumber} is not valid CSV ({reason}). Check its quotation marks, or save the file again."
    )


class PriceListTooLargeError(DomainError):
    code = "price_list_too_large"
    status = 413
    detail_template = "A price list may have at most {maxRowCount} rows and {maxMegabytes} MB."


class SheetChoiceError(DomainError):
    code = "price_list_sheet_required"
    detail_template = "The sheets with a price list are {sheetNames}. Pass --sheet with one of them."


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
        "Row {rowNumber}: {value!r} in column {header!r} is {withPoint} with a decimal point and "
        "{withComma} with a decimal comma. Pass --decimal-separator."
    )


class CatalogueChangedError(DomainError):
    code = "catalogue_changed"
    status = 409
    detail_template = (
        "The catalogue changed during each of {attemptCount} import attempts; nothing was imported."
    )


class ImportAlreadyStartedError(DomainError):
    code = "price_list_already_started"
    status = 409
    detail_template = "The import has already been started with other settings; its status is {status}."


class ImportInterruptedError(DomainError):
    code = "price_list_import_interrupted"
    status = 503
    detail_template = "The worker stopped during each of {attemptCount} attempts; nothing was imported."
