import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { useServices } from '../../config/services';
import { getAssignableCode, parseBarcode } from '../../domain/barcode';
import { getScannedPieces } from '../../domain/counts';
import { createPresentationFilter } from '../../domain/presentations';
import { useAction } from '../../hooks/useAction';
import { findBarcodeHolder } from '../../store/catalogue';
import { addToSubtotal, setSubtotal } from '../../store/countEntries';

const MAX_UNDO_STEP_COUNT = 100;

/**
 * One visit to Scan & go. `steps` are `{ article, previousQuantity, addedPieces }`, the latest first, where a
 * typed quantity has no `addedPieces`. `unknownCode` stays until it is dismissed or something is counted.
 */
export function useScanSession(countId) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const { getTime, haptics } = useServices();
  const [isNewPresentation] = useState(createPresentationFilter);
  const [steps, setSteps] = useState([]);
  const [unknownCode, setUnknownCode] = useState(null);

  function recordStep(step) {
    setUnknownCode(null);
    setSteps((current) => [step, ...current].slice(0, MAX_UNDO_STEP_COUNT));
  }

  async function addPieces(article, addedPieces) {
    const result = await runAction(addToSubtotal(countId, article.id, addedPieces), { haptic: 'success' });
    if (!result) return;
    AccessibilityInfo.announceForAccessibility(article.name);
    recordStep({ article, previousQuantity: result.value[0], addedPieces });
  }

  function countCode(scan) {
    const barcode = parseBarcode(scan);
    const holder = dispatch(findBarcodeHolder(barcode.code));
    if (holder) return addPieces(holder.article, getScannedPieces(holder, barcode));
    haptics.play('warning');
    return setUnknownCode(getAssignableCode(scan));
  }

  async function undoStep() {
    const [step] = steps;
    if (await runAction(setSubtotal(countId, step.article.id, step.previousQuantity))) {
      setSteps((current) => current.filter((other) => other !== step));
    }
  }

  return {
    steps,
    unknownCode,
    dismissUnknownCode: () => setUnknownCode(null),
    /** Frames are tracked behind a sheet too, so that a code still in view is not counted when it closes. */
    handleFrame(scan, { isPaused }) {
      if (isNewPresentation(scan.data, getTime()) && !isPaused) countCode(scan);
    },
    countCode,
    addPieces,
    recordStep,
    undoStep,
  };
}
