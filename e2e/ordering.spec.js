import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { APPROVER, REQUESTER } from './support/hotel';
import { receiveOrder } from './support/receipts';

/** Butter costs 40.00 with tax. */
async function submitButter(phone, quantity) {
  await phone.openTab('Catalogue');
  await phone.tap('Add Butter to cart');
  await phone.tap('Quantity of Butter: 1');
  await phone.fill('Quantity', quantity);
  await phone.tap('Done');
  await phone.tapRow('Cart');
  await phone.tap('Submit order');
}

async function listOrders(hotel) {
  return (await hotel.admin.listItems('/orders')).map((order) => [order.total, order.status]);
}

test('an order within the limit is sent', { tag: '@acceptance-2' }, async ({ hotel, openPhone }) => {
  const phone = await openPhone(REQUESTER);

  await submitButter(phone, '3');

  await phone.expectText('Sent');
  expect(await listOrders(hotel)).toEqual([['120.00', 'sent']]);
});

test(
  'an order over the limit appears live in the Approval centre',
  { tag: '@acceptance-3' },
  async ({ hotel, openPhone }) => {
    const [requester, approver] = [await openPhone(REQUESTER), await openPhone(APPROVER)];
    await approver.openTab('Approvals');

    await submitButter(requester, '20');

    await expect(approver.findControl('Approve Alpenmilch · €800.00')).toBeVisible();
    expect(await listOrders(hotel)).toEqual([['800.00', 'pending']]);
  },
);

test(
  'an order submitted offline is sent when the network returns',
  { tag: '@acceptance-6' },
  async ({ hotel, openPhone }) => {
    const phone = await openPhone(REQUESTER);
    await phone.setOffline(true);
    await submitButter(phone, '3');
    await phone.tap('Done');
    await phone.openFromMore('Settings');
    await expect(phone.findControl('Pending changes 1')).toBeVisible();

    await phone.setOffline(false);

    await expect(phone.findControl('Pending changes 0')).toBeVisible();
    expect(await listOrders(hotel)).toEqual([['120.00', 'sent']]);
  },
);

test('the supplier gets the order by e-mail with its PDF', async ({ hotel, server }) => {
  const order = await hotel.submitOrder([hotel.butter, '3']);

  await expect
    .poll(() => server.messages.find(({ to }) => to === hotel.supplier.email)?.attachments[0].filename)
    .toBe(`${order.number}.pdf`);
});

test('a sent order is shared as a PDF', async ({ hotel, openPhone }) => {
  await hotel.submitOrder([hotel.butter, '3']);
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Orders');
  await phone.tapRow('Alpenmilch');

  const file = await phone.receiveSharedFile(() => phone.tap('Share as PDF'));

  expect((await readFile(file.path, 'latin1')).slice(0, 5)).toBe('%PDF-');
});

test('cancelling after a lost response says that the order was already sent', async ({
  hotel,
  openPhone,
}) => {
  const phone = await openPhone(REQUESTER);
  await phone.page.route('**/changes', async (route) => {
    if (!route.request().postData().includes('"entity":"order"')) return route.continue();
    await route.fetch();
    return route.abort();
  });
  // The live update would otherwise bring the order before the user can cancel it.
  await phone.page.route('**/sync*', async (route) =>
    (await listOrders(hotel)).length > 0 ? route.abort() : route.continue(),
  );
  await submitButter(phone, '3');
  await phone.expectText(/^Offline/);
  await phone.tapRow('Alpenmilch');
  await phone.tap('Cancel order');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.tap('Cancel order');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.expectText(/was already sent to the supplier/);
  expect(await listOrders(hotel)).toEqual([['120.00', 'sent']]);
});

test('an order refused for an inactive article goes back to the cart', async ({ hotel, openPhone }) => {
  const phone = await openPhone(REQUESTER);
  await phone.setOffline(true);
  await submitButter(phone, '3');
  await hotel.admin.put(`/articles/${hotel.butter.id}`, {
    name: 'Butter',
    supplierId: hotel.supplier.id,
    active: false,
  });
  await phone.setOffline(false);

  await phone.tapRow('Butter can no longer be ordered.');
  await phone.tap('Edit');

  await phone.expectText('Cannot be ordered');
});

test('re-order fills the cart at current prices', { tag: '@acceptance-11' }, async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '3']);
  await receiveOrder(hotel.admin, order);
  await hotel.admin.post('/prices', {
    articleId: hotel.butter.id,
    unitPrice: '36',
    validFrom: hotel.butter.prices[0].validFrom,
  });
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Orders');
  await phone.tap('Archive', 'tab');
  await phone.tapRow('Alpenmilch');
  await phone.expectText('Received 3 of 3');

  await phone.tap('Re-order');

  await phone.expectText(/Butter: €32.00 → €36.00/);
  await expect(phone.findControl('Quantity of Butter: 3')).toBeVisible();
  await phone.expectText('€135.00');
});

test('re-ordering and submitting takes at most 3 taps', async ({ hotel, openPhone }) => {
  await hotel.submitOrder([hotel.butter, '3']);
  const phone = await openPhone(REQUESTER);

  await phone.tap('Order Alpenmilch');
  await phone.tap('Submit order');

  await phone.expectText('Order submitted');
  expect(phone.tapCount).toBeLessThanOrEqual(3);
});

test('a cart saved as an order list is ordered with other quantities', async ({
  hotel: _hotel,
  openPhone,
}) => {
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Catalogue');
  await phone.tap('Add Butter to cart');
  await phone.tapRow('Cart');
  await phone.tap('More actions');
  await phone.tap('Save as an order list');
  await phone.fill('Name', 'Breakfast');
  await phone.tap('Save');
  await phone.tap('Decrease Butter');
  await phone.tap('Back');
  await phone.openTab('Orders');
  await phone.tap('Order lists', 'tab');
  await phone.tapRow('Breakfast');

  await phone.tap('Increase Butter');
  await phone.tap('Add 1 article · €64.00');

  await phone.expectText('€80.00');
});

test('an assigned barcode opens its article', { tag: '@acceptance-5' }, async ({ hotel, openPhone }) => {
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Catalogue');
  await phone.tapRow('Butter');
  await phone.tap('Assign barcode');
  await phone.scan('012345678905');
  await phone.expectText('012345678905');
  await phone.tap('Back');

  await phone.tap('Scan to buy');
  await phone.scan('0012345678905');

  await expect(phone.findControl('Butter', 'heading')).toBeVisible();
  await expect
    .poll(async () => (await hotel.admin.get(`/articles/${hotel.butter.id}`)).barcodes)
    .toEqual(['012345678905']);
});

test('assigning a used barcode shows its holder', async ({ hotel, openPhone }) => {
  const cream = await hotel.createArticle({ name: 'Cream', unitPrice: '4' });
  await hotel.admin.post('/barcode-assignments', { articleId: cream.id, code: '012345678905' });
  const phone = await openPhone(REQUESTER);
  await phone.openTab('Catalogue');
  await phone.tapRow('Butter');
  await phone.tap('Assign barcode');

  await phone.scan('0012345678905');

  await expect(phone.page.getByRole('dialog')).toContainText(/already in use.*Cream/);
});

test('a code can be typed when the camera is denied', async ({ hotel, openPhone }) => {
  await hotel.admin.post('/barcode-assignments', { articleId: hotel.butter.id, code: '4006381333931' });
  const phone = await openPhone(REQUESTER, { preview: { isCameraDenied: true } });
  await phone.tap('Scan');
  await phone.expectText('No access to the camera');

  await phone.tap('Type the code');
  await phone.fill('Barcode', '4 006381 333931');
  await phone.tap('Continue');

  await expect(phone.findControl('Butter', 'heading')).toBeVisible();
});
