import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { useServices } from '../../config/services';
import { signInWithPasskey } from '../../store/session/passkeyThunks';

/** `onError` receives null when an attempt starts. */
export function PasskeyButton({ onError }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { passkeys } = useServices();
  if (!passkeys.isSupported()) return null;

  function signIn() {
    onError(null);
    return dispatch(signInWithPasskey()).catch(onError);
  }

  return <Button variant="outline" icon="key-outline" label={t('passkeys.signIn')} onPress={signIn} />;
}
