import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useFeedback } from '../../components/Feedback';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { normaliseBarcode } from '../../domain/barcode';
import { parseDecimal } from '../../domain/quantity';

const removeEntry = (entries, { code }) =>
  entries.filter((entry) => normaliseBarcode(entry.code) !== normaliseBarcode(code));

/** Edits the form's `barcodes`. `BarcodeCaptureScreen` returns a new one as the parameter `scannedBarcode`. */
export function BarcodesCard({ control, articleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scannedBarcode = useRoute().params?.scannedBarcode;
  const { showMessage } = useFeedback();
  const { getValues } = useFormContext();
  const { field } = useController({ control, name: 'barcodes' });
  const addEntry = (entry) => field.onChange([...removeEntry(getValues('barcodes'), entry), entry]);
  const addScannedEntry = useEffectEvent(addEntry);

  useEffect(() => {
    if (scannedBarcode) addScannedEntry(scannedBarcode);
  }, [scannedBarcode]);

  function deleteEntry(entry) {
    field.onChange(removeEntry(field.value, entry));
    showMessage({
      text: t('barcodes.removed'),
      action: { label: t('actions.undo'), onPress: () => addEntry(entry) },
    });
  }

  function openScanner() {
    const { name, unit, packLabel, packSize, piecesPerPack } = getValues();
    const pack = { packSize: parseDecimal(packSize) ?? '1', piecesPerPack: parseInt(piecesPerPack, 10) || 1 };
    navigation.navigate('BarcodeCapture', { article: { id: articleId, name, unit, packLabel, ...pack } });
  }

  return (
    <RowCard title={t('barcodes.title')}>
      {field.value.map((entry) => (
        <ListRow
          key={entry.code}
          leading={<IconTile icon="barcode" tone="secondary" size={38} />}
          title={entry.code}
          subtitle={t('counts.pieces', { count: entry.pieceCount })}
          control={
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              label={t('barcodes.remove', { code: entry.code })}
              onPress={() => deleteEntry(entry)}
            />
          }
        />
      ))}
      <ListRow
        leading={<IconTile icon="barcode-scan" size={38} />}
        title={t('masterData.article.addBarcode')}
        titleColor="primary"
        onPress={openScanner}
      />
    </RowCard>
  );
}
