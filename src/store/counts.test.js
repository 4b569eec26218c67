import {
  addToSubtotal,
  joinUnclosedCount,
  moveRefusedEntries,
  removeSubtotals,
  selectLateEntries,
  selectOwnSubtotal,
  setSubtotal,
} from './countEntries';
import {
  cancelCount,
  requestRecount,
  selectCountArticles,
  selectCountLines,
  selectCountProgress,
  selectCountSummary,
  selectUnclosedCount,
  signCount,
  startCount,
  submitCount,
} from './counts';
import { selectChanges, selectDocuments, selectRefusedChanges } from './selectors';
import { startCountingPhone } from '../../test/countingPhone';
import { startSignedInPhone, STOREKEEPER } from '../../test/testPhone';
import { collapseCountEntries } from '../domain/counts';

const listCounted = (phone, count) => phone.select(selectCountLines, count).map((line) => line.counted);

async function syncWithRefusal(phone, refusalCode) {
  phone.backend.switches.refusalCode = refusalCode;
  await phone.goOnline();
  phone.backend.switches.refusalCode = null;
}

it('counts every one of several scans that are still being stored', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();

  await Promise.all(
    [1, 1, 12].map((pieces) => phone.dispatch(addToSubtotal(countId, articles[0].id, pieces))),
  );

  expect(listCounted(phone, getCount())).toEqual(['14', null, null]);
});

it('keeps offline entries when the app is killed', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.goOffline();
  await phone.dispatch(setSubtotal(countId, articles[1].id, '4.5'));
  const count = getCount();

  expect(listCounted(await phone.restart(), count)).toEqual([null, '4.5', null]);
});

it('replaces its own subtotal after a restart', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.dispatch(setSubtotal(countId, articles[0].id, '4'));
  const count = getCount();
  const restartedPhone = await phone.restart();

  await restartedPhone.dispatch(setSubtotal(countId, articles[0].id, '5'));

  expect(listCounted(restartedPhone, count)).toEqual(['5', null, null]);
});

describe('two phones on one login', () => {
  async function countOnBothPhones() {
    const context = await startCountingPhone();
    const { phone, articles, countId } = context;
    const otherPhone = await startSignedInPhone(STOREKEEPER, { backend: phone.backend });
    await phone.goOffline();
    await phone.dispatch(addToSubtotal(countId, articles[0].id, 3));
    await otherPhone.dispatch(addToSubtotal(countId, articles[0].id, 2));
    await otherPhone.goOnline();
    await phone.sync();
    return { ...context, otherPhone };
  }

  it('add up', async () => {
    const { phone, getCount } = await countOnBothPhones();

    expect(listCounted(phone, getCount())).toEqual(['5', null, null]);
  });

  it("can remove each other's subtotal", async () => {
    const { phone, otherPhone, articles, countId, getCount } = await countOnBothPhones();
    const subtotal = otherPhone.select(selectOwnSubtotal, getCount(), articles[0].id);

    await phone.dispatch(removeSubtotals(countId, articles[0].id, [subtotal]));

    expect(listCounted(phone, getCount())).toEqual(['3', null, null]);
  });
});

it("collapses a count's offline scans into one pending change", async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.goOffline();
  for (const { id } of articles) await phone.dispatch(addToSubtotal(countId, id, 1));
  await phone.dispatch(submitCount(getCount()));

  const entities = collapseCountEntries(phone.select(selectChanges)).map((change) => change.entity);

  expect(entities).toEqual(['countEntry', 'countSubmission']);
});

it('does not count a scan twice after a lost response', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  phone.backend.switches.losesResponses = true;
  await phone.dispatch(addToSubtotal(countId, articles[0].id, 1));
  await phone.sync();
  phone.backend.switches.losesResponses = false;
  await phone.dispatch(addToSubtotal(countId, articles[0].id, 1));
  await phone.sync();

  expect(listCounted(phone, getCount())).toEqual(['2', null, null]);
});

it('stores a scan as one small entry, whatever is queued before it', async () => {
  const { phone, articles, countId } = await startCountingPhone({ articleCount: 40 });
  await phone.goOffline();
  for (const { id } of articles) await phone.dispatch(addToSubtotal(countId, id, 1));
  const multiSet = jest.spyOn(phone.services.storage, 'multiSet');

  await phone.dispatch(addToSubtotal(countId, articles[0].id, 1));

  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([, json]) => json.length < 500))).toEqual([
    true,
  ]);
});

it('keeps the list of articles until one is added', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.dispatch(addToSubtotal(countId, articles[0].id, 1));
  const listedArticles = phone.select(selectCountArticles, getCount());

  await phone.dispatch(addToSubtotal(countId, articles[1].id, 1));
  expect(phone.select(selectCountArticles, getCount())).toBe(listedArticles);

  await phone.dispatch(addToSubtotal(countId, phone.findDocument('articles', 'Whole milk').id, 1));
  expect(phone.select(selectCountProgress, getCount())).toEqual({ lineCount: 4, countedLineCount: 3 });
});

it('values counted lines only, and an added article at its price per piece', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.dispatch(setSubtotal(countId, articles[0].id, '7'));
  await phone.dispatch(setSubtotal(countId, phone.findDocument('articles', 'Whole milk').id, '2'));

  expect(phone.select(selectCountSummary, getCount())).toEqual({
    lineCount: 4,
    countedLineCount: 2,
    varianceLineCount: 2,
    value: '16.20',
    varianceValue: '-3.80',
    shortfallValue: '-6.00',
    surplusValue: '2.20',
  });
});

it('does not value a submitted count again after a scan elsewhere', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  const lines = [{ articleId: articles[0].id, expected: '10', counted: '9', unitCost: '2' }];
  const submittedCount = { ...getCount(), status: 'submitted', lines };
  const valuedLines = phone.select(selectCountLines, submittedCount);

  await phone.dispatch(addToSubtotal(countId, articles[1].id, 1));

  expect(phone.select(selectCountLines, submittedCount)).toBe(valuedLines);
});

it('refuses an entry once the count is submitted', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone();
  await phone.dispatch(submitCount(getCount()));

  await expect(phone.dispatch(setSubtotal(countId, articles[0].id, '1'))).rejects.toMatchObject({
    code: 'count_read_only',
  });
});

it('shows the adjusted stock after signing offline', async () => {
  const { phone, articles, countId, getCount } = await startCountingPhone({
    roles: ['storekeeper', 'approver'],
  });
  await phone.goOffline();
  await phone.dispatch(setSubtotal(countId, articles[0].id, '7'));
  await phone.dispatch(submitCount(getCount()));

  await phone.dispatch(
    signCount(getCount(), phone.select(selectCountLines, getCount()), 'data:image/png;base64,AAAA'),
  );

  expect(
    phone
      .select(selectDocuments, 'stockLevels')
      .map((level) => level.quantity)
      .sort(),
  ).toEqual(['10', '10', '7']);
  expect(phone.select(selectChanges).at(-1).payload.lines).toEqual([
    { articleId: articles[0].id, counted: '7' },
  ]);
});

describe('entries that were refused for being late', () => {
  async function createLateEntry() {
    const context = await startCountingPhone({ roles: ['storekeeper', 'approver'] });
    const { phone, articles, countId, getCount } = context;
    await phone.dispatch(setSubtotal(countId, articles[0].id, '7'));
    await phone.sync();
    await phone.dispatch(setSubtotal(countId, articles[1].id, '3'));
    await syncWithRefusal(phone, 'count_read_only');
    return { ...context, entry: phone.select(selectLateEntries, getCount())[0] };
  }

  it('move into the recount', async () => {
    const { phone, entry, locationId, getCount } = await createLateEntry();
    await phone.dispatch(submitCount(getCount()));
    await phone.dispatch(requestRecount(getCount(), 'Cellar is missing'));

    await phone.dispatch(moveRefusedEntries(entry));
    await phone.sync();

    expect(listCounted(phone, phone.select(selectUnclosedCount, locationId))).toEqual(['7', '3', null]);
    expect(phone.select(selectChanges)).toEqual([]);
  });

  it('move into the count that replaces a cancelled one', async () => {
    const { phone, entry, locationId, getCount } = await createLateEntry();
    await phone.dispatch(cancelCount(getCount()));
    const nextId = await phone.dispatch(startCount({ locationId, categoryIds: [], hidesExpected: false }));

    await phone.dispatch(moveRefusedEntries(entry));
    await phone.sync();

    expect(listCounted(phone, getCount(nextId))).toEqual([null, '3', null]);
  });

  it('stay in the queue while no count can take them', async () => {
    const { phone, entry, getCount } = await createLateEntry();
    await phone.dispatch(submitCount(getCount()));

    await expect(phone.dispatch(moveRefusedEntries(entry))).rejects.toMatchObject({
      code: 'count_target_missing',
    });
    expect(phone.select(selectRefusedChanges)).toEqual([entry]);
  });
});

it('moves the entries of a refused second count into the first', async () => {
  const { phone, articles, locationId, getCount } = await startCountingPhone();
  await phone.goOffline();
  const secondId = await phone.dispatch(startCount({ locationId, categoryIds: [], hidesExpected: false }));
  await phone.dispatch(setSubtotal(secondId, articles[2].id, '5'));
  await syncWithRefusal(phone, 'count_already_open');

  await phone.dispatch(joinUnclosedCount(phone.select(selectRefusedChanges)[0]));
  await phone.sync();

  expect(listCounted(phone, getCount())).toEqual([null, null, '5']);
  expect(phone.select(selectChanges)).toEqual([]);
});
