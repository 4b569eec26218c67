import path from 'node:path';

import { scrollDown, test } from './capture';
import { ROOT_DIRECTORY } from '../../dev/environment/settings';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';
import { chooseDownload, receivePrintJob, renderPdf } from '../support/printing';

const STOREKEEPER = 'store@seeblick.example';

/** Writes the job that `submit` causes to `screenshots/<project>/<name>.pdf`. */
async function capturePdf(phone, name, submit) {
  const pdfPath = path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.pdf`);
  await renderPdf(phone.page.context().browser(), await receivePrintJob(phone, submit), pdfPath);
}

test('labels and temperature log', async ({ openPhone, capture }) => {
  const phone = await openPhone(STOREKEEPER);
  const { t } = phone;
  await phone.openTab(t('menu.stock'));
  await capturePdf(phone, 'stock-list', () => chooseDownload(phone, 'pdf'));
  await phone.openFromMore(t('menu.labels'));
  await capture(phone, 'labels-empty');
  await phone.tap(t('nouns.location'));
  await phone.tap('Main store', 'radio');
  await phone.expectText(t('actions.undo'));
  await phone.expectNoText(t('actions.undo'));
  await capture(phone, 'labels');
  await phone.tap(new RegExp(`^${t('labels.preview', { count: 2 }).replace('2', '\\d+')}$`));
  await phone.tap(t('quantity.increase', { name: t('labels.skipCount') }));
  await capture(phone, 'labels-preview');
  await capturePdf(phone, 'labels-a4', () => phone.tap(t('labels.savePdf')));
  await phone.tapRow('A4');
  await capture(phone, 'labels-format');
  await phone.tap(/5160/, 'radio');
  await capturePdf(phone, 'labels-letter', () => phone.tap(t('labels.savePdf')));
  await phone.tap(t('actions.back'));
  await phone.tap(t('actions.back'));

  await phone.tapRow(t('menu.temperatureLog'));
  await phone.tap(t('periods.previous'));
  await phone.expectText(/°C$/);
  await capture(phone, 'temperature-log');
  await capturePdf(phone, 'temperature-log', () => chooseDownload(phone, 'pdf'));
  await phone.tap(t('temperatureLog.deviationsOnly'), 'checkbox');
  await capture(phone, 'temperature-log-deviations');
  await phone.tap(t('downloads.title'));
  await capture(phone, 'download');
});

test('stock reports', async ({ openPhone, capture }) => {
  const phone = await openPhone(STOREKEEPER);
  const { t } = phone;
  await phone.openFromMore(t('menu.stockReports'));
  await phone.expectText(t('stockReports.value.title'));
  await capture(phone, 'stock-value');
  await phone.tapRow(t('stockReports.value.asOf'));
  await capture(phone, 'stock-value-date');
  await phone.tapRow(t('stockReports.value.otherDate'), 'radio');
  await capture(phone, 'stock-value-other-date');
  await phone.tap(t('actions.close'));
  await phone.tapRow(t('stockReports.value.asOf'));
  await phone.tapRow(t('stockReports.value.monthEnd'), 'radio');
  await phone.tapRow('Main store,');
  await phone.expectText(t('transactions.others'));
  await capture(phone, 'stock-value-location');
  await phone.tap(`${t('nouns.location')}: Main store`, 'checkbox');

  await phone.tap(t('stockReports.tabs.slowMovers'), 'tab');
  await phone.expectText(t('stockReports.slowMovers.title', { count: 30 }));
  await capture(phone, 'slow-movers');

  await phone.tap(t('stockReports.tabs.variance'), 'tab');
  await phone.expectText(t('stockReports.variance.explanations.shortfall'));
  await capture(phone, 'variance');
  await phone.tap(t('stockReports.dimensions.article'), 'radio');
  await scrollDown(phone, 300);
  await capture(phone, 'variance-articles');
  await phone.tap(t('stockReports.dimensions.count'), 'radio');
  await phone.tapRow('Main store');
  await phone.expectText(t('totals.total'));
  await capture(phone, 'variance-count');
  await phone.tap(t('stockReports.variance.openCount'));
  await capturePdf(phone, 'count', () => chooseDownload(phone, 'pdf'));
});

test('empty and offline reports', async ({ openPhone, capture }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  const { t } = phone;
  await phone.openFromMore(t('menu.temperatureLog'));
  await phone.expectText(t('temperatureLog.noReadings.title'));
  await capture(phone, 'temperature-log-empty');
  await phone.tap(t('actions.back'));
  await phone.tapRow(t('menu.stockReports'));
  await phone.expectText(t('stockReports.value.emptyTitle'));
  await capture(phone, 'stock-value-empty');
  await phone.tap(t('stockReports.tabs.variance'), 'tab');
  await phone.expectText(t('stockReports.variance.noCounts.title'));
  await capture(phone, 'variance-empty');
  await phone.setOffline(true);
  await phone.tap(t('stockReports.tabs.slowMovers'), 'tab');
  await phone.expectText(t('states.offlineTitle'));
  await capture(phone, 'slow-movers-offline');
});
