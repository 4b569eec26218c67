import { scrollDown, test } from './capture';
import { signInClient } from '../../dev/environment/apiClient';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';
import { addSecondAdmin, openRecordList, pickSampleImage, updateArticle } from '../support/masterData';

const ADMIN = 'admin@seeblick.example';

const fillField = (phone, field, value) => phone.fill(phone.t(`masterData.fields.${field}`), value);
const goBack = (phone) => phone.tap(phone.t('actions.back'));

test('set-up and branding', async ({ openPhone, capture }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  const { t } = phone;
  await capture(phone, 'set-up-checklist');
  await phone.tapRow(t('setUp.steps.articles.title'));
  await capture(phone, 'set-up-article-source');
  await phone.tapRow(t('masterData.entities.article.new'));
  await phone.tap(t('actions.save'));
  await capture(phone, 'article-form-errors');
  await fillField(phone, 'name', 'Butter 250 g');
  await fillField(phone, 'unitPrice', '2,40');
  await phone.tap(t('masterData.entities.supplier.new'));
  await phone.expectText(t('masterData.supplier.termsLater'));
  await fillField(phone, 'name', 'Alpenmilch');
  await capture(phone, 'article-form-new-supplier');
  await phone.tap(t('actions.save'));
  await phone.expectText('Alpenmilch');
  await phone.tap(t('actions.save'));

  await phone.tapRow(t('setUp.steps.branding.title'));
  await phone.tap(t('branding.colors.yellow'), 'radio');
  await fillField(phone, 'name', 'Hotel Sonne');
  await pickSampleImage(phone, t('masterData.images.brandLogoUrl.add'));
  await scrollDown(phone, 2000);
  await capture(phone, 'branding-defaults');
  await scrollDown(phone, -2000);
  await capture(phone, 'branding-yellow');
  await phone.tap(t('actions.save'));
  await capture(phone, 'dashboard-yellow');
  await openRecordList(phone, 'unit');
  await capture(phone, 'master-data-empty-list');
  await goBack(phone);
  await capture(phone, 'master-data-yellow');
});

test('master data', async ({ openPhone, capture }) => {
  const phone = await openPhone(ADMIN);
  const { t } = phone;
  await openRecordList(phone, 'article');
  await phone.search('butter');
  await capture(phone, 'master-data-articles');
  await phone.tapRow('Butter, unsalted');
  await capture(phone, 'article-form');
  await scrollDown(phone, 560);
  await capture(phone, 'article-form-pack');
  await phone.tapRow(t('masterData.prices.add'));
  await phone.tapRow(t('masterData.prices.hasEnd'), 'switch');
  await fillField(phone, 'unitPrice', '79');
  await capture(phone, 'article-form-dated-price');
  await phone.tapRow(t('masterData.prices.hasEnd'), 'switch');
  await phone.tap(t('actions.done'));
  await scrollDown(phone, 2000);
  await capture(phone, 'article-form-end');
  await phone.tapRow(t('masterData.article.addBarcode'));
  await capture(phone, 'article-form-barcode');
  await goBack(phone);
  await phone.tap(t('actions.save'));
  await goBack(phone);
  await capture(phone, 'master-data');

  for (const [entity, name, fileName] of [
    ['supplier', 'Alpenmilch', 'supplier'],
    ['costCentre', 'Bar', 'cost-centre'],
    ['location', 'Kitchen', 'location'],
    ['category', 'Dairy', 'category'],
  ]) {
    await phone.tapRow(t(`masterData.entities.${entity}.title`));
    await capture(phone, `master-data-${fileName}-list`);
    await phone.search(name);
    await phone.tapRow(name);
    await capture(phone, `${fileName}-form`);
    if (entity === 'supplier') {
      await scrollDown(phone, 2000);
      await capture(phone, 'supplier-form-end');
    }
    await goBack(phone);
    await goBack(phone);
  }
});

test('people and the change log', async ({ openPhone, capture }) => {
  const phone = await openPhone(ADMIN);
  const { t } = phone;
  await openRecordList(phone, 'membership');
  await capture(phone, 'people');
  await phone.tap(t('masterData.entities.membership.new'));
  await capture(phone, 'people-invitation');
  await goBack(phone);
  await phone.tapRow('F&B director');
  await fillField(phone, 'approvalLimit', '2500');
  await phone.tap('Kitchen', 'checkbox');
  await capture(phone, 'people-limits');
  await phone.tap(t('actions.save'));
  await goBack(phone);
  await phone.tapRow(t('audit.title'));
  await phone.expectText('F&B director');
  await capture(phone, 'change-log');
  await phone.setOffline(true);
  await phone.tap(t('audit.topics.people'), 'tab');
  await phone.expectText(t('states.offlineTitle'));
  await capture(phone, 'change-log-offline');
});

test('conflicts and refusals', async ({ server, openPhone, capture }) => {
  const controller = await addSecondAdmin(server, await signInClient(server, ADMIN));
  const butter = (await controller.listItems('/articles')).find(({ name }) => name === 'Butter, unsalted');
  const phone = await openPhone(ADMIN);
  const { t } = phone;
  await phone.setOffline(true);
  await openRecordList(phone, 'article');
  await phone.search(`${butter.name} ${butter.sku}`);
  await phone.expectText(t('counts.articles', { count: 1 }));
  await phone.tapRow(butter.name);
  await fillField(
    phone,
    'name',
    'Butter, unsalted, from pasture-raised Allgäu cows, in foil-wrapped kitchen blocks',
  );
  await fillField(phone, 'taxRate', '19');
  await phone.tap(t('actions.save'));
  await capture(phone, 'master-data-not-sent');
  await goBack(phone);
  await phone.tapRow(t('masterData.entities.unit.title'));
  await phone.tap(t('masterData.entities.unit.new'));
  await fillField(phone, 'name', 'Roll');
  await phone.tap(t('actions.save'));
  await goBack(phone);

  await updateArticle(controller, butter, { name: 'Butter, sweet cream' });
  await controller.post('/units', { name: 'roll' });
  await phone.setOffline(false);
  await phone.tapRow(t('conflicts.notice', { count: 1 }));
  await capture(phone, 'edit-conflict');
  await goBack(phone);
  await phone.tapRow(t('sync.refusedCount', { count: 1 }));
  await phone.tap(t('actions.edit'));
  await capture(phone, 'master-data-refused-form');
});
