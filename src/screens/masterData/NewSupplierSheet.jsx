import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/forms/FormSheet';
import { RecordTextField } from '../../components/masterData/Fields';
import { newSupplierSchema } from '../../domain/masterDataInputs';
import { useAction } from '../../hooks/useAction';
import { saveRecord } from '../../store/masterData';

export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

/** Creates a supplier from its name and e-mail address, and calls `onCreated(supplierId)`. */
export function NewSupplierSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const form = useForm({ defaultValues: { name: '', email: '' }, resolver: zodResolver(newSupplierSchema) });

  async function createSupplier(values) {
    const result = await runAction(saveRecord({ entity: 'supplier', values }));
    if (result) onCreated(result.value);
    return result;
  }

  return (
    <FormSheet
      form={form}
      title={t('masterData.entities.supplier.new')}
      subtitle={t('masterData.supplier.termsLater')}
      onSubmit={createSupplier}
      onClose={onClose}
    >
      <RecordTextField control={form.control} name="name" autoFocus autoCapitalize="words" />
      <RecordTextField
        control={form.control}
        name="email"
        hint={t('masterData.supplier.emailHint')}
        {...EMAIL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
