import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { PasskeyButton } from './PasskeyButton';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { CodeField } from '../../components/session/CodeField';
import { Text } from '../../components/Text';
import { signInCodeSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { requestSignInCode, signIn } from '../../store/session/sessionThunks';

const RESEND_DELAY_SECONDS = 30;

const resolver = zodResolver(z.object({ code: signInCodeSchema }));

function ResendButton({ email }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resend() {
    if (await runAction(requestSignInCode(email), { message: t('signIn.codeResent') })) {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
    }
  }

  const label =
    remainingSeconds > 0 ? t('signIn.resendIn', { seconds: remainingSeconds }) : t('signIn.resend');
  return <Button variant="text" compact disabled={remainingSeconds > 0} label={label} onPress={resend} />;
}

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { code: '' }, resolver });
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState(null);

  const verify = form.handleSubmit(({ code }) => {
    setError(null);
    return dispatch(signIn({ email, code })).catch((reason) =>
      reason.code === 'invalid_code'
        ? form.setError('code', { message: 'errors.invalid_code' })
        : setError(reason),
    );
  });

  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('signIn.checkEmail')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('signIn.codeSent', { email })}
        </Text>
      </Column>
      <CodeField control={form.control} name="code" label={t('signIn.code')} onComplete={verify} />
      {error ? <Notice tone="danger" icon="alert-circle-outline" message={formatError(error)} /> : null}
      <Button
        label={isSubmitting ? t('signIn.checking') : t('signIn.submit')}
        disabled={isSubmitting}
        onPress={verify}
      />
      <PasskeyButton onError={setError} />
      <Column>
        <ResendButton email={email} />
        <Button variant="text" compact label={t('signIn.otherAddress')} onPress={onBack} />
      </Column>
    </>
  );
}
