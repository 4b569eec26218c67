import { randomUUID } from 'node:crypto';

import { signInClient } from '../../dev/environment/apiClient';

const ARTICLE_COUNT = 24;
const ROLE_SETS = [
  ['requester'],
  ['requester', 'storekeeper'],
  ['approver'],
  ['approver', 'requester'],
  ['storekeeper'],
  ['admin', 'storekeeper'],
];

/** A new organisation with two locations, two suppliers, some articles and one member per role set. */
export async function createHotel(server) {
  const domain = `${randomUUID()}.example`;
  await server.createOrganisation(domain, `owner@${domain}`);
  const owner = await signInClient(server, `owner@${domain}`);
  await owner.post('/locations', { name: 'Bar', type: 'outlet' });
  const dairy = await owner.post('/suppliers', { name: 'Dairy', email: `dairy@${domain}` });
  // Most orders go to a supplier without an address, because drawing PDFs would take most of a run's time.
  const brewery = await owner.post('/suppliers', { name: 'Brewery' });
  const articles = await Promise.all(
    Array.from({ length: ARTICLE_COUNT }, (_, index) =>
      owner.post('/articles', {
        name: `Article ${index}`,
        supplierId: (index % 12 === 0 ? dairy : brewery).id,
        unitPrice: `${index + 5}.35`,
        piecesPerPack: 1 + (index % 3) * 5,
      }),
    ),
  );
  const members = await Promise.all(
    ROLE_SETS.map((roles, index) =>
      owner.post('/memberships', {
        email: `member${index}@${domain}`,
        displayName: `Member ${index}`,
        roles,
        approvalLimit: '100',
      }),
    ),
  );

  return {
    id: owner.organisation.id,
    members,
    articleIds: articles.map((article) => article.id),
    locationIds: (await owner.listItems('/locations')).map((location) => location.id),
    costCentreId: (await owner.listItems('/cost-centres'))[0].id,
    /** Without `fields`, restores the member's first permissions. */
    setPermissions: ({ id, displayName, roles, approvalLimit }, fields) =>
      owner.put(`/memberships/${id}`, { displayName, roles, approvalLimit, ...fields }),
  };
}
