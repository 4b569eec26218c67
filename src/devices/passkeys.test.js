import Constants from 'expo-constants';
import { get } from 'react-native-passkeys';

import { passkeys } from './passkeys';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-passkeys', () => ({ get: jest.fn(), isSupported: () => true }));

// The codes and messages are those of the library's Kotlin and Swift sources.
function rejectWith(code, message) {
  get.mockRejectedValue(Object.assign(new Error(message), { code }));
}

it.each([
  ['Passkey Get', 'UserCancelled'],
  ['ERR_USER_CANCELLED', 'The operation couldn’t be completed.'],
])('resolves to null when the user cancels: %s', async (code, message) => {
  rejectWith(code, message);

  await expect(passkeys.getAssertion({})).resolves.toBeNull();
});

it.each([
  ['Passkey Get', 'NoCredentials', 'passkey_not_found'],
  ['Passkey Create', 'DomError: InvalidStateError - Unknown error', 'passkey_exists'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'passkey_needs_biometrics'],
  ['Passkey Get', 'NotConfigured', 'passkey_failed'],
])('reports %s, %s as %s', async (code, message, expectedCode) => {
  rejectWith(code, message);

  await expect(passkeys.getAssertion({})).rejects.toMatchObject({ code: expectedCode });
});

it.each([
  [undefined, false],
  ['purser.example', true],
])('with the domain %s, is supported: %s', (passkeyDomain, expected) => {
  Constants.expoConfig.extra = { passkeyDomain };

  expect(passkeys.isSupported()).toBe(expected);
});
