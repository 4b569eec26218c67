/** Gives `phone` Chromium's virtual authenticator, which creates keys and signs as a phone's does. */
export async function addAuthenticator(phone) {
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      defaultBackupEligibility: true,
      defaultBackupState: true,
    },
  });
}

export async function openPasskeys(phone) {
  await phone.openFromMore(phone.t('settings.title'));
  await phone.tapRow(phone.t('passkeys.title'));
}

export async function signOutFromPasskeys(phone) {
  await phone.tap(phone.t('actions.back'));
  await phone.tap(phone.t('settings.signOut'));
  await phone.expectText(phone.t('settings.signOutTitle'));
  await phone.tap(phone.t('settings.signOut'));
}
