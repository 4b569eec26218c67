import { scrollDown, test } from './capture';
import { REQUESTER, STOREKEEPER } from '../support/hotel';
import { photographDeliveryNote, receiveOrder, typeQuantity } from '../support/receipts';

const MILK = 'Whole milk 3.5%';
const LONG_NAME = 'Organic hay-milk mountain cheese from the Allgäu, aged 12 months, whole wheel cut';

const openDeliveries = (phone) => phone.tap(new RegExp(phone.t('dashboard.deliveriesDue')));

async function submitDairyOrder(hotel) {
  const createChilled = (fields) => hotel.createArticle({ storageClass: 'chilled', taxRate: '7', ...fields });
  const articles = [
    await createChilled({ name: 'Butter, unsalted', unitPrice: '86', packLabel: '40 × 250 g' }),
    await createChilled({ name: MILK, unitPrice: '13.20', packLabel: '12 × 1 L' }),
    await createChilled({ name: LONG_NAME, unitPrice: '21.40', unit: 'kg', soldByWeight: true }),
  ];
  return hotel.submitOrder([articles[0], '2'], [articles[1], '6'], [articles[2], '4.5']);
}

test('deliveries', async ({ openPhone, capture }) => {
  const phone = await openPhone('store@seeblick.example');
  const { t } = phone;
  await openDeliveries(phone);
  await capture(phone, 'deliveries');
  await phone.tap(t('deliveries.tabs.received'), 'tab');
  await capture(phone, 'deliveries-received');
  await phone.tapRow('Fischhaus Nord');
  await capture(phone, 'receipt-of-demo');
  await phone.tap(t('actions.back'));
  await phone.tap(t('deliveries.tabs.expected'), 'tab');
  await phone.search('zzz');
  await capture(phone, 'deliveries-no-results');
  await phone.tap(t('deliveries.scan'));
  await capture(phone, 'delivery-scan');
  await phone.scan('LS-2291', 'code128');
  await capture(phone, 'delivery-scan-unknown');
  await phone.tapRow('Gartenland', 'radio');
  await capture(phone, 'receive-goods');
  await phone.tap(t('receipts.scanArticle'));
  await capture(phone, 'receipt-scan');
  await phone.tap(t('scan.typeCode'));
  await capture(phone, 'receipt-scan-type-code');
});

test('receipt with a probe and deviations', async ({ hotel, openPhone, capture }) => {
  await submitDairyOrder(hotel);
  const phone = await openPhone(STOREKEEPER);
  const { t, page } = phone;
  await openDeliveries(phone);
  await phone.tapRow('Alpenmilch');
  await capture(phone, 'receive-goods-chilled');
  await phone.tap(t('receipts.confirm'));
  await capture(phone, 'receive-goods-unmeasured');
  await phone.tap(t('actions.goBack'));

  await phone.tap(t('probe.pairOne'));
  await capture(phone, 'probe-unpaired');
  await phone.tap(t('probe.find'));
  await phone.expectText('Thermapen Blue');
  await capture(phone, 'probe-search');
  await phone.tapRow('Thermapen Blue');
  await capture(phone, 'probe-connected');
  await phone.tap(t('actions.back'));

  await phone.setOffline(true);
  await phone.tap(t('receipts.readProbe'));
  await phone.tapRow(MILK);
  await typeQuantity(phone, MILK, 6, '4');
  await phone.tap(t('receipts.reasons.short'), 'radio');
  await page.evaluate(() => window.preview.probe.setTemperature(8));
  await phone.tap(t('receipts.readProbe'));
  await scrollDown(phone, -900);
  await capture(phone, 'receive-goods-too-warm');
  await phone.tap(t('receipts.confirm'));
  await capture(phone, 'receive-goods-note-missing');
  await phone.fill(t('nouns.note'), 'Core at 4 °C. Put into the cold room at once.');
  await phone.tap(t('receipts.lineChecked'));
  await scrollDown(phone, -900);
  await photographDeliveryNote(phone, 'assets/icon.png');
  await page.evaluate(() => window.preview.probe.setInRange(false));
  await capture(phone, 'receive-goods-probe-lost');
  await phone.tapRow(t('receipts.arrived'));
  await capture(phone, 'receive-goods-arrival');
  await phone.tap(t('actions.done'));
  await scrollDown(phone, 900);
  await capture(phone, 'receive-goods-end');

  await phone.tap(t('receipts.confirm'));
  await capture(phone, 'receipt-not-sent');
  await phone.setOffline(false);
  await phone.expectText(t('receipts.deviations', { count: 1 }));
  await scrollDown(phone, 900);
  await capture(phone, 'receipt-details');
  await phone.tap(t('receipts.reverse'));
  await phone.fill(t('forms.reason'), 'Booked on the wrong order');
  await capture(phone, 'receipt-reverse');
  await phone.tap(t('receipts.reverse'));
  await scrollDown(phone, -900);
  await capture(phone, 'receipt-reversed');
});

test('empty, denied and outdated states', async ({ hotel, openPhone, capture }) => {
  const phone = await openPhone(REQUESTER, { preview: { bluetoothState: 'denied' } });
  const { t } = phone;
  await openDeliveries(phone);
  await capture(phone, 'deliveries-empty');
  const order = await submitDairyOrder(hotel);
  await phone.tapRow('Alpenmilch');
  await phone.tap(t('probe.pairOne'));
  await phone.tap(t('probe.find'));
  await capture(phone, 'probe-denied');
  await phone.tap(t('actions.back'));

  await phone.fill(t('receipts.temperature'), '120');
  await receiveOrder(hotel.admin, order, { qty: '2', reason: 'short' });
  await phone.expectText(t('actions.review'));
  await capture(phone, 'receive-goods-outdated');
  await phone.tap(t('receipts.confirm'));
  await capture(phone, 'receive-goods-outdated-question');
  await phone.tapRow(t('receipts.outdated.discard'));
  await scrollDown(phone, 900);
  await phone.tapRow(t('orders.title', { number: order.number }));
  await capture(phone, 'order-partly-received');
  await scrollDown(phone, 500);
  await capture(phone, 'order-receipts');
});
