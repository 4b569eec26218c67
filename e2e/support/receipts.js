import { randomUUID } from 'node:crypto';

/** Receives a new `order` in full over REST. `lineFields` override the fields of every line. */
export function receiveOrder(client, order, lineFields) {
  return client.post('/goods-receipts', {
    orderId: order.id,
    lines: order.lines.map(({ id, quantity }) => ({
      id: randomUUID(),
      orderLineId: id,
      qty: quantity,
      ...lineFields,
    })),
  });
}

export async function photographDeliveryNote(phone, filePath) {
  await phone.tapRow(phone.t('receipts.addPhoto'));
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(phone.t('files.takePhoto'));
  await (await chooser).setFiles(filePath);
  await phone.findControl(phone.t('receipts.photo', { page: 1 })).waitFor();
}

export async function typeQuantity(phone, name, currentQuantity, quantity) {
  await phone.tap(phone.t('quantity.edit', { name, quantity: currentQuantity }));
  await phone.fill(phone.t('quantity.label'), quantity);
  await phone.tap(phone.t('actions.done'));
}
