import { createSelector } from '@reduxjs/toolkit';

import { orderApprovalType } from './OrderApprovalCard';
import { sumMoney } from '../../domain/money';
import { selectOrdersToDecide } from '../../store/orders';
import { selectCurrency } from '../../store/selectors';
import { sortBy } from '../../utils/collections';
import { countApprovalType } from '../counts/CountApprovalCard';
import { invoiceApprovalType } from '../invoices/InvoiceApprovalCard';
import { transferApprovalType } from '../transfers/TransferApprovalCard';

/**
 * A kind of document that approvers decide.
 *
 * @typedef {object} ApprovalType
 * @property {string} entity Also names its filter text, `approvals.types.<entity>`.
 * @property {(state: object) => object[]} selectWaiting The documents that the member may decide. Each has `createdAt`.
 * @property {(state: object) => PastDecision[]} selectDecisions
 * @property {(props: { document: object }) => JSX.Element} Card
 *
 * @typedef {object} PastDecision
 * @property {string} id The document's id.
 * @property {string} title
 * @property {string} [number]
 * @property {string} amount
 * @property {boolean} isApproved
 * @property {string} byName
 * @property {string} at
 */

/** @type {ApprovalType[]} */
export const APPROVAL_TYPES = [
  orderApprovalType,
  transferApprovalType,
  countApprovalType,
  invoiceApprovalType,
];

/** `{ id, type, document }` for everything that waits for the member, the oldest first. */
export const selectWaitingApprovals = createSelector(
  APPROVAL_TYPES.map((type) => type.selectWaiting),
  (...documentsByType) => {
    const entries = APPROVAL_TYPES.flatMap((type, index) =>
      documentsByType[index].map((document) => ({ id: document.id, rowType: type.entity, type, document })),
    );
    return sortBy(entries, (entry) => entry.document.createdAt);
  },
);

export const selectPastDecisions = createSelector(
  APPROVAL_TYPES.map((type) => type.selectDecisions),
  (...decisionsByType) => {
    const decisions = APPROVAL_TYPES.flatMap((type, index) =>
      decisionsByType[index].map((decision) => ({ ...decision, type })),
    );
    return sortBy(decisions, (decision) => decision.at, 'descending');
  },
);

/** Orders only: amounts of different document types are never added together. */
export const selectWaitingOrderTotal = createSelector(
  [selectOrdersToDecide, selectCurrency],
  (orders, currency) =>
    sumMoney(
      orders.map((order) => order.total),
      currency,
    ),
);
