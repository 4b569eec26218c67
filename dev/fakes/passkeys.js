function convertFailure(error) {
  if (error.name === 'NotAllowedError') return null;
  const code = error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed';
  throw Object.assign(new Error(`The passkey request failed: ${error.message}`), { code });
}

function convertResult(request) {
  return request.then((credential) => credential.toJSON(), convertFailure);
}

/** Uses the browser's own WebAuthn. `preview.hasPasskeys = false` is a phone without passkeys. */
export function createFakePasskeys(preview) {
  return {
    isSupported: () =>
      preview.hasPasskeys !== false && Boolean(window.PublicKeyCredential?.parseRequestOptionsFromJSON),
    getDeviceName: () => preview.deviceName ?? 'Browser preview',
    createCredential: (options) =>
      convertResult(
        navigator.credentials.create({
          publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
        }),
      ),
    getAssertion: (options) =>
      convertResult(
        navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
      ),
  };
}
