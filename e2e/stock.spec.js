import { randomUUID } from 'node:crypto';

import { presentCode } from './support/counting';
import { expect, test } from './support/fixtures';
import { APPROVER, REQUESTER, STOREKEEPER } from './support/hotel';

const TONIC_BARCODE = '4006381333931';

/** Receives 3 cases of 12 tonic water into the main store, and adds a bar. */
async function setUpStock({ admin, location, createArticle, submitOrder }) {
  const bar = await admin.post('/locations', { name: 'Lobby bar', type: 'outlet' });
  const tonic = await createArticle({
    name: 'Tonic water',
    unitPrice: '24.00',
    packSize: '12',
    piecesPerPack: 12,
  });
  await admin.post('/barcode-assignments', { articleId: tonic.id, code: TONIC_BARCODE });
  const order = await submitOrder([tonic, '3']);
  await admin.post('/goods-receipts', {
    orderId: order.id,
    lines: [{ id: randomUUID(), orderLineId: order.lines[0].id, qty: '3' }],
  });

  async function getQuantities() {
    const levels = await admin.listItems('/stock-levels');
    return [location, bar].map(({ id }) =>
      Number(levels.find((level) => level.locationId === id)?.quantity ?? 0),
    );
  }

  return { bar, tonic, getQuantities };
}

async function openForm(phone, actionLabel) {
  await phone.openTab('Stock');
  await phone.tap('Refill, transfer or write off');
  await phone.tapRow(actionLabel);
}

test('a storekeeper sets a minimum and writes off waste offline', async ({ hotel, openPhone }) => {
  const { getQuantities } = await setUpStock(hotel);
  const phone = await openPhone(STOREKEEPER);
  await phone.openTab('Stock');
  await phone.expectText('€72.00');
  await phone.setOffline(true);

  await phone.tapRow('Tonic water');
  await phone.tap('Set minimum and par');
  await phone.fill('Minimum, cases', '3');
  await phone.tap('Save');
  await phone.tap('Write off');
  await phone.tap('Increase Tonic water');
  await phone.tap('Write off');
  await phone.expectText('2 cases + 10');
  await phone.expectText('Low');
  await phone.setOffline(false);

  await phone.expectText('= 2 cases + 10');
  await phone.expectText('= 3 cases');
  expect(await getQuantities()).toEqual([34, 0]);
  await phone.tapRow('Waste');
  await phone.expectText('€4.00');
});

test('one tap fills the cart to par, less what is on order', async ({ hotel, openPhone }) => {
  const { tonic } = await setUpStock(hotel);
  const thresholds = { minQuantity: '48', parQuantity: '90' };
  await hotel.admin.post('/stock-thresholds', {
    articleId: tonic.id,
    locationId: hotel.location.id,
    ...thresholds,
  });
  await hotel.submitOrder([tonic, '2']);
  const phone = await openPhone(REQUESTER);
  await phone.tap('Low stock: 1');

  await phone.tap('Fill to par');
  await expect(phone.findControl('Quantity of Tonic water: 3')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Check on hand');
  await phone.tap('Quantity of Tonic water: 3 cases');
  await phone.fill('Quantity, cases', '0');
  await phone.fill('Quantity, pieces', '7');
  await phone.tap('Done');
  await phone.tap('Add to cart');
  await expect(phone.findControl('Quantity of Tonic water: 5')).toBeVisible();
});

test('a storekeeper books what is missing from the shelf as consumption', async ({ hotel, openPhone }) => {
  const { tonic, getQuantities } = await setUpStock(hotel);
  await hotel.admin.post('/stock-thresholds', {
    articleId: tonic.id,
    locationId: hotel.location.id,
    minQuantity: '48',
    parQuantity: '90',
  });
  const phone = await openPhone(STOREKEEPER);
  await phone.tap('Low stock: 1');
  await phone.tap('Check on hand');

  await phone.tap('Decrease Tonic water');
  await phone.tap('Book 1 difference as consumption');

  await expect.poll(getQuantities).toEqual([24, 0]);
  expect(await hotel.admin.listItems('/write-offs')).toMatchObject([{ reason: 'consumption' }]);
  await phone.expectNoText('Book 1 difference as consumption');
});

test('a transfer from an order list survives a restart, and is gone once it is requested', async ({
  hotel,
  openPhone,
}) => {
  const { tonic } = await setUpStock(hotel);
  const lines = [{ id: randomUUID(), articleId: tonic.id, quantity: '2' }];
  await hotel.admin.post('/order-lists', { name: 'Bar refill', shared: true, lines });
  const phone = await openPhone(STOREKEEPER);
  await openForm(phone, 'Request transfer');
  await phone.tap('To: Not chosen');
  await phone.tap('Lobby bar', 'radio');
  await phone.tap('List');
  await phone.tapRow('Bar refill', 'radio');
  await phone.expectText('2 cases');

  await phone.page.reload();
  await openForm(phone, 'Request transfer');
  await phone.tap('Request transfer');

  await expect
    .poll(() => hotel.admin.listItems('/transfers'))
    .toMatchObject([{ toLocationName: 'Lobby bar', lines: [{ articleId: tonic.id, qty: '24' }] }]);
  await phone.tap('Back');
  await openForm(phone, 'Request transfer');
  await phone.expectText(phone.t('stock.lines.empty'));
});

test('a scanned write-off survives a restart, and is gone once it is discarded', async ({
  hotel,
  openPhone,
}) => {
  await setUpStock(hotel);
  const phone = await openPhone(STOREKEEPER);
  await openForm(phone, 'Write off');
  await phone.tap('Scan');
  await presentCode(phone, TONIC_BARCODE);
  await presentCode(phone, TONIC_BARCODE);
  await phone.tap('Done');

  await phone.page.reload();
  await openForm(phone, 'Write off');
  await phone.expectText('2 pieces');

  await phone.tap('Back');
  await phone.tap('Discard');
  await openForm(phone, 'Write off');
  await phone.expectText(phone.t('stock.lines.empty'));
});

test('the catalogue filters by stock, and an article shows its own', async ({ hotel, openPhone }) => {
  await setUpStock(hotel);
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Catalogue');
  await phone.expectText('Butter');

  await phone.tap('In stock', 'checkbox');

  await phone.expectNoText('Butter');
  await phone.tapRow('Tonic water');
  await phone.expectText('3 cases');
});

test('a scanned transfer is approved, and booked as it was moved', async ({ hotel, openPhone }) => {
  const { getQuantities } = await setUpStock(hotel);
  const [storekeeper, approver] = [await openPhone(STOREKEEPER), await openPhone(APPROVER)];
  await openForm(storekeeper, 'Request transfer');
  await storekeeper.tap('To: Not chosen');
  await storekeeper.tap('Lobby bar', 'radio');
  await storekeeper.tap('Scan');
  await storekeeper.scan(TONIC_BARCODE);
  await storekeeper.tap('Increase Tonic water');
  await storekeeper.tap('Back');
  await storekeeper.expectText('1 case + 1');
  await storekeeper.tap('Request transfer');

  await approver.openTab('Approvals');
  await approver.tap('Approve Main store → Lobby bar · €26.00');
  await storekeeper.tap('Increase Tonic water');
  await storekeeper.tap('Book transfer');

  await expect.poll(getQuantities).toEqual([11, 25]);
  await storekeeper.expectText('1 case + 1 requested');
});

test('a booking that exceeds the stock at sync can be reopened and confirmed', async ({
  hotel,
  openPhone,
}) => {
  const { bar, tonic, getQuantities } = await setUpStock(hotel);
  const lines = [{ articleId: tonic.id, qty: '24' }];
  const transfer = await hotel.admin.post('/transfers', {
    fromLocationId: hotel.location.id,
    toLocationId: bar.id,
    lines,
  });
  expect(transfer.status).toBe('approved');
  const phone = await openPhone(STOREKEEPER);
  await phone.openFromMore('Transfers');
  await phone.tapRow('To Lobby bar');
  await phone.setOffline(true);
  await phone.tap('Book transfer');
  await hotel.admin.post('/write-offs', { locationId: hotel.location.id, reason: 'waste', lines });
  await phone.setOffline(false);

  await phone.tapRow('There is less Tonic water in stock');
  await phone.tap('Edit');
  await phone.expectText('Only 1 case in stock');
  await phone.tap('Book transfer');
  await phone.tap('Book anyway');

  await expect.poll(getQuantities).toEqual([-12, 24]);
});
