import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { Text } from '../../components/Text';
import { buildLoginFormValues, shopLoginSchema } from '../../domain/shopLogin';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDocument } from '../../hooks/useDocuments';
import { useOnlineRequest } from '../../hooks/useOnlineRequest';
import { fetchShopLogin, saveShopLogin } from '../../store/shops';

const METHOD_OPTIONS = ['POST', 'GET'].map((value) => ({ value, label: value }));
const CHARSET_OPTIONS = [
  { value: 'UTF-8', label: 'UTF-8' },
  { value: 'ISO-8859-1', label: 'ISO-8859-1 (Latin-1)' },
];
const PARAMETER_FIELDS = ['usernameParameter', 'passwordParameter', 'hookParameter'];
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

function CredentialsCard({ control, hasPassword }) {
  const { t } = useTranslation();
  const removesPassword = useWatch({ control, name: 'removesPassword' });
  return (
    <Card title={t('punchOut.login.credentials')}>
      <TextField control={control} name="username" label={t('punchOut.login.username')} {...VERBATIM_INPUT} />
      {removesPassword ? null : (
        <TextField
          control={control}
          name="password"
          label={t('punchOut.login.password')}
          hint={hasPassword ? t('punchOut.login.passwordStored') : t('punchOut.login.passwordHint')}
          secureTextEntry
          {...VERBATIM_INPUT}
        />
      )}
      {hasPassword ? (
        <SwitchField control={control} name="removesPassword" label={t('punchOut.login.removePassword')} />
      ) : null}
    </Card>
  );
}

function CallCard({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('punchOut.login.call')}>
      <Text variant="caption" color="secondary">
        {t('punchOut.login.callHint')}
      </Text>
      <SelectField
        control={control}
        name="method"
        label={t('punchOut.login.method')}
        options={METHOD_OPTIONS}
      />
      <SelectField
        control={control}
        name="charset"
        label={t('punchOut.login.charset')}
        options={CHARSET_OPTIONS}
      />
      {PARAMETER_FIELDS.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`punchOut.login.parameters.${name}`)}
          {...VERBATIM_INPUT}
        />
      ))}
      <TextField
        control={control}
        name="extraParameters"
        label={t('punchOut.login.extraParameters')}
        hint={t('punchOut.login.extraParametersHint')}
        multiline
        {...VERBATIM_INPUT}
      />
    </Card>
  );
}

function LoginForm({ header, supplier, login, navigation }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const form = useForm({
    defaultValues: buildLoginFormValues(login),
    resolver: zodResolver(shopLoginSchema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving, discardSheet } = useDiscardGuard(isDirty);

  const createSaveHandler = (onSaved) =>
    form.handleSubmit(async (values) => {
      if (!(await runAction(saveShopLogin(supplier.id, values), { message: t('punchOut.login.saved') })))
        return;
      allowLeaving();
      onSaved();
    });
  const openShop = () => navigation.replace('Shop', { supplierId: supplier.id });

  return (
    <Screen
      header={header}
      footer={<Button label={t('actions.save')} onPress={createSaveHandler(navigation.goBack)} />}
    >
      <ScrollBody>
        {supplier.ociUrl ? (
          <Card title={t('punchOut.login.address')}>
            <Text numberOfLines={3}>{supplier.ociUrl}</Text>
            <Button
              variant="soft"
              compact
              icon="storefront-outline"
              label={t('punchOut.login.saveAndTest')}
              onPress={createSaveHandler(openShop)}
            />
          </Card>
        ) : (
          <Notice tone="warning" icon="link-off" message={t('punchOut.login.noAddress')} />
        )}
        <CredentialsCard control={form.control} hasPassword={login.hasPassword} />
        <CallCard control={form.control} />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}

export function PunchOutSettingsScreen({ navigation, route }) {
  const { supplierId } = route.params;
  const { t } = useTranslation();
  const supplier = useDocument('suppliers', supplierId);
  const login = useOnlineRequest(fetchShopLogin, supplierId);
  const header = <Header title={t('punchOut.login.title')} subtitle={supplier?.name} />;

  if (login.data && supplier) {
    return <LoginForm header={header} supplier={supplier} login={login.data} navigation={navigation} />;
  }
  return (
    <Screen header={header}>
      <ScrollBody>
        <PendingResult result={login} rowCount={4} />
      </ScrollBody>
    </Screen>
  );
}
