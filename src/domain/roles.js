/** @typedef {import('../api/schema').components['schemas']['MembershipDocument']} Membership */

export const STAFF_ROLES = ['requester', 'approver', 'storekeeper', 'admin'];

/** @param {Membership} membership */
export function hasRole(membership, ...roles) {
  return roles.some((role) => membership.roles.includes(role));
}

/** An empty `locationIds` means all locations. */
export function coversLocation(membership, locationId) {
  return membership.locationIds.length === 0 || membership.locationIds.includes(locationId);
}

/** A requester may give an article its first barcode only. */
export function canAssignBarcode(membership, article) {
  return (
    hasRole(membership, 'storekeeper', 'admin') ||
    (hasRole(membership, 'requester') && article.barcodes.length === 0)
  );
}
