import { getInboxStatus } from './inbox';
import { createChargeSchema } from './invoiceInputs';
import { matchInvoice } from './invoiceMatch';
import {
  applyCurrentReceipts,
  canDecideInvoice,
  isInvoiceable,
  isInvoiceNumberUsed,
  suggestInvoiceLines,
} from './invoices';
import { projectChanges } from './projections';
import { createReplicaEditor, getDocument } from './replica';
import invoiceCases from '../../rule-cases/invoice.json';

const [ORDER_ID, NOTE_ID, FIRST_ID, SECOND_ID] = ['a1', 'b2', 'c3', 'd4'];
const membership = { userId: 'user', displayName: 'Sales', roles: ['supplier'] };

function buildOrder(lineFields, fields) {
  const line = {
    id: 'line',
    name: 'Butter',
    quantity: '10',
    unitPrice: '2.00',
    taxRate: '7',
    receivedQty: '10',
    receivedNet: '20.00',
    invoicedQty: '0',
    ...lineFields,
  };
  return {
    id: ORDER_ID,
    number: '2027-0001',
    status: 'received',
    sentAt: '2027-01-04',
    closedAt: '2027-01-05',
    deliveryDate: '2027-01-05',
    history: [],
    lines: [line],
    ...fields,
  };
}

const buildOpenOrder = () =>
  buildOrder({ receivedQty: '0', receivedNet: '0' }, { status: 'sent', closedAt: null });
const buildChange = (entity, docId, payload, op = 'create') => ({
  entity,
  op,
  docId,
  payload,
  createdAt: '2027-01-06',
});
const buildInvoiceChange = (docId) =>
  buildChange('invoice', docId, {
    number: docId,
    lines: suggestInvoiceLines([buildOrder()], 'EUR'),
    charges: [],
    tax: '1.40',
  });

/** Returns `getDocument(collection, id)` of a replica that holds `order`, with `changes` projected. */
function project(order, ...changes) {
  const editor = createReplicaEditor({});
  editor.putDocument('orders', order);
  const collections = projectChanges(editor.getCollections(), changes, {
    membership,
    organisation: { currency: 'EUR' },
  });
  return (collection, id) => getDocument(collections, collection, id);
}

it.each(invoiceCases)('matchInvoice: $name', (invoice) => {
  expect(matchInvoice(invoice, 'EUR').kinds).toEqual(invoice.kinds);
});

describe('a new invoice', () => {
  const suggestLine = (order) => suggestInvoiceLines([order], 'EUR')[0];

  it('is prefilled with what was received and not yet invoiced', () => {
    expect(
      suggestLine(buildOrder({ receivedQty: '8', receivedNet: '16.00', invoicedQty: '5' })).quantity,
    ).toBe('3');
  });

  it('is prefilled with the price of the receipt', () => {
    expect(suggestLine(buildOrder({ receivedQty: '4.62', receivedNet: '9.93' })).unitPrice).toBe('2.15');
  });

  it('is prefilled with the ordered quantity before the first delivery', () => {
    expect(suggestLine(buildOpenOrder()).quantity).toBe('10');
  });

  it('is not offered for a declined or a fully invoiced order', () => {
    const declinedOrder = { ...buildOpenOrder(), closedAt: '2027-01-05' };

    expect([declinedOrder, buildOrder({ invoicedQty: '10' }), buildOrder()].map(isInvoiceable)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('may repeat the number of a rejected invoice or of another supplier only', () => {
    const isUsed = (fields) =>
      isInvoiceNumberUsed([{ supplierId: 'a', number: 'R-77', status: 'pending', ...fields }], {
        supplierId: 'a',
        number: 'r- 77',
      });

    expect([{}, { status: 'rejected' }, { supplierId: 'b' }].map(isUsed)).toEqual([true, false, false]);
  });

  it('stores a deduction as a negative charge', () => {
    const charge = createChargeSchema('EUR').parse({
      name: 'Deposit',
      isCredit: true,
      amount: '3,5',
      taxRate: '19',
    });

    expect(charge).toEqual({ name: 'Deposit', amount: '-3.5', taxRate: '19' });
  });
});

it('lets an approver decide only an invoice whose locations and total they cover', () => {
  const approver = { roles: ['approver'], locationIds: ['store'], decisionLimit: '100' };
  const canDecide = (fields) =>
    canDecideInvoice(approver, { status: 'pending', locationIds: ['store'], total: '100', ...fields });

  expect([{}, { locationIds: ['store', 'bar'] }, { total: '100.01' }].map(canDecide)).toEqual([
    true,
    false,
    false,
  ]);
});

describe('a queued invoice', () => {
  it('is shown with its total, and settles its order', () => {
    const findDocument = project(buildOrder(), buildInvoiceChange(FIRST_ID));

    expect(findDocument('invoices', FIRST_ID).total).toBe('21.40');
    expect(isInvoiceable(findDocument('orders', ORDER_ID))).toBe(false);
  });

  it('counts once if the replica already has it', () => {
    const findDocument = project(buildOrder(), buildInvoiceChange(FIRST_ID), buildInvoiceChange(FIRST_ID));

    expect(findDocument('orders', ORDER_ID).lines[0].invoicedQty).toBe('10');
  });

  it('is marked if another queued invoice covers its goods', () => {
    const findDocument = project(buildOrder(), buildInvoiceChange(FIRST_ID), buildInvoiceChange(SECOND_ID));

    expect(matchInvoice(findDocument('invoices', SECOND_ID), 'EUR').kinds).toEqual(['duplicate']);
  });

  it('releases its order when it is withdrawn', () => {
    const withdrawal = buildChange('invoiceWithdrawal', 'withdrawal', { invoiceId: FIRST_ID });
    const findDocument = project(buildOrder(), buildInvoiceChange(FIRST_ID), withdrawal);

    expect(isInvoiceable(findDocument('orders', ORDER_ID))).toBe(true);
  });

  it('releases its order when it is rejected', () => {
    const rejection = buildChange('invoiceDecision', 'decision', {
      invoiceId: FIRST_ID,
      decision: 'reject',
      reason: 'Wrong',
    });

    expect(
      isInvoiceable(project(buildOrder(), buildInvoiceChange(FIRST_ID), rejection)('orders', ORDER_ID)),
    ).toBe(true);
  });

  it('matches once its goods are received', () => {
    const invoice = project(buildOpenOrder(), buildInvoiceChange(FIRST_ID))('invoices', FIRST_ID);

    expect(matchInvoice(invoice, 'EUR').kinds).toEqual(['notReceived']);
    expect(matchInvoice(applyCurrentReceipts(invoice, project(buildOrder())), 'EUR').kinds).toEqual([]);
  });
});

describe("a supplier's queued action", () => {
  const confirmation = buildChange('orderConfirmation', 'event', {
    orderId: ORDER_ID,
    deliveryDate: '2027-01-08',
  });
  const note = buildChange('deliveryNote', NOTE_ID, { orderId: ORDER_ID, number: 'LS-1' });

  it.each([
    ['new', []],
    ['confirmed', [confirmation]],
    ['dispatched', [confirmation, note]],
    ['confirmed', [confirmation, note, buildChange('deliveryNote', NOTE_ID, undefined, 'delete')]],
    ['declined', [buildChange('orderClosure', 'event', { orderId: ORDER_ID, reason: 'Out of stock' })]],
  ])('gives the inbox status %s', (status, changes) => {
    expect(getInboxStatus(project(buildOpenOrder(), ...changes)('orders', ORDER_ID))).toBe(status);
  });

  it('moves the delivery date', () => {
    expect(project(buildOpenOrder(), confirmation)('orders', ORDER_ID).deliveryDate).toBe('2027-01-08');
  });
});
