import { drawSignature, presentCode } from './support/counting';
import { expect, test } from './support/fixtures';
import { APPROVER, STOREKEEPER } from './support/hotel';

const BUTTER_CODE = '4006381333931';
const CASE_CODE = '14006381333938';

async function startCount(hotel, ...entries) {
  await hotel.admin.post('/barcode-assignments', { articleId: hotel.butter.id, code: BUTTER_CODE });
  const count = await hotel.admin.post('/inventory-counts', { locationId: hotel.location.id });
  for (const [article, quantity] of entries) {
    await hotel.admin.post('/count-entries', { countId: count.id, articleId: article.id, quantity });
  }
  return count;
}

async function openCount(phone) {
  await phone.openFromMore('Inventory');
  await phone.tapRow('Main store');
}

async function openScanAndGo(phone) {
  await openCount(phone);
  await phone.tap('Scan & go');
}

async function submitCount(phone) {
  await phone.tap('Review');
  await phone.tap('Submit count');
  await phone.expectText('Submit this count?');
  await phone.tap('Submit count');
}

const expectQuantity = (phone, name, quantity) =>
  expect(phone.findControl(`Quantity of ${name}: ${quantity}`)).toBeVisible();
const getCount = (hotel, count) => hotel.admin.get(`/inventory-counts/${count.id}`);
const listCounted = async (hotel, count) =>
  (await getCount(hotel, count)).lines?.map((line) => line.counted).sort();
const listStock = async (hotel) =>
  (await hotel.admin.listItems('/stock-levels')).map((level) => level.quantity);

test(
  'scanning a code three times counts 3, and holding it in view counts once',
  { tag: '@acceptance-9' },
  async ({ hotel, openPhone }) => {
    const count = await startCount(hotel, [await hotel.createArticle({ name: 'Cream' }), '0']);
    const phone = await openPhone(STOREKEEPER);
    await openScanAndGo(phone);

    await phone.page.getByTestId('scanning-viewfinder').waitFor();
    await phone.page.evaluate(async (code) => {
      for (let frame = 0; frame < 40; frame += 1) {
        window.preview.scan(code);
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    }, BUTTER_CODE);
    await expectQuantity(phone, 'Butter', 1);
    await presentCode(phone, BUTTER_CODE);
    await presentCode(phone, BUTTER_CODE);

    await expectQuantity(phone, 'Butter', 3);
    await submitCount(phone);
    await expect.poll(() => listCounted(hotel, count)).toEqual(['0', '3']);
  },
);

test(
  'an approver signs offline, and the count can no longer be edited',
  { tag: '@acceptance-10' },
  async ({ hotel, openPhone }) => {
    const count = await startCount(hotel, [hotel.butter, '4']);
    await hotel.admin.post('/count-submissions', { countId: count.id });
    const approver = await openPhone(APPROVER);
    await approver.setOffline(true);
    await approver.openTab('Approvals');
    await approver.tapRow('Review and sign');

    await approver.tap('Sign');
    await approver.expectText('Sign in the box first.');
    await drawSignature(approver);
    await approver.tap('Sign');
    await approver.expectText('Nothing is waiting');
    await approver.setOffline(false);

    await expect
      .poll(() => getCount(hotel, count))
      .toMatchObject({ status: 'approved', signedByName: 'General manager' });
    expect(await listStock(hotel)).toEqual(['4']);
    const storekeeper = await openPhone(STOREKEEPER);
    await openCount(storekeeper);
    await expect(storekeeper.page.getByRole('img', { name: 'Signature of General manager' })).toBeVisible();
    await storekeeper.expectNoText('Scan & go');
    await storekeeper.tapRow('Butter');
    await storekeeper.expectText('Movements');
    await expect(storekeeper.page.getByRole('dialog')).toHaveCount(0);
  },
);

test('two phones count one location offline, and their quantities add', async ({ hotel, openPhone }) => {
  const count = await startCount(hotel);
  const porter = {
    email: 'porter@harbour.example',
    displayName: 'Porter',
    roles: ['storekeeper'],
    approvalLimit: '0',
  };
  await hotel.admin.post('/memberships', porter);
  const [first, second] = [await openPhone(STOREKEEPER), await openPhone(porter.email)];
  for (const phone of [first, second]) {
    await phone.setOffline(true);
    await openScanAndGo(phone);
    await phone.scan(BUTTER_CODE);
  }
  await first.findControl('Quantity of Butter: 1').click({ delay: 700 });
  await first.fill('Quantity, pieces', '5');
  await first.tap('Done');
  await presentCode(second, BUTTER_CODE);
  await expectQuantity(second, 'Butter', 2);

  await Promise.all([first, second].map((phone) => phone.setOffline(false)));

  await expectQuantity(first, 'Butter', 7);
  await expectQuantity(second, 'Butter', 7);
  await submitCount(second);
  await expect
    .poll(() => getCount(hotel, count))
    .toMatchObject({ counterNames: ['Porter', 'Storekeeper'], lines: [{ counted: '7' }] });
});

test('an unknown case code is assigned, counted and undone without the camera', async ({
  hotel,
  openPhone,
}) => {
  await hotel.createArticle({ name: 'Tonic water', piecesPerPack: 24 });
  await startCount(hotel);
  const phone = await openPhone(STOREKEEPER, { preview: { isCameraDenied: true } });
  await openScanAndGo(phone);
  async function typeCode() {
    await phone.tap('Type the code');
    await phone.fill('Barcode', CASE_CODE);
    await phone.tap('Continue');
  }

  await typeCode();
  await phone.tap('Assign to article');
  await phone.search('tonic');
  await phone.tapRow('Tonic water');
  await phone.tapRow('The case of 24');
  await expectQuantity(phone, 'Tonic water', 24);
  await typeCode();
  await expectQuantity(phone, 'Tonic water', 48);
  await phone.tap('Undo');

  await expectQuantity(phone, 'Tonic water', 24);
  expect(await phone.page.evaluate(() => window.preview.playedHaptics.slice(0, 2))).toEqual([
    'warning',
    'success',
  ]);
});

test('a new hotel enters its opening stock by list, offline, with hidden expected quantities', async ({
  hotel,
  openPhone,
}) => {
  await hotel.createArticle({ name: 'Tonic water', piecesPerPack: 24, unitPrice: '12.00' });
  const phone = await openPhone(STOREKEEPER);
  await phone.setOffline(true);
  await phone.openFromMore('Inventory');
  await phone.tap('Start a count');
  await phone.tapRow('Hide expected quantities', 'switch');
  await phone.tap('Start counting');

  await phone.tap('Add an article');
  await phone.search('tonic');
  await phone.tapRow('Tonic water');
  await phone.fill('Quantity, cases', '2');
  await phone.fill('Quantity, pieces', '3');
  await phone.tap('Done');
  await phone.expectText('2 cases + 3');
  await submitCount(phone);
  await phone.expectText('€25.50');
  await phone.expectNoText(/Expected|Variance/);
  await phone.setOffline(false);

  await expect
    .poll(() => hotel.admin.listItems('/inventory-counts'))
    .toMatchObject([{ status: 'submitted', lines: [{ counted: '51' }] }]);
});

test('quantities that arrive after submission move into the recount', async ({ hotel, openPhone }) => {
  const count = await startCount(hotel, [hotel.butter, '4']);
  const [storekeeper, approver] = [await openPhone(STOREKEEPER), await openPhone(APPROVER)];
  await storekeeper.setOffline(true);
  await openScanAndGo(storekeeper);
  await storekeeper.scan(BUTTER_CODE);
  await hotel.admin.post('/count-submissions', { countId: count.id });
  await approver.openTab('Approvals');
  await approver.tap('Recount');
  await approver.fill('Reason', 'The cellar is missing');
  await approver.tap('Ask for a recount');
  await expect.poll(() => getCount(hotel, count)).toMatchObject({ status: 'recounted' });

  await storekeeper.setOffline(false);
  await storekeeper.tapRow('General manager asked for a recount');
  await storekeeper.expectText('1 of 1 counted');
  await storekeeper.tapRow('Your quantity for 1 article arrived too late');
  await storekeeper.tap('Move into the open count');
  await submitCount(storekeeper);

  await expect
    .poll(
      async () => (await hotel.admin.listItems('/inventory-counts')).find(({ round }) => round === 2).lines,
    )
    .toMatchObject([{ counted: '5' }]);
});
