import Constants from 'expo-constants';
import { create, get, isSupported } from 'react-native-passkeys';

// Android reports the cause in the message, and iOS in the code. 1006 is iOS's matchedExcludedCredential.
const CANCELLED_PATTERN = /user.?cancelled|NotAllowedError/i;
const ERROR_PATTERNS = {
  passkey_not_found: /NoCredentials/,
  passkey_exists: /InvalidStateError|error 1006/,
  passkey_needs_biometrics: /biometric/i,
};

function convertFailure(error) {
  const description = `${error.code} ${error.message}`;
  if (CANCELLED_PATTERN.test(description)) return null;
  const code = Object.keys(ERROR_PATTERNS).find((key) => ERROR_PATTERNS[key].test(description));
  throw Object.assign(new Error(`The passkey request failed: ${description}`, { cause: error }), {
    code: code ?? 'passkey_failed',
  });
}

/** Options and results are WebAuthn's JSON forms. A result is null if the user cancels. */
export const passkeys = {
  isSupported: () => Boolean(Constants.expoConfig.extra?.passkeyDomain) && isSupported(),
  getDeviceName: () => Constants.deviceName,
  createCredential: (options) => create(options).catch(convertFailure),
  getAssertion: (options) => get(options).catch(convertFailure),
};
