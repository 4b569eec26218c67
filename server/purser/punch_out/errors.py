from purser.core.errors import DomainError


class ShopMissingError(DomainError):
    code = "shop_missing"
    status = 409
    detail_template = "Supplier {name!r} has no ociUrl."


class ShopSessionExpiredError(DomainError):
    code = "shop_session_expired"
    status = 410
    detail_template = "The shop session's token is unknown, expired or already used."


class ShopItemExpiredError(DomainError):
    code = "shop_item_expired"
    status = 409
    detail_template = "The basket of shop item {name!r} ({shopItemId}) has expired."
