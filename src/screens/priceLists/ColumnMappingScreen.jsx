import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow, ColumnSheet } from './ColumnRow';
import { StepHeader } from './StepHeader';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import {
  assignColumn,
  listOpenFields,
  OPTIONAL_FIELDS,
  REQUIRED_FIELDS,
  suggestMapping,
} from '../../domain/priceLists';
import { useDocument } from '../../hooks/useDocuments';

/** The second step: which column of the file holds which field. */
export function ColumnMappingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { upload } = route.params;
  const supplier = useDocument('suppliers', upload.supplierId);
  const [sheet, setSheet] = useState(upload.sheets[0]);
  const [mapping, setMapping] = useState(() => suggestMapping(sheet.candidates));
  const [askedField, setAskedField] = useState(null);
  const [openField] = listOpenFields(mapping);

  function chooseSheet(name) {
    const chosenSheet = upload.sheets.find((entry) => entry.name === name);
    setSheet(chosenSheet);
    setMapping(suggestMapping(chosenSheet.candidates));
  }

  function openReview() {
    const { id: importId, supplierId, fileName } = upload;
    navigation.navigate('PriceListReview', {
      importId,
      supplierId,
      fileName,
      sheetName: sheet.name,
      columns: mapping,
    });
  }

  const renderField = (field) => (
    <ColumnRow
      key={field}
      field={field}
      header={mapping[field]}
      sheet={sheet}
      onChange={(header) => setMapping(assignColumn(mapping, field, header))}
    />
  );

  return (
    <Screen
      header={<StepHeader stepNumber={2} title={t('priceLists.columns.title')} subtitle={supplier?.name} />}
      footer={
        openField ? (
          <Button
            label={t('priceLists.columns.choose', { field: t(`priceLists.fields.${openField}`) })}
            onPress={() => setAskedField(openField)}
          />
        ) : (
          <Button label={t('actions.continue')} onPress={openReview} />
        )
      }
    >
      <ScrollBody>
        <RowCard>
          <ListRow
            leading={<IconTile icon="file-table-outline" tone="success" />}
            title={upload.fileName}
            subtitle={t('priceLists.rowCount', { count: sheet.rowCount })}
          />
        </RowCard>
        {upload.sheets.length > 1 ? (
          <>
            <Notice tone="warning" icon="table-multiple" message={t('priceLists.columns.severalSheets')} />
            <ChipChoice
              options={upload.sheets.map(({ name }) => ({ value: name, label: name }))}
              value={sheet.name}
              onChange={chooseSheet}
            />
          </>
        ) : null}
        {sheet.isRemembered ? <Notice icon="history" message={t('priceLists.columns.remembered')} /> : null}
        <RowCard title={t('priceLists.columns.required')}>{REQUIRED_FIELDS.map(renderField)}</RowCard>
        <RowCard title={t('priceLists.columns.optional')}>{OPTIONAL_FIELDS.map(renderField)}</RowCard>
      </ScrollBody>
      {askedField ? (
        <ColumnSheet
          field={askedField}
          sheet={sheet}
          onSelect={(header) => setMapping(assignColumn(mapping, askedField, header))}
          onClose={() => setAskedField(null)}
        />
      ) : null}
    </Screen>
  );
}
