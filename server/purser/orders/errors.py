from purser.core.errors import DomainError


class ArticleInactiveError(DomainError):
    code = "article_inactive"
    status = 409
    detail_template = "Article {name!r} ({articleId}) is inactive."


class ArticleUnpricedError(DomainError):
    code = "article_unpriced"
    status = 409
    detail_template = "Article {name!r} ({articleId}) has no price that is valid today."


class ArticleSupplierMismatchError(DomainError):
    code = "article_supplier_mismatch"
    status = 409
    detail_template = "Article {name!r} ({articleId}) does not belong to the order's supplier."


class CartLineAlreadyOrderedError(DomainError):
    code = "cart_line_already_ordered"
    status = 409
    detail_template = "Cart line {lineId} is already part of an order."


class OrderAlreadyDecidedError(DomainError):
    code = "order_already_decided"
    status = 409
    detail_template = "Order {number} was already decided by {name!r}: {decision}."


class OrderCancelledError(DomainError):
    code = "order_cancelled"
    status = 409
    detail_template = "Order {number} was cancelled."


class OrderAlreadySentError(DomainError):
    code = "order_already_sent"
    status = 409
    detail_template = "Order {number} was already sent to the supplier."


class OrderNotSentError(DomainError):
    code = "order_not_sent"
    status = 409
    detail_template = "Order {number} has not been sent to the supplier."


class OrderNotOpenError(DomainError):
    code = "order_not_open"
    status = 409
    detail_template = "Order {number} is not sent or is already closed."


class NotRequesterError(DomainError):
    code = "not_requester"
    status = 403
    detail_template = "Only the requester of order {number} may do this."


class OwnRequestError(DomainError):
    code = "own_request"
    status = 403
    detail_template = "The requester of {number} cannot decide it."


class DecisionLimitExceededError(DomainError):
    code = "decision_limit_exceeded"
    status = 403
    detail_template = "The total of {number} exceeds the membership's decisionLimit."


class ReasonRequiredError(DomainError):
    code = "reason_required"
    detail_template = "A rejection needs a reason of at least {minLength} characters."


class SupplierEmailMissingError(DomainError):
    code = "supplier_email_missing"
    status = 409
    detail_template = "Supplier {name!r} has no e-mail address."


class NotListOwnerError(DomainError):
    code = "not_list_owner"
    status = 403
    detail_template = "Only its owner or an admin may change order list {name!r}."
