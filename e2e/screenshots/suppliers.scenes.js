import { scrollDown, test } from './capture';
import { attachPdf } from '../support/supplier';

const SALES = 'sales@alpenmilch.example';

async function waitUntilMessageHidden(phone, text) {
  await phone.expectText(text);
  await phone.findText(text).waitFor({ state: 'hidden' });
}

test('supplier inbox', async ({ openPhone, capture }) => {
  const phone = await openPhone(SALES, { organisationName: 'Hotel Seeblick' });
  const { t } = phone;
  await capture(phone, 'inbox');
  await phone.tapRow(t('inbox.groups.toConfirm'), 'radio');
  await phone.tap(/Kitchen/);
  await capture(phone, 'supplier-order');
  await phone.tap(t('inbox.confirm'));
  await capture(phone, 'supplier-confirm');
  await phone.tap(t('inbox.confirm'));
  await phone.tap(t('deliveryNotes.add'));
  await phone.fill(t('deliveryNotes.number'), 'LS-88240');
  await attachPdf(phone, '%PDF-1.7');
  await capture(phone, 'delivery-note-form');
  await phone.tap(t('deliveryNotes.confirm'));
  await waitUntilMessageHidden(phone, t('deliveryNotes.added'));
  await phone.tapRow(t('deliveryNotes.title', { number: 'LS-88240' }));
  await phone.expectText(t('documentFile.openPdf'));
  await capture(phone, 'delivery-note');
  await phone.tap(t('actions.close'));
  await phone.tap(t('actions.more'));
  await capture(phone, 'supplier-order-menu');
  await phone.tap(t('actions.close'));
  await phone.tap(t('actions.back'));
  await phone.tap(/Hotel Seeblick/);
  await phone.tapRow('Waldhaus Lodge');
  await phone.expectText(t('inbox.emptyTitle'));
  await capture(phone, 'inbox-empty');
  await phone.openTab(t('menu.invoices'));
  await capture(phone, 'invoices-empty');
});

test('invoices', async ({ openPhone, capture }) => {
  const phone = await openPhone('manager@seeblick.example');
  const { t } = phone;
  await phone.openTab(t('menu.approvals'));
  await phone.tapRow(t('approvals.types.invoice'), 'radio');
  await capture(phone, 'approvals-invoices');
  await phone.tapRow('Linen & Co');
  await capture(phone, 'invoice');
  await scrollDown(phone, 2000);
  await capture(phone, 'invoice-end');
  await phone.tapRow(t('approvals.approve'));
  await capture(phone, 'invoice-accept');
  await phone.tap(t('actions.goBack'));
  await phone.tap(t('actions.back'));
  await phone.openFromMore(t('menu.invoices'));
  await capture(phone, 'invoices');
  await phone.tap(t('actions.exportCsv'));
  await capture(phone, 'invoice-export');
  await phone.tap(t('actions.close'));
  await phone.tapRow(t('invoices.status.rejected'), 'radio');
  await phone.tapRow('Weinkontor');
  await capture(phone, 'invoice-rejected');
  await phone.tap(t('actions.back'));

  await phone.tap(t('invoices.record'));
  await phone.tap(/LS-/, 'checkbox');
  await capture(phone, 'invoice-orders');
  await phone.tap(t('invoices.continueWith', { count: 1 }));
  await phone.tap(t('invoices.submit'));
  await capture(phone, 'invoice-form');
  await phone.fill(t('invoices.number'), 'R-56012');
  await phone.tap(t('invoices.charge.add'));
  await phone.fill(t('invoices.charge.name'), 'Freight');
  await phone.fill(t('totals.net'), '12,50');
  await capture(phone, 'invoice-charge');
  await phone.tap(t('actions.done'));
  await scrollDown(phone, 420);
  await capture(phone, 'invoice-form-lines');
  await phone.setOffline(true);
  await phone.tap(t('invoices.submit'));
  await phone.expectText(t('invoices.unsent'));
  await capture(phone, 'invoice-unsent');
});

test('customer numbers', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin@seeblick.example');
  const { t } = phone;
  await phone.openFromMore(t('menu.customerNumbers'));
  await capture(phone, 'customer-numbers');
  await phone.tap(t('customerNumbers.askSupplier', { name: 'Linen & Co' }));
  await capture(phone, 'customer-number-ask');
  await phone.tap(t('actions.close'));
  await phone.setOffline(true);
  await phone.expectText(t('customerNumbers.offline'));
  await capture(phone, 'customer-numbers-offline');
  await phone.tapRow('Weinkontor');
  await capture(phone, 'customer-number-request');
  await phone.tap(t('customerNumbers.enterNumber'));
  await phone.fill(t('nouns.customerNumber'), 'W-20418');
  await phone.tap(t('actions.save'));
  await capture(phone, 'customer-number-granted');
});
