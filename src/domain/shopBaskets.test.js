import { randomUUID } from 'node:crypto';

import { addCartLines, EMPTY_CART, priceLine } from './cart';
import { planReorder } from './orders';
import { projectChanges } from './projections';
import { createReplicaEditor, getDocument } from './replica';
import { getBasketStatus, indexShopItems } from './shopBaskets';

const WHISK = { id: 'whisk', name: 'Whisk', unitPrice: '4.50', taxRate: '20' };
const BASKET = {
  id: randomUUID(),
  supplierId: 'gastro',
  expiresAt: '2027-01-25T08:00:00.123456Z',
  items: [WHISK, { ...WHISK, id: 'ladle', name: 'Ladle' }],
};
const LINE = { articleId: null, shopItemId: 'whisk', name: 'Whisk', quantity: '2', note: '' };

function buildContext({ now = '2027-01-25T07:59Z', active = true, baskets = [BASKET] } = {}) {
  return {
    getDocument: (collection) => (collection === 'suppliers' ? { active } : undefined),
    shopItems: indexShopItems(baskets),
    now: Date.parse(now),
  };
}

it('keeps one cart line per shop item', () => {
  const cart = addCartLines(EMPTY_CART, [LINE, { ...LINE, shopItemId: 'ladle' }, LINE], randomUUID);

  expect(cart.lines).toMatchObject([
    { articleId: null, shopItemId: 'whisk', quantity: '4' },
    { articleId: null, shopItemId: 'ladle', quantity: '2' },
  ]);
});

it.each([
  ['a valid basket', {}, '4.50'],
  ['an expired basket', { now: '2027-01-25T08:01Z' }, null],
  ['an inactive supplier', { active: false }, null],
  ['a missing basket', { baskets: [] }, null],
])('prices a line of %s', (_name, options, expectedPrice) => {
  expect(priceLine(LINE, buildContext(options)).unitPrice).toBe(expectedPrice);
});

it('re-orders a line while its basket is valid', () => {
  expect(planReorder([LINE], buildContext()).lines).toMatchObject([
    { shopItemId: 'whisk', priceAtAdd: '4.50' },
  ]);
});

it('names a line of an expired basket instead of re-ordering it', () => {
  expect(planReorder([LINE], buildContext({ now: '2027-02-01T00:00Z' }))).toMatchObject({
    lines: [],
    skippedShopNames: ['Whisk'],
  });
});

it.each([
  ['sent', 'ordered'],
  ['rejected', 'new'],
])('gives a basket with a %s order the status %s', (status, expectedStatus) => {
  const orders = [{ supplierId: 'gastro', status, lines: [LINE] }];

  expect(getBasketStatus(BASKET, EMPTY_CART, orders)).toBe(expectedStatus);
});

it("shows a queued order with the shop item's name and tax", () => {
  const editor = createReplicaEditor({});
  editor.putDocument('shopBaskets', BASKET);
  const lines = [{ articleId: null, shopItemId: 'whisk', quantity: '2', expectedUnitPrice: '4.50' }];
  const change = { entity: 'order', op: 'create', docId: randomUUID(), payload: { lines } };

  const collections = projectChanges(editor.getCollections(), [change], {
    membership: { approvalLimit: null },
    organisation: { currency: 'EUR', defaultTaxRate: '7' },
  });

  expect(getDocument(collections, 'orders', change.docId)).toMatchObject({
    total: '10.80',
    lines: [{ name: 'Whisk' }],
  });
});
