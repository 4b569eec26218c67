import { assignColumn, chooseInitialGroup, listOpenFields, suggestMapping } from './priceLists';

const CANDIDATES = { sku: ['No'], name: ['Item'], unitPrice: ['Price'], barcode: ['EAN'] };

it('takes the only column that fits a field', () => {
  expect(suggestMapping(CANDIDATES)).toMatchObject({ unitPrice: 'Price', barcode: 'EAN', category: null });
});

it('leaves a field open when several columns fit it', () => {
  const mapping = suggestMapping({ ...CANDIDATES, barcode: ['EAN', 'Case EAN'] });

  expect(listOpenFields(mapping)).toEqual(['barcode']);
});

it('leaves a required field open when no column fits it', () => {
  expect(listOpenFields(suggestMapping({ ...CANDIDATES, sku: [] }))).toEqual(['sku']);
});

it('moves a column from one optional field to another', () => {
  expect(assignColumn(suggestMapping(CANDIDATES), 'category', 'EAN')).toMatchObject({
    barcode: null,
    category: 'EAN',
  });
});

it('lets two required fields share a column', () => {
  expect(assignColumn(suggestMapping(CANDIDATES), 'sku', 'Item')).toMatchObject({
    sku: 'Item',
    name: 'Item',
  });
});

it('opens the review on the problems when nothing else would change', () => {
  expect(chooseInitialGroup({ new: 0, changed: 0, unchanged: 40, problems: 2 })).toBe('problems');
});
