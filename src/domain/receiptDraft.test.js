import {
  addSubstitute,
  buildReceiptPayload,
  createReceiptDraft,
  evaluateDraftLines,
  isDraftOutdated,
  listUnmeasuredLines,
  readLabelFields,
  rebaseDraft,
  restoreReceiptDraft,
  updateDraftLine,
} from './receiptDraft';
import { findOtherReceivedPrice, isQuantityDeviation, isTemperatureDeviation } from './receiptRules';
import quantityCases from '../../rule-cases/receiptQuantity.json';
import temperatureCases from '../../rule-cases/temperature.json';

const LINE_DEFAULTS = {
  quantity: '5',
  receivedQty: '0',
  unitPrice: '10.00',
  unit: 'kg',
  packSize: '1',
  soldByWeight: false,
  storageClass: 'ambient',
};

const buildOrder = (...lines) => ({
  id: 'order',
  locationId: 'store',
  lines: lines.map((fields, index) => ({ ...LINE_DEFAULTS, id: `line${index}`, ...fields })),
});
const evaluateLines = (draft, order) => evaluateDraftLines(draft, order, () => LINE_DEFAULTS);
const buildPayload = (draft, order) =>
  buildReceiptPayload(order.id, draft, evaluateLines(draft, order), () => 'id');

/** A draft in which each of `edits` is applied to the line with its index. */
const editDraft = (order, ...edits) =>
  edits.reduce(
    (draft, fields, index) => updateDraftLine(draft, `line${index}`, fields),
    createReceiptDraft(order),
  );

function evaluateSingleLine(orderLineFields, edit) {
  const order = buildOrder(orderLineFields);
  return evaluateLines(editDraft(order, edit), order)[0];
}

it.each(quantityCases)('isQuantityDeviation $name', ({ qty, expected, ...orderLine }) => {
  expect(isQuantityDeviation(orderLine, qty)).toBe(expected);
});

it.each(temperatureCases)('isTemperatureDeviation $name', ({ storageClass, celsius, expected }) => {
  expect(isTemperatureDeviation(storageClass, celsius)).toBe(expected);
});

it('prefills a second receipt with what is outstanding', () => {
  const order = buildOrder({ quantity: '4', receivedQty: '6' }, { quantity: '4' });

  expect(createReceiptDraft(order).lines.map((line) => line.qty)).toEqual(['0', '4']);
});

it('requires a reason on both a surplus and a missing line', () => {
  const order = buildOrder({}, {});

  const lines = evaluateLines(editDraft(order, { qty: '10' }, { qty: '0' }), order);

  expect(lines.map((line) => line.problem)).toEqual(['reason', 'reason']);
});

it('drops the reason when the quantity is corrected', () => {
  expect(evaluateSingleLine({}, { qty: '5', reason: 'short' }).reason).toBeNull();
});

it('sets the reason for another price', () => {
  expect(evaluateSingleLine({}, { unitPrice: '10.5' })).toMatchObject({ reason: 'price', problem: null });
});

it.each([
  ['8', '', 'note'],
  ['8', ' ', 'note'],
  ['8', 'Used at once', null],
  ['4,5', '', null],
  ['−40', '', null],
  ['-40.1', '', 'temperature'],
  ['100.1', 'Hot', 'temperature'],
  ['-', '', 'temperature'],
])('evaluates %s °C on a chilled line with the note "%s"', (temperatureText, note, expected) => {
  expect(evaluateSingleLine({ storageClass: 'chilled' }, { temperatureText, note }).problem).toBe(expected);
});

it('requires a price for a substitute that has none', () => {
  const order = buildOrder({});

  const lines = evaluateLines(addSubstitute(createReceiptDraft(order), 'margarine', null), order);

  expect(lines[1]).toMatchObject({ reason: 'substitute', problem: 'price' });
});

it('lists cold lines as unmeasured only while none has a temperature', () => {
  const order = buildOrder({ storageClass: 'chilled' }, { storageClass: 'frozen' }, {});
  const countUnmeasured = (...edits) =>
    listUnmeasuredLines(evaluateLines(editDraft(order, ...edits), order)).length;

  expect([countUnmeasured(), countUnmeasured({ temperatureText: '3' })]).toEqual([2, 0]);
});

it('is outdated by a colleague’s receipt until it is rebased', () => {
  const draft = createReceiptDraft(buildOrder({}));
  const order = buildOrder({ receivedQty: '2' });

  expect([isDraftOutdated(draft, order), isDraftOutdated(rebaseDraft(draft, order), order)]).toEqual([
    true,
    false,
  ]);
});

it('sums the weights of different labels into the quantity of a line sold by weight', () => {
  const labels = [
    ['first', '2.3'],
    ['second', '2.32'],
    ['first', '2.3'],
  ];

  const line = labels.reduce(
    (current, [text, netWeightKg]) => ({ ...current, ...readLabelFields(current, { netWeightKg }, text) }),
    evaluateSingleLine({ soldByWeight: true }, {}),
  );

  expect(line.qty).toBe('4.62');
});

it('omits a line that was already complete from the payload', () => {
  const order = buildOrder({ receivedQty: '5' }, {});

  expect(buildPayload(createReceiptDraft(order), order).lines).toMatchObject([{ orderLineId: 'line1' }]);
});

it('closes no remainder if nothing remains', () => {
  const order = buildOrder({});

  expect(buildPayload(createReceiptDraft(order, { closeReason: 'Sold out' }), order).closeReason).toBeNull();
});

it('restores the draft of a payload', () => {
  const order = buildOrder({ storageClass: 'chilled' }, { receivedQty: '5' });
  const edit = { qty: '3', reason: 'damaged', temperatureText: '3,4', probe: { id: 'AA', name: 'Probe' } };
  const payload = buildPayload(addSubstitute(editDraft(order, edit), 'margarine', '7'), order);

  expect(buildPayload(restoreReceiptDraft(order, payload), order)).toEqual(payload);
});

it.each([
  ['147.84', null],
  ['152.46', '33'],
])('derives another received price from the net value %s', (receivedNet, expected) => {
  expect(findOtherReceivedPrice({ receivedQty: '4.62', receivedNet, unitPrice: '32.00' }, 'EUR')).toBe(
    expected,
  );
});
