import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { dateSchema } from '../../domain/inputs';
import { getCalendarPeriod } from '../../domain/periods';
import { useFormat } from '../../i18n/format';
import { shiftDate } from '../../utils/dates';

function DateSheet({ date, today, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { date },
    resolver: zodResolver(
      z.object({ date: dateSchema.refine((value) => value <= today, 'stockReports.value.futureDate') }),
    ),
  });
  return (
    <FormSheet
      form={form}
      title={t('stockReports.value.asOf')}
      submitLabel={t('actions.apply')}
      guardsInput={false}
      onSubmit={(values) => onSubmit(values.date)}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('nouns.date')} />
    </FormSheet>
  );
}

export function AsOfDateChip({ date, today, onChange }) {
  const { t } = useTranslation();
  const { formatDay, formatDate } = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const buildOption = (label, value) => ({ label, value, detail: formatDate(value, 'long') });
  const getPreviousEnd = (kind) => shiftDate(getCalendarPeriod(kind, today).startDate, -1);
  const options = [
    buildOption(t('dates.today'), today),
    buildOption(t('stockReports.value.monthEnd'), getPreviousEnd('month')),
    buildOption(t('stockReports.value.yearEnd'), getPreviousEnd('year')),
  ].filter((option, index, all) => option.value !== all[index - 1]?.value);

  return (
    <>
      <Chip
        icon="calendar-outline"
        trailingIcon="chevron-down"
        label={formatDay(date, 'medium')}
        accessibilityLabel={`${t('stockReports.value.asOf')}: ${formatDay(date, 'medium')}`}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' ? (
        <OptionSheet
          title={t('stockReports.value.asOf')}
          options={[...options, { label: t('stockReports.value.otherDate'), value: null }]}
          value={date}
          onSelect={(value) => (value ? onChange(value) : setOpenSheet('date'))}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
      {openSheet === 'date' ? (
        <DateSheet date={date} today={today} onSubmit={onChange} onClose={() => setOpenSheet(null)} />
      ) : null}
    </>
  );
}
