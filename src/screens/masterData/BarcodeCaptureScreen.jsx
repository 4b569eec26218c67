import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ScannerLayout } from '../../components/scanning/ScannerLayout';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../config/services';
import { getAssignableCode, parseBarcode } from '../../domain/barcode';
import { findBarcodeHolder } from '../../store/catalogue';
import { ArticleRow } from '../catalogue/ArticleRow';
import { PieceOrCaseSheet } from '../catalogue/BarcodeAssignment';

/** Scans a barcode for the unsaved `article` of the form below it, and returns it to that form. */
export function BarcodeCaptureScreen({ navigation, route }) {
  const { article } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  // `{ code, holder }`: a scan that needs the user's attention. `holder` is another article that has the code.
  const [heldScan, setHeldScan] = useState(null);
  // The camera reports a code several times before the screen has changed.
  const isFinishing = useRef(false);

  function returnBarcode(code, pieceCount) {
    isFinishing.current = true;
    haptics.play('success');
    navigation.popTo('ArticleForm', { scannedBarcode: { code, pieceCount } }, { merge: true });
  }

  function handleScan(scan) {
    if (isFinishing.current) return;
    const holder = dispatch(findBarcodeHolder(parseBarcode(scan).code))?.article;
    const code = getAssignableCode(scan);
    if (holder && holder.id !== article.id) {
      haptics.play('warning');
      setHeldScan({ code, holder });
    } else if (article.piecesPerPack > 1) {
      setHeldScan({ code });
    } else {
      returnBarcode(code, 1);
    }
  }

  return (
    <ScannerLayout
      title={t('masterData.article.addBarcode')}
      subtitle={article.name || t('scan.hint')}
      isPaused={heldScan !== null}
      onScan={handleScan}
    >
      {heldScan?.holder ? (
        <Sheet
          title={t('barcodes.usedTitle')}
          subtitle={t('barcodes.usedMessage', { code: heldScan.code })}
          onClose={() => setHeldScan(null)}
        >
          <ArticleRow article={heldScan.holder} />
        </Sheet>
      ) : null}
      {heldScan && !heldScan.holder ? (
        <PieceOrCaseSheet
          article={article}
          onSelect={(pieceCount) => returnBarcode(heldScan.code, pieceCount)}
          onClose={() => setHeldScan(null)}
        />
      ) : null}
    </ScannerLayout>
  );
}
