import { expect, test } from './support/fixtures';
import { APPROVER, REQUESTER } from './support/hotel';

const getStatus = async (hotel, order) => (await hotel.admin.get(`/orders/${order.id}`)).status;

test('approving takes at most 2 taps', async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '20']);
  const phone = await openPhone(APPROVER);

  await phone.openTab('Approvals');
  await phone.tapRow('Approve Alpenmilch');

  await expect.poll(() => getStatus(hotel, order)).toBe('sent');
  expect(phone.tapCount).toBeLessThanOrEqual(2);
});

test('a rejection without a reason is blocked', { tag: '@acceptance-4' }, async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '20']);
  const phone = await openPhone(APPROVER);
  await phone.openTab('Approvals');
  await phone.tap('Reject');
  await phone.expectText('Why are you rejecting this?');

  await phone.tap('Reject');

  await phone.expectText('Give a reason of at least 5 characters.');
  expect(await getStatus(hotel, order)).toBe('pending');
});

test('the requester is told the reason of a rejection', async ({ hotel, openPhone }) => {
  await hotel.submitOrder([hotel.butter, '20']);
  const [requester, approver] = [await openPhone(REQUESTER), await openPhone(APPROVER)];
  await approver.openTab('Approvals');
  await approver.tap('Reject');
  await approver.fill('Reason', 'Over budget');
  await approver.tap('Reject');

  await requester.tap('Notifications, 1');
  await requester.tapRow('General manager rejected');

  await requester.expectText('General manager: “Over budget”');
});

test('a question gets its answer on the card', async ({ hotel, openPhone }) => {
  await hotel.submitOrder([hotel.butter, '20']);
  const [requester, approver] = [await openPhone(REQUESTER), await openPhone(APPROVER)];
  await approver.openTab('Approvals');
  await approver.tap('Ask');
  await approver.fill('Question', 'What for?');
  await approver.tap('Send');

  await requester.tap('Notifications, 1');
  await requester.tapRow('General manager has a question');
  await requester.tap('Reply');
  await requester.fill('Message', 'The wedding.');
  await requester.tap('Send');

  await approver.expectText('Answered: “The wedding.”');
});

test('several orders are approved at once', async ({ hotel, openPhone }) => {
  const orders = [
    await hotel.submitOrder([hotel.butter, '20']),
    await hotel.submitOrder([hotel.butter, '15']),
  ];
  const phone = await openPhone(APPROVER);
  await phone.openTab('Approvals');

  await phone.tap('Approve several');
  await phone.tap('Approve 2 orders · €1,400.00');

  await expect
    .poll(() => Promise.all(orders.map((order) => getStatus(hotel, order))))
    .toEqual(['sent', 'sent']);
});

test('an approver who decided second is told who was first', async ({ hotel, openPhone }) => {
  const order = await hotel.submitOrder([hotel.butter, '20']);
  const phone = await openPhone(APPROVER);
  await phone.setOffline(true);
  await phone.openTab('Approvals');
  await phone.tapRow('Approve Alpenmilch');
  await hotel.admin.post('/order-decisions', { orderId: order.id, decision: 'reject', reason: 'Not now' });

  await phone.setOffline(false);
  await phone.tapRow('1 change was not accepted');

  await phone.expectText(`Purchasing office has already decided order ${order.number}.`);
});
