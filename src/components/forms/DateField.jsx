import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../config/services';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyle } from './TextField';

/** A 'yyyy-MM-dd' or null field of a react-hook-form `control`, set with the platform's date picker. */
export function DateField({ control, name, label, hint, placeholder, minDate }) {
  const { DatePicker } = useServices();
  const { i18n } = useTranslation();
  const { formatDate } = useFormat();
  const { colors, isDark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const fieldStyle = useFieldStyle({ hasError: fieldState.invalid, isFocused: isOpen });
  const text = field.value ? formatDate(field.value) : placeholder;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable label={`${label}: ${text}`} onPress={() => setIsOpen(!isOpen)} style={fieldStyle}>
        <Column grow>
          <Text color={field.value ? 'text' : 'secondary'}>{text}</Text>
        </Column>
        <Icon name="calendar-outline" color="secondary" />
      </Touchable>
      {isOpen ? (
        <DatePicker
          label={label}
          value={field.value}
          minDate={minDate}
          language={i18n.language}
          accentColor={colors.primary}
          isDark={isDark}
          onChange={(date) => {
            setIsOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
