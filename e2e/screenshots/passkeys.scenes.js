import { test } from './capture';
import { addAuthenticator, openPasskeys, signOutFromPasskeys } from '../support/passkeys';

test('passkeys', async ({ openPhone, capture }) => {
  const name = 'iPhone 16';
  const phone = await openPhone('chef@seeblick.example', { preview: { deviceName: name } });
  const { t } = phone;
  await addAuthenticator(phone);
  await openPasskeys(phone);
  await phone.expectText(t('passkeys.emptyTitle'));
  await capture(phone, 'passkeys-empty');
  await phone.tap(t('passkeys.add'));
  await phone.expectText(name);
  await capture(phone, 'passkeys');
  await phone.tap(t('passkeys.add'));
  await phone.expectText(t('errors.passkey_exists'));
  await phone.setOffline(true);
  await phone.expectText(t('errors.offline'));
  await capture(phone, 'passkeys-offline');
  await phone.setOffline(false);
  await phone.tap(t('passkeys.removeNamed', { name }));
  await capture(phone, 'passkeys-remove');
  await phone.tap(t('passkeys.remove'));
  await phone.expectText(t('passkeys.emptyTitle'));
  await signOutFromPasskeys(phone);
  await phone.tap(t('passkeys.signIn'));
  await phone.expectText(t('errors.unknown_passkey'));
  await capture(phone, 'sign-in-passkey-refused');
});
