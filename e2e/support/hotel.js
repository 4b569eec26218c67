import { randomUUID } from 'node:crypto';

import { signInClient } from '../../dev/environment/apiClient';

export const EMPTY_HOTEL_ADMIN = 'admin@harbour.example';
export const REQUESTER = 'chef@harbour.example';
export const APPROVER = 'manager@harbour.example';
export const STOREKEEPER = 'store@harbour.example';

/** Fills the demo's empty organisation over REST: three people, a supplier, and butter at 40.00 with tax. */
export async function setUpSmallHotel(server) {
  const admin = await signInClient(server, EMPTY_HOTEL_ADMIN);
  const [[location], [costCentre]] = await Promise.all([
    admin.listItems('/locations'),
    admin.listItems('/cost-centres'),
  ]);
  const supplier = await admin.post('/suppliers', { name: 'Alpenmilch', email: 'orders@alpenmilch.example' });
  const createArticle = (fields) =>
    admin.post('/articles', { supplierId: supplier.id, taxRate: '25', ...fields });
  const butter = await createArticle({ name: 'Butter', unitPrice: '32.00' });
  await admin.post('/memberships', {
    email: REQUESTER,
    displayName: 'Head chef',
    roles: ['requester'],
    approvalLimit: '500',
  });
  await admin.post('/memberships', {
    email: APPROVER,
    displayName: 'General manager',
    roles: ['approver'],
    approvalLimit: '0',
  });
  await admin.post('/memberships', {
    email: STOREKEEPER,
    displayName: 'Storekeeper',
    roles: ['storekeeper'],
    approvalLimit: '0',
  });

  /** Submits as the requester. `lines` are `[article, quantity]` pairs. */
  async function submitOrder(...lines) {
    const requester = await signInClient(server, REQUESTER);
    return requester.post('/orders', {
      supplierId: supplier.id,
      costCentreId: costCentre.id,
      locationId: location.id,
      lines: lines.map(([article, quantity]) => ({ id: randomUUID(), articleId: article.id, quantity })),
    });
  }

  return { admin, location, costCentre, supplier, butter, createArticle, submitOrder };
}
