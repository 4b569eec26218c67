import { expect, test } from './support/fixtures';
import { STOREKEEPER } from './support/hotel';
import { photographDeliveryNote, receiveOrder, typeQuantity } from './support/receipts';
import { signInClient } from '../dev/environment/apiClient';

const DELIVERIES_TILE = /Deliveries due/;

async function openReceiptForm(phone) {
  await phone.tap(DELIVERIES_TILE);
  await phone.tapRow('Alpenmilch');
}

async function listStock(hotel) {
  return (await hotel.admin.listItems('/stock-levels')).map((level) => Number(level.quantity)).sort();
}

const getOrder = (hotel, order) => hotel.admin.get(`/orders/${order.id}`);
const listReceipts = (hotel) => hotel.admin.listItems('/goods-receipts');

test(
  'receiving 6 of 10 leaves the order partly received',
  { tag: '@acceptance-7' },
  async ({ hotel, openPhone }) => {
    const order = await hotel.submitOrder([hotel.butter, '10']);
    const phone = await openPhone(STOREKEEPER);
    await openReceiptForm(phone);
    await typeQuantity(phone, 'Butter', 10, '6');
    await phone.expectText('1 reason missing');

    await phone.tap('Short', 'radio');
    await phone.tap('Confirm receipt');

    await phone.expectText('Partly received');
    await expect.poll(() => listStock(hotel)).toEqual([6]);
    expect((await getOrder(hotel, order)).status).toBe('partlyReceived');
  },
);

test('a chilled line at 8 °C needs a note', { tag: '@acceptance-8' }, async ({ hotel, openPhone }) => {
  const milk = await hotel.createArticle({ name: 'Milk', unitPrice: '13.20', storageClass: 'chilled' });
  await hotel.submitOrder([milk, '2']);
  const phone = await openPhone(STOREKEEPER, { preview: { bluetoothState: 'denied' } });
  await openReceiptForm(phone);
  await phone.fill('Temperature', '101');
  await phone.expectText('Enter a temperature from −40 to 100 °C.');

  await phone.fill('Temperature', '8');
  await phone.tap('Confirm receipt');

  await phone.expectText('Chilled goods are above 5 °C. Add a note.');
  expect(await listReceipts(hotel)).toEqual([]);
  await phone.fill('Note', 'Used at once');
  await phone.tap('Confirm receipt');
  await expect
    .poll(() => listReceipts(hotel))
    .toMatchObject([
      { lines: [{ note: 'Used at once' }], measurements: [{ value: '8', isDeviation: true }] },
    ]);
});

test('a complete delivery takes at most 3 taps, and can be reversed', async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '10']);
  const phone = await openPhone(STOREKEEPER);

  await openReceiptForm(phone);
  await phone.tap('Confirm receipt');

  await phone.expectText('As ordered');
  expect(phone.tapCount).toBeLessThanOrEqual(3);
  expect((await getOrder(hotel, order)).status).toBe('received');

  await phone.tap('Reverse receipt');
  await phone.fill('Reason', 'Wrong order');
  await phone.tap('Reverse receipt');

  await expect.poll(() => listStock(hotel)).toEqual([0]);
  await phone.tap('Correct and enter again');
  await expect(phone.findControl('Quantity of Butter: 10')).toBeVisible();
});

test('a scanned delivery is received offline with a photo and a substitute', async ({
  hotel,
  server,
  openPhone,
}) => {
  const margarine = await hotel.createArticle({ name: 'Margarine', unitPrice: '20' });
  await hotel.admin.post('/barcode-assignments', { articleId: margarine.id, code: '4012345000016' });
  const order = await hotel.submitOrder([hotel.butter, '2']);
  const email = 'dispatch@alpenmilch.example';
  const supplierFields = { roles: ['supplier'], supplierId: hotel.supplier.id, approvalLimit: '0' };
  await hotel.admin.post('/memberships', { email, displayName: 'Sales', ...supplierFields });
  const supplier = await signInClient(server, email);
  await supplier.post('/delivery-notes', { orderId: order.id, number: 'LS-4711' });
  const phone = await openPhone(STOREKEEPER);
  await phone.tap(DELIVERIES_TILE);
  await phone.setOffline(true);

  await phone.tap('Scan a delivery note');
  await phone.scan('ls 4711', 'code128');
  await photographDeliveryNote(phone, 'assets/icon.png');
  await phone.tap('Decrease Butter');
  await phone.tap('Damaged', 'radio');
  await phone.tap('Scan an article');
  await phone.scan(']C101040123450000161727033110L7', 'code128');
  await phone.tap('Add as a substitute');
  await phone.tapRow('Close the remainder', 'switch');
  await phone.fill('Reason', 'Sold out');
  await phone.tap('Done');
  await phone.tap('Confirm receipt');
  await phone.expectText('Not sent yet');
  await phone.setOffline(false);

  await expect.poll(() => listStock(hotel)).toEqual([1, 1]);
  expect(await listReceipts(hotel)).toMatchObject([
    {
      deliveryNoteNo: 'LS-4711',
      photoUrls: [expect.any(String)],
      lines: [{ reason: 'damaged' }, { name: 'Margarine', lot: 'L7', expiryDate: '2027-03-31' }],
    },
  ]);
  expect((await getOrder(hotel, order)).closedAt).not.toBeNull();
});

test('a probe reading is stored with its source and device', async ({ hotel, openPhone }) => {
  const peas = await hotel.createArticle({ name: 'Peas', unitPrice: '9', storageClass: 'frozen' });
  await hotel.submitOrder([peas, '2']);
  const phone = await openPhone(STOREKEEPER);
  await phone.openFromMore('Settings');
  await phone.tapRow('Temperature probe');
  await phone.tap('Find a probe');
  await phone.tapRow('Thermapen Blue');
  await phone.expectText('Probe connected');
  await phone.page.reload();
  await openReceiptForm(phone);
  await phone.expectText('Probe connected');
  await phone.page.evaluate(() => window.preview.probe.setTemperature(-18.3));

  await phone.tap('Read the probe');
  await phone.page.evaluate(() => window.preview.probe.setBluetoothState('off'));
  await phone.expectText('Bluetooth is off. Type the temperature.');
  await phone.tap('Confirm receipt');

  await expect
    .poll(() => listReceipts(hotel))
    .toMatchObject([
      { measurements: [{ value: '-18.3', source: 'bluetooth', deviceId: 'C4:7F:51:0A:3B:92' }] },
    ]);
});

test('a receipt that a colleague preceded is confirmed as further goods', async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '10']);
  const phone = await openPhone(STOREKEEPER);
  await phone.setOffline(true);
  await openReceiptForm(phone);
  await typeQuantity(phone, 'Butter', 10, '4');
  await phone.tap('Short', 'radio');
  await phone.tap('Confirm receipt');
  await receiveOrder(hotel.admin, order, { qty: '6', reason: 'short' });
  await phone.setOffline(false);

  await phone.tapRow('Purchasing office has booked or reversed goods');
  await phone.tap('Edit');
  await phone.tap('Confirm receipt');
  await phone.tapRow('No, these are further goods');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.tap('Confirm receipt');

  await expect.poll(() => listStock(hotel)).toEqual([10]);
  expect((await getOrder(hotel, order)).status).toBe('received');
});
