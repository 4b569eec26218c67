import { expect, test } from './support/fixtures';
import { choosePriceList } from './support/priceLists';

const OWNER = 'owner@lindenhof.example';
const CHEF = 'chef@lindenhof.example';
const SUPPLIER = 'orders@molkerei.example';

const listSubjects = (server, recipient) =>
  server.messages.filter(({ to }) => to === recipient).map(({ subject }) => subject);

async function waitForInvitation(server, recipient) {
  await expect.poll(() => listSubjects(server, recipient)).toContain('Join Lindenhof on Purser');
}

async function inviteChef(phone) {
  await phone.tapRow('Invite your team');
  await phone.tap('Invite someone');
  await phone.fill('Name', 'Head chef');
  await phone.fill('E-mail address', CHEF);
  await phone.fill('Approval limit', '50');
  await phone.tap('Send invitation');
  await phone.expectText(CHEF);
  await phone.tap('Back');
}

async function importPriceList(phone) {
  await phone.tapRow('Add your articles');
  await phone.tapRow('Import a price list');
  await phone.tap('New supplier');
  await phone.fill('Name', 'Molkerei');
  await phone.fill('E-mail address', SUPPLIER);
  await phone.tap('Save');
  await phone.expectText('Molkerei');
  await choosePriceList(phone, 'SKU;Name;Price\n00417;Butter;80,00\n00418;Cream;3,10');
  await phone.tap('Continue');
  await phone.tap('Apply 2 changes');
  await phone.expectText('Price list imported');
  await phone.tap('Done');
}

test('a new organisation reaches an approved order from the phone', async ({ server, openPhone }) => {
  await server.createOrganisation('Lindenhof', OWNER);
  await waitForInvitation(server, OWNER);
  const owner = await openPhone(OWNER);
  await inviteChef(owner);
  await importPriceList(owner);
  await waitForInvitation(server, CHEF);

  const chef = await openPhone(CHEF);
  await chef.openTab('Catalogue');
  await chef.tap('Add Butter to cart');
  await chef.tapRow('Cart');
  await chef.tap('Submit order');
  await owner.openTab('Approvals');
  await owner.tap('Approve Molkerei · €85.60');

  await expect.poll(() => listSubjects(server, SUPPLIER)).toEqual([expect.stringContaining('Lindenhof')]);
  await owner.openTab('Home');
  await owner.expectNoText('Get ready to order');
  await owner.openFromMore('Master data');
  await owner.tapRow('Change log');
  await owner.expectText('Price list: 2 new, 0 changed');
});
