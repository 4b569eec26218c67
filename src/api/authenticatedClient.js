import { CodedError } from './errors';

/**
 * A client bound to one sign-in. It refreshes an expired access token once for all concurrent requests.
 *
 * @param {object} options
 * @param {import('./schema').components['schemas']['Tokens'] | null} options.tokens
 * @param {(tokens: object) => Promise<void>} options.saveTokens
 * @param {() => void} options.onExpired Called when the user has to sign in again.
 */
export function createAuthenticatedClient({ sendRequest, tokens: initialTokens, saveTokens, onExpired }) {
  let tokens = initialTokens;
  let runningRefresh = null;

  async function refreshTokens() {
    const previousTokens = tokens;
    try {
      const data = { refreshToken: previousTokens.refreshToken };
      const newTokens = await sendRequest({ method: 'post', url: '/auth/refresh', data });
      if (tokens !== previousTokens) return;
      // Stored before use: after a restart, a token two rotations old would count as stolen.
      await saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (error.status === 401 && tokens === previousTokens) {
        tokens = null;
        onExpired();
      }
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  function sendWithToken(config) {
    if (!tokens) throw new CodedError('invalid_token', { status: 401 });
    return sendRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` },
    });
  }

  return {
    getAccessToken: () => tokens?.accessToken,

    async request(config) {
      const usedTokens = tokens;
      try {
        return await sendWithToken(config);
      } catch (error) {
        if (error.status !== 401 || !tokens) throw error;
        if (tokens === usedTokens) {
          await (runningRefresh ??= refreshTokens());
        }
        return sendWithToken(config);
      }
    },

    /** Stops all further requests, and returns the refresh token so that it can be revoked. */
    close() {
      const refreshToken = tokens?.refreshToken;
      tokens = null;
      return refreshToken;
    },
  };
}
