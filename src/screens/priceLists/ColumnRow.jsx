import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { REQUIRED_FIELDS } from '../../domain/priceLists';
import { joinDetails } from '../../utils/text';

const FIELD_ICONS = {
  sku: 'pound',
  name: 'format-text',
  unitPrice: 'tag-outline',
  barcode: 'barcode',
  category: 'shape-outline',
  taxRate: 'percent-outline',
  packLabel: 'package-variant-closed',
  piecesPerPack: 'dots-grid',
  pieceSize: 'bottle-soda-classic-outline',
  unit: 'scale',
};

/** Lists the columns that could hold `field` first. */
export function ColumnSheet({ field, header, sheet, onSelect, onClose }) {
  const { t } = useTranslation();
  const candidates = sheet.candidates[field] ?? [];
  const isCandidate = (column) => candidates.includes(column.header);
  const columns = [
    ...sheet.columns.filter(isCandidate),
    ...sheet.columns.filter((column) => !isCandidate(column)),
  ];
  const options = columns.map((column) => ({
    value: column.header,
    label: column.header,
    detail: joinDetails(...column.samples),
    trailing: isCandidate(column) ? <Tag tone="accent" label={t('priceLists.columns.likely')} /> : null,
  }));
  const emptyOptions = REQUIRED_FIELDS.includes(field)
    ? []
    : [{ value: null, label: t('priceLists.columns.leftOut') }];

  return (
    <OptionSheet
      title={t(`priceLists.fields.${field}`)}
      subtitle={t(`priceLists.fieldHints.${field}`)}
      options={[...emptyOptions, ...options]}
      value={header}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** One field and its column. `header` is as in `suggestMapping`. */
export function ColumnRow({ field, header, sheet, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const samples = sheet.columns.find((column) => column.header === header)?.samples ?? [];
  const candidateCount = sheet.candidates[field]?.length ?? 0;
  const question =
    candidateCount > 1
      ? t('priceLists.columns.several', { count: candidateCount })
      : t('priceLists.columns.notFound');
  const isUndecided = header === undefined;
  const settledTone = header ? 'primary' : 'secondary';

  return (
    <>
      <ListRow
        leading={
          <IconTile icon={FIELD_ICONS[field]} tone={isUndecided ? 'warning' : settledTone} size={38} />
        }
        title={t(`priceLists.fields.${field}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant={header === null ? 'caption' : 'captionStrong'}
          color={isUndecided ? 'warning' : settledTone}
        >
          {isUndecided ? question : (header ?? t('priceLists.columns.leftOut'))}
        </Text>
        {samples.length > 0 ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {joinDetails(...samples)}
          </Text>
        ) : null}
      </ListRow>
      {isOpen ? (
        <ColumnSheet
          field={field}
          header={header}
          sheet={sheet}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
