import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { expect, test } from './support/fixtures';
import { APPROVER, EMPTY_HOTEL_ADMIN, REQUESTER, STOREKEEPER } from './support/hotel';
import {
  addSupplierUser,
  attachPdf,
  attachPhoto,
  pickDate,
  receiveInFull,
  SUPPLIER_USER,
} from './support/supplier';
import { shiftDate } from '../src/utils/dates';

test(
  'an order runs from the cart to an approved, exported invoice',
  { tag: '@procure-to-pay' },
  async ({ hotel, openPhone }) => {
    test.slow();
    await addSupplierUser(hotel);
    const [requester, approver] = [await openPhone(REQUESTER), await openPhone(APPROVER)];
    const [supplier, storekeeper] = [await openPhone(SUPPLIER_USER), await openPhone(STOREKEEPER)];

    await test.step('order', async () => {
      await requester.openTab('Catalogue');
      await requester.tap('Add Butter to cart');
      await requester.tap('Quantity of Butter: 1');
      await requester.fill('Quantity', '20');
      await requester.tap('Done');
      await requester.tapRow('Cart');
      await requester.tap('Submit order');
    });

    await test.step('approval', async () => {
      await approver.openTab('Approvals');
      await approver.tapRow('Approve Alpenmilch');
    });

    await test.step('supplier confirmation', async () => {
      await supplier.tapRow('Order 2');
      await supplier.tap('Confirm');
      await supplier.fill('Comment (optional)', 'Before 8');
      await supplier.tap('Confirm');
      await supplier.expectText('Order confirmed.');
    });

    await test.step('delivery note', async () => {
      await supplier.tap('Add delivery note');
      await supplier.fill('Delivery note number', 'LS-4711');
      await attachPdf(supplier, '%PDF-1.7 delivery note');
      await supplier.tap('Confirm delivery note');
      await expect.poll(() => hotel.admin.listItems('/delivery-notes')).toHaveLength(1);
    });

    await test.step('receipt', async () => {
      await storekeeper.openFromMore('Deliveries');
      await storekeeper.search('LS-4711');
      await expect(storekeeper.findControl(/^Alpenmilch/)).toBeVisible();
      await storekeeper.tap('Scan a delivery note');
      await storekeeper.scan('LS-4711', 'code128');
      await storekeeper.tap('Confirm receipt');
      await supplier.expectText('Delivered');
    });

    await test.step('invoice', async () => {
      await supplier.tap('Record invoice');
      await supplier.fill('Invoice number', 'R-77');
      await attachPdf(supplier, '%PDF-1.7 invoice');
      await supplier.tap('Submit for approval');
      await supplier.expectText('Pending');
    });

    await test.step('invoice approval', async () => {
      await approver.expectText('Matches order and receipt');
      await approver.tap(/^Alpenmilch.*Invoice R-77/);
      const file = await approver.receiveSharedFile(() => approver.tap('Open the PDF'));
      expect(await readFile(file.path, 'utf8')).toBe('%PDF-1.7 invoice');
      await approver.tapRow('Approve Invoice R-77');
      await supplier.expectText(/^Approved by General manager/);
    });

    await test.step('export', async () => {
      await approver.tap('Back');
      await approver.openFromMore('Invoices');
      await approver.tap('Export as CSV');
      const file = await approver.receiveSharedFile(() => approver.tap('Apply'));
      expect(Papa.parse(await readFile(file.path, 'utf8'), { header: true }).data).toMatchObject([
        { Supplier: 'Alpenmilch', 'Invoice number': 'R-77', Net: '640.00', Tax: '160.00', Total: '800.00' },
      ]);
    });
  },
);

test('offline, a supplier moves one order and declines another, and the requester is told', async ({
  hotel,
  openPhone,
}) => {
  await addSupplierUser(hotel);
  const [moved, declined] = [
    await hotel.submitOrder([hotel.butter, '1']),
    await hotel.submitOrder([hotel.butter, '2']),
  ];
  const supplier = await openPhone(SUPPLIER_USER);
  await supplier.setOffline(true);

  await supplier.tapRow(`Order ${moved.number}`);
  await supplier.tap('Confirm');
  await pickDate(supplier, 'Delivery date', shiftDate(moved.deliveryDate, 3));
  await supplier.tap('Confirm');
  await supplier.tap('Back');
  await supplier.search(declined.number);
  await supplier.tapRow(`Order ${declined.number}`);
  await supplier.tap('Decline');
  await supplier.fill('Reason', 'Out of stock');
  await supplier.tap('Decline');
  await supplier.expectText('Declined');
  await supplier.setOffline(false);

  const requester = await openPhone(REQUESTER);
  await requester.tap('Notifications, 2');
  await requester.expectText(`Alpenmilch cannot deliver order ${declined.number}`);
  await requester.tapRow(`The supplier moved order ${moved.number}`);
  await requester.expectText(/^Alpenmilch delivers on .* instead of /);
});

test('a supplier user switches between hotels', async ({ openPhone }) => {
  const supplier = await openPhone('sales@alpenmilch.example', { organisationName: 'Hotel Seeblick' });
  await supplier.expectText('To confirm');

  await supplier.tap(/Hotel Seeblick/);
  await supplier.tapRow('Waldhaus Lodge');

  await supplier.expectText('No orders yet');
});

test('a customer number is asked for online, and an admin enters the answer', async ({
  hotel,
  openPhone,
}) => {
  const [requester, admin] = [await openPhone(REQUESTER), await openPhone(EMPTY_HOTEL_ADMIN)];
  const askLabel = 'Ask Alpenmilch for a customer number';
  await requester.openFromMore('Customer numbers');
  await requester.setOffline(true);
  await requester.expectText('Asking for a customer number needs a connection.');
  await expect(requester.findControl(askLabel)).toBeDisabled();
  await requester.setOffline(false);

  await requester.tap(askLabel);
  await requester.tap('Send request');
  await admin.tap('Notifications, 1');
  await admin.tapRow('Head chef asks');
  await admin.tap('Enter the number');
  await admin.fill('Customer number', 'K-100');
  await admin.tap('Save');

  await requester.expectText('K-100');
  expect((await hotel.submitOrder([hotel.butter, '1'])).customerNumber).toBe('K-100');
});

test('an invoice over two orders is rejected for its price, and recorded again', async ({
  hotel,
  server,
  openPhone,
}) => {
  const cream = await hotel.createArticle({ name: 'Cream', unitPrice: '4.00' });
  const orders = [await hotel.submitOrder([hotel.butter, '2']), await hotel.submitOrder([cream, '5'])];
  await receiveInFull(server, ...orders);
  const phone = await openPhone(APPROVER);
  async function enterCreamPrice(price) {
    await phone.tapRow('Cream');
    await phone.fill('Price', price);
    await phone.tap('Done');
  }
  await phone.openFromMore('Invoices');
  await phone.tap('Record invoice');
  for (const order of orders) await phone.tapRow(order.number, 'checkbox');
  await phone.tap('Continue with 2 orders');
  await phone.fill('Invoice number', 'R-77');
  await enterCreamPrice('4,40');
  await phone.tap('Submit for approval');
  await phone.expectText('€2.00 net above the received goods at the ordered prices.');

  await phone.tap('Reject');
  await phone.fill('Reason', 'Cream costs 4.00');
  await phone.tap('Reject');
  await phone.tap('Record it again');
  await enterCreamPrice('4');
  await phone.tap('Add a charge or discount');
  await phone.fill('Description', 'Freight');
  await phone.fill('Net', '10');
  await phone.tap('Done');
  await phone.tap('Submit for approval');
  await phone.tapRow('Approve Invoice R-77');
  await phone.tap('Approve €116.90');

  const listOutcomes = async () =>
    (await hotel.admin.listItems('/invoices')).map(({ status, total }) => `${status} ${total}`).sort();
  await expect.poll(listOutcomes).toEqual(['approved 116.90', 'rejected 107.50']);
});

async function startInvoice(hotel, server, openPhone) {
  await addSupplierUser(hotel);
  const order = await hotel.submitOrder([hotel.butter, '2']);
  await receiveInFull(server, order);
  const supplier = await openPhone(SUPPLIER_USER);
  await supplier.tapRow(`Order ${order.number}`);
  await supplier.tap('Record invoice');
  await supplier.fill('Invoice number', 'R-77');
  return { order, supplier };
}

test('a started invoice with a photo survives a restart', async ({ hotel, server, openPhone }) => {
  const { supplier } = await startInvoice(hotel, server, openPhone);
  await attachPhoto(supplier);

  await supplier.page.reload();
  await supplier.openTab('Invoices');
  await supplier.tapRow('Not submitted yet');
  await supplier.tap('Submit for approval');

  await expect
    .poll(() => hotel.admin.listItems('/invoices'))
    .toMatchObject([{ number: 'R-77', contentType: 'image/png' }]);
  await supplier.tap('Back');
  await supplier.expectText('Pending');
  await supplier.expectNoText(/^Not submitted yet/);
});

test('a withdrawn invoice is recorded again under its number', async ({ hotel, server, openPhone }) => {
  const { supplier } = await startInvoice(hotel, server, openPhone);
  await supplier.tap('Submit for approval');

  await supplier.tap('Withdraw invoice');
  await supplier.tap('Withdraw');
  await supplier.tap('Record it again');
  await supplier.tap('Submit for approval');

  const listOutcomes = async () =>
    (await hotel.admin.listItems('/invoices')).map(({ status, number }) => `${status} ${number}`).sort();
  await expect.poll(listOutcomes).toEqual(['pending R-77', 'withdrawn R-77']);
});

test('Transactions marks an invoice whose price differs', async ({ hotel, server, openPhone }) => {
  const { supplier } = await startInvoice(hotel, server, openPhone);
  await supplier.tapRow('Butter');
  await supplier.fill('Price', '35');
  await supplier.tap('Done');
  await supplier.tap('Submit for approval');
  await supplier.expectText('Pending');

  const approver = await openPhone(APPROVER);
  await approver.openFromMore('Transactions');

  await expect(approver.findControl(/Invoice R-77.*Price differs/)).toBeVisible();
});

test('an invoice recorded offline under a used number is refused, and marked once renumbered', async ({
  hotel,
  server,
  openPhone,
}) => {
  const { order, supplier } = await startInvoice(hotel, server, openPhone);
  await supplier.setOffline(true);
  await supplier.tap('Submit for approval');
  await supplier.expectText('Not sent yet');
  await hotel.admin.post('/invoices', {
    supplierId: hotel.supplier.id,
    number: 'R-77',
    invoiceDate: order.deliveryDate,
    dueDate: order.deliveryDate,
    tax: '16',
    lines: [{ orderId: order.id, orderLineId: order.lines[0].id, quantity: '2', unitPrice: '32' }],
  });

  await supplier.setOffline(false);
  await supplier.tapRow('Alpenmilch already has an invoice with the number R-77.');
  await supplier.tap('Edit');
  await supplier.tap('Submit for approval');
  await supplier.expectText('This supplier already has an invoice with that number.');
  await supplier.fill('Invoice number', 'R-78');
  await supplier.tap('Submit for approval');

  await supplier.expectText(/The same goods are on R-77\.$/);
});
