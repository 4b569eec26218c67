import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { Platform } from 'react-native';

import { toDateString } from '../utils/dates';

/** A calendar in place on iOS, and a dialog on Android, for as long as it is rendered. Dates are 'yyyy-MM-dd'. */
export function DatePicker({ value, minDate, language, accentColor, isDark, onChange, onDismiss }) {
  const [initialDate] = useState(() => (value ? parseISO(value) : new Date()));
  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', default: 'default' })}
      value={initialDate}
      minimumDate={minDate ? parseISO(minDate) : undefined}
      locale={language}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(toDateString(date))}
      onDismiss={onDismiss}
    />
  );
}
