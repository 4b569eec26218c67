import { findCheaperArticles, listSwapOptions } from './betterPrice';
import { applySyncPage, getShards } from './replica';
import { buildArticle } from '../../dev/fake-server/seed';

const DAIRY = { categoryId: 'dairy', unit: 'l' };
const cream = buildArticle({ ...DAIRY, name: 'Whipping cream', unitPrice: '4.00' });

function findAlternatives(...fieldsList) {
  const articles = [cream, ...fieldsList.map((fields) => buildArticle({ ...DAIRY, ...fields }))];
  const shards = getShards(applySyncPage({}, { tombstones: [], documents: { articles } }), 'articles');
  return findCheaperArticles(shards, cream, { today: '2027-01-11' }).map(({ article, isSimilar }) => [
    article.name,
    isSimilar,
  ]);
}

function listOptions(quantity) {
  const line = { quantity, unitPrice: '6.00', article: buildArticle({ packSize: '6' }) };
  return listSwapOptions(line, { unitPrice: '10.00', article: buildArticle({ packSize: '12' }) }, 'EUR');
}

it('ranks an article that shares a word first, and does not suggest milk for cream', () => {
  expect(
    findAlternatives(
      { name: 'Milk', unitPrice: '1.00' },
      { name: 'Cream, tub', unitPrice: '15.00', packSize: '5' },
    ),
  ).toEqual([
    ['Cream, tub', true],
    ['Milk', false],
  ]);
});

it.each([
  ['another unit', { unit: 'kg' }],
  ['another category', { categoryId: 'frozen' }],
  ['an inactive article', { active: false }],
  ['the same price per base unit', { unitPrice: '1.20', packSize: '0.3' }],
])('does not offer %s', (_description, fields) => {
  expect(findAlternatives({ name: 'Cream', unitPrice: '1.00', ...fields })).toEqual([]);
});

it('swaps 4 cases of 6 for 2 cases of 12', () => {
  expect(listOptions('4')).toEqual([{ quantity: '2', saving: '4' }]);
});

it('swaps 3 cases of 6 for 1.5 cases of 12, and offers 2', () => {
  expect(listOptions('3')).toEqual([
    { quantity: '1.5', saving: '3' },
    { quantity: '2', saving: '-2' },
  ]);
});
