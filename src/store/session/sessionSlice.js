import { createSlice } from '@reduxjs/toolkit';

/**
 * Who is signed in. It is stored on the phone, so that the app opens offline.
 *
 * @typedef {object} Profile
 * @property {import('../../api/schema').components['schemas']['UserDocument']} user
 * @property {import('../../api/schema').components['schemas']['OwnMembership'][]} memberships
 * @property {string | null} activeMembershipId
 */

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', profile: null, isExpired: false },
  reducers: {
    sessionStarted: (_state, action) => ({ status: 'signedIn', ...action.payload }),
    sessionEnded: () => ({ status: 'signedOut', profile: null, isExpired: false }),
    sessionExpired: (state) => ({ ...state, isExpired: true }),
    sessionRestoreFailed: (state) => ({ ...state, status: 'failed' }),
    profileChanged: (state, action) => ({ ...state, profile: action.payload }),
  },
});

export const { sessionStarted, sessionEnded, sessionExpired, sessionRestoreFailed, profileChanged } =
  sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectProfile = (state) => state.session.profile;
