import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { Column, Row } from '../../components/Layout';
import { buildOptions } from '../../components/OptionSheet';
import { isWithinLimit } from '../../domain/approval';
import { buildTransferDefaults, createTransferSchema } from '../../domain/transfers';
import { useAction } from '../../hooks/useAction';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectDocumentGetter, selectMembership } from '../../store/selectors';
import { selectStockLocations } from '../../store/stock';
import { requestTransfer, selectTransfers } from '../../store/transfers';
import { DocumentFilterChip } from '../catalogue/DocumentFilterChip';
import { NoteChip } from '../stock/NoteChip';
import { StockLineForm } from '../stock/StockLineForm';
import { useDraftAutosave, useInitialDraft } from '../stock/useStockFormDraft';
import { useStockLines } from '../stock/useStockLines';

function TransferFields({ control }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const locations = useActiveDocuments('locations');
  const closedLocations = useSelector(selectStockLocations).filter((location) => !location.active);
  const { field: costCentreField } = useController({ control, name: 'costCentreId' });
  const Container = isNarrow ? Column : Row;

  return (
    <Card>
      <Container gap="sm" align="stretch">
        <Column grow={!isNarrow}>
          <SelectField
            control={control}
            name="fromLocationId"
            label={t('transfers.from')}
            options={buildOptions([...locations, ...closedLocations])}
          />
        </Column>
        <Column grow={!isNarrow}>
          <SelectField
            control={control}
            name="toLocationId"
            label={t('transfers.to')}
            options={buildOptions(locations)}
          />
        </Column>
      </Container>
      <Row wrap gap="sm">
        <DocumentFilterChip
          collection="costCentres"
          label={t('nouns.costCentre')}
          value={costCentreField.value}
          onChange={(id) => costCentreField.onChange(id ?? null)}
        />
        <NoteChip control={control} />
      </Row>
    </Card>
  );
}

/** The route's parameters are initial values of the transfer's payload. */
export function TransferFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const membership = useSelector(selectMembership);
  const context = {
    membership,
    locations: useActiveDocuments('locations'),
    transfers: useSelector(selectTransfers),
    getDocument: useSelector(selectDocumentGetter),
  };
  const draft = useInitialDraft('transfer', route.params);
  const [defaultValues] = useState(() => buildTransferDefaults(draft.values, context));
  const form = useForm({ defaultValues, resolver: zodResolver(createTransferSchema(membership)) });
  const { control } = form;
  const currentValues = useWatch({ control });
  const editor = useStockLines(draft.values.lines, currentValues.fromLocationId);
  const { releaseDraft, discardSheet } = useDraftAutosave(draft.key, currentValues, editor);

  const submit = form.handleSubmit(async (values) => {
    const result = await runAction(requestTransfer({ ...values, lines: editor.inputs }), {
      message: t('transfers.requested'),
    });
    if (!result) return;
    await releaseDraft();
    navigation.replace('Transfer', { transferId: result.value });
  });

  return (
    <StockLineForm
      title={t('transfers.new')}
      editor={editor}
      isRestored={draft.isRestored}
      offersOrderLists
      fields={<TransferFields control={control} />}
      footerNote={
        isWithinLimit(editor.value, membership.approvalLimit) ? undefined : t('transfers.needsApproval')
      }
      submitLabel={t('transfers.request')}
      onSubmit={submit}
    >
      {discardSheet}
    </StockLineForm>
  );
}
