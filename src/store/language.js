import { selectProfile } from './session/sessionSlice';
import { saveProfile } from './session/sessionThunks';
import { enqueueChanges } from './sync/queueThunks';

/** Tells the server the language in which the user reads the app, so that e-mails use it too. */
export const reportLanguage = (language) => async (dispatch, getState) => {
  const profile = selectProfile(getState());
  if (profile.user.language === language) return;
  await dispatch(
    enqueueChanges({ entity: 'user', op: 'update', docId: profile.user.id, payload: { language } }),
  );
  await dispatch(saveProfile({ ...profile, user: { ...profile.user, language } }));
};
