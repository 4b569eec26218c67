import { createFakeBackend } from '../../../dev/fake-server/backend';
import { buildArticle } from '../../../dev/fake-server/seed';
import { REQUESTER, startSignedInPhone } from '../../../test/testPhone';
import { setCartQuantity } from '../cart';
import {
  selectArticleShards,
  selectChanges,
  selectDocuments,
  selectIsWorkspaceOpen,
  selectMembership,
  selectNow,
} from '../selectors';
import { signOut } from '../session/sessionThunks';

const countArticles = (phone) => phone.select(selectDocuments, 'articles').length;
const listStoredKeys = (phone, area) =>
  [...phone.services.storage.entries.keys()].filter((key) => key.includes(`/${area}/`));

it('loads a catalogue of several pages', async () => {
  const phone = await startSignedInPhone(REQUESTER, { backend: createFakeBackend({ pageSize: 3 }) });

  expect(countArticles(phone)).toBe(4);
});

it('restores the catalogue offline', async () => {
  const phone = await startSignedInPhone();
  await phone.goOffline();

  expect(countArticles(await phone.restart())).toBe(4);
});

it('rewrites one shard for one changed article', async () => {
  const phone = await startSignedInPhone();
  const previousShards = phone.select(selectArticleShards);

  phone.backend.writeDocuments({ articles: [buildArticle()] });
  await phone.sync();

  expect(
    phone.select(selectArticleShards).filter((shard, index) => shard !== previousShards[index]),
  ).toHaveLength(1);
});

it('fetches a page again whose shards could not be written', async () => {
  const phone = await startSignedInPhone();
  phone.backend.writeDocuments({ articles: [buildArticle()] });
  phone.services.storage.shouldFail = (method, keys) =>
    method === 'multiSet' && keys[0].includes('/replica/');
  await phone.sync();
  phone.services.storage.shouldFail = () => false;

  expect(countArticles(await phone.restart())).toBe(5);
});

it('downloads the replica again when a shard is unreadable', async () => {
  const phone = await startSignedInPhone();
  phone.services.storage.entries.set(listStoredKeys(phone, 'articles')[0], '{"truncated');

  expect(countArticles(await phone.restart())).toBe(4);
});

it('erases the replica but not the queue of a deactivated member', async () => {
  const phone = await startSignedInPhone();
  await phone.dispatch(setCartQuantity(phone.findDocument('articles', 'Whole milk'), '1'));
  phone.backend.writeDocuments({ memberships: [{ ...phone.select(selectMembership), active: false }] });

  await phone.sync();
  await new Promise((resolve) => setTimeout(resolve, 20));

  expect([
    phone.select(selectIsWorkspaceOpen),
    listStoredKeys(phone, 'replica'),
    listStoredKeys(phone, 'queue').length,
  ]).toEqual([false, [], 1]);
});

it('drops a response that arrives after sign-out', async () => {
  const phone = await startSignedInPhone();
  phone.backend.writeDocuments({ articles: [buildArticle()] });
  phone.backend.switches.delayMilliseconds = 20;
  const runningSync = phone.sync();

  await phone.dispatch(signOut());
  await runningSync;

  expect(countArticles(phone)).toBe(0);
});

it('dates a change by the server’s clock when the phone’s is wrong', async () => {
  const phone = await startSignedInPhone();
  phone.services.getTime = () => Date.now() + 86_400_000;
  await phone.sync();

  await phone.dispatch(setCartQuantity(phone.findDocument('articles', 'Whole milk'), '1'));

  expect(Date.parse(phone.select(selectChanges)[0].createdAt) - phone.select(selectNow)).toBeLessThan(60_000);
});
