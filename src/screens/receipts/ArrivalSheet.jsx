import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useServices } from '../../config/services';
import { arrivalTimeSchema, convertToInstant } from '../../domain/deliveries';
import { dateSchema } from '../../domain/inputs';
import { MAX_BACKDATING_DAYS } from '../../domain/receiptRules';
import { selectLocalNow, selectTimeZone } from '../../store/selectors';
import { convertToLocalTime, getDatePart, getTimePart, shiftDate } from '../../utils/dates';

/** Sets the time at which the goods arrived. `onChange` gets an instant, or null for "now". */
export function ArrivalSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const { getTime } = useServices();
  const timeZone = useSelector(selectTimeZone);
  const localNow = useSelector(selectLocalNow);
  const initialTime = value ? convertToLocalTime(value, timeZone) : localNow;
  const minDate = shiftDate(getDatePart(localNow), 1 - MAX_BACKDATING_DAYS);
  const isPast = ({ date, time }) =>
    [localNow, convertToLocalTime(getTime(), timeZone)].some((now) => `${date}T${time}` <= now);
  const form = useForm({
    defaultValues: { date: getDatePart(initialTime), time: getTimePart(initialTime) },
    resolver: zodResolver(
      z
        .object({ date: dateSchema, time: arrivalTimeSchema })
        .refine(isPast, { path: ['time'], error: 'validation.arrivalInFuture' }),
    ),
  });

  function resetToNow() {
    onChange(null);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('receipts.arrivalTitle')}
      submitLabel={t('actions.done')}
      guardsInput={false}
      onSubmit={({ date, time }) => onChange(convertToInstant(`${date}T${time}`, timeZone))}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('nouns.date')} minDate={minDate} />
      <TextField
        control={form.control}
        name="time"
        label={t('receipts.time')}
        inputMode="decimal"
        selectTextOnFocus
      />
      {value ? <Button variant="text" compact label={t('receipts.arrivedNow')} onPress={resetToNow} /> : null}
    </FormSheet>
  );
}
