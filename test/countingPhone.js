import { startSignedInPhone, STOREKEEPER } from './testPhone';
import { createFakeBackend } from '../dev/fake-server/backend';
import { buildArticle, createSeedDocuments } from '../dev/fake-server/seed';
import { getStockLevel } from '../src/domain/stockLevels';
import { startCount } from '../src/store/counts';
import { selectDocument } from '../src/store/selectors';

/**
 * A storekeeper's phone with a synced count, at a location that keeps 10 pieces at 2.00 of each article.
 * The article at index 7 is called "Article 0007" and has the barcode "A7".
 */
export async function startCountingPhone({ articleCount = 3, roles = ['storekeeper'], ...countFields } = {}) {
  const documents = createSeedDocuments();
  const [{ id: locationId }] = documents.locations;
  const articles = Array.from({ length: articleCount }, (_, index) =>
    buildArticle({ name: `Article ${String(index).padStart(4, '0')}`, barcodes: [`A${index}`] }),
  );
  const stockLevels = articles.map(({ id }) => ({
    ...getStockLevel(() => undefined, id, locationId),
    quantity: '10',
    averageCost: '2',
  }));
  documents.memberships.find(({ email }) => email === STOREKEEPER).roles = roles;
  const backend = createFakeBackend({
    documents: { ...documents, articles: [...documents.articles, ...articles], stockLevels },
    pageSize: 5000,
  });
  const phone = await startSignedInPhone(STOREKEEPER, { backend });
  const countId = await phone.dispatch(
    startCount({ locationId, categoryIds: [], hidesExpected: false, ...countFields }),
  );
  await phone.sync();
  return {
    phone,
    articles,
    locationId,
    countId,
    getCount: (id = countId) => phone.select(selectDocument, 'inventoryCounts', id),
  };
}
