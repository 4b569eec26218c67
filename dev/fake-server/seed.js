import { randomUUID } from 'node:crypto';

export const FAKE_LOGINS = [
  'chef@seeblick.example',
  'manager@seeblick.example',
  'store@seeblick.example',
  'admin@seeblick.example',
];

function buildDocument(fields) {
  return { id: randomUUID(), revision: randomUUID(), active: true, ...fields };
}

export function buildSupplier(fields) {
  const terms = { deliveryWeekdays: [], cutOffTime: null, leadTimeDays: 1, minimumOrderValue: null };
  return buildDocument({
    email: null,
    language: 'en',
    ociUrl: null,
    customerNumber: null,
    customerNumberStatus: 'none',
    ...terms,
    ...fields,
  });
}

export function buildArticle({ unitPrice = '10.00', ...fields } = {}) {
  return buildDocument({
    supplierId: null,
    categoryId: null,
    name: 'Butter',
    sku: '',
    unit: 'piece',
    packSize: '1',
    packLabel: '',
    piecesPerPack: 1,
    soldByWeight: false,
    taxRate: '0',
    storageClass: 'ambient',
    imageUrl: null,
    prices: [{ unitPrice, validFrom: '2020-01-01', validTo: null }],
    barcodes: [],
    barcodePieceCounts: {},
    ...fields,
  });
}

/** A small hotel, by collection. */
export function createSeedDocuments() {
  const organisation = buildDocument({
    name: 'Hotel Seeblick',
    brandColor: '#173B6C',
    brandLogoUrl: null,
    currency: 'EUR',
    defaultLanguage: 'en',
    timeZone: 'Europe/Berlin',
    defaultTaxRate: '7',
  });
  const buildMember = (email, displayName, role) =>
    buildDocument({
      orgId: organisation.id,
      userId: randomUUID(),
      email,
      displayName,
      roles: [role],
      approvalLimit: '500.00',
      decisionLimit: null,
      locationIds: [],
      supplierId: null,
    });
  const [dairy, fishmonger] = [
    buildSupplier({ name: 'Alpenmilch' }),
    buildSupplier({ name: 'Fischhaus Nord' }),
  ];
  const category = buildDocument({ name: 'Dairy', icon: 'dairy' });
  const dairyFields = {
    supplierId: dairy.id,
    categoryId: category.id,
    taxRate: '7',
    storageClass: 'chilled',
  };

  return {
    organisations: [organisation],
    memberships: [
      buildMember(FAKE_LOGINS[0], 'Head chef', 'requester'),
      buildMember(FAKE_LOGINS[1], 'General manager', 'approver'),
      buildMember(FAKE_LOGINS[2], 'Storekeeper', 'storekeeper'),
      buildMember(FAKE_LOGINS[3], 'Purchasing office', 'admin'),
    ],
    locations: [buildDocument({ name: 'Main store', type: 'store', address: '' })],
    costCentres: [buildDocument({ name: 'Main kitchen', monthlyBudget: null })],
    suppliers: [dairy, fishmonger],
    categories: [category],
    articles: [
      buildArticle({
        ...dairyFields,
        name: 'Butter, unsalted',
        unit: 'kg',
        packSize: '10',
        packLabel: '40 × 250 g',
        piecesPerPack: 40,
        unitPrice: '86.00',
      }),
      buildArticle({ ...dairyFields, name: 'Butter block', unit: 'kg', packSize: '5', unitPrice: '39.50' }),
      buildArticle({
        ...dairyFields,
        name: 'Whole milk',
        unit: 'l',
        packSize: '12',
        packLabel: '12 × 1 L',
        piecesPerPack: 12,
        unitPrice: '13.20',
        barcodes: ['4006381333931'],
      }),
      buildArticle({
        supplierId: fishmonger.id,
        name: 'Salmon fillet',
        unit: 'kg',
        soldByWeight: true,
        taxRate: '7',
        storageClass: 'chilled',
        unitPrice: '24.90',
      }),
    ],
  };
}
