import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { PasskeyButton } from './PasskeyButton';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { emailSchema } from '../../domain/inputs';
import { useFormat } from '../../i18n/format';
import { requestSignInCode } from '../../store/session/sessionThunks';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail }, resolver });
  const [error, setError] = useState(null);

  const sendCode = handleSubmit(({ email }) =>
    dispatch(requestSignInCode(email)).then(() => onCodeSent(email), setError),
  );

  return (
    <>
      <Text variant="heading" role="heading">
        {t('signIn.title')}
      </Text>
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      {error ? <Notice tone="danger" icon="alert-circle-outline" message={formatError(error)} /> : null}
      <Button label={t('signIn.sendCode')} onPress={sendCode} />
      <PasskeyButton onError={setError} />
    </>
  );
}
