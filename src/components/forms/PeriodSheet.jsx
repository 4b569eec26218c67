import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from './DateField';
import { FormSheet } from './FormSheet';
import { dateSchema } from '../../domain/inputs';
import { countDays, MAX_PERIOD_DAYS } from '../../domain/periods';

const resolver = zodResolver(
  z
    .object({ startDate: dateSchema, endDate: dateSchema })
    .refine((period) => countDays(period) >= 1, { path: ['endDate'], error: 'validation.dateOrder' })
    .refine((period) => countDays(period) <= MAX_PERIOD_DAYS, {
      path: ['endDate'],
      error: 'validation.periodTooLong',
    }),
);

/** Asks for `{ startDate, endDate }`. */
export function PeriodSheet({ title, period, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { startDate: period?.startDate ?? null, endDate: period?.endDate ?? null },
    resolver,
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('actions.apply')}
      guardsInput={false}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="startDate"
        label={t('forms.from')}
        placeholder={t('forms.notChosen')}
      />
      <DateField
        control={form.control}
        name="endDate"
        label={t('forms.to')}
        placeholder={t('forms.notChosen')}
      />
    </FormSheet>
  );
}
