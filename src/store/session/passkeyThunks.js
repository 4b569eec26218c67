import { signIn } from './sessionThunks';

export const PASSKEYS_PATH = '/me/passkeys';

/** Does nothing if the user cancels. */
export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { sendRequest, services }) => {
    const options = await sendRequest({ method: 'post', url: '/auth/passkey-options' });
    const passkey = await services.passkeys.getAssertion(options);
    if (passkey) await dispatch(signIn({ passkey }));
  };

/** Resolves to the new passkey, or to null if the user cancels. */
export const addPasskey =
  (fallbackName) =>
  async (_dispatch, _getState, { client, services: { passkeys } }) => {
    const options = await client.request({ method: 'post', url: '/me/passkey-options' });
    const credential = await passkeys.createCredential(options);
    if (!credential) return null;
    const name = passkeys.getDeviceName() || fallbackName;
    return client.request({ method: 'post', url: PASSKEYS_PATH, data: { name, credential } });
  };

export const removePasskey =
  (passkeyId) =>
  (_dispatch, _getState, { client }) =>
    client.request({ method: 'delete', url: `${PASSKEYS_PATH}/${passkeyId}` });
