from purser.organisations.replication import ChangeType, Collection
from purser.punch_out.models import ShopBasket
from purser.punch_out.schemas import ShopBasketDocument

SHOP_BASKETS = Collection(
    model=ShopBasket,
    document_type=ShopBasketDocument,
    roles=("requester", "admin"),
    build_visibility_filter=lambda context: ShopBasket.membership_id == context.member.id,
    closed_at_column=ShopBasket.returned_at,
    page_size=20,
)

COLLECTIONS = [SHOP_BASKETS]

# Logins and sessions bypass the change queue, which would store credentials on the phone.
CHANGE_TYPES: list[ChangeType] = []
