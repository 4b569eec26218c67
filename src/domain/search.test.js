import { parseBarcode } from './barcode';
import { findArticleByBarcode } from './catalogueIndex';
import { applySyncPage, getShards } from './replica';
import { searchArticles } from './search';
import { buildArticle } from '../../dev/fake-server/seed';

function buildShards(...fieldsList) {
  const articles = fieldsList.map((fields) =>
    buildArticle(typeof fields === 'string' ? { name: fields } : fields),
  );
  return getShards(applySyncPage({}, { tombstones: [], documents: { articles } }), 'articles');
}

function searchNames(shards, text, options) {
  return searchArticles(shards, { text, today: '2027-01-11', limit: 10, ...options }).articles.map(
    (article) => article.name,
  );
}

it('ignores case, accents and word order', () => {
  expect(searchNames(buildShards('Crème fraîche', 'Cream'), 'FRAICHE creme')).toEqual(['Crème fraîche']);
});

it('matches a SKU', () => {
  expect(searchNames(buildShards({ name: 'Butter', sku: 'AB-00417' }, 'Milk'), 'ab-00417')).toEqual([
    'Butter',
  ]);
});

it('matches a barcode in any GTIN form', () => {
  expect(
    searchNames(buildShards({ name: 'Gin', barcodes: ['012345678905'] }, 'Rum'), '0012345678905'),
  ).toEqual(['Gin']);
});

it('ranks a leading word before a later one, and that before part of a word', () => {
  expect(searchNames(buildShards('Buttermilk', 'Whole milk', 'Milk powder'), 'milk')).toEqual([
    'Milk powder',
    'Whole milk',
    'Buttermilk',
  ]);
});

it('ranks what the hotel orders first', () => {
  const ordered = buildArticle({ name: 'Whole milk' });
  const purchaseHistory = new Map([[ordered.id, { orderCount: 1 }]]);

  expect(searchNames(buildShards('Milk powder', ordered), 'milk', { purchaseHistory })).toEqual([
    'Whole milk',
    'Milk powder',
  ]);
});

it('tolerates a typo when nothing matches', () => {
  expect(searchNames(buildShards('Mozzarella, grated', 'Brie'), 'grated mozarella')).toEqual([
    'Mozzarella, grated',
  ]);
});

it.each(['samlon', 'slamon', 'salomn', 'salon', 'salnon', 'sallmon', 'salmin'])(
  'finds salmon for %s',
  (text) => {
    expect(searchNames(buildShards('Salmon fillet', 'Brie'), text)).toEqual(['Salmon fillet']);
  },
);

it('finds part of a word after a shorter search matched only word starts', () => {
  const shards = buildShards('Buttermilk');
  searchNames(shards, 'mi');

  expect(searchNames(shards, 'mil')).toEqual(['Buttermilk']);
});

it('widens again when letters are deleted', () => {
  const shards = buildShards('Butter', 'Buttermilk');
  searchNames(shards, 'butterm');

  expect(searchNames(shards, 'butter')).toEqual(['Butter', 'Buttermilk']);
});

it('sorts by price per base unit, with unpriced articles last', () => {
  const shards = buildShards(
    { name: 'None', prices: [] },
    { name: 'Small', unitPrice: '3' },
    { name: 'Large', unitPrice: '20', packSize: '10' },
  );

  expect(searchNames(shards, '', { sortsByPrice: true })).toEqual(['Large', 'Small', 'None']);
});

it('filters by price range', () => {
  const shards = buildShards(...['4', '5', '9', '10'].map((unitPrice) => ({ name: unitPrice, unitPrice })));

  expect(searchNames(shards, '', { minPrice: 5, maxPrice: 9 })).toEqual(['5', '9']);
});

it('leaves out inactive articles', () => {
  expect(searchNames(buildShards({ name: 'Butter', active: false }), 'butter')).toEqual([]);
});

it('returns the first results of many in order, and counts all', () => {
  const shards = buildShards(...Array.from({ length: 500 }, (_, index) => `Wine ${1499 - index}`));

  const { articles, matchCount } = searchArticles(shards, { text: 'wine', limit: 2 });

  expect([articles.map((article) => article.name), matchCount]).toEqual([['Wine 1000', 'Wine 1001'], 500]);
});

it('finds the article of a GS1-128 code', () => {
  const shards = buildShards({ name: 'Ham', barcodes: ['4012345000016'] });

  expect(
    findArticleByBarcode(shards, parseBarcode({ data: ']C101040123450000161727033110L7' }).code).article.name,
  ).toBe('Ham');
});
