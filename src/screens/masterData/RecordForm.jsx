import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useFeedback } from '../../components/Feedback';
import { SwitchField } from '../../components/forms/SwitchField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { getRecordName, listEditableFields, MASTER_ENTITIES, pickFields } from '../../domain/masterData';
import { convertToInputValues } from '../../domain/masterDataInputs';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../i18n/format';
import { checkRecord, saveRecord, selectRecord, selectRefusedChange } from '../../store/masterData';
import { selectCatalogueProgress, selectIsOffline } from '../../store/selectors';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

function buildInitialValues({ entity, record, refusedChange, extraValues }) {
  const { defaults, creationFields = [] } = MASTER_ENTITIES[entity];
  const fields = listEditableFields(entity);
  return {
    ...(record ? pickFields(record, fields) : defaults),
    ...extraValues,
    ...pickFields(refusedChange?.payload ?? {}, [...fields, ...creationFields]),
  };
}

function RecordEditor({
  entity,
  record,
  refusedChange,
  schema,
  extraValues,
  submitLabel,
  savedMessage,
  subtitle,
  children,
}) {
  const { t } = useTranslation();
  const { formatInput, formatError } = useFormat();
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runAction = useAction();
  const isOffline = useSelector(selectIsOffline);
  const isPending = useSelector((state) => Boolean(selectRecord(state, entity, record?.id)?.isPending));
  const form = useForm({
    defaultValues: convertToInputValues(
      buildInitialValues({ entity, record, refusedChange, extraValues }),
      formatInput,
    ),
    resolver: zodResolver(schema),
  });
  const { allowLeaving, discardSheet } = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  // The field with the error may be out of view.
  const reportErrors = () => showMessage({ text: t('masterData.checkFields'), isError: true });

  async function save(values) {
    const error = dispatch(checkRecord(entity, record?.id, values));
    if (error) {
      form.setError(error.field, { message: error.message }, { shouldFocus: true });
      reportErrors();
      return;
    }
    const name = getRecordName(values);
    const message = isOffline
      ? t('masterData.savedOffline')
      : (savedMessage ?? t('masterData.saved', { name }));
    if (await runAction(saveRecord({ entity, baseRecord: record, values, refusedChange }), { message })) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t(`masterData.entities.${entity}.${record ? 'edit' : 'new'}`)}
          subtitle={subtitle ?? (record && getRecordName(record))}
        />
      }
      footer={
        <Button label={submitLabel ?? t('actions.save')} onPress={form.handleSubmit(save, reportErrors)} />
      }
    >
      <ScrollBody>
        {refusedChange ? (
          <Notice tone="danger" icon="alert-circle-outline" message={formatError(refusedChange.error)} />
        ) : null}
        {isPending ? (
          <Notice tone="warning" icon="cloud-upload-outline" message={t('masterData.pending')} />
        ) : null}
        <FormProvider {...form}>{children(form.control)}</FormProvider>
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}

/**
 * The form screen of a master record. The route names the record, or has `refusedChangeId` to reopen a refused
 * edit, or neither to create one. `children(control, record)` draws the fields. `configure(record)` returns the
 * zod `schema`, and optionally `extraValues`, `submitLabel`, `savedMessage` and `subtitle`.
 */
export function RecordForm({ entity, recordId, configure, children }) {
  const { t } = useTranslation();
  const { params = {} } = useRoute();
  const refusedChange = useSelector((state) => selectRefusedChange(state, params.refusedChangeId));
  const id =
    recordId ??
    params[MASTER_ENTITY_SCREENS[entity].idParam] ??
    (refusedChange?.op === 'update' ? refusedChange.docId : null);
  const record = useSelector((state) => selectRecord(state, entity, id));
  const isLoading = useSelector((state) => selectCatalogueProgress(state) !== null);
  // Later syncs must not change what the form compares its values with.
  const [snapshot, setSnapshot] = useState(null);

  if (!snapshot) {
    if (record || !id) setSnapshot({ record, refusedChange });
    return <MissingDocumentScreen title={t(`masterData.entities.${entity}.edit`)} isLoading={isLoading} />;
  }
  return (
    <RecordEditor entity={entity} {...snapshot} {...configure(snapshot.record)}>
      {(control) => children(control, snapshot.record)}
    </RecordEditor>
  );
}

/** Records are deactivated instead of deleted, because documents refer to them. */
export function ActiveCard({ entity, control }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      <SwitchField
        control={control}
        name="active"
        label={t('masterData.fields.active')}
        detail={t(`masterData.entities.${entity}.activeHint`)}
      />
    </RowCard>
  );
}
