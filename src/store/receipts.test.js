import { setCartQuantity, submitCart } from './cart';
import {
  confirmReceipt,
  copyReversedReceipt,
  discardReceiptDraft,
  removeDraftPhoto,
  reopenRefusedReceipt,
  reverseReceipt,
  selectDraftLines,
  selectExpectedOrders,
  selectReceipts,
  selectStoredDraft,
  setDraftFields,
  updateReceiptDraft,
} from './receipts';
import { selectDocument, selectDocuments, selectPendingCount, selectRefusedChanges } from './selectors';
import { buildUploadChange, enqueueChanges, getFileId, keepFile } from './sync/queueThunks';
import { startSignedInPhone } from '../../test/testPhone';
import { updateDraftLine } from '../domain/receiptDraft';

const RECEIPT_ID = '6f1d3f0e-0000-4000-8000-000000000001';
const SHORT_LINE = { qty: '6', reason: 'short' };

let phone;
let orderId;

// An offline phone with a sent order for 10 cases of 12.
beforeEach(async () => {
  phone = await startSignedInPhone();
  await phone.dispatch(setCartQuantity(phone.findDocument('articles', 'Whole milk'), '10'));
  [orderId] = await phone.dispatch(submitCart());
  await phone.sync();
  await phone.goOffline();
});

const editLine = (fields) =>
  phone.dispatch(updateReceiptDraft(orderId, (draft) => updateDraftLine(draft, draft.lines[0].key, fields)));
const confirm = () => phone.dispatch(confirmReceipt(orderId, RECEIPT_ID));
const getStatus = () => phone.select(selectDocument, 'orders', orderId).status;
const listStock = () => phone.select(selectDocuments, 'stockLevels').map((level) => level.quantity);

it('shows a queued receipt on the order and in stock', async () => {
  await editLine(SHORT_LINE);

  await confirm();

  expect([getStatus(), listStock()]).toEqual(['partlyReceived', ['72']]);
});

it('counts the stock once after the receipt is synced', async () => {
  await confirm();

  await phone.goOnline();

  expect([getStatus(), listStock()]).toEqual(['received', ['120']]);
});

it('queues one receipt when confirm is tapped twice', async () => {
  await Promise.all([confirm(), confirm()]);

  expect(phone.select(selectPendingCount)).toBe(1);
});

it('keeps the draft across a restart', async () => {
  await editLine(SHORT_LINE);

  phone = await phone.restart();

  expect(phone.select(selectDraftLines, orderId)).toMatchObject([SHORT_LINE]);
});

it('removes the draft once it is confirmed', async () => {
  await editLine(SHORT_LINE);

  await confirm();

  expect(phone.select(selectStoredDraft, orderId)).toBeUndefined();
});

it('expects no more goods after the remainder is closed', async () => {
  await editLine(SHORT_LINE);
  await phone.dispatch(setDraftFields(orderId, { closeReason: 'Sold out' }));

  await confirm();

  expect([getStatus(), phone.select(selectExpectedOrders)]).toEqual(['partlyReceived', []]);
});

it('reopens the order and removes the stock after a queued reversal', async () => {
  await confirm();

  await phone.dispatch(reverseReceipt(RECEIPT_ID, 'Wrong order'));

  expect([getStatus(), listStock()]).toEqual(['sent', ['0']]);
  expect(phone.select(selectExpectedOrders)).toHaveLength(1);
});

it('copies a reversed receipt into a new draft', async () => {
  await editLine({ ...SHORT_LINE, temperatureText: '3.4' });
  await confirm();
  await phone.dispatch(reverseReceipt(RECEIPT_ID, 'Wrong quantity'));

  await phone.dispatch(copyReversedReceipt(phone.select(selectReceipts)[0]));

  expect(phone.select(selectDraftLines, orderId)).toMatchObject([{ ...SHORT_LINE, celsius: '3.4' }]);
});

it('turns a refused receipt back into a draft with its original time', async () => {
  await editLine(SHORT_LINE);
  await confirm();
  phone.backend.switches.refusalCode = 'receipt_outdated';
  await phone.goOnline();
  const [refusal] = phone.select(selectRefusedChanges);

  await phone.dispatch(reopenRefusedReceipt(refusal));

  expect(phone.select(selectStoredDraft, orderId)).toMatchObject({
    at: refusal.createdAt,
    lines: [SHORT_LINE],
  });
  expect([phone.select(selectRefusedChanges), listStock()]).toEqual([[], []]);
});

describe("a draft's photo", () => {
  let url;
  let deletedIds;

  beforeEach(async () => {
    deletedIds = [];
    phone.services.files.deleteFile = async (path) => deletedIds.push(getFileId(path));
    url = await phone.dispatch(keepFile(await phone.services.files.writeFile('picked', 'photo')));
    await phone.dispatch(setDraftFields(orderId, { photoUrls: [url] }));
  });

  it('is deleted from the phone when it is removed', async () => {
    await phone.dispatch(removeDraftPhoto(orderId, url));

    expect([phone.select(selectStoredDraft, orderId).photoUrls, deletedIds]).toEqual([[], [getFileId(url)]]);
  });

  it('is deleted from the phone with its draft', async () => {
    await phone.dispatch(discardReceiptDraft(orderId));

    expect(deletedIds).toEqual([getFileId(url)]);
  });

  it('stays on the phone while an earlier receipt waits to upload it', async () => {
    await phone.dispatch(enqueueChanges(buildUploadChange(url)));

    await phone.dispatch(removeDraftPhoto(orderId, url));

    expect(deletedIds).toEqual([]);
  });
});
