import { test } from './support/fixtures';
import { addAuthenticator, openPasskeys, signOutFromPasskeys } from './support/passkeys';

async function openPhoneWithPasskey(openPhone) {
  const phone = await openPhone('chef@seeblick.example', { preview: { deviceName: 'Kitchen phone' } });
  await addAuthenticator(phone);
  await openPasskeys(phone);
  await phone.tap('Add a passkey');
  await phone.expectText('Kitchen phone');
  return phone;
}

test('a passkey signs in without an address or a code', async ({ openPhone }) => {
  const phone = await openPhoneWithPasskey(openPhone);
  await signOutFromPasskeys(phone);

  await phone.tap('Use a passkey');

  await openPasskeys(phone);
  await phone.expectText(/Last used: Today/);
});

test('a removed passkey is refused with an explanation', async ({ openPhone }) => {
  const phone = await openPhoneWithPasskey(openPhone);
  await phone.tap('Remove Kitchen phone');
  await phone.tap('Remove passkey');
  await phone.expectText('Sign in without a code');
  await signOutFromPasskeys(phone);

  await phone.tap('Use a passkey');

  await phone.expectText('This passkey no longer works. Sign in with a code instead.');
});
