import Big from 'big.js';
import { differenceInCalendarDays, parseISO } from 'date-fns';

import { isWithinLimit } from './approval';
import { calculateUninvoicedQuantity, isSameNet, listPricedLines } from './invoiceMatch';
import { calculateOrderTotals, roundMoney, sumMoney } from './money';
import { isPositive } from './quantity';
import { coversLocation, hasRole } from './roles';
import { sortBy } from '../utils/collections';
import { memoizeByObject } from '../utils/memoize';

/** @typedef {import('../api/schema').components['schemas']['InvoiceDocument']} Invoice */

const DEFAULT_PAYMENT_TERM_DAYS = 14;
const UNIT_PRICE_DECIMALS = 4;

/** Only the projection of a queued invoice has `expectedStatus`. */
export function isInvoiceUnsent(invoice) {
  return invoice.status === 'pending' && invoice.expectedStatus !== undefined;
}

/** The claim is the supplier's, so the approver who recorded an invoice may also decide it. */
export function canDecideInvoice(membership, invoice) {
  return (
    invoice.status === 'pending' &&
    hasRole(membership, 'approver') &&
    invoice.locationIds.every((locationId) => coversLocation(membership, locationId)) &&
    isWithinLimit(invoice.total, membership.decisionLimit)
  );
}

export function canWithdrawInvoice(membership, invoice) {
  return (
    invoice.status === 'pending' &&
    invoice.recorderId === membership.userId &&
    (hasRole(membership, 'supplier') || hasRole(membership, 'approver'))
  );
}

/** A void invoice claims neither goods nor its number. */
export function isInvoiceVoid(invoice) {
  return invoice.status === 'rejected' || invoice.status === 'withdrawn';
}

/** The average price at which an order line or an invoice line was received, or else `orderedUnitPrice`. */
export function calculateReceivedPrice({ receivedQty, receivedNet }, orderedUnitPrice, currency) {
  if (!isPositive(receivedQty)) return orderedUnitPrice;
  const average = Big(receivedNet).div(receivedQty).round(UNIT_PRICE_DECIMALS).toFixed();
  const isReproducing = (unitPrice) => isSameNet({ quantity: receivedQty, unitPrice }, receivedNet, currency);
  return [orderedUnitPrice, roundMoney(average, currency)].find(isReproducing) ?? average;
}

/** What was received and not yet invoiced. Before the first delivery, the ordered quantity stands in. */
function suggestQuantity(order, line) {
  const isUndelivered = order.status === 'sent' && order.closedAt === null;
  return calculateUninvoicedQuantity({
    receivedQty: isUndelivered ? line.quantity : line.receivedQty,
    coveredQty: line.invoicedQty,
  });
}

export function isInvoiceable(order) {
  return order.sentAt !== null && order.lines.some((line) => isPositive(suggestQuantity(order, line)));
}

/** The payload lines of a new invoice for `orders`. Lines that earlier invoices settle are left out. */
export function suggestInvoiceLines(orders, currency) {
  return orders.flatMap((order) =>
    order.lines
      .filter((line) => !isPositive(line.invoicedQty) || isPositive(suggestQuantity(order, line)))
      .map((line) => ({
        orderId: order.id,
        orderLineId: line.id,
        quantity: suggestQuantity(order, line),
        unitPrice: calculateReceivedPrice(line, line.unitPrice, currency),
      })),
  );
}

/** The days between date and due date on the supplier's latest invoice. */
export function suggestPaymentTermDays(invoices, supplierId) {
  const [latest] = sortBy(
    invoices.filter((invoice) => invoice.supplierId === supplierId),
    (invoice) => invoice.createdAt,
    'descending',
  );
  return latest
    ? differenceInCalendarDays(parseISO(latest.dueDate), parseISO(latest.invoiceDate))
    : DEFAULT_PAYMENT_TERM_DAYS;
}

const normaliseNumber = (number) => number.toLowerCase().replace(/\s+/g, '');

export function isInvoiceNumberUsed(invoices, { supplierId, number }) {
  return invoices.some(
    (invoice) =>
      invoice.supplierId === supplierId &&
      !isInvoiceVoid(invoice) &&
      normaliseNumber(invoice.number) === normaliseNumber(number),
  );
}

const indexOrderLines = memoizeByObject((order) => new Map(order.lines.map((line) => [line.id, line])));

function findOrderLine({ orderId, orderLineId }, getDocument) {
  const order = getDocument('orders', orderId);
  return order && indexOrderLines(order).get(orderLineId);
}

/**
 * Completes an invoice's payload from its orders. A line whose order is not in the replica is left out, and a
 * null `payload.tax` is calculated.
 */
export function buildInvoiceDraft(payload, getDocument, currency) {
  const lines = payload.lines.flatMap((line) => {
    const orderLine = findOrderLine(line, getDocument);
    if (!orderLine) return [];
    const { name, soldByWeight, taxRate, receivedQty, receivedNet } = orderLine;
    const ordered = { orderedQty: orderLine.quantity, orderedUnitPrice: orderLine.unitPrice };
    return {
      ...line,
      ...ordered,
      name,
      soldByWeight,
      taxRate,
      receivedQty,
      receivedNet,
      coveredQty: orderLine.invoicedQty,
    };
  });
  const orders = [...new Set(lines.map((line) => line.orderId))].map((id) => getDocument('orders', id));
  const totals = calculateOrderTotals({
    currency,
    lines: listPricedLines({ lines, charges: payload.charges }),
  });
  const tax = payload.tax ?? totals.tax;
  return {
    ...payload,
    supplierName: orders[0]?.supplierName ?? '',
    orders: orders.map(({ id, number }) => ({ id, number })),
    locationIds: [...new Set(orders.map((order) => order.locationId))],
    lines,
    net: totals.net,
    tax,
    total: sumMoney([totals.net, tax], currency),
  };
}

/** A receipt gives the invoice no new version, so a pending invoice takes the received values from its orders. */
export function applyCurrentReceipts(invoice, getDocument) {
  if (invoice.status !== 'pending') return invoice;
  const lines = invoice.lines.map((line) => {
    const { receivedQty, receivedNet } = findOrderLine(line, getDocument) ?? line;
    return { ...line, receivedQty, receivedNet };
  });
  return { ...invoice, lines };
}

export function buildLinePayload({ orderId, orderLineId, quantity, unitPrice }) {
  return { orderId, orderLineId, quantity, unitPrice };
}

/** The payload with which a void `invoice` is recorded again. Its file stays with the void one. */
export function buildCorrectionPayload({ supplierId, number, invoiceDate, dueDate, lines, charges }) {
  return {
    supplierId,
    number,
    invoiceDate,
    dueDate,
    lines: lines.map(buildLinePayload),
    charges,
    tax: null,
    fileUrl: null,
  };
}
