from purser.core.errors import DomainError


class InsufficientStockError(DomainError):
    code = "insufficient_stock"
    status = 409
    detail_template = (
        "{required} pieces of {name!r} exceed the {available} in stock, and allowNegativeStock is false."
    )
