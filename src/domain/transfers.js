import { z } from 'zod';

import { canDecide } from './approval';
import { noteSchema } from './inputs';
import { coversLocation, hasRole } from './roles';
import { suggestSourceLocation } from './stock';

/**
 * A transfer that is still in the queue has no number, and the status that the server should give it.
 *
 * @typedef {import('../api/schema').components['schemas']['TransferDocument']} Transfer
 */

export function getTransferTitle(transfer) {
  return `${transfer.fromLocationName} → ${transfer.toLocationName}`;
}

/** The destination bears the cost, so its approvers decide. */
export function canDecideTransfer(membership, { status, requesterId, toLocationId, value }) {
  return (
    status === 'requested' && canDecide(membership, { requesterId, locationId: toLocationId, total: value })
  );
}

/** The event of an approver's decision. Undefined for a transfer within its requester's limit. */
export function findTransferDecision(transfer) {
  return transfer.history.find(
    (event) => event.status === 'rejected' || (event.status === 'approved' && !event.isAutomatic),
  );
}

/** @param {Transfer} transfer */
export function getTransferPermissions(transfer, membership) {
  const canRequest = hasRole(membership, 'requester', 'storekeeper');
  const isOwn = canRequest && transfer.requesterId === membership.userId;
  const isSourceStorekeeper =
    hasRole(membership, 'storekeeper') && coversLocation(membership, transfer.fromLocationId);
  const isOpen = transfer.closedAt === null;
  return {
    isOwn,
    canDecide: canDecideTransfer(membership, transfer),
    canBook: transfer.status === 'approved' && isSourceStorekeeper,
    canCancel: isOpen && (isOwn || isSourceStorekeeper),
    canComment: transfer.status === 'requested' && (isOwn || hasRole(membership, 'approver')),
    canRepeat: canRequest && !isOpen,
  };
}

export function createTransferSchema(membership) {
  const locationSchema = z.string('validation.required');
  return z
    .object({
      fromLocationId: locationSchema,
      toLocationId: locationSchema,
      costCentreId: z.string().nullable(),
      note: noteSchema,
    })
    .refine((values) => values.fromLocationId !== values.toLocationId, {
      path: ['toLocationId'],
      error: 'transfers.sameLocation',
    })
    .refine(
      (values) =>
        coversLocation(membership, values.fromLocationId) || coversLocation(membership, values.toLocationId),
      { path: ['toLocationId'], error: 'transfers.ownLocationRequired' },
    );
}

/** Completes `initial` from the member's latest matching request in `transfers`, which are newest first. */
export function buildTransferDefaults(initial, { membership, locations, transfers, getDocument }) {
  const isActive = (collection, id) => Boolean(getDocument(collection, id)?.active);
  const previous = transfers.find(
    (transfer) =>
      transfer.requesterId === membership.userId &&
      ['fromLocationId', 'toLocationId'].every(
        (field) =>
          isActive('locations', transfer[field]) && (initial[field] ?? transfer[field]) === transfer[field],
      ),
  );
  const destinations = locations.filter(
    ({ id }) => id !== initial.fromLocationId && coversLocation(membership, id),
  );
  const toLocationId =
    initial.toLocationId ?? previous?.toLocationId ?? (destinations.length === 1 ? destinations[0].id : null);
  const articleIds = (initial.lines ?? []).map((line) => line.articleId);
  // Null means that the user chose no cost centre.
  const costCentreId = initial.costCentreId === undefined ? previous?.costCentreId : initial.costCentreId;
  return {
    fromLocationId:
      initial.fromLocationId ??
      previous?.fromLocationId ??
      suggestSourceLocation(locations, toLocationId, articleIds, getDocument)?.id ??
      null,
    toLocationId,
    costCentreId: isActive('costCentres', costCentreId) ? costCentreId : null,
    note: initial.note ?? '',
  };
}
