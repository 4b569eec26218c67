import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { PeriodSheet } from '../../components/forms/PeriodSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { listVariancePeriods } from '../../domain/stockReports';
import { useFormat } from '../../i18n/format';

/** Chooses one of `listVariancePeriods`, which have a `name`, or any other date range. */
export function PeriodChip({ period, today, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const presets = listVariancePeriods(today);
  const formatPeriod = (range) =>
    range.name ? t(`stockReports.periods.${range.name}`) : formatDateRange(range);
  const options = presets.map((preset) => ({
    value: preset.name,
    label: formatPeriod(preset),
    detail: formatDateRange(preset),
  }));

  function selectOption(name) {
    if (name) onChange(presets.find((preset) => preset.name === name));
    else setOpenSheet('dates');
  }

  return (
    <>
      <Chip
        icon="calendar-range-outline"
        trailingIcon="chevron-down"
        label={formatPeriod(period)}
        accessibilityLabel={`${t('stockReports.period')}: ${formatPeriod(period)}`}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' ? (
        <OptionSheet
          title={t('stockReports.period')}
          options={[...options, { value: null, label: t('periods.custom') }]}
          value={period.name ?? null}
          onSelect={selectOption}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
      {openSheet === 'dates' ? (
        <PeriodSheet
          title={t('periods.custom')}
          period={period}
          onSubmit={onChange}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
    </>
  );
}
