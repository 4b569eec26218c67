import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Button } from '../../components/Button';
import { Screen, ScrollBody } from '../../components/Screen';
import { WelcomePanel } from '../../components/session/WelcomePanel';
import { selectProfile } from '../../store/session/sessionSlice';

/** Also opens above the workspace when the session has expired; then there is a profile. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const [email, setEmail] = useState(profile?.user.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(address) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <Screen topColor="brand">
      <ScrollBody
        hero={
          <WelcomePanel
            heightShare={0.44}
            message={profile ? t('signIn.changesKept') : t('signIn.tagline')}
          />
        }
      >
        {isCodeSent ? (
          <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
        )}
        {profile ? <Button variant="text" label={t('signIn.later')} onPress={navigation.goBack} /> : null}
      </ScrollBody>
    </Screen>
  );
}
