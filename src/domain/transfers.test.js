import { projectChanges } from './projections';
import { applySyncPage, getDocument } from './replica';
import { buildLevelId } from './stockLevels';
import { buildTransferDefaults, createTransferSchema, getTransferPermissions } from './transfers';

const createId = (digit) => '00000000-0000-4000-8000-000000000000'.replaceAll('0', digit);
const [ARTICLE_ID, STORE_ID, BAR_ID, TRANSFER_ID, WRITE_OFF_ID] = ['1', '2', '3', '5', '6'].map(createId);
const LOCATIONS = [
  { id: STORE_ID, name: 'Main store', type: 'store', active: true },
  { id: BAR_ID, name: 'Lobby bar', type: 'outlet', active: true },
];
const STOREKEEPER = {
  userId: 'user',
  displayName: 'Storekeeper',
  roles: ['storekeeper'],
  locationIds: [],
  approvalLimit: '30',
};
const STORE_LEVEL = { id: buildLevelId(ARTICLE_ID, STORE_ID), quantity: '12', averageCost: '2.5' };
const REPLICA = applySyncPage(
  {},
  { tombstones: [], documents: { locations: LOCATIONS, stockLevels: [STORE_LEVEL] } },
);

const buildChange = (entity, docId, payload) => ({
  entity,
  op: 'create',
  docId,
  payload,
  createdAt: '2027-01-11T08:00:00Z',
});
const buildRequest = (qty) =>
  buildChange('transfer', TRANSFER_ID, {
    fromLocationId: STORE_ID,
    toLocationId: BAR_ID,
    lines: [{ articleId: ARTICLE_ID, qty }],
  });
const buildBooking = (qty) =>
  buildChange('transferBooking', createId('7'), { transferId: TRANSFER_ID, quantities: [qty] });

function projectQueue(changes, membership = STOREKEEPER) {
  const collections = projectChanges(REPLICA, changes, {
    membership,
    organisation: { currency: 'EUR', timeZone: 'UTC' },
  });
  return {
    transfer: getDocument(collections, 'transfers', TRANSFER_ID),
    quantities: [STORE_ID, BAR_ID].map(
      (id) => getDocument(collections, 'stockLevels', buildLevelId(ARTICLE_ID, id))?.quantity,
    ),
  };
}

describe('a queued change', () => {
  it.each([
    ['12', 'approved'],
    ['13', 'requested'],
  ])('that requests %s pieces at 2.50 with a limit of 30 reads as %s', (qty, status) => {
    expect(projectQueue([buildRequest(qty)]).transfer.status).toBe(status);
  });

  it('moves the booked quantity once', () => {
    const { transfer, quantities } = projectQueue([buildRequest('6'), buildBooking('4'), buildBooking('4')]);

    expect(quantities).toEqual(['8', '4']);
    expect(transfer).toMatchObject({
      status: 'booked',
      value: '10.00',
      lines: [{ qty: '6', bookedQty: '4' }],
    });
  });

  it('moves nothing for a transfer that is not approved', () => {
    expect(projectQueue([buildRequest('13'), buildBooking('13')]).quantities).toEqual(['12', undefined]);
  });

  it('creates no level at a destination that the member does not see', () => {
    const membership = { ...STOREKEEPER, locationIds: [STORE_ID] };

    expect(projectQueue([buildRequest('6'), buildBooking('6')], membership).quantities).toEqual([
      '6',
      undefined,
    ]);
  });

  it('writes goods off once', () => {
    const change = buildChange('writeOff', WRITE_OFF_ID, {
      locationId: STORE_ID,
      lines: [{ articleId: ARTICLE_ID, qty: '2' }],
    });

    expect(projectQueue([change, change]).quantities).toEqual(['10', undefined]);
  });
});

it('lets only a storekeeper of the source book', () => {
  const { transfer } = projectQueue([buildRequest('6')]);
  const canBookAt = (id) => getTransferPermissions(transfer, { ...STOREKEEPER, locationIds: [id] }).canBook;

  expect([canBookAt(STORE_ID), canBookAt(BAR_ID)]).toEqual([true, false]);
});

it("starts a request at the member's only location, from the store", () => {
  const context = {
    membership: { ...STOREKEEPER, locationIds: [BAR_ID] },
    locations: LOCATIONS,
    transfers: [],
    getDocument: (collection, id) => getDocument(REPLICA, collection, id),
  };

  expect(buildTransferDefaults({}, context)).toMatchObject({
    fromLocationId: STORE_ID,
    toLocationId: BAR_ID,
  });
});

it('refuses a request within one location', () => {
  const values = { fromLocationId: BAR_ID, toLocationId: BAR_ID, costCentreId: null, note: '' };

  expect(createTransferSchema(STOREKEEPER).safeParse(values).error.issues).toMatchObject([
    { message: 'transfers.sameLocation' },
  ]);
});
