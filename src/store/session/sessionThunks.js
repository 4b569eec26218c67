import {
  profileChanged,
  selectProfile,
  sessionEnded,
  sessionExpired,
  sessionRestoreFailed,
  sessionStarted,
} from './sessionSlice';
import { createAuthenticatedClient } from '../../api/authenticatedClient';
import { eraseServerData } from '../sync/storage';
import { openWorkspace } from '../sync/workspace';
import { workspaceClosed } from '../sync/workspaceState';

const PROFILE_KEY = 'profile';
const TOKENS_KEY = 'tokens';

export const saveProfile =
  (profile) =>
  async (dispatch, _getState, { services }) => {
    dispatch(profileChanged(profile));
    await services.storage.setItem(PROFILE_KEY, JSON.stringify(profile));
  };

const closeWorkspace = () => async (dispatch, _getState, runtime) => {
  const { workspace } = runtime;
  runtime.workspace = null;
  await workspace?.close();
  dispatch(workspaceClosed());
};

/** Closes the open organisation and opens that of `membershipId`. With null, the picker is shown. */
export const activateMembership = (membershipId) => async (dispatch, getState, runtime) => {
  await runtime.sessionMutex.runExclusive(async () => {
    await dispatch(closeWorkspace());
    const profile = selectProfile(getState());
    const entry = profile?.memberships.find(({ membership }) => membership.id === membershipId);
    if (entry) {
      const onDeactivated = () => dispatch(refreshMemberships());
      await openWorkspace({ entry, runtime, dispatch, getState, onDeactivated });
    }
    if (profile) {
      await dispatch(saveProfile({ ...profile, activeMembershipId: entry ? membershipId : null }));
    }
  });
};

/** Fetches the user's memberships, and erases the replica and the cache of each one that has ended. */
export const refreshMemberships = () => async (dispatch, getState, runtime) => {
  const { client } = runtime;
  const memberships = await client.request({ url: '/me/memberships' });
  if (client !== runtime.client) return;
  const profile = selectProfile(getState());
  const activeIds = memberships.map(({ membership }) => membership.id);
  const endedIds = profile.memberships
    .map(({ membership }) => membership.id)
    .filter((id) => !activeIds.includes(id));

  await dispatch(saveProfile({ ...profile, memberships }));
  if (endedIds.includes(profile.activeMembershipId)) {
    await dispatch(activateMembership(null));
  }
  await Promise.all(endedIds.map((id) => eraseServerData(runtime.services.storage, id)));
};

const startSession = (profile, tokens) => async (dispatch, _getState, runtime) => {
  const { secureStorage } = runtime.services;
  runtime.client?.close();
  runtime.client = createAuthenticatedClient({
    sendRequest: runtime.sendRequest,
    tokens,
    saveTokens: (newTokens) =>
      secureStorage.setItem(TOKENS_KEY, JSON.stringify({ ...newTokens, userId: profile.user.id })),
    onExpired: () => dispatch(sessionExpired()),
  });
  dispatch(profileChanged(profile));
  await dispatch(activateMembership(profile.activeMembershipId));
  dispatch(sessionStarted({ profile, isExpired: tokens === null }));
};

export const restoreSession =
  () =>
  async (dispatch, _getState, { services }) => {
    try {
      const profile = JSON.parse(await services.storage.getItem(PROFILE_KEY));
      if (!profile) {
        dispatch(sessionEnded());
        return;
      }
      const tokens = JSON.parse(await services.secureStorage.getItem(TOKENS_KEY));
      await dispatch(startSession(profile, tokens?.userId === profile.user.id ? tokens : null));
    } catch {
      // Nothing is written after a failed read, so trying again can still recover the queue.
      dispatch(sessionRestoreFailed());
    }
  };

export const requestSignInCode =
  (email) =>
  (_dispatch, _getState, { sendRequest }) =>
    sendRequest({ method: 'post', url: '/auth/start', data: { email } });

/** `credentials` is the body of `POST /auth/verify`. */
export const signIn =
  (credentials) =>
  async (dispatch, getState, { sendRequest, services }) => {
    const { user, ...tokens } = await sendRequest({ method: 'post', url: '/auth/verify', data: credentials });
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const memberships = await sendRequest({ url: '/me/memberships', headers });
    const membershipIds = memberships.map(({ membership }) => membership.id);
    // After an expired session, the user carries on in the same organisation.
    const previousId = membershipIds.find((id) => id === selectProfile(getState())?.activeMembershipId);
    const activeMembershipId = previousId ?? (membershipIds.length === 1 ? membershipIds[0] : null);

    await services.secureStorage.setItem(TOKENS_KEY, JSON.stringify({ ...tokens, userId: user.id }));
    await dispatch(startSession({ user, memberships, activeMembershipId }, tokens));
  };

/** The queue stays in storage, and is sent when its user signs in again. */
export const signOut = () => async (dispatch, _getState, runtime) => {
  const { storage, secureStorage } = runtime.services;
  await runtime.sessionMutex.runExclusive(async () => {
    await storage.removeItem(PROFILE_KEY);
    await dispatch(closeWorkspace());
    const refreshToken = runtime.client.close();
    runtime.client = null;
    dispatch(sessionEnded());
    await secureStorage.removeItem(TOKENS_KEY);
    if (refreshToken) {
      // Offline, the token cannot be revoked; it is deleted from the phone all the same.
      runtime.sendRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken } }).catch(() => {});
    }
  });
};
