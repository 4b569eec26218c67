// Finds and groups the orders whose goods are expected.
import { z } from 'zod';

import { isAwaitingDelivery } from './orders';
import { sortBy } from '../utils/collections';
import { convertToLocalTime } from '../utils/dates';

const TYPED_TIME = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/;

/** `orders` are open. Each group is sorted by delivery date, then by supplier. */
export function groupDeliveries(orders, today) {
  const sorted = sortBy(orders, (order) => `${order.deliveryDate} ${order.supplierName}`);
  return {
    overdue: sorted.filter((order) => order.deliveryDate < today),
    today: sorted.filter((order) => order.deliveryDate === today),
    later: sorted.filter((order) => order.deliveryDate > today),
  };
}

/** Printed numbers differ in case, spaces and punctuation from their barcodes. */
const normaliseNumber = (number) => number.toUpperCase().replace(/[\s\-–_./#]/g, '');

/**
 * Returns `{ order, deliveryNoteNo }` for each sent order that has `number` as its own or as that of a
 * delivery note. Closed orders are returned only if no open one matches.
 */
export function findDeliveries(number, { orders, deliveryNotes }) {
  const expected = normaliseNumber(number);
  const isMatch = (candidate) => Boolean(candidate && expected) && normaliseNumber(candidate) === expected;
  const matchingNotes = deliveryNotes.filter((note) => isMatch(note.number));
  const matches = orders
    .filter((order) => order.sentAt)
    .flatMap((order) => {
      const noteNumber = matchingNotes.find((note) => note.orderId === order.id)?.number;
      const deliveryNoteNo = [noteNumber, order.deliveryNoteNo].find(isMatch) ?? null;
      return deliveryNoteNo || isMatch(order.number) ? { order, deliveryNoteNo } : [];
    });
  const openMatches = matches.filter(({ order }) => isAwaitingDelivery(order));
  return openMatches.length > 0 ? openMatches : matches;
}

/** The number of the supplier's oldest delivery note that none of `receipts` has used, or null. */
export function findUnusedNoteNumber(deliveryNotes, receipts) {
  const usedNumbers = receipts
    .filter((receipt) => receipt.status === 'posted')
    .map((receipt) => receipt.deliveryNoteNo);
  const notes = sortBy(deliveryNotes, (note) => note.createdAt);
  return notes.find((note) => !usedNumbers.includes(note.number))?.number ?? null;
}

/** Reads `7`, `730`, `7.30` or `07:30`, since a number keypad has no colon, and gives 'HH:mm'. */
export const arrivalTimeSchema = z
  .string()
  .trim()
  .regex(TYPED_TIME, 'validation.arrivalTime')
  .transform((text) => {
    const [, hours, minutes = '00'] = TYPED_TIME.exec(text);
    return `${hours.padStart(2, '0')}:${minutes}`;
  });

/** The inverse of `convertToLocalTime`. The second step corrects for a change of offset in between. */
export function convertToInstant(localTime, timeZone) {
  const parseAsUtc = (time) => Date.parse(`${time}:00Z`);
  const correct = (instant) =>
    instant + parseAsUtc(localTime) - parseAsUtc(convertToLocalTime(instant, timeZone));
  return new Date(correct(correct(parseAsUtc(localTime)))).toISOString();
}
