// What the simulated users do. Each action returns a thunk, or nothing if there is nothing to act on.
import * as stock from './stockActions';
import { setCartQuantity, submitCart, updateCart } from '../../src/store/cart';
import { createOrderList } from '../../src/store/orderLists';
import * as orders from '../../src/store/orders';
import { selectDocument, selectToday } from '../../src/store/selectors';
import { enqueueChanges } from '../../src/store/sync/queueThunks';

const RECENT_ORDER_COUNT = 30;

function pickOrder({ phone, chance }, isSuitable) {
  return chance.pickItem(
    phone.select(orders.selectOpenOrders).slice(0, RECENT_ORDER_COUNT).filter(isSuitable),
  );
}

function pickArticle({ phone, hotel, chance }) {
  return phone.select(selectDocument, 'articles', chance.pickItem(hotel.articleIds));
}

function submitOrder(context) {
  const { hotel, chance } = context;
  const articles = [pickArticle(context), pickArticle(context)].filter(Boolean);
  if (articles.length === 0) return undefined;
  return async (dispatch) => {
    for (const article of articles)
      await dispatch(setCartQuantity(article, String(chance.pickInteger(1, 8))));
    const locationId = chance.pickItem(hotel.locationIds);
    await dispatch(updateCart((cart) => ({ ...cart, locationId, costCentreId: hotel.costCentreId })));
    await dispatch(submitCart());
  };
}

function cancelOrder(context) {
  const { phone } = context;
  const order = pickOrder(
    context,
    ({ requesterId, sentAt }) => requesterId === phone.member.userId && !sentAt,
  );
  if (!order) return undefined;
  return async (dispatch) => {
    const isWithdrawn = await dispatch(orders.cancelOrder(order.id));
    if (isWithdrawn && phone.confirmedChanges.has(order.id))
      phone.confirmedChanges.get(order.id).isWithdrawn = true;
  };
}

function decideOrder({ phone, chance }) {
  const order = chance.pickItem(phone.select(orders.selectOrdersToDecide));
  return (
    order &&
    (chance.occurs(0.8) ? orders.approveOrders([order.id]) : orders.rejectOrder(order.id, 'Not this week'))
  );
}

function commentOnOrder(context) {
  const order = pickOrder(context, ({ status }) => status === 'pending');
  return order && orders.commentOnOrder(order.id, 'What is this for?');
}

function closeOrder(context) {
  const order = pickOrder(context, ({ sentAt }) => sentAt);
  return order && orders.closeOrder(order.id, 'No longer needed');
}

function saveOrderList(context) {
  const article = pickArticle(context);
  return article && createOrderList('List', [{ articleId: article.id, quantity: '1' }]);
}

function changePrice({ phone, hotel, chance }) {
  const payload = {
    articleId: chance.pickItem(hotel.articleIds),
    unitPrice: String(chance.pickInteger(5, 40)),
    validFrom: phone.select(selectToday),
    validTo: null,
  };
  return enqueueChanges({ entity: 'price', payload });
}

/** An action that is listed twice is twice as likely. */
export const ACTIONS_BY_ROLE = {
  requester: [submitOrder, submitOrder, submitOrder, cancelOrder, saveOrderList, stock.requestTransfer],
  approver: [
    decideOrder,
    decideOrder,
    commentOnOrder,
    closeOrder,
    stock.decideTransfer,
    stock.signSubmittedCount,
  ],
  storekeeper: [
    stock.receiveGoods,
    stock.receiveGoods,
    stock.reverseReceipt,
    stock.writeOffGoods,
    stock.bookTransfer,
    stock.continueCount,
  ],
  admin: [changePrice],
};

const selectRow = (table) => `SELECT FROM ${table} WHERE id = $1`;
const SELECT_TRANSFER_EVENT =
  "SELECT FROM transfers WHERE history @> jsonb_build_array(jsonb_build_object('id', $1::text))";

/** Per entity: a query that has a row once the change whose `docId` is `$1` is applied. */
export const EFFECT_QUERIES = {
  order: selectRow('orders'),
  orderList: selectRow('order_lists'),
  orderDecision: selectRow('order_events'),
  orderCancellation: selectRow('order_events'),
  orderClosure: selectRow('order_events'),
  orderComment: selectRow('order_comments'),
  goodsReceipt: selectRow('goods_receipts'),
  receiptReversal: selectRow('order_events'),
  writeOff: selectRow('write_offs'),
  transfer: selectRow('transfers'),
  transferDecision: SELECT_TRANSFER_EVENT,
  transferBooking: SELECT_TRANSFER_EVENT,
  inventoryCount: selectRow('inventory_counts'),
};
