import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../Button';
import { DiscardSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';
import { TextField } from './TextField';

/**
 * A sheet around a react-hook-form `form`. It closes after `onSubmit(values)` unless that resolves to false,
 * as a failed `runAction` does. With `guardsInput`, it asks before discarding what was typed.
 */
export function FormSheet({
  form,
  title,
  subtitle,
  submitLabel,
  submitVariant,
  guardsInput = true,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submit = form.handleSubmit(async (values) => {
    if ((await onSubmit(values)) !== false) onClose();
  });

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        onClose={guardsInput && isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button variant={submitVariant} label={submitLabel ?? t('actions.save')} onPress={submit} />}
      >
        {children}
      </Sheet>
      {isConfirmingDiscard ? (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      ) : null}
    </>
  );
}

/** A `FormSheet` of one text field. `onSubmit` gets the value as the zod `schema` parsed it. */
export function InputSheet({
  label,
  schema,
  initialValue = '',
  inputProps,
  onSubmit,
  children,
  ...sheetProps
}) {
  const form = useForm({
    defaultValues: { value: initialValue },
    resolver: zodResolver(z.object({ value: schema })),
  });
  return (
    <FormSheet form={form} onSubmit={({ value }) => onSubmit(value)} {...sheetProps}>
      {children}
      <TextField control={form.control} name="value" label={label} autoFocus {...inputProps} />
    </FormSheet>
  );
}
