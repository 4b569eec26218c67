import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { NoteChip } from './NoteChip';
import { ShortageSheet } from './ShortageSheet';
import { StockLineForm } from './StockLineForm';
import { useDraftAutosave, useInitialDraft } from './useStockFormDraft';
import { useStockLines } from './useStockLines';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { Row } from '../../components/Layout';
import { buildOptions } from '../../components/OptionSheet';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { noteSchema } from '../../domain/inputs';
import { coversLocation } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { selectMembership } from '../../store/selectors';
import { selectStockLocations, writeOffStock } from '../../store/stock';

const REASONS = ['waste', 'consumption'];

const resolver = zodResolver(
  z.object({ locationId: z.string('validation.required'), reason: z.enum(REASONS), note: noteSchema }),
);

/** The route's parameters are initial values of the write-off's payload. */
export function WriteOffFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { key: draftKey, values: initial, isRestored } = useInitialDraft('writeOff', route.params);
  const membership = useSelector(selectMembership);
  const locations = useSelector(selectStockLocations).filter(({ id }) => coversLocation(membership, id));
  const form = useForm({
    defaultValues: {
      locationId: initial.locationId ?? (locations.length === 1 ? locations[0].id : null),
      reason: initial.reason ?? REASONS[0],
      note: initial.note ?? '',
    },
    resolver,
  });
  const { control } = form;
  const { locationId, reason, note } = useWatch({ control });
  const editor = useStockLines(initial.lines, locationId);
  const { releaseDraft, discardSheet } = useDraftAutosave(draftKey, { locationId, reason, note }, editor);
  const [unconfirmedValues, setUnconfirmedValues] = useState(null);

  async function saveWriteOff(values, allowNegativeStock) {
    const payload = { ...values, lines: editor.inputs, allowNegativeStock };
    if (await runAction(writeOffStock(payload), { message: t('writeOffs.saved') })) {
      await releaseDraft();
      navigation.goBack();
    }
  }

  const submit = form.handleSubmit((values) =>
    editor.shortArticleIds.length > 0 ? setUnconfirmedValues(values) : saveWriteOff(values, false),
  );

  return (
    <StockLineForm
      title={t('writeOffs.new')}
      editor={editor}
      isRestored={isRestored}
      stepsByPiece
      fields={
        <Card>
          <SegmentedTabs
            options={REASONS.map((value) => ({ value, label: t(`writeOffs.status.${value}`) }))}
            value={reason}
            onChange={(value) => form.setValue('reason', value)}
          />
          <SelectField
            control={control}
            name="locationId"
            label={t('nouns.location')}
            options={buildOptions(locations)}
          />
          <Row wrap gap="sm">
            <NoteChip control={control} />
          </Row>
        </Card>
      }
      submitLabel={t('writeOffs.action')}
      onSubmit={submit}
    >
      {unconfirmedValues ? (
        <ShortageSheet
          articleIds={editor.shortArticleIds}
          onConfirm={() => saveWriteOff(unconfirmedValues, true)}
          onClose={() => setUnconfirmedValues(null)}
        />
      ) : null}
      {discardSheet}
    </StockLineForm>
  );
}
