import { randomUUID } from 'node:crypto';

import { STOREKEEPER } from './hotel';
import { signInClient } from '../../dev/environment/apiClient';

export const SUPPLIER_USER = 'driver@alpenmilch.example';

export function addSupplierUser(hotel) {
  return hotel.admin.post('/memberships', {
    email: SUPPLIER_USER,
    displayName: 'Alpenmilch sales',
    roles: ['supplier'],
    approvalLimit: '0',
    supplierId: hotel.supplier.id,
  });
}

export async function receiveInFull(server, ...orders) {
  const storekeeper = await signInClient(server, STOREKEEPER);
  for (const order of orders) {
    const lines = order.lines.map((line) => ({ id: randomUUID(), orderLineId: line.id, qty: line.quantity }));
    await storekeeper.post('/goods-receipts', { orderId: order.id, lines });
  }
}

async function attachFile(phone, actionKey, file) {
  await phone.tap(phone.t('documentFile.attach'));
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(phone.t(actionKey)),
  ]);
  await chooser.setFiles(file);
  await phone.expectText(phone.t('documentFile.attached'));
}

export function attachPdf(phone, content) {
  const file = { name: 'document.pdf', mimeType: 'application/pdf', buffer: Buffer.from(content) };
  return attachFile(phone, 'files.choosePdf', file);
}

export function attachPhoto(phone) {
  return attachFile(phone, 'files.takePhoto', 'assets/icon.png');
}

export async function pickDate(phone, label, date) {
  await phone.tapRow(label);
  await phone.page.locator(`input[aria-label="${label}"]`).fill(date);
}
