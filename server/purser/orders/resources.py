from purser.orders import approvals, carts, documents, order_lists, schemas, service
from purser.orders.models import Cart, Order, OrderList
from purser.organisations.replication import ALL_ROLES, ChangeType, Collection

CARTS = Collection(
    model=Cart,
    document_type=schemas.CartDocument,
    roles=("requester",),
    build_visibility_filter=lambda context: Cart.id == context.member.id,
)
ORDER_LISTS = Collection(
    model=OrderList,
    document_type=schemas.OrderListDocument,
    build_visibility_filter=order_lists.build_order_list_filter,
    page_size=200,
)
ORDERS = Collection(
    model=Order,
    document_type=schemas.OrderDocument,
    roles=ALL_ROLES,
    build_visibility_filter=documents.build_order_filter,
    build_document=documents.build_order_document,
    closed_at_column=Order.closed_at,
    page_size=200,
)

COLLECTIONS = [CARTS, ORDER_LISTS, ORDERS]

CHANGE_TYPES = [
    ChangeType("cart", "update", schemas.CartUpdate, carts.update_cart, CARTS),
    ChangeType("orderList", "create", schemas.OrderListEdit, order_lists.create_order_list, ORDER_LISTS),
    ChangeType("orderList", "update", schemas.OrderListEdit, order_lists.update_order_list, ORDER_LISTS),
    ChangeType("orderList", "delete", None, order_lists.delete_order_list),
    ChangeType("order", "create", schemas.OrderCreate, service.submit_order, ORDERS),
    ChangeType("orderDecision", "create", schemas.OrderDecisionCreate, approvals.decide_order, ORDERS),
    ChangeType("orderComment", "create", schemas.OrderCommentCreate, approvals.add_comment, ORDERS),
    ChangeType("orderCancellation", "create", schemas.OrderAction, service.cancel_order, ORDERS),
    ChangeType("orderClosure", "create", schemas.OrderClosureCreate, service.close_order, ORDERS),
    ChangeType("orderResend", "create", schemas.OrderAction, service.resend_order_email, ORDERS),
]
