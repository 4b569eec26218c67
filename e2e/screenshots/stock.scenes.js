import { scrollDown, test } from './capture';
import { signInClient } from '../../dev/environment/apiClient';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';

const STOREKEEPER = 'store@seeblick.example';

test('stock and write-offs', async ({ openPhone, capture }) => {
  const phone = await openPhone(STOREKEEPER);
  const { t } = phone;
  await capture(phone, 'stock-dashboard');
  await phone.openTab(t('menu.stock'));
  await phone.expectText(t('stock.value'));
  await capture(phone, 'stock');
  await phone.tapRow(t('stock.alerts.low'), 'checkbox');
  await capture(phone, 'stock-low');
  await phone.tapRow(t('stock.alerts.low'), 'checkbox');
  await phone.search('milk');
  await phone.tap(/^[^,]*[Mm]ilk/);
  await phone.expectText(t('stock.movements'));
  await capture(phone, 'stock-level');
  await scrollDown(phone, 450);
  await capture(phone, 'stock-movements');
  await scrollDown(phone, -450);
  await phone.tap(t('stock.thresholds.edit'));
  await phone.fill(`${t('stock.minimum')}, ${t('stock.units.pieces')}`, '500');
  await phone.fill(`${t('stock.par')}, ${t('stock.units.pieces')}`, '1');
  await phone.tap(t('actions.save'));
  await capture(phone, 'stock-thresholds');
  await phone.tap(t('actions.close'));
  await phone.tap(t('actions.discard'));

  await phone.tap(t('writeOffs.action'));
  await phone.tap(new RegExp(t('quantity.edit', { name: '.+', quantity: '.+' })));
  await phone.fill(`${t('quantity.label')}, ${t('stock.units.pieces')}`, '300');
  await capture(phone, 'stock-quantity');
  await phone.tap(t('actions.done'));
  await capture(phone, 'write-off-form');
  await phone.tap(t('writeOffs.action'));
  await capture(phone, 'write-off-shortage');
  await phone.setOffline(true);
  await phone.tap(t('stock.shortage.confirm'));
  await phone.expectText(t('stock.includesUnsent'));
  await capture(phone, 'stock-level-negative-offline');
  await phone.setOffline(false);
  await phone.expectNoText(t('stock.includesUnsent'));
  await scrollDown(phone, 350);
  await phone.tapRow(t('writeOffs.status.waste'));
  await capture(phone, 'write-off');
  await phone.tap(t('actions.back'));
  await phone.tap(t('cart.openArticle'));
  await scrollDown(phone, 420);
  await capture(phone, 'stock-article');
});

test('fill to par and a transfer request', async ({ server, openPhone, capture }) => {
  const client = await signInClient(server, STOREKEEPER);
  const article = (await client.listItems('/articles')).find(
    ({ name, barcodes }) => name === 'Tonic water' && barcodes.length > 0,
  );
  const phone = await openPhone('bar@seeblick.example');
  const { t } = phone;
  await phone.tapRow(t('stock.lowStock'));
  await capture(phone, 'stock-low-requester');
  await phone.tap(t('fillToPar.check'));
  await phone.tap('Lobby bar', 'radio');
  await capture(phone, 'fill-to-par');
  await phone.tap(t('transfers.action'));
  await capture(phone, 'transfer-form');
  await phone.tap(t('stock.lines.list'));
  await capture(phone, 'transfer-order-list');
  await phone.tap(t('actions.close'));
  await phone.tap(t('actions.search'));
  await capture(phone, 'transfer-search');
  await phone.tap(t('actions.done'));
  await phone.tap(t('menu.scan'));
  await phone.scan(article.barcodes[0]);
  await capture(phone, 'transfer-scan');
  await phone.scan('4006381333931');
  await capture(phone, 'transfer-scan-unknown');
  await phone.tap(t('actions.done'));
  await phone.page.reload();
  await phone.openFromMore(t('menu.transfers'));
  await phone.tap(t('transfers.request'));
  await phone.expectText(t('stock.lines.restored'));
  await capture(phone, 'transfer-form-restored');
  await phone.tap(t('transfers.request'));
  await capture(phone, 'transfer-requested');
  await phone.tap(t('transfers.cancel'));
  await capture(phone, 'transfer-cancel');
});

test('deciding and booking transfers', async ({ openPhone, capture }) => {
  const approver = await openPhone('manager@seeblick.example');
  const { t } = approver;
  await approver.openTab(t('menu.approvals'));
  await approver.tapRow(t('approvals.types.transfer'), 'radio');
  await capture(approver, 'transfer-approval');
  await approver.tapRow('Main store → Lobby bar');
  await capture(approver, 'transfer-decision');

  const phone = await openPhone(STOREKEEPER);
  await phone.openFromMore(t('menu.transfers'));
  await capture(phone, 'transfers');
  await phone.tapRow(t('transfers.toName', { name: 'Kitchen' }));
  await capture(phone, 'transfer-booking');
  await phone.tap(t('transfers.book'));
  await phone.expectText(t('transfers.repeat'));
  await scrollDown(phone, 250);
  await capture(phone, 'transfer-booked');
});

test('stock of an empty hotel', async ({ openPhone, capture }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  const { t } = phone;
  await phone.openFromMore(t('menu.stock'));
  await capture(phone, 'stock-empty');
  await phone.tap(t('stock.actions'));
  await capture(phone, 'stock-actions');
  await phone.tapRow(t('fillToPar.title'));
  await capture(phone, 'fill-to-par-empty');
  await phone.tap(t('actions.back'));
  await phone.tap(t('stock.shortcuts.Transfers'));
  await capture(phone, 'transfers-empty');
});
