import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useFilePicker } from '../../hooks/useFilePicker';

/** Picks, replaces or removes the image whose URL is the field `name`. `preview` draws it. */
export function ImageField({ control, name, hint, preview }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const { openPicker, pickerSheet } = useFilePicker({
    title: t(`masterData.fields.${name}`),
    onPick: ({ url }) => field.onChange(url),
  });
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      variant="plain"
      label={t(`masterData.images.${name}.remove`)}
      onPress={() => field.onChange(null)}
    />
  );

  return (
    <>
      <ListRow
        leading={preview}
        title={t(`masterData.images.${name}.${field.value ? 'replace' : 'add'}`)}
        titleColor="primary"
        subtitle={hint}
        control={field.value ? removeButton : null}
        hasChevron={!field.value}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}
