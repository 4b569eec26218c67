import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { BreakdownChart } from '../../components/charts/BreakdownChart';
import { ChipChoice } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Eyebrow, Text } from '../../components/Text';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectDocumentGetter } from '../../store/selectors';

const DIMENSIONS = {
  location: { collection: 'locations', groupsField: 'byLocation' },
  category: { collection: 'categories', groupsField: 'byCategory' },
};

/** A report's total, split by a dimension that `filters` leave open. A slice sets that filter. */
export function HoldingSummaryCard({ title, summary, filters, onFilterChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  const getDocument = useSelector(selectDocumentGetter);
  const [chosenDimension, setChosenDimension] = useState(null);
  const dimensions = Object.keys(DIMENSIONS).filter(
    (name) => !filters[`${name}Id`] && summary[DIMENSIONS[name].groupsField].length > 1,
  );
  const dimension = dimensions.includes(chosenDimension) ? chosenDimension : dimensions[0];
  const { collection, groupsField } = DIMENSIONS[dimension] ?? {};

  return (
    <Card>
      <Column>
        <Eyebrow>{title}</Eyebrow>
        <Text variant="title" numeric>
          {formatMoney(summary.value)}
        </Text>
        <Text variant="caption" color="secondary">
          {t('stockReports.lineCount', { count: summary.lineCount })}
        </Text>
      </Column>
      {dimensions.length > 1 ? (
        <ChipChoice
          soft
          options={dimensions.map((value) => ({ value, label: t(`stockReports.dimensions.${value}`) }))}
          value={dimension}
          onChange={setChosenDimension}
        />
      ) : null}
      {dimension ? (
        <BreakdownChart
          title={t(`nouns.${dimension}`)}
          currency={currency}
          rows={summary[groupsField].map(({ id, value }) => ({
            id: id ?? 'none',
            name: id ? (getDocument(collection, id)?.name ?? '') : t('stockReports.noCategory'),
            amount: value,
          }))}
          onSelect={({ id }) => onFilterChange({ [`${dimension}Id`]: id })}
        />
      ) : null}
    </Card>
  );
}
