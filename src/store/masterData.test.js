import { checkRecord, saveRecord, selectRecord } from './masterData';
import { selectChanges, selectMembership, selectRefusedChanges, selectToday } from './selectors';
import { ADMIN, startSignedInPhone } from '../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone(ADMIN);
});

const saveSupplier = (values, options) =>
  phone.dispatch(saveRecord({ entity: 'supplier', values, ...options }));

function createArticle(supplierId, fields) {
  const values = { name: 'Cream', supplierId, unitPrice: '2.4', datedPrices: [], barcodes: [], ...fields };
  return phone.dispatch(saveRecord({ entity: 'article', values }));
}

function getLastPayload() {
  return phone.select(selectChanges).at(-1).payload;
}

describe('offline', () => {
  let supplier;

  beforeEach(async () => {
    await phone.goOffline();
    supplier = phone.findDocument('suppliers', 'Alpenmilch');
  });

  it('shows a new article with its price from today', async () => {
    const id = await createArticle(supplier.id);

    expect(phone.select(selectRecord, 'article', id).prices).toEqual([
      { unitPrice: '2.4', validFrom: phone.select(selectToday), validTo: null },
    ]);
  });

  it('queues nothing for an unchanged form', async () => {
    await saveSupplier({ name: 'Alpenmilch' }, { baseRecord: supplier });

    expect(phone.select(selectChanges)).toEqual([]);
  });

  it('keeps another field that changed while the form was open', async () => {
    await saveSupplier({ customerNumber: 'K-1' }, { baseRecord: supplier });
    const { revision } = getLastPayload();

    await saveSupplier({ name: 'Alpenhof', customerNumber: null }, { baseRecord: supplier });

    expect(getLastPayload()).toMatchObject({
      name: 'Alpenhof',
      customerNumber: 'K-1',
      baseRevision: revision,
    });
  });

  it('reports the old revision if the same field changed while the form was open', async () => {
    await saveSupplier({ name: 'Almhof' }, { baseRecord: supplier });

    await saveSupplier({ name: 'Alpenhof' }, { baseRecord: supplier });

    expect(getLastPayload().baseRevision).toBe(supplier.revision);
  });

  it("changes the member's own roles only after the server has confirmed", async () => {
    const values = { roles: ['approver', 'admin'] };
    await phone.dispatch(
      saveRecord({ entity: 'membership', baseRecord: phone.select(selectMembership), values }),
    );
    const offlineRoles = phone.select(selectMembership).roles;

    await phone.goOnline();

    expect([offlineRoles, phone.select(selectMembership).roles]).toEqual([['admin'], ['approver', 'admin']]);
  });

  it('refuses a SKU that an unsent article of the supplier has', async () => {
    await createArticle(supplier.id, { sku: '417' });

    const error = phone.dispatch(checkRecord('article', undefined, { supplierId: supplier.id, sku: '417' }));

    expect(error.field).toBe('sku');
  });
});

it('refuses to remove the last admin', () => {
  const { id } = phone.select(selectMembership);

  const error = phone.dispatch(checkRecord('membership', id, { roles: ['requester'], active: true }));

  expect(error.message).toBe('errors.last_admin');
});

it('sends what waited for a refused record after its correction', async () => {
  await phone.goOffline();
  const supplierId = await saveSupplier({ name: 'Molkerei' });
  await createArticle(supplierId);
  phone.backend.switches.refusalCode = 'invalid_request';
  await phone.goOnline();
  await phone.goOffline();
  const [refusedChange] = phone.select(selectRefusedChanges);

  await saveSupplier({ name: 'Molkerei Süd' }, { refusedChange });

  phone = await phone.restart();
  expect(phone.select(selectChanges).map(({ payload }) => payload.name)).toEqual(['Molkerei Süd', 'Cream']);
  expect(phone.select(selectChanges)[0].docId).toBe(supplierId);
});
