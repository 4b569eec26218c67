import { buildUploadChange, discardChange, enqueueChanges, keepFile, retryChange } from './queueThunks';
import { APPROVER, REQUESTER, startSignedInPhone } from '../../../test/testPhone';
import { reopenRefusedOrder, selectCart, setCartQuantity, submitCart } from '../cart';
import { cancelOrder, commentOnOrder, selectOrders } from '../orders';
import { selectChanges, selectPendingCount, selectRefusedChanges, selectSyncFailure } from '../selectors';
import { selectSession } from '../session/sessionSlice';
import { signOut } from '../session/sessionThunks';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

const addToCart = (name, quantity = '1') =>
  phone.dispatch(setCartQuantity(phone.findDocument('articles', name), quantity));
const listStatuses = () => phone.select(selectOrders).map((order) => order.status);
const countServerOrders = () => phone.backend.listDocuments('orders').length;

async function submitOrder() {
  await addToCart('Butter block');
  const [orderId] = await phone.dispatch(submitCart());
  await phone.sync();
  return orderId;
}

async function submitRefusedOrder() {
  phone.backend.switches.refusalCode = 'article_inactive';
  await submitOrder();
  phone.backend.switches.refusalCode = null;
  return phone.select(selectRefusedChanges).find((change) => change.entity === 'order');
}

describe('offline', () => {
  beforeEach(() => phone.goOffline());

  it('shows a submitted order as a draft and counts one change', async () => {
    await submitOrder();

    expect([listStatuses(), phone.select(selectPendingCount)]).toEqual([['draft'], 1]);
  });

  it('sends the order when the connection returns', async () => {
    await submitOrder();

    await phone.goOnline();

    expect([listStatuses(), phone.select(selectChanges)]).toEqual([['sent'], []]);
  });

  it('keeps the queue across a restart', async () => {
    await submitOrder();

    phone = await phone.restart();

    expect(listStatuses()).toEqual(['draft']);
  });

  it('coalesces cart edits into one change that is not counted', async () => {
    await Promise.all([addToCart('Butter block'), addToCart('Whole milk'), addToCart('Whole milk', '3')]);

    expect(phone.select(selectCart).lines.map((line) => line.quantity)).toEqual(['1', '3']);
    expect([phone.select(selectChanges).length, phone.select(selectPendingCount)]).toEqual([1, 0]);
  });

  it('submits a cart once when it is submitted twice', async () => {
    await addToCart('Butter block');

    await Promise.all([phone.dispatch(submitCart()), phone.dispatch(submitCart())]);

    expect(listStatuses()).toEqual(['draft']);
  });

  it('withdraws a cancelled order without telling the server', async () => {
    await phone.dispatch(cancelOrder(await submitOrder()));

    await phone.goOnline();

    expect(countServerOrders()).toBe(0);
  });

  it('hides the queue from another user of the phone', async () => {
    await submitOrder();
    await phone.dispatch(signOut());
    phone.backend.switches.isOffline = false;

    await phone.signIn(APPROVER);

    expect([listStatuses(), countServerOrders()]).toEqual([[], 0]);
  });

  it('sends the queue when its user signs in again', async () => {
    await submitOrder();
    await phone.dispatch(signOut());
    phone.backend.switches.isOffline = false;

    await phone.signIn(REQUESTER);

    expect(countServerOrders()).toBe(1);
  });
});

describe('after a lost response', () => {
  beforeEach(() => {
    phone.backend.switches.losesResponses = true;
  });

  it('ends with one order and nothing pending', async () => {
    await submitOrder();
    phone.backend.switches.losesResponses = false;

    await phone.sync();

    expect([countServerOrders(), phone.select(selectPendingCount)]).toEqual([1, 0]);
  });

  it('asks the server to cancel instead of dropping the order', async () => {
    const isWithdrawn = await phone.dispatch(cancelOrder(await submitOrder()));

    expect([isWithdrawn, phone.select(selectChanges).at(-1).entity]).toEqual([false, 'orderCancellation']);
  });
});

describe('a refused order', () => {
  it('stays in the queue with its reason, and is not shown as an order', async () => {
    const refusal = await submitRefusedOrder();

    expect([refusal.error.code, listStatuses()]).toEqual(['article_inactive', []]);
  });

  it('is applied when it is retried', async () => {
    await phone.dispatch(retryChange((await submitRefusedOrder()).id));
    await phone.sync();

    expect(listStatuses()).toEqual(['sent']);
  });

  it('goes back to the cart when it is reopened', async () => {
    await phone.dispatch(reopenRefusedOrder(await submitRefusedOrder()));

    expect([phone.select(selectCart).lines.length, phone.select(selectRefusedChanges)]).toEqual([1, []]);
  });

  it('is gone after a restart once it is discarded', async () => {
    const refusal = await submitRefusedOrder();
    await phone.dispatch(discardChange(refusal.id));

    phone = await phone.restart();

    expect(phone.select(selectChanges).map((change) => change.id)).not.toContain(refusal.id);
  });

  it('holds up a change that depends on it', async () => {
    await phone.dispatch(commentOnOrder((await submitRefusedOrder()).docId, 'Urgent'));
    await phone.sync();

    expect(phone.select(selectChanges).at(-1)).toMatchObject({ entity: 'orderComment', state: 'queued' });
  });

  it('does not hold up another order', async () => {
    await submitRefusedOrder();

    await submitOrder();

    expect(countServerOrders()).toBe(1);
  });
});

it('keeps the cart when the write of its order fails', async () => {
  await addToCart('Butter block');
  phone.services.storage.shouldFail = (method) => method === 'multiSet';

  await expect(phone.dispatch(submitCart())).rejects.toMatchObject({ code: 'storage_failed' });

  expect([phone.select(selectCart).lines.length, listStatuses()]).toEqual([1, []]);
});

it('keeps the queue after a 401', async () => {
  phone.backend.emailsByToken.clear();

  await submitOrder();

  expect([phone.select(selectSession).isExpired, phone.select(selectPendingCount)]).toEqual([true, 1]);
});

it('refreshes an expired access token without asking the user', async () => {
  const { accessToken } = JSON.parse(phone.services.secureStorage.entries.get('tokens'));
  phone.backend.emailsByToken.delete(accessToken);

  await submitOrder();

  expect([countServerOrders(), phone.select(selectSyncFailure)]).toEqual([1, null]);
});

it('recovers the queue after a start at which it could not be read', async () => {
  await phone.goOffline();
  await submitOrder();
  phone.services.storage.shouldFail = (method, keys) => method === 'multiGet' && keys[0].includes('/queue/');
  phone = await phone.restart();
  phone.services.storage.shouldFail = () => false;

  phone = await phone.restart();

  expect(listStatuses()).toEqual(['draft']);
});

it('holds up only the change that refers to a file that is not uploaded', async () => {
  const url = await phone.dispatch(keepFile('memory://photo'));
  await phone.dispatch(
    enqueueChanges(buildUploadChange(url), {
      entity: 'orderList',
      payload: { name: url, shared: false, lines: [] },
    }),
  );

  await submitOrder();

  expect([phone.backend.listDocuments('orderLists').length, countServerOrders()]).toEqual([0, 1]);
});
