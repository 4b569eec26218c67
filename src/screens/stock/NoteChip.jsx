import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { InputSheet } from '../../components/forms/FormSheet';
import { noteSchema } from '../../domain/inputs';

/** Edits the field `note` of a react-hook-form `control` in a sheet. */
export function NoteChip({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'note' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        soft
        icon="note-text-outline"
        label={field.value || t('nouns.note')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <InputSheet
          title={t('nouns.note')}
          label={t('nouns.note')}
          schema={noteSchema}
          initialValue={field.value}
          inputProps={{ multiline: true }}
          submitLabel={t('actions.done')}
          onSubmit={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
