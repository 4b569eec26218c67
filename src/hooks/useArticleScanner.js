import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../config/services';
import { getAssignableCode, parseBarcode } from '../domain/barcode';
import { createPresentationFilter } from '../domain/presentations';
import { getScannedPieces } from '../domain/stockLevels';
import { findBarcodeHolder } from '../store/catalogue';

/**
 * For a camera that stays open. Calls `onFound(article, pieces)` once per presentation of a known code.
 * `unknownCode` stays until it is dismissed or a known code is scanned.
 */
export function useArticleScanner(onFound) {
  const dispatch = useDispatch();
  const { getTime, haptics } = useServices();
  const [isNewPresentation] = useState(createPresentationFilter);
  const [unknownCode, setUnknownCode] = useState(null);

  function handleCode(scan) {
    const barcode = parseBarcode(scan);
    const holder = dispatch(findBarcodeHolder(barcode.code));
    setUnknownCode(holder ? null : getAssignableCode(scan));
    return holder ? onFound(holder.article, getScannedPieces(holder, barcode)) : haptics.play('warning');
  }

  return {
    unknownCode,
    dismissUnknownCode: () => setUnknownCode(null),
    handleCode,
    /** Frames are tracked behind a sheet too, so that a code still in view is not counted when it closes. */
    handleFrame(scan, { isPaused }) {
      if (isNewPresentation(scan.data, getTime()) && !isPaused) handleCode(scan);
    },
  };
}
