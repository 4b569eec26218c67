import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewSupplierSheet } from './NewSupplierSheet';
import { useRecordOptions } from './useRecordOptions';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/forms/SelectField';
import { FieldFrame } from '../../components/forms/TextField';

/** Chooses the form's `supplierId`, or creates a supplier for it. */
export function SupplierField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'supplierId' });
  const options = useRecordOptions('suppliers', [field.value]);
  const [isCreating, setIsCreating] = useState(false);
  const renderCreateButton = (closeOptions) => (
    <Button
      variant="soft"
      icon="plus"
      label={t('masterData.entities.supplier.new')}
      onPress={() => {
        closeOptions?.();
        setIsCreating(true);
      }}
    />
  );

  return (
    <>
      {options.length > 0 ? (
        <SelectField
          control={control}
          name="supplierId"
          label={t('nouns.supplier')}
          options={options}
          renderFooter={renderCreateButton}
        />
      ) : (
        <FieldFrame label={t('nouns.supplier')} error={fieldState.error}>
          {renderCreateButton()}
        </FieldFrame>
      )}
      {isCreating ? (
        <NewSupplierSheet onCreated={field.onChange} onClose={() => setIsCreating(false)} />
      ) : null}
    </>
  );
}
