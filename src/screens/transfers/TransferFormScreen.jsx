import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { Column, Row } from '../../components/Layout';
import { buildOptions } from '../../components/OptionSheet';
import { isWithinLimit } from '../../domain/approval';
import { buildTransferDefaults, createTransferSchema } from '../../domain/transfers';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectDocumentGetter, selectMembership } from '../../store/selectors';
import { selectStockLocations } from '../../store/stock';
import { requestTransfer, selectTransfers } from '../../store/transfers';
import { DocumentFilterChip } from '../catalogue/DocumentFilterChip';
import { NoteChip } from '../stock/NoteChip';
import { StockLineForm } from '../stock/StockLineForm';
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
            label={t('forms.from')}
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
  const [defaultValues] = useState(() => buildTransferDefaults(route.params ?? {}, context));
  const form = useForm({ defaultValues, resolver: zodResolver(createTransferSchema(membership)) });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const editor = useStockLines(route.params?.lines, useWatch({ control, name: 'fromLocationId' }));
  const { allowLeaving, discardSheet } = useDiscardGuard(
    !editor.isScanning && (isDirty || editor.lines.length > 0),
  );

  const submit = form.handleSubmit(async (values) => {
    const result = await runAction(requestTransfer({ ...values, lines: editor.inputs }), {
      message: t('transfers.requested'),
    });
    if (!result) return;
    allowLeaving();
    navigation.replace('Transfer', { transferId: result.value });
  });

  return (
    <StockLineForm
      title={t('transfers.new')}
      editor={editor}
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
