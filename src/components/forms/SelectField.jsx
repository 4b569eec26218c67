import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { Column } from '../Layout';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyle } from './TextField';

/**
 * A field of a react-hook-form `control` whose value is one of `options`; see `OptionSheet`.
 * `renderFooter(closeSheet)` draws an action under the options.
 */
export function SelectField({ control, name, label, hint, options, renderFooter }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const fieldStyle = useFieldStyle({ hasError: fieldState.invalid, isFocused: isOpen });
  const selected = options.find((option) => option.value === field.value);
  const text = selected?.label ?? t('forms.notChosen');
  const closeSheet = () => setIsOpen(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable label={`${label}: ${text}`} onPress={() => setIsOpen(true)} style={fieldStyle}>
        <Column grow>
          <Text color={selected ? 'text' : 'secondary'}>{text}</Text>
        </Column>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      {isOpen ? (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          footer={renderFooter?.(closeSheet)}
          onSelect={field.onChange}
          onClose={closeSheet}
        />
      ) : null}
    </FieldFrame>
  );
}
